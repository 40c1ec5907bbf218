import { naira } from '@faaji/contract/money';
import { fakeResult } from '../../../dev/gateway/lottery.ts';
import { foodRequest } from '../../support/food.ts';
import { SEATS } from '../town.ts';
import { showOnSale } from './shows.ts';

/** Anyone but `customer`: now and then, a number with no account. */
export function someoneElse(world, dice, customer) {
  if (dice.chance(0.4)) return { phone: dice.pick(world.strangers), isStranger: true };
  return dice.pick(world.customers.filter((other) => other !== customer));
}

/**
 * For each kind of payment, the `request` that a customer might make.
 * One that `leaves` something to act on is remembered as that, with its other fields.
 */
export const ORDERS = {
  fund: (_world, dice) => ({ request: { amountKobo: dice.kobo(5000, 90_000) } }),

  airtime: (_world, dice) => ({
    request: { phone: '08031234567', amountKobo: naira(dice.between(50, 3000)) },
  }),

  data: () => ({ request: { phone: '08031234567', planCode: 'mtn-1gb-1d' } }),

  bill: (_world, dice) => ({
    request: {
      accountNumber: '45012345678',
      ...dice.pick([
        { billerCode: 'imole-prepaid', amountKobo: dice.kobo(500, 6000) },
        { billerCode: 'imole-postpaid', amountKobo: dice.kobo(500, 6000) },
        { billerCode: 'kiakia', planCode: '7gb' },
      ]),
    },
  }),

  donate: ({ charity }, dice) => ({
    request: { storeId: charity.storeId, amountKobo: dice.kobo(100, 5000) },
    leaves: 'sale',
    store: charity,
  }),

  instore: ({ shop }, dice) => ({
    request: { storeCode: shop.code, amountKobo: dice.kobo(100, 9000) },
    leaves: 'sale',
    store: shop,
  }),

  send(world, dice, customer) {
    const { phone, isStranger } = someoneElse(world, dice, customer);
    return { request: { phone, amountKobo: dice.kobo(1, 5000) }, leaves: isStranger && 'held', phone };
  },

  food(world, dice) {
    const store = dice.pick(world.restaurants);
    return { request: foodRequest(store), leaves: 'order', store };
  },

  async movie(world, dice, customer) {
    const show = await showOnSale(world, dice, 'movie');
    const seats = [...new Set([dice.pick(SEATS), dice.pick(SEATS)])].slice(0, dice.between(1, 2));
    const hold = await customer.post('/holds', { showtimeId: show.id, seats }).catch((error) => {
      if (error.code === 'not_on_sale') world.forget('movie', show);
      throw error;
    });
    return { request: { holdId: hold.id }, leaves: 'tickets', store: show.store };
  },

  async event(world, dice) {
    const show = await showOnSale(world, dice, 'event');
    const onRefusal = () => world.forget('event', show);
    return {
      request: { tierId: show.tierId, quantity: dice.between(1, 3) },
      leaves: 'tickets',
      store: show.store,
      onRefusal,
    };
  },

  async lottery(_world, dice, customer) {
    const { next } = await customer.get('/lottery');
    if (!next) return undefined;
    const guess = [dice.between(1, 45), dice.between(46, 90)];
    const entries = dice.chance(0.4) ? [guess, fakeResult(next.closesAt).slice(0, 2)] : [guess];
    return { request: { drawId: next.id, entries } };
  },
};
