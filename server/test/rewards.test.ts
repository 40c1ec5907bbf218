import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { expect, test } from 'vitest';
import { loadBillers } from '../dev/demo/bills.ts';
import { reverse } from '../src/core/checkout/refund.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome, race } from './support/client.ts';
import { withPoints } from './support/points.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
await loadBillers(server.ctx);

const redeem = (user, points, id = randomUUID()) => user.post('/redemptions', { id, points });
const refund = ({ id }) => transact(server.ctx, (tx) => reverse(tx, id, 'Cancelled', 'Paid in error'));

test('100 points redeem for ₦100, with an entry in Activity', async () => {
  const { user } = await withPoints(server, 250);
  const receipt = await redeem(user, 200);

  expect(receipt).toMatchObject({ kind: 'reward', direction: 'in', subtitle: '200 points' });
  expect(await user.balance()).toBe(naira(200));
  expect(await user.get('/rewards')).toEqual({ points: 50, pointKobo: naira(1) });
  expect((await user.get('/activity?type=reward')).items).toMatchObject([
    { id: receipt.id, status: 'success', amountKobo: naira(200) },
  ]);
});

test('only multiples of 100 that one has can be redeemed', async () => {
  const { user } = await withPoints(server, 150);
  for (const points of [0, -100, 50, 150, 100.5, '100', null, 9e15]) {
    expect(await outcome(redeem(user, points)), String(points)).toBe('invalid_request');
  }
  expect(await outcome(redeem(user, 200))).toBe('insufficient_points');
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: 0, points: 150 });
  expect((await user.get('/activity?type=reward')).items).toEqual([]);
});

test('with 150 points, one of many redemptions of 100 at once succeeds', async () => {
  const { user } = await withPoints(server, 150);
  expect(await race(10, () => redeem(user, 100))).toEqual({ ok: 1, insufficient_points: 9 });
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(100), points: 50 });
});

test('one redemption sent 20 times at once happens once, and every caller gets it', async () => {
  const { user } = await withPoints(server, 300);
  const id = randomUUID();
  expect(
    await race(
      20,
      () => redeem(user, 100, id),
      (receipt) => receipt.id,
    ),
  ).toEqual({ [id]: 20 });
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(100), points: 200 });
});

test('an id that belongs to something else gains nothing', async () => {
  const { user, payment } = await withPoints(server, 300);
  const other = await withPoints(server, 100);
  const [mine, theirs] = [await redeem(user, 100), await redeem(other.user, 100)];
  const quote = await user.post('/payments', { kind: 'fund', amountKobo: naira(100) });

  expect(await outcome(redeem(user, 200, mine.id))).toBe('conflict');
  expect(await outcome(redeem(user, 100, payment.id))).toBe('conflict');
  expect(await outcome(redeem(user, 100, quote.id))).toBe('conflict');
  expect(await outcome(redeem(user, 100, theirs.id))).toBe('not_found');
  expect(await outcome(redeem(user, 100, other.payment.id))).toBe('not_found');
  expect(await outcome(refund(mine))).toBe('conflict');
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(100), points: 200 });
});

test('spending ₦100,000, redeeming its points and being refunded ends where it began', async () => {
  const { user, payment } = await withPoints(server, 1000);
  await redeem(user, 1000);
  await refund(payment);
  expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(100_000), points: 0 });
});

test('the history pages through what was earned, redeemed and taken back, and nothing else', async () => {
  const { user, payment } = await withPoints(server, 250);
  await redeem(user, 100);
  await refund(payment);

  const first = await user.get('/rewards/history?limit=2');
  const second = await user.get(`/rewards/history?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { type: 'reversal', points: -150 },
    { type: 'reward', points: -100 },
    { type: 'bill', points: 250, id: payment.id },
  ]);
  expect(second.nextCursor).toBeNull();
});
