import type { OwnScreen } from '@faaji/contract/api/cinema-shapes';
import { formatCount } from '@faaji/contract/money';
import { PLACE } from '@faaji/contract/seats';
import { randomUUID } from 'expo-crypto';
import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { usePages } from '../../../../api/client';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { type ConsolePage, useWorkplace } from '../../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../../core/console/table';
import { Badge } from '../../../../ui/badge';
import { Button } from '../../../../ui/button';
import { Empty } from '../../../../ui/states';
import { describeMap, ScreenForm } from './screen-form';

export const screensPage: ConsolePage = {
  slug: 'screens',
  label: 'Screens',
  icon: Armchair,
  place: ['cinema'],
  ownerOnly: true,
  Page: Screens,
};

const COLUMNS: TableColumn<OwnScreen>[] = [
  {
    title: 'Screen',
    share: 2,
    cell: ({ name, seatMap }) => <TwoLines title={name} detail={describeMap(seatMap)} />,
  },
  {
    title: 'Status',
    cell: ({ withdrawn }) =>
      withdrawn ? <Badge label="Withdrawn" tone="muted" /> : <Badge label="In use" tone="good" />,
  },
  { title: 'Coming shows', right: true, cell: ({ comingShows }) => formatCount(comingShows) },
];

const newScreen = (number: number): OwnScreen => ({
  id: randomUUID(),
  name: `Screen ${number}`,
  seatMap: Array.from({ length: 8 }, () => PLACE.seat.repeat(12)),
  withdrawn: false,
  comingShows: 0,
});

function Screens() {
  const screens = usePages('GET /stores/:storeId/screens', { params: { storeId: useWorkplace().id } });
  const [open, setOpen] = useState<{ title: string; screen: OwnScreen }>();
  if (open) return <ScreenForm {...open} onClose={() => setOpen(undefined)} />;

  const add = () => setOpen({ title: 'New screen', screen: newScreen((screens.data?.length ?? 0) + 1) });
  return (
    <ConsoleScreen
      title="Screens"
      actions={<Button compact variant="main" icon={Plus} label="New screen" onPress={add} />}
    >
      <Table
        query={screens}
        columns={COLUMNS}
        onOpen={(screen) => setOpen({ title: 'Edit screen', screen })}
        empty={
          <Empty
            icon={Armchair}
            title="No screens yet"
            detail="Draw each room once, and customers pick their seats from it."
          />
        }
      />
    </ConsoleScreen>
  );
}
