import type { Conflict } from '@faaji/contract/api/door';
import { VENUES } from '@faaji/contract/stores';
import { formatWhen } from '@faaji/contract/time';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { OpenScanner } from '../../../core/console/open-scanner';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { whenAndWhere } from '../../../core/console/show-marks';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Empty } from '../../../ui/states';
import { describeConflict, describeTicket } from '../words';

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
    titled: true,
    cell: ({ scan }) => <TwoLines title={scan.by} detail={formatWhen(scan.at, serverNow())} />,
  },
];

function DoorReport() {
  const storeId = useWorkplace().id;
  const conflicts = usePages('GET /stores/:storeId/scan-conflicts', { params: { storeId } });
  return (
    <ConsoleScreen
      title="Door report"
      subtitle="Guests let in offline on a ticket that was used, transferred or refunded"
      actions={<OpenScanner />}
    >
      <Table
        query={conflicts}
        columns={COLUMNS}
        empty={
          <Empty
            icon={ShieldCheck}
            title="No problems at the door"
            detail="Scans made with no network are checked as soon as their door syncs."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const doorReportPage: ConsolePage = {
  slug: 'door-report',
  label: 'Door report',
  icon: ShieldAlert,
  place: VENUES,
  Page: DoorReport,
};
