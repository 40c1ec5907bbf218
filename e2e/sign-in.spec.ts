import { naira } from '@faaji/contract/money';
import { HOUR_MS } from '@faaji/contract/time';
import { balanceCard, startFunding } from './support/pay.ts';
import { button, enterPin, signIn, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('acceptance 1: a new user signs in, sets a PIN and sees ₦0.00 and 0 points', async ({
  open,
  server,
}) => {
  const phone = '+234 (0)816 555 0101';
  const page = await open();
  await page.getByLabel('Phone number').fill(phone);
  await page.route('**/auth/codes', (route) => route.abort(), { times: 1 });
  await tap(page, 'Send me a code');
  await expect(text(page, "Can't sign in, retry")).toBeVisible();

  await tap(page, 'Send me a code');
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  const code = await server.codeFor(phone);
  await page.reload();
  await page.getByLabel('Phone number').fill(phone);
  await tap(page, 'I already have a code');
  await field.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await field.fill(code);

  await enterPin(page, '1234');
  await expect(text(page, 'too easy to guess')).toBeVisible();
  await enterPin(page, '7391');
  await enterPin(page, '7391');
  await expect(balanceCard(page)).toContainText('₦0.00');
  await expect(balanceCard(page).getByText('0 points', { exact: true })).toBeVisible();

  await test.step('a name is kept as typed, and the sign-in outlasts its access token', async () => {
    await tap(page, 'Add your name');
    await page.getByLabel('Name').fill('Ọlábísí <b>x</b>');
    await tap(page, 'Save');
    await expect(button(page, /^Account, /)).toBeVisible();
    await server.advance(HOUR_MS);
    await page.reload();
    await expect(balanceCard(page)).toContainText('₦0.00');
    await expect(text(page, 'Ọlábísí <b>x</b>')).toBeVisible();
  });

  await test.step('a slow save does not close the screen that was opened meanwhile', async () => {
    await tap(page, /^Account, /);
    await tap(page, /What other people see/);
    await page.getByLabel('Name').fill('Bisi Ade');
    const delayed = [];
    await page.route('**/v1/me', (route) =>
      route.request().method() === 'PATCH' ? delayed.push(route) : route.continue(),
    );
    await tap(page, 'Save');
    await expect.poll(() => delayed).toHaveLength(1);
    await tap(page, 'Back');
    await button(page, /^Contact support/).waitFor();
    await delayed[0].continue();
    await expect(button(page, /^Bisi Ade/)).toBeVisible();
  });
});

test('after signing out, nothing of the first person remains for the next', async ({ open, server }) => {
  const first = await server.user({ displayName: 'Adaeze Okoro', balanceKobo: naira(7531) });
  const second = await server.user();
  const page = await open(first);
  await expect(balanceCard(page)).toContainText('₦7,531.00');
  await tap(page, 'Hide balance');
  await startFunding(page, '900');
  await expect(button(page, 'Pay ₦900.00')).toBeVisible();
  await page.goto('/');

  await tap(page, 'Account, AO');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await expect.poll(() => page.context().storageState()).toEqual({ cookies: [], origins: [] });

  await signIn(page, server, second.phone);
  await expect(balanceCard(page)).toContainText('₦0.00');
  await expect(text(page, 'No activity')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Adaeze|7,531/);
});
