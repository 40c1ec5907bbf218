import { RATES } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { activity } from '../src/features/activity/index.ts';
import { batched, shared } from '../src/platform/batches.ts';
import { builtOnce } from '../src/platform/built-once.ts';
import { STATEMENTS_PER_CONNECTION } from '../src/platform/prepared.ts';
import { countCall } from '../src/platform/rates.ts';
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
  const find = batched(
    (_ctx, letters) => sql`select unnest(array['ant', 'bee', 'ape']) as word, ${letters}::text[] as asked`,
    ({ word }, letter) => word.startsWith(letter),
  );
  const answers = await Promise.all(['a', 'b', 'c', 'b'].map((letter) => find(ctx, letter)));
  expect(answers.map((rows) => rows.map(({ word }) => word))).toEqual([['ant', 'ape'], ['bee'], [], ['bee']]);
  expect(answers[0][0].asked).toEqual(['a', 'b', 'c']);
});

test('a statement is built once for each set of values, and takes fresh ones and the time at each run', async () => {
  let builds = 0;
  const echo = builtOnce(({ clock }, { word, other }) => {
    builds++;
    return sql`select ${word}::text as word, ${other ?? 'left out'}::text as other, ${clock.now()}::timestamptz as at`;
  });
  const run = async (atMs, values) => (await echo({ db, clock: { now: () => new Date(atMs) } }, values))[0];
  expect(await run(1, { word: 'a', other: null })).toEqual({ word: 'a', other: null, at: new Date(1) });
  expect(await run(2, { word: "'; --", other: 'b' })).toEqual({ word: "'; --", other: 'b', at: new Date(2) });
  expect(builds).toBe(1);
  expect(await run(3, { word: 'c', other: undefined })).toMatchObject({ word: 'c', other: 'left out' });
});

test('calls counted together are refused only from the first one past the rate', async () => {
  const { count } = RATES.dataExports;
  const calls = (...callers) =>
    Promise.all(callers.map((who) => outcome(countCall(ctx, 'dataExports', who))));
  await calls(...Array(count - 2).fill('ada'));
  expect(await calls('ada', 'bisi', 'ada', 'ada', 'bisi')).toEqual(['ok', 'ok', 'ok', 'rate_limited', 'ok']);
});

test('customers who list together each get their own page', async () => {
  const [ada, bisi, chidi] = await Promise.all(
    [300, 200, 0].map((amount) => server.user({ balanceKobo: naira(amount) })),
  );
  await ada.pay({ kind: 'send', phone: bisi.phone, amountKobo: naira(100) });
  async function list(caller, query) {
    const { items, nextCursor } = await activity.handlers['GET /activity'](ctx, {
      caller,
      query: { limit: 5, ...query },
    });
    return [...items.map(({ type }) => type), nextCursor !== null];
  }
  expect(
    await Promise.all([
      list(ada),
      list(chidi),
      list(bisi),
      list(ada),
      list(ada, { limit: 1 }),
      list(bisi, { type: 'fund' }),
    ]),
  ).toEqual([
    ['send', 'fund', false],
    [false],
    ['receive', 'fund', false],
    ['send', 'fund', false],
    ['send', true],
    ['fund', false],
  ]);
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

test('deleting a row never scans a table for rows that refer to it', async () => {
  const neverDeleted = ['users', 'stores', 'billers'];
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and confrelid <> all(${neverDeleted}::regclass[]) and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and coalesce(pg_get_expr(indpred, indrelid) ~ '^.[a-z_]+ IS NOT NULL.$', true))`.execute(db);
  expect(rows).toEqual([]);
});
