import { VENUES } from '@faaji/contract/stores';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ConsoleScreen } from '../../../core/console/console-screen';
import type { ConsolePage } from '../../../core/console/pages';
import { SalePanel } from '../../../core/console/sale-panel';
import { SalesTable } from '../../../core/console/sales-table';
import { Empty } from '../../../ui/states';

const Orders = () => (
  <ConsoleScreen
    title="Orders"
    subtitle="Every payment as it lands. Open one for its details."
    panel={<SalePanel />}
  >
    <SalesTable
      empty={
        <Empty
          icon={ReceiptText}
          title="No orders yet"
          detail="Put something on sale, and its orders show here."
        />
      }
    />
  </ConsoleScreen>
);

export const ordersPage: ConsolePage = {
  slug: 'orders',
  label: 'Orders',
  icon: ReceiptText,
  // A shop's Till and a charity's Donations are this list already.
  place: [...VENUES, 'restaurant'],
  Page: Orders,
};
