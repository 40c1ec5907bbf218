import type { Order } from '@faaji/contract/api/food';
import { ORDER_STEPS, type OrderStatus } from '@faaji/contract/food';
import { formatTime } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import { Adire } from '../../../ui/adire';
import { IconDisc } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius, size } from '../../../ui/tokens';
import { ORDER_STATUSES } from './statuses';

const CLOTH_CELL = 30;

const newsOf = ({ status, storeName, acceptBy, cancellation }: Order) =>
  ({
    placed: [
      'Waiting for the store',
      `If ${storeName} has not accepted by ${formatTime(acceptBy)}, your money comes back by itself.`,
    ],
    accepted: ['Your order is accepted', `${storeName} will start on it shortly.`],
    preparing: ['Your order is being prepared', 'We will tell you when it leaves the store.'],
    dispatched: ['Your order is on its way', 'Keep your phone close: the rider may call.'],
    delivered: ['Your order has arrived', 'Enjoy it.'],
    cancelled: [cancellation?.title, cancellation?.detail],
  })[status];

export function Tracker({ order }: { order: Order }) {
  const { brand } = useColours();
  const [headline, detail] = newsOf(order);
  const steps: readonly OrderStatus[] =
    order.status === 'cancelled' ? order.history.map(({ status }) => status) : ORDER_STEPS;
  const reached = steps.indexOf(order.status);
  return (
    <Card gap={0} padding={0} style={{ overflow: 'hidden', borderRadius: radius.sheet }}>
      <Column style={{ backgroundColor: brand }}>
        <Column role="status" gap={4} padding={16}>
          <Heading variant="heading" colour="onBrand">
            {headline}
          </Heading>
          <Text variant="small" colour="onBrandMuted">
            {detail}
          </Text>
        </Column>
        <Adire columns={size.column / CLOTH_CELL} rows={1} cell={CLOTH_CELL} />
      </Column>
      <Column role="list" padding={16}>
        {steps.map((status, index) => (
          <Step
            key={status}
            status={status}
            at={order.history.find((step) => step.status === status)?.at}
            done={index < reached}
            current={index === reached}
          />
        ))}
      </Column>
    </Card>
  );
}

function Step({
  status,
  at,
  done,
  current,
}: {
  status: OrderStatus;
  at?: string;
  done: boolean;
  current: boolean;
}) {
  const { good, line } = useColours();
  const { label, icon, tone } = ORDER_STATUSES[status];
  const ahead = !done && !current;
  return (
    <Column role="listitem">
      {status !== 'placed' && (
        <Column style={{ width: 2, height: 12, marginLeft: 15, backgroundColor: ahead ? line : good }} />
      )}
      <Row gap={12}>
        {done ? (
          <IconDisc size={32} glyph={Check} tone="good" />
        ) : (
          <IconDisc size={32} glyph={icon} tone={ahead ? 'muted' : tone} solid={current} />
        )}
        <Text strong={current} colour={ahead ? 'muted' : 'ink'} grow>
          {label}
        </Text>
        <Text variant="caption" colour="muted">
          {at ? formatTime(at) : ahead && 'Not yet'}
        </Text>
      </Row>
    </Column>
  );
}
