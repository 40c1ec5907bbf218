import { ALL_DAY, everyDay } from '@faaji/contract/hours';
import { naira } from '@faaji/contract/money';
import { setMember } from '../../src/core/stores/members.ts';

export const ADDRESS = '14 Bode Thomas Street, Surulere';

/** A restaurant as an admin leaves it: an owner and one of its staff, but no menu, hours or fee. */
export async function bareRestaurant(server, store = {}) {
  const { id: storeId } = await server.db
    .insertInto('stores')
    .values({ kind: 'restaurant', name: 'Mama Tobi', city: 'Lagos', area: 'Obalende', ...store })
    .returning('id')
    .executeTakeFirstOrThrow();
  const [owner, staff] = await Promise.all([server.user(), server.user({ staffOf: storeId })]);
  await setMember(server.ctx, owner.id, storeId, 'owner');
  return { storeId, owner, staff };
}

/** An always-open restaurant with ₦3,000 jollof, ₦500 zobo and a ₦500 delivery fee. */
export async function makeRestaurant(server, store = {}) {
  const place = await bareRestaurant(server, store);
  await setDelivery(place);
  const jollof = await addItem(place, { section: 'Rice', name: 'Jollof', priceKobo: naira(3000) });
  const zobo = await addItem(place, { section: 'Drinks', name: 'Zobo', priceKobo: naira(500) });
  return { ...place, jollof, zobo };
}

export const setDelivery = ({ owner, storeId }, changes = {}) =>
  owner.put(`/stores/${storeId}/delivery`, {
    deliveryFeeKobo: naira(500),
    hours: everyDay(ALL_DAY),
    ...changes,
  });

export const addItem = async ({ owner, storeId }, item) => ({
  ...item,
  ...(await owner.post(`/stores/${storeId}/menu/items`, item)),
});

export const editItem = ({ owner, storeId }, item, changes) =>
  owner.put(`/stores/${storeId}/menu/items/${item.id}`, { ...item, ...changes });

export const sellOut = ({ staff, storeId }, item) =>
  staff.put(`/stores/${storeId}/menu/items/${item.id}/sold-out`, { soldOut: true });

/** One jollof, which is ₦3,500 delivered. */
export const foodRequest = ({ storeId, jollof }, changes = {}) => ({
  kind: 'food',
  storeId,
  items: [{ menuItemId: jollof.id, qty: 1 }],
  address: ADDRESS,
  ...changes,
});

export const moveOrder = ({ staff, storeId }, order, status) =>
  staff.put(`/stores/${storeId}/food-orders/${order.id}/status`, { status });

export const refuseOrder = ({ staff, storeId }, order, reason = 'The gas has finished') =>
  staff.post(`/stores/${storeId}/food-orders/${order.id}/cancel`, { reason });
