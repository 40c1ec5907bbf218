import type { Order } from '@faaji/contract/api/food';
import { formatNaira } from '@faaji/contract/money';
import { formatDay } from '@faaji/contract/time';
import { router } from 'expo-router';
import Soup from 'lucide-react-native/icons/soup';
import { useApi } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { Badge } from '../../../ui/badge';
import { Column } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Item, ItemCard } from '../../../ui/rows';
import { Text } from '../../../ui/text';
import { ORDER_STATUSES } from './statuses';

export const OrderRow = ({ order, now }: { order: Order; now: number }) => (
  <Item
    title={order.storeName}
    subtitle={formatDay(order.placedAt, now)}
    before={<Picture url={order.imageUrl} width={48} height={48} placeholder={Soup} />}
    after={
      <Column gap={4} align="flex-end">
        <Text variant="small" strong>
          {formatNaira(order.totalKobo)}
        </Text>
        <Badge {...ORDER_STATUSES[order.status]} />
      </Column>
    }
    onPress={() => router.push(`/orders/${order.id}`)}
  />
);

/** The orders under way, if there are any. */
export function LiveOrders() {
  const orders = useApi('GET /orders', { query: { live: true, limit: 3 } }).data?.items ?? [];
  const now = useNow();
  return (
    orders.length > 0 && (
      <ItemCard>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} now={now} />
        ))}
      </ItemCard>
    )
  );
}
