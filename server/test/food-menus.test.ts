import { everyDay } from '@faaji/contract/hours';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, startOfLagosDay } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { outcome, race } from './support/client.ts';
import {
  addItem,
  bareRestaurant,
  editItem,
  foodRequest,
  makeRestaurant,
  sellOut,
  setDelivery,
} from './support/food.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const buyer = () => server.user({ balanceKobo: naira(10_000) });
const listed = async (user, query) => (await user.get(`/restaurants?${query}`)).items.map(({ id }) => id);
const suspend = ({ storeId }) =>
  server.db.updateTable('stores').set({ suspended: true }).where('id', '=', storeId).execute();

async function menuSeen({ staff, storeId }) {
  const { sections } = await staff.get(`/restaurants/${storeId}`);
  return sections.map(({ name, items }) => `${name}: ${items.map((item) => item.name).join(', ')}`);
}

describe('browsing', () => {
  test('search finds Lagos stores by name, area or dish, however it is typed', async () => {
    const place = await makeRestaurant(server, { name: 'Bísí’s Pot', area: 'Ebute Metta' });
    await addItem(place, { section: 'Soups', name: 'Ẹ̀fọ́ rírò', priceKobo: naira(900) });
    await addItem(place, { section: 'Soups', name: 'Banga', priceKobo: naira(900), withdrawn: true });
    await bareRestaurant(server, { name: 'Bisi’s Pot', city: 'Abuja' });
    await suspend(await bareRestaurant(server, { name: 'Bisi’s Pot' }));

    for (const words of ["bisi's", 'EBUTE-metta', 'efo riro'])
      expect(await listed(place.staff, `search=${words}`)).toEqual([place.storeId]);
    for (const words of ['banga', '%25']) expect(await listed(place.staff, `search=${words}`)).toEqual([]);
  });

  test('favourites are each customer’s own', async () => {
    const { storeId, owner, staff } = await bareRestaurant(server);
    const like = (favourite) => staff.put(`/restaurants/${storeId}/favourite`, { favourite });
    expect(await race(3, () => like(true))).toEqual({ ok: 3 });
    expect([await listed(staff, 'favourites=true'), await listed(owner, 'favourites=true')]).toEqual([
      [storeId],
      [],
    ]);
    await like(false);
    expect(await staff.get(`/restaurants/${storeId}`)).toMatchObject({ favourite: false });
  });

  test('a restaurant with no settings sells its first item, with free delivery', async () => {
    const place = await bareRestaurant(server);
    expect(await menuSeen(place)).toEqual([]);
    const jollof = await addItem(place, { section: 'Rice', name: 'Jollof', priceKobo: naira(3000) });
    expect(await (await buyer()).pay(foodRequest({ ...place, jollof }))).toMatchObject({
      status: 'success',
      totalKobo: naira(3000),
    });
  });
});

describe('quoting', () => {
  test('a store open from 18:00 to 02:00 sells at 01:00, and refuses at 02:00 what it quoted before', async () => {
    const [place, user] = [await makeRestaurant(server), await buyer()];
    await setDelivery(place, { hours: everyDay({ opens: '18:00', closes: '02:00' }) });
    const now = server.clock.now();
    await server.advance(addMs(startOfLagosDay(now), DAY_MS + HOUR_MS).getTime() - now.getTime());
    expect(await user.pay(foodRequest(place))).toMatchObject({ status: 'success' });

    await server.advance(55 * MINUTE_MS);
    const quote = await user.post('/payments', foodRequest(place));
    await server.advance(5 * MINUTE_MS);
    await expect(user.confirm(quote)).rejects.toMatchObject({
      code: 'store_closed',
      detail: 'Mama Tobi is not open. Opens at 6:00 pm.',
    });
  });

  test.each([
    ['the item sells out', 'sold_out', (place) => sellOut(place, place.jollof)],
    ['the item is withdrawn', 'not_on_sale', (place) => editItem(place, place.jollof, { withdrawn: true })],
    [
      'the price changes',
      'price_changed',
      (place) => editItem(place, place.jollof, { priceKobo: naira(3100) }),
    ],
    ['the delivery fee changes', 'price_changed', (place) => setDelivery(place, { deliveryFeeKobo: 0 })],
    ['the store is suspended', 'not_on_sale', suspend],
  ])('if %s after the quote, nothing is charged', async (_change, code, change) => {
    const [place, user] = [await makeRestaurant(server), await buyer()];
    const quote = await user.post('/payments', foodRequest(place));
    await change(place);
    expect(await outcome(user.confirm(quote))).toBe(code);
    expect(await user.balance()).toBe(naira(10_000));
  });

  test('a cart needs an address, and whole quantities of one store’s items', async () => {
    const [place, other] = [await makeRestaurant(server), await makeRestaurant(server)];
    const line = (qty) => ({ menuItemId: place.jollof.id, qty });
    const ask = (changes) => outcome(place.staff.post('/payments', foodRequest(place, changes)));

    for (const items of [[], [line(0)], [line(1.5)], [line(1000)], [line(1), line(2)]])
      expect(await ask({ items })).toBe('invalid_request');
    expect(await ask({ address: '  ' })).toBe('invalid_request');
    expect(await ask({ items: [line(1), { menuItemId: other.zobo.id, qty: 1 }] })).toBe('not_found');
  });
});

describe('editing', () => {
  test('sections are renamed and ordered, and go with their last item', async () => {
    const place = await makeRestaurant(server);
    const path = `/stores/${place.storeId}/menu`;
    const arrange = (...sections) => outcome(place.owner.put(`${path}/sections`, { sections }));
    const [rice, drinks] = (await place.owner.get(path)).sections;

    expect(await arrange(drinks, { ...rice, name: 'DRINKS' })).toBe('invalid_request');
    expect(await arrange(drinks, { ...rice, id: crypto.randomUUID() })).toBe('not_found');
    expect(await arrange(drinks)).toBe('conflict');
    expect(await arrange(drinks, { ...rice, name: 'Mains' })).toBe('ok');
    expect(await menuSeen(place)).toEqual(['Drinks: Zobo', 'Mains: Jollof']);

    await editItem(place, place.zobo, { section: 'mains' });
    expect(await arrange(rice)).toBe('ok');
    expect(await menuSeen(place)).toEqual(['Rice: Jollof, Zobo']);
  });

  test('items added at once share one new section, and a repeated one is refused', async () => {
    const place = await bareRestaurant(server);
    const add = (index) =>
      addItem(place, { section: 'Soups', name: `Soup ${index % 5}`, priceKobo: naira(900) });
    expect(await race(10, add)).toEqual({ ok: 5, conflict: 5 });
    expect(await menuSeen(place)).toHaveLength(1);
  });

  test('staff only mark items sold out, and no store changes another’s', async () => {
    const [place, other] = [await makeRestaurant(server), await makeRestaurant(server)];
    const asStaff = { ...place, owner: place.staff };
    expect(await outcome(editItem(asStaff, place.jollof, { name: 'Mine' }))).toBe('forbidden');
    expect(await outcome(setDelivery(asStaff))).toBe('forbidden');
    expect(await outcome(editItem(other, place.jollof, { name: 'Mine' }))).toBe('not_found');
    expect(await outcome(sellOut(other, place.jollof))).toBe('not_found');
    expect(await outcome(setDelivery(await bareRestaurant(server, { kind: 'cinema' })))).toBe('not_found');
  });

  test('hours are seven days of real times', async () => {
    const place = await bareRestaurant(server);
    for (const hours of [
      [null],
      everyDay({ opens: '9am', closes: '17:00' }),
      everyDay({ opens: '09:00', closes: '25:00' }),
    ])
      expect(await outcome(setDelivery(place, { hours }))).toBe('invalid_request');
  });
});
