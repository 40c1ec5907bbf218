import type { Conflict } from '@faaji/contract/api/door';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { usePages } from '../../api/client';
import { serverNow } from '../../api/clock';
import { ConsoleScreen } from '../../core/console/console-screen';
import { useLiveStore } from '../../core/console/live-store';
import { type ConsolePage, useWorkplace } from '../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../core/console/table';
import { Empty } from '../../ui/states';
import { describeConflict, describeTicket, whenAndWhere } from './words';

export const doorReportPage: ConsolePage = {
  slug: 'door-report',
  label: 'Door report',
  icon: ShieldAlert,
  place: ['cinema', 'organiser'],
  Page: DoorReport,
};

const COLUMNS: TableColumn<Conflict>[] = [
  {
    title: 'Problem',
    share: 2,
    cell: (conflict) => <TwoLines {...describeConflict(conflict, serverNow())} />,
  },
  {
    title: 'Show',
    share: 1.5,
    cell: ({ show }) => <TwoLines title={show.title} detail={whenAndWhere(show, serverNow())} />,
  },
  { title: 'Ticket', cell: describeTicket },
  {
    title: 'Let in by',
    cell: ({ scan }) => <TwoLines title={scan.by} detail={formatWhen(scan.at, serverNow())} />,
  },
];

function DoorReport() {
  const storeId = useWorkplace().id;
  const conflicts = usePages('GET /stores/:storeId/scan-conflicts', { params: { storeId } });
  useLiveStore();
  return (
    <ConsoleScreen
      title="Door report"
      subtitle="Guests let in offline on a ticket that was used, transferred or refunded"
    >
      <Table
        query={conflicts}
        columns={COLUMNS}
        empty={
          <Empty
            icon={ShieldCheck}
            title="No problems at the door"
            detail="Scans made with no network are checked as soon as their door syncs."
            action={{ label: 'Open the door', onPress: () => router.push(`/merchant/${storeId}/door`) }}
          />
        }
      />
    </ConsoleScreen>
  );
}
