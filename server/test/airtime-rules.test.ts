import { LIMITS } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { afterEach, expect, test, vi } from 'vitest';
import { createRule } from '../src/features/airtime/rules.ts';
import { runRule } from '../src/features/airtime/runs.ts';
import { runDueRules } from '../src/features/airtime/sweep.ts';
import { Refusal } from '../src/platform/errors.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { lockWaiters } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
afterEach(() => server.db.deleteFrom('airtimeRules').execute());

const customer = (amount = 5000) => server.user({ balanceKobo: naira(amount) });
const daily = (changes = {}) => ({
  phone: '+2348031234567',
  amountKobo: naira(500),
  frequency: 'daily',
  startsAt: addMs(server.clock.now(), HOUR_MS),
  ...changes,
});
const create = (user, changes = {}) => user.post('/airtime-rules', daily({ pin: user.pin, ...changes }));
const createDirectly = (user, terms) => transact(server.ctx, (tx) => createRule(tx, user.id, terms));
const edit = (user, rule, changes = {}) =>
  user.put(`/airtime-rules/${rule.id}`, { ...rule, pin: user.pin, ...changes });
const pause = (user, rule) => user.post(`/airtime-rules/${rule.id}/pause`);
const resume = (user, rule, pin = user.pin) => user.post(`/airtime-rules/${rule.id}/resume`, { pin });
const read = (user, rule) => user.get(`/airtime-rules/${rule.id}`);
const runs = async (user, rule) =>
  (await user.get(`/airtime-rules/${rule.id}/runs`)).items.map(({ status }) => status);
const notices = async (user) => (await user.get('/notices')).items;
const fund = (user, amount) => user.pay({ kind: 'fund', amountKobo: naira(amount) }, user.card);
const day = (rule, days) => addMs(rule.startsAt, days * DAY_MS).toISOString();

test('a rule runs from its start, and once after three days of downtime', async () => {
  const user = await customer();
  const rule = await create(user);
  expect(rule).toMatchObject({ status: 'active', network: 'MTN', nextRunAt: rule.startsAt });
  await server.advance(30 * MINUTE_MS);
  expect(await runs(user, rule)).toEqual([]);

  await server.advance(HOUR_MS);
  await server.advance(3 * DAY_MS);
  expect(await runs(user, rule)).toEqual(['success', 'success']);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(4000), points: 10 });
  expect((await user.get('/airtime-rules')).items).toEqual([{ ...rule, nextRunAt: day(rule, 4) }]);
});

test('a request repeated at once, or after its first run, makes no second rule', async () => {
  const user = await customer();
  const terms = daily();
  const tally = await race(8, () => createDirectly(user, terms), String);
  await server.advance(HOUR_MS);
  expect(tally).toEqual({ [(await create(user, terms)).id]: 8 });
  await server.advance(MINUTE_MS);
  expect(await user.balance()).toBe(naira(4500));
});

test('servers that see one due rule run it once, and the database refuses a second run', async () => {
  const user = await customer();
  const rule = await create(user);
  const stale = await server.db.selectFrom('airtimeRules').selectAll().executeTakeFirstOrThrow();
  await server.clock.advance(HOUR_MS);
  await Promise.all([runDueRules.run(server.ctx), runDueRules.run(server.ctx), server.advance(0)]);

  await expect(transact(server.ctx, (tx) => runRule(tx, stale))).rejects.toThrow('one_run_per_due_time');
  expect([await runs(user, rule), await user.balance()]).toEqual([['success'], naira(4500)]);
});

test('a rule that finds the wallet short fails, rests, and tries once after each funding', async () => {
  const user = await customer(0);
  const rule = await create(user);
  await server.advance(HOUR_MS);
  await server.advance(2 * DAY_MS);
  expect(await read(user, rule)).toMatchObject({ status: 'failed', nextRunAt: null });
  expect(await notices(user)).toMatchObject([
    { type: 'autorecharge_failed', link: `/airtime/rules/${rule.id}` },
  ]);

  await fund(user, 100);
  await server.advance(DAY_MS);
  await server.advance(DAY_MS);
  expect([await runs(user, rule), (await notices(user)).length]).toEqual([['failed', 'failed'], 2]);

  await fund(user, 1000);
  await server.advance(HOUR_MS);
  expect(await read(user, rule)).toMatchObject({ status: 'failed', nextRunAt: day(rule, 5) });
  await server.advance(DAY_MS);
  expect([await read(user, rule), await user.balance()]).toEqual([
    { ...rule, nextRunAt: day(rule, 6) },
    naira(600),
  ]);
});

test('a funding that lands while a run is failing still earns the retry', async () => {
  const user = await customer(0);
  const rule = await create(user);
  const landedOrWaiting = async () => (await user.balance()) > 0 || (await lockWaiters(server)) > 0;
  let funding = Promise.resolve();
  await transact(server.ctx, async (tx) => {
    await runRule(tx, await tx.db.selectFrom('airtimeRules').selectAll().executeTakeFirstOrThrow());
    funding = fund(user, 1000);
    await expect.poll(landedOrWaiting).toBe(true);
  });
  await funding;
  expect(await read(user, rule)).toMatchObject({ status: 'failed', nextRunAt: rule.startsAt });
});

test('any refusal by the checkout fails the run, in its own words', async () => {
  const user = await customer();
  const rule = await create(user);
  vi.spyOn(server.ctx.kinds.airtime, 'price').mockRejectedValue(new Refusal('forbidden', 'Not today.'));
  await server.advance(HOUR_MS);
  expect(await read(user, rule)).toMatchObject({ status: 'failed', failure: 'Not today.' });
  expect((await notices(user))[0].body).toBe('0803 123 4567 did not get its ₦500.00. Not today.');
});

test('a provider’s failure refunds the run, says so, and leaves the rule active', async () => {
  const user = await customer();
  const rule = await create(user);
  await server.setGateway({ vend: 'fail' });
  await server.advance(HOUR_MS);
  expect([await runs(user, rule), await user.balance()]).toEqual([['reversed'], naira(5000)]);
  expect(await read(user, rule)).toEqual({ ...rule, nextRunAt: day(rule, 1) });
  expect(await notices(user)).toMatchObject([{ type: 'payment_settled' }]);
});

test('a rule follows a later override of its number’s network', async () => {
  const user = await customer();
  const rule = await create(user, { network: 'Airtel' });
  await user.pay({ kind: 'airtime', phone: rule.phone, network: 'Glo', amountKobo: naira(100) });
  const vend = vi.spyOn(server.gateway, 'vend');
  await server.advance(HOUR_MS);
  expect([rule.network, (await read(user, rule)).network]).toEqual(['Airtel', 'Glo']);
  expect(vend.mock.calls[0][1]).toBe(`Glo:${rule.phone}`);
});

test('a rule is paused, edited, resumed without a backlog, rescheduled and deleted', async () => {
  const user = await customer();
  const rule = await create(user);
  await pause(user, rule);
  const edited = await edit(user, rule, { amountKobo: naira(200), phone: '08051112222', network: undefined });
  expect(edited).toMatchObject({ status: 'paused', nextRunAt: null, network: 'Glo' });
  await server.advance(2 * DAY_MS);
  expect(await resume(user, rule)).toMatchObject({ status: 'active', nextRunAt: day(rule, 2) });
  await server.advance(HOUR_MS);
  expect((await edit(user, edited, { frequency: 'weekly' })).nextRunAt).toBe(day(rule, 7));

  await user.delete(`/airtime-rules/${rule.id}`);
  await server.advance(7 * DAY_MS);
  expect([await outcome(read(user, rule)), await user.balance()]).toEqual(['not_found', naira(4800)]);
});

test.each([
  [{ pin: '9137' }, 'wrong_pin'],
  [{ pin: undefined }, 'invalid_request'],
  [{ phone: '07212345678', network: undefined }, 'network_required'],
  [{ amountKobo: naira(49) }, 'invalid_request'],
  [{ frequency: 'hourly' }, 'invalid_request'],
  [{ startsAt: '9999-12-31T23:59:59-12:00' }, 'invalid_request'],
])('creating or editing with %o is refused as %s', async (changes, code) => {
  const user = await customer();
  const rule = await create(user);
  expect([await outcome(create(user, changes)), await outcome(edit(user, rule, changes))]).toEqual([
    code,
    code,
  ]);
  expect((await user.get('/airtime-rules')).items).toEqual([rule]);
});

test('resuming takes the PIN, and an edit cannot make two rules the same', async () => {
  const user = await customer();
  const [rule, other] = [await create(user), await create(user, { frequency: 'weekly' })];
  expect(await outcome(resume(user, await pause(user, rule), '9137'))).toBe('wrong_pin');
  expect(await outcome(edit(user, rule, other))).toBe('conflict');
});

test('another customer’s rule is not found, and does not change', async () => {
  const [owner, stranger] = [await customer(), await customer()];
  const rule = await create(owner);
  const remove = (user, { id }) => user.delete(`/airtime-rules/${id}`);
  for (const attempt of [read, runs, edit, pause, resume, remove]) {
    expect(await outcome(attempt(stranger, rule))).toBe('not_found');
  }
  expect([await read(owner, rule), (await stranger.get('/airtime-rules')).items]).toEqual([rule, []]);
});

test('with several batches due at once, a stalled provider holds up no rule', async () => {
  const most = LIMITS.airtimeRulesPerCustomer;
  const users = [await customer(most * 50), await customer(most * 50), await customer(most * 50)];
  const { startsAt } = daily();
  for (const user of users) {
    const add = (index) =>
      createDirectly(user, daily({ amountKobo: naira(50), startsAt: addMs(startsAt, -index) }));
    expect(await race(most + 2, add)).toEqual({ ok: most, limit_reached: 2 });
  }

  let release;
  const answer = new Promise((resolve) => (release = () => resolve({ ref: 'late', status: 'success' })));
  const vend = vi.spyOn(server.gateway, 'vend').mockReturnValue(answer);
  const running = server.advance(HOUR_MS);
  await expect.poll(() => new Set(vend.mock.calls.map(String)).size).toBe(users.length * most);
  release();
  await running;

  await server.advance(MINUTE_MS);
  for (const user of users) {
    const { items } = await user.get(`/activity?type=airtime&limit=${most}`);
    expect([items.filter(({ status }) => status === 'success').length, await user.balance()]).toEqual([
      most,
      0,
    ]);
  }
});
