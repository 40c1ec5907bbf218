import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { buyTickets, makeEvent, quoteTickets, stockOf } from './support/events.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

const buyer = () => server.user({ balanceKobo: naira(5000) });
const ticketsOf = async (user) => (await user.get('/tickets')).items;

async function quotesFor(event, count, quantity) {
  const quoted = Array.from({ length: count }, async () => {
    const user = await buyer();
    return { user, quote: await quoteTickets(user, event, quantity) };
  });
  return Promise.all(quoted);
}

describe('browsing', () => {
  test('lists a city’s events soonest first, with the cheapest ticket left, and searches them', async () => {
    const later = await makeEvent(server, { city: 'Jos', title: 'Ọjọ́ Ayọ̀', startsInMs: DAY_MS });
    const sooner = await makeEvent(server, { city: 'jos', tier: { capacity: 1 } });
    await makeEvent(server, { city: 'Kano' });
    await later.editTier({ name: 'Early', priceKobo: naira(500), capacity: 1 }, randomUUID());
    const user = await buyer();
    const [early] = (await user.get(`/events/${later.eventId}`)).tiers;
    await buyTickets(user, { tierId: early.id });
    await buyTickets(user, sooner);

    const first = await user.get('/events?city=Jos&limit=1');
    expect(first.items).toMatchObject([{ id: sooner.eventId, storeId: sooner.storeId, fromKobo: null }]);
    expect(await user.get(`/events?city=Jos&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: later.eventId, startsAt: later.startsAt.toISOString(), fromKobo: naira(2000) }],
      nextCursor: null,
    });
    expect((await user.get('/events?search=ojo ayo')).items).toMatchObject([{ id: later.eventId }]);
    expect((await user.get('/events?search=%25')).items).toEqual([]);
    expect((await user.get('/event-cities')).cities.filter((city) => /jos/i.test(city))).toEqual(['Jos']);
  });

  const setRow = (table, id, changes) =>
    server.db.updateTable(table).set(changes).where('id', '=', id).execute();

  test.each([
    ['it is withdrawn', (event) => event.edit({ withdrawn: true })],
    ['its only tier is withdrawn', (event) => event.editTier({ withdrawn: true })],
    ['it is cancelled', (event) => setRow('shows', event.eventId, { cancelled: true })],
    ['its organiser is suspended', (event) => setRow('stores', event.storeId, { suspended: true })],
    ['it has started', () => server.advance(5 * MINUTE_MS)],
  ])('an event is neither listed nor sold once %s', async (_, stop) => {
    const [event, user] = [await makeEvent(server, { startsInMs: 5 * MINUTE_MS }), await buyer()];
    const quote = await quoteTickets(user, event);
    await stop(event);

    expect(await outcome(user.confirm(quote))).toBe('not_on_sale');
    expect((await user.get('/events')).items.map(({ id }) => id)).not.toContain(event.eventId);
    expect(await user.balance()).toBe(naira(5000));
  });
});

describe('buying', () => {
  test('gives tickets and points, and the tickets transfer and scan as a cinema’s do', async () => {
    const [event, user, friend] = [await makeEvent(server), await buyer(), await buyer()];
    await buyTickets(user, event, 2);
    expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(1000), points: 40 });
    expect((await user.get(`/events/${event.eventId}`)).tiers).toMatchObject([{ remaining: 98 }]);

    const [kept, given] = await ticketsOf(user);
    expect(kept).toMatchObject({ kind: 'event', status: 'active', seat: null, tier: 'Regular' });
    await user.post(`/tickets/${given.id}/transfer`, { phone: friend.phone, pin: user.pin });
    const [received] = await ticketsOf(friend);

    const results = [];
    for (const { qrCode } of [kept, kept, given, received]) {
      const scan = { qrCode, scanId: randomUUID(), eventId: event.eventId };
      results.push((await event.owner.post(`/stores/${event.storeId}/scans`, scan)).result);
    }
    expect(results).toEqual(['admitted', 'already_used', 'transferred', 'admitted']);
  });

  test('refuses a quantity that is not 1 to 10, or more than is left, and a changed price', async () => {
    const [event, user] = [await makeEvent(server, { tier: { capacity: 2 } }), await buyer()];
    for (const quantity of [0, -1, 1.5, 11])
      expect(await outcome(quoteTickets(user, event, quantity))).toBe('invalid_request');
    expect(await outcome(quoteTickets(user, { tierId: randomUUID() }))).toBe('not_found');
    await expect(quoteTickets(user, event, 3)).rejects.toMatchObject({
      code: 'sold_out',
      detail: 'Regular has only 2 tickets left.',
    });

    const quote = await quoteTickets(user, event);
    await event.editTier({ priceKobo: naira(2500) });
    expect(await outcome(user.confirm(quote))).toBe('price_changed');
  });

  test('50 buyers for the last 3 tickets: 3 are sold and nobody else is charged', async () => {
    const event = await makeEvent(server, { tier: { capacity: 3 } });
    const buyers = await quotesFor(event, 50, 1);

    expect(await race(50, (index) => buyers[index].user.confirm(buyers[index].quote))).toEqual({
      ok: 3,
      sold_out: 47,
    });
    expect(await race(50, (index) => buyers[index].user.balance(), String)).toEqual({
      [naira(3000)]: 3,
      [naira(5000)]: 47,
    });
    expect(await stockOf(event)).toMatchObject({ sold: 3, remaining: 0 });
  });

  test('a buyer passes others by, and waits on no row that they share', async () => {
    const [event, user] = [await makeEvent(server), await buyer()];
    await transact(server.ctx, async ({ db }) => {
      for (const table of ['shows', 'events', 'tiers', 'stores'] as const)
        await db.selectFrom(table).select('id').forUpdate().execute();
      await db.selectFrom('places').select('number').where('number', '<=', 5).forUpdate().execute();
      expect(await buyTickets(user, event, 2)).toMatchObject({ status: 'success' });
    });
    expect(await stockOf(event)).toMatchObject({ sold: 2, remaining: 98 });
  });

  test('nobody is told “sold out” over a ticket that another buyer then lets go', async () => {
    const event = await makeEvent(server, { tier: { capacity: 2 } });
    const [{ user, quote }] = await quotesFor(event, 1, 2);
    const rival = ({ db }) =>
      db.selectFrom('places').select('number').where('number', '=', 1).forUpdate().execute();
    expect(await behind(server, rival, () => outcome(user.confirm(quote)))).toBe('ok');
  });

  test('a short wallet, a declined card and a refund each leave the stock whole', async () => {
    const [event, user] = [await makeEvent(server, { tier: { capacity: 3 } }), await buyer()];
    expect(await outcome(buyTickets(user, event, 3))).toBe('insufficient_funds');
    await server.setGateway({ charge: 'fail' });
    expect(await buyTickets(user, event, 3, user.card)).toMatchObject({ status: 'failed' });
    const { id } = await buyTickets(user, event);
    await transact(server.ctx, (tx) => reverse(tx, id, 'Refunded', 'Asked for'));

    expect(await stockOf(event)).toMatchObject({ sold: 0, reserved: 0, remaining: 3 });
    expect(await ticketsOf(user)).toMatchObject([{ status: 'refunded' }]);
    expect(await user.balance()).toBe(naira(5000));
  });
});

describe('a card charge that is slow to settle', () => {
  /** The bank takes the money for the only ticket, and says nothing until `answer` is called. */
  async function pendingPurchase(startsInMs = DAY_MS) {
    const event = await makeEvent(server, { startsInMs, tier: { capacity: 1 } });
    const user = await server.user();
    await server.setGateway({ charge: 'lose_reply' });
    const bank = vi.spyOn(server.gateway, 'status').mockRejectedValue(new Error('No answer'));
    onTestFinished(() => bank.mockRestore());
    const { id } = await buyTickets(user, event, 1, user.card);
    async function answer() {
      bank.mockRestore();
      await server.advance(MINUTE_MS);
      const { status } = await user.get(`/payments/${id}`);
      return { status, tickets: (await ticketsOf(user)).length, balanceKobo: await user.balance() };
    }
    return { event, answer };
  }
  const REFUNDED = { status: 'reversed', tickets: 0, balanceKobo: naira(2000) };

  test('keeps its ticket from other buyers until it does', async () => {
    const { event, answer } = await pendingPurchase();
    await server.advance(25 * MINUTE_MS);
    expect(await stockOf(event)).toMatchObject({ sold: 0, reserved: 1, remaining: 0 });
    expect(await outcome(buyTickets(await buyer(), event))).toBe('sold_out');

    expect(await answer()).toEqual({ status: 'success', tickets: 1, balanceKobo: 0 });
    await server.advance(HOUR_MS);
    expect(await stockOf(event)).toMatchObject({ sold: 1, reserved: 0, remaining: 0 });
  });

  test('loses it after 30 minutes, and goes to the wallet', async () => {
    const { event, answer } = await pendingPurchase();
    await server.advance(30 * MINUTE_MS);
    await buyTickets(await buyer(), event);

    expect(await answer()).toEqual(REFUNDED);
    expect(await stockOf(event)).toMatchObject({ sold: 1, remaining: 0 });
  });

  test('loses it when the event starts', async () => {
    const { event, answer } = await pendingPurchase(5 * MINUTE_MS);
    await server.advance(5 * MINUTE_MS);
    expect(await stockOf(event)).toMatchObject({ reserved: 0, remaining: 1 });
    expect(await answer()).toEqual(REFUNDED);
  });
});
