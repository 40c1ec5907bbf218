import { formatSeats, type SeatMap, seatsOf } from '@faaji/contract/seats';
import { SECOND_MS } from '@faaji/contract/time';
import { type Expression, sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { anyOf } from '../../platform/batches.ts';
import { type Blanks, builtOnce, type Drafting } from '../../platform/built-once.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Sweep } from '../../platform/sweeps.ts';

export const seatsTopic = (showtimeId: string): string => `seats:${showtimeId}`;

/** A lapsed hold's seats are free at once, whether or not the sweep has cleared their rows. */
export const takenSeats = (ctx: Drafting, showtimeId: string | Expression<string>) =>
  ctx.db
    .selectFrom('takenSeats')
    .where('takenSeats.showtimeId', '=', showtimeId)
    .where(sql`coalesce(taken_seats.expires_at, 'infinity')`, '>', ctx.clock.now());

/** Each taken seat, or each of `seats` that is, with the customer who holds it if it is neither sold nor blocked. */
export const findSeatHolders = builtOnce(
  (ctx, { showtimeId, seats }: Blanks<{ showtimeId: string; seats?: string[] }>) => {
    const holder = sql<string | null>`(select user_id from holds where id = hold_id)`;
    const all = takenSeats(ctx, showtimeId).select(['seat', holder.as('userId')]);
    return seats ? all.where('seat', '=', anyOf(seats, 'text')) : all;
  },
);

export function requireNoneLost(lost: string[]): void {
  if (lost.length > 0) {
    throw new Refusal('seat_taken', `${formatSeats(lost)} just went to someone else. Choose another.`);
  }
}

/** Returns the seats in the map's order. */
export function requireOnMap(
  { seatMap, screen }: { seatMap: SeatMap; screen: string },
  seats: string[],
): string[] {
  const onMap = seatsOf(seatMap)
    .map(({ name }) => name)
    .filter((name) => seats.includes(name));
  const unknown = seats.find((seat) => !onMap.includes(seat));
  if (unknown) throw new Refusal('invalid_request', `${screen} has no seat ${unknown}.`);
  return onMap;
}

interface Taker {
  id: string | null;
  showtimeId: string;
  expiresAt: Date | null;
}

const insertSeats = builtOnce(
  ({ clock }, { id, showtimeId, expiresAt, seats }: Blanks<Taker & { seats: string[] }>) =>
    sql<{ seat: string }>`
      insert into taken_seats (showtime_id, seat, hold_id, expires_at)
      select ${showtimeId}, unnest(${seats}::text[]), ${id}, ${expiresAt}
      on conflict on constraint one_holder_per_seat
      do update set hold_id = excluded.hold_id, expires_at = excluded.expires_at
      where taken_seats.hold_id = excluded.hold_id or taken_seats.expires_at <= ${clock.now()}
      returning seat`,
);

/**
 * Gives a hold these seats, or refuses and names those that have gone. The primary key decides a race.
 * The box office takes them with no hold and no expiry.
 */
export async function takeSeats(
  tx: Transaction,
  { id, showtimeId, expiresAt }: Taker,
  seats: string[],
): Promise<void> {
  const won = await insertSeats(tx, { id, showtimeId, expiresAt, seats: seats.toSorted() });
  requireNoneLost(seats.filter((seat) => !won.some((row) => row.seat === seat)));
}

/** Lets everyone who is looking at a seat map see lapsed holds come free. */
export const freeLapsedSeats: Sweep<Context> = {
  name: 'free lapsed seats',
  everyMs: 5 * SECOND_MS,
  async run(ctx) {
    const { rows } = await sql<{ showtimeId: string }>`
      with freed as (
        delete from taken_seats where ctid = any(array(
          select ctid from taken_seats where expires_at <= ${ctx.clock.now()} for update skip locked))
        returning showtime_id)
      select distinct showtime_id from freed`.execute(ctx.db);
    for (const { showtimeId } of rows) ctx.wake(seatsTopic(showtimeId));
  },
};
