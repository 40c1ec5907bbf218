import { createHash } from 'node:crypto';
import { DRAWN_NUMBERS, pickNumbers } from '@faaji/contract/lottery';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, fromLagos, lagosDate, MINUTE_MS, type Moment } from '@faaji/contract/time';
import type { LotteryDraw } from '../../src/ports.ts';

const CLOSING_TIME = '20:00';
const DRAWN_AFTER_MS = 15 * MINUTE_MS;
const LISTED_AHEAD_MS = 2 * DAY_MS;
const PRICE_KOBO = naira(100);

const PRIZES = [
  { picks: 2, prizeKobo: 240 * PRICE_KOBO },
  { picks: 3, prizeKobo: 2100 * PRICE_KOBO },
  { picks: 4, prizeKobo: 6000 * PRICE_KOBO },
  { picks: 5, prizeKobo: 44_000 * PRICE_KOBO },
];

/** The first closing time at or after a moment. */
export function closingFrom(moment: Date): Date {
  const sameDay = fromLagos(lagosDate(moment), CLOSING_TIME);
  return sameDay >= moment ? sameDay : addMs(sameDay, DAY_MS);
}

/** A draw's numbers follow from its date, so they outlive a restart and can be known beforehand. */
export function fakeResult(closesAt: Moment): number[] {
  let rolls = 0;
  const roll = () =>
    createHash('sha256')
      .update(`${lagosDate(closesAt)} ${rolls++}`)
      .digest()
      .readUInt32BE();
  return pickNumbers(DRAWN_NUMBERS, () => roll() / 2 ** 32);
}

/** One draw every evening. */
export function fakeDraws(since: Date, now: Date): LotteryDraw[] {
  const draws: LotteryDraw[] = [];
  const horizon = addMs(now, LISTED_AHEAD_MS);
  for (let closesAt = closingFrom(since); closesAt <= horizon; closesAt = addMs(closesAt, DAY_MS)) {
    const drawsAt = addMs(closesAt, DRAWN_AFTER_MS);
    draws.push({
      ref: lagosDate(closesAt),
      name: 'Lagos Sundown',
      closesAt,
      drawsAt,
      priceKobo: PRICE_KOBO,
      prizes: PRIZES,
      taxPct: 5,
      numbers: drawsAt <= now ? fakeResult(closesAt) : null,
    });
  }
  return draws;
}
