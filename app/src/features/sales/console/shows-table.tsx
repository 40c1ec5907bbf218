import type { Attendance } from '@faaji/contract/api/sales';
import { LIMITS } from '@faaji/contract/limits';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { addMs, DAY_MS, formatDay, lagosDate } from '@faaji/contract/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { serverNow, useNow } from '../../../api/clock';
import { useWorkplace } from '../../../core/console/pages';
import { Gauge, Standing, whenAndWhere } from '../../../core/console/show-marks';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import { Heading } from '../../../ui/text';

export const filled = ({ sold, blocked }: Attendance): number => sold + blocked;
export const isFull = (show: Attendance): boolean => show.capacity > 0 && filled(show) >= show.capacity;

const COLUMNS: TableColumn<Attendance>[] = [
  {
    title: 'Show',
    share: 2.5,
    cell: (show) => <TwoLines title={show.title} detail={whenAndWhere(show, serverNow())} />,
  },
  {
    title: 'Filled',
    share: 2,
    cell: (show) => <Gauge count={show.sold} of={show.capacity} blocked={show.blocked} />,
  },
  { title: 'Admitted', right: true, titled: true, cell: (show) => formatCount(show.admitted) },
  {
    title: 'Sales in the app',
    share: 1.5,
    right: true,
    titled: true,
    cell: (show) => formatNaira(show.salesKobo),
  },
  { title: 'Status', share: 1.25, right: true, cell: (show) => <Standing show={show} full={isFull(show)} /> },
];

/** A cinema's shows on one day, or all of an organiser's from today on. */
export function useShows(day: Date | number) {
  const { id: storeId, kind } = useWorkplace();
  const query = { date: kind === 'cinema' ? lagosDate(day) : undefined, limit: LIMITS.pageItems };
  return usePages('GET /stores/:storeId/attendance', { params: { storeId }, query });
}

export function ShowsTable() {
  const byDay = useWorkplace().kind === 'cinema';
  const [daysAhead, setDaysAhead] = useState(0);
  const now = useNow();
  const day = addMs(now, daysAhead * DAY_MS);
  return (
    <Column gap={8}>
      <Row>
        <Heading grow>{byDay ? `Showtimes · ${formatDay(day, now)}` : 'Coming events'}</Heading>
        {byDay && (
          <>
            <IconButton icon={ChevronLeft} label="Day before" onPress={() => setDaysAhead(daysAhead - 1)} />
            <IconButton icon={ChevronRight} label="Day after" onPress={() => setDaysAhead(daysAhead + 1)} />
          </>
        )}
      </Row>
      <Table
        query={useShows(day)}
        columns={COLUMNS}
        empty={
          <Empty
            icon={CalendarDays}
            title="Nothing scheduled"
            detail={`Add one on the ${byDay ? 'Showtimes' : 'Events'} page.`}
          />
        }
      />
    </Column>
  );
}
