import { parseTicketCode } from './short-codes.ts';
import { addMs, HOUR_MS, type Moment } from './time.ts';

export const SCAN_RESULTS = [
  'admitted',
  'already_used',
  'transferred',
  'refunded',
  'too_early',
  'expired',
  'wrong_venue',
  'wrong_show',
  'unknown',
] as const;

export type ScanResult = (typeof SCAN_RESULTS)[number];

export const DOORS_OPEN_BEFORE_MS = 2 * HOUR_MS;

export const doorsOpenAt = (startsAt: Moment): Date => addMs(startsAt, -DOORS_OPEN_BEFORE_MS);

/** What was scanned or typed, spelled as a ticket would hold it. */
export const storedCode = (presented: string): string => parseTicketCode(presented).value ?? presented.trim();

export interface Scan {
  scanId: string;
  storeId: string;
  /** The one show that this door is set to. */
  showId?: string;
  admitEarly?: boolean;
}

export const TICKET_STATES = ['active', 'transferred', 'used', 'refunded'] as const;

export type TicketState = (typeof TICKET_STATES)[number];

interface ScannedTicket {
  status: TicketState;
  /** The scan that admitted it. */
  scanId: string | null;
  storeId: string;
  showId: string;
  startsAt: Moment;
  endsAt: Moment;
  cancelled: boolean;
}

/** What a door says to a ticket. Reasons that nothing can mend come before those that staff or time can. */
export function judgeScan(scan: Scan, ticket: ScannedTicket | undefined, now: Date): ScanResult {
  if (!ticket) return 'unknown';
  if (ticket.storeId !== scan.storeId) return 'wrong_venue';
  // A scanner that lost its reply asks again with the same id.
  if (ticket.status === 'used') return ticket.scanId === scan.scanId ? 'admitted' : 'already_used';
  if (ticket.status !== 'active') return ticket.status;
  // Its refund is on the way.
  if (ticket.cancelled) return 'refunded';
  if (now >= new Date(ticket.endsAt)) return 'expired';
  if (scan.showId && scan.showId !== ticket.showId) return 'wrong_show';
  if (now < doorsOpenAt(ticket.startsAt) && !scan.admitEarly) return 'too_early';
  return 'admitted';
}

export function addHeadcounts(shows: { admitted: number; sold: number }[]) {
  const total = (count: 'admitted' | 'sold') => shows.reduce((sum, show) => sum + show[count], 0);
  return { admitted: total('admitted'), sold: total('sold') };
}
