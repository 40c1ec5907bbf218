import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import { lockWallet } from '../src/core/ledger/wallets.ts';
import { transact } from '../src/platform/scope.ts';
import { buySeats, holdSeats, makeCinema, quoteSeats } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { behind, overlapping } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

const server = await testServer();

const buyer = () => server.user({ balanceKobo: naira(5000) });
const several = (count, make) => Promise.all(Array.from({ length: count }, () => make()));
const rowA = (count) => Array.from({ length: count }, (_, index) => `A${index + 1}`);
const ticketsOf = async (user) => (await user.get('/tickets')).items;

/** The seats that are not free, as `user` sees them. */
async function seatsSeenBy(user, { showtimeId }) {
  const { seats } = await user.get(`/showtimes/${showtimeId}/seats`);
  return Object.fromEntries(
    seats.filter(({ state }) => state !== 'free').map(({ seat, state }) => [seat, state]),
  );
}

describe('holding', () => {
  test('seats are read as typed, and are mine to me and taken to others', async () => {
    const [show, user, other] = [await makeCinema(server), await buyer(), await buyer()];
    const hold = await holdSeats(user, show, ['f10', ' F-09', 'F9', 'f 10']);

    expect(hold.seats).toEqual(['F9', 'F10']);
    expect(await seatsSeenBy(user, show)).toEqual({ F9: 'mine', F10: 'mine' });
    expect(await seatsSeenBy(other, show)).toEqual({ F9: 'taken', F10: 'taken' });
    expect(await user.get(`/showtimes/${show.showtimeId}`)).toMatchObject({ hold, taken: [], seatsLeft: 78 });
  });

  test.each([
    [[], 'Choose from 1 to 10 seats.'],
    [[...rowA(10), 'B1'], 'Choose from 1 to 10 seats.'],
    [['7F'], 'Name a seat by row and number, such as F7.'],
    [['A1', 'Z9'], 'Screen 1 has no seat Z9.'],
  ])('%j is refused with the cause', async (seats, detail) => {
    const held = holdSeats(await buyer(), await makeCinema(server), seats);
    await expect(held).rejects.toMatchObject({ code: 'invalid_request', detail });
  });

  test('changing seats keeps the deadline, and a change that loses a seat changes nothing', async () => {
    const [show, user, other] = [await makeCinema(server), await buyer(), await buyer()];
    const first = await holdSeats(user, show, ['A1', 'A2']);
    await server.advance(4 * MINUTE_MS);
    expect(await holdSeats(user, show, ['A2', 'A3'])).toEqual({ ...first, seats: ['A2', 'A3'] });

    await holdSeats(other, show, ['A1']);
    await expect(holdSeats(user, show, ['A1', 'A4'])).rejects.toMatchObject({
      code: 'seat_taken',
      detail: 'Seat A1 just went to someone else. Choose another.',
    });
    expect(await seatsSeenBy(user, show)).toEqual({ A1: 'taken', A2: 'mine', A3: 'mine' });
  });

  test('a hold lapses after 10 minutes, and those watching the map hear of it', async () => {
    const [show, user, other] = [await makeCinema(server), await buyer(), await buyer()];
    const stream = await listen(server, other, `/showtimes/${show.showtimeId}/stream`);
    await expect.poll(() => stream.named('ready')).toHaveLength(1);
    const quote = await quoteSeats(user, show, ['A1']);
    await expect.poll(() => stream.named('changed')).toHaveLength(1);
    await server.advance(10 * MINUTE_MS);

    await expect.poll(() => stream.named('changed')).toHaveLength(2);
    await expect(user.confirm(quote)).rejects.toMatchObject({ code: 'hold_expired' });
    await expect(user.post('/payments', quote.request)).rejects.toMatchObject({ code: 'hold_expired' });
    expect(await user.balance()).toBe(naira(5000));
  });

  test('a lapsed seat can be bought before any sweep has run', async () => {
    const [show, user, other] = [await makeCinema(server), await buyer(), await buyer()];
    await holdSeats(user, show, ['A1']);
    await server.clock.advance(10 * MINUTE_MS);

    expect(await seatsSeenBy(other, show)).toEqual({});
    expect(await buySeats(other, show, ['A1'])).toMatchObject({ status: 'success' });
  });

  test('only its owner can give up a hold or pay for it', async () => {
    const [show, user, other] = [await makeCinema(server), await buyer(), await buyer()];
    const { id } = await holdSeats(user, show, ['A1']);
    await expect(other.delete(`/holds/${id}`)).rejects.toMatchObject({ status: 404 });
    await expect(other.pay({ kind: 'movie', holdId: id })).rejects.toMatchObject({ status: 404 });
    expect(await seatsSeenBy(other, show)).toEqual({ A1: 'taken' });

    await user.delete(`/holds/${id}`);
    expect(await seatsSeenBy(other, show)).toEqual({});
  });

  test('requests at once make one hold on a showtime, and no more than 40 held seats in all', async () => {
    const [show, user, hoarder] = [await makeCinema(server), await buyer(), await buyer()];
    const holds = await Promise.all(rowA(8).map((seat) => holdSeats(user, show, [seat])));
    expect(new Set(holds.map(({ id }) => id)).size).toBe(1);

    const shows = await several(6, () => makeCinema(server));
    expect(await race(6, (index) => holdSeats(hoarder, shows[index], rowA(10)))).toEqual({
      ok: 4,
      limit_reached: 2,
    });
  });
});

describe('paying', () => {
  test('two seats cost their price, earn points and become tickets; a refund frees them', async () => {
    const [show, user] = [await makeCinema(server), await buyer()];
    const payment = await buySeats(user, show, ['F5', 'F6']);
    expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(1000), points: 40 });
    expect(await ticketsOf(user)).toMatchObject([{ status: 'active' }, { status: 'active' }]);
    await server.advance(40 * MINUTE_MS);
    expect(await seatsSeenBy(user, show)).toEqual({ F5: 'taken', F6: 'taken' });

    await transact(server.ctx, (tx) => reverse(tx, payment.id, 'Reversed', 'Bought by mistake.'));
    expect(await ticketsOf(user)).toMatchObject([{ status: 'refunded' }, { status: 'refunded' }]);
    expect(await buySeats(user, show, ['F5', 'F6'])).toMatchObject({ status: 'success' });
  });

  test('of 50 buyers for one seat, one gets it and nobody else is charged', async () => {
    const [show, users] = [await makeCinema(server), await several(50, buyer)];
    expect(await race(50, (index) => buySeats(users[index], show, ['F7']))).toEqual({
      ok: 1,
      seat_taken: 49,
    });
    expect(await race(50, (index) => users[index].balance(), String)).toEqual({
      [naira(3000)]: 1,
      [naira(5000)]: 49,
    });
  });

  test('a buyer waits on no row that the show’s other buyers use', async () => {
    const [show, user] = [await makeCinema(server), await buyer()];
    await transact(server.ctx, async (tx) => {
      for (const table of ['shows', 'showtimes', 'screens', 'movies', 'stores'])
        await tx.db.selectFrom(table).select('id').forUpdate().execute();
      expect(await buySeats(user, show, ['A1'])).toMatchObject({ status: 'success' });
    });
  });

  test('two quotes for one hold are paid once', async () => {
    const [show, user] = [await makeCinema(server), await buyer()];
    const quotes = [await quoteSeats(user, show, ['A1']), await quoteSeats(user, show, ['A1'])];
    expect(await race(2, (index) => user.confirm(quotes[index]))).toEqual({ ok: 1, conflict: 1 });
    expect(await user.balance()).toBe(naira(3000));
  });

  test('a payment made in time keeps its seats, however long the debit waits', async () => {
    const [show, user, rival] = [await makeCinema(server), await buyer(), await buyer()];
    const quote = await quoteSeats(user, show, ['A1', 'A2']);
    const results = await overlapping(
      server,
      (tx) => lockWallet(tx, user.id),
      () => outcome(user.confirm(quote)),
      () => outcome(server.advance(10 * MINUTE_MS)),
      () => outcome(holdSeats(rival, show, ['A1'])),
    );
    expect(results).toEqual(['ok', 'ok', 'seat_taken']);
    expect(await ticketsOf(user)).toHaveLength(2);
  });

  test('a seat that is freed just after it was priced is not paid for', async () => {
    const [show, user] = [await makeCinema(server), await buyer()];
    const quote = await quoteSeats(user, show, ['A1', 'A2']);
    const free = ({ db }) =>
      db
        .deleteFrom('takenSeats')
        .where((eb) => eb.and({ showtimeId: show.showtimeId, seat: 'A1' }))
        .execute();
    expect(await behind(server, free, () => outcome(user.confirm(quote)))).toBe('hold_expired');
    expect([await user.balance(), await ticketsOf(user)]).toEqual([naira(5000), []]);
  });

  test('a quote is refused once its seats have changed or its show has started', async () => {
    const [show, user] = [await makeCinema(server, { startsInMs: 5 * MINUTE_MS }), await buyer()];
    const [stale, quote] = [await quoteSeats(user, show, ['A1']), await quoteSeats(user, show, ['A2'])];
    await expect(user.confirm(stale)).rejects.toMatchObject({ code: 'price_changed' });

    await server.advance(5 * MINUTE_MS);
    await expect(user.confirm(quote)).rejects.toMatchObject({ code: 'not_on_sale' });
    expect(await user.balance()).toBe(naira(5000));
  });

  test('a declined card leaves the hold as it was', async () => {
    const [show, user] = [await makeCinema(server), await buyer()];
    const hold = await holdSeats(user, show, ['A1']);
    await server.setGateway({ charge: 'fail' });
    expect(await user.pay({ kind: 'movie', holdId: hold.id }, user.card)).toMatchObject({ status: 'failed' });

    expect(await user.get(`/showtimes/${show.showtimeId}`)).toMatchObject({ hold });
    expect(await user.pay({ kind: 'movie', holdId: hold.id })).toMatchObject({ status: 'success' });
  });
});

describe('a card charge that is slow to settle', () => {
  /** The bank takes the money for seat A1, and says nothing until `answer` is called. */
  async function pendingPurchase(startsInMs = DAY_MS) {
    const [show, user] = [await makeCinema(server, { startsInMs }), await server.user()];
    const silence = vi.spyOn(server.gateway, 'status').mockRejectedValue(new Error('No answer'));
    onTestFinished(() => silence.mockRestore());
    await server.setGateway({ charge: 'lose_reply' });
    const payment = await buySeats(user, show, ['A1'], user.card);
    async function answer() {
      silence.mockRestore();
      await server.advance(MINUTE_MS);
      return (await user.get(`/payments/${payment.id}`)).status;
    }
    return { show, user, payment, answer };
  }

  test('keeps its seats past the hold’s end, safe from changes and a second payment', async () => {
    const { show, user, payment, answer } = await pendingPurchase();
    await server.advance(11 * MINUTE_MS);

    await expect(holdSeats(await buyer(), show, ['A1'])).rejects.toMatchObject({ code: 'seat_taken' });
    await expect(holdSeats(user, show, ['A2'])).rejects.toMatchObject({ code: 'conflict' });
    await expect(user.delete(`/holds/${payment.request.holdId}`)).rejects.toMatchObject({ code: 'conflict' });
    await expect(user.post('/payments', payment.request)).rejects.toMatchObject({ code: 'conflict' });
    expect(await answer()).toBe('success');
    expect(await ticketsOf(user)).toMatchObject([{ seat: 'A1', status: 'active' }]);
  });

  test('goes to the wallet after two hours, and leaves the seat with its new buyer', async () => {
    const { show, user, answer } = await pendingPurchase();
    await server.advance(2 * HOUR_MS);
    await buySeats(await buyer(), show, ['A1']);

    expect(await answer()).toBe('reversed');
    expect([await user.balance(), await ticketsOf(user)]).toEqual([naira(2000), []]);
    expect(await seatsSeenBy(user, show)).toEqual({ A1: 'taken' });
  });

  test.each([
    ['has started', () => server.advance(15 * MINUTE_MS)],
    [
      'is cancelled',
      (id) => server.db.updateTable('shows').set({ cancelled: true }).where('id', '=', id).execute(),
    ],
  ])('goes to the wallet once the show %s', async (_, happen) => {
    const { show, user, answer } = await pendingPurchase(15 * MINUTE_MS);
    await happen(show.showtimeId);

    expect(await answer()).toBe('reversed');
    expect([await user.balance(), await ticketsOf(user)]).toEqual([naira(2000), []]);
  });
});
