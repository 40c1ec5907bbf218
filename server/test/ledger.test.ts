import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import { moveMoney } from '../src/core/ledger/ledger.ts';
import { transact } from '../src/platform/scope.ts';
import { buySeats, makeCinema, quoteSeats } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

const byStatus = ({ status }) => status;
const undo = ({ id }) => transact(server.ctx, (tx) => reverse(tx, id, 'Reversed', 'The customer asked.'));

const sumOf = (account) => sql`(
  select coalesce(sum(case when to_account = ${account} then amount_kobo else -amount_kobo end), 0)
  from ledger where ${account} in (from_account, to_account))`;
const heldBy = async (account) => (await server.db.selectNoFrom(sumOf(account).as('kobo')).execute())[0].kobo;

/** Each wallet agrees with the ledger, and nothing is stranded in clearing. */
async function expectBooksToBalance() {
  const { rows } = await sql`
    select user_id from wallets
    where balance_kobo <> ${sumOf(sql`'wallet:' || user_id`)}
      or points * point_kobo() <> ${sumOf(sql`'points:' || user_id`)}`.execute(server.db);
  expect([rows, await heldBy('clearing')]).toEqual([[], 0]);
}
afterEach(expectBooksToBalance);

test('one payment confirmed 20 times at once is one debit and one set of tickets', async () => {
  const user = await server.user({ balanceKobo: naira(100_000) });
  const show = await makeCinema(server);
  const quote = await quoteSeats(user, show, ['A1', 'A2']);
  expect(await race(20, () => user.confirm(quote), byStatus)).toEqual({ success: 20 });

  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(96_000), points: 40 });
  expect((await user.get('/tickets')).items).toHaveLength(2);
  expect(await heldBy(`store:${show.storeId}`)).toBe(naira(4000 - 40));
});

test('of 20 payments of ₦1,000 at once from ₦5,000, exactly five succeed', async () => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const quotes = [];
  for (let n = 0; n < 20; n++)
    quotes.push(await quoteSeats(user, await makeCinema(server, { priceKobo: naira(1000) }), ['A1']));

  expect(await race(20, (n) => user.confirm(quotes[n]), byStatus)).toEqual({
    success: 5,
    insufficient_funds: 15,
  });
  expect(await user.get('/wallet')).toEqual({ balanceKobo: 0, points: 50 });
  expect((await user.get('/tickets')).items).toHaveLength(5);
});

test('a refused quote can be paid after a top-up, which once spent cannot be reversed', async () => {
  const user = await server.user({ balanceKobo: naira(2000) - 1 });
  const quote = await quoteSeats(user, await makeCinema(server), ['A1']);
  expect(await outcome(user.confirm(quote))).toBe('insufficient_funds');
  const funding = await user.pay({ kind: 'fund', amountKobo: naira(100) }, user.card);
  expect(await outcome(user.confirm(quote), byStatus)).toBe('success');
  expect([await outcome(undo(funding)), await user.balance()]).toEqual([
    'insufficient_funds',
    naira(100) - 1,
  ]);
});

test('a price that changed after the quote is refused, and says how', async () => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const show = await makeCinema(server);
  const quote = await quoteSeats(user, show, ['A1']);
  await server.db
    .updateTable('showtimes')
    .set({ priceKobo: naira(2500) })
    .where('id', '=', show.showtimeId)
    .execute();

  await expect(user.confirm(quote)).rejects.toMatchObject({
    code: 'price_changed',
    detail: expect.stringContaining('from ₦2,000.00 to ₦2,500.00'),
  });
  expect(await user.balance()).toBe(naira(5000));
});

test('a card payment reversed ten times at once goes to the wallet once, fee included', async () => {
  await server.db
    .insertInto('services')
    .values({ kind: 'movie', feeKobo: naira(150) })
    .execute();
  onTestFinished(() => server.db.deleteFrom('services').execute());
  const [user, show] = [await server.user(), await makeCinema(server)];
  const payment = await buySeats(user, show, ['A1'], user.card);
  expect([payment.points, await heldBy('fees')]).toEqual([21, naira(150)]);

  expect(await race(10, () => undo(payment), byStatus)).toEqual({ reversed: 10 });
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(2150), points: 0 });
  expect([await heldBy('fees'), await heldBy(`store:${show.storeId}`)]).toEqual([0, 0]);
  expect((await user.get('/activity?type=reversal')).items).toMatchObject([{ amountKobo: naira(2150) }]);
});

test.each([300, 1000])(
  'pay, redeem %i of its points, reverse: the wallet ends where it began',
  async (points) => {
    const user = await server.user({ balanceKobo: naira(100_000) });
    const show = await makeCinema(server, { priceKobo: naira(100_000) });
    const payment = await buySeats(user, show, ['A1']);
    const redemption = { from: `points:${user.id}`, to: `wallet:${user.id}`, amountKobo: naira(points) };
    await transact(server.ctx, (tx) =>
      moveMoney(tx, { paymentId: randomUUID(), step: 'redeem', ...redemption }),
    );

    expect((await undo(payment)).timeline.at(-1).detail).toContain('for its points that you had redeemed');
    expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(100_000), points: 0 });
    expect(await heldBy(`store:${show.storeId}`)).toBe(0);
  },
);

test('balances, payments and a store’s total are exact past 32 bits', async () => {
  const user = await server.user({ balanceKobo: 9_000_000_001 });
  const show = await makeCinema(server, { priceKobo: 1_500_000_001 });
  await buySeats(user, show, ['A1', 'A2', 'A3']);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: 4_499_999_998, points: 450_000 });
  expect(await heldBy(`store:${show.storeId}`)).toBe(4_455_000_003);
});

test.each(['update ledger set amount_kobo = 1', 'delete from ledger', 'truncate ledger'])(
  'the ledger refuses "%s"',
  (statement) => expect(sql.raw(statement).execute(server.db)).rejects.toThrow('ledger is append-only'),
);
