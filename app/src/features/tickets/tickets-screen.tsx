import type { Ticket } from '@faaji/contract/api/tickets';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import TicketGlyph from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { NotifyOffer } from '../../core/notices/notify-offer';
import { canRemind } from '../../device/notifications';
import { Badge } from '../../ui/badge';
import { Segments } from '../../ui/choice';
import { Divider, Row } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { REMINDER_OFFER } from './reminders';
import { TicketCard } from './ticket-card';
import { useUpcomingTickets } from './upcoming';
import { fateOf, placeOf, STATUS_BADGES } from './words';

const VIEWS = ['Upcoming', 'Past'] as const;

const NONE_UPCOMING = {
  title: 'No tickets yet',
  detail: 'Tickets that you buy or are sent wait here until the show.',
};
const NONE_PAST = { title: 'No past tickets', detail: 'A ticket moves here when its show ends.' };

export function TicketsScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Upcoming');
  const showPast = view === 'Past';
  const upcoming = useUpcomingTickets();
  const past = usePages('GET /tickets', { query: { when: 'past' } }, { enabled: showPast });
  const now = useNow();
  const offersReminder = canRemind && !showPast && upcoming.data?.some(({ status }) => status === 'active');

  return (
    <Screen tab title="My tickets" scroll={false} offlineNote="Your tickets still scan.">
      <PagedList
        query={showPast ? past : upcoming}
        header={
          <>
            <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
            {offersReminder && <NotifyOffer reason={REMINDER_OFFER} />}
          </>
        }
        renderItem={(ticket) => <TicketRow ticket={ticket} now={now} />}
        empty={
          <Empty
            icon={TicketGlyph}
            {...(showPast ? NONE_PAST : NONE_UPCOMING)}
            action={{ label: 'See what’s showing', onPress: () => router.push('/movies') }}
          />
        }
      />
    </Screen>
  );
}

const TicketRow = ({ ticket, now }: { ticket: Ticket; now: number }) => (
  <TicketCard
    ticket={ticket}
    lead={formatWhen(ticket.startsAt, now)}
    detail={ticket.transferredTo ? fateOf(ticket).title : ticket.venue}
  >
    <Divider />
    <Row>
      <Text variant="small" strong grow>
        {placeOf(ticket)}
      </Text>
      <Badge {...STATUS_BADGES[ticket.status]} />
    </Row>
  </TicketCard>
);
