import type { OwnEvent } from '@faaji/contract/api/events';
import { formatWhen } from '@faaji/contract/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useFilter } from '../../../core/console/filters';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Pictured, Table, type TableColumn } from '../../../core/console/table';
import { Picture } from '../../../ui/picture';
import { Empty } from '../../../ui/states';
import { EventForm } from './event-form';
import { EventPanel } from './event-panel';
import { SaleStanding, TicketGauge } from './marks';

const COLUMNS: TableColumn<OwnEvent>[] = [
  {
    title: 'Event',
    share: 2.9,
    cell: (event) => (
      <Pictured title={event.title} detail={formatWhen(event.startsAt, serverNow())}>
        <Picture url={event.imageUrl} width={64} height={44} corner={8} placeholder={CalendarDays} />
      </Pictured>
    ),
  },
  { title: 'Tickets', share: 1.8, cell: (event) => <TicketGauge event={event} /> },
  { title: 'Status', share: 1.25, right: true, cell: (event) => <SaleStanding event={event} /> },
];

function Events() {
  const { openId, isNew, onOpen, close } = useOpenRow();
  const [when, chips] = useFilter([
    { label: 'Upcoming', value: 'upcoming' },
    { label: 'Past', value: 'past' },
  ]);
  const events = usePages('GET /stores/:storeId/events', {
    params: { storeId: useWorkplace().id },
    query: { when },
  });

  const panel = isNew ? (
    <EventForm onSaved={onOpen} onClose={close} />
  ) : openId ? (
    <EventPanel key={openId} eventId={openId} onClose={close} />
  ) : null;
  return (
    <ConsoleScreen
      title="Events"
      subtitle="Open one to set its tiers, postpone it or cancel it"
      actions={<AddButton label="Add event" />}
      panel={panel}
    >
      {chips}
      <Table
        query={events}
        columns={COLUMNS}
        opens
        empty={
          <Empty
            icon={CalendarDays}
            title={`No ${when} events`}
            detail="Add an event, then a tier of tickets, and it goes on sale."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const eventsPage: ConsolePage = {
  slug: 'events',
  label: 'Events',
  icon: CalendarDays,
  place: ['organiser'],
  ownerOnly: true,
  Page: Events,
};
