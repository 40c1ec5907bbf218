import type { DoorShow, Headcount } from '@faaji/contract/api/door';
import { VENUES } from '@faaji/contract/stores';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { OpenScanner } from '../../../core/console/open-scanner';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Gauge, Standing, whenAndWhere } from '../../../core/console/show-marks';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Empty } from '../../../ui/states';

const COLUMNS: TableColumn<DoorShow & Headcount>[] = [
  {
    title: 'Show',
    share: 2,
    cell: (show) => <TwoLines title={show.title} detail={whenAndWhere(show, serverNow())} />,
  },
  {
    title: 'Guests',
    share: 2,
    cell: (show) => <Gauge counted="admitted" count={show.admitted} of={show.sold} />,
  },
  { title: 'Status', right: true, cell: (show) => <Standing show={show} /> },
];

function Door() {
  const shows = usePages('GET /stores/:storeId/shows', {
    params: { storeId: useWorkplace().id },
    query: { limit: 10 },
  });
  return (
    <ConsoleScreen title="Door scanner" subtitle="Who is in, and what is next" actions={<OpenScanner />}>
      <Table
        query={shows}
        columns={COLUMNS}
        empty={
          <Empty
            icon={ScanLine}
            title="Nothing is coming up"
            detail="Shows appear here once they are scheduled."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const doorPage: ConsolePage = {
  slug: 'door',
  label: 'Door scanner',
  icon: ScanLine,
  place: VENUES,
  Page: Door,
};
