import { randomInt } from 'node:crypto';
import { formatPhone } from '@faaji/contract/phone';
import { HOUR_MS } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { lockPayment } from '../src/core/checkout/payments.ts';
import { ensureUser } from '../src/core/identity/users.ts';
import { refundTickets } from '../src/core/tickets/issue.ts';
import { lockName, transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { overlapping } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { addShow, giveTickets } from './support/tickets.ts';

const server = await testServer();

async function holding(showOptions = {}) {
  const user = await server.user({ displayName: 'Ọlábísí' });
  const show = await addShow(server, showOptions);
  const [ticket] = await giveTickets(server, user, show);
  return { user, show, ticket };
}

const unusedNumber = () => `+23490${randomInt(1e7, 1e8)}`;
const ticketsOf = async (user, query = '') => (await user.get(`/tickets${query}`)).items;
const noticesOf = async (user) => (await user.get('/notices')).items;
const transfer = (user, ticket, phone, pin = user.pin) =>
  user.post(`/tickets/${ticket.id}/transfer`, { phone, pin });
const takeBack = (user, ticket) => user.post(`/tickets/${ticket.id}/take-back`);
const refund = ({ paymentId }) =>
  transact(server.ctx, async (tx) => refundTickets(tx, await lockPayment(tx, paymentId)));
const markUsed = (db, { id }) =>
  db.updateTable('tickets').set({ status: 'used' }).where('id', '=', id).execute();

const during = (first, ...calls) => overlapping(server, first, ...calls.map((call) => () => outcome(call())));

test('a ticket is upcoming until its show ends, and then has expired', async () => {
  const { user, show, ticket } = await holding();
  await giveTickets(server, user, await addShow(server, { startsInMs: 9 * HOUR_MS }), ['A1']);
  expect(await user.get(`/tickets/${ticket.id}`)).toMatchObject({
    kind: 'movie',
    status: 'active',
    seat: 'F7',
    startsAt: show.startsAt.toISOString(),
    qrCode: expect.stringMatching(/^[0-9A-Z]{32}$/),
    shortCode: expect.stringMatching(/^[0-9A-Z]{12}$/),
  });

  await server.advance(2 * HOUR_MS);
  expect(await ticketsOf(user, '?when=upcoming')).toHaveLength(2);
  await server.advance(HOUR_MS);
  expect(await ticketsOf(user, '?when=upcoming')).toMatchObject([{ seat: 'A1', status: 'active' }]);
  expect(await ticketsOf(user, '?when=past')).toMatchObject([{ seat: 'F7', status: 'expired' }]);
  expect(await ticketsOf(user)).toHaveLength(2);
});

test('tickets bought together page without a gap or a repeat', async () => {
  const user = await server.user();
  await giveTickets(server, user, await addShow(server), ['A1', 'A2', 'A3']);
  const first = await user.get('/tickets?limit=2');
  const seats: string[] = [...first.items, ...(await ticketsOf(user, `?cursor=${first.nextCursor}`))].map(
    ({ seat }) => seat,
  );
  expect(seats.toSorted()).toEqual(['A1', 'A2', 'A3']);
});

test('no ticket is issued for a sold seat, a show being cancelled, or one that has started', async () => {
  const { user, show } = await holding();
  await expect(giveTickets(server, user, show, ['F8', 'F7'])).rejects.toMatchObject({ code: 'seat_taken' });

  const cancel = async (tx) => {
    await lockName(tx, `show:${show.id}`);
    await tx.db.updateTable('shows').set({ cancelled: true }).where('id', '=', show.id).execute();
  };
  expect(await during(cancel, () => giveTickets(server, user, show, ['F8']))).toEqual(['not_on_sale']);

  const started = await addShow(server, { startsInMs: 0 });
  await expect(giveTickets(server, user, started)).rejects.toMatchObject({ code: 'not_on_sale' });
  expect(await ticketsOf(user)).toHaveLength(1);
});

test('a transfer gives the recipient a new ticket, whose secrets only they see', async () => {
  const { user, ticket } = await holding();
  const friend = await server.user({ displayName: 'Chidi' });
  await transfer(user, ticket, formatPhone(friend.phone));

  const [received] = await ticketsOf(friend);
  expect(received).toMatchObject({ status: 'active', seat: 'F7', transferredTo: null });
  for (const field of ['id', 'qrCode', 'shortCode']) expect(received[field]).not.toBe(ticket[field]);
  expect(await ticketsOf(user)).toMatchObject([
    {
      status: 'transferred',
      qrCode: null,
      shortCode: null,
      transferredTo: { name: 'Chidi', waiting: false },
    },
  ]);
  expect(await noticesOf(friend)).toMatchObject([
    { type: 'ticket_received', title: 'Ọlábísí sent you a ticket', link: `/tickets/${received.id}` },
  ]);

  const missing = { status: 404 };
  await expect(user.get(`/tickets/${received.id}`)).rejects.toMatchObject(missing);
  await expect(transfer(user, received, unusedNumber())).rejects.toMatchObject(missing);
  await expect(takeBack(user, received)).rejects.toMatchObject(missing);
  await expect(takeBack(user, ticket)).rejects.toMatchObject({ detail: 'Chidi already has this ticket.' });
});

test('a wrong PIN, one’s own number or a show that has started leaves the ticket as it was', async () => {
  const { user, ticket } = await holding();
  await expect(transfer(user, ticket, unusedNumber(), '9137')).rejects.toMatchObject({ code: 'wrong_pin' });
  await expect(transfer(user, ticket, formatPhone(user.phone))).rejects.toMatchObject({
    code: 'invalid_request',
  });
  await server.advance(HOUR_MS);
  await expect(transfer(user, ticket, unusedNumber())).rejects.toMatchObject({ code: 'not_transferable' });
  expect(await ticketsOf(user)).toMatchObject([{ status: 'active', qrCode: ticket.qrCode }]);
});

test('one transfer asked for ten times happens once, and every caller is told that it worked', async () => {
  const { user, ticket } = await holding();
  const friend = await server.user();
  expect(await race(10, () => transfer(user, ticket, friend.phone))).toEqual({ ok: 10 });
  expect(await ticketsOf(friend)).toHaveLength(1);
  expect(await noticesOf(friend)).toHaveLength(1);
});

test('of transfers to five people at once, one wins', async () => {
  const user = await server.user();
  const [ticket] = await giveTickets(server, user, await addShow(server, { kind: 'event' }), [null]);
  const friends = await Promise.all(Array.from({ length: 5 }, () => server.user()));
  expect(await race(5, (index) => transfer(user, ticket, friends[index].phone))).toEqual({
    ok: 1,
    not_transferable: 4,
  });
  expect((await Promise.all(friends.map((friend) => ticketsOf(friend)))).flat()).toHaveLength(1);
});

test('a ticket that is being admitted cannot be transferred', async () => {
  const { user, ticket } = await holding();
  const results = await during(
    (tx) => markUsed(tx.db, ticket),
    () => transfer(user, ticket, unusedNumber()),
  );
  expect(results).toEqual(['not_transferable']);
  expect(await ticketsOf(user)).toMatchObject([{ status: 'used', transferredTo: null }]);
});

test('a ticket waits for a number with no account, which gets one text and then claims it', async () => {
  const { user, ticket } = await holding();
  const phone = unusedNumber();
  await transfer(user, ticket, phone);
  expect(await transfer(user, ticket, phone)).toMatchObject({
    transferredTo: { phone, name: null, waiting: true },
  });
  await expect
    .poll(() => server.textsTo(phone))
    .toEqual([expect.stringMatching(/^Olabisi sent you a ticket.*The Last Ferry/)]);

  const friend = await server.user({ phone });
  expect(await ticketsOf(friend)).toMatchObject([{ status: 'active', seat: 'F7' }]);
  expect(await noticesOf(friend)).toMatchObject([
    { type: 'ticket_received', title: 'Ọlábísí sent you a ticket' },
  ]);
  await expect(takeBack(user, ticket)).rejects.toMatchObject({ code: 'conflict' });
});

test('taking a ticket back gives it new secrets once, and leaves nothing to claim', async () => {
  const { user, ticket } = await holding();
  const phone = unusedNumber();
  await transfer(user, ticket, phone);

  const mine = await takeBack(user, ticket);
  expect(mine).toMatchObject({ id: ticket.id, status: 'active', transferredTo: null });
  for (const field of ['qrCode', 'shortCode']) expect(mine[field]).not.toBe(ticket[field]);
  expect(await takeBack(user, ticket)).toEqual(mine);
  expect(await ticketsOf(await server.user({ phone }))).toEqual([]);
});

test('a ticket sent while its number is signing up is not left waiting', async () => {
  const { user, ticket } = await holding();
  const phone = unusedNumber();
  await during(
    (tx) => ensureUser(tx, phone),
    () => transfer(user, ticket, phone),
  );
  expect(await ticketsOf(await server.user({ phone }))).toMatchObject([{ status: 'active' }]);
});

test('a ticket that is being claimed cannot be taken back', async () => {
  const { user, ticket } = await holding();
  const phone = unusedNumber();
  await transfer(user, ticket, phone);
  expect(
    await during(
      (tx) => ensureUser(tx, phone),
      () => takeBack(user, ticket),
    ),
  ).toEqual(['conflict']);
});

test('a refund ends used, passed-on and waiting tickets, and tells each other holder once', async () => {
  const [payer, friend, phone] = [await server.user(), await server.user(), unusedNumber()];
  const show = await addShow(server);
  const seats = ['A1', 'A2', 'A3', 'A4'];
  const [used, waiting, ...passedOn] = await giveTickets(server, payer, show, seats);
  await markUsed(server.db, used);
  await transfer(payer, waiting, phone);
  for (const ticket of passedOn) await transfer(payer, ticket, friend.phone);
  await refund(used);

  expect(await payer.get(`/tickets/${used.id}`)).toMatchObject({ status: 'refunded' });
  expect(await ticketsOf(friend)).toMatchObject([{ status: 'refunded' }, { status: 'refunded' }]);
  expect((await noticesOf(friend)).filter(({ type }) => type === 'ticket_refunded')).toHaveLength(1);
  expect(await noticesOf(payer)).toEqual([]);
  await expect(takeBack(payer, waiting)).rejects.toMatchObject({ detail: 'This ticket has been refunded.' });
  expect(await ticketsOf(await server.user({ phone }))).toEqual([]);
  expect(await giveTickets(server, friend, show, seats)).toHaveLength(4);
});

test('a ticket that is changing hands does not escape its refund', async () => {
  const { user, ticket } = await holding();
  const friend = await server.user();
  // The transfer stalls at its last step, the notice, with the new ticket not yet committed.
  await during(
    (tx) => lockName(tx, `notices:${friend.id}`),
    () => transfer(user, ticket, friend.phone),
    () => refund(ticket),
  );
  expect(await ticketsOf(friend)).toMatchObject([{ status: 'refunded' }]);
});
