import { naira } from '@faaji/contract/money';
import { expect, test } from 'vitest';
import { testServer } from './support/server.ts';

const server = await testServer();

test('funding from a card credits the wallet, earns no points and shows in Activity', async () => {
  const user = await server.user();
  const payment = await user.pay({ kind: 'fund', amountKobo: naira(5000) }, user.card);

  expect(payment.timeline.map(({ step }) => step)).toEqual(['charging', 'charged', 'delivered']);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(5000), points: 0 });
  expect(await user.get('/activity')).toMatchObject({
    items: [{ id: payment.id, type: 'fund', status: 'success', amountKobo: naira(5000) }],
    nextCursor: null,
  });
});

test.each([naira(100) - 1, naira(500_000) + 1])(
  'funding %i kobo is refused with the range',
  async (amountKobo) => {
    const user = await server.user();
    await expect(user.post('/payments', { kind: 'fund', amountKobo })).rejects.toMatchObject({
      code: 'invalid_request',
      detail: 'Enter an amount from ₦100.00 to ₦500,000.00.',
    });
  },
);
