import { enterPin, tap } from './screen.ts';

export const checkoutPath = (request) => `/checkout?request=${encodeURIComponent(JSON.stringify(request))}`;

/** At the checkout, enters the PIN and taps the button that names `total`, such as `₦4,000.00`. */
export async function pay(page, pin, total) {
  await enterPin(page, pin);
  await tap(page, `Pay ${total}`);
}

/** A receipt's headline: `Successful`, `Pending`, `Failed` or `Reversed`. */
export const outcome = (page, name) => page.getByRole('heading', { name, exact: true });

/** The card on Home and Wallet that holds the balance and the points. */
export const balanceCard = (page) => page.getByRole('group', { name: 'Wallet balance' });

/** Taps "Add card" and fills in the gateway's form. */
export async function addCard(page, number = '4111 1111 1111 1111') {
  await tap(page, 'Add card');
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry').fill('12/60');
  await page.getByLabel('CVV').fill('123');
  await tap(page, 'Save card');
}

/** From Home or Wallet, goes as far as the checkout for a funding. */
export async function startFunding(page, amount) {
  await tap(page, 'Fund');
  await page.getByLabel('Amount').fill(amount);
  await tap(page, 'Continue to checkout');
}
