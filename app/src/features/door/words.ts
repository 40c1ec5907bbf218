import type { DoorShow, Verdict } from '@faaji/contract/api/door';
import { doorsOpenAt, type ScanResult } from '@faaji/contract/door';
import { formatWhen, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { APP_NAME, plural } from '@faaji/contract/words';

export interface Ruling {
  tone: 'good' | 'wait' | 'bad';
  title: string;
  order: string;
}

const refusal = (title: string): Ruling => ({ tone: 'bad', title, order: 'Do not admit' });

export const VERDICTS: Record<ScanResult, Ruling> = {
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

export const whenAndWhere = ({ startsAt, room }: DoorShow, now: number): string =>
  [formatWhen(startsAt, now), room].filter(Boolean).join(' · ');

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

/** What staff can tell the guest. */
export function explain({ result, ticket, firstScan }: Verdict, now: number): string | undefined {
  if (firstScan) {
    const { at, by } = firstScan;
    return `First scanned by ${by}: ${formatWhen(at, now)}${howLongAgo(now - Date.parse(at))}.`;
  }
  if (result === 'too_early' && ticket) {
    return `Doors open: ${formatWhen(doorsOpenAt(ticket.show.startsAt), now)}.`;
  }
  return ADVICE[result];
}
