import type { OwnShowtime } from '@faaji/contract/api/cinema-shapes';
import { formatNaira } from '@faaji/contract/money';
import { addMs, DAY_MS, formatTime, inLagos, lagosDate } from '@faaji/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { usePages } from '../../../../api/client';
import { useNow } from '../../../../api/clock';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { AddButton, OpenButton, useOpenRow } from '../../../../core/console/open-row';
import { type ConsolePage, useWorkplace } from '../../../../core/console/pages';
import { Pictured, Table, type TableColumn } from '../../../../core/console/table';
import { Column, Row } from '../../../../ui/layout';
import { Empty } from '../../../../ui/states';
import { Text } from '../../../../ui/text';
import { WhenInput } from '../../../../ui/when-input';
import { Days } from '../../schedule';
import { ImportPanel } from '../import/import-panel';
import { BoxOffice } from './box-office';
import { SaleStanding, SeatGauge } from './marks';
import { NewShowtime } from './new-showtime';
import { ShowtimePanel } from './showtime-panel';

const COLUMNS: TableColumn<OwnShowtime>[] = [
  {
    title: 'Show',
    share: 2.9,
    cell: (show) => (
      <Pictured
        title={show.title}
        detail={[show.screen, show.format, formatNaira(show.priceKobo)].join(' · ')}
      >
        <Text variant="small" strong style={{ minWidth: 64 }}>
          {formatTime(show.startsAt)}
        </Text>
      </Pictured>
    ),
  },
  { title: 'Seats', share: 2, cell: (show) => <SeatGauge show={show} /> },
  { title: 'Status', right: true, cell: (show) => <SaleStanding show={show} /> },
];

const IMPORT = 'import';

/** With `view=seats`, the open showtime's box office takes the page. */
const setView = (view?: 'seats') => router.setParams({ view });

function Showtimes() {
  const { openId, isNew, close } = useOpenRow();
  const { view } = useLocalSearchParams<{ view?: string }>();
  const { id: storeId, role } = useWorkplace();
  const now = useNow();
  const [chosen, choose] = useState<string>();
  const date = chosen ?? lagosDate(now);
  const showtimes = usePages('GET /stores/:storeId/showtimes', { params: { storeId }, query: { date } });
  if (openId && view) return <BoxOffice showtimeId={openId} onClose={() => setView()} />;

  function panel() {
    const onSaved = (firstStart: string) => {
      choose(lagosDate(firstStart));
      close();
    };
    const props = { onSaved, onClose: close };
    if (isNew) return <NewShowtime date={date} {...props} />;
    if (openId === IMPORT) return <ImportPanel {...props} />;
    return openId ? (
      <ShowtimePanel key={openId} showtimeId={openId} onSeats={() => setView('seats')} {...props} />
    ) : null;
  }
  const actions = role === 'owner' && (
    <>
      <OpenButton id={IMPORT} icon={FileUp} label="Import" aria-label="Import schedule" />
      <AddButton label="Add showtime" />
    </>
  );
  const week = Array.from({ length: 7 }, (_, day) => lagosDate(addMs(now, day * DAY_MS)));
  return (
    <ConsoleScreen
      title="Showtimes"
      subtitle={inLagos(date).toFormat('cccc d LLLL')}
      actions={actions}
      panel={panel()}
    >
      <Row wrap gap={8}>
        <Column style={{ flexGrow: 100, flexBasis: 280, overflow: 'hidden' }}>
          <Days dates={week} chosen={date} onChoose={choose} />
        </Column>
        <Column style={{ flexGrow: 1, flexBasis: 152 }}>
          <WhenInput mode="date" label="Go to a day" value={date} onChange={choose} />
        </Column>
      </Row>
      <Table
        query={showtimes}
        columns={COLUMNS}
        opens
        empty={
          <Empty
            icon={CalendarDays}
            title="Nothing on this day"
            detail={actions ? 'Add a showtime, or import a week from a spreadsheet.' : 'Choose another day.'}
          />
        }
      />
    </ConsoleScreen>
  );
}

export const showtimesPage: ConsolePage = {
  slug: 'showtimes',
  label: 'Showtimes',
  icon: CalendarDays,
  place: ['cinema'],
  Page: Showtimes,
};
