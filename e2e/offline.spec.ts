import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS } from '@faaji/contract/time';
import { buySeats, makeCinema } from '../server/test/support/cinema.ts';
import { addShow, giveTickets } from '../server/test/support/tickets.ts';
import { answerAs, coldStart, held, outOfData, saved, test, setOffline } from './support/network.ts';
import { balanceCard, checkoutPath, outcome } from './support/pay.ts';
import { button, enterPin, openTab, signIn, tap, text } from './support/screen.ts';
import { expect } from './support/test.ts';

const banner = (page) => text(page, /^You’re offline\./);
const qrCode = (page) => page.getByRole('img', { name: 'Ticket QR code' });
const sendTo = ({ phone }) => checkoutPath({ kind: 'send', phone, amountKobo: naira(500) });

test('acceptance 11: in airplane mode, tickets show after a reload and Send is disabled', async ({
  server,
  network,
  install,
}) => {
  const [user, friend] = [await server.user({ balanceKobo: naira(5000) }), await server.user()];
  const payment = await buySeats(user, await makeCinema(server, { startsInMs: DAY_MS }), ['F5']);
  const [gift] = await giveTickets(server, friend, await addShow(server, { startsInMs: DAY_MS }), ['C2']);
  const page = await install(user);
  await saved(page, `{"params":{"id":"${payment.id}"}}`);

  await test.step('a ticket arrives while another screen is open', async () => {
    await tap(page, 'Account');
    await friend.post(`/tickets/${gift.id}/transfer`, { phone: user.phone, pin: friend.pin });
    await saved(page, '"seat":"C2"');
  });

  network.cut();
  await setOffline(page, true);
  await server.advance(HOUR_MS);

  await test.step('with the access token expired, both tickets show, though never opened', async () => {
    await coldStart(page, '/tickets');
    await expect(banner(page)).toBeVisible();
    for (const seat of [/Seat F5/, /Seat C2/]) {
      await tap(page, seat);
      await expect(qrCode(page)).toBeVisible();
      await expect(text(page, 'Last updated')).toBeVisible();
      await tap(page, 'Close');
    }
  });

  await test.step('so do Activity, the receipt and the balance', async () => {
    await openTab(page, 'Activity');
    await tap(page, /Third Mainland/);
    await expect(outcome(page, 'Successful')).toBeVisible();
    await coldStart(page, '/');
    await expect(balanceCard(page)).toContainText(/₦3,000.00.*Last updated/);
  });

  await test.step('a screen that has nothing to show gives no age', async () => {
    await tap(page, 'Music');
    await expect(text(page, 'No connection')).toBeVisible();
    await expect(banner(page)).toBeVisible();
    await expect(text(page, 'Last updated')).toBeHidden();
    await tap(page, 'Back');
  });

  await test.step('Send waits for the network, and recovers by itself', async () => {
    await tap(page, 'Send money');
    await page.getByLabel('Amount').fill('500');
    await expect(button(page, /^Continue/)).toBeDisabled();
    await expect(text(page, 'You’re offline. Reconnect to continue.')).toBeVisible();

    network.restore();
    await setOffline(page, false);
    await expect(button(page, /^Continue/)).toBeEnabled();
    await expect(text(page, 'left of today’s limit')).toBeVisible();
    await expect(page.getByLabel('Amount')).toHaveValue('500');
  });
});

test('tickets outlive a failed refetch and two offline restarts, on a phone whose clock is wrong', async ({
  server,
  network,
  install,
}) => {
  const user = await server.user();
  await giveTickets(server, user, await addShow(server));
  const page = await install(user, '/tickets');
  await saved(page, '"seat":"F7"');
  await page.clock.setSystemTime(server.clock.now().getTime() + 3 * DAY_MS);

  network.divert(/\/v1\/tickets/, answerAs(server, 503, { code: 'unavailable', detail: 'Try later.' }));
  await page.reload();
  await expect(text(page, 'We couldn’t refresh this.')).toBeVisible();

  network.cut();
  for (const _restart of [1, 2]) {
    await coldStart(page, '/tickets');
    const startedAt = await page.evaluate(() => Date.now() - performance.now());
    await expect(banner(page)).toBeVisible();
    await tap(page, /Seat F7/);
    await expect(qrCode(page)).toBeVisible();
    await page.waitForFunction((since) => JSON.parse(localStorage.cache).timestamp > since, startedAt);
  }
});

test('a returning customer sees Home and Movies before any request answers, and nothing is asked twice', async ({
  server,
  network,
  install,
}) => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const payment = await buySeats(user, await makeCinema(server), ['F5']);
  const page = await install(user);
  await saved(page, `{"params":{"id":"${payment.id}"}}`);
  await tap(page, 'Movies');
  await saved(page, 'Harbour Lights');

  network.divert(/^\/(v1|health)/, held);
  await coldStart(page, '/');
  await expect(balanceCard(page)).toContainText(/₦3,000.00.*Last updated/);
  await expect(text(page, 'Next ticket')).toBeVisible();
  await expect(button(page, /Third Mainland.*₦2,000.00/)).toBeVisible();
  await tap(page, 'Movies');
  await expect(button(page, /Harbour Lights/)).toBeVisible();

  await page.goto('about:blank');
  network.restore();
  network.requests.length = 0;
  await coldStart(page, '/');
  await expect(balanceCard(page)).not.toContainText('Last updated');
  await expect.poll(() => network.requests).toContainEqual(expect.stringMatching(/notices.*limit=20/));
  const asked = network.requests.filter((path) => /^\/(v1|_expo|fonts)/.test(path));
  expect(asked).toEqual([...new Set(asked)]);
  expect(asked.join()).not.toMatch(/_expo|fonts|payments|cards|meter-tokens/);
});

test('only our server’s answers decide what is offline, and Pay is never queued', async ({
  server,
  network,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const page = await open(user, sendTo(await server.user()), network.device);
  await enterPin(page, user.pin);

  await test.step('connected, but out of data', async () => {
    network.cut(outOfData);
    await expect(banner(page)).toBeVisible();
    await expect(button(page, 'Pay ₦500.00')).toBeDisabled();
    await button(page, 'Pay ₦500.00').click({ force: true });
  });

  await test.step('told "offline" on resume, while the API answers', async () => {
    network.restore();
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      window.dispatchEvent(new Event('offline'));
      navigator.connection.dispatchEvent(new Event('change'));
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(banner(page)).toBeHidden();
    await expect(button(page, 'Pay ₦500.00')).toBeEnabled();
  });

  expect(network.requests.filter((path) => path.endsWith('/confirm'))).toEqual([]);
  expect(await user.balance()).toBe(naira(5000));
});

test('one lost request does not take the app offline while others answer', async ({ server, open }) => {
  const page = await open(await server.user(), 'about:blank');
  const othersAnswered = balanceCard(page).waitFor();
  // Twice, because a read is repeated once unasked.
  await page.route('**/v1/activity*', (route) => othersAnswered.then(() => route.abort()), { times: 2 });
  // So that, once offline, it would stay offline.
  await page.route('**/health', held);
  await page.goto('/');
  await expect(text(page, 'No activity')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('money that arrives while the balance is on its way is not missed', async ({ server, open }) => {
  const [user, friend] = [await server.user(), await server.user({ balanceKobo: naira(500) })];
  const page = await open(user, 'about:blank');
  const listening = page.waitForResponse('**/v1/stream');
  await page.route(
    '**/v1/wallet',
    async (route) => {
      const [response] = await Promise.all([route.fetch(), listening, text(page, 'No activity').waitFor()]);
      await friend.pay({ kind: 'send', phone: user.phone, amountKobo: naira(500) });
      await text(page, 'No activity').waitFor({ state: 'hidden' });
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await page.goto('/');
  await expect(balanceCard(page)).toContainText('₦500.00');
});

test('signing out offline wipes every tab, and ends the sign-in once the network is back', async ({
  server,
  network,
  install,
}) => {
  const [first, second] = [await server.user({ balanceKobo: naira(7531) }), await server.user()];
  await giveTickets(server, first, await addShow(server));
  const page = await install(first);
  const device = page.context();
  const otherTab = await device.newPage();
  await otherTab.goto('/tickets');
  await expect(text(otherTab, 'The Last Ferry')).toBeVisible();
  await saved(page, 'The Last Ferry');

  network.cut();
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await expect(otherTab.getByLabel('Phone number')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['device:sign-out-owed']);
  const [{ value: refreshToken }] = await device.cookies();

  await page.goto('about:blank');
  network.restore();
  await page.goto('/');
  await expect.poll(() => device.cookies()).toEqual([]);
  await expect(server.anyone.post('/auth/refresh', { refreshToken })).rejects.toThrow('signed_out');

  await signIn(page, server, second.phone);
  await expect(balanceCard(page)).toContainText('₦0.00');
  await expect(balanceCard(otherTab)).toContainText('₦0.00');
  expect(JSON.stringify(await device.storageState())).not.toMatch(new RegExp(`${first.id}|Last Ferry`));
});
