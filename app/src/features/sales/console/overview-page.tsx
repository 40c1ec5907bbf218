import type { Attendance, Overview } from '@faaji/contract/api/sales';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { VENUES } from '@faaji/contract/stores';
import { inLagos } from '@faaji/contract/time';
import { APP_NAME, plural } from '@faaji/contract/words';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useApi } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { Figures } from '../../../core/console/figures';
import { OpenScanner } from '../../../core/console/open-scanner';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { SalePanel } from '../../../core/console/sale-panel';
import { LatestSales } from '../../../core/console/sales-table';
import { Callout } from '../../../ui/callout';
import { Loaded } from '../../../ui/states';
import { SalesChart } from './sales-chart';
import { filled, isFull, ShowsTable, useShows } from './shows-table';

function Today() {
  const { id: storeId, kind } = useWorkplace();
  const query = useApi('GET /stores/:storeId/overview', { params: { storeId } });
  const isVenue = VENUES.includes(kind);
  return (
    <ConsoleScreen
      title="Today"
      subtitle={inLagos(useNow()).toFormat('cccc d LLLL')}
      actions={isVenue && <OpenScanner />}
      panel={<SalePanel />}
    >
      <Loaded query={query} skeleton={[102, 244]}>
        {(overview) => (
          <>
            {overview.suspended && (
              <Callout tone="bad">
                This store is suspended, so customers can’t find or pay it. A {APP_NAME} admin can restore it.
              </Callout>
            )}
            {isVenue ? (
              <VenueFigures {...overview} />
            ) : (
              <Figures figures={Object.values(moneyFigures(overview))} />
            )}
            <SalesChart days={overview.days} />
          </>
        )}
      </Loaded>
      {isVenue ? <ShowsTable /> : <LatestSales />}
    </ConsoleScreen>
  );
}

function moneyFigures({ days, owedKobo, payableKobo }: Overview) {
  const { salesKobo = 0, orders = 0, refundsKobo = 0, refunds = 0 } = days.at(-1) ?? {};
  const refunded = refunds > 0 ? `, before ${plural(refunds, 'refund')}` : '';
  return {
    sales: { label: 'Sales today', kobo: salesKobo, note: plural(orders, 'payment') + refunded },
    refunds: { label: 'Refunded today', kobo: refundsKobo, note: plural(refunds, 'refund') },
    owed:
      owedKobo < 0
        ? { label: 'You owe', kobo: -owedKobo, note: 'It comes off your next sales' }
        : { label: 'Owed to you', kobo: owedKobo, note: `${formatNaira(payableKobo)} payable now` },
  };
}

function VenueFigures(overview: Overview) {
  const { sales, owed } = moneyFigures(overview);
  const shows = useShows(useNow()).data?.filter(({ cancelled }) => !cancelled);
  return <Figures figures={[sales, ...(shows ? showFigures(shows) : []), owed]} />;
}

function showFigures(shows: Attendance[]) {
  const total = (count: (show: Attendance) => number) => shows.reduce((sum, show) => sum + count(show), 0);
  const [taken, capacity] = [total(filled), total((show) => show.capacity)];
  const soldOut = shows.filter(isFull).length;
  return [
    {
      label: 'Seats filled',
      count: capacity > 0 ? Math.floor((100 * taken) / capacity) : 0,
      unit: '%',
      note: `${formatCount(taken)} of ${formatCount(capacity)}${soldOut > 0 ? `, ${plural(soldOut, 'show')} sold out` : ''}`,
    },
    {
      label: 'Admitted',
      count: total((show) => show.admitted),
      note: `Of ${plural(
        total((show) => show.sold),
        'ticket',
      )} sold`,
    },
  ];
}

export const overviewPage: ConsolePage = {
  slug: 'home',
  label: 'Overview',
  icon: LayoutGrid,
  place: 'store',
  ownerOnly: true,
  Page: Today,
};
