import { naira } from '@faaji/contract/money';
import { enterPin, openTab, tap, text } from '../support/screen.ts';
import { test } from '../support/test.ts';
import { saveSheet, shoot } from './sheet.ts';

test('from Home to a ticket', async ({ server, open }) => {
  const user = await server.user({ displayName: 'Temi Oyelaran', balanceKobo: naira(60_000) });
  const page = await open(user, '/', { deviceScaleFactor: 1.25 });

  await tap(page, 'Movies');
  await text(page, 'Harbour Lights').click();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await page.getByRole('button', { name: /pm 2D/ }).first().click();
  await page.getByRole('button', { name: 'Back' }).scrollIntoViewIfNeeded();
  const film = await shoot(page, 'dark');

  await page.getByRole('button', { name: 'Choose seats' }).click();
  await tap(page, 'Best seats together');
  await tap(page, '2 seats');
  const seats = await shoot(page, 'dark');

  await tap(page, 'Continue to checkout');
  await enterPin(page, user.pin);
  const checkout = await shoot(page);

  await page.getByRole('button', { name: 'Pay ₦' }).click();
  await tap(page, 'View tickets');
  await page
    .getByRole('button', { name: /Harbour Lights.*Seat/ })
    .first()
    .click();
  const ticket = await shoot(page);

  await tap(page, 'Close');
  await openTab(page, 'Home');
  await saveSheet('phone', [await shoot(page), film, seats, checkout, ticket]);
});
