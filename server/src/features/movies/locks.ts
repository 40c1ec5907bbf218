import { sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { type Blanks, builtOnce } from '../../platform/built-once.ts';
import { lockName, sharing } from '../../platform/scope.ts';

const screenLock = (screenId: string) => `screen:${screenId}`;

/** A cinema's screens and showtimes change one edit at a time. Buyers do not wait for it. */
export const lockSchedule = (tx: Transaction, storeId: string) => lockName(tx, `schedule:${storeId}`);

/** Showtimes that are neither over nor cancelled. */
export const comingShowtimes = (ctx: Context) =>
  ctx.db
    .selectFrom('showtimes')
    .where('showtimes.endsAt', '>', ctx.clock.now())
    .where('showtimes.cancelled', '=', false);

const shareScreen = builtOnce((_ctx, { showtimeId }: Blanks<{ showtimeId: string }>) =>
  sharing(sql`(select ${screenLock('')} || screen_id from showtimes where id = ${showtimeId})`),
);

/** Whoever takes a seat shares its screen's lock, so that the map and the showtime stay as they were read. */
export const shareSales = (tx: Transaction, showtimeId: string): Promise<unknown> =>
  shareScreen(tx, { showtimeId });

/** From here to the end of the transaction, a seat of this screen that is free stays free. */
export async function pauseSales(tx: Transaction, screenId: string): Promise<void> {
  await lockName(tx, screenLock(screenId));
  // A hold that looks lapsed may have been paid for in its last instant. Deleting it waits for that payment.
  await tx.db
    .deleteFrom('takenSeats')
    .where('expiresAt', '<=', tx.clock.now())
    .where('showtimeId', 'in', comingShowtimes(tx).select('id').where('screenId', '=', screenId))
    .execute();
}
