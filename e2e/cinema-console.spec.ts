import { join } from 'node:path';
import { naira } from '@faaji/contract/money';
import { openCinema } from '../server/test/support/cinema-console.ts';
import { buySeats } from '../server/test/support/cinema.ts';
import { addMovie, drawScreen, importWeek, weekOf } from './support/cinema-console.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const media = (path) => join(import.meta.dirname, '../server/dev/demo/media', path);

test('an owner lists a movie, draws a screen and imports a week, then mends a clash', async ({
  server,
  open,
}) => {
  const { storeId, owner } = await openCinema(server);
  const page = await open(owner, `/console/${storeId}/movies`, DESKTOP);
  const week = { title: 'Cocoa House', screen: 'Gold', now: server.clock.now() };

  await addMovie(page, {
    ...week,
    poster: media('posters/harmattan.webp'),
    trailer: media('trailers/harmattan.mp4'),
  });
  await drawScreen(page, 'Gold', async () => {
    for (const step of ['Remove a column', 'Add a row', 'Undo', 'Walkway', 'B1, seat', 'Gap'])
      await tap(page, step);
    await button(page, 'A1, seat').dragTo(button(page, 'A2, seat'));
    await button(page, 'A3, seat').focus();
    for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  });
  await importWeek(page, week);

  const [movie] = (await owner.get(`/movies?cinemaId=${storeId}`)).items;
  expect(await owner.get(`/movies/${movie.id}`)).toMatchObject({
    runtimeMinutes: 120,
    posterUrl: expect.any(String),
    trailerUrl: expect.any(String),
  });
  const [first] = (await owner.get(`/movies/${movie.id}/showtimes`)).items;
  expect(await owner.get(`/showtimes/${first.id}`)).toMatchObject({
    priceKobo: naira(4500),
    seatMap: ['..oooo|ooooo', 'oo.ooo|ooooo', '', ...Array(5).fill('oooooo|ooooo'), 'wooooo|ooooo'],
  });

  const lines = weekOf(week).map((cells) => cells.join('\t'));
  await tap(page, 'Import schedule');
  await page.getByLabel('Or paste rows').fill([...lines, lines[1].replace('7:30pm', '20:00')].join('\n'));
  for (const step of ['Close', 'Not now', 'Preview']) await tap(page, step);
  await expect(text(page, '7 already there')).toBeVisible();
  await expect(text(page, 'Cocoa House is on Gold from 7:30 pm until 9:30 pm.')).toBeVisible();
  await tap(page, 'Move to 9:45 pm');
  await tap(page, 'Import 1 showtime');
  await expect(page.getByRole('button', { name: /^9:45 pm Cocoa House/ })).toBeVisible();
});

test('on a phone, an owner repeats a showtime, runs its box office and changes its price', async ({
  server,
  open,
}) => {
  const { storeId, owner, path, movie, day } = await openCinema(server);
  const fan = await server.user({ balanceKobo: naira(3000) });
  const page = await open(owner, `/console/${storeId}/showtimes?open=new`);
  const openShow = () => page.getByRole('button', { name: movie.title }).click();

  await page.getByLabel('Search for the movie').fill(movie.title);
  await openShow();
  await page.getByLabel('Date', { exact: true }).fill(day());
  await page.getByLabel('Price').fill('3,000');
  for (const step of ['Screen 1', '1 week', 'Put 7 showtimes on sale']) await tap(page, step);
  await openShow();
  for (const step of [
    'Block or release seats',
    'A1, row A, seat 1, free',
    'A2, row A, seat 2, free',
    'Block 2 seats',
    'A1, row A, seat 1, blocked',
    'Release 1 seat',
  ])
    await tap(page, step);
  await expect(button(page, 'A1, row A, seat 1, free')).toBeVisible();

  const [{ id: showtimeId }] = (await owner.get(`${path}/showtimes?date=${day()}`)).items;
  await buySeats(fan, { showtimeId }, ['A1']);
  await expect(text(page, '1 of 8 sold · 1 blocked')).toBeVisible();
  await tap(page, 'Back to the showtime');
  await tap(page, 'Edit showtime');
  await expect(text(page, 'the time and format are fixed')).toBeVisible();
  await page.getByLabel('Price').fill('3,500');
  await tap(page, 'Save showtime');
  await expect(text(page, '2D · ₦3,500.00')).toBeVisible();
  await openShow();
  await expect(button(page, 'Cancel this show')).toBeVisible();
  await tap(page, 'Close');

  await page.getByLabel('Go to a day').fill(day(3));
  await openShow();
  await tap(page, 'Withdraw from sale');
  await tap(page, 'Withdraw');
  await expect(text(page, 'Cancelled')).toBeVisible();
});
