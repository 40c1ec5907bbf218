import { randomUUID } from 'node:crypto';
import { LIMITS } from '@faaji/contract/limits';
import { expect, test } from 'vitest';
import { openCinema } from './support/cinema-console.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';
import { upload } from './support/upload.ts';

const server = await testServer();

async function manager() {
  const cinema = await openCinema(server);
  const send = (what, body, query = '') =>
    upload(server, cinema.owner, `${cinema.path}/schedule-${what}${query}`, body);
  const row = (time, { title = cinema.movie.title, screen = '1', days = 2, price = 2000 } = {}) =>
    [title, screen, cinema.day(days), time, price].join();
  return { ...cinema, send, row };
}
const sheet = (rows) => ['Movie,Screen,Date,Time,Price', ...rows].join('\n');

test('a preview gives each row’s cause and changes nothing; the import takes the ready rows', async () => {
  const { send, row, schedule, at, movie } = await manager();
  await schedule([at('19:00')]);
  const file = sheet([
    row('1pm'),
    row('2pm'),
    row('8pm'),
    row('7pm'),
    row('13:00'),
    row('7pm', { price: 2500 }),
    row('1pm', { days: -1 }),
    row('1pm', { days: 400 }),
    row('1pm', { title: 'Nope', screen: '9' }),
  ]);
  const { rows } = await send('previews', file);
  expect(rows.map(({ status, cause }) => `${status}: ${cause}`)).toEqual([
    'ready: undefined',
    `problem: Clashes with row 2. ${movie.title} is on Screen 1 from 1:00 pm until 3:00 pm.`,
    expect.stringContaining('problem: Clashes with the schedule.'),
    'duplicate: Already on sale.',
    'duplicate: Already in row 2.',
    'problem: Already on sale, in 2D at ₦2,000.00. Edit that one.',
    expect.stringContaining('problem: That time has passed'),
    expect.stringContaining('problem: That is over 366 days away'),
    expect.stringMatching(/“Nope”: Unknown movie.*“9”: Unknown screen/),
  ]);
  expect(rows[0].showtime).toEqual({
    title: movie.title,
    screen: 'Screen 1',
    startsAt: at('13:00'),
    format: '2D',
    priceKobo: 200_000,
  });
  expect(rows[1].freeAt).toBe(at('15:15'));
  expect(await send('imports', file, '?moves=3@15:15')).toEqual({ added: 2 });
  expect(await send('imports', file)).toEqual({ added: 0 });
});

test('the preview says what a row took from above, and offers no move to one of a row’s several times', async () => {
  const { send, row } = await manager();
  const { rows } = await send('previews', sheet([row('1pm & 2pm'), ',,,7pm,2500']));
  expect(rows.map(({ row: number, status, freeAt }) => [number, status, freeAt])).toEqual([
    [2, 'ready', undefined],
    [2, 'problem', undefined],
    [3, 'ready', undefined],
  ]);
  expect(rows[2].cause).toBe('With the movie, screen and date from above.');
});

test('one file imported eight times at once goes on sale once', async () => {
  const { send, row } = await manager();
  const file = sheet([row('1pm'), row('11:30pm'), row('00:30', { days: 3 })]);
  expect(
    await race(
      8,
      () => send('imports', file),
      ({ added }) => added,
    ),
  ).toEqual({ 2: 1, 0: 7 });
});

test('the template imports once it names a movie', async () => {
  const { send, owner, path, movie } = await manager();
  const template = await owner.get(`${path}/schedule-template`);
  expect(await send('imports', template)).toEqual({ added: 0 });
  expect(await send('imports', template.replace('Title of the movie', movie.title))).toEqual({ added: 1 });
});

test('5,000 rows go on sale, and one more is refused', { timeout: 60_000 }, async () => {
  const { send, row, saveScreen } = await manager();
  await saveScreen({ name: 'Screen 2' }, randomUUID());
  const rows = Array.from({ length: LIMITS.sheetRows }, (_, index) =>
    row(`${(index % 10) * 2}:00`, { days: 2 + Math.floor(index / 20), screen: index % 20 < 10 ? '1' : '2' }),
  );
  await expect(send('imports', sheet([...rows, row('22:00')]))).rejects.toThrow('5,000 rows at most');
  expect(await send('imports', sheet(rows))).toEqual({ added: LIMITS.sheetRows });
  expect(await send('imports', sheet(rows))).toEqual({ added: 0 });
});
