import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { MINUTE_MS } from '@faaji/contract/time';
import { airtime, stall } from '../server/test/support/stalled.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('an admin reverses a stuck payment, finds it again, and sees the books catch a damaged wallet', async ({
  server,
  open,
}) => {
  const user = await server.user({ displayName: 'Ìyábọ̀ Salami', balanceKobo: naira(2000) });
  const payment = await stall(server, user, airtime(1500));
  await server.advance(31 * MINUTE_MS);

  const desk = await open(await server.user({ admin: true }), '/console/admin/flags', DESKTOP);
  await tap(desk, /Pending too long.*Ìyábọ̀ Salami/);
  await expect(text(desk, '₦2,000.00 to ₦500.00')).toBeVisible();
  await desk.getByLabel('Reason').fill('She rang about it');
  await tap(desk, 'Ask again');
  await expect(text(desk, 'Still no answer')).toBeVisible();

  await tap(desk, 'Reverse ₦1,500.00');
  await expect(text(desk, 'Give a reason.')).toBeVisible();
  await desk.getByLabel('Reason').fill('MTN confirms that nothing was sent');
  await tap(desk, 'Reverse ₦1,500.00');
  await expect(text(desk, 'Refunded in full')).toBeVisible();
  await expect(button(desk, /Ìyábọ̀ Salami/)).toBeHidden();
  expect(await user.balance()).toBe(naira(2000));

  await desk.getByLabel('Search transactions').fill('iyabo salami');
  await desk.keyboard.press('Enter');
  await expect(button(desk, new RegExp(`${payment.reference}.*Reversed`))).toBeVisible();
  await tap(desk, 'Audit log');
  await expect(text(desk, 'MTN confirms that nothing was sent')).toBeVisible();

  const setBalance = (balanceKobo) =>
    server.db.updateTable('wallets').set({ balanceKobo }).where('userId', '=', user.id).execute();
  await setBalance(naira(2500));
  await tap(desk, 'Books');
  await tap(desk, 'Check now');
  await expect(text(desk, `Wrong balance: ${formatPhone(user.phone)}`)).toBeVisible();
  await expect(text(desk, 'The wallet shows ₦2,500.00, and the ledger has ₦2,000.00.')).toBeVisible();
  await setBalance(naira(2000));
  await tap(desk, 'Check now');
  await expect(text(desk, 'Books balance')).toBeVisible();
});

test('an admin on a phone switches the lottery off, and its tile leaves Home', async ({ server, open }) => {
  const desk = await open(await server.user({ admin: true }), '/console/admin/services');
  async function flipLottery(standing) {
    await tap(desk, /^Lottery/);
    await desk.getByRole('checkbox', { name: 'Open to customers' }).click();
    await desk.getByLabel('Reason').fill('Licence renewal');
    await tap(desk, 'Save service');
    await expect(button(desk, standing)).toBeVisible();
  }

  await flipLottery(/Lottery.*Switched off/);
  const home = await open(await server.user());
  await expect(button(home, 'Donate')).toBeVisible();
  await expect(button(home, 'Lottery')).toBeHidden();

  await flipLottery(/Lottery.*On/);
  await home.reload();
  await expect(button(home, 'Lottery')).toBeVisible();
});
