import { naira } from '@faaji/contract/money';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { describe, expect, test, vi } from 'vitest';
import { startPayment } from '../src/core/checkout/confirm.ts';
import { askProvider } from '../src/core/checkout/gateway.ts';
import { lockPayment } from '../src/core/checkout/payments.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { settle } from '../src/core/checkout/settle.ts';
import { transact } from '../src/platform/scope.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';

const OPENING = naira(2000);
const PRICE = naira(500);
const AIRTIME = { kind: 'airtime', phone: '08031234567', amountKobo: PRICE };
const SOURCES = ['wallet', 'card'];

const server = await testServer();

/** A new customer's quote, with the two states that it may end in. */
async function purchase(from) {
  const user = await server.user({ balanceKobo: OPENING });
  const source = from === 'card' ? user.card : { type: 'wallet' };
  const { id } = await user.post('/payments', AIRTIME);
  const afterPaying = from === 'card' ? OPENING : OPENING - PRICE;
  const charges = from === 'card' ? 1 : 0;

  async function state() {
    const acts = await server.records.selectFrom('acts').selectAll().where('reference', '^@', id).execute();
    const calls = (type) => acts.filter((act) => act.type === type).reduce((sum, act) => sum + act.calls, 0);
    const { status } = await user.get(`/payments/${id}`);
    return { status, ...(await user.get('/wallet')), charges: calls('charge'), vends: calls('airtime') };
  }

  /** Takes the money and does no more, as a server does that dies just then. */
  async function takeMoneyOnly() {
    const started = await transact(server.ctx, (tx) => startPayment(tx, { id, userId: user.id }, source));
    if (started.awaiting === 'vend') return started;
    const charge = await askProvider(server.ctx, started);
    return transact(server.ctx, async (tx) => settle(tx, await lockPayment(tx, id), charge));
  }

  return {
    state,
    takeMoneyOnly,
    confirm: () => user.confirm({ id }, source),
    undo: () => transact(server.ctx, (tx) => reverse(tx, id, 'Reversed', 'The customer asked.')),
    steps: async () => (await user.get(`/payments/${id}`)).timeline.map(({ step }) => step),
    notices: async () => (await user.get('/notices')).items.map(({ type }) => type),
    delivered: { status: 'success', balanceKobo: afterPaying, points: 5, charges, vends: 1 },
    refunded: { status: 'reversed', balanceKobo: afterPaying + PRICE, points: 0, charges, vends: 1 },
  };
}

describe.each(SOURCES)('a vend paid by %s', (from) => {
  test('confirmed 20 times at once, and again later, is paid for and vended once', async () => {
    const bought = await purchase(from);
    expect(await race(20, bought.confirm)).toEqual({ ok: 20 });
    await server.advance(HOUR_MS);
    await bought.confirm();
    expect(await bought.state()).toEqual(bought.delivered);
  });

  test('that the provider fails is refunded to the wallet in the same call', async () => {
    const bought = await purchase(from);
    await server.setGateway({ vend: 'fail' });
    expect((await bought.confirm()).status).toBe('reversed');
    expect(await bought.state()).toEqual(bought.refunded);
    expect((await bought.steps()).slice(-2)).toEqual(['failed', 'refunded']);
  });

  test('whose reply is lost is pending, then succeeds with a notice and no second vend', async () => {
    const bought = await purchase(from);
    await server.setGateway({ vend: 'lose_reply' });
    expect((await bought.confirm()).status).toBe('pending');
    await server.advance(MINUTE_MS);
    expect([await bought.state(), await bought.notices()]).toEqual([bought.delivered, ['payment_settled']]);
  });

  test('that is "never seen" is repeated under one reference, and not refunded before it lands', async () => {
    const bought = await purchase(from);
    const vend = vi.spyOn(server.gateway, 'vend');
    await server.setGateway({ vend: 'arrive_late', delayMs: HOUR_MS });
    await bought.confirm();
    await server.advance(MINUTE_MS);
    expect((await bought.state()).status).toBe('pending');
    expect(vend.mock.calls.length).toBeGreaterThan(1);

    await server.advance(HOUR_MS);
    await expect.poll(bought.state).toEqual({ ...bought.delivered, vends: expect.any(Number) });
    expect(new Set(vend.mock.calls.map(String)).size).toBe(1);
  });

  test.each([
    ['succeed', 'delivered'],
    ['fail', 'refunded'],
  ])('whose server dies after taking the money, with the provider set to %s, ends %s', async (vend, end) => {
    const bought = await purchase(from);
    await server.setGateway({ vend });
    await bought.takeMoneyOnly();
    await server.advance(MINUTE_MS);
    expect(await bought.state()).toEqual(bought[end]);
  });

  test('whose server dies after the vend is neither vended again nor refunded', async () => {
    const bought = await purchase(from);
    await askProvider(server.ctx, await bought.takeMoneyOnly());
    await server.setGateway({ vend: 'fail' });
    await server.advance(MINUTE_MS);
    expect(await bought.state()).toEqual(bought.delivered);
  });

  test('reversed by hand while pending, then delivered late, is not debited again', async () => {
    const bought = await purchase(from);
    await server.setGateway({ vend: 'arrive_late', delayMs: HOUR_MS });
    await bought.confirm();
    await bought.undo();
    await server.advance(2 * HOUR_MS);
    await expect.poll(bought.steps).toContain('delivered_late');
    expect(await bought.state()).toEqual({ ...bought.refunded, vends: expect.any(Number) });
  });

  test('reversed twice while its provider reports failure is refunded once', async () => {
    const bought = await purchase(from);
    let reversals = Promise.resolve({});
    vi.spyOn(server.gateway, 'vend').mockImplementation(() => {
      reversals = race(2, bought.undo, ({ status }) => status);
      return Promise.resolve({ ref: 'refused', status: 'failed' });
    });
    expect([(await bought.confirm()).status, await reversals]).toEqual(['reversed', { reversed: 2 }]);
    expect(await bought.state()).toEqual({ ...bought.refunded, vends: 0 });
    expect((await bought.steps()).filter((step) => step === 'refunded')).toHaveLength(1);
  });
});

test('a vend that stalls is answered "pending" from either source, and succeeds when the provider does', async () => {
  const both = await Promise.all(SOURCES.map(purchase));
  await server.setGateway({ vend: 'delay', delayMs: 40 * SECOND_MS });
  const answers = await Promise.all(both.map((bought) => bought.confirm()));
  expect(answers.map(({ status }) => status)).toEqual(['pending', 'pending']);

  await server.advance(MINUTE_MS);
  for (const bought of both) await expect.poll(bought.state).toEqual(bought.delivered);
});
