import type { KitchenOrder } from '@faaji/contract/api/food';
import { nameLine } from '@faaji/contract/food';
import { formatNaira } from '@faaji/contract/money';
import { formatDateTime } from '@faaji/contract/time';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Empty } from '../../../ui/states';
import { ORDER_STATUSES, orderNumber } from '../orders/statuses';
import { useOrders } from './orders';

const COLUMNS: TableColumn<KitchenOrder>[] = [
  {
    title: 'Order',
    cell: (order) => <TwoLines title={orderNumber(order)} detail={formatDateTime(order.placedAt)} />,
  },
  { title: 'Items', share: 2, cell: ({ items }) => items.map(nameLine).join(', ') },
  { title: 'Status', cell: ({ status }) => <Badge {...ORDER_STATUSES[status]} /> },
  {
    title: 'Details',
    share: 2,
    titled: true,
    cell: ({ cancellation, address }) => cancellation?.detail ?? address,
  },
  { title: 'Total', right: true, cell: ({ totalKobo }) => formatNaira(totalKobo) },
];

export const Finished = () => (
  <Table
    query={useOrders(false)}
    columns={COLUMNS}
    empty={
      <Empty
        icon={ChefHat}
        title="No finished orders"
        detail="Delivered and cancelled orders are kept here."
      />
    }
  />
);
