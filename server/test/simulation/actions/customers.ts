import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import { devControls } from '../../support/client.ts';
import { anyOf } from '../network.ts';

/** The code is in the memory of the server that sent it, so a sign-in that is cut short is just given up. */
async function signIn(world, url, phone) {
  const { anyone, textsTo } = devControls(url);
  try {
    await anyone.post('/auth/codes', { phone });
    const code = (await textsTo(phone)).join('\n').match(/^\d{6}/m)[0];
    return await anyone.post('/auth/sessions', { phone, code });
  } catch (error) {
    if (error.status === 500) world.note('complaint', null, error.message);
    return false;
  }
}

export const customerActions = [
  {
    name: 'redeem points',
    weight: 6,
    async run(world, dice) {
      const customer = dice.pick(world.customers);
      const points = Math.floor((await customer.get('/wallet')).points / 100) * 100;
      if (points === 0) return null;
      async function redeem(id) {
        await customer.post('/redemptions', { id, points });
        world.note('redeemed', id, null, naira(points));
        return true;
      }
      const ids = [randomUUID(), randomUUID()];
      return anyOf(2, () => redeem(dice.pick(ids)));
    },
  },
  {
    name: 'set up an auto-recharge',
    weight: 3,
    async run(world, dice) {
      const customer = dice.pick(world.customers);
      const { id } = await customer.post('/airtime-rules', {
        phone: '08051234567',
        amountKobo: naira(dice.between(100, 5000)),
        frequency: dice.pick(['daily', 'weekly', 'monthly']),
        startsAt: addMs(world.now(), dice.between(1, 20) * MINUTE_MS),
        pin: customer.pin,
      });
      const replaced = customer.ruleId;
      customer.ruleId = id;
      if (replaced) await customer.delete(`/airtime-rules/${replaced}`);
    },
  },
  {
    name: 'take held money back',
    weight: 2,
    on: ['held'],
    ends: true,
    async run(world, _dice, { customer, paymentId }) {
      world.note('asked to undo', paymentId);
      const { status, totalKobo } = await customer.post(`/transfers/${paymentId}/take-back`);
      world.note('paid', paymentId, status, totalKobo);
    },
  },
  {
    name: 'sign up to claim what is waiting',
    weight: 3,
    on: ['held', 'waiting'],
    run(world, dice, { phone }) {
      if (!world.strangers.includes(phone)) return null;
      world.strangers = [...world.strangers.filter((other) => other !== phone), world.newStranger()];
      return signIn(world, dice.pick(world.urls()), phone);
    },
  },
  {
    name: 'cancel an order as its customer',
    weight: 1,
    on: ['order'],
    ends: true,
    async run(world, _dice, { customer, paymentId }) {
      world.note('asked to undo', paymentId);
      await customer.post(`/orders/${paymentId}/cancel`);
      world.note('order moved', paymentId, 'cancelled');
    },
  },
];
