import { naira } from '@faaji/contract/money';
import { makeCinema } from '../server/test/support/cinema.ts';
import { outcome } from './support/pay.ts';
import { button } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const MOST_TABS = 60;

async function tabTo(page, control) {
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function press(page, name) {
  await tabTo(page, button(page, name));
  await expect(button(page, name)).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Enter');
}

test('a seat is found, chosen and paid for by keyboard alone', async ({ server, open }) => {
  await makeCinema(server, { movie: { title: 'The Typist of Ikeja' } });
  const user = await server.user({ balanceKobo: naira(5000) });
  const page = await open(user);

  await press(page, 'Movies');
  await tabTo(page, page.getByLabel('Search movies'));
  await page.keyboard.type('typist');
  await expect(button(page, /Harbour Lights/)).toBeHidden();
  await press(page, /The Typist of Ikeja/);
  await press(page, /^Choose seats/);

  await tabTo(page, button(page, 'A1, row A, seat 1, free'));
  for (const key of ['ArrowDown', 'ArrowRight', 'Space']) await page.keyboard.press(key);
  await expect(button(page, 'B2, row B, seat 2, selected')).toBeFocused();
  await press(page, 'Continue to checkout');

  await tabTo(page, button(page, 'Pay ₦2,000.00'));
  await page.keyboard.type(user.pin);
  await page.keyboard.press('Enter');
  await expect(outcome(page, 'Successful')).toBeVisible();
  expect((await user.get('/tickets')).items).toMatchObject([{ seat: 'B2', status: 'active' }]);
});
