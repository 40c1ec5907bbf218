import { randomUUID } from 'node:crypto';
import { LIMITS } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, formatDateTime, HOUR_MS } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { loadEvents } from '../dev/demo/events.ts';
import { startPayment } from '../src/core/checkout/confirm.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { saveEvent } from '../src/features/events/editing.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { buyTickets, makeCharity, makeEvent, quoteTickets, stockOf } from './support/events.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

const buyer = () => server.user({ balanceKobo: naira(100_000) });
const refund = ({ id }) => transact(server.ctx, (tx) => reverse(tx, id, 'Refunded', 'Asked for'));

const firstTicket = async (user) => (await user.get('/tickets')).items[0];
const postpone = ({ edit, draft }) =>
  edit({ startsAt: addMs(draft.startsAt, 7 * DAY_MS), endsAt: addMs(draft.endsAt, 7 * DAY_MS) });

async function scan({ owner, storeId }, holder) {
  const { qrCode } = await firstTicket(holder);
  return (await owner.post(`/stores/${storeId}/scans`, { qrCode, scanId: randomUUID() })).result;
}

describe('an event', () => {
  test('is made once however often it is sent, and is hidden until it has a tier', async () => {
    const { storeId, owner, draft } = await makeEvent(server);
    const id = randomUUID();
    expect(await race(5, () => owner.put(`/stores/${storeId}/events/${id}`, draft))).toEqual({ ok: 5 });

    expect((await owner.get(`/stores/${storeId}/events`)).items).toHaveLength(2);
    expect((await owner.get(`/stores/${storeId}/events?when=past`)).items).toEqual([]);
    expect(await outcome(owner.get(`/events/${id}`))).toBe('not_found');
  });

  test('refuses bad details, naming the cause', async () => {
    const { edit, editTier, startsAt } = await makeEvent(server);
    await expect(edit({ title: ' ' })).rejects.toThrow('Enter a title.');
    await expect(edit({ startsAt: 'soon' })).rejects.toThrow('400 invalid_request: startsAt');
    await expect(edit({ startsAt: addMs(startsAt, -DAY_MS) })).rejects.toThrow('in the future');
    await expect(edit({ endsAt: startsAt })).rejects.toThrow('must end after it starts');
    await expect(edit({ imageUrl: '/elsewhere.webp' })).rejects.toThrow('Upload the picture first');
    await expect(editTier({ priceKobo: 0 })).rejects.toThrow('Enter an amount from ₦100.00');
    await expect(editTier({ capacity: 100_001 })).rejects.toThrow('from 1 to 100,000 tickets');
    await expect(editTier({ name: 'REGULAR' }, randomUUID())).rejects.toThrow('Another tier has that name');
    expect(
      await race(LIMITS.tiersPerEvent, (index) => editTier({ name: `Tier ${index}` }, randomUUID())),
    ).toEqual({
      ok: LIMITS.tiersPerEvent - 1,
      limit_reached: 1,
    });
  });

  test('can be changed only by its own organiser’s owner', async () => {
    const [mine, theirs, charity] = [
      await makeEvent(server),
      await makeEvent(server),
      await makeCharity(server),
    ];
    const staff = await server.user({ staffOf: mine.storeId });
    const before = await mine.owner.get(mine.path);
    const viaTheirStore = `/stores/${theirs.storeId}/events/${mine.eventId}`;

    expect(await outcome(staff.put(mine.path, theirs.draft))).toBe('forbidden');
    expect(await outcome(theirs.owner.get(viaTheirStore))).toBe('not_found');
    expect(await outcome(theirs.owner.put(viaTheirStore, theirs.draft))).toBe('not_found');
    expect(await outcome(theirs.editTier({ name: 'Taken' }, mine.tierId))).toBe('not_found');
    expect(
      await outcome(charity.owner.put(`/stores/${charity.storeId}/events/${randomUUID()}`, mine.draft)),
    ).toBe('forbidden');
    expect(await mine.owner.get(mine.path)).toEqual(before);
  });

  test('starts no earlier once a ticket is sold, shows other edits on the ticket, and is fixed once over', async () => {
    const [event, user] = [await makeEvent(server), await buyer()];
    await buyTickets(user, event);
    await expect(event.edit({ startsAt: addMs(event.startsAt, -HOUR_MS / 2) })).rejects.toThrow(
      'not earlier',
    );
    await event.edit({ venue: 'The Cellar', withdrawn: true });
    expect((await user.get('/tickets')).items).toMatchObject([{ venue: 'The Cellar', status: 'active' }]);

    await server.advance(4 * HOUR_MS);
    expect(await outcome(event.edit())).toBe('conflict');
  });

  test('that is postponed keeps its tickets, tells each holder once, and is payable after its new day', async () => {
    const [event, user, friend] = [await makeEvent(server), await buyer(), await server.user()];
    await buyTickets(user, event, 3);
    await user.post(`/tickets/${(await firstTicket(user)).id}/transfer`, {
      phone: friend.phone,
      pin: user.pin,
    });
    await postpone(event);
    const payable = async () => (await event.owner.get(`/stores/${event.storeId}/overview`)).payableKobo;
    expect(await scan(event, friend)).toBe('too_early');

    await server.advance(7 * DAY_MS);
    for (const holder of [user, friend]) {
      const { items } = await holder.get('/notices');
      expect(items.filter(({ type }) => type === 'event_moved')).toMatchObject([
        { body: expect.stringContaining(formatDateTime(addMs(event.startsAt, 7 * DAY_MS))) },
      ]);
    }
    expect(await scan(event, friend)).toBe('admitted');
    expect(await payable()).toBe(0);
    await server.advance(DAY_MS + HOUR_MS);
    expect(await payable()).toBe(naira(5940));
  });

  test('that has just moved still lets a waiting ticket be taken back', async () => {
    const [event, user] = [await makeEvent(server), await buyer()];
    await buyTickets(user, event);
    const { id } = await firstTicket(user);
    await user.post(`/tickets/${id}/transfer`, { phone: '0909 555 0188', pin: user.pin });
    await postpone(event);
    expect(await user.post(`/tickets/${id}/take-back`)).toMatchObject({ status: 'active' });
  });

  test('is not postponed once a guest is in, or while a card is paying for the old start', async () => {
    const [begun, selling, user] = [await makeEvent(server), await makeEvent(server), await buyer()];
    await buyTickets(user, begun);
    await scan(begun, user);
    await expect(postpone(begun)).rejects.toThrow('Guests have been admitted');

    const quote = await quoteTickets(user, selling);
    const rival = (tx) => startPayment(tx, { ...quote, userId: user.id }, user.card);
    expect(await behind(server, rival, () => outcome(postpone(selling)))).toBe('conflict');
  });

  test('that moves while someone is paying does not sell them the new time', async () => {
    const [event, user] = [await makeEvent(server), await buyer()];
    const quote = await quoteTickets(user, event);
    const moved = { ...event.draft, about: '', withdrawn: false, startsAt: addMs(event.startsAt, HOUR_MS) };
    const rival = (tx) => saveEvent(tx, event, moved);
    expect(await behind(server, rival, () => outcome(user.confirm(quote)))).toBe('price_changed');
  });
});

describe('a tier', () => {
  test('counts exactly through refunds, shrinking and growing, and never goes below what is sold', async () => {
    const [event, user] = [await makeEvent(server, { tier: { capacity: 12 } }), await buyer()];
    const [first, , last] = [
      await buyTickets(user, event, 5),
      await buyTickets(user, event, 2),
      await buyTickets(user, event, 3),
    ];
    await refund(first);
    expect(await stockOf(event)).toMatchObject({ sold: 5, remaining: 7 });

    await expect(event.editTier({ capacity: 4 })).rejects.toThrow('below the 5 tickets already sold');
    await event.editTier({ capacity: 6 });
    expect(await stockOf(event)).toMatchObject({ sold: 5, remaining: 1 });
    await refund(last);
    expect(await stockOf(event)).toMatchObject({ sold: 2, remaining: 4 });

    await event.editTier({ capacity: 11 });
    await buyTickets(user, event, 9);
    expect(await stockOf(event)).toMatchObject({ sold: 11, remaining: 0 });
    const show = server.db.selectFrom('shows').select('capacity').where('id', '=', event.eventId);
    expect(await show.execute()).toEqual([{ capacity: 11 }]);
  });

  test('cannot shrink from under a sale that is going through', async () => {
    const [event, user] = [await makeEvent(server), await buyer()];
    const quote = await quoteTickets(user, event, 3);
    const rival = (tx) => startPayment(tx, { ...quote, userId: user.id }, user.card);
    expect(await behind(server, rival, () => outcome(event.editTier({ capacity: 2 })))).toBe('conflict');
  });
});

test('the demo always has events ahead, with a tier of 20 and one sold out', async () => {
  const user = await buyer();
  for (const laterMs of [0, 40 * DAY_MS]) {
    await server.advance(laterMs);
    await loadEvents(server.ctx);
    await loadEvents(server.ctx);
    const { items } = await user.get('/events?search=Lagoon Sessions');
    expect(items).toHaveLength(1);
    expect((await user.get(`/events/${items[0].id}`)).tiers.map(({ remaining }) => remaining)).toEqual([
      0, 2000, 20,
    ]);
  }
});
