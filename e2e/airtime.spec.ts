import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, HOUR_MS, lagosDate } from '@faaji/contract/time';
import { balanceCard, outcome, pay } from './support/pay.ts';
import { button, enterPin, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const field = (page, name) => page.getByRole('textbox', { name });
const network = (page) => page.getByRole('group', { name: 'Network' }).getByRole('button', { pressed: true });

async function buy500(page, user) {
  await tap(page, '₦500');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦500.00');
}

async function approve(page, pin, label) {
  await enterPin(page, pin);
  await tap(page, label);
}

test('acceptance 7: 0803 is detected as MTN and ₦500 of airtime leaves ₦500; an override is remembered', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(1000) });
  const page = await open(user);
  await tap(page, 'Airtime');
  await field(page, 'Amount').fill('49');
  await tap(page, 'Continue to checkout');
  await expect(text(page, 'Enter a phone number.')).toBeVisible();
  await expect(text(page, 'Enter an amount from ₦50.00 to ₦50,000.00.')).toBeVisible();

  await field(page, 'Phone number').fill('0721 234 5678');
  await expect(text(page, 'We can’t tell this number’s network.')).toBeVisible();
  await tap(page, 'Airtel');
  await field(page, 'Phone number').fill('0803');
  await expect(network(page)).toHaveText('MTN');
  await field(page, 'Phone number').pressSequentially('5550142');
  await buy500(page, user);
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(text(page, 'MTN airtime')).toBeVisible();
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦500.00');

  await tap(page, 'Airtime');
  await tap(page, '0803 555 0142');
  await tap(page, 'Glo');
  await buy500(page, user);
  await tap(page, 'Done');
  await tap(page, 'Airtime');
  await field(page, 'Phone number').fill('+234 803 555 0142');
  await expect(network(page)).toHaveText('Glo');
});

test('acceptance 8: when the provider fails, the payment is reversed and the balance restored', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(1000), phone: '08035550188' });
  await server.setGateway({ vend: 'fail' });
  const page = await open(user, '/airtime');
  await tap(page, 'My number');
  await buy500(page, user);
  await expect(outcome(page, 'Reversed')).toBeVisible();
  for (const step of ['Wallet debited', 'The provider failed', 'Refunded in full']) {
    await expect(text(page, step)).toBeVisible();
  }
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦1,000.00');
});

test('acceptance 10: a rule that finds ₦0 shows failed with a notice, and tries again after a top-up', async ({
  server,
  open,
}) => {
  const user = await server.user();
  const startsAt = addMs(server.clock.now(), HOUR_MS);
  await user.post('/airtime-rules', {
    phone: '08035550142',
    amountKobo: naira(500),
    frequency: 'daily',
    startsAt,
    pin: user.pin,
  });
  const page = await open(user, '/airtime/rules');
  const rule = page.getByRole('button', { name: 'Every day' });
  await expect(rule).toContainText('Active');

  await server.advance(HOUR_MS);
  await expect(rule).toContainText('Failed');
  await text(page, 'Auto-recharge failed').click();
  await expect(text(page, 'There is not enough in the wallet.')).toBeVisible();
  await expect(button(page, 'Fund wallet')).toBeVisible();

  await user.pay({ kind: 'fund', amountKobo: naira(500) }, user.card);
  await expect(text(page, 'we will try once more')).toBeVisible();
  await server.advance(DAY_MS);
  await text(page, 'Successful').click();
  await expect(text(page, 'Airtime delivered')).toBeVisible();
});

test('a rule is created, runs, and is edited, paused, resumed and deleted', async ({ server, open }) => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const inDays = (days) => lagosDate(addMs(server.clock.now(), days * DAY_MS));
  const page = await open(user, '/airtime');
  await text(page, 'Auto-recharge').click();
  await expect(text(page, 'No auto-recharges yet')).toBeVisible();
  await tap(page, 'New auto-recharge');
  await field(page, 'Phone number').fill('0805 555 0142');
  await tap(page, '₦200');
  await tap(page, 'Daily');
  await page.getByLabel('Start date').fill(inDays(-1));
  await expect(text(page, 'That start has passed.')).toBeVisible();
  await page.getByLabel('Start date').fill(inDays(1));
  await page.getByLabel('Time in Lagos').fill('06:30');
  await tap(page, 'Review auto-recharge');
  await approve(page, '9137', 'Start auto-recharge');
  await expect(text(page, 'Wrong PIN')).toBeVisible();
  await approve(page, user.pin, 'Start auto-recharge');
  await expect(text(page, '0805 555 0142 · Glo')).toBeVisible();
  await expect(text(page, 'Every day at 6:30 am')).toBeVisible();

  await server.advance(2 * DAY_MS);
  await expect(text(page, 'Successful')).toBeVisible();
  await tap(page, 'Edit');
  await expect(field(page, 'Amount')).toHaveValue('200');
  await field(page, 'Amount').fill('1,250');
  await tap(page, 'Monthly');
  await tap(page, 'Review auto-recharge');
  await approve(page, user.pin, 'Save changes');
  await tap(page, 'Pause');
  await expect(text(page, 'Paused')).toBeVisible();
  await expect(text(page, '₦1,250.00')).toBeVisible();
  await expect(text(page, 'of every month')).toBeVisible();

  await tap(page, 'Resume');
  await approve(page, user.pin, 'Resume auto-recharge');
  await expect(text(page, 'Active')).toBeVisible();
  await tap(page, 'Delete');
  await tap(page, 'Delete auto-recharge');
  await expect(text(page, 'No auto-recharges yet')).toBeVisible();
  expect(await user.balance()).toBe(naira(4800));
});

test('with the dev panel set to lose the reply, then to stall, each receipt ends by itself', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(1000) });
  const [panel, page] = [await open(undefined, '/dev'), await open(user)];
  await panel.getByLabel('Delay in milliseconds').fill(String(HOUR_MS));
  await panel.getByLabel('Delay in milliseconds').blur();

  async function buyWithVendsSetTo(label) {
    const [vend] = await panel.getByLabel('Vends').selectOption({ label });
    await expect.poll(() => server.gateway.switches).toMatchObject({ vend, delayMs: HOUR_MS });
    await tap(page, 'Airtime');
    await field(page, 'Phone number').fill('0803 555 0142');
    await buy500(page, user);
  }

  await buyWithVendsSetTo('Act, but lose the reply');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(text(page, 'We asked again')).toBeVisible();
  await tap(page, 'Done');

  await buyWithVendsSetTo('Stall, then succeed');
  await expect(outcome(page, 'Pending')).toBeVisible();
  await tap(panel, '+ 1 hour');
  await expect(outcome(page, 'Successful')).toBeVisible();
  expect(await user.get('/wallet')).toEqual({ balanceKobo: 0, points: 10 });
});
