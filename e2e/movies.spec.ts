import { naira } from '@faaji/contract/money';
import { HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { holdSeats, makeCinema } from '../server/test/support/cinema.ts';
import { button, enterPin, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const seat = (page, name, state) => button(page, `${name}, row ${name[0]}, seat ${name.slice(1)}, ${state}`);

test('acceptance 3: two ₦2,000 seats leave ₦1,000, two tickets and 40 points', async ({ server, open }) => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const page = await open(user, '/movies');
  await tap(page, /Harbour Lights/);
  await tap(page, /^Tomorrow/);
  await tap(page.getByRole('group', { name: 'Atupa Cinema' }), /6:30 pm/);
  await tap(page, 'Choose seats for 6:30 pm');
  await tap(page, 'Best seats together');
  await tap(page, '2 seats');
  await tap(page, 'Continue to checkout');
  await enterPin(page, user.pin);
  await tap(page, 'Pay ₦4,000.00');

  await expect(text(page, '+40 points')).toBeVisible();
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(1000), points: 40 });
  const { items } = await user.get('/tickets');
  expect(items).toMatchObject([{ status: 'active' }, { status: 'active' }]);
  for (const { id } of items) {
    await page.goto(`/tickets/${id}`);
    await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  }
});

test('acceptance 4: after 10 minutes the hold has expired and its seats can be chosen again', async ({
  server,
  open,
}) => {
  const [show, user] = [await makeCinema(server), await server.user({ balanceKobo: naira(5000) })];
  const page = await open(user, `/showtimes/${show.showtimeId}`);
  await seat(page, 'F5', 'free').click();
  await seat(page, 'F6', 'free').click();
  await tap(page, 'Continue to checkout');
  await enterPin(page, user.pin);
  // Time passes with the request on its way. Any sooner, and the countdown might take the button away.
  const late = (route) => server.advance(10 * MINUTE_MS).then(() => route.continue());
  await page.route('**/confirm', late, { times: 1 });
  await tap(page, 'Pay ₦4,000.00');
  await expect(text(page, 'Your hold has expired')).toBeVisible();
  expect(await user.balance()).toBe(naira(5000));

  await page.goBack();
  await expect(text(page, 'Your hold ran out')).toBeVisible();
  await seat(page, 'F5', 'free').click();
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|09:\d\d) left/);
});

test('a movie is found by filters and search, and its trailer loads only when asked', async ({
  server,
  open,
}) => {
  const page = await open(await server.user(), '/movies');
  const movies = button(page, /Rated/);
  await tap(page, 'IMAX');
  await expect(movies).toHaveText([/Harmattan/, /Orbit Nine/]);
  await tap(page, 'All cinemas');
  await tap(page, /Oke Osupa Screens/);
  await tap(page, 'Show all movies');
  await tap(page, 'Lagos');
  await tap(page, 'Abuja');

  await page.context().route('**/media/images/**', (route) => route.abort());
  await page.reload();
  await expect(movies).toHaveCount(6);
  await page.getByLabel('Search movies').fill("bisi's");
  await expect(movies).toHaveText([/Aunty Bisi’s Will/]);
  await movies.click();
  await expect(page.getByRole('img', { name: 'Poster of Aunty Bisi’s Will, not available' })).toBeVisible();
  await expect(text(page, 'Tauraro Cinemas')).toBeVisible();

  const video = page.locator('video');
  await expect(video).toHaveCount(0);
  await tap(page, 'Play trailer');
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0);

  const full = await makeCinema(server, { store: { city: 'Abuja' }, seatMap: ['o'] });
  await holdSeats(await server.user(), full, ['A1']);
  await page.goto(`/movies/${full.movieId}`);
  await expect(button(page, /Sold out/)).toBeDisabled();
});

test('a 600-seat map is live, names a lost seat, works by keyboard and ignores the phone’s clock', async ({
  server,
  open,
}) => {
  const show = await makeCinema(server, { seatMap: Array(20).fill('o'.repeat(30)) });
  const rival = await server.user();
  const page = await open(await server.user(), `/showtimes/${show.showtimeId}`);
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await seat(page, 'A15', 'free').click();
  await expect(page.getByRole('timer')).toHaveText(/^(10:00|09:\d\d) left/);
  await holdSeats(rival, show, ['A16']);
  await expect(seat(page, 'A16', 'taken')).toBeDisabled();

  await page.keyboard.press('ArrowRight');
  await Promise.all([page.waitForResponse('**/v1/holds'), page.keyboard.press('Space')]);
  await expect(seat(page, 'A17', 'selected')).toBeFocused();

  const delayed = [];
  await page.context().route('**/v1/holds', (route) => delayed.push(route), { times: 1 });
  await seat(page, 'B15', 'free').click();
  await seat(page, 'B16', 'free').click();
  await expect(seat(page, 'B15', 'selected')).toBeVisible();
  await holdSeats(rival, show, ['B15']);
  await delayed[0].continue();
  await expect(page.getByRole('alert')).toContainText('Seat B15 just went to someone else');
  await expect(button(page, /Remove seat/)).toHaveText(['A15', 'A17', 'B16']);

  await expect(seat(page, 'T1', 'free')).not.toBeInViewport();
  await seat(page, 'T1', 'free').scrollIntoViewIfNeeded();
  await expect(page.getByText('SCREEN', { exact: true })).toBeInViewport();
  await seat(page, 'A30', 'free').scrollIntoViewIfNeeded();
  await tap(page, 'See the whole room');
  await expect(seat(page, 'T1', 'free')).toBeInViewport();
  await tap(page, 'Best seats together');
  await tap(page, '10 seats');
  await seat(page, 'A1', 'free').click();
  await expect(page.getByRole('alert')).toHaveText('You can choose up to 10 seats.');
});
