import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ConsoleScreen } from '../../core/console/console-screen';
import { SalePanel } from '../../core/console/sale-panel';
import { SalesTable } from '../../core/console/sales-table';
import { Empty } from '../../ui/states';

export const OrdersPage = () => (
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
