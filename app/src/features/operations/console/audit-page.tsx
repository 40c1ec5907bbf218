import type { AuditEntry } from '@faaji/contract/api/audit';
import { formatWhen } from '@faaji/contract/time';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Empty } from '../../../ui/states';

const COLUMNS: TableColumn<AuditEntry>[] = [
  { title: 'What', share: 2, cell: ({ action, subject }) => <TwoLines title={action} detail={subject} /> },
  { title: 'Why', share: 2, cell: ({ reason }) => reason },
  {
    title: 'Who',
    right: true,
    cell: ({ admin, createdAt }) => <TwoLines title={admin} detail={formatWhen(createdAt, serverNow())} />,
  },
];

function AuditLog() {
  return (
    <ConsoleScreen title="Audit log" subtitle="Every admin action. No one can edit or delete a line.">
      <Table
        query={usePages('GET /admin/audit-log', {})}
        columns={COLUMNS}
        empty={
          <Empty
            icon={ScrollText}
            title="Nothing logged yet"
            detail="Each change that an admin makes will show here, with its reason."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const auditPage: ConsolePage = {
  slug: 'audit-log',
  label: 'Audit log',
  icon: ScrollText,
  place: 'admin',
  Page: AuditLog,
};
