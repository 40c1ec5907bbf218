import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { startPayment } from '../src/core/checkout/confirm.ts';
import { lockPayment } from '../src/core/checkout/payments.ts';
import { findBalance } from '../src/core/stores/balance.ts';
import { buySeats, makeCinema, quoteSeats } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { buyTickets, makeEvent } from './support/events.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const FUNDS = naira(20_000);
const customer = () => server.user({ balanceKobo: FUNDS });
const ticketsOf = async (user) => (await user.get('/tickets')).items;

async function cinema() {
  const show = await makeCinema(server);
  const owner = await server.user({ ownerOf: show.storeId });
  const path = `/stores/${show.storeId}`;
  return {
    ...show,
    cancel: (as = owner, reason = 'The power failed') =>
      as.post(`${path}/shows/${show.showtimeId}/cancel`, { reason }),
    scan: async ({ qrCode }) => (await owner.post(`${path}/scans`, { qrCode, scanId: randomUUID() })).result,
  };
}

test('cancelling refunds whoever paid, once, for used and passed-on tickets too', async () => {
  const [show, buyer, friend] = [await cinema(), await customer(), await customer()];
  const payment = await buySeats(buyer, show, ['A1', 'A2', 'A3']);
  const [used, passed, waiting] = await ticketsOf(buyer);
  expect(await show.scan(used)).toBe('admitted');
  await buyer.post(`/tickets/${passed.id}/transfer`, { phone: friend.phone, pin: buyer.pin });
  await buyer.post(`/tickets/${waiting.id}/transfer`, { phone: '0703 555 0101', pin: buyer.pin });

  expect(await race(3, () => show.cancel())).toEqual({ ok: 3 });
  await server.advance(1);

  expect(await buyer.get('/wallet')).toMatchObject({ balanceKobo: FUNDS, points: 0 });
  expect(await friend.balance()).toBe(FUNDS);
  expect(await ticketsOf(friend)).toMatchObject([{ status: 'refunded' }]);
  expect((await friend.get('/notices')).items[0].type).toBe('ticket_refunded');
  expect((await buyer.get(`/payments/${payment.id}`)).timeline).toContainEqual(
    expect.objectContaining({ title: 'The show was cancelled', detail: 'The power failed' }),
  );
  expect(await findBalance(server.ctx, show.storeId)).toEqual({
    owedKobo: 0,
    refundingKobo: 0,
    payableKobo: 0,
  });
});

test('until the sweep reaches a ticket, it neither admits nor transfers, and it is not forgotten', async () => {
  const [show, buyer, other] = [await cinema(), await customer(), await customer()];
  const payment = await buySeats(buyer, show, ['A1']);
  await buySeats(other, show, ['A2']);
  const [ticket] = await ticketsOf(buyer);

  const transfer = await behind(
    server,
    async (tx) => {
      await lockPayment(tx, payment.id);
      await show.cancel();
      await server.advance(1);
      expect([await buyer.balance(), await other.balance()]).toEqual([FUNDS - naira(2000), FUNDS]);
      expect(await show.scan(ticket)).toBe('refunded');
    },
    () => outcome(buyer.post(`/tickets/${ticket.id}/transfer`, { phone: other.phone, pin: buyer.pin })),
  );
  expect(transfer).toBe('not_transferable');
  await server.advance(1);
  expect(await buyer.balance()).toBe(FUNDS);
});

test('a purchase under way as the show is cancelled is refunded, and a later one is refused', async () => {
  const [show, buyer, late] = [await cinema(), await customer(), await customer()];
  const [quote, lateQuote] = [await quoteSeats(buyer, show, ['A1']), await quoteSeats(late, show, ['A2'])];
  await behind(
    server,
    (tx) => startPayment(tx, { ...quote, userId: buyer.id }, { type: 'wallet' }),
    show.cancel,
  );
  expect(await outcome(late.confirm(lateQuote))).toBe('not_on_sale');
  await server.advance(1);
  expect([await buyer.balance(), await late.balance()]).toEqual([FUNDS, FUNDS]);
});

test('a card charge that is pending when an event is cancelled ends in the wallet', async () => {
  const [event, buyer] = [await makeEvent(server), await server.user()];
  await server.setGateway({ charge: 'arrive_late', delayMs: MINUTE_MS });
  expect(await buyTickets(buyer, event, 2, buyer.card)).toMatchObject({ status: 'pending' });
  await event.owner.post(`/stores/${event.storeId}/shows/${event.eventId}/cancel`, { reason: 'Rain' });
  await server.advance(2 * MINUTE_MS);
  expect(await buyer.balance()).toBe(naira(4000));
  expect(await ticketsOf(buyer)).toEqual([]);
});

test('only the show’s own owner may cancel it, and must say why', async () => {
  const [show, other] = [await cinema(), await makeEvent(server)];
  expect(await outcome(show.cancel(await server.user({ staffOf: show.storeId })))).toBe('forbidden');
  expect(await outcome(show.cancel(undefined, ' '))).toBe('invalid_request');
  const foreign = other.owner.post(`/stores/${other.storeId}/shows/${show.showtimeId}/cancel`, {
    reason: 'No',
  });
  expect(await outcome(foreign)).toBe('not_found');
  expect(await buySeats(await customer(), show, ['A1'])).toMatchObject({ status: 'success' });
});
