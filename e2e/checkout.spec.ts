import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import { holdSeats, makeCinema } from '../server/test/support/cinema.ts';
import { addCard, checkoutPath, outcome, pay, startFunding } from './support/pay.ts';
import { button, enterPin, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const FUNDING = checkoutPath({ kind: 'fund', amountKobo: naira(1000) });

/** Lets the next confirmation reach the server, and keeps its reply from the page. */
async function withholdReply(page) {
  await page.route('**/confirm', (route) => route.fetch(), { times: 1 });
}

test('acceptance 12: after five wrong PINs, payments are blocked for 30 minutes', async ({
  open,
  server,
}) => {
  const user = await server.user();
  const page = await open(user, FUNDING);
  for (const warning of ['4 tries left', '3 tries left', '2 tries left', '1 try left']) {
    await pay(page, '9071', '₦1,000.00');
    await expect(text(page, `Wrong PIN. You have ${warning}. Nothing was charged.`)).toBeVisible();
  }
  await pay(page, '9071', '₦1,000.00');
  await expect(text(page, 'Payments are locked for 30 minutes')).toBeVisible();

  await page.goto('/');
  await expect(text(page, 'Payments are locked')).toBeVisible();
  await page.goto(FUNDING);
  await expect(button(page, 'Pay ₦1,000.00')).toBeDisabled();
  await expect(user.pay({ kind: 'fund', amountKobo: naira(1000) }, user.card)).rejects.toMatchObject({
    code: 'pin_locked',
  });

  await server.advance(30 * MINUTE_MS);
  await page.reload();
  await expect(text(page, 'This price has expired. Nothing was charged.')).toBeVisible();
  await pay(page, user.pin, '₦1,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  expect(await user.balance()).toBe(naira(1000));
});

test('a reload or a restart after the PIN shows that payment, and asks for no second one', async ({
  open,
  server,
}) => {
  const user = await server.user();
  const page = await open(user, FUNDING);
  await withholdReply(page);
  await pay(page, user.pin, '₦1,000.00');
  await expect.poll(user.balance).toBe(naira(1000));
  const paidCheckout = page.url();
  await page.reload();
  await expect(outcome(page, 'Successful')).toBeVisible();
  const firstReceipt = page.url();

  await page.goto(FUNDING);
  await withholdReply(page);
  await pay(page, user.pin, '₦1,000.00');
  await expect.poll(user.balance).toBe(naira(2000));
  await page.goto('/');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Account')).toBeVisible();

  await page.goto(paidCheckout);
  await expect(page).toHaveURL(firstReceipt);
  expect((await user.get('/activity')).items).toHaveLength(2);
});

test('leaving mid-payment and starting again leads to the same payment', async ({ open, server }) => {
  const user = await server.user();
  const page = await open(user);
  await startFunding(page, '1000');
  await withholdReply(page);
  await pay(page, user.pin, '₦1,000.00');
  await tap(page, 'Back');
  await expect.poll(user.balance).toBe(naira(1000));
  await expect(button(page, 'Paying ₦1,000.00')).toBeVisible();

  await page.goBack();
  await expect(text(page, 'That payment may still go through')).toBeVisible();
  await tap(page, 'Continue to checkout');
  await expect(outcome(page, 'Successful')).toBeVisible();
  expect((await user.get('/activity')).items).toHaveLength(1);
});

test('a payment made as the network drops is never sent later by itself', async ({ open, server }) => {
  const user = await server.user();
  const page = await open(user, FUNDING);
  await enterPin(page, user.pin);
  await page.route(/\/(v1|health)/, (route) => route.abort());
  await tap(page, 'Pay ₦1,000.00');
  await expect(text(page, 'Checking your payment')).toBeVisible();
  await expect(text(page, 'You’re offline.')).toBeVisible();

  await page.unrouteAll();
  await expect(text(page, 'That payment did not go through. Nothing was charged.')).toBeVisible();
  expect(await user.balance()).toBe(0);
});

test('a short balance is topped up, with a new card, and the same checkout is paid', async ({
  open,
  server,
}) => {
  const user = await server.user({ balanceKobo: naira(1000) });
  await user.delete(`/cards/${user.cardId}`);
  const hold = await holdSeats(user, await makeCinema(server), ['F5', 'F6']);
  const page = await open(user, checkoutPath({ kind: 'movie', holdId: hold.id }));
  const wallet = page.getByRole('radio', { name: 'Wallet' });

  await tap(page, 'Top up your wallet');
  await expect(page.getByLabel('Amount')).toHaveValue('3,000');
  await page.getByLabel('Amount').fill('2,960');
  await tap(page, 'Continue to checkout');
  await Promise.all([page.waitForResponse('**/v1/stream'), addCard(page)]);
  await pay(page, user.pin, '₦2,960.00');
  await expect(wallet).toContainText('₦40.00 short');
  await expect(button(page, 'Pay ₦4,000.00')).toBeHidden();
  await page.getByRole('radio', { name: 'Pays the full amount' }).click();
  await expect(button(page, 'Pay ₦4,000.00')).toBeEnabled();

  await tap(page, 'Top up');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦100.00');
  await expect(wallet).toBeChecked();
  await expect(button(page, '0')).toBeInViewport({ ratio: 1 });
  await withholdReply(page);
  const debitHeard = page.waitForResponse(
    async (answer) => answer.url().endsWith('/wallet') && (await answer.json()).balanceKobo === naira(60),
  );
  await pay(page, user.pin, '₦4,000.00');
  await debitHeard;
  await tap(page, 'Back');
  await expect(wallet).toContainText('₦4,060.00 now · ₦60.00 after');
  await page.reload();
  await expect(button(page, 'View tickets')).toBeVisible();

  const quotes = server.db.selectFrom('payments').select('status').where('userId', '=', user.id);
  expect(await quotes.where('kind', '=', 'movie').execute()).toEqual([{ status: 'success' }]);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(60), points: 40 });
});
