import { naira } from '@faaji/contract/money';
import { balanceCard, outcome, pay } from './support/pay.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const field = (page, name) => page.getByRole('textbox', { name });

test('an admin adds a data plan, and a customer buys it on the Airtime screen', async ({ server, open }) => {
  const desk = await open(await server.user({ admin: true }), '/console/admin/data-plans', DESKTOP);
  await tap(desk, 'Glo');
  await tap(desk, 'Add plan');
  await field(desk, 'Name').fill('3 GB for a weekend');
  await field(desk, 'Code').fill('glo-weekend');
  await field(desk, 'Price').fill('600');
  await field(desk, 'Reason').fill('New tariff');
  await tap(desk, 'Save plan');
  await expect(text(desk, 'Plan saved')).toBeVisible();

  const user = await server.user({ balanceKobo: naira(1000) });
  const page = await open(user);
  await tap(page, 'Airtime');
  await tap(page, 'Data');
  await tap(page, 'MTN');
  await text(page, '1 GB for 1 day').click();
  await expect(text(page, 'Enter a phone number.')).toBeVisible();

  await field(page, 'Phone number').fill('0805 555 0142');
  await text(page, '3 GB for a weekend').click();
  await pay(page, user.pin, '₦600.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(text(page, 'Glo data')).toBeVisible();
  await expect(button(page, 'Buy again')).toBeVisible();
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦400.00');
});
