import { RATES } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { DAY_MS, MINUTE_MS, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import { ensureUser } from '../src/core/identity/users.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { overlapping } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

let numbers = 0;
const newNumber = () => `+234803555${String(++numbers).padStart(4, '0')}`;
const to = (phone, amount, note?) => ({ kind: 'send', phone, amountKobo: naira(amount), note });
const funded = (amount, displayName?) => server.user({ balanceKobo: naira(amount), displayName });
const balances = (...users) => Promise.all(users.map(async (user) => (await user.balance()) / 100));
const steps = async (user, { id }) => (await user.get(`/payments/${id}`)).timeline.map(({ step }) => step);
const undo = ({ id }) => transact(server.ctx, (tx) => reverse(tx, id, 'Reversed', 'A mistake'));
const overlap = async (first, second) => (await overlapping(server, first, second))[0];

afterEach(async () => {
  const { rows } = await sql`select
    (select coalesce(sum(case to_account when 'held' then amount_kobo else -amount_kobo end), 0)
      from ledger where 'held' in (from_account, to_account))
    - (select coalesce(sum(amount_kobo), 0) from transfers where status = 'held') as kobo`.execute(server.db);
  if (rows[0].kobo !== 0) throw new Error(`${rows[0].kobo} kobo is held for nobody`);
});

test('a transfer names its recipient first, happens once, earns no points and tells them', async () => {
  const [ada, bisi] = [await funded(5000, 'Ada'), await funded(0, 'Ọlábísí')];
  const note = '<b>x</b> 🎉';
  const quote = await ada.post('/payments', to(bisi.phone.replace('+234', '0'), 1500, note));
  expect(quote).toMatchObject({ title: 'To Ọlábísí', points: 0 });
  expect(await outcome(ada.confirm(quote, ada.card))).toBe('invalid_request');

  expect(await race(5, () => ada.confirm(quote))).toEqual({ ok: 5 });
  expect(await balances(ada, bisi)).toEqual([3500, 1500]);
  const { items } = await bisi.get('/notices');
  expect(items).toMatchObject([{ type: 'money_received', title: 'Ada sent you ₦1,500.00', body: note }]);
  expect(await bisi.get(items[0].link)).toMatchObject({ kind: 'receive', amountKobo: naira(1500) });
  expect(await ada.get('/transfers/summary')).toEqual({
    leftTodayKobo: naira(198_500),
    recent: [{ phone: bisi.phone, name: 'Ọlábísí' }],
  });
  expect(await outcome(ada.post(`/transfers/${quote.id}/take-back`))).toBe('conflict');
});

test('nothing goes to oneself, from nothing, or from a short wallet', async () => {
  const [ada, phone] = [await funded(100), newNumber()];
  const tries = [to(ada.phone, 50), to(phone, 0), to(phone, -5), to(phone, 101)];
  expect(await race(4, (index) => ada.pay(tries[index]))).toEqual({
    invalid_request: 3,
    insufficient_funds: 1,
  });
  expect([await balances(ada), await server.textsTo(phone)]).toEqual([[100], []]);
});

test('quotes cannot be used to look up more names than the look-up allows', async () => {
  const [ada, friend] = [await funded(0), newNumber()];
  const { count } = RATES.recipientLookUps;
  await ada.post('/payments', to(friend, 1));
  expect(await race(count, () => ada.post('/payments', to(newNumber(), 1)))).toEqual({
    ok: count - 1,
    rate_limited: 1,
  });
  expect(await outcome(ada.post('/payments', to(friend, 2)))).toBe('ok');
});

test('two people pay each other at once', async () => {
  const pair = [await funded(1000), await funded(1000)];
  expect(await race(16, (n) => pair[n % 2].pay(to(pair[1 - (n % 2)].phone, n % 2 ? 10 : 30)))).toEqual({
    ok: 16,
  });
  expect(await balances(...pair)).toEqual([840, 1160]);
});

test('transfers confirmed at once stop at the limit, which counts held money', async () => {
  const [ada, bisi] = [await funded(900_000), await funded(0)];
  const quotes = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      ada.post('/payments', to(n % 2 ? bisi.phone : newNumber(), 100_000)),
    ),
  );
  expect(await race(12, (n) => ada.confirm(quotes[n]))).toEqual({ ok: 2, daily_limit: 10 });
  expect(await balances(ada)).toEqual([700_000]);
});

test('₦200,000 at 23:59 in Lagos and more at 00:01 both pass', async () => {
  const now = server.clock.now();
  await server.advance(startOfLagosDay(now).getTime() + 2 * DAY_MS - MINUTE_MS - now.getTime());
  const [ada, phone] = [await funded(400_000), newNumber()];
  await ada.pay(to(phone, 200_000));
  expect(await outcome(ada.pay(to(phone, 0.01)))).toBe('daily_limit');
  await server.advance(2 * MINUTE_MS);
  expect(await outcome(ada.pay(to(phone, 200_000)))).toBe('ok');
});

test('money for a number with no account is held, announced by SMS, and claimed on signing up', async () => {
  const [ada, phone] = [await funded(5000, 'Ọlábísí'), newNumber()];
  const sent = await ada.pay(to(phone, 2000));
  expect(await steps(ada, sent)).toEqual(['debited', 'held']);
  expect((await ada.get('/activity?type=send')).items).toMatchObject([{ held: true }]);
  expect(await server.textsTo(phone)).toEqual([
    'Olabisi sent you N2,000.00. Sign in to Faaji with this number within 14 days to get it. https://faaji.example',
  ]);
  await ada.pay(to(phone, 500));

  const friend = await server.user({ phone });
  expect(await outcome(ada.post(`/transfers/${sent.id}/take-back`))).toBe('conflict');
  await server.advance(15 * DAY_MS);
  expect(await balances(ada, friend)).toEqual([2500, 2500]);
  expect(await steps(ada, sent)).toEqual(['debited', 'held', 'delivered']);
});

test('only its sender takes held money back, once, which frees the limit', async () => {
  const [ada, stranger, phone] = [await funded(5000), await funded(0), newNumber()];
  const path = `/transfers/${(await ada.pay(to(phone, 2000))).id}/take-back`;
  expect(await outcome(stranger.post(path))).toBe('not_found');
  expect(
    await race(
      5,
      () => ada.post(path),
      ({ status }) => status,
    ),
  ).toEqual({ reversed: 5 });
  expect(await balances(ada, await server.user({ phone }))).toEqual([5000, 0]);
  expect(await ada.get('/transfers/summary')).toEqual({ leftTodayKobo: naira(200_000), recent: [] });
});

test('unclaimed money comes back after 14 days, and no sooner', async () => {
  const ada = await funded(5000);
  const sent = await ada.pay(to(newNumber(), 2000));
  await server.advance(14 * DAY_MS - 5 * MINUTE_MS);
  expect((await ada.get('/transfers/held')).items).toMatchObject([{ id: sent.id }]);
  await server.advance(5 * MINUTE_MS);
  expect(await balances(ada)).toEqual([5000]);
  expect(await steps(ada, sent)).toEqual(['debited', 'held', 'failed', 'refunded']);
  expect((await ada.get('/notices')).items).toMatchObject([{ link: `/payments/${sent.id}` }]);
});

test('a claim races the refund: the money lands in one wallet', async () => {
  const [ada, phone] = [await funded(5000), newNumber()];
  const { id } = await ada.pay(to(phone, 2000));
  const friend = await overlap(
    (tx) => reverse(tx, id, 'Not claimed', ''),
    () => server.user({ phone }),
  );
  expect(await balances(ada, friend)).toEqual([5000, 0]);
});

test('a take-back that races a claim is refused', async () => {
  const [ada, phone] = [await funded(5000), newNumber()];
  const { id } = await ada.pay(to(phone, 2000));
  const takeBack = () => outcome(ada.post(`/transfers/${id}/take-back`));
  expect(await overlap((tx) => ensureUser(tx, phone), takeBack)).toBe('conflict');
  expect(await balances(ada, await server.user({ phone }))).toEqual([3000, 2000]);
});

test('money is never left held for a number that was signing up as it was sent', async () => {
  const [ada, phone] = [await funded(5000), newNumber()];
  const send = () => outcome(ada.pay(to(phone, 2000)));
  expect([await overlap((tx) => ensureUser(tx, phone), send), await send()]).toEqual(['price_changed', 'ok']);
  expect(await balances(ada, await server.user({ phone }))).toEqual([3000, 2000]);
});

test.each(['before', 'after'])(
  'a transfer to someone who joined %s it is reversed, unless they have spent it',
  async (joined) => {
    const [ada, chidi, phone] = [await funded(5000), await funded(0), newNumber()];
    if (joined === 'before') await server.user({ phone });
    const sent = await ada.pay(to(phone, 2000));
    const bisi = await server.user({ phone });

    await bisi.pay(to(chidi.phone, 1));
    await expect(undo(sent)).rejects.toThrow('The recipient has already spent this money.');
    expect(await balances(ada, bisi)).toEqual([3000, 1999]);

    await chidi.pay(to(phone, 1));
    expect(await race(3, () => undo(sent))).toEqual({ ok: 3 });
    expect(await balances(ada, bisi)).toEqual([5000, 0]);
    expect((await bisi.get('/activity?type=reversal')).items).toMatchObject([
      { direction: 'out', amountKobo: naira(2000) },
    ]);
    expect((await bisi.get('/activity?type=receive')).items.at(-1).status).toBe('reversed');
  },
);
