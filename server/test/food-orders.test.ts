import { LIMITS } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import * as progress from '../src/features/food/progress.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import {
  ADDRESS,
  editItem,
  foodRequest,
  makeRestaurant,
  moveOrder,
  refuseOrder,
  sellOut,
} from './support/food.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

const server = await testServer();
const START_KOBO = naira(100_000);

async function placeOrder(changes?) {
  const [place, user] = [await makeRestaurant(server), await server.user({ balanceKobo: START_KOBO })];
  const order = await user.pay(foodRequest(place, changes));
  const path = `/orders/${order.id}`;
  return { place, user, order, seen: () => user.get(path), cancel: () => user.post(`${path}/cancel`) };
}

const newsFor = async (user) =>
  (await user.get('/notices')).items.filter(({ type }) => type === 'order_status');
const board = async ({ staff, storeId }, live = true) =>
  (await staff.get(`/stores/${storeId}/food-orders?live=${live}`)).items;

async function expectRefundedOnce(user) {
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: START_KOBO, points: 0 });
  expect((await user.get('/activity?type=reversal')).items).toHaveLength(1);
}

describe('placing', () => {
  test('an order reaches the kitchen with the customer’s number, and keeps its names and prices', async () => {
    const note = '<b>No pepper</b> for Ọlábísí 🌶️';
    const { place, user, order, seen } = await placeOrder({ note });
    await editItem(place, place.jollof, { name: 'Royal jollof', priceKobo: naira(9000) });

    const placed = {
      id: order.id,
      status: 'placed',
      items: [{ name: 'Jollof', qty: 1, priceKobo: naira(3000) }],
      deliveryFeeKobo: naira(500),
      totalKobo: naira(3500),
      address: ADDRESS,
      note,
    };
    expect(await seen()).toMatchObject(placed);
    expect(await board(place)).toMatchObject([{ ...placed, customerPhone: user.phone }]);
    expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(96_500), points: 35 });
  });

  test('a card charge that lands after the item sold out goes to the wallet, and places nothing', async () => {
    const [place, user] = [await makeRestaurant(server), await server.user()];
    await server.setGateway({ charge: 'lose_reply' });
    const quote = await user.post('/payments', foodRequest(place));
    expect(await user.confirm(quote, user.card)).toMatchObject({ status: 'pending' });
    await sellOut(place, place.jollof);
    await server.advance(MINUTE_MS);

    expect(await user.balance()).toBe(naira(3500));
    expect([await board(place), await newsFor(user)]).toEqual([[], []]);
  });

  test('the latest addresses are kept, once each, until their owner forgets them', async () => {
    const { place, user } = await placeOrder();
    const flats = Array.from({ length: LIMITS.addressesPerCustomer }, (_, index) => `Flat ${index}`);
    for (const address of [...flats, ' Flat 0 ']) await user.pay(foodRequest(place, { address }));
    const { items } = await user.get('/addresses');
    expect(items.map(({ address }) => address)).toEqual(['Flat 0', ...flats.slice(1).toReversed()]);

    expect(await outcome(place.staff.delete(`/addresses/${items[0].id}`))).toBe('not_found');
    await user.delete(`/addresses/${items[0].id}`);
    expect((await user.get('/addresses')).items).toEqual(items.slice(1));
  });
});

describe('moving on', () => {
  test('each step is told once, on both streams, however often it is sent', async () => {
    const { place, user, order, seen } = await placeOrder();
    const customer = await listen(server, user);
    const kitchen = await listen(server, place.owner, `/stores/${place.storeId}/stream`);
    const steps = ['accepted', 'preparing', 'dispatched', 'delivered'];
    for (const status of steps) {
      const heard = kitchen.events.length;
      expect(await race(5, () => moveOrder(place, order, status))).toEqual({ ok: 5 });
      await expect.poll(() => kitchen.events.length).toBeGreaterThan(heard);
    }

    expect((await seen()).history.map(({ status }) => status)).toEqual(['placed', ...steps]);
    await expect
      .poll(() => customer.named('order_status'))
      .toMatchObject(steps.map(() => ({ link: `/orders/${order.id}` })));
    expect([await board(place), await board(place, false)]).toMatchObject([[], [{ status: 'delivered' }]]);
  });

  test('a status may skip ahead, but never goes back', async () => {
    const { place, order, seen } = await placeOrder();
    await moveOrder(place, order, 'dispatched');
    expect(await outcome(moveOrder(place, order, 'preparing'))).toBe('conflict');
    expect(await outcome(moveOrder(place, order, 'cancelled'))).toBe('invalid_request');
    expect((await seen()).status).toBe('dispatched');
  });

  test('another customer or kitchen can neither see nor touch an order', async () => {
    const [{ order, seen }, other] = [await placeOrder(), await makeRestaurant(server)];
    const tries = [
      other.staff.get(`/orders/${order.id}`),
      other.staff.post(`/orders/${order.id}/cancel`),
      moveOrder(other, order, 'accepted'),
      refuseOrder(other, order),
    ];
    expect(await race(4, (index) => tries[index])).toEqual({ not_found: 4 });
    expect([await board(other), (await other.staff.get('/orders')).items]).toEqual([[], []]);
    expect((await seen()).status).toBe('placed');
  });
});

describe('cancelling', () => {
  test('the customer and the store cancelling together refund once', async () => {
    const { place, user, order, cancel } = await placeOrder();
    expect(await race(10, (index) => (index % 2 ? cancel() : refuseOrder(place, order)))).toEqual({ ok: 10 });
    await expectRefundedOnce(user);
    expect((await user.get('/notices')).items).toMatchObject([
      {
        type: 'order_status',
        title: 'Order cancelled',
        body: expect.stringContaining('₦3,500.00 to your wallet'),
      },
    ]);
  });

  test('a stale kitchen screen cannot accept an order that is being cancelled', async () => {
    const { place, user, order, seen } = await placeOrder();
    const cancelling = (tx) => progress.cancelAsCustomer(tx, user.id, order.id);
    expect(await behind(server, cancelling, () => outcome(moveOrder(place, order, 'accepted')))).toBe(
      'conflict',
    );
    expect((await seen()).status).toBe('cancelled');
    await expectRefundedOnce(user);
  });

  test('the customer cannot cancel an order that is being accepted', async () => {
    const { place, user, order, cancel } = await placeOrder();
    const accepting = (tx) => progress.moveOrder(tx, place.storeId, order.id, 'accepted');
    expect(await behind(server, accepting, () => outcome(cancel()))).toBe('conflict');
    expect(await user.balance()).toBe(naira(96_500));
  });

  test('the store can cancel a dispatched order, and the customer hears why', async () => {
    const { place, user, order, seen } = await placeOrder();
    await moveOrder(place, order, 'dispatched');
    expect(await outcome(refuseOrder(place, order, ' '))).toBe('invalid_request');
    await refuseOrder(place, order, 'The road is flooded');

    expect(await seen()).toMatchObject({
      status: 'cancelled',
      cancellation: { detail: 'The road is flooded' },
    });
    expect((await newsFor(user))[0].body).toBe(
      'Refunded ₦3,500.00 to your wallet. Mama Tobi: The road is flooded',
    );
    await expectRefundedOnce(user);
  });

  test('a delivered order is cancelled only by reversing its payment', async () => {
    const { place, user, order, seen } = await placeOrder();
    await moveOrder(place, order, 'delivered');
    expect(await outcome(refuseOrder(place, order))).toBe('conflict');
    await transact(server.ctx, (tx) => reverse(tx, order.id, 'Reversed', 'It never came.'));
    expect((await seen()).status).toBe('cancelled');
    await expectRefundedOnce(user);
  });

  test('after 15 minutes an order cancels itself, unless it was accepted', async () => {
    const [taken, ignored] = [await placeOrder(), await placeOrder()];
    await server.advance(14 * MINUTE_MS);
    await moveOrder(taken.place, taken.order, 'accepted');
    expect((await ignored.seen()).status).toBe('placed');
    await server.advance(MINUTE_MS);

    expect((await taken.seen()).status).toBe('accepted');
    expect((await ignored.seen()).cancellation.title).toBe('Not accepted in time');
    await expectRefundedOnce(ignored.user);
  });

  test('an overdue order cannot be accepted ahead of the sweep', async () => {
    const { place, order } = await placeOrder();
    const placedAt = addMs(server.clock.now(), -15 * MINUTE_MS);
    await server.db.updateTable('foodOrders').set({ placedAt }).where('id', '=', order.id).execute();
    expect(await outcome(moveOrder(place, order, 'accepted'))).toBe('conflict');
  });

  test('ordering ₦100,000, redeeming its points and cancelling leaves the wallet where it began', async () => {
    const [place, user] = [await makeRestaurant(server), await server.user({ balanceKobo: START_KOBO })];
    await editItem(place, place.jollof, { priceKobo: naira(99_500) });
    const order = await user.pay(foodRequest(place));
    await user.post('/redemptions', { points: 1000, id: crypto.randomUUID() });
    expect(await user.balance()).toBe(naira(1000));
    await user.post(`/orders/${order.id}/cancel`);
    await expectRefundedOnce(user);
  });
});

test('cancelling an order that was paid out takes an admin, and the debt stops no later refusal', async () => {
  const { place, user, order, seen } = await placeOrder();
  const admin = await server.user({ admin: true });
  await moveOrder(place, order, 'accepted');
  await server.advance(DAY_MS);
  const payout = { amountKobo: naira(3000), bankReference: 'NIP1', reason: 'Daily payout' };
  await admin.post(`/admin/stores/${place.storeId}/payouts`, payout);

  expect(await outcome(refuseOrder(place, order))).toBe('insufficient_funds');
  expect((await seen()).status).toBe('accepted');
  await admin.post(`/admin/payments/${order.id}/reverse`, { reason: 'Never delivered' });
  await expectRefundedOnce(user);
  expect(await outcome(refuseOrder(place, await user.pay(foodRequest(place))))).toBe('ok');
});
