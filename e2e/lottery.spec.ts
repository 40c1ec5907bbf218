import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import { msUntil, openDraw } from '../server/test/support/lottery.ts';
import { pay } from './support/pay.ts';
import { button, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('a first-time player picks, confirms their age, pays, and sees the win beside the result', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(1000) });
  const draw = await openDraw(server, user);
  const [one, other] = draw.winning;
  await server.advance(msUntil(server, draw.closesAt) - 30 * MINUTE_MS);

  const page = await open(user);
  await text(page, 'Lottery').click();
  await expect(page.getByRole('timer')).toContainText(/0:2\d:\d\d/);
  await tap(page, 'Choose');
  await tap(page, String(one));
  await expect(button(page, 'Add entry')).toBeDisabled();
  await tap(page, String(other));
  await tap(page, 'Add entry');

  await tap(page, 'Quick pick');
  await tap(page.getByRole('group', { name: 'Numbers in each entry' }), '5');
  await tap(page.getByRole('group', { name: 'How many entries' }), '2');
  await tap(page, 'Add 2 entries');
  await tap(page, 'Remove entry 3');
  await tap(page, 'Back');
  await expect(button(page, 'Quick pick')).toBeHidden();
  await text(page, 'Lottery').click();
  await tap(page, 'Buy 2 entries for ₦200.00');
  await tap(page, 'Yes, I am 18 or older');
  await pay(page, user.pin, '₦200.00');
  await tap(page, 'View my entries');
  await expect(page.getByText('Could win')).toHaveCount(2);

  await tap(page, 'Back');
  await expect(button(page, 'Buy entries')).toBeDisabled();
  await tap(page, 'You have 2 entries in this draw');
  await server.advance(msUntil(server, draw.drawsAt));
  await expect(text(page, 'You won ₦22,800.00')).toBeVisible();
  await expect(page.getByRole('img', { name: `Drawn: ${draw.winning.join(', ')}` })).toBeVisible();
  await expect(
    page.getByRole('button', { name: `Your numbers: ${one} matched, ${other} matched Won` }),
  ).toBeVisible();
  expect(await user.balance()).toBe(naira(23_600));
});
