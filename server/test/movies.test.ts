import { naira } from '@faaji/contract/money';
import { bestTogether, seatsOf } from '@faaji/contract/seats';
import { addMs, DAY_MS, HOUR_MS, lagosDate, MINUTE_MS, startOfLagosDay } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { loadDemo } from '../dev/demo/index.ts';
import { addShowtime, holdSeats, makeCinema } from './support/cinema.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';

// It loads the demo, whose pictures are slow to make, into the shared folder.
const server = await testServer({ mediaDirectory: undefined });
const user = await server.user();

const items = async (path, query = {}) =>
  (await user.get(`${path}?${new URLSearchParams(query).toString()}`)).items;
const titles = async (query) => (await items('/movies', query)).map(({ title }) => title);
const update = (table, id, change) => server.db.updateTable(table).set(change).where('id', '=', id).execute();

test('movies are filtered by city, cinema and IMAX, and found as people type', async () => {
  const city = 'Ibadan';
  const plain = await makeCinema(server, {
    store: { city },
    movie: { title: 'Bísí’s Day', genre: 'Comedy' },
  });
  await makeCinema(server, { store: { city }, movie: { title: 'Cocoa House' }, format: 'IMAX' });
  await makeCinema(server, { store: { city: 'Kano' }, movie: { title: 'Dye Pits' } });

  expect((await user.get('/cinema-cities')).cities).toEqual(expect.arrayContaining([city, 'Kano']));
  expect(await titles({ city: 'ibadan', imax: false })).toEqual(['Bísí’s Day', 'Cocoa House']);
  expect(await titles({ city, imax: true })).toEqual(['Cocoa House']);
  expect(await titles({ cinemaId: plain.storeId })).toEqual(['Bísí’s Day']);
  for (const search of ["bisi's", ' BISIS  day', 'comedy'])
    expect(await titles({ city, search })).toEqual(['Bísí’s Day']);
  for (const search of ['%', '_', '\\']) expect(await titles({ search })).toEqual([]);
});

test.each([
  ['cancelled', (show) => update('shows', show.showtimeId, { cancelled: true })],
  ['at a suspended cinema', (show) => update('stores', show.storeId, { suspended: true })],
  ['of a withdrawn movie', (show) => update('movies', show.movieId, { withdrawn: true })],
  ['under way', () => server.advance(HOUR_MS)],
])('a show that is %s is neither listed nor sold', async (_, happen) => {
  const show = await makeCinema(server);
  expect(await titles({ cinemaId: show.storeId })).toHaveLength(1);
  await happen(show);

  expect(await titles({ cinemaId: show.storeId })).toEqual([]);
  await expect(holdSeats(user, show, ['A1'])).rejects.toMatchObject({ code: 'not_on_sale' });
});

test('a 00:30 show is listed under its Lagos date, with the seats that are left', async () => {
  const midnight = addMs(startOfLagosDay(server.clock.now()), 2 * DAY_MS);
  const evening = await makeCinema(server, { startsAt: addMs(midnight, -3 * HOUR_MS) });
  const late = await addShowtime(server, evening, { startsAt: addMs(midnight, 30 * MINUTE_MS) });
  await holdSeats(user, late, ['A1', 'A2']);
  const dates = [lagosDate(evening.startsAt), lagosDate(midnight)];
  const schedule = `/movies/${late.movieId}/schedule`;

  expect(await user.get(schedule)).toMatchObject({
    dates,
    date: dates[0],
    cinemas: [{ id: late.storeId, showtimes: [{ id: evening.showtimeId, seatsLeft: 80 }] }],
  });
  expect(await user.get(`${schedule}?date=${dates[1]}`)).toMatchObject({
    cinemas: [{ showtimes: [{ id: late.showtimeId, seatsLeft: 78, priceKobo: naira(2000) }] }],
  });
});

test('a gap keeps its number, while aisles and walkways take none', async () => {
  const { showtimeId } = await makeCinema(server, { seatMap: ['.o|oo', '', 'w.|.w'] });
  const { seats } = await user.get(`/showtimes/${showtimeId}/seats`);
  expect(seats.map(({ seat }) => seat)).toEqual(['A2', 'A3', 'A4', 'B1', 'B4']);
});

test('showtimes on a screen may touch but not overlap, unless one is cancelled', async () => {
  const show = await makeCinema(server);
  const addAfter = (ms) => addShowtime(server, show, { startsAt: addMs(show.startsAt, ms) });
  await expect(addAfter(2 * HOUR_MS - 1)).rejects.toMatchObject({ code: 'conflict' });
  expect(await race(2, () => addAfter(2 * HOUR_MS))).toEqual({ ok: 1, conflict: 1 });

  await update('shows', show.showtimeId, { cancelled: true });
  await addAfter(0);
  expect(await items(`/movies/${show.movieId}/showtimes`)).toHaveLength(2);
});

test('demo cinemas stay booked a week ahead, and loading twice adds nothing', async () => {
  const showCount = async () => (await server.db.selectFrom('shows').select('id').execute()).length;
  await loadDemo(server.ctx);
  await server.advance(5 * DAY_MS);
  await loadDemo(server.ctx);
  const count = await showCount();
  await loadDemo(server.ctx);
  expect(await showCount()).toBe(count);

  const [{ id }] = await items('/movies', { city: 'Lagos', imax: true });
  const { dates, cinemas } = await user.get(`/movies/${id}/schedule?imax=true`);
  expect(dates.at(-1)).toBe(lagosDate(addMs(server.clock.now(), 7 * DAY_MS)));
  expect((await user.get(`/showtimes/${cinemas[0].showtimes.at(-1).id}/seats`)).seats).toHaveLength(300);
});

test.each([
  [2, [], ['C4', 'C5']],
  [4, ['C4'], ['B3', 'B4', 'B5', 'B6']],
  [5, [], undefined],
])('the best %i seats together, with %j taken, cross no aisle or wheelchair place', (count, taken, best) => {
  const seats = seatsOf(['oo|oooo|oo', 'oo|oooo|oo', 'oo|oooo|oo', 'oo|owwo|oo']);
  expect(bestTogether(seats, new Set(taken), count)?.map(({ name }) => name)).toEqual(best);
});
