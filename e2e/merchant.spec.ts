import { readFile } from 'node:fs/promises';
import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { DAY_MS } from '@faaji/contract/time';
import { buyTickets, makeEvent } from '../server/test/support/events.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { addStore } from './support/stores.ts';
import { expect, test } from './support/test.ts';

test('a shop is opened, trades, refunds, is paid out, and finds its statement exact', async ({
  server,
  open,
}) => {
  const [owner, cashier] = [await server.user(), await server.user({ displayName: 'Bisi Lawal' })];
  const admin = await open(await server.user({ admin: true }), '/console/admin/stores', DESKTOP);
  const storeId = await addStore(admin, {
    name: 'Bodija Books',
    kind: 'Retail store',
    ownerPhone: formatPhone(owner.phone),
  });

  const desk = await open(owner, '/account', DESKTOP);
  await tap(desk, /^Bodija Books/);
  await tap(desk, 'Store page');
  await desk.getByLabel('Discount').fill('10%');
  await tap(desk, 'Save store page');
  await expect(text(desk, 'Store page saved')).toBeVisible();

  await tap(desk, 'Staff');
  await tap(desk, 'Add someone');
  await desk.getByLabel('Phone number').fill(formatPhone(cashier.phone));
  await tap(desk, 'Add to the store');
  await tap(desk, /^Bisi Lawal/);
  await tap(desk, 'Remove from the store');
  await expect(button(desk, /^Bisi Lawal/)).toHaveCount(0);

  const { code: storeCode } = await owner.get(`/stores/${storeId}`);
  const customer = await server.user({ balanceKobo: naira(20_000) });
  await customer.pay({ kind: 'instore', storeCode, amountKobo: naira(10_000) });
  const mistake = await customer.pay({ kind: 'instore', storeCode, amountKobo: naira(2000) });
  await tap(desk, 'Till');
  await tap(desk, new RegExp(mistake.reference));
  await tap(desk, 'Refund this payment');
  await desk.getByLabel('Reason').fill('Paid twice');
  await tap(desk, 'Refund ₦1,800.00');
  await expect(desk.getByRole('dialog', { name: 'Payment', exact: true })).toContainText('Paid twice');
  expect(await customer.balance()).toBe(naira(11_000));

  await server.advance(DAY_MS);
  await tap(admin, 'Payouts');
  await admin.getByRole('heading', { name: 'Payouts' }).waitFor();
  await tap(admin, /^Bodija Books/);
  await admin.getByLabel('Bank reference').fill('NIP 7781');
  await admin.getByLabel('Reason').fill('First payout');
  await tap(admin, 'Record ₦8,910.00');
  await expect(text(admin, 'Payout recorded')).toBeVisible();

  await tap(desk, 'Statement');
  await tap(desk, 'Past year');
  await expect(desk.getByRole('group', { name: 'Totals' })).toHaveText(
    /₦0.00.*₦10,800.00.*−₦1,800.00.*−₦90.00.*−₦8,910.00.*₦0.00/,
  );
  const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'Save as CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"Payout","NIP7781",,,-8910.00,0.00');
});

test('an organiser sees an event fill, then cancels it from a phone', async ({ server, open }) => {
  const [event, buyer] = [await makeEvent(server), await server.user({ balanceKobo: naira(6000) })];
  const page = await open(event.owner, `/console/${event.storeId}/home`);
  await expect(text(page, '0 of 100 sold')).toBeVisible();
  await buyTickets(buyer, event, 3);
  await expect(text(page, '3 of 100 sold')).toBeVisible();

  await tap(page, 'Pages');
  await tap(page, 'Events');
  await tap(page, /^Rooftop Jazz/);
  await tap(page, 'Cancel this event');
  await page.getByLabel('Reason').fill('The roof is flooded');
  await tap(page, 'Cancel and refund everyone');
  await expect(text(page, 'Rooftop Jazz is cancelled')).toBeVisible();
  await expect.poll(buyer.balance).toBe(naira(6000));
});
