import { naira } from '@faaji/contract/money';
import { checkoutPath, outcome, pay } from '../support/pay.ts';
import { button, enterPin, openTab, tap, text } from '../support/screen.ts';
import { test } from '../support/test.ts';
import { saveSheet, shoot } from './sheet.ts';

const PHONE = { deviceScaleFactor: 1.25 };

test('from Home to a ticket', async ({ server, open }) => {
  const user = await server.user({ displayName: 'Temi Oyelaran', balanceKobo: naira(60_000) });
  const page = await open(user, '/', PHONE);

  await tap(page, 'Movies');
  await text(page, 'Harbour Lights').click();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await page.getByRole('button', { name: /pm 2D/ }).first().click();
  await page.getByRole('button', { name: 'Back' }).scrollIntoViewIfNeeded();
  const movie = await shoot(page, 'dark');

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
  await saveSheet('phone', [await shoot(page), movie, seats, checkout, ticket]);
});

test('the other services', async ({ server, open }) => {
  const user = await server.user({ displayName: 'Temi Oyelaran', balanceKobo: naira(60_000) });
  const page = await open(user, '/food', PHONE);

  await tap(page, /^Iya Basira/);
  await button(page, /^Add /).first().click();
  const menu = await shoot(page);

  await page.goto('/events');
  await button(page, /Lagoon Sessions/)
    .last()
    .click();
  await page.getByRole('radio', { name: /VIP/ }).first().waitFor();
  const event = await shoot(page, 'dark');

  await page.goto('/airtime');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0803 555 0142');
  await tap(page, 'Data');
  await text(page, '1 GB for 1 day').waitFor();
  const plans = await shoot(page);

  await page.goto(
    checkoutPath({
      kind: 'bill',
      billerCode: 'imole-prepaid',
      accountNumber: '04512278903',
      amountKobo: naira(10_000),
    }),
  );
  await pay(page, user.pin, '₦10,000.00');
  await outcome(page, 'Successful').waitFor();
  const token = await shoot(page);

  await page.goto('/lottery');
  await page.getByRole('timer').waitFor();
  await saveSheet('services', [menu, event, plans, token, await shoot(page, 'dark')]);
});
