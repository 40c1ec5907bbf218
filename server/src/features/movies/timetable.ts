import { addMs, DAY_MS, formatDateTime, formatTime, MINUTE_MS, startOfLagosDay } from '@faaji/contract/time';
import type { Context } from '../../core/context.ts';
import { onViolation } from '../../platform/database.ts';
import { Refusal } from '../../platform/errors.ts';
import { comingShowtimes } from './locks.ts';

export interface Slot {
  screenId: string;
  screen: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
}

/** A suggested start leaves time to clear the room, and falls on a quarter of an hour. */
const CHANGEOVER_MS = 10 * MINUTE_MS;
const STEP_MS = 15 * MINUTE_MS;

/** A movie is shorter than a day, so it touches two at most. */
const daysOf = ({ screenId, startsAt, endsAt }: Slot) =>
  new Set([startsAt, endsAt].map((moment) => `${screenId} ${Math.floor(moment.getTime() / DAY_MS)}`));

/** What is on each screen, filed by day so that finding a clash costs the same however long the schedule is. */
export class Timetable<Entry extends Slot> {
  readonly #days = new Map<string, Entry[]>();

  constructor(entries: Entry[]) {
    for (const entry of entries) this.add(entry);
  }

  add(entry: Entry): void {
    for (const day of daysOf(entry)) this.#days.set(day, [...(this.#days.get(day) ?? []), entry]);
  }

  clashWith(slot: Slot): Entry | undefined {
    return [...daysOf(slot)]
      .flatMap((day) => this.#days.get(day) ?? [])
      .find(({ startsAt, endsAt }) => startsAt < slot.endsAt && endsAt > slot.startsAt);
  }

  /** The first start, from the slot's own to the end of its Lagos day, at which it fits. */
  nextFree(slot: Slot, midnight = addMs(startOfLagosDay(slot.startsAt), DAY_MS)): Date | undefined {
    if (slot.startsAt >= midnight) return undefined;
    const clash = this.clashWith(slot);
    if (!clash) return slot.startsAt;
    const startsAt = new Date(Math.ceil((clash.endsAt.getTime() + CHANGEOVER_MS) / STEP_MS) * STEP_MS);
    const endsAt = addMs(startsAt, slot.endsAt.getTime() - slot.startsAt.getTime());
    return this.nextFree({ ...slot, startsAt, endsAt }, midnight);
  }
}

export const describeSlot = ({ title, screen, startsAt, endsAt }: Slot): string =>
  `${title} is on ${screen} from ${formatTime(startsAt)} until ${formatTime(endsAt)}.`;

export const bookedSlots = (ctx: Context, storeId: string) =>
  comingShowtimes(ctx)
    .innerJoin('shows', 'shows.id', 'showtimes.id')
    .innerJoin('screens', 'screens.id', 'showtimes.screenId')
    .select(['shows.id', 'screenId', 'screens.name as screen', 'title', 'shows.startsAt', 'shows.endsAt'])
    .select(['movieId', 'format', 'priceKobo'])
    .where('shows.storeId', '=', storeId)
    .where('shows.endsAt', '>', ctx.clock.now());

/** Refuses, naming the first clash, unless these new or moved showtimes all fit the locked schedule. */
export async function requireRoom(ctx: Context, storeId: string, slots: (Slot & { id: string })[]) {
  const ids = new Set(slots.map(({ id }) => id));
  const booked = await bookedSlots(ctx, storeId)
    .where('screenId', 'in', [...new Set(slots.map(({ screenId }) => screenId))])
    .execute();
  const timetable = new Timetable<Slot>(booked.filter(({ id }) => !ids.has(id)));
  for (const slot of slots) {
    const clash = timetable.clashWith(slot);
    if (clash)
      throw new Refusal('conflict', `${formatDateTime(slot.startsAt)} clashes. ${describeSlot(clash)}`);
    timetable.add(slot);
  }
}

/** The constraint decides when a movie is lengthened just as the gap after it is filled. */
export const onOverlap = onViolation(
  'one_showtime_at_a_time',
  () => new Refusal('conflict', 'The schedule has just changed, and two showtimes would overlap. Try again.'),
);
