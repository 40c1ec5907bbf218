import { oddsAgainst } from '@faaji/contract/lottery';
import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDev } from '../dev/start-dev.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { settleEntries } from '../src/features/lottery/settle.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { msUntil, openDraw } from './support/lottery.ts';
import { testServer } from './support/server.ts';
import { stall } from './support/stalled.ts';

const server = await testServer();
afterEach(() => void vi.restoreAllMocks());

const OPENING = naira(20_000);

async function player() {
  const user = await server.user({ balanceKobo: OPENING });
  await user.put('/lottery/age-confirmation', { confirmed: true });
  return { user, draw: await openDraw(server, user) };
}

const request = (draw, entries) => ({ kind: 'lottery', drawId: draw.id, entries });
const advanceTo = (moment) => server.advance(msUntil(server, moment));
const entriesOf = async (user) => (await user.get('/lottery/entries?limit=100')).items;
const statusesOf = async (user) => (await entriesOf(user)).map(({ status }) => status);
const noticesOf = async (user, wanted = 'lottery_result') =>
  (await user.get('/notices')).items.filter(({ type }) => type === wanted);
const reverseIt = (payment) => transact(server.ctx, (tx) => reverse(tx, payment.id, 'Reversed', 'A mistake'));

describe('draws', () => {
  test('there is a next draw from the start, at closing time, and after a long jump', async () => {
    const user = await server.user();
    const first = await user.get('/lottery');
    expect(first.next).toMatchObject({ priceKobo: naira(100), taxPct: 5, numbers: null });
    expect(first.results.map(({ numbers }) => numbers.length)).toEqual([5, 5, 5]);

    await server.clock.advance(msUntil(server, first.next.closesAt));
    expect(msUntil(server, (await user.get('/lottery')).next.closesAt)).toBeGreaterThan(23 * HOUR_MS);
    await server.advance(400 * DAY_MS);
    expect(msUntil(server, (await (await server.user()).get('/lottery')).next.closesAt)).toBeGreaterThan(0);
  });

  test('the odds are those of 5 from 90', () => {
    expect([2, 3, 4, 5].map(oddsAgainst)).toEqual([401, 11_748, 511_038, 43_949_268]);
  });

  test('entries sell while the list of draws is down, and settle when it is back weeks later', async () => {
    const { user, draw } = await player();
    const list = vi.spyOn(server.gateway, 'lotteryDraws').mockRejectedValue(new Error('Down'));
    await user.pay(request(draw, [draw.winning]));
    await server.advance(14 * DAY_MS);
    expect(await statusesOf(user)).toEqual(['pending']);

    list.mockRestore();
    await server.advance(0);
    expect(await statusesOf(user)).toEqual(['won']);
  });

  test('an impossible result is ignored, and a good one is final', async () => {
    const { user, draw } = await player();
    await user.pay(request(draw, [draw.losing.slice(0, 2)]));
    const [listed] = await server.gateway.lotteryDraws(new Date(draw.closesAt));
    const report = async (numbers) => {
      vi.spyOn(server.gateway, 'lotteryDraws').mockResolvedValue([{ ...listed, numbers }]);
      await advanceTo(draw.drawsAt);
      return entriesOf(user);
    };
    expect(await report(draw.losing.slice(0, 6))).toMatchObject([{ status: 'pending' }]);
    await report(draw.winning);
    expect(await report(draw.losing.slice(0, 5))).toMatchObject([
      { status: 'lost', draw: { numbers: draw.winning } },
    ]);
  });
});

describe('buying', () => {
  test('the first entry needs the age confirmation', async () => {
    const user = await server.user({ balanceKobo: OPENING });
    const order = request(await openDraw(server, user), [[1, 2]]);
    expect(await outcome(user.put('/lottery/age-confirmation', { confirmed: false }))).toBe(
      'invalid_request',
    );
    expect(await outcome(user.pay(order))).toBe('age_unconfirmed');
    expect(await race(2, () => user.put('/lottery/age-confirmation', { confirmed: true }))).toEqual({
      ok: 2,
    });
    expect(await user.pay(order)).toMatchObject({ status: 'success' });
  });

  test('entries are vended once, earn points, and are seen by their buyer alone', async () => {
    const { user, draw } = await player();
    const quote = await user.post(
      '/payments',
      request(draw, [
        [90, 1],
        [7, 8, 9],
      ]),
    );
    expect(await race(10, () => user.confirm(quote))).toEqual({ ok: 10 });

    expect(await user.get('/wallet')).toEqual({ balanceKobo: OPENING - naira(200), points: 2 });
    const vends = await server.records
      .selectFrom('acts')
      .selectAll()
      .where('reference', 'like', `${quote.id}%`)
      .execute();
    expect(vends).toMatchObject([
      { type: 'lottery', target: expect.stringMatching(/:1-90,7-8-9$/), calls: 1 },
    ]);
    const first = await user.get('/lottery/entries?limit=1');
    const second = await user.get(`/lottery/entries?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ numbers }) => numbers.join())).toEqual(['7,8,9', '1,90']);
    expect(await entriesOf(await server.user())).toEqual([]);
  });

  test.each([
    [[[4]], 'Pick 2 to 5 numbers'],
    [[[1, 2, 3, 4, 5, 6]], 'Pick 2 to 5 numbers'],
    [[[0, 4]], 'from 1 to 90'],
    [[[4, 91]], 'from 1 to 90'],
    [[[4, 4]], 'same number twice'],
    [[], 'Buy from 1 to 100 entries'],
    [Array.from({ length: 101 }, () => [1, 2]), 'Buy from 1 to 100 entries'],
  ])('bad entries are refused with the cause (%#)', async (entries, cause) => {
    const { user, draw } = await player();
    await expect(user.pay(request(draw, entries))).rejects.toMatchObject({
      code: 'invalid_request',
      detail: expect.stringContaining(cause),
    });
  });

  test('quoted before the draw closes and confirmed after, nothing is charged', async () => {
    const { user, draw } = await player();
    await server.advance(msUntil(server, draw.closesAt) - 5 * MINUTE_MS);
    const quote = await user.post('/payments', request(draw, [[1, 2]]));
    await advanceTo(draw.closesAt);
    expect(await outcome(user.confirm(quote))).toBe('draw_closed');
    expect(await outcome(user.post('/payments', request(draw, [[1, 2]])))).toBe('draw_closed');
    expect(await user.balance()).toBe(OPENING);
  });

  test('a vend that fails is refunded and enters nothing', async () => {
    const { user, draw } = await player();
    await server.setGateway({ vend: 'fail' });
    expect(await user.pay(request(draw, [draw.winning]))).toMatchObject({ status: 'reversed' });
    expect([await user.balance(), await entriesOf(user)]).toEqual([OPENING, []]);
  });

  test('a reversal withdraws its entries, until the result is in', async () => {
    const { user, draw } = await player();
    const kept = await user.pay(request(draw, [draw.losing.slice(0, 2)]));
    await reverseIt(await user.pay(request(draw, [draw.winning])));
    await advanceTo(draw.drawsAt);
    await expect(reverseIt(kept)).rejects.toThrow('cannot be withdrawn');
    expect([await user.balance(), await statusesOf(user)]).toEqual([OPENING - naira(100), ['lost']]);
  });
});

describe('settling', () => {
  test('only entries whose every number is drawn win, less tax, with one line and one notice', async () => {
    const { user, draw } = await player();
    await user.pay(
      request(
        draw,
        [2, 3, 4, 5].map((picks) => draw.winning.slice(0, picks)),
      ),
    );
    await user.pay(request(draw, [[...draw.winning.slice(1), draw.losing[0]]]));
    await advanceTo(draw.drawsAt);

    const wonKobo = naira((240 + 2100 + 6000 + 44_000) * 95);
    expect(await statusesOf(user)).toEqual(['lost', 'won', 'won', 'won', 'won']);
    expect(await user.balance()).toBe(OPENING - naira(500) + wonKobo);
    expect(await noticesOf(user)).toMatchObject([{ title: 'You won ₦4,972,300.00' }]);
    const [prize] = (await user.get('/activity?type=lottery')).items;
    expect(prize).toMatchObject({ direction: 'in', status: 'success', amountKobo: wonKobo, points: 0 });
    expect((await user.get(`/payments/${prize.id}`)).facts).toContainEqual({
      label: 'Tax withheld',
      value: '−₦261,700.00',
    });
  });

  test('two servers see one result: across batches, each customer gets one prize and one notice', async () => {
    const { draw } = await player();
    const entries = [draw.winning.slice(0, 2), ...Array.from({ length: 99 }, () => draw.losing.slice(0, 2))];
    const players = await Promise.all(Array.from({ length: 7 }, player));
    for (const { user } of players) await user.pay(request(draw, entries));

    await server.clock.advance(msUntil(server, draw.drawsAt));
    const other = await startDev({ databaseUrl: server.databaseUrl });
    onTestFinished(other.stop);
    await race(8, (index) => settleEntries.run([server, other][index % 2].ctx));
    await server.advance(0);

    for (const { user } of players) {
      await expect.poll(user.balance).toBe(OPENING - naira(10_000) + naira(22_800));
      expect(await noticesOf(user)).toHaveLength(1);
      expect(await statusesOf(user)).not.toContain('pending');
    }
  });

  test('an entry whose vend succeeds after the result is still paid', async () => {
    const { user, draw } = await player();
    await user.pay(request(draw, [draw.losing.slice(0, 2)]));
    await server.setGateway({ vend: 'arrive_late', delayMs: 2 * DAY_MS });
    expect(await user.pay(request(draw, [draw.winning.slice(0, 2)]))).toMatchObject({ status: 'pending' });
    await advanceTo(draw.drawsAt);
    expect(await statusesOf(user)).toEqual(['lost']);

    await server.advance(2 * DAY_MS);
    expect(await statusesOf(user)).toEqual(['won', 'lost']);
    expect(await user.balance()).toBe(OPENING - naira(200) + naira(22_800));
    expect(await noticesOf(user)).toMatchObject([{ title: 'No win this time' }]);
    expect(await noticesOf(user, 'money_received')).toMatchObject([{ title: 'You won ₦22,800.00' }]);
  });
});

test('a card charge that succeeds after the draw buys no entry, and goes to the wallet', async () => {
  const { user, draw } = await player();
  await server.advance(msUntil(server, draw.closesAt) - 5 * MINUTE_MS);
  const payment = await stall(server, user, request(draw, [draw.winning]), user.card);
  await advanceTo(draw.drawsAt);
  await payment.answer('success');
  await server.advance(MINUTE_MS);

  expect((await user.get(`/payments/${payment.id}`)).status).toBe('reversed');
  expect([await entriesOf(user), await user.balance()]).toEqual([[], OPENING + draw.priceKobo]);
});
