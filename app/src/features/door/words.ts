import type { Conflict, DoorShow } from '@faaji/contract/api/door';
import { doorsOpenAt, type ScanResult } from '@faaji/contract/door';
import { formatWhen, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { APP_NAME, plural } from '@faaji/contract/words';
import { whenAndWhere } from '../../core/console/show-marks';
import type { DoorVerdict } from './offline/offline-door';

export interface Ruling {
  tone: 'good' | 'wait' | 'bad';
  title: string;
  order: string;
}

const refusal = (title: string): Ruling => ({ tone: 'bad', title, order: 'Do not admit' });

const VERDICTS: Record<ScanResult, Ruling> = {
  admitted: { tone: 'good', title: 'Admitted', order: 'Let one guest in' },
  too_early: { tone: 'wait', title: 'Too early', order: 'Check the date' },
  already_used: refusal('Already used'),
  transferred: refusal('Transferred'),
  refunded: refusal('Refunded'),
  expired: refusal('Expired'),
  wrong_venue: refusal('Wrong venue'),
  wrong_show: refusal('Wrong show'),
  unknown: refusal('Not a ticket'),
};

export const NOT_CHECKED: Ruling = { tone: 'wait', title: 'Not checked', order: 'Ask the guest to wait' };

/** A list cannot tell a false code from a ticket that is newer than itself. */
export const isUnlisted = ({ result, listedAt }: DoorVerdict): boolean =>
  result === 'unknown' && listedAt !== undefined;

export const rulingOn = (verdict: DoorVerdict): Ruling =>
  isUnlisted(verdict) ? { ...NOT_CHECKED, title: 'Not on list' } : VERDICTS[verdict.result];

export const describeShow = (show: DoorShow, now: number): string =>
  `${show.title} · ${whenAndWhere(show, now)}`;

const ADVICE: Partial<Record<ScanResult, string>> = {
  transferred: 'This copy was passed on. Only the new holder’s code admits.',
  refunded: 'This ticket was cancelled. Its money goes back to whoever paid.',
  expired: 'This show has ended.',
  wrong_venue: 'This ticket is for another venue. The guest’s screen says which.',
  wrong_show: 'This door is set to another show. The ticket is still good for its own.',
  unknown: `Ask the guest to open the ticket in ${APP_NAME}, or type the code under its QR code.`,
};

function howLongAgo(elapsedMs: number): string {
  if (elapsedMs >= HOUR_MS) return '';
  return elapsedMs < MINUTE_MS
    ? ' (just now)'
    : ` (${plural(Math.floor(elapsedMs / MINUTE_MS), 'minute')} ago)`;
}

const withAge = (at: number, now: number) => `${formatWhen(at, now)}${howLongAgo(now - at)}`;

export const describeScan = ({ at, by }: Conflict['scan'], now: number): string =>
  `${by}: ${withAge(Date.parse(at), now)}`;

/** What staff can tell the guest. */
export function explain(
  { result, ticket, firstScan, listedAt }: DoorVerdict,
  now: number,
): string | undefined {
  if (firstScan) return `First scanned by ${describeScan(firstScan, now)}.`;
  if (result === 'too_early' && ticket) {
    return `Doors open: ${formatWhen(doorsOpenAt(ticket.show.startsAt), now)}.`;
  }
  if (listedAt && result === 'unknown') {
    return `List saved: ${withAge(listedAt, now)}. The code may be newer, for another show, or false.`;
  }
  if (listedAt && result === 'already_used') return 'Reconnect to see when it was scanned, and by whom.';
  return ADVICE[result];
}

const CONFLICTS: Partial<Record<ScanResult, { title: string; detail: string }>> = {
  transferred: { title: 'Transferred', detail: 'It was passed on, and the new holder’s code admits too.' },
  refunded: { title: 'Refunded', detail: 'Its money goes back to whoever paid.' },
  unknown: { title: 'Old code', detail: 'It was sent on and taken back, and its new code admits too.' },
};

export function describeConflict({ result, firstScan }: Conflict, now: number) {
  if (result === 'already_used' && firstScan) {
    return { title: 'Admitted twice', detail: `Also let in by ${describeScan(firstScan, now)}.` };
  }
  return CONFLICTS[result] ?? { title: VERDICTS[result].title, detail: ADVICE[result] ?? '' };
}

export const describeTicket = ({ seat, tier }: Conflict): string =>
  seat ? `Seat ${seat}` : (tier ?? 'Unknown ticket');
