import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { startPayment } from '../src/core/checkout/confirm.ts';
import { quote } from '../src/core/checkout/quote.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { notifyMany } from '../src/core/notices/notices.ts';
import { closeAccount } from '../src/features/account/close.ts';
import { transact } from '../src/platform/scope.ts';
import { freshCode, signInAgain } from './support/account.ts';
import { buySeats, makeCinema } from './support/cinema.ts';
import { outcome } from './support/client.ts';
import { buyTickets, makeCharity, makeEvent } from './support/events.ts';
import { foodRequest, makeRestaurant, moveOrder } from './support/food.ts';
import { behind } from './support/locks.ts';
import { msUntil, openDraw } from './support/lottery.ts';
import { testServer } from './support/server.ts';
import { addShow, giveTickets } from './support/tickets.ts';

const server = await testServer({ demo: true });
const admin = await server.user({ admin: true });
const restaurant = await makeRestaurant(server);

const STRANGER = { phone: '+2349015550100' };
const amountKobo = naira(1000);

const close = (user) => user.post('/me/close', { pin: user.pin });
const blockersOf = async (user) => (await user.get('/me/blockers')).blockers.map(({ title }) => title);
const sending = ({ phone }, changes = {}) => ({ kind: 'send', phone, amountKobo, ...changes });
const airtimeFor = ({ phone }) => ({ kind: 'airtime', phone, network: 'MTN', amountKobo });
const refund = (tx, payment) => reverse(tx, payment.id, 'Reversed', 'A mistake.');

const sendWithin = async (tx, sender, { phone }) =>
  startPayment(tx, await quote(tx, sender.id, { kind: 'send', phone, amountKobo }), { type: 'wallet' });

async function passTicket(user, { phone }) {
  const { id } = (await user.get('/tickets')).items.find(({ status }) => status === 'active');
  return user.post(`/tickets/${id}/transfer`, { phone, pin: user.pin });
}

async function playLottery(user) {
  const draw = await openDraw(server, user);
  await user.put('/lottery/age-confirmation', { confirmed: true });
  await user.pay({ kind: 'lottery', drawId: draw.id, entries: [draw.losing.slice(0, 2)] });
  return draw;
}

/** A customer who has used every service, with a friend on the other side of transfers. */
async function regular({ phone, displayName, address, meter }) {
  const user = await server.user({ phone, displayName, staffOf: restaurant.storeId });
  const friend = await server.user({ balanceKobo: naira(10_000) });
  const note = `Ask for ${displayName}`;
  await user.pay({ kind: 'fund', amountKobo: naira(30_000) }, user.card);
  const draw = await playLottery(user);

  await buySeats(user, await makeCinema(server), ['A1']);
  await passTicket(user, friend);
  await passTicket(friend, user);
  await buyTickets(user, await makeEvent(server));

  const order = await user.pay(foodRequest(restaurant, { address, note }));
  for (const status of ['accepted', 'preparing', 'dispatched', 'delivered'])
    await moveOrder(restaurant, order, status);
  await user.put(`/restaurants/${restaurant.storeId}/favourite`, { favourite: true });

  const schedule = { frequency: 'monthly', startsAt: addMs(server.clock.now(), 20 * DAY_MS) };
  await user.post('/airtime-rules', { ...airtimeFor(user), ...schedule, pin: user.pin });
  await user.pay({ kind: 'bill', billerCode: 'imole-prepaid', accountNumber: meter, amountKobo });
  await user.pay({ kind: 'donate', storeId: (await makeCharity(server)).storeId, amountKobo });
  const [shop] = (await user.get('/stores?kind=retail')).items;
  await user.pay({ kind: 'instore', storeCode: shop.code, amountKobo });

  for (const [payer, request] of [
    [user, airtimeFor(user)],
    [user, sending(friend, { note })],
    [friend, sending(user)],
  ]) {
    const mistake = await payer.pay(request);
    await transact(server.ctx, (tx) => refund(tx, mistake));
    await payer.pay(request);
    await payer.post('/payments', request);
  }
  await user.post('/redemptions', { points: 100, id: crypto.randomUUID() });
  return { user, friend, draw };
}

async function tablesMentioning(words) {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(server.db);
  const patterns = words.map((word) => `%${word}%`);
  const found = [];
  for (const { name } of rows) {
    const search = sql`select from ${sql.table(name)} t where t::text ilike any(${patterns}) limit 1`;
    if ((await search.execute(server.db)).rows.length > 0) found.push(name);
  }
  return found;
}

describe('the export', () => {
  test('holds every service’s records, and no secret', async () => {
    const details = {
      phone: '+2347025550177',
      displayName: 'Ọlábísí "<b>"',
      address: '3 Export Close',
      meter: '04512278901',
    };
    const { user, friend } = await regular(details);
    const data = await user.get('/me/export');
    expect(data).toMatchObject({
      profile: [{ phone: details.phone, displayName: details.displayName }],
      wallet: [{ balanceKobo: await user.balance() }],
      addresses: [{ address: details.address }],
      billAccounts: [{ accountNumber: details.meter }],
    });
    expect(Object.keys(data).filter((name) => data[name].length === 0)).toEqual(['autoRechargeRuns']);
    expect(data.payments).toHaveLength((await user.get('/activity')).items.length);

    const { rows } = await sql<{ secret: string }>`
      select pin_hash as secret from users where pin_hash is not null
      union select unnest(array[family_hash, token_hash]) from sessions
      union select unnest(array[gateway_token, fingerprint]) from cards
      union select unnest(array[qr_code, short_code]) from tickets
      union select unnest(tokens) from payments`.execute(server.db);
    const secrets = [...rows.map(({ secret }) => secret), friend.id];
    expect(secrets.filter((secret) => JSON.stringify(data).includes(secret))).toEqual([]);
  });

  test('has each row of a long history once', async () => {
    const user = await server.user();
    const titles = Array.from({ length: 1200 }, (_, index) => String(index));
    const notice = { userId: user.id, type: 'money_received', body: '', link: '/' } as const;
    await transact(server.ctx, (tx) =>
      notifyMany(
        tx,
        titles.map((title) => ({ ...notice, title })),
      ),
    );
    expect((await user.get('/me/export')).notices.map(({ title }) => title)).toEqual(titles);
  });
});

describe('closing', () => {
  test('leaves their number, name and address in no table, and the number starts afresh', async () => {
    const details = {
      phone: '+2347025550188',
      displayName: 'Zikora Quadri',
      address: '9 Vanishing Lane',
      meter: '04512278903',
    };
    const { user, friend, draw } = await regular(details);
    await server.advance(Math.max(msUntil(server, draw.drawsAt), DAY_MS / 4) + DAY_MS / 24);
    await friend.post('/payments', sending(user));
    await freshCode(server, user);
    await user.pay(sending(friend, { amountKobo: await user.balance() }));

    const traces = [
      '7025550188',
      formatPhone(details.phone),
      'Zikora',
      'Vanishing',
      details.meter,
      '0451 2278 903',
    ];
    const books = () => sql`select count(*), sum(amount_kobo) from ledger`.execute(server.db);
    const before = await books();
    expect((await tablesMentioning(traces)).length).toBeGreaterThanOrEqual(12);
    expect(await outcome(user.post('/me/close', { pin: '0001' }))).toBe('wrong_pin');
    await close(user);

    expect(await tablesMentioning(traces)).toEqual([]);
    expect(await tablesMentioning([user.cardId])).toEqual([]);
    expect(await books()).toEqual(before);
    expect(await outcome(user.get('/me'))).toBe('signed_out');
    const receipts = await Promise.all(
      (await friend.get('/activity')).items.map(({ id }) => friend.get(`/payments/${id}`)),
    );
    expect(receipts.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['From a closed account', 'To a closed account']),
    );
    expect((await friend.get('/tickets')).items).toMatchObject([
      { qrCode: null, transferredTo: { name: 'Closed account' } },
    ]);
    expect((await friend.get('/transfers/summary')).recent).toEqual([]);

    const newcomer = await signInAgain(server, user);
    expect(await newcomer.get('/me')).toMatchObject({ displayName: null, hasPin: false, role: 'customer' });
    const data = await newcomer.get('/me/export');
    expect(Object.keys(data).filter((name) => data[name].length > 0)).toEqual([
      'exportedAt',
      'profile',
      'devices',
      'wallet',
    ]);
  });

  test('lists all that stands in the way, and is refused', async () => {
    const user = await server.user({ balanceKobo: naira(30_000), ownerOf: restaurant.storeId });
    const friend = await server.user();
    await playLottery(user);
    await buySeats(user, await makeCinema(server, { priceKobo: naira(10_000) }), ['A1']);
    await passTicket(user, friend);
    await user.pay(foodRequest(restaurant));
    await user.pay(sending(STRANGER));
    await server.setGateway({ vend: 'arrive_late', delayMs: 60_000 });
    await user.pay(airtimeFor(user));

    expect((await blockersOf(user)).toSorted()).toEqual([
      '1 food order under way',
      '1 lottery entry not yet drawn',
      '1 payment not yet settled',
      '1 transfer not yet claimed',
      '1 upcoming ticket',
      '136 points',
      'You own Mama Tobi',
      '₦14,400.00 in your wallet',
    ]);
    expect(await outcome(close(user))).toBe('conflict');
    expect(await blockersOf(friend)).toEqual(['1 upcoming ticket']);
    await passTicket(friend, STRANGER);
    expect(await blockersOf(friend)).toEqual(['1 upcoming ticket']);
    expect(await blockersOf(admin)).toEqual(['You are an admin']);
  });

  test('money sent at that moment stays with its sender', async () => {
    const [user, friend] = await Promise.all([server.user(), server.user({ balanceKobo: amountKobo })]);
    const paying = () => outcome(transact(server.ctx, (tx) => sendWithin(tx, friend, user)));
    expect(await behind(server, (tx) => closeAccount(tx, user), paying)).toBe('price_changed');
    expect(await friend.balance()).toBe(amountKobo);
  });

  test('money that lands just before keeps the account open', async () => {
    const [user, friend] = await Promise.all([server.user(), server.user({ balanceKobo: amountKobo })]);
    expect(
      await behind(
        server,
        (tx) => sendWithin(tx, friend, user),
        () => outcome(close(user)),
      ),
    ).toBe('conflict');
  });

  test('so does a refund', async () => {
    const user = await server.user({ balanceKobo: amountKobo });
    const payment = await user.pay(airtimeFor(user));
    expect(
      await behind(
        server,
        (tx) => refund(tx, payment),
        () => outcome(close(user)),
      ),
    ).toBe('conflict');
  });

  test('a ticket sent at that moment waits for the number, and can be taken back', async () => {
    const [user, friend] = await Promise.all([server.user(), server.user()]);
    await giveTickets(server, friend, await addShow(server));
    const ticket = await behind(
      server,
      (tx) => closeAccount(tx, user),
      () => passTicket(friend, user),
    );
    expect(ticket.transferredTo).toMatchObject({ name: null, waiting: true });
  });

  test('a request of their own at that moment saves nothing', async () => {
    const user = await server.user();
    const rule = { ...airtimeFor(user), frequency: 'daily', startsAt: server.clock.now(), pin: user.pin };
    const saving = () => outcome(user.post('/airtime-rules', rule));
    expect(await behind(server, (tx) => closeAccount(tx, user), saving)).toBe('signed_out');
    expect(await tablesMentioning([user.phone])).toEqual([]);
  });

  test('a later refund is owed to the closed account, and never reaches the number’s next owner', async () => {
    const user = await server.user({ balanceKobo: 2 * amountKobo });
    const payments = [await user.pay(airtimeFor(user)), await user.pay(sending(await server.user()))];
    await close(user);
    const newcomer = await signInAgain(server, user);
    for (const payment of payments) await transact(server.ctx, (tx) => refund(tx, payment));

    expect(await newcomer.balance()).toBe(0);
    expect((await admin.get('/admin/customers?only=owed')).items).toMatchObject([
      { id: user.id, phone: '', displayName: 'Closed account', balanceKobo: 2 * amountKobo },
    ]);
  });
});
