import { randomUUID } from 'node:crypto';
import { RATES } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { expect, test, vi } from 'vitest';
import { loadBillers } from '../dev/demo/bills.ts';
import { accountHolder, meterCredit, UNKNOWN_ACCOUNT } from '../dev/gateway/billers.ts';
import { outcome, race } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
await loadBillers(server.ctx);

const METER = { billerCode: 'imole-prepaid', accountNumber: '04512278903' };
const TOKEN = { kind: 'bill', ...METER, amountKobo: naira(10_000) };
const PLAN = { kind: 'bill', billerCode: 'kiakia', accountNumber: '7001234', planCode: '25gb' };
const { customerName } = accountHolder(METER.accountNumber) ?? {};

const customer = () => server.user({ balanceKobo: naira(50_000) });
const items = async (user, path) => (await user.get(path)).items;
const vendOf = ({ id }) =>
  server.records.selectFrom('acts').selectAll().where('reference', '=', `${id}-vend`).executeTakeFirst();

test('a prepaid purchase with no earlier look-up names the customer, and keeps its tokens', async () => {
  const user = await customer();
  const paid = await user.pay(TOKEN);

  expect(paid).toMatchObject({ status: 'success', subtitle: 'Imole Power, prepaid' });
  expect(paid.tokens.join()).toMatch(/^\d{20}(,\d{20}){0,2}$/);
  expect(paid.facts).toEqual([
    { label: 'Customer', value: customerName },
    { label: 'Meter', value: '0451 2278 903' },
    { label: 'Units', value: '44.4 kWh' },
  ]);
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(40_000), points: 100 });
  expect(await items(user, '/meter-tokens')).toMatchObject([
    { id: paid.id, tokens: paid.tokens, accountNumber: '04512278903' },
  ]);
  expect(await items(await server.user(), '/meter-tokens')).toEqual([]);
});

test('three tokens that start with 0 keep their zeros and their order', async () => {
  const token = ['00000000000000000003', '01234567890123456789', '00000000000000000001'];
  vi.spyOn(server.gateway, 'vend').mockResolvedValueOnce({ ref: 'r', status: 'success', token });
  const user = await customer();
  expect((await user.pay(TOKEN)).tokens).toEqual(token);
  expect(await items(user, '/meter-tokens')).toMatchObject([{ tokens: token }]);
});

test('the fake vends one to three tokens, some starting with 0', () => {
  const vends = Array.from({ length: 100 }, (_, index) => meterCredit(`vend-${index}`, naira(500)).token);
  expect(new Set(vends.map(({ length }) => length))).toEqual(new Set([1, 2, 3]));
  expect(vends.flat()).toContainEqual(expect.stringMatching(/^0\d{19}$/));
});

test('a postpaid bill and an internet plan reach the provider and give no token', async () => {
  const user = await customer();
  const bill = await user.pay({ ...TOKEN, billerCode: 'imole-postpaid' });
  const plan = await user.pay(PLAN, user.card);

  expect([bill, plan]).toMatchObject([
    { status: 'success', tokens: [] },
    { status: 'success', tokens: [] },
  ]);
  expect(await vendOf(plan)).toMatchObject({
    type: 'internet',
    target: 'kiakia:7001234:25gb',
    amountKobo: naira(9000),
  });
  expect(await items(user, '/meter-tokens')).toEqual([]);
});

test.each([
  ' 0451 2278 903 ',
  '0451-2278-903',
  '04/51/22/789–03',
  '\u202A0451\u00A02278903\u202C',
  '０４５１２２７８９０３',
])('the meter typed as %j is found, with its zero', async (accountNumber) => {
  const user = await server.user();
  expect(await user.post('/bill-look-ups', { ...METER, accountNumber })).toEqual({
    accountNumber: '04512278903',
    customerName,
  });
});

test.each([
  ['unknown_account', 'has no prepaid meter with this number', { ...TOKEN, accountNumber: UNKNOWN_ACCOUNT }],
  ['invalid_request', 'digits only', { ...TOKEN, accountNumber: 'O4512278903' }],
  ['invalid_request', '6 to 20 digits', { ...TOKEN, accountNumber: '045' }],
  ['invalid_request', 'accountNumber', { ...TOKEN, accountNumber: 4_512_278_903 }],
  ['invalid_request', '₦500.00 to ₦500,000.00', { ...TOKEN, amountKobo: naira(500) - 1 }],
  ['invalid_request', '₦500.00 to ₦500,000.00', { ...TOKEN, amountKobo: naira(500_000) + 1 }],
  ['invalid_request', 'too large', { ...TOKEN, amountKobo: Number.MAX_SAFE_INTEGER }],
  ['invalid_request', 'Enter an amount', { ...TOKEN, amountKobo: undefined }],
  ['invalid_request', 'has no plans', { ...TOKEN, planCode: '25gb' }],
  ['invalid_request', 'Choose a plan', { ...PLAN, amountKobo: 1 }],
  ['not_on_sale', 'Choose another', { ...PLAN, planCode: 'home-20' }],
  ['not_found', 'biller', { ...TOKEN, billerCode: 'nobody' }],
])('a quote is refused with %s: %s', async (code, words, request) => {
  const user = await server.user();
  await expect(user.post('/payments', request)).rejects.toMatchObject({
    code,
    detail: expect.stringContaining(words),
  });
});

test('an unreachable biller is not an unknown meter, and a fresh answer outlasts it', async () => {
  const [early, late] = [await customer(), await customer()];
  await early.post('/bill-look-ups', METER);
  await server.setGateway({ lookUp: 'fail' });

  await expect(late.post('/bill-look-ups', METER)).rejects.toThrow('We can’t reach Imole Power');
  expect(await outcome(late.pay(TOKEN))).toBe('unavailable');
  expect((await early.pay(TOKEN)).status).toBe('success');
  await server.advance(11 * MINUTE_MS);
  expect(await outcome(early.pay(TOKEN))).toBe('unavailable');
});

test('look-ups are limited, also when made by asking for quotes', async () => {
  const user = await server.user();
  const { count } = RATES.accountLookUps;
  const ask = (index) =>
    user.post(index % 2 ? '/payments' : '/bill-look-ups', { ...TOKEN, accountNumber: `100000${index}` });
  expect(await race(count + 2, ask)).toEqual({ ok: count, rate_limited: 2 });
});

test('a quote cannot be paid once the biller gives another name', async () => {
  const user = await customer();
  const quote = await user.post('/payments', TOKEN);
  vi.spyOn(server.gateway, 'lookUpAccount').mockResolvedValueOnce({ customerName: 'New Tenant' });
  await user.post('/bill-look-ups', METER);
  expect(await outcome(user.confirm(quote))).toBe('price_changed');
});

test('a lost reply is pending, then a success with the token: no refund and no second vend', async () => {
  const user = await customer();
  await server.setGateway({ vend: 'lose_reply' });
  const paid = await user.pay(TOKEN);
  expect(paid).toMatchObject({ status: 'pending', tokens: [] });

  await server.advance(MINUTE_MS);
  expect(await user.get(`/payments/${paid.id}`)).toMatchObject({
    status: 'success',
    tokens: meterCredit(`${paid.id}-vend`, TOKEN.amountKobo).token,
  });
  expect(await vendOf(paid)).toMatchObject({ calls: 1 });
  expect(await user.balance()).toBe(naira(40_000));
});

test('a failed vend is refunded, with no token and no saved meter', async () => {
  const user = await customer();
  await server.setGateway({ vend: 'fail' });
  expect(await user.pay(TOKEN)).toMatchObject({ status: 'reversed', tokens: [] });
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(50_000), points: 0 });
  expect(await items(user, '/bill-accounts')).toEqual([]);
});

test('paying saves a meter once; only its owner forgets it; its tokens stay', async () => {
  const [user, stranger] = [await customer(), await server.user()];
  for (const request of [TOKEN, PLAN, TOKEN]) await user.pay(request);
  const saved = await items(user, '/bill-accounts');
  expect(saved).toMatchObject([
    { ...METER, customerName, amountKobo: TOKEN.amountKobo },
    { billerCode: 'kiakia', planCode: '25gb' },
  ]);

  const quote = await user.post('/payments', TOKEN);
  expect(await outcome(stranger.delete(`/bill-accounts/${saved[1].id}`))).toBe('not_found');
  await user.delete(`/bill-accounts/${saved[0].id}`);
  await server.advance(DAY_MS + MINUTE_MS);

  expect(await items(user, '/bill-accounts')).toEqual([saved[1]]);
  expect(
    await server.db.selectFrom('billAccounts').select('id').where('userId', '=', user.id).execute(),
  ).toHaveLength(1);
  expect(await items(user, '/meter-tokens')).toHaveLength(2);
  expect(await outcome(user.confirm(quote))).toBe('quote_expired');
});

test('an admin adds, reprices and withdraws, each logged, and no stale quote is paid', async () => {
  const [admin, user] = [await server.user({ admin: true }), await customer()];
  const common = { code: 'zuma', onSale: true, reason: 'New contract' };
  const biller = { ...common, name: 'Zuma Net', area: '', service: 'internet', minKobo: 5000, maxKobo: 5000 };
  const plan = { ...common, name: '10 GB', priceKobo: naira(4000) };
  const request = { ...PLAN, billerCode: 'zuma', planCode: 'zuma' };

  expect(await outcome(user.post('/admin/billers', biller))).toBe('forbidden');
  expect(await outcome(admin.post('/admin/billers', { ...biller, minKobo: 6000 }))).toBe('invalid_request');
  expect(await outcome(admin.put(`/admin/plans/${randomUUID()}`, plan))).toBe('not_found');
  const { id } = await admin.post('/admin/billers', biller);
  const added = await admin.post(`/admin/billers/${id}/plans`, plan);
  expect(await outcome(admin.post('/admin/billers', biller))).toBe('conflict');
  expect(await outcome(admin.post(`/admin/billers/${id}/plans`, plan))).toBe('conflict');

  await server.setGateway({ vend: 'lose_reply' });
  const underWay = await user.pay(request);
  const quote = await user.post('/payments', request);
  await admin.put(`/admin/plans/${added.id}`, { ...plan, priceKobo: naira(4500) });
  expect(await outcome(user.confirm(quote))).toBe('price_changed');
  await admin.put(`/admin/plans/${added.id}`, { ...plan, onSale: false });
  expect((await user.get('/billers/zuma')).plans).toEqual([]);
  await admin.put(`/admin/billers/${id}`, { ...biller, onSale: false });
  expect(await outcome(user.confirm(quote))).toBe('not_on_sale');
  expect((await items(user, '/billers?category=internet')).map(({ code }) => code)).toEqual([
    'kiakia',
    'okun-fibre',
    'tauraro',
  ]);

  await server.advance(MINUTE_MS);
  expect((await user.get(`/payments/${underWay.id}`)).status).toBe('success');
  const log = await server.db
    .selectFrom('auditLog')
    .select('action')
    .where('adminId', '=', admin.id)
    .orderBy('action')
    .execute();
  expect(log.map(({ action }) => action)).toEqual([
    'Added a biller',
    'Added a plan',
    'Edited a plan',
    'Withdrew a biller',
    'Withdrew a plan',
  ]);
});
