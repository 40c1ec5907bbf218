import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startDev } from '../dev/start-dev.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race, signedIn } from './support/client.ts';
import { testServer } from './support/server.ts';

const POOL_SIZE = 4;
const FUNDING = { kind: 'fund', amountKobo: naira(5000) };

const server = await testServer({ poolSize: POOL_SIZE });

const fund = (user) => user.pay(FUNDING, user.card);
const statusOf = async (user, { id }) => (await user.get(`/payments/${id}`)).status;
const undo = ({ id }) => transact(server.ctx, (tx) => reverse(tx, id, 'Reversed', 'The customer asked.'));
const chargesFor = ({ id }) =>
  server.records.selectFrom('acts').select(['calls', 'amountKobo']).where('reference', '^@', id).execute();
const ONE_CHARGE = [{ calls: 1, amountKobo: naira(5000) }];

/** Holds back the gateway's answers to the calls that `held` picks, until `release`. */
function holdAnswers(method, held = (..._call) => true) {
  const answer = server.gateway[method];
  const stalled = { calls: 0 };
  const released = new Promise((resolve) => (stalled.release = resolve));
  server.gateway[method] = async (...call) => {
    if (held(...call)) {
      stalled.calls++;
      await released;
    }
    return answer(...call);
  };
  onTestFinished(() => {
    server.gateway[method] = answer;
    stalled.release();
  });
  return stalled;
}

test('one payment confirmed 20 times at once, and again later, charges the card once', async () => {
  const user = await server.user();
  const quote = await user.post('/payments', FUNDING);
  const confirm = () => user.confirm(quote, user.card);
  expect(await race(20, confirm, ({ id }) => id)).toEqual({ [quote.id]: 20 });

  await server.advance(2 * DAY_MS);
  expect((await confirm()).timeline.map(({ step }) => step)).toEqual(['charging', 'charged', 'delivered']);
  expect([await chargesFor(quote), await user.balance()]).toEqual([ONE_CHARGE, naira(5000)]);
});

test('a declined card is a failed payment that moves nothing and is not tried again', async () => {
  const user = await server.user();
  await server.setGateway({ charge: 'fail' });
  const payment = await fund(user);
  expect(payment.timeline.at(-1).detail).toContain('No money left your card');

  await server.setGateway({ charge: 'succeed' });
  expect(await user.confirm(payment, user.card)).toMatchObject({ status: 'failed' });
  expect([await chargesFor(payment), await user.balance()]).toEqual([ONE_CHARGE, 0]);
});

test('a charge whose reply is lost is pending, then succeeds with a notice and no second charge', async () => {
  const user = await server.user();
  await server.setGateway({ charge: 'lose_reply' });
  const payment = await fund(user);
  expect(payment.status).toBe('pending');

  await server.advance(MINUTE_MS);
  expect([await chargesFor(payment), await user.balance()]).toEqual([ONE_CHARGE, naira(5000)]);
  expect((await user.get('/notices')).items).toMatchObject([{ type: 'payment_settled' }]);
});

test('"never seen" repeats the call under its reference, even once the card is deleted', async () => {
  const user = await server.user();
  const charge = vi.spyOn(server.gateway, 'charge');
  await server.setGateway({ charge: 'arrive_late', delayMs: HOUR_MS });
  const payment = await fund(user);
  await user.delete(`/cards/${user.cardId}`);
  await server.advance(MINUTE_MS);
  expect([await statusOf(user, payment), await user.balance()]).toEqual(['pending', 0]);
  expect(charge.mock.calls[1]).toEqual(charge.mock.calls[0]);

  await server.advance(HOUR_MS);
  expect([await statusOf(user, payment), await user.balance()]).toEqual(['success', naira(5000)]);
});

test('a stalled provider gives "pending", and more such payments than connections slow nobody else', async () => {
  const [user, other] = [await server.user(), await server.user()];
  const count = 3 * POOL_SIZE;
  const provider = holdAnswers('charge', (_card, amountKobo) => amountKobo === naira(5000));
  const answers = race(
    count,
    () => fund(user),
    ({ status }) => status,
  );
  await expect.poll(() => provider.calls).toBe(count);

  const quick = other.pay({ kind: 'fund', amountKobo: naira(100) }, other.card);
  expect(await Promise.race([answers, quick])).toMatchObject({ status: 'success' });
  expect(await answers).toEqual({ pending: count });

  provider.release();
  await server.advance(MINUTE_MS);
  expect(await user.balance()).toBe(count * naira(5000));
});

test('recovering one payment does not wait for a stalled question about another', async () => {
  const user = await server.user();
  await server.setGateway({ charge: 'arrive_late', delayMs: HOUR_MS });
  const stuck = await fund(user);
  const provider = holdAnswers('status', (reference) => reference.startsWith(stuck.id));
  const gaveUp = vi.spyOn(server.ctx.log, 'warn');
  await server.clock.advance(HOUR_MS);
  await expect.poll(() => provider.calls).toBeGreaterThan(0);

  await server.setGateway({ charge: 'lose_reply' });
  const payment = await fund(user);
  await server.clock.advance(2 * SECOND_MS);
  await expect.poll(() => statusOf(user, payment)).toBe('success');
  expect(gaveUp.mock.calls.map(([error]) => error.name)).not.toContain('TimeoutError');

  provider.release();
  await expect.poll(user.balance).toBe(naira(10_000));
});

test('two questions that hear of one charge together credit it once', async () => {
  const user = await server.user();
  const provider = holdAnswers('charge');
  const paying = fund(user);
  await expect.poll(() => provider.calls).toBe(1);
  await server.clock.advance(MINUTE_MS);
  await expect.poll(() => provider.calls).toBe(2);

  provider.release();
  const [{ id }] = await Promise.all([paying, server.advance(0)]);
  const { timeline } = await user.get(`/payments/${id}`);
  expect(timeline.map(({ step }) => step)).toEqual(['charging', 'asked_again', 'charged', 'delivered']);
  expect(await user.balance()).toBe(naira(5000));
});

test('a server that is stopped first answers the payment under way', async () => {
  const other = await startDev({ databaseUrl: server.databaseUrl, poolSize: POOL_SIZE });
  let stopping = Promise.resolve();
  vi.spyOn(other.gateway, 'charge').mockImplementation((...call) => {
    stopping = other.stop();
    return server.gateway.charge(...call);
  });
  expect(await fund(signedIn(other.url, await server.user()))).toMatchObject({ status: 'success' });
  await stopping;
});

test('giving up on a pending charge moves nothing, and its late success goes to the wallet', async () => {
  const user = await server.user();
  await server.setGateway({ charge: 'arrive_late', delayMs: HOUR_MS });
  const payment = await fund(user);
  expect([(await undo(payment)).status, await user.balance()]).toEqual(['failed', 0]);
  await server.advance(HOUR_MS);
  expect(await user.balance()).toBe(naira(5000));
});

test('a funding reversed several times at once is debited once', async () => {
  const user = await server.user({ balanceKobo: naira(20_000) });
  const payment = await fund(user);
  expect(
    await race(
      4,
      () => undo(payment),
      ({ status }) => status,
    ),
  ).toEqual({ reversed: 4 });
  expect(await user.balance()).toBe(naira(20_000));
});

test('a quote lasts ten minutes', async () => {
  const user = await server.user();
  const [prompt, late] = [await user.post('/payments', FUNDING), await user.post('/payments', FUNDING)];
  await server.advance(9 * MINUTE_MS);
  expect(await outcome(user.confirm(prompt, user.card))).toBe('ok');
  await server.advance(MINUTE_MS);
  expect(await outcome(user.confirm(late, user.card))).toBe('quote_expired');
  expect([await statusOf(user, late), await chargesFor(late)]).toEqual(['quoted', []]);
});

test('a new fee refuses the old quote, and is charged on top in the next', async () => {
  const user = await server.user();
  const quote = await user.post('/payments', FUNDING);
  await server.db
    .insertInto('services')
    .values({ kind: 'fund', feeKobo: naira(50) })
    .execute();
  onTestFinished(() => server.db.deleteFrom('services').execute());

  await expect(user.confirm(quote, user.card)).rejects.toMatchObject({
    code: 'price_changed',
    detail: 'The price changed from ₦5,000.00 to ₦5,050.00. Nothing was charged.',
  });
  expect(await chargesFor(await fund(user))).toEqual([{ calls: 1, amountKobo: naira(5050) }]);
  expect(await user.balance()).toBe(naira(5000));
});

test('a quote cannot be paid by another customer, with their card, or from a source it does not offer', async () => {
  const [user, other] = [await server.user({ balanceKobo: naira(5000) }), await server.user()];
  const quote = await user.post('/payments', FUNDING);
  expect(await outcome(statusOf(other, quote))).toBe('not_found');
  expect(await outcome(other.confirm(quote, other.card))).toBe('not_found');
  expect(await outcome(user.confirm(quote, other.card))).toBe('not_found');
  expect(await outcome(user.confirm(quote, { type: 'wallet' }))).toBe('invalid_request');
  expect([await statusOf(user, quote), await chargesFor(quote)]).toEqual(['quoted', []]);
});
