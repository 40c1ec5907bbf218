import { readFile } from 'node:fs/promises';
import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { throwawayDatabase } from '../dev/database.ts';
import { startDev } from '../dev/start-dev.ts';
import { DEV_PIN } from '../dev/users.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { CUSTOMER, DUMP, emptyTablesIn, STRANGER, tablesIn } from './stored-data/dump.ts';
import { readEverything } from './stored-data/reader.ts';
import { signInAgain } from './support/account.ts';
import { devControls } from './support/client.ts';
import { airtime } from './support/stalled.ts';

const dump = await readFile(DUMP, 'utf8');
const database = await throwawayDatabase();

const loader = new pg.Client(database.url);
await loader.connect();
await loader.query(dump);
// However old the dump is, time goes on from its last payment.
await loader.query(
  'update dev.clock set offset_ms = (select extract(epoch from max(created_at)) * 1000 from public.ledger) - $1',
  [Date.now()],
);
const { rows: pending } = await loader.query(
  `select id from public.payments where status = 'pending' order by kind`,
);
await loader.end();

const started = await startDev({ databaseUrl: database.url });
const server = { ...started, ...devControls(started.url), db: started.ctx.db };
afterAll(() => server.stop().then(database.drop));

const signIn = (phone) => signInAgain(server, { phone, pin: DEV_PIN });
const customer = await signIn(CUSTOMER);
const listOf = async (user, path) => (await user.get(path)).items;

test('the dump has rows in every table', () => {
  expect(tablesIn(dump)).toContain('ledger');
  expect(emptyTablesIn(dump)).toEqual([]);
});

test('its books are exact once it is migrated', async () => {
  expect(await checkBooks(server.ctx)).toMatchObject({
    exact: true,
    feesKobo: naira(100),
    heldKobo: naira(700),
  });
});

test('everyone signs in, and reads every list and receipt', async () => {
  const admin = await server.user({ admin: true });
  const open = (await listOf(admin, '/admin/customers')).filter(
    ({ id, closedAt }) => !closedAt && id !== admin.id,
  );
  const counts = await readEverything(
    await Promise.all(open.map(({ phone }) => signIn(phone))),
    server.clock.now(),
  );
  expect(counts['/activity']).toBeGreaterThan(20);
  expect(Object.keys(counts).filter((path) => counts[path] === 0)).toEqual([]);
});

test('a stored PIN and a stored card still pay', async () => {
  const [card] = await listOf(customer, '/cards');
  expect((await customer.pay(airtime(100), { type: 'card', cardId: card.id })).status).toBe('success');
});

test('what waited for a number is there when it signs in', async () => {
  const stranger = await signIn(STRANGER);
  expect(await stranger.balance()).toBe(naira(700));
  expect(await listOf(stranger, '/tickets')).toMatchObject([{ seat: 'A1', status: 'active' }]);
  expect((await stranger.get('/me')).stores).toMatchObject([{ kind: 'cinema', role: 'staff' }]);
});

test('the work that was under way finishes', async () => {
  await server.records
    .updateTable('acts')
    .set({ status: 'success' })
    .where('status', '=', 'pending')
    .execute();
  await server.advance(20 * MINUTE_MS);

  expect(await Promise.all(pending.map(({ id }) => customer.get(`/payments/${id}`)))).toMatchObject([
    { kind: 'airtime', status: 'success' },
    { kind: 'fund', status: 'success' },
  ]);
  const [dueRule] = await listOf(customer, '/airtime-rules');
  expect(await listOf(customer, `/airtime-rules/${dueRule.id}/runs`)).toMatchObject([{ status: 'success' }]);
  const [unaccepted] = await listOf(customer, '/orders');
  expect(unaccepted.cancellation).toMatchObject({ title: 'Not accepted in time' });
  expect((await listOf(customer, '/notices')).map(({ type }) => type)).toContain('event_moved');
  expect(await checkBooks(server.ctx)).toMatchObject({ exact: true, clearingKobo: 0 });
});
