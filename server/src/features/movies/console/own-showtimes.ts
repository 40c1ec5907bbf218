import { addMs, DAY_MS, fromLagos, lagosDate } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context } from '../../../core/context.ts';
import { notFound } from '../../../platform/errors.ts';
import { takenSeats } from '../seats.ts';

export interface ShowtimeKey {
  storeId: string;
  showtimeId: string;
}

type SeatState = 'sold' | 'held' | 'blocked';

export const seatState = sql<SeatState>`
  case when payment_id is not null then 'sold' when hold_id is not null then 'held' else 'blocked' end`;

const count = (state: SeatState) =>
  sql<number>`(select count(*) from taken_seats where showtime_id = shows.id and ${seatState} = ${state})`;

export const blockedPlaces = count('blocked');

const ownShowtimes = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('shows')
    .innerJoin('showtimes', 'showtimes.id', 'shows.id')
    .innerJoin('screens', 'screens.id', 'showtimes.screenId')
    .innerJoin('movies', 'movies.id', 'showtimes.movieId')
    .select(['shows.id', 'shows.title', 'shows.startsAt', 'shows.endsAt', 'shows.cancelled', 'capacity'])
    .select(['movieId', 'screenId', 'screens.name as screen', 'format', 'priceKobo'])
    .select(['movies.withdrawn as movieWithdrawn', count('sold').as('sold'), blockedPlaces.as('blocked')])
    .where('shows.storeId', '=', storeId);

export const showtimesOn = (ctx: Context, storeId: string, date = lagosDate(ctx.clock.now())) =>
  ownShowtimes(ctx, storeId)
    .where('shows.startsAt', '>=', fromLagos(date))
    .where('shows.startsAt', '<', addMs(fromLagos(date), DAY_MS));

export const findOwnShowtime = (ctx: Context, { storeId, showtimeId }: ShowtimeKey) =>
  ownShowtimes(ctx, storeId)
    .select('seatMap')
    .where('shows.id', '=', showtimeId)
    .executeTakeFirstOrThrow(notFound('showtime'));

export const findHouse = async (ctx: Context, key: ShowtimeKey) => ({
  ...(await findOwnShowtime(ctx, key)),
  taken: await takenSeats(ctx, key.showtimeId)
    .select(['seat', seatState.as('state')])
    .orderBy('seat')
    .execute(),
});
