import { naira } from '@faaji/contract/money';
import { addShow, giveTickets } from '../server/test/support/tickets.ts';
import { typeCode } from './support/door.ts';
import { button, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('signing out warns door staff of scans that have not synced', async ({ server, open }) => {
  const show = await addShow(server);
  const [ticket] = await giveTickets(server, await server.user(), show);
  const door = await open(await server.user({ staffOf: show.storeId }), `/merchant/${show.storeId}/door`);
  await expect(text(door, 'Ready for offline · 1 ticket')).toBeVisible();
  await door.route(/scans$/, (route) => route.abort());
  await typeCode(door, ticket.shortCode);
  await expect(text(door, '1 to sync')).toBeVisible();

  await door.goto('/account');
  await tap(door, 'Sign out');
  await expect(text(door, '1 door scan not yet synced')).toBeVisible();
  await expect(button(door, 'Sign out anyway')).toBeVisible();
});

test('the browser’s Back keeps what was typed on a screen opened by its address', async ({
  server,
  open,
}) => {
  const page = await open(await server.user({ balanceKobo: naira(5000) }), '/send');
  await page.getByLabel('Phone number').fill('0803 555 0142');
  await page.getByLabel('Amount').fill('500');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Pay ₦500.00')).toBeVisible();

  await page.goBack();
  await expect(button(page, 'Pay ₦500.00')).toBeHidden();
  await expect(page.getByLabel('Phone number')).toHaveValue('0803 555 0142');
});
