import { seatsOf } from '@faaji/contract/seats';
import type { Context } from '../../core/context.ts';
import { shared } from '../../platform/batches.ts';
import { findRunningHolds } from './holds.ts';
import { findSeatHolders } from './seats.ts';
import { findOnSale } from './showtimes.ts';

const findSeating = shared(async (ctx: Context, showtimeId: string) => {
  const [showtime, gone] = await Promise.all([
    findOnSale(ctx, showtimeId),
    findSeatHolders(ctx, { showtimeId }),
  ]);
  return { showtime: { ...showtime, seatsLeft: seatsOf(showtime.seatMap).length - gone.length }, gone };
});

/** A showtime's seats as one customer sees them. */
export async function seatingFor(ctx: Context, userId: string, showtimeId: string) {
  const { showtime, gone } = await findSeating(ctx, showtimeId);
  const taken = gone.filter((row) => row.userId !== userId).map(({ seat }) => seat);
  if (taken.length === gone.length) return { ...showtime, taken, hold: null };
  const hold = (await findRunningHolds(ctx, { userId })).find((held) => held.showtimeId === showtimeId);
  return { ...showtime, taken, hold: hold ?? null };
}

export async function seatStatesFor(ctx: Context, userId: string, showtimeId: string) {
  const { seatMap, taken, hold } = await seatingFor(ctx, userId, showtimeId);
  const states = new Map<string, 'free' | 'taken' | 'mine'>(taken.map((seat) => [seat, 'taken']));
  for (const seat of hold?.seats ?? []) states.set(seat, 'mine');
  return seatsOf(seatMap).map(({ name }) => ({ seat: name, state: states.get(name) ?? 'free' }));
}
