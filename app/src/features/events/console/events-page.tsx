import type { OwnEvent } from '@faaji/contract/api/events';
import { formatWhen } from '@faaji/contract/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useLiveStore } from '../../../core/console/live-store';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import { EventForm } from './event-form';
import { EventPanel } from './event-panel';
import { soldOf, standingOf } from './words';

const COLUMNS: TableColumn<OwnEvent>[] = [
  {
    title: 'Event',
    share: 2,
    cell: (event) => <TwoLines title={event.title} detail={formatWhen(event.startsAt, serverNow())} />,
  },
  { title: 'Status', share: 1.25, cell: (event) => <Badge {...standingOf(event)} /> },
  { title: 'Sold', right: true, cell: (event) => soldOf(event.tiers) },
];

function Events() {
  const { openId, isNew, onOpen, close } = useOpenRow();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const events = usePages('GET /stores/:storeId/events', {
    params: { storeId: useWorkplace().id },
    query: { when },
  });
  useLiveStore();

  const panel = isNew ? (
    <EventForm onSaved={onOpen} onClose={close} />
  ) : openId ? (
    <EventPanel key={openId} eventId={openId} onClose={close} />
  ) : null;
  return (
    <ConsoleScreen title="Events" actions={<AddButton label="New event" />} panel={panel}>
      <Row>
        <Chip label="Upcoming" selected={when === 'upcoming'} onPress={() => setWhen('upcoming')} />
        <Chip label="Past" selected={when === 'past'} onPress={() => setWhen('past')} />
      </Row>
      <Table
        query={events}
        columns={COLUMNS}
        openId={openId}
        onOpen={onOpen}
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
