import { formatWhen } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import TicketGlyph from 'lucide-react-native/icons/ticket';
import { useNow } from '../../api/clock';
import { IconDisc } from '../../ui/icon';
import { TicketCard } from './ticket-card';
import { useUpcomingTickets } from './upcoming';

/** The soonest ticket that admits, one tap from its QR code. Nothing, if there is none. */
export function NextTicket() {
  const now = useNow();
  const active = useUpcomingTickets().data?.filter(({ status }) => status === 'active') ?? [];
  const [next] = active;
  if (!next) return null;

  const party = active.filter(({ showId }) => showId === next.showId);
  const places = next.seat ? party.map(({ seat }) => seat).join(', ') : plural(party.length, 'ticket');
  return (
    <TicketCard
      ticket={next}
      lead={`Next ticket · ${formatWhen(next.startsAt, now)}`}
      detail={`${next.venue} · ${places}`}
      after={<IconDisc glyph={TicketGlyph} />}
    />
  );
}
