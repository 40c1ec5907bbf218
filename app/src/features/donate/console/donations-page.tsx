import { plural } from '@faaji/contract/words';
import Heart from 'lucide-react-native/icons/heart';
import { useApi } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { Figures } from '../../../core/console/figures';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { SalePanel } from '../../../core/console/sale-panel';
import { SalesTable } from '../../../core/console/sales-table';
import { Empty, Loaded } from '../../../ui/states';

function Donations() {
  const totals = useApi('GET /stores/:storeId/donation-totals', { params: { storeId: useWorkplace().id } });
  return (
    <ConsoleScreen
      title="Donations"
      panel={<SalePanel />}
      subtitle="Each gift as it lands, before the cost of the donor’s points"
    >
      <Loaded query={totals} skeleton={[102]}>
        {({ todayKobo, monthKobo, allTimeKobo, count }) => (
          <Figures
            figures={[
              { label: 'Today', kobo: todayKobo },
              { label: 'This month', kobo: monthKobo },
              { label: 'All time', kobo: allTimeKobo, note: plural(count, 'donation') },
            ]}
          />
        )}
      </Loaded>
      <SalesTable
        empty={
          <Empty
            icon={Heart}
            title="No donations yet"
            detail="Tell your supporters to find you under Donate."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const donationsPage: ConsolePage = {
  slug: 'donations',
  label: 'Donations',
  icon: Heart,
  place: ['charity'],
  Page: Donations,
};
