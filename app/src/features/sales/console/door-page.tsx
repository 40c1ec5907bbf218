import type { DoorShow, Headcount } from '@faaji/contract/api/door';
import { VENUES } from '@faaji/contract/stores';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useLiveStore } from '../../../core/console/live-store';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Gauge, Standing } from '../../../core/console/show-marks';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Button } from '../../../ui/button';
import { Empty } from '../../../ui/states';

const COLUMNS: TableColumn<DoorShow & Headcount>[] = [
  {
    title: 'Show',
    share: 2,
    cell: ({ title, startsAt, room }) => (
      <TwoLines
        title={title}
        detail={[formatWhen(startsAt, serverNow()), room].filter(Boolean).join(' · ')}
      />
    ),
  },
  {
    title: 'Admitted',
    share: 2,
    cell: (show) => <Gauge label="Admitted" count={show.admitted} of={show.sold} />,
  },
  { title: 'Status', right: true, cell: (show) => <Standing show={show} /> },
];

export function OpenScanner() {
  const { id } = useWorkplace();
  return (
    <Button
      compact
      variant="main"
      icon={ScanLine}
      label="Open scanner"
      onPress={() => router.push(`/merchant/${id}/door`)}
    />
  );
}

function Door() {
  const shows = usePages('GET /stores/:storeId/shows', {
    params: { storeId: useWorkplace().id },
    query: { limit: 10 },
  });
  useLiveStore();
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
