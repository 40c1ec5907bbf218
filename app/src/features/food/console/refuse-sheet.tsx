import type { KitchenOrder } from '@faaji/contract/api/food';
import { formatNaira } from '@faaji/contract/money';
import { useChange } from '../../../api/client';
import { WhySheet } from '../../../core/console/why-sheet';
import { orderNumber } from '../orders/statuses';

const USUAL_REASONS = [
  'An item has run out',
  'We are too busy',
  'The address is too far',
  'We could not reach you',
];

export function RefuseSheet({ order, onClose }: { order: KitchenOrder; onClose: () => void }) {
  const { id, storeId, totalKobo } = order;
  const cancel = useChange('POST /stores/:storeId/food-orders/:id/cancel', onClose);
  return (
    <WhySheet
      title={`Cancel ${orderNumber(order)}?`}
      detail="The money goes back to the customer’s wallet. This can’t be undone."
      hint="The customer sees this."
      usualReasons={USUAL_REASONS}
      confirmLabel={`Cancel and refund ${formatNaira(totalKobo)}`}
      progress={cancel}
      onConfirm={(reason) => cancel.mutate({ params: { storeId, id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
