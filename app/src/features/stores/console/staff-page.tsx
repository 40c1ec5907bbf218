import type { Member } from '@faaji/contract/api/stores';
import Users from 'lucide-react-native/icons/users';
import { usePages } from '../../../api/client';
import { Avatar } from '../../../core/avatar';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Pictured, Table, type TableColumn } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { MemberForm } from './member-form';
import { linesOf, ROLE_NAMES } from './words';

const COLUMNS: TableColumn<Member & { id: string }>[] = [
  {
    title: 'Person',
    share: 3,
    cell: (member) => (
      <Pictured {...linesOf(member)}>
        <Avatar name={member.name} />
      </Pictured>
    ),
  },
  {
    title: 'Role',
    right: true,
    cell: ({ role }) => <Badge label={ROLE_NAMES[role]} tone={role === 'owner' ? 'link' : 'muted'} />,
  },
];

function Staff() {
  const staff = usePages('GET /stores/:storeId/staff', { params: { storeId: useWorkplace().id } });
  const members = staff.data?.map((member) => ({ ...member, id: member.phone.replace('+', '') }));
  const { openId, isNew, close } = useOpenRow();
  const row = members?.find(({ id }) => id === openId);
  return (
    <ConsoleScreen
      title="Staff"
      subtitle="Everyone signs in with their own number."
      actions={<AddButton label="Add someone" />}
      panel={(row || isNew) && <MemberForm key={openId} member={row} staff={staff.data} onClose={close} />}
    >
      <Table query={{ ...staff, data: members }} columns={COLUMNS} empty={null} opens />
    </ConsoleScreen>
  );
}

export const staffPage: ConsolePage = {
  slug: 'staff',
  label: 'Staff',
  icon: Users,
  place: 'store',
  ownerOnly: true,
  Page: Staff,
};
