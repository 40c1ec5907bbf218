import { naira } from '@faaji/contract/money';
import { DAY_MS } from '@faaji/contract/time';
import { buyTickets, makeEvent, makeOrganiser } from '../server/test/support/events.ts';
import { outcome, pay } from './support/pay.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('a customer finds an event from Home, and buys two tickets of a tier', async ({ server, open }) => {
  const user = await server.user({ balanceKobo: naira(60_000) });
  const page = await open(user);
  await text(page, /^Events$/).click();
  await tap(page, 'Abuja');
  await page.getByLabel('Search events').fill('afrobeats');
  await expect(text(page, 'No events match')).toBeVisible();
  await tap(page, 'Lagos');
  await page
    .getByRole('button', { name: /Lagoon Sessions/ })
    .last()
    .click();

  await expect(page.getByRole('radio', { name: /Early bird.*Sold out/ })).toBeDisabled();
  await page.getByRole('radio', { name: /VIP.*Only \d+ left/ }).click();
  await tap(page, 'One ticket more');
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦50,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await tap(page, 'View tickets');
  await expect(page.getByRole('button', { name: /Lagoon Sessions.*VIP/ })).toHaveCount(2);
});

test('losing the last ticket at the PIN costs nothing, and the event then shows as sold out', async ({
  server,
  open,
}) => {
  const event = await makeEvent(server, { startsInMs: DAY_MS, tier: { capacity: 1 } });
  const user = await server.user({ balanceKobo: naira(2000) });
  const page = await open(user, `/events/${event.eventId}`);
  await tap(page, 'Continue to checkout');
  await expect(text(page, '1 ticket × ₦2,000.00')).toBeVisible();
  await buyTickets(await server.user({ balanceKobo: naira(2000) }), event);

  await pay(page, user.pin, '₦2,000.00');
  await expect(text(page, 'Regular has sold out. Nothing was charged.')).toBeVisible();
  await tap(page, 'Go back');
  await expect(text(page, 'This event has sold out.')).toBeVisible();
  expect(await user.balance()).toBe(naira(2000));
});

test('an organiser puts an event on sale, watches it sell and withdraws it', async ({ server, open }) => {
  const { storeId, owner } = await makeOrganiser(server);
  const fan = await server.user({ balanceKobo: naira(20_000) });
  const onSale = async () =>
    (await fan.get('/events?city=Enugu')).items.filter((event) => event.storeId === storeId);
  const page = await open(owner, `/console/${storeId}/events`, DESKTOP);

  await tap(page, 'Add event');
  await page.getByLabel('Title').fill('Coal City Poetry');
  await page.getByLabel('City', { exact: true }).fill('Enugu');
  await page.getByLabel('Start date').fill('2099-03-14');
  await tap(page, 'Save event');
  await expect(text(page, 'Enter a venue.')).toBeVisible();
  await page.getByLabel('Venue').fill('The Reading Room');
  await tap(page, 'Save event');
  await tap(page, 'Add tier');
  await page.getByLabel('Name').fill('Regular');
  await page.getByLabel('Price').fill('2,500');
  await page.getByLabel('Number of tickets').fill('1,200');
  await tap(page, 'Save tier');
  await expect(button(page, /^Regular.*0 of 1,200 sold/)).toBeVisible();

  const event = await fan.get(`/events/${(await onSale())[0].id}`);
  expect(event).toMatchObject({ startsAt: '2099-03-14T18:00:00.000Z', endsAt: '2099-03-14T21:00:00.000Z' });
  await buyTickets(fan, { tierId: event.tiers[0].id }, 3);
  await tap(page, /^Regular.*3 of 1,200 sold/);
  await page.getByLabel('Number of tickets').fill('2');
  await tap(page, 'Save tier');
  await expect(text(page, 'cannot go below the 3 tickets')).toBeVisible();

  await tap(page, 'Close');
  await tap(page, 'Discard changes');
  await tap(page, 'Withdraw from sale');
  await expect(text(page, 'Put back on sale')).toBeVisible();
  expect(await onSale()).toEqual([]);
});
