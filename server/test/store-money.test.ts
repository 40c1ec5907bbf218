import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, lagosDate, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { startPayment } from '../src/core/checkout/confirm.ts';
import { lockPayment } from '../src/core/checkout/payments.ts';
import { closeStoreDays } from '../src/core/stores/days.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { payClosedAccount, payStore } from '../src/features/payouts/payouts.ts';
import { refundSale } from '../src/features/sales/sales.ts';
import { transact } from '../src/platform/scope.ts';
import { addShowtime, buySeats, holdSeats, makeCinema, quoteSeats } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const admin = await server.user({ admin: true });
const reason = 'As agreed';
/** A ₦2,000 seat, less its 20 points. */
const SEAT = naira(1980);

const today = () => lagosDate(server.clock.now());
const untilNoonTomorrow = () =>
  startOfLagosDay(server.clock.now()).getTime() + 36 * HOUR_MS - server.clock.now().getTime();
const nextDay = () => server.clock.advance(untilNoonTomorrow());
beforeEach(nextDay);

const payout = (amountKobo, bankReference = 'NIP1') => ({ amountKobo, bankReference, reason });

async function cinema(options = {}) {
  const show = await makeCinema(server, options);
  const { storeId } = show;
  const owner = await server.user({ ownerOf: storeId });
  const buyer = await server.user({ balanceKobo: naira(100_000_000) });
  return {
    ...show,
    owner,
    buyer,
    get: (path) => owner.get(`/stores/${storeId}/${path}`),
    sell: (...seats) => buySeats(buyer, show, seats),
    refund: ({ id }, as = owner) => as.post(`/stores/${storeId}/sales/${id}/refund`, { reason }),
    cancel: () => owner.post(`/stores/${storeId}/shows/${show.showtimeId}/cancel`, { reason }),
    payOut: (amountKobo, reference?) =>
      admin.post(`/admin/stores/${storeId}/payouts`, payout(amountKobo, reference)),
    payingOut: (amountKobo) => (tx) =>
      payStore(tx, storeId, { caller: admin, body: payout(amountKobo, 'NIP0') }),
  };
}

describe('refunding an order', () => {
  test('it happens once, frees the seats, and shows the store nothing of the customer’s wallet', async () => {
    const store = await cinema();
    const before = await store.buyer.balance();
    const sale = await store.sell('A1', 'A2');
    expect(await race(5, () => store.refund(sale))).toEqual({ ok: 5 });
    expect(await store.buyer.balance()).toBe(before);
    const detail = await store.get(`sales/${sale.id}`);
    expect(detail).toMatchObject({ status: 'reversed', tickets: [], refund: { detail: reason } });
    expect(detail).not.toHaveProperty('timeline');
    expect(await store.sell('A1')).toMatchObject({ status: 'success' });
  });

  test('it takes the owner of the store that was paid', async () => {
    const [store, other] = [await cinema(), await cinema()];
    const sale = await store.sell('A1');
    expect(await outcome(store.refund(sale, await server.user({ staffOf: store.storeId })))).toBe(
      'forbidden',
    );
    expect(await outcome(other.refund(sale))).toBe('not_found');
    expect(await outcome(other.get(`sales/${sale.id}`))).toBe('not_found');
    expect((await other.get(`sales?search=${sale.reference}`)).items).toEqual([]);
  });

  test('more than the store is owed takes an admin, and the debt comes off later sales', async () => {
    const store = await cinema();
    const sale = await store.sell('A1');
    await nextDay();
    await store.payOut(SEAT);
    expect(await outcome(store.refund(sale))).toBe('insufficient_funds');
    expect(await outcome(store.cancel())).toBe('insufficient_funds');
    await server.advance(1);
    expect(await store.get(`sales/${sale.id}`)).toMatchObject({ status: 'success' });

    await admin.post(`/admin/shows/${store.showtimeId}/cancel`, { reason });
    await server.advance(1);
    expect(await store.get('overview')).toMatchObject({ owedKobo: -SEAT, payableKobo: 0 });
    await buySeats(store.buyer, await addShowtime(server, store), ['A1', 'A2', 'A3']);
    await nextDay();
    expect(await store.get('overview')).toMatchObject({ owedKobo: 2 * SEAT, payableKobo: 2 * SEAT });
  });
});

describe('payouts', () => {
  test('an admin pays out what a closed account is owed, once, and nothing from an open one', async () => {
    const amountKobo = naira(500);
    const user = await server.user({ balanceKobo: amountKobo });
    const payOut = (bankReference) =>
      admin.post(`/admin/customers/${user.id}/payouts`, payout(amountKobo, bankReference));
    expect(await outcome(payOut('NIP 1'))).toBe('conflict');
    const payment = await user.pay({ kind: 'airtime', phone: user.phone, amountKobo });
    await user.post('/me/close', { pin: user.pin });
    await admin.post(`/admin/payments/${payment.id}/reverse`, { reason: 'Never delivered' });
    const before = await admin.get('/admin/books');

    const rival = (tx) => payClosedAccount(tx, user.id, { caller: admin, body: payout(amountKobo, 'NIP 1') });
    expect(await behind(server, rival, () => outcome(payOut('nip1')))).toBe('ok');
    expect(await outcome(payOut('NIP 2'))).toBe('insufficient_funds');
    expect(await admin.get('/admin/books')).toMatchObject({
      exact: true,
      cashKobo: before.cashKobo - amountKobo,
    });
    expect((await admin.get('/admin/audit-log')).items[0].subject).toContain(`${user.id}, NIP1`);
  });

  test('a ticket is payable the day after its show, and a bank reference counts once', async () => {
    const store = await cinema({ startsInMs: DAY_MS, store: { name: 'Payable Pictures' } });
    const listed = async () =>
      (await admin.get('/admin/store-balances?payable=true&search=payable+pic')).items;
    await store.sell('A1', 'A2');
    await nextDay();
    expect([await outcome(store.payOut(1)), await listed()]).toEqual(['insufficient_funds', []]);
    await nextDay();
    expect(await outcome(store.payOut(2 * SEAT + 1))).toBe('insufficient_funds');
    expect(await race(4, (index) => store.payOut(SEAT, index % 2 ? 'nip 1' : 'NIP1'))).toEqual({ ok: 4 });
    expect(await outcome(store.payOut(1))).toBe('conflict');
    expect(await listed()).toMatchObject([{ owedKobo: SEAT, payableKobo: SEAT }]);
    expect((await store.get('payouts')).items).toMatchObject([{ amountKobo: SEAT, bankReference: 'NIP1' }]);
  });

  test.each(['payout then payout', 'payout then refund', 'refund then payout'])(
    '%s cannot both take the same money',
    async (order) => {
      const store = await cinema();
      const sale = await store.sell('A1');
      await nextDay();
      const refunding = (tx) => refundSale(tx, { storeId: store.storeId, id: sale.id }, reason);
      const second = await behind(
        server,
        order.startsWith('payout') ? store.payingOut(SEAT) : refunding,
        () => outcome(order.endsWith('payout') ? store.payOut(SEAT) : store.refund(sale)),
      );
      expect(second).toBe('insufficient_funds');
      expect(await store.get('overview')).toMatchObject({ owedKobo: 0 });
    },
  );

  test('what a cancelled show has still to refund is not payable', async () => {
    const store = await cinema();
    const sale = await store.sell('A1');
    await nextDay();
    await transact(server.ctx, async (tx) => {
      await lockPayment(tx, sale.id);
      await store.cancel();
      expect(await store.get('overview')).toMatchObject({ owedKobo: SEAT, payableKobo: 0 });
    });
  });
});

describe('figures', () => {
  test('the overview counts today’s sales, and box-office seats but not held ones', async () => {
    const store = await cinema();
    await store.sell('A1', 'A2');
    await store.refund(await store.sell('A3'));
    await holdSeats(store.buyer, store, ['B1']);
    await server.db.insertInto('takenSeats').values({ showtimeId: store.showtimeId, seat: 'C1' }).execute();
    const { days } = await store.get('overview');
    expect(days.map(({ salesKobo }) => salesKobo)).toEqual([0, 0, 0, 0, 0, 0, naira(6000)]);
    expect(days.at(-1)).toMatchObject({ orders: 2, refunds: 1, refundsKobo: naira(2000) });
    expect((await store.get(`attendance?date=${today()}`)).items).toMatchObject([
      { capacity: 80, sold: 2, blocked: 1, admitted: 0, salesKobo: naira(4000) },
    ]);
  });

  test('a statement equals the ledger past 32 bits, before and after its days are closed', async () => {
    const priceKobo = naira(10_000_000) + 1;
    const store = await cinema({ priceKobo, movie: { title: '=1+1' } });
    await store.sell('A1', 'A2', 'A3');
    const sale = await store.sell('A4');
    await nextDay();
    const period = `from=${today()}&to=${today()}`;
    await store.refund(sale);
    await store.payOut(naira(500));
    const { rows } = await sql<{ kobo: number }>`
      select sum(case when to_account ^@ 'store:' then amount_kobo else -amount_kobo end) as kobo
      from ledger where ${`store:${store.storeId}`} in (from_account, to_account)`.execute(server.db);
    await nextDay();
    await store.payOut(1, 'NIP2');

    const open = await store.get(`statement?${period}`);
    expect(open).toMatchObject({
      openingKobo: 4 * (priceKobo - naira(100_000)),
      salesKobo: 0,
      refundsKobo: priceKobo,
      pointsKobo: -naira(100_000),
      payoutsKobo: naira(500),
      closingKobo: rows[0].kobo,
      owedKobo: rows[0].kobo - 1,
    });
    await expect.poll(() => closeDaysOf(store)).toHaveLength(2);
    expect(await store.get(`statement?${period}`)).toEqual(open);

    const lines = (await store.get(`statement/csv?${period}`)).trim().split('\r\n');
    expect(lines.slice(1)).toEqual([
      expect.stringMatching(/"Opening balance",,,,,39600000.04$/),
      expect.stringMatching(/"Points returned",.*,100000.00,39700000.04$/),
      expect.stringMatching(/"Refund",.*"'=1\+1".*,-10000000.01,29700000.03$/),
      expect.stringMatching(/"Payout","NIP1",,,-500.00,29699500.03$/),
      expect.stringMatching(/"Closing balance",,,,,29699500.03$/),
    ]);
    expect(await checkBooks(server.ctx)).toMatchObject({ exact: true });
  });

  test('a sale that commits after midnight is not left out of its day', async () => {
    const store = await cinema();
    await store.sell('A1');
    const quote = await quoteSeats(store.buyer, store, ['A2']);
    await transact(server.ctx, async (tx) => {
      await startPayment(tx, { ...quote, userId: store.buyer.id }, { type: 'wallet' });
      await nextDay();
      await closeDaysOf(store);
    });
    await expect.poll(() => closeDaysOf(store)).toMatchObject([{ orders: 2, closingKobo: 2 * SEAT }]);
  });
});

async function closeDaysOf({ storeId }) {
  await closeStoreDays.run(server.ctx);
  return server.db.selectFrom('storeDays').selectAll().where('storeId', '=', storeId).execute();
}
