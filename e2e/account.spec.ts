import { readFile } from 'node:fs/promises';
import { naira } from '@faaji/contract/money';
import { checkoutPath, outcome, pay } from './support/pay.ts';
import { button, DESKTOP, enterPin, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const AIRTIME = { kind: 'airtime', phone: '08031234567', amountKobo: naira(500) };
const NEW_PIN = '7391';

const choose = (page, name) => page.getByRole('button', { name }).click();

async function enterCode(page, server, { phone }) {
  await text(page, 'You can ask for a new code in').waitFor();
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
}

test('a PIN forgotten at the checkout is reset there, and the lost phone is signed out', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(1000) });
  const lost = await open(user);
  const page = await open(user, checkoutPath(AIRTIME));
  await pay(page, '9071', '₦500.00');
  await expect(text(page, 'Wrong PIN')).toBeVisible();
  await tap(page, 'Forgot PIN?');
  await enterPin(page, NEW_PIN + NEW_PIN);
  await enterCode(page, server, user);
  await tap(page, 'Reset PIN');

  await expect(text(page, 'you can spend ₦20,000.00 more until')).toBeVisible();
  await expect(text(page, 'Wrong PIN')).toBeHidden();
  await pay(page, NEW_PIN, '₦500.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(button(lost, 'Send me a code')).toBeVisible();
});

test('an admin lifts an admin’s freeze, and a code and the PIN lift one’s own', async ({ server, open }) => {
  const user = await server.user({ balanceKobo: naira(1000), displayName: 'Ọlábísí Frost' });
  const page = await open(user, '/account');
  await choose(page, 'Freeze account');
  await tap(page, 'Freeze now');
  await tap(page, 'Back');
  await expect(text(page, 'Your account is frozen. Unfreeze it')).toBeVisible();

  const desk = await open(await server.user({ admin: true }), '/console/admin/customers', DESKTOP);
  await choose(desk, 'Ọlábísí Frost');
  await desk.getByLabel('Reason').fill('Reported stolen');
  // The open form keeps its text, whatever becomes of the list beside it.
  await desk.getByLabel('Search by phone or name').fill('nobody at all');
  await expect(text(desk, 'Nobody found')).toBeVisible();
  await desk.getByLabel('Search by phone or name').fill('olabisi frost');
  await expect(desk.getByRole('button', { name: 'Ọlábísí Frost' })).toBeVisible();
  await tap(desk, 'Freeze account');
  await expect(text(page, 'Faaji has frozen your account')).toBeVisible();
  await expect(button(page, /^Contact support/)).toBeVisible();
  await expect(button(page, 'Unfreeze')).toBeHidden();
  await button(desk, 'Unfreeze account').waitFor();
  await desk.getByLabel('Reason').fill('The owner called');
  await tap(desk, 'Unfreeze account');
  await expect(button(page, 'Unfreeze')).toBeVisible();

  await page.goto(checkoutPath(AIRTIME));
  await expect(button(page, 'Pay ₦500.00')).toBeDisabled();
  await tap(page, 'Unfreeze');
  await enterCode(page, server, user);
  await enterPin(page, user.pin);
  await tap(page, 'Unfreeze account');
  await expect(button(page, 'Unfreeze account')).toBeHidden();
  await pay(page, user.pin, '₦500.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
});

test('a customer changes their PIN, signs a device out, takes their data and closes the account', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(500) });
  const page = await open(user, '/account');
  await choose(page, 'Close account');
  await expect(text(page, '₦500.00 in your wallet')).toBeVisible();
  await expect(button(page, 'Close my account')).toBeDisabled();
  await user.pay(AIRTIME);
  await tap(page, 'Back');

  await choose(page, 'Change PIN');
  await enterPin(page, NEW_PIN + NEW_PIN);
  await text(page, 'Now enter your current PIN').waitFor();
  await enterPin(page, user.pin);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/me/pin', loseReply, { times: 1 });
  await tap(page, 'Save new PIN');
  await expect(text(page, 'We can’t reach the network')).toBeVisible();
  await tap(page, 'Save new PIN');

  await choose(page, 'Devices');
  await tap(page, 'Sign out Dev panel');
  await expect(text(page, 'Dev panel')).toBeHidden();
  await expect(user.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  await tap(page, 'Back');

  await choose(page, 'Export your data');
  await button(page, 'Download').waitFor();
  await page.goForward();
  await expect(button(page, 'Download')).toBeHidden();
  await page.goBack();
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download')]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile).toMatchObject([
    { phone: user.phone },
  ]);

  await choose(page, 'Close account');
  await tap(page, 'Close my account');
  await enterPin(page, NEW_PIN);
  await tap(page, 'Close it for good');
  await expect(text(page, 'Your account is closed')).toBeVisible();
  await expect(button(page, 'Send me a code')).toBeVisible();
});
