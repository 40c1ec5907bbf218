import Banknote from 'lucide-react-native/icons/banknote';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { type ConsolePage, goToPage, useWorkplace } from '../../../core/console/pages';
import { SalePanel } from '../../../core/console/sale-panel';
import { SalesTable } from '../../../core/console/sales-table';
import { Empty } from '../../../ui/states';
import { posterPage } from './poster-page';

function Till() {
  const { id } = useWorkplace();
  return (
    <ConsoleScreen
      title="Till"
      panel={<SalePanel />}
      subtitle="Payments show here as they land. Trust this list, not a customer’s screen."
    >
      <SalesTable
        empty={
          <Empty
            icon={Banknote}
            title="No payments yet"
            detail="Put your poster by the till, and keep this page open."
            action={{
              label: 'Get the poster',
              onPress: () => goToPage(id, posterPage.slug),
            }}
          />
        }
      />
    </ConsoleScreen>
  );
}

export const tillPage: ConsolePage = {
  slug: 'till',
  label: 'Till',
  icon: Banknote,
  place: ['retail'],
  Page: Till,
};
