import { naira } from '@faaji/contract/money';
import { HOUR_MS } from '@faaji/contract/time';
import { addEntry } from '../server/src/core/checkout/entries.ts';
import { transact } from '../server/src/platform/scope.ts';
import { addCard, balanceCard, outcome, pay, startFunding } from './support/pay.ts';
import { button, openTab, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('acceptance 2: funding ₦5,000 from a saved card shows in the balance and in Activity', async ({
  open,
  server,
}) => {
  const user = await server.user();
  const page = await open(user, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await startFunding(page, '50');
  await expect(text(page, 'Enter an amount from ₦100.00 to ₦500,000.00.')).toBeVisible();
  await page.getByLabel('Amount').fill('N5,000');
  await tap(page, 'Continue to checkout');
  const keyPlace = await button(page, '5').boundingBox();
  await tap(page, 'Pay ₦5,000.00');
  await expect(text(page, 'Enter your PIN first.')).toBeVisible();
  expect(await button(page, '5').boundingBox()).toEqual(keyPlace);
  await pay(page, user.pin, '₦5,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Continue to checkout')).toBeVisible();
  await page.goForward();

  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦5,000.00');
  await tap(page, 'Hide balance');
  await page.reload();
  await expect(balanceCard(page).getByLabel('Balance hidden')).toBeVisible();

  await openTab(page, 'Activity');
  await tap(page, 'Refunds');
  await expect(text(page, 'No activity')).toBeVisible();
  await tap(page, 'Funding');
  await button(page, /Wallet funding.*\+₦5,000\.00.*Successful/).click();
  await expect(text(page, '₦5,000.00 from Verve ending 4417')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Balance hidden' })).toBeVisible();

  await button(page, /Copy reference/).click();
  const { reference } = await user.get(new URL(page.url()).pathname);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(reference);
});

test('declined cards charge nothing, another card pays, and a card can be deleted', async ({
  open,
  server,
}) => {
  const user = await server.user();
  await user.delete(`/cards/${user.cardId}`);
  const page = await open(user, '/wallet');
  await addCard(page, '4000 0000 0000 0002');
  await expect(text(page, 'Your bank declined that card.')).toBeVisible();
  await expect(text(page, 'No saved cards')).toBeVisible();

  await addCard(page, '5100 0000 0000 0008');
  await expect(text(page, 'Mastercard ending 0008')).toBeVisible();
  await startFunding(page, '2000');
  await pay(page, user.pin, '₦2,000.00');
  await expect(outcome(page, 'Failed')).toBeVisible();
  await expect(text(page, 'No money left your card.')).toBeVisible();
  expect(await user.balance()).toBe(0);

  await tap(page, 'Try again');
  await tap(page, 'Change card');
  await addCard(page);
  await expect(page.getByRole('radio', { name: 'Visa ending 1111' })).toBeChecked();
  await pay(page, user.pin, '₦2,000.00');
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦2,000.00');

  await openTab(page, 'Wallet');
  await tap(page, 'Delete Mastercard ending 0008');
  await tap(page, 'Delete card');
  await expect(page.getByText('Mastercard ending 0008')).toHaveCount(0);
  expect((await user.get('/cards')).items).toMatchObject([{ last4: '1111' }]);
});

test('a pending charge settles on the screen by itself, and leaves a notice', async ({ open, server }) => {
  const user = await server.user();
  await server.setGateway({ charge: 'arrive_late', delayMs: HOUR_MS });
  const page = await open(user);
  await startFunding(page, '1500');
  await pay(page, user.pin, '₦1,500.00');
  await expect(outcome(page, 'Pending')).toBeVisible();
  await expect(text(page, 'Your bank has not answered yet')).toBeVisible();
  await expect(button(page, /^Get help with this payment/)).toContainText('help@faaji.example');

  await server.advance(HOUR_MS);
  await expect(outcome(page, 'Successful')).toBeVisible();
  await page.goto('/');
  await expect(balanceCard(page)).toContainText('₦1,500.00');
  await expect(button(page, 'Notices, some unread')).toBeVisible();
  await openTab(page, 'Activity');
  await tap(page, /^New notice.*Wallet fund/);
  await button(page, /Wallet funded.*New/).click();
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect.poll(async () => (await user.get('/notices')).items).toMatchObject([{ read: true }]);
});

test('Activity loads older entries as it scrolls', async ({ open, server }) => {
  const user = await server.user({ balanceKobo: naira(100) });
  await transact(server.ctx, async (tx) => {
    const entry = { userId: user.id, kind: 'receive', title: 'From Bisi', subtitle: '', amountKobo: 100 };
    for (let count = 0; count < 55; count++) await addEntry(tx, entry);
  });
  const page = await open(user, '/activity');
  await text(page, 'From Bisi').hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 5000);
        return text(page, 'Wallet funding').isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
});
