import type { Member } from '@faaji/contract/api/stores';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { ConsoleScreen } from '../../core/console/console-screen';
import { useWorkplace } from '../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../core/console/table';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { MemberForm } from './member-form';
import { linesOf, ROLE_NAMES } from './words';

const COLUMNS: TableColumn<Member & { id: string }>[] = [
  { title: 'Person', share: 3, cell: (member) => <TwoLines {...linesOf(member)} /> },
  {
    title: 'Role',
    right: true,
    cell: ({ role }) => <Badge label={ROLE_NAMES[role]} tone={role === 'owner' ? 'link' : 'muted'} />,
  },
];

export function StaffPage() {
  const staff = usePages('GET /stores/:storeId/staff', { params: { storeId: useWorkplace().id } });
  const [editing, setEditing] = useState<{ member?: Member }>();
  const openId = editing?.member?.phone;
  return (
    <ConsoleScreen
      title="Staff"
      subtitle="Everyone signs in with their own number."
      actions={
        <Button
          compact
          variant={editing ? 'plain' : 'main'}
          icon={Plus}
          label="Add someone"
          onPress={() => setEditing({})}
        />
      }
      panel={editing && <MemberForm key={openId} {...editing} onClose={() => setEditing(undefined)} />}
    >
      <Table
        query={{ ...staff, data: staff.data?.map((member) => ({ ...member, id: member.phone })) }}
        columns={COLUMNS}
        empty={null}
        openId={openId}
        onOpen={(member) => setEditing({ member })}
      />
    </ConsoleScreen>
  );
}
