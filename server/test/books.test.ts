import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { DAY_MS, HOUR_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { moveMoney } from '../src/core/ledger/ledger.ts';
import { closeStoreDays } from '../src/core/stores/days.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { buySeats, makeCinema } from './support/cinema.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { airtime, stall } from './support/stalled.ts';

const server = await testServer();
const empty = await checkBooks(server.ctx);

const admin = await server.user({ admin: true });
const user = await server.user({ balanceKobo: naira(10_000) });
await server.db
  .insertInto('services')
  .values({ kind: 'movie', feeKobo: naira(100) })
  .execute();
const cinema = await makeCinema(server);
await buySeats(user, cinema, ['A1']);
await user.pay(airtime(1000));
const held = await user.pay({ kind: 'send', phone: '07010000001', amountKobo: naira(700) });
const pending = await stall(server, user, airtime(500));

/** Changes one row behind the ledger's back, until the test ends. */
async function damage(table, key, changes) {
  const where = (eb) => eb.and(key);
  const before = await server.db
    .selectFrom(table)
    .select(Object.keys(changes))
    .where(where)
    .executeTakeFirstOrThrow();
  const write = (values) => server.db.updateTable(table).set(values).where(where).execute();
  await write(changes);
  onTestFinished(() => write(before));
}

test('books with no money in them are exact', () => {
  expect(empty).toMatchObject({ exact: true, totalKobo: 0, cashKobo: 0, faults: [] });
});

test('the books say who is owed every kobo that came in', async () => {
  expect(await admin.get('/admin/books')).toMatchObject({
    exact: true,
    walletsKobo: naira(5700),
    pointsKobo: naira(31),
    storesKobo: naira(1979),
    providersKobo: naira(1000),
    clearingKobo: naira(500),
    heldKobo: naira(700),
    feesKobo: naira(100),
    rewardsKobo: naira(-10),
    totalKobo: naira(10_000),
    cashKobo: naira(10_000),
    faults: [],
  });
});

test('a damaged wallet is named, with what the ledger says it holds', async () => {
  await damage('wallets', { userId: user.id }, { balanceKobo: naira(5700) + 1, points: 40 });
  const whose = { subjectId: user.id, subject: formatPhone(user.phone) };
  expect(await checkBooks(server.ctx)).toMatchObject({
    exact: false,
    totalKobo: naira(10_009) + 1,
    cashKobo: naira(10_000),
    faults: [
      { kind: 'wallet', ...whose, ledgerKobo: naira(5700), recordedKobo: naira(5700) + 1 },
      { kind: 'points', ...whose, ledgerKobo: naira(31), recordedKobo: naira(40) },
    ],
  });
});

test('pages can read the last check, and it is renewed hourly', async () => {
  await admin.get('/admin/books');
  await damage('wallets', { userId: user.id }, { points: 0 });
  expect((await admin.get('/admin/books?last=true')).exact).toBe(true);

  const alarm = vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  await server.advance(HOUR_MS);
  expect((await admin.get('/admin/books?last=true')).exact).toBe(false);
  expect(alarm).toHaveBeenCalledWith(expect.stringContaining('do not balance'));
});

test('money left in clearing is found, though the totals agree', async () => {
  await damage('payments', { id: pending.id }, { status: 'failed' });
  expect(await checkBooks(server.ctx)).toMatchObject({
    exact: false,
    totalKobo: naira(10_000),
    faults: [{ kind: 'clearing', subject: pending.reference, ledgerKobo: naira(500), recordedKobo: 0 }],
  });
});

test('held money that no transfer waits for is found', async () => {
  await damage('transfers', { id: held.id }, { status: 'refunded' });
  expect((await checkBooks(server.ctx)).faults).toMatchObject([
    { kind: 'held', subjectId: held.id, ledgerKobo: naira(700), recordedKobo: 0 },
  ]);
});

test('money that moves half-way through a check does not upset it', async () => {
  const { id } = await server.user();
  // The check has summed the ledger by the time it waits for the wallets.
  const books = await behind(
    server,
    async (tx) => {
      await sql`lock table wallets`.execute(tx.db);
      await moveMoney(tx, {
        paymentId: id,
        step: 'opening',
        from: 'cards',
        to: `wallet:${id}`,
        amountKobo: 1,
      });
    },
    () => checkBooks(server.ctx),
  );
  expect(books).toMatchObject({ exact: true, totalKobo: naira(10_000) });
});

test('a store’s closed days are checked against the ledger', async () => {
  const { storeId } = cinema;
  await server.advance(2 * DAY_MS);
  // A day is not closed while anything is writing.
  const closedDays = () =>
    closeStoreDays.run(server.ctx).then(() => server.db.selectFrom('storeDays').select('day').execute());
  await expect.poll(closedDays).toHaveLength(1);
  expect((await checkBooks(server.ctx)).exact).toBe(true);

  await damage('storeDays', { storeId }, { closingKobo: naira(5000), salesKobo: naira(3000) });
  const whose = { subjectId: storeId, subject: 'Marina Picture House', ledgerKobo: naira(1979) };
  expect((await checkBooks(server.ctx)).faults).toEqual([
    { kind: 'store', ...whose, recordedKobo: naira(5000) },
    { kind: 'store_days', ...whose, recordedKobo: naira(2979) },
  ]);
});
