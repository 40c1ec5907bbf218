import type { Ticket } from '@faaji/contract/api/tickets';

/** Pads the number, so that F9 comes before F10. */
const seatKey = ({ seat }: Ticket) => (seat ?? '').replace(/\d+/, (digits) => digits.padStart(4, '0'));

const sortKey = (ticket: Ticket) =>
  [ticket.status === 'active' ? 0 : 1, ticket.startsAt, ticket.showId, seatKey(ticket), ticket.id].join();

/** Those whose show has not ended: the ones that admit first, then by start and by seat. */
export const stillAhead = (tickets: Ticket[], now: number): Ticket[] =>
  tickets.filter(({ endsAt }) => Date.parse(endsAt) > now).sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

/** The tickets held for the same show, by seat. A used one keeps its place while the door scans the rest. */
export const partyOf = (ticket: Ticket, tickets: Ticket[]): Ticket[] =>
  tickets
    .filter(({ showId, status }) => showId === ticket.showId && (status === 'active' || status === 'used'))
    .sort((a, b) => (seatKey(a) + a.id < seatKey(b) + b.id ? -1 : 1));
