import type { OwnScreen } from '@faaji/contract/api/cinema-shapes';
import { plural } from '@faaji/contract/words';
import Armchair from 'lucide-react-native/icons/armchair';
import { usePages } from '../../../../api/client';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../../core/console/open-row';
import { type ConsolePage, useWorkplace } from '../../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../../core/console/table';
import { Badge } from '../../../../ui/badge';
import { Empty } from '../../../../ui/states';
import { describeMap, ScreenForm } from './screen-form';

const COLUMNS: TableColumn<OwnScreen>[] = [
  {
    title: 'Screen',
    share: 2,
    cell: ({ name, seatMap }) => <TwoLines title={name} detail={describeMap(seatMap)} />,
  },
  { title: 'Schedule', cell: ({ comingShows }) => plural(comingShows, 'coming show') },
  {
    title: 'Status',
    right: true,
    cell: ({ withdrawn }) =>
      withdrawn ? <Badge label="Withdrawn" tone="muted" /> : <Badge label="In use" tone="good" />,
  },
];

function Screens() {
  const screens = usePages('GET /stores/:storeId/screens', { params: { storeId: useWorkplace().id } });
  const { row, isNew, close } = useOpenRow(screens.data);
  if (screens.data && (row || isNew))
    return <ScreenForm screen={row} number={screens.data.length + 1} onClose={close} />;

  return (
    <ConsoleScreen
      title="Screens"
      subtitle="Each room, and the seat map that customers pick from"
      actions={<AddButton label="Add screen" />}
    >
      <Table
        query={screens}
        columns={COLUMNS}
        opens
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

export const screensPage: ConsolePage = {
  slug: 'screens',
  label: 'Screens',
  icon: Armchair,
  place: ['cinema'],
  ownerOnly: true,
  Page: Screens,
};
