import type { Order } from '@faaji/contract/api/food';
import { isLive, nameLine } from '@faaji/contract/food';
import { formatNaira } from '@faaji/contract/money';
import { formatDate } from '@faaji/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useApi, useChange } from '../../../api/client';
import { useOfflineReason } from '../../../api/connection';
import { Button, IconButton } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { Card, Divider } from '../../../ui/layout';
import { Fact } from '../../../ui/rows';
import { Screen } from '../../../ui/screen';
import { ConfirmSheet } from '../../../ui/sheet';
import { Loaded } from '../../../ui/states';
import { useCart } from '../cart/cart';
import { useStartCart } from '../cart/start-cart';
import { Total } from '../total';
import { orderNumber } from './statuses';
import { Tracker } from './tracker';

/** The notice stream keeps this current, and polls where no stream gets through. */
export function OrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi('GET /orders/:id', { params: { id } });
  const [asking, setAsking] = useState(false);
  const offline = useOfflineReason();
  const order = query.data;
  const footer =
    order?.status === 'placed' ? (
      <Button
        variant="danger"
        label="Cancel order"
        disabledBecause={offline}
        onPress={() => setAsking(true)}
      />
    ) : (
      order && !isLive(order.status) && <OrderAgain order={order} />
    );

  return (
    <Screen
      title={order?.storeName ?? 'Your order'}
      subtitle={order && `${orderNumber(order)} · ${formatDate(order.placedAt)}`}
      offlineNote="This may be out of date."
      action={
        order && (
          <IconButton icon={ReceiptText} label="Receipt" onPress={() => router.push(`/payments/${id}`)} />
        )
      }
      footer={footer}
    >
      <Loaded query={query} skeleton={[360, 180]}>
        {(shown) => <Details order={shown} />}
      </Loaded>
      {asking && <CancelSheet id={id} onClose={() => setAsking(false)} />}
    </Screen>
  );
}

const Details = ({ order }: { order: Order }) => (
  <>
    <Tracker order={order} />
    {order.status === 'cancelled' && <Callout tone="good">Your money is back in your wallet.</Callout>}
    <Card gap={8}>
      {order.items.map((item) => (
        <Fact key={item.menuItemId} label={nameLine(item)} value={formatNaira(item.qty * item.priceKobo)} />
      ))}
      {order.feeKobo > 0 && <Fact label="Fee" value={formatNaira(order.feeKobo)} />}
      <Total {...order} />
      <Divider />
      <Fact label="Deliver to" value={order.address} />
      {order.note ? <Fact label="Note" value={order.note} /> : null}
    </Card>
  </>
);

function CancelSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const cancel = useChange('POST /orders/:id/cancel', onClose);
  return (
    <ConfirmSheet
      title="Cancel this order?"
      detail="What you paid goes to your wallet at once."
      confirmLabel="Cancel and refund"
      progress={cancel}
      onConfirm={() => cancel.mutate({ params: { id } })}
      onClose={onClose}
    />
  );
}

function OrderAgain({ order: { storeId, storeName, items, address, note } }: { order: Order }) {
  const [startCart, question] = useStartCart(useCart(), () => router.dismissTo('/food/cart'));
  return (
    <>
      <Button
        variant="main"
        icon={RotateCw}
        label="Order again"
        onPress={() => startCart({ storeId, storeName, lines: items, address, note })}
      />
      {question}
    </>
  );
}
