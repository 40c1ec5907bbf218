import { join } from 'node:path';
import { naira } from '@faaji/contract/money';
import {
  ADDRESS,
  bareRestaurant,
  foodRequest,
  makeRestaurant,
  sellOut,
} from '../server/test/support/food.ts';
import { pay } from './support/pay.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const PHOTO = join(import.meta.dirname, '../server/dev/demo/media/dishes/egusi.webp');

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const customer = (server) => server.user({ balanceKobo: naira(10_000) });
const kitchenPath = ({ storeId }) => `/console/${storeId}/kitchen`;

test('a customer orders and follows each step that the kitchen takes', async ({ server, open }) => {
  const [place, user] = [await makeRestaurant(server, { name: 'Buka Royale' }), await customer(server)];
  const [page, kitchen] = await Promise.all([open(user), open(place.staff, kitchenPath(place))]);
  await tap(page, 'Food');
  await page.getByLabel('Search dishes').fill('buka royale');
  await tap(page, /^Buka Royale/);
  for (const name of ['Jollof', 'Jollof', 'Zobo']) await tap(page, `Add ${name}`);
  await tap(page, 'View cart · 3 items · ₦6,500.00');
  await tap(page, 'Continue to checkout');
  await expect(text(page, 'Enter the address to deliver to.')).toBeVisible();
  await expect(field(page, 'Delivery address')).toBeFocused();
  await field(page, 'Delivery address').fill(ADDRESS);
  await field(page, 'Note (optional)').fill('Green gate');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦7,000.00');
  await tap(page, 'Track order');
  await expect(heading(page, 'Waiting for the store')).toBeVisible();

  for (const words of ['2 × Jollof', 'Green gate', ADDRESS]) await expect(text(kitchen, words)).toBeVisible();
  await expect(button(kitchen, /^Call 0/)).toContainText(user.phone.slice(-4));
  for (const [step, news] of [
    ['Accept', 'Your order is accepted'],
    ['Start preparing', 'Your order is being prepared'],
    ['Mark dispatched', 'Your order is on its way'],
    ['Mark delivered', 'Your order has arrived'],
  ]) {
    await tap(kitchen, step);
    await expect(heading(page, news)).toBeVisible();
    await expect(button(page, 'Cancel order')).toBeHidden();
  }
  const [latest] = (await user.get('/notices')).items;
  expect(latest.body).toContain('Buka Royale has delivered your order.');

  await tap(page, 'Back');
  await expect(heading(page, 'Food')).toBeVisible();
  await expect(button(page, /^View cart/)).toBeHidden();
});

test('with the streams cut, the customer and the kitchen still keep up', async ({ server, open }) => {
  const [place, user] = [await makeRestaurant(server), await customer(server)];
  async function openWithoutStreams(person, path) {
    const page = await open(person, '/health', { serviceWorkers: 'block' });
    await page.route('**/stream', (route) => route.abort());
    await page.goto(path);
    return page;
  }
  const kitchen = await openWithoutStreams(place.staff, kitchenPath(place));
  await expect(heading(kitchen, 'New · 0')).toBeVisible();
  const bell = kitchen.waitForResponse(/bell.*\.wav/);
  const order = await user.pay(foodRequest(place));
  expect((await bell).ok()).toBe(true);
  await expect(heading(kitchen, 'New · 1')).toBeVisible({ timeout: 20_000 });
  const page = await openWithoutStreams(user, `/orders/${order.id}`);
  await expect(heading(page, 'Waiting for the store')).toBeVisible();

  await tap(kitchen, 'Cancel order');
  await tap(kitchen, 'We are too busy');
  await tap(kitchen, 'Cancel and refund ₦3,500.00');
  await expect(heading(page, 'Cancelled by the store')).toBeVisible({ timeout: 20_000 });
  await expect(text(page, 'We are too busy')).toBeVisible();
});

test('a cart survives a restart, and is replaced only after asking', async ({ server, open }) => {
  const page = await open(await customer(server), `/food/${(await makeRestaurant(server)).storeId}`);
  await tap(page, 'Add Jollof');
  await expect(button(page, /^View cart/)).toBeVisible();
  await page.goto('/food');
  await page.getByLabel('Search dishes').fill('ofada');
  await tap(page, 'Favourite Iya Basira');
  await tap(page, 'Favourites');
  await tap(page, /^Iya Basira/);
  await expect(text(page, 'Sold out')).toBeVisible();
  await expect(button(page, 'Add Moi moi')).toBeHidden();

  await tap(page, 'Add Party jollof');
  await tap(page, 'Not now');
  await expect(button(page, 'View cart · 1 item · Mama Tobi')).toBeVisible();
  await tap(page, 'Add Party jollof');
  await tap(page, 'Start a new cart');
  await expect(button(page, 'View cart · 1 item · ₦3,200.00')).toBeVisible();
});

test('a customer cancels, then orders again without what has sold out', async ({ server, open }) => {
  const [place, user] = [await makeRestaurant(server), await customer(server)];
  const items = [place.jollof, place.zobo].map(({ id }) => ({ menuItemId: id, qty: 1 }));
  await user.pay(foodRequest(place, { items }));
  await sellOut(place, place.zobo);
  const page = await open(user, '/orders');
  await tap(page, /^Mama Tobi/);
  await tap(page, 'Cancel order');
  await tap(page, 'Cancel and refund');
  await expect(text(page, 'Your money is back in your wallet.')).toBeVisible();
  expect(await user.balance()).toBe(naira(10_000));

  await tap(page, 'Order again');
  await expect(field(page, 'Delivery address')).toHaveValue(ADDRESS);
  await expect(button(page, 'Continue to checkout')).toBeDisabled();
  await tap(page, 'Remove Zobo');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦3,500.00');
  await tap(page, 'Track order');
  await expect(heading(page, 'Waiting for the store')).toBeVisible();
});

test('the owner of a new restaurant sets its menu, hours and delivery fee', async ({ server, open }) => {
  const { storeId, owner } = await bareRestaurant(server);
  const seen = () => owner.get(`/restaurants/${storeId}`);
  const page = await open(owner, `/console/${storeId}/menu`, DESKTOP);
  async function describeItem(name, price, section) {
    await tap(page, 'Add item');
    await field(page, 'Name').fill(name);
    await field(page, 'Price').fill(price);
    await field(page, 'Section').fill(section);
  }
  async function save(what) {
    await tap(page, `Save ${what}`);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await describeItem('Kunu', '400', 'Drinks');
  await save('item');
  await describeItem('Egusi', '₦4,500.5', 'Soups');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Upload photo');
  await (await choosing).setFiles(PHOTO);
  await expect(button(page, 'Replace photo')).toBeVisible();
  await save('item');
  await page.getByRole('group', { name: 'Egusi' }).getByRole('checkbox').click();
  await tap(page, 'Edit sections');
  await tap(page, 'Move Soups up');
  await save('sections');
  const egusi = { priceKobo: 450_050, soldOut: true, imageUrl: expect.stringMatching(/webp$/) };
  await expect.poll(seen).toMatchObject({ sections: [{ items: [egusi] }, { name: 'Drinks' }] });

  await tap(page, 'Edit Kunu');
  await page.getByRole('checkbox', { name: 'On the menu' }).click();
  await save('item');
  await page.goto(`/console/${storeId}/hours`);
  await page.getByLabel('Monday opens').fill('18:00');
  await page.getByLabel('Monday closes').fill('02:00');
  await tap(page, 'Copy Monday to all');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await field(page, 'Delivery fee').fill('1,200');
  await tap(page, 'Save hours and fee');
  await expect(text(page, 'Hours and fee saved')).toBeVisible();
  expect(await seen()).toMatchObject({
    sections: [{ name: 'Soups' }],
    deliveryFeeKobo: naira(1200),
    hours: [...Array.from({ length: 6 }, () => ({ opens: '18:00', closes: '02:00' })), null],
  });
});
