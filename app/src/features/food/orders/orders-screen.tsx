import { router } from 'expo-router';
import Soup from 'lucide-react-native/icons/soup';
import { usePages } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { Empty } from '../../../ui/states';
import { OrderRow } from './order-row';

export function OrdersScreen() {
  const orders = usePages('GET /orders', {});
  const now = useNow();
  const start = { label: 'Find something to eat', onPress: () => router.dismissTo('/food') };
  return (
    <Screen title="My orders" scroll={false}>
      <PagedList
        joined
        query={orders}
        renderItem={(order) => <OrderRow order={order} now={now} />}
        empty={<Empty icon={Soup} title="No orders yet" action={start} />}
      />
    </Screen>
  );
}
