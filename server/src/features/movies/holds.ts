import { LIMITS } from '@faaji/contract/limits';
import { HOLD_MS } from '@faaji/contract/seats';
import { addMs, DAY_MS, earliest } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { anyOf } from '../../platform/batches.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import { clearing } from '../../platform/sweeps.ts';
import { shareSales } from './locks.ts';
import { requireNoneLost, requireOnMap, seatHolders, seatsTopic, takeSeats } from './seats.ts';
import { findOnSale } from './showtimes.ts';

// By row, and then by length so that F9 comes before F10.
const seatsInOrder = sql<string[]>`array(
  select seat from taken_seats where hold_id = holds.id
  order by rtrim(seat, '0123456789'), length(seat), seat)`;

const holdsOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('holds').selectAll().select(seatsInOrder.as('seats')).where('userId', '=', userId);

export const runningHolds = (ctx: Context, userId: string) =>
  holdsOf(ctx, userId).where('expiresAt', '>', ctx.clock.now());

export const findHold = (ctx: Context, userId: string, id: string) =>
  holdsOf(ctx, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('hold'));

export function requireUnpaid(hold: { paymentId: string | null }): void {
  if (hold.paymentId) {
    throw new Refusal('conflict', 'You have already made a payment for these seats. Follow it in Activity.');
  }
}

/** Makes the customer's one hold on a showtime cover exactly these seats, or leaves it as it was. */
export const holdSeats = (ctx: Context, userId: string, showtimeId: string, seats: string[]) =>
  // In a rush most buyers are too late, which one read shows. Those who are not keep their connection.
  ctx.db.connection().execute(async (db) => {
    const gone = await seatHolders({ ...ctx, db }, showtimeId)
      .where('seat', '=', anyOf(seats))
      .execute();
    requireNoneLost(seats.filter((seat) => gone.some((row) => row.seat === seat && row.userId !== userId)));
    return transact({ ...ctx, db }, (tx) => moveHold(tx, userId, showtimeId, seats));
  });

export async function moveHold(tx: Transaction, userId: string, showtimeId: string, seats: string[]) {
  await lockCustomer(tx, userId);
  await shareSales(tx, showtimeId);
  const showtime = await findOnSale(tx, showtimeId);
  const inOrder = requireOnMap(showtime, seats);

  const running = await runningHolds(tx, userId).execute();
  const current = running.find((hold) => hold.showtimeId === showtimeId);
  if (current) requireUnpaid(current);
  const elsewhere = running.flatMap((hold) => (hold === current ? [] : hold.seats));
  if (elsewhere.length + seats.length > LIMITS.heldSeatsPerCustomer) {
    const limit = `You can hold ${LIMITS.heldSeatsPerCustomer} seats at a time.`;
    throw new Refusal('limit_reached', `${limit} Pay for some, or let them go.`);
  }

  const hold = current ?? (await startHold(tx, userId, showtime));
  await takeSeats(tx, hold, seats);
  if (current)
    await tx.db
      .deleteFrom('takenSeats')
      .where('holdId', '=', hold.id)
      .where('seat', 'not in', seats)
      .execute();
  tx.wake(seatsTopic(showtimeId));
  return { ...hold, seats: inOrder };
}

function startHold(tx: Transaction, userId: string, showtime: { id: string; startsAt: Date }) {
  const createdAt = tx.clock.now();
  const expiresAt = earliest(addMs(createdAt, HOLD_MS), showtime.startsAt);
  return tx.db
    .insertInto('holds')
    .values({ userId, showtimeId: showtime.id, createdAt, expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function giveUpHold(tx: Transaction, userId: string, id: string): Promise<void> {
  await lockCustomer(tx, userId);
  const hold = await findHold(tx, userId, id);
  requireUnpaid(hold);
  await endHold(tx, id);
  tx.wake(seatsTopic(hold.showtimeId));
}

/** Frees whatever seats a hold still has. Its end is backdated, so that no server's clock sees it running. */
export async function endHold(tx: Transaction, id: string): Promise<void> {
  await sql`
    with ended as (update holds set expires_at = created_at where id = ${id} returning id)
    delete from taken_seats where hold_id = (select id from ended)`.execute(tx.db);
}

/** Moves the end of a hold, and returns how many seats it still has. */
export async function moveExpiry(
  tx: Transaction,
  id: string,
  expiresAt: Date,
  paymentId: string | null,
): Promise<number> {
  const seats = await sql`
    with moved as (
      update holds set expires_at = ${expiresAt}, payment_id = ${paymentId} where id = ${id} returning id)
    update taken_seats set expires_at = ${expiresAt} where hold_id = (select id from moved)`.execute(tx.db);
  return Number(seats.numAffectedRows);
}

// Kept a while, so that a phone that comes back late is told that its hold expired.
export const clearHolds = clearing('holds', 'expiresAt', DAY_MS);
