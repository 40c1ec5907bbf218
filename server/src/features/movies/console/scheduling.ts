import type { NewShowtimes, ShowtimeDraft } from '@faaji/contract/api/cinema-shapes';
import { startError } from '@faaji/contract/cinema';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import type { Transaction } from '../../../core/context.ts';
import { storeAccount } from '../../../core/ledger/accounts.ts';
import { Refusal } from '../../../platform/errors.ts';
import { lockSchedule, pauseSales } from '../locks.ts';
import { seatsTopic } from '../seats.ts';
import { addShowtimes } from '../showtimes.ts';
import { onOverlap, requireRoom } from '../timetable.ts';
import { findHouse, findOwnShowtime, type ShowtimeKey } from './own-showtimes.ts';

/** Tells the customers on its seat map, and the cinema's other consoles. */
export function announce(tx: Transaction, { storeId, showtimeId }: ShowtimeKey): void {
  tx.wake(seatsTopic(showtimeId));
  tx.wake(storeAccount(storeId));
}

function requireStart(tx: Transaction, startsAt: Date): void {
  const error = startError(startsAt, tx.clock.now());
  if (error) throw new Refusal('invalid_request', error);
}

export async function scheduleMovie(
  tx: Transaction,
  storeId: string,
  { screenId, starts, ...terms }: NewShowtimes,
) {
  for (const startsAt of starts) requireStart(tx, startsAt);
  const wanted = starts.map((startsAt) => ({ ...terms, startsAt }));
  const added = await addShowtimes(tx, { storeId, screenId }, wanted);
  tx.wake(storeAccount(storeId));
  return { ids: added.map(({ id }) => id) };
}

async function lockEditable(tx: Transaction, key: ShowtimeKey) {
  await lockSchedule(tx, key.storeId);
  await pauseSales(tx, (await findOwnShowtime(tx, key)).screenId);
  const house = await findHouse(tx, key);
  if (house.cancelled) throw new Refusal('conflict', 'This show is already off sale.');
  if (house.startsAt <= tx.clock.now())
    throw new Refusal('conflict', 'A show that has started cannot be changed.');
  return house;
}

function requireNoBuyers({ taken }: Awaited<ReturnType<typeof findHouse>>, instead: string): void {
  if (taken.some(({ state }) => state === 'sold'))
    throw new Refusal('conflict', `People have bought tickets for this show. ${instead}`);
  if (taken.some(({ state }) => state === 'held'))
    throw new Refusal('conflict', 'Someone is buying seats for this show. Try again in a few minutes.');
}

export async function editShowtime(tx: Transaction, key: ShowtimeKey, { startsAt, ...terms }: ShowtimeDraft) {
  const house = await lockEditable(tx, key);
  if (startsAt.getTime() !== house.startsAt.getTime() || terms.format !== house.format)
    requireNoBuyers(house, 'Only its price can change.');
  requireStart(tx, startsAt);

  const { runtimeMinutes } = await tx.db
    .selectFrom('movies')
    .select('runtimeMinutes')
    .where('id', '=', house.movieId)
    .forShare()
    .executeTakeFirstOrThrow();
  const times = { startsAt, endsAt: addMs(startsAt, runtimeMinutes * MINUTE_MS) };
  await requireRoom(tx, key.storeId, [{ ...house, ...times }]);
  await tx.db.updateTable('shows').set(times).where('id', '=', house.id).execute().catch(onOverlap);
  await tx.db.updateTable('showtimes').set(terms).where('id', '=', house.id).execute();
  announce(tx, key);
}

/** A cancellation with nobody to refund. The row stays, because refunded tickets and old quotes name it. */
export async function withdrawShowtime(tx: Transaction, key: ShowtimeKey): Promise<void> {
  requireNoBuyers(await lockEditable(tx, key), 'Cancel it instead, which refunds them.');
  await tx.db.updateTable('shows').set({ cancelled: true }).where('id', '=', key.showtimeId).execute();
  announce(tx, key);
}
