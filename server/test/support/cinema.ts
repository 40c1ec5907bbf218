import { naira } from '@faaji/contract/money';
import { addMs, HOUR_MS } from '@faaji/contract/time';
import { addShowtimes } from '../../src/features/movies/showtimes.ts';
import { transact } from '../../src/platform/scope.ts';

/** Rows A to H, each of seats 1 to 10. */
const SEAT_MAP = Array(8).fill('ooooo|ooooo');

const insert = async (server, table, row) =>
  (await server.db.insertInto(table).values(row).returning('id').executeTakeFirstOrThrow()).id;

/** A new cinema and film with one showtime. `store` and `movie` set their columns; the rest is as below. */
export async function makeCinema(server, { store, movie, seatMap = SEAT_MAP, ...showtime } = Object()) {
  const cinema = { kind: 'cinema', name: 'Marina Picture House', city: 'Lagos', area: 'Onikan', ...store };
  const film = {
    title: 'Third Mainland',
    plot: 'A wedding party is stuck on the bridge.',
    genre: 'Drama',
    certificate: 'PG',
    runtimeMinutes: 120,
    ...movie,
  };
  const storeId = await insert(server, 'stores', cinema);
  const screenId = await insert(server, 'screens', { storeId, name: 'Screen 1', seatMap });
  return addShowtime(server, { storeId, screenId, movieId: await insert(server, 'movies', film) }, showtime);
}

/** One more showtime on a screen: 2D at ₦2,000, an hour from now, unless told otherwise. */
export async function addShowtime(
  server,
  { storeId, screenId, movieId },
  {
    priceKobo = naira(2000),
    startsInMs = HOUR_MS,
    startsAt = addMs(server.clock.now(), startsInMs),
    format = '2D',
  } = Object(),
) {
  const [added] = await transact(server.ctx, (tx) =>
    addShowtimes(tx, { storeId, screenId }, [{ movieId, startsAt, format, priceKobo }]),
  );
  return { storeId, screenId, movieId, showtimeId: added.id, startsAt };
}

export const holdSeats = (user, { showtimeId }, seats) => user.post('/holds', { showtimeId, seats });

export const quoteSeats = async (user, show, seats) =>
  user.post('/payments', { kind: 'movie', holdId: (await holdSeats(user, show, seats)).id });

/** Holds seats and pays for them, from the wallet unless `source` says otherwise. Returns the payment. */
export const buySeats = async (user, show, seats, source?) =>
  user.confirm(await quoteSeats(user, show, seats), source);
