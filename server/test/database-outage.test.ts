import { naira } from '@faaji/contract/money';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { databaseBeside } from '../dev/database.ts';
import { race } from './support/client.ts';
import { someoneWaits } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

const server = await testServer();
const database = new URL(server.databaseUrl).pathname.slice(1);

async function connect(url) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

test('PostgreSQL goes away amid 15 payments: each gets a clear 503, then they and live updates resume', async () => {
  vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  const [ada, bisi] = [await server.user({ balanceKobo: naira(1500) }), await server.user()];
  const stream = await listen(server, bisi);
  const transfer = { kind: 'send', phone: bisi.phone, amountKobo: naira(100) };
  const quotes = await Promise.all(Array.from({ length: 15 }, () => ada.post('/payments', transfer)));
  const confirmAll = () =>
    race(
      quotes.length,
      (index) => ada.confirm(quotes[index]),
      ({ status }) => status,
    );
  const [operator, blocker] = [
    await connect(databaseBeside(server.databaseUrl, 'postgres')),
    await connect(server.databaseUrl),
  ];

  // This stops the payments half-way: some inside their transactions, and the rest waiting for a connection.
  await blocker.query('begin; lock table ledger');
  const caught = confirmAll();
  await someoneWaits({ db: server.records });
  await operator.query(`alter database ${database} allow_connections false`);
  const cut = `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user and pid <> $2`;
  await expect.poll(async () => (await operator.query(cut, [database, blocker.processID])).rowCount).toBe(0);

  expect(await caught).toEqual({ unavailable: 15 });
  await expect(ada.get('/wallet')).rejects.toMatchObject({ status: 503, retryAfter: '1' });
  await blocker.query('rollback');
  await operator.query(`alter database ${database} allow_connections true`);

  expect(await ada.balance()).toBe(naira(1500));
  expect(await confirmAll()).toEqual({ success: 15 });
  expect([await ada.balance(), await bisi.balance()]).toEqual([0, naira(1500)]);
  await expect.poll(() => stream.named('money_received')).toHaveLength(15);
});
