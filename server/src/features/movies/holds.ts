import { LIMITS } from '@faaji/contract/limits';
import { HOLD_MS } from '@faaji/contract/seats';
import { addMs, DAY_MS, earliest } from '@faaji/contract/time';
import { type Expression, type Insertable, sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { gathered } from '../../platform/batches.ts';
import { type Blanks, builtOnce, type Drafting, first } from '../../platform/built-once.ts';
import type { Tables } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import { clearing } from '../../platform/sweeps.ts';
import { shareSales } from './locks.ts';
import { findSeatHolders, requireNoneLost, requireOnMap, seatsTopic, takeSeats } from './seats.ts';
import { findOnSale } from './showtimes.ts';

// By row, and then by length so that F9 comes before F10.
const seatsInOrder = sql<string[]>`array(
  select seat from taken_seats where hold_id = holds.id
  order by rtrim(seat, '0123456789'), length(seat), seat)`;

const holdsOf = (ctx: Drafting, userId: Expression<string>) =>
  ctx.db.selectFrom('holds').selectAll().select(seatsInOrder.as('seats')).where('userId', '=', userId);

export const findRunningHolds = builtOnce((ctx, { userId }: Blanks<{ userId: string }>) =>
  holdsOf(ctx, userId).where('expiresAt', '>', ctx.clock.now()),
);

const holdById = builtOnce((ctx, { userId, id }: Blanks<{ userId: string; id: string }>) =>
  holdsOf(ctx, userId).where('id', '=', id),
);

export const findHold = async (ctx: Context, userId: string, id: string) =>
  first(await holdById(ctx, { userId, id }), notFound('hold'));

export function requireUnpaid(hold: { paymentId: string | null }): void {
  if (hold.paymentId) {
    throw new Refusal('conflict', 'You have already made a payment for these seats. Follow it in Activity.');
  }
}

const findGone = gathered(async (ctx: Context, wishes: string[][], showtimeId: string) => {
  const gone = await findSeatHolders(ctx, { showtimeId, seats: wishes.flat() });
  return (seats) => seats.flatMap((seat) => gone.filter((row) => row.seat === seat));
});

/** Makes the customer's one hold on a showtime cover exactly these seats, or leaves it as it was. */
export async function holdSeats(ctx: Context, userId: string, showtimeId: string, seats: string[]) {
  // In a rush most buyers are too late, which one read shows for many of them.
  const gone = await findGone(ctx, seats, showtimeId);
  requireNoneLost(gone.filter((row) => row.userId !== userId).map(({ seat }) => seat));
  return transact(ctx, (tx) => moveHold(tx, userId, showtimeId, seats));
}

export async function moveHold(tx: Transaction, userId: string, showtimeId: string, seats: string[]) {
  await lockCustomer(tx, userId);
  await shareSales(tx, showtimeId);
  const showtime = await findOnSale(tx, showtimeId);
  const inOrder = requireOnMap(showtime, seats);

  const running = await findRunningHolds(tx, { userId });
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

const insertHold = builtOnce(({ db }, hold: Blanks<Insertable<Tables['holds']>>) =>
  db.insertInto('holds').values(hold).returningAll(),
);

async function startHold(tx: Transaction, userId: string, showtime: { id: string; startsAt: Date }) {
  const createdAt = tx.clock.now();
  const expiresAt = earliest(addMs(createdAt, HOLD_MS), showtime.startsAt);
  return first(await insertHold(tx, { userId, showtimeId: showtime.id, createdAt, expiresAt }));
}

/** A hold's end is backdated, so that no server's clock sees it running. */
const ending = (id: string | Expression<string>, paymentId: Expression<string> | null) =>
  sql`update holds set expires_at = created_at, payment_id = ${paymentId} where id = ${id}`;

export async function giveUpHold(tx: Transaction, userId: string, id: string): Promise<void> {
  await lockCustomer(tx, userId);
  const hold = await findHold(tx, userId, id);
  requireUnpaid(hold);
  await sql`with ended as (${ending(id, null)}) delete from taken_seats where hold_id = ${id}`.execute(tx.db);
  tx.wake(seatsTopic(hold.showtimeId));
}

/** Ends a hold, and sells whatever seats it still has. */
export const sellHeldSeats = builtOnce(
  (_ctx, { holdId, paymentId }: Blanks<{ holdId: string; paymentId: string }>) => sql`
    with ended as (${ending(holdId, paymentId)})
    update taken_seats set hold_id = null, expires_at = null, payment_id = ${paymentId}
    where hold_id = ${holdId} returning seat`,
);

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
