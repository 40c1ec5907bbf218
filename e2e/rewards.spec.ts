import { withPoints } from '../server/test/support/points.ts';
import { balanceCard } from './support/pay.ts';
import { button, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('points become wallet credit, once even when the reply is lost', async ({ open, server }) => {
  const { user } = await withPoints(server, 340);
  const page = await open(user);
  await tap(page, 'Rewards: 340 points');
  await expect(text(page, '₦300.00 ready to redeem')).toBeVisible();
  await expect(button(page, /Electricity bill.*\+340 points/)).toBeVisible();

  await tap(page, 'Redeem points');
  await page.getByLabel('Points to redeem').fill('150');
  await tap(page, 'Redeem');
  await expect(text(page, 'Redeem points in multiples of 100.')).toBeVisible();

  await page.route('**/redemptions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, '100');
  await tap(page, 'Redeem for ₦100.00');
  await expect(text(page, 'We did not hear back.')).toBeVisible();
  await tap(page, 'Redeem for ₦100.00');
  await expect(button(page, /Points redeemed.*−100 points/)).toBeVisible();
  await expect(text(page, '₦200.00 ready to redeem')).toBeVisible();

  await tap(page, 'Redeem points');
  await tap(page, 'Redeem for ₦200.00');
  await expect(text(page, 'Earn 60 more points to redeem.')).toBeVisible();
  await page.goBack();
  await expect(balanceCard(page)).toContainText('₦300.00');
  await expect(button(page, 'Rewards: 40 points')).toBeVisible();
});
