import { naira } from '@faaji/contract/money';
import { makeCharity } from '../server/test/support/events.ts';
import { outcome, pay } from './support/pay.ts';
import { tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('a donation goes from Home to its receipt, and lands on the charity’s screen', async ({
  server,
  open,
}) => {
  const { storeId, owner } = await makeCharity(server);
  const desk = await open(owner, `/console/${storeId}/donations`);
  await expect(text(desk, 'No donations yet')).toBeVisible();

  const user = await server.user({ displayName: 'Ọlábísí Adé', balanceKobo: naira(5000) });
  const page = await open(user);
  await text(page, /^Donate$/).click();
  await text(page, 'School Shoes Fund').click();
  await page.getByLabel('Amount').fill('50');
  await tap(page, 'Continue to checkout');
  await expect(text(page, 'Enter an amount from ₦100.00')).toBeVisible();
  await tap(page, '₦2,000');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦2,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();

  await expect(text(desk, 'Ọlábísí Adé')).toBeVisible();
  await expect(desk.getByRole('group', { name: 'All time' })).toContainText('₦2,000.00');
  await desk.getByLabel('Search payments').fill('Musa');
  await expect(text(desk, 'No payment matches')).toBeVisible();
});
