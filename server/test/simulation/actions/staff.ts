import { randomUUID } from 'node:crypto';
import { moveOrder, refuseOrder } from '../../support/food.ts';
import { anyOf } from '../network.ts';
import { WAYS_TO_PAY } from './payments.ts';

const reason = 'The customer rang support';

export async function reverse(world, dice, { paymentId }) {
  world.note('asked to undo', paymentId);
  const admin = dice.pick(world.admins);
  const { status, totalKobo } = await admin.post(`/admin/payments/${paymentId}/reverse`, { reason });
  world.note('paid', paymentId, status, totalKobo);
}

/** Two admins each pay out all that is payable. A store's rounds take turns, so that each can be judged. */
async function payOut(world, dice) {
  const store = dice.pick([
    ...world.cinemas,
    ...world.organisers,
    ...world.restaurants,
    world.charity,
    world.shop,
  ]);
  const { items } = await world.admins[0].get('/admin/store-balances?payable=true');
  const amountKobo = items.find(({ id }) => id === store.storeId)?.payableKobo;
  if (!amountKobo || store.isBeingPaid) return null;

  const round = randomUUID();
  world.note('asked to pay out', round);
  store.isBeingPaid = true;
  return anyOf(world.admins.length, async (index) => {
    const transfer = { amountKobo, bankReference: randomUUID(), reason: 'The weekly payout' };
    const { id } = await world.admins[index].post(`/admin/stores/${store.storeId}/payouts`, transfer);
    world.note('paid out', id, round, amountKobo);
    return true;
  }).finally(() => (store.isBeingPaid = false));
}

export const staffActions = [
  { name: 'pay a store out', weight: 3, run: payOut },
  {
    name: 'refund a sale as its store',
    weight: 2,
    on: ['tickets', 'sale'],
    ends: true,
    async run(world, _dice, { store, paymentId }) {
      world.note('asked to undo', paymentId);
      await store.owner.post(`/stores/${store.storeId}/sales/${paymentId}/refund`, { reason });
      world.note('paid', paymentId, 'reversed');
    },
  },
  {
    name: 'move an order through the kitchen',
    weight: 7,
    on: ['order'],
    async run(world, dice, { store, paymentId }) {
      const status = dice.pick(['accepted', 'accepted', 'preparing', 'dispatched', 'delivered']);
      await moveOrder(store, { id: paymentId }, status);
      world.note('order moved', paymentId, status);
    },
  },
  {
    name: 'cancel an order as its store',
    weight: 1,
    on: ['order'],
    ends: true,
    async run(world, _dice, { store, paymentId }) {
      world.note('asked to undo', paymentId);
      await refuseOrder(store, { id: paymentId });
      world.note('order moved', paymentId, 'cancelled');
    },
  },
  {
    name: 'reverse a payment',
    weight: 4,
    on: ['payment', 'tickets', 'waiting', 'order', 'held', 'sale'],
    ends: true,
    run: reverse,
  },
  { name: 'settle a pending payment by hand', weight: 3, on: ['pending'], ends: true, run: reverse },
  {
    name: 'ask a provider again',
    weight: 5,
    on: ['pending', 'payment'],
    run: (world, dice, { paymentId }) =>
      dice.pick(world.admins).post(`/admin/payments/${paymentId}/ask-again`, { reason }),
  },
  {
    name: 'change a fee',
    weight: 2,
    run(world, dice) {
      const feeKobo = dice.pick([0, dice.kobo(1, 100)]);
      const service = { id: dice.pick(WAYS_TO_PAY).kind, feeKobo, switchedOff: false };
      return dice.pick(world.admins).patch('/admin/services', { ...service, reason: 'Costs have changed' });
    },
  },
];
