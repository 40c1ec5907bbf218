import type { KitchenOrder } from '@faaji/contract/api/food';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { useForm } from '@tanstack/react-form';
import { useChange } from '../../../api/client';
import { useOfflineReason } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Choice } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { bind, required } from '../../../ui/form';
import { Sheet } from '../../../ui/sheet';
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
  const form = useForm({
    defaultValues: { reason: '' },
    onSubmit: ({ value }) => cancel.mutate({ params: { storeId, id }, body: value }),
  });
  return (
    <Sheet title={`Cancel ${orderNumber(order)}?`} onClose={onClose}>
      <form.Field name="reason" validators={required('Give a reason.')}>
        {(field) => (
          <>
            <Choice
              label="Usual reasons"
              options={USUAL_REASONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
            <Field
              {...bind(field)}
              label="Reason"
              hint="The customer sees this."
              maxLength={LIMITS.noteLength}
            />
          </>
        )}
      </form.Field>
      <Failure error={cancel.error} />
      <Button
        variant="danger"
        label={`Cancel and refund ${formatNaira(totalKobo)}`}
        busy={cancel.isPending}
        disabledBecause={useOfflineReason()}
        onPress={() => form.handleSubmit()}
      />
    </Sheet>
  );
}
