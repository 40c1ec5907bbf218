import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { batched, shared } from '../src/platform/batches.ts';
import { STATEMENTS_PER_CONNECTION } from '../src/platform/prepared.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer({ poolSize: 1 });
const { ctx, db } = server;

test.each([
  ['alone', (read) => read(ctx)],
  ['in_a_transaction', (read) => transact(ctx, read)],
])('a prepared statement outlives a migration that adds a column: %s', async (column, run) => {
  const { id } = await server.user();
  const read = (scope) => scope.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  await run(read);
  await sql`alter table users add ${sql.id(column)} text default ${sql.lit(column)}`.execute(db);
  expect(Object.values(await run(read))).toContain(column);
});

test('a connection keeps a bounded number of prepared statements', async () => {
  for (let n = 0; n < STATEMENTS_PER_CONNECTION; n++) await sql`select ${n} + ${sql.lit(n)}`.execute(db);
  const { rows } = await sql`select from pg_prepared_statements where ${true}`.execute(db);
  expect(rows.length).toBeGreaterThan(0);
  expect(rows.length).toBeLessThan(STATEMENTS_PER_CONNECTION);
});

test('a search is planned afresh each time', async () => {
  const { rows } = await sql`select from pg_prepared_statements where statement like ${'% like %'}`.execute(
    db,
  );
  expect(rows).toEqual([]);
});

test('callers in one turn share a query, and each gets only their own rows', async () => {
  const asked = [];
  const find = batched(
    (_ctx, letters) => ({ execute: async () => (asked.push(letters), ['ant', 'bee', 'ape']) }),
    (word, letter) => word.startsWith(letter),
  );
  const answers = await Promise.all(['a', 'b', 'c', 'b'].map((letter) => find(ctx, letter)));
  expect(answers).toEqual([['ant', 'ape'], ['bee'], [], ['bee']]);
  expect(asked).toEqual([['a', 'b', 'c']]);
});

test('a caller never gets a read that began before they asked', async () => {
  const finishes = [];
  const read = shared(() => new Promise((finish) => finishes.push(finish)));
  const early = [read(ctx, 'same'), read(ctx, 'same')];
  await expect.poll(() => finishes.length).toBe(1);
  const late = read(ctx, 'same');
  await expect.poll(() => finishes.length).toBe(2);
  finishes.forEach((finish, index) => finish(index));
  expect(await Promise.all([...early, late])).toEqual([0, 0, 1]);
});

test('one refused question fails no other', async () => {
  const read = shared((_ctx, word) =>
    word === 'bad' ? Promise.reject(new Error('no')) : Promise.resolve(word),
  );
  expect(await Promise.all(['bad', 'good'].map((word) => outcome(read(ctx, word))))).toEqual(['no', 'ok']);
});

test('customers who call together each get their own wallet, unless signed out', async () => {
  const users = await Promise.all([100, 200, 300].map((balanceKobo) => server.user({ balanceKobo })));
  const balances = () => Promise.all(users.map((user) => outcome(user.balance(), String)));
  expect(await balances()).toEqual(['100', '200', '300']);
  await users[1].post('/auth/sign-out', { refreshToken: users[1].refreshToken });
  expect(await balances()).toEqual(['100', 'signed_out', '300']);
});
