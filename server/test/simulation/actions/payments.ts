import { checkoutEndpoints } from '@faaji/contract/api';
import { naira } from '@faaji/contract/money';
import { kinds } from '../../../src/modules.ts';
import { anyOf, isRefusal, unlessRefused } from '../network.ts';
import { ORDERS } from './orders.ts';

const WALLET = { type: 'wallet' };

/** Every kind in the contract, with each source that can pay for it. */
export const WAYS_TO_PAY = checkoutEndpoints['POST /payments'].body.options.flatMap(({ shape }) => {
  const kind = shape.kind.value;
  if (!ORDERS[kind]) throw new Error(`Add the "${kind}" kind of payment to the simulation's ORDERS`);
  return kinds[kind].sources.map((source) => ({ kind, source }));
});

/** Confirms one quote from each of `sources` at once, and notes all that its customer hears. */
async function confirm(world, customer, { id, totalKobo }, sources) {
  const results = await Promise.allSettled(
    sources.map((source) => customer.post(`/payments/${id}/confirm`, { pin: customer.pin, source })),
  );
  const answers = results.flatMap(({ value }) => value ?? []);
  const errors = results.flatMap(({ reason }) => reason ?? []);
  errors.forEach(unlessRefused);
  for (const { status } of answers) world.note('paid', id, status, totalKobo);
  if (answers.length > 0) return answers[0];
  if (!errors.some(({ inDoubt }) => inDoubt)) world.note('refused', id, errors[0].code);
  throw errors[0];
}

async function pay(world, customer, { request, leaves, onRefusal, ...about }, sources = [WALLET]) {
  const quote = await customer.post('/payments', request).catch((error) => {
    if (isRefusal(error)) onRefusal?.();
    throw error;
  });
  const subject = { ...about, paymentId: quote.id, customer };
  // Remembered first, so that an admin may get to it while its provider is being asked.
  world.remember('payment', subject);
  const { status } = await confirm(world, customer, quote, sources);
  if (status === 'pending') world.remember('pending', subject);
  if (status === 'success' && leaves) world.remember(leaves, subject);
  return status === 'success';
}

export async function buy(world, dice, kind, source) {
  const customer = dice.pick(world.customers);
  const order = await ORDERS[kind](world, dice, customer);
  if (!order) return null;
  const first = source === 'card' ? customer.card : WALLET;
  const taps = Array(dice.chance(0.15) ? 3 : 1).fill(first);
  return pay(world, customer, { ...order, request: { kind, ...order.request } }, taps);
}

export const paymentActions = [
  ...WAYS_TO_PAY.map(({ kind, source }) => ({
    name: `pay for ${kind} by ${source}`,
    weight: ['fund', 'send', 'movie', 'event'].includes(kind) ? 6 : 3,
    run: (world, dice) => buy(world, dice, kind, source),
  })),
  {
    name: 'pay one quote by wallet and by card at once',
    weight: 2,
    run(world, dice) {
      const customer = dice.pick(world.customers);
      const request = { kind: 'airtime', ...ORDERS.airtime(world, dice).request };
      return pay(world, customer, { request }, [WALLET, customer.card]);
    },
  },
  {
    name: 'spend the same money three times',
    weight: 1,
    async run(world, dice) {
      const customer = dice.pick(world.customers);
      const { balanceKobo } = await customer.get('/wallet');
      const amountKobo = Math.min(naira(500_000), Math.ceil(balanceKobo * 0.6) + naira(100));
      const request = { kind: 'instore', storeCode: world.shop.code, amountKobo };
      const paid = await anyOf(3, () => pay(world, customer, { request }));
      world.note('saw balance', customer.id, null, (await customer.get('/wallet')).balanceKobo);
      return paid;
    },
  },
  {
    name: 'send past the daily limit',
    weight: 2,
    run(world, dice) {
      const sender = dice.pick(world.tycoons);
      const others = world.tycoons.filter((other) => other !== sender);
      const request = () => ({ kind: 'send', phone: dice.pick(others).phone, amountKobo: naira(110_000) });
      return anyOf(3, () => pay(world, sender, { request: request() }));
    },
  },
  {
    name: 'rush for the last tickets',
    weight: 1,
    run: (world, dice) => anyOf(3, () => buy(world, dice, 'event', dice.pick(['wallet', 'card']))),
  },
  {
    name: 'confirm a payment again',
    weight: 4,
    on: ['payment', 'pending'],
    async run(world, _dice, { customer, paymentId }) {
      const payment = await customer.get(`/payments/${paymentId}`);
      return payment.status === 'quoted' ? null : confirm(world, customer, payment, [WALLET]);
    },
  },
];
