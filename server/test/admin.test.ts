import { randomUUID } from 'node:crypto';
import { endpoints } from '@faaji/contract/api';
import { naira } from '@faaji/contract/money';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { searchPayments } from '../src/features/support/look-up.ts';
import { outcome } from './support/client.ts';
import { makeCharity } from './support/events.ts';
import { msUntil, openDraw } from './support/lottery.ts';
import { testServer } from './support/server.ts';
import { airtime, stall } from './support/stalled.ts';

const server = await testServer();
const admin = await server.user({ admin: true, displayName: 'Musa Garuba' });
const dada = await server.user({ phone: '08035550101', displayName: 'Bísí Dada', balanceKobo: naira(900) });
const paid = await dada.pay(airtime(100));
const pending = await stall(server, dada, airtime(200));
await dada.post('/payments', airtime(300));
await server.user({ displayName: 'Tunde Bakare', balanceKobo: naira(50) });

const find = async (query) =>
  (await admin.get(`/admin/payments?${new URLSearchParams(query)}`)).items.map(
    ({ totalKobo }) => totalKobo / naira(1),
  );
const setService = (id, changes) =>
  admin.patch('/admin/services', {
    id,
    feeKobo: 0,
    switchedOff: false,
    reason: 'Licence review',
    ...changes,
  });

test.each(['0803 555 0101', '+234 (0) 803-555-0101', '8035550101', 'bisi', ' DADA ', 'bisi dada'])(
  '“%s” finds a customer’s transactions, newest first, without unpaid quotes',
  async (search) => expect(await find({ search })).toEqual([200, 100, 900]),
);

test('a payment is found by its reference as it is read out, or as its provider quotes it', async () => {
  const { reference, id } = paid;
  for (const search of [
    reference,
    reference.toLowerCase().replaceAll('-', ' '),
    reference.slice(0, 9),
    `${id}-vend`,
  ]) {
    expect(await find({ search })).toEqual([100]);
  }
});

test('a search is only text, and can be narrowed and paged', async () => {
  for (const search of ['%', '_', '\\', '#', '％', 'b%a', '0803 555 0102'])
    expect(await find({ search })).toEqual([]);
  expect(await find({ search: 'dada', status: 'pending' })).toEqual([200]);
  expect(await find({ search: 'dada', cursor: pending.id, limit: 1 })).toEqual([100]);
  expect(await outcome(admin.get(`/admin/payments/${randomUUID()}`))).toBe('not_found');
});

test('among many payments, a search reads only its own', async () => {
  const rows = await server.db.startTransaction().execute();
  await sql`
    with crowd as (
      insert into users (phone, display_name, created_at)
      select '+23470' || (10000000 + n), md5(n::text), now() from generate_series(1, 3000) n returning id)
    insert into payments (id, user_id, kind, status, direction, title, subtitle, amount_kobo, payee, payee_name, created_at, expires_at)
    select gen_random_uuid(), id, 'airtime', 'success', 'out', '', '', 1, 'providers', '', now(), now()
    from crowd, generate_series(1, 3);
    analyze users, payments`.execute(rows);
  const rowsRead = async () =>
    (
      await sql`select sum(seq_tup_read + idx_tup_fetch) from pg_stat_xact_user_tables where relname = 'payments'`.execute(
        rows,
      )
    ).rows[0].sum;

  const before = await rowsRead();
  for (const query of [
    { search: dada.phone },
    { search: 'bisi' },
    { search: paid.reference },
    { status: 'pending' },
    {},
  ]) {
    await searchPayments({ db: rows }, { ...query, limit: 10 });
  }
  const read = (await rowsRead()) - before;
  await rows.rollback().execute();
  expect(read).toBeLessThan(500);
});

test('a fee applies to new quotes, and an older quote cannot be paid at the old price', async () => {
  const user = await server.user({ balanceKobo: naira(1000) });
  const request = { kind: 'send', phone: admin.phone, amountKobo: naira(500) };
  const older = await user.post('/payments', request);
  await setService('send', { feeKobo: 1050 });

  expect(await outcome(user.confirm(older))).toBe('price_changed');
  expect(await user.pay(request)).toMatchObject({ feeKobo: 1050, totalKobo: naira(500) + 1050 });
  expect((await admin.get('/admin/audit-log')).items[0]).toMatchObject({
    admin: 'Musa Garuba',
    subject: 'On sale: send, with a fee of ₦10.50',
    reason: 'Licence review',
  });
  const { items } = await admin.get('/admin/services');
  expect(items).toContainEqual({ id: 'send', feeKobo: 1050, switchedOff: false });
  expect(items.map(({ id }) => id).toSorted()).toEqual(Object.keys(server.ctx.kinds).toSorted());
});

test.each([
  ['airtime', { switchedOff: true }],
  ['airtime', { feeKobo: -1 }],
  ['airtime', { feeKobo: naira(50_000) }],
  ['reward', {}],
])('%s cannot be set to %j', async (id, changes) => {
  expect(await outcome(setService(id, changes))).toBe('invalid_request');
});

test('a service that is switched off refuses quotes and confirms until it is back', async () => {
  const user = await server.user({ balanceKobo: naira(500) });
  const request = { kind: 'donate', storeId: (await makeCharity(server)).storeId, amountKobo: naira(500) };
  const quote = await user.post('/payments', request);
  await setService('donate', { switchedOff: true });
  expect((await user.get('/me')).switchedOff).toContain('donate');
  expect(await outcome(user.post('/payments', request))).toBe('not_on_sale');
  expect(await outcome(user.confirm(quote))).toBe('not_on_sale');

  await setService('donate', { switchedOff: false });
  expect((await user.confirm(quote)).status).toBe('success');
});

test('an entry bought before the lottery was switched off still wins', async () => {
  const user = await server.user({ balanceKobo: naira(100) });
  await user.put('/lottery/age-confirmation', { confirmed: true });
  const draw = await openDraw(server, user);
  await user.pay({ kind: 'lottery', drawId: draw.id, entries: [draw.winning.slice(0, 2)] });
  await setService('lottery', { switchedOff: true });
  await server.advance(msUntil(server, draw.drawsAt));
  expect(await user.balance()).toBe(naira(22_800));
});

const CHANGES = Object.entries(endpoints).filter(
  ([route, { access, file }]) => access === 'admin' && !route.startsWith('GET ') && !file,
);

test.each(CHANGES)('%s demands a reason', (_route, { body }) => {
  for (const reason of [undefined, '', '  ']) {
    expect(body.safeParse({ reason }).error.issues.map(({ path }) => path[0])).toContain('reason');
  }
});

test('the audit log cannot be rewritten', async () => {
  await expect(server.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
  await expect(server.db.updateTable('auditLog').set({ reason: '' }).execute()).rejects.toThrow(
    'append-only',
  );
});
