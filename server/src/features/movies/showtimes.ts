import type { Format, ShowtimeFilter } from '@faaji/contract/api/movies';
import { seatsOf } from '@faaji/contract/seats';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Context, Transaction } from '../../core/context.ts';
import { type Blanks, builtOnce, type Drafting } from '../../platform/built-once.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { lockSchedule } from './locks.ts';
import { onOverlap, requireRoom } from './timetable.ts';

/** The showtimes that a customer can buy now. */
export function onSale(ctx: Drafting, { city, cinemaId, imax }: ShowtimeFilter = {}) {
  return ctx.db
    .selectFrom('showtimes')
    .innerJoin('movies', 'movies.id', 'showtimes.movieId')
    .innerJoin('screens', 'screens.id', 'showtimes.screenId')
    .innerJoin('stores', 'stores.id', 'screens.storeId')
    .where('showtimes.startsAt', '>', ctx.clock.now())
    .where((eb) =>
      eb.and({ 'showtimes.cancelled': false, 'movies.withdrawn': false, 'stores.suspended': false }),
    )
    .where((eb) => eb.and({ 'stores.id': cinemaId, 'showtimes.format': imax ? 'IMAX' : undefined }))
    .$if(Boolean(city), (query) => query.where(sql`lower(stores.city)`, '=', sql`lower(${city})`));
}

export const SHOWTIME_COLUMNS = [
  'showtimes.id',
  'stores.id as cinemaId',
  'showtimes.startsAt',
  'showtimes.format',
  'showtimes.priceKobo',
] as const;

const showtimeOnSale = builtOnce((ctx, { id }: Blanks<{ id: string }>) =>
  onSale(ctx)
    .innerJoin('shows', 'shows.id', 'showtimes.id')
    .select(SHOWTIME_COLUMNS)
    .select(['movieId', 'movies.title', 'posterUrl', 'shows.venue', 'screens.name as screen', 'seatMap'])
    .where('showtimes.id', '=', id),
);

export async function findOnSale(ctx: Context, id: string) {
  const [showtime] = await showtimeOnSale(ctx, { id });
  if (showtime) return showtime;

  const { startsAt } = await ctx.db
    .selectFrom('showtimes')
    .select('startsAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound('showtime'));
  const started = startsAt <= ctx.clock.now();
  throw new Refusal('not_on_sale', started ? 'This show has started.' : 'This show is no longer on sale.');
}

export interface NewShowtime {
  movieId: string;
  startsAt: Date;
  format: Format;
  priceKobo: number;
}

/** Adds showtimes to one of a cinema's screens, all or none, and returns them with their ids. */
export async function addShowtimes(
  tx: Transaction,
  { storeId, screenId }: { storeId: string; screenId: string },
  wanted: NewShowtime[],
): Promise<(NewShowtime & { id: string })[]> {
  if (wanted.length === 0) return [];
  await lockSchedule(tx, storeId);
  const { room, seatMap, withdrawn, name, area } = await tx.db
    .selectFrom('screens')
    .innerJoin('stores', 'stores.id', 'screens.storeId')
    .select(['screens.name as room', 'seatMap', 'screens.withdrawn', 'stores.name', 'area'])
    .where((eb) => eb.and({ 'screens.id': screenId, storeId }))
    .executeTakeFirstOrThrow(notFound('screen'));
  if (withdrawn) throw new Refusal('conflict', `${room} has been withdrawn.`);
  const movies = await claimMovies(tx, storeId, [...new Set(wanted.map(({ movieId }) => movieId))]);

  const place = {
    kind: 'movie',
    storeId,
    venue: `${name}, ${area}`,
    room,
    capacity: seatsOf(seatMap).length,
  } as const;
  const rows = wanted.map(({ movieId, startsAt, format, priceKobo }) => {
    const movie = movies.find(({ id }) => id === movieId);
    if (!movie) throw notFound('movie')();
    if (movie.withdrawn) throw new Refusal('conflict', `${movie.title} has been withdrawn.`);
    const slot = { id: uuid(), startsAt, endsAt: addMs(startsAt, movie.runtimeMinutes * MINUTE_MS) };
    return {
      show: { ...slot, ...place, title: movie.title, imageUrl: movie.posterUrl },
      showtime: { ...slot, movieId, screenId, format, priceKobo },
    };
  });
  const [shows, showtimes] = [rows.map((row) => row.show), rows.map((row) => row.showtime)];

  await requireRoom(
    tx,
    storeId,
    shows.map((show) => ({ ...show, screenId, screen: room })),
  );
  await tx.db.insertInto('shows').values(shows).execute();
  await tx.db.insertInto('showtimes').values(showtimes).execute().catch(onOverlap);
  return showtimes;
}

/** Keeps the movies as they are until the transaction ends. One that another cinema listed passes to the admins. */
async function claimMovies(tx: Transaction, storeId: string, ids: string[]) {
  await tx.db
    .updateTable('movies')
    .set({ editorId: null })
    .where('id', 'in', ids)
    .where('editorId', '!=', storeId)
    .execute();
  return tx.db
    .selectFrom('movies')
    .select(['id', 'title', 'posterUrl', 'runtimeMinutes', 'withdrawn'])
    .where('id', 'in', ids)
    .forShare()
    .execute();
}
