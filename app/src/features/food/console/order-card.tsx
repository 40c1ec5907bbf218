import type { KitchenOrder } from '@faaji/contract/api/food';
import { isLive, type KitchenStep, type LiveStatus, nameLine } from '@faaji/contract/food';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { formatCountdown, formatTime, SECOND_MS } from '@faaji/contract/time';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useChange } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { useOfflineReason } from '../../../api/connection';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { toastFailure } from '../marks';
import { ORDER_STATUSES, orderNumber } from '../orders/statuses';

const NEXT: Record<LiveStatus, { label: string; status: KitchenStep }> = {
  placed: { label: 'Accept', status: 'accepted' },
  accepted: { label: 'Start preparing', status: 'preparing' },
  preparing: { label: 'Mark dispatched', status: 'dispatched' },
  dispatched: { label: 'Mark delivered', status: 'delivered' },
};

export function OrderCard({ order, onCancel }: { order: KitchenOrder; onCancel: () => void }) {
  const move = useChange('PUT /stores/:storeId/food-orders/:id/status');
  const offline = useOfflineReason();
  const { id, storeId, status, customerPhone } = order;
  if (!isLive(status)) return null;
  const next = NEXT[status];

  return (
    <Card role="group" aria-label={orderNumber(order)} gap={8} style={{ paddingBottom: 4 }}>
      <Column>
        <Row wrap justify="space-between">
          <Heading level={3}>{orderNumber(order)}</Heading>
          {status === 'placed' ? <TimeLeft until={order.acceptBy} /> : <Badge {...ORDER_STATUSES[status]} />}
        </Row>
        <Text variant="small" colour="muted">
          Paid {formatNaira(order.totalKobo)} at {formatTime(order.placedAt)}
        </Text>
      </Column>
      <Column gap={4}>
        {order.items.map((item) => (
          <Text key={item.menuItemId} strong>
            {nameLine(item)}
          </Text>
        ))}
      </Column>
      {order.note ? <Callout>{order.note}</Callout> : null}
      <Divider />
      <Text variant="small" selectable>
        {[order.customerName, order.address].filter(Boolean).join('\n')}
      </Text>
      <Button
        compact
        variant={status === 'placed' ? 'main' : 'plain'}
        label={next.label}
        busy={move.isPending}
        disabledBecause={offline}
        onPress={() =>
          move.mutateAsync({ params: { storeId, id }, body: { status: next.status } }).catch(toastFailure)
        }
      />
      <Row wrap justify="space-between" style={{ marginTop: -4 }}>
        <Button
          compact
          variant="link"
          icon={Phone}
          label={formatPhone(customerPhone)}
          aria-label={`Call ${formatPhone(customerPhone)}`}
          onPress={() => Linking.openURL(`tel:${customerPhone}`).catch(toastFailure)}
        />
        <Button compact variant="link" label="Cancel order" onPress={onCancel} />
      </Row>
    </Card>
  );
}

const TimeLeft = ({ until }: { until: string }) => (
  <Badge
    {...ORDER_STATUSES.placed}
    label={`${formatCountdown(Date.parse(until) - useNow(SECOND_MS))} left`}
  />
);
