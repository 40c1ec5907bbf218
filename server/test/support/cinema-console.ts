import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, fromLagos, lagosDate } from '@faaji/contract/time';

/** A new cinema whose `owner` has listed a two-hour movie and drawn Screen 1: rows A and B, of four seats each. */
export async function openCinema(server) {
  const { id: storeId } = await server.db
    .insertInto('stores')
    .values({ kind: 'cinema', name: 'Rex', city: 'Ibadan', area: 'Dugbe' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const owner = await server.user({ ownerOf: storeId });
  const [path, movieId, screenId] = [`/stores/${storeId}`, randomUUID(), randomUUID()];
  const movie = {
    title: `Movie ${movieId.slice(0, 8)}`,
    genre: 'Drama',
    certificate: 'PG',
    runtimeMinutes: 120,
  };

  const saveMovie = (changes = {}, id = movieId) =>
    owner.put(`${path}/movies/${id}`, { ...movie, ...changes });
  const saveScreen = (changes = {}, id = screenId) =>
    owner.put(`${path}/screens/${id}`, { name: 'Screen 1', seatMap: ['oo|oo', 'wo|oo'], ...changes });
  await saveMovie();
  await saveScreen();

  const opened = server.clock.now();
  const day = (daysAhead = 2) => lagosDate(addMs(opened, daysAhead * DAY_MS));
  const at = (time, daysAhead?) => fromLagos(day(daysAhead), time).toISOString();
  const terms = { format: '2D', priceKobo: naira(2000) };
  async function schedule(starts = [at('19:00')], changes = {}) {
    const { ids } = await owner.post(`${path}/showtimes`, {
      movieId,
      screenId,
      starts,
      ...terms,
      ...changes,
    });
    const showPath = `${path}/showtimes/${ids[0]}`;
    const edit = (edits) => owner.put(showPath, { ...terms, startsAt: starts[0], ...edits });
    return { showtimeId: ids[0], path: showPath, edit };
  }
  return { storeId, owner, path, movieId, screenId, movie, saveMovie, saveScreen, day, at, schedule };
}
