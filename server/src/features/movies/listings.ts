import type { ShowtimeFilter } from '@faaji/contract/api/movies';
import { addMs, DAY_MS, lagosDate, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { shared } from '../../platform/batches.ts';
import { notFound } from '../../platform/errors.ts';
import { page, type PageQuery } from '../../platform/pages.ts';
import { mentions } from '../../platform/search.ts';
import { takenSeats } from './seats.ts';
import { onSale, SHOWTIME_COLUMNS } from './showtimes.ts';

type MovieQuery = ShowtimeFilter & PageQuery & { search?: string };

function moviesOnSale(ctx: Context, { search, ...filter }: MovieQuery) {
  const showing = ctx.db
    .selectFrom('movies')
    .selectAll()
    .where('id', 'in', onSale(ctx, filter).select('movieId'));
  return search ? showing.where(mentions(sql`title || '/' || genre`, search)) : showing;
}

export const listMovies = shared((ctx: Context, query: MovieQuery) =>
  page(moviesOnSale(ctx, query), query, 'movies.title', 'asc'),
);

export const findMovie = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('movies')
    .selectAll()
    .where((eb) => eb.and({ id, withdrawn: false }))
    .executeTakeFirstOrThrow(notFound('movie'));

export async function cinemaCities(ctx: Context): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('stores')
    .select('city')
    .where((eb) => eb.and({ kind: 'cinema', suspended: false }))
    .groupBy('city')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('city')
    .execute();
  return rows.map(({ city }) => city);
}

export function showtimesOf(ctx: Context, movieId: string, filter: ShowtimeFilter) {
  const takenCount = takenSeats(ctx, sql.ref('showtimes.id')).select(sql`count(*)`.as('count'));
  return onSale(ctx, filter)
    .innerJoin('shows', 'shows.id', 'showtimes.id')
    .select(SHOWTIME_COLUMNS)
    .select(sql<number>`shows.capacity - ${takenCount}`.as('seatsLeft'))
    .where('movieId', '=', movieId);
}

export async function scheduleOf(
  ctx: Context,
  movieId: string,
  { date, ...filter }: ShowtimeFilter & { date?: string },
) {
  const days = await onSale(ctx, filter)
    .select(
      sql<Date>`date_bin('1 day', showtimes.starts_at, ${startOfLagosDay(ctx.clock.now())})`.as('start'),
    )
    .distinct()
    .where('movieId', '=', movieId)
    .orderBy('start')
    .execute();
  const day = days.find(({ start }) => lagosDate(start) === date) ?? days[0];
  if (!day) return { dates: [], date: null, cinemas: [] };

  const showtimes = await showtimesOf(ctx, movieId, filter)
    .select(['stores.name', 'stores.area'])
    .where('showtimes.startsAt', '>=', day.start)
    .where('showtimes.startsAt', '<', addMs(day.start, DAY_MS))
    .orderBy('stores.name')
    .orderBy('showtimes.startsAt')
    .execute();
  const cinemas = new Map(showtimes.map(({ cinemaId, name, area }) => [cinemaId, { name, area }]));
  return {
    dates: days.map(({ start }) => lagosDate(start)),
    date: lagosDate(day.start),
    cinemas: Array.from(cinemas, ([id, cinema]) => ({
      id,
      ...cinema,
      showtimes: showtimes.filter(({ cinemaId }) => cinemaId === id),
    })),
  };
}
