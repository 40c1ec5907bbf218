import { naira } from '@faaji/contract/money';
import { inFours } from '@faaji/contract/short-codes';
import { MINUTE_MS } from '@faaji/contract/time';
import { accountHolder, UNKNOWN_ACCOUNT } from '../server/dev/gateway/billers.ts';
import { setOffline } from './support/network.ts';
import { balanceCard, outcome, pay } from './support/pay.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const holderOf = (accountNumber) => accountHolder(accountNumber)?.customerName ?? 'nobody';

async function fill(form, values) {
  for (const [label, value] of Object.entries(values))
    await form.getByLabel(label, { exact: true }).fill(value);
}

test('a token whose reply was lost arrives, shows offline later, and its meter is saved', async ({
  open,
  server,
}) => {
  const user = await server.user({ balanceKobo: naira(12_000) });
  const page = await open(user, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const holder = holderOf('04512278903');
  await text(page, /^Bills$/).click();
  await tap(page, /Imole Power/);
  await fill(page, { 'Meter number': UNKNOWN_ACCOUNT, Amount: '10,000' });
  await tap(page, 'Check meter');
  await expect(text(page, 'Imole Power has no prepaid meter with this number.')).toBeVisible();

  await server.setGateway({ lookUp: 'fail' });
  await fill(page, { 'Meter number': '0451 2278 903' });
  await tap(page, 'Check meter');
  await expect(text(page, 'We can’t reach Imole Power right now')).toBeVisible();

  await server.setGateway({ lookUp: 'succeed', vend: 'lose_reply' });
  await tap(page, 'Check meter');
  await expect(text(page, holder)).toBeVisible();
  await fill(page, { 'Meter number': '0451 2278 904' });
  await expect(text(page, holder)).toBeHidden();
  await fill(page, { 'Meter number': '04512278903' });
  await tap(page, 'Continue to checkout');

  const listed = page.waitForResponse(/meter-tokens/);
  await pay(page, user.pin, '₦10,000.00');
  await expect(text(page, 'The provider has not answered yet')).toBeVisible();
  await server.advance(MINUTE_MS);
  await expect(outcome(page, 'Successful')).toBeVisible();
  const tokens = (await (await listed).json()).items[0].tokens.map(inFours);
  await tap(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(tokens.join('\n'));
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦2,000.00');

  await setOffline(page, true);
  await text(page, /^Bills$/).click();
  await tap(page, new RegExp(tokens[0]));
  await expect(text(page, '44.4 kWh')).toBeVisible();
  await tap(page, 'Back');

  await setOffline(page, false);
  await page.reload();
  await tap(page, new RegExp(holder));
  await expect(page.getByLabel('Meter number')).toHaveValue('0451 2278 903');
  await expect(page.getByLabel('Amount')).toHaveValue('10,000');
  await expect(button(page, 'Continue to checkout')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Forget meter 0451 2278 903');
  await tap(page, 'Forget it');
  await expect(page.getByText('Pay again', { exact: true })).toHaveCount(0);
  await expect(text(page, tokens[0])).toBeVisible();
});

test('an admin adds an internet provider and a plan, a customer buys it, and it is withdrawn', async ({
  open,
  server,
}) => {
  const desk = await open(await server.user({ admin: true }), '/console/admin/billers', DESKTOP);
  await tap(desk, 'Add biller');
  await tap(desk, 'Internet');
  await fill(desk, { Name: 'Zuma Net', Code: 'kiakia', 'Area served': 'Abuja', Reason: 'New contract' });
  await tap(desk, 'Save biller');
  await expect(text(desk, 'Another biller has this code.')).toBeVisible();
  await fill(desk, { Code: 'zuma' });
  await tap(desk, 'Save biller');
  await tap(desk, /Zuma Net/);
  await tap(desk, 'Add plan');
  await fill(desk.getByRole('dialog', { name: 'New plan' }), {
    Name: '10 GB, 30 days',
    Code: '10gb',
    Price: '4,000',
    Reason: 'New contract',
  });
  await tap(desk, 'Save plan');
  await expect(button(desk, /Zuma Net.*1 plan/)).toBeVisible();

  const user = await server.user({ balanceKobo: naira(5000) });
  const page = await open(user, '/bills');
  await tap(page, 'Internet');
  await tap(page, /Zuma Net/);
  await fill(page, { 'Account number': '700-1234' });
  await tap(page, 'Check account');
  await expect(text(page, holderOf('7001234'))).toBeVisible();
  await expect(button(page, 'Continue to checkout')).toBeDisabled();
  await page.getByRole('radio', { name: '10 GB' }).click();
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦4,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(text(page, '10 GB, 30 days')).toBeVisible();

  await desk.getByRole('checkbox', { name: 'On sale' }).click();
  await fill(desk, { Reason: 'Contract ended' });
  await tap(desk, 'Save biller');
  await expect(button(desk, /Zuma Net.*Withdrawn/)).toBeVisible();
  await page.goto('/bills/pay/zuma');
  await expect(text(page, 'Payments to Zuma Net are closed for now.')).toBeVisible();
});
