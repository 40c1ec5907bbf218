import type { OwnEvent } from '@faaji/contract/api/events';
import { formatWhen } from '@faaji/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useLiveStore } from '../../../core/console/live-store';
import { type ConsolePage, useWorkplace } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import { EventForm } from './event-form';
import { EventPanel } from './event-panel';
import { soldOf, standingOf } from './words';

export const eventsPage: ConsolePage = {
  slug: 'events',
  label: 'Events',
  icon: CalendarDays,
  place: ['organiser'],
  ownerOnly: true,
  Page: Events,
};

const COLUMNS: TableColumn<OwnEvent>[] = [
  {
    title: 'Event',
    share: 2,
    cell: (event) => <TwoLines title={event.title} detail={formatWhen(event.startsAt, serverNow())} />,
  },
  { title: 'Status', share: 1.25, cell: (event) => <Badge {...standingOf(event)} /> },
  { title: 'Sold', right: true, cell: (event) => soldOf(event.tiers) },
];

const NEW = 'new';

const show = (open?: string) => router.setParams({ open });

function Events() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const events = usePages('GET /stores/:storeId/events', {
    params: { storeId: useWorkplace().id },
    query: { when },
  });
  useLiveStore();

  const panel =
    open === NEW ? (
      <EventForm onSaved={({ id }) => show(id)} onClose={() => show()} />
    ) : open ? (
      <EventPanel key={open} eventId={open} onClose={() => show()} />
    ) : null;
  return (
    <ConsoleScreen
      title="Events"
      actions={
        <Button
          compact
          variant={open ? 'plain' : 'main'}
          icon={Plus}
          label="New event"
          onPress={() => show(NEW)}
        />
      }
      panel={panel}
    >
      <Row>
        <Chip label="Upcoming" selected={when === 'upcoming'} onPress={() => setWhen('upcoming')} />
        <Chip label="Past" selected={when === 'past'} onPress={() => setWhen('past')} />
      </Row>
      <Table
        query={events}
        columns={COLUMNS}
        openId={open}
        onOpen={({ id }) => show(id)}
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
