import type { ScreenDraft } from '@faaji/contract/api/cinema-shapes';
import { LIMITS } from '@faaji/contract/limits';
import { formatSeats, type SeatMap, seatsOf } from '@faaji/contract/seats';
import { formatDateTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../../core/context.ts';
import { onViolation } from '../../../platform/database.ts';
import { notFound, Refusal } from '../../../platform/errors.ts';
import { comingShowtimes, lockSchedule, pauseSales } from '../locks.ts';
import { seatsTopic } from '../seats.ts';
import { nameKey } from './names.ts';

const SEATS_NAMED = 6;

export const requireCinema = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('stores')
    .select('id')
    .where((eb) => eb.and({ id, kind: 'cinema' }))
    .executeTakeFirstOrThrow(() => new Refusal('forbidden', 'Only a cinema can list movies and screens.'));

export const screensOf = (ctx: Context, storeId: string) =>
  ctx.db.selectFrom('screens').selectAll().where('storeId', '=', storeId);

export function countedScreens(ctx: Context, storeId: string) {
  const coming = comingShowtimes(ctx)
    .select(sql`count(*)`.as('count'))
    .where('screenId', '=', sql.ref<string>('screens.id'));
  return screensOf(ctx, storeId).select(sql<number>`${coming}`.as('comingShows'));
}

export async function saveScreen(
  tx: Transaction,
  { storeId, screenId: id }: { storeId: string; screenId: string },
  draft: ScreenDraft,
): Promise<void> {
  await requireCinema(tx, storeId);
  await lockSchedule(tx, storeId);
  const screens = await screensOf(tx, storeId).execute();
  const before = screens.find((screen) => screen.id === id);
  const twin = screens.find((screen) => screen !== before && nameKey(screen.name) === nameKey(draft.name));
  if (twin) throw new Refusal('conflict', `You already have a screen named ${twin.name}.`);
  if (before) return editScreen(tx, before, draft);

  if (screens.length >= LIMITS.screensPerCinema)
    throw new Refusal('limit_reached', `A cinema has ${LIMITS.screensPerCinema} screens at most.`);
  await tx.db
    .insertInto('screens')
    .values({ ...draft, id, storeId })
    .execute()
    .catch(onViolation('screens_pkey', notFound('screen')));
}

async function editScreen(
  tx: Transaction,
  { id, seatMap }: { id: string; seatMap: SeatMap },
  draft: ScreenDraft,
) {
  await pauseSales(tx, id);
  await requireFree(tx, id, lostSeats(seatMap, draft.seatMap));
  await tx.db.updateTable('screens').set(draft).where('id', '=', id).execute();
  const shows = await tx.db
    .updateTable('shows')
    .set({ room: draft.name, capacity: seatsOf(draft.seatMap).length })
    .where('id', 'in', comingShowtimes(tx).select('id').where('screenId', '=', id))
    .returning('id')
    .execute();
  if (draft.withdrawn && shows.length > 0) {
    const coming = plural(shows.length, 'coming showtime');
    throw new Refusal('conflict', `${draft.name} has ${coming} to withdraw or cancel first.`);
  }
  for (const show of shows) tx.wake(seatsTopic(show.id));
}

/** Seats whose names are gone from the new map, and wheelchair places that it makes into ordinary seats. */
function lostSeats(before: SeatMap, after: SeatMap): string[] {
  const kept = new Map(seatsOf(after).map((seat) => [seat.name, seat]));
  return seatsOf(before)
    .filter(({ name, wheelchair }) => !kept.has(name) || (wheelchair && !kept.get(name)?.wheelchair))
    .map(({ name }) => name);
}

async function requireFree(tx: Transaction, screenId: string, seats: string[]): Promise<void> {
  if (seats.length === 0) return;
  const show = await comingShowtimes(tx)
    .innerJoin('shows', 'shows.id', 'showtimes.id')
    .innerJoin('takenSeats', 'takenSeats.showtimeId', 'showtimes.id')
    .select(['title', 'shows.startsAt', sql<string[]>`array_agg(seat)`.as('taken')])
    .where('screenId', '=', screenId)
    .where('seat', 'in', seats)
    .groupBy('shows.id')
    .orderBy('shows.startsAt')
    .limit(1)
    .executeTakeFirst();
  if (!show) return;
  const named = formatSeats(seats.filter((seat) => show.taken.includes(seat)).slice(0, SEATS_NAMED));
  const when = formatDateTime(show.startsAt);
  throw new Refusal('conflict', `${named} must stay on the map: taken for ${show.title} on ${when}.`);
}
