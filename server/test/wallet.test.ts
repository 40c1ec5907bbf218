import { LIMITS } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { expect, test } from 'vitest';
import { TEST_CARDS, tokenise } from '../dev/gateway/test-cards.ts';
import { saveCard } from '../src/features/wallet/cards.ts';
import { outcome, race } from './support/client.ts';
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

test('Activity pages newest first, filters by type and leaves out unpaid quotes', async () => {
  const user = await server.user();
  const ids = [];
  for (let n = 0; n < 3; n++)
    ids.unshift((await user.pay({ kind: 'fund', amountKobo: naira(100) }, user.card)).id);
  await user.post('/payments', { kind: 'fund', amountKobo: naira(100) });

  const first = await user.get('/activity?type=fund&limit=2');
  const second = await user.get(`/activity?type=fund&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(await user.get('/activity?type=movie')).toEqual({ items: [], nextCursor: null });
});

/** Fills in the gateway's card form, and returns the path that saves the card. */
async function enterCard(user, number?, expiry = '12/90') {
  const { id, url } = await user.post('/card-setups', { returnUrl: `${server.url}/wallet` });
  const body = new URLSearchParams({ number, expiry, cvv: '123' });
  if (number) await fetch(server.url + url, { method: 'POST', body, redirect: 'manual' });
  return `/card-setups/${id}/finish`;
}

test('a card is saved once, renewed by adding it again, and useless once deleted', async () => {
  const user = await server.user();
  const finish = await enterCard(user, '4111 1111 1111 1111');
  const card = await user.post(finish);
  expect(await user.post(finish)).toEqual({ id: card.id, brand: 'Visa', last4: '1111', expiry: '12/90' });

  await user.post(await enterCard(user, '4111111111111111', '01/91'));
  expect((await user.get('/cards')).items).toEqual([
    { ...card, expiry: '01/91' },
    expect.objectContaining({ id: user.cardId }),
  ]);

  await user.delete(`/cards/${card.id}`);
  const paying = user.pay({ kind: 'fund', amountKobo: naira(100) }, { type: 'card', cardId: card.id });
  expect(await outcome(paying)).toBe('not_found');
});

test('a form that was declined, left unfinished or is someone else’s saves no card', async () => {
  const [user, other] = [await server.user(), await server.user()];
  expect(await outcome(user.post(await enterCard(user, '4000 0000 0000 0002')))).toBe('card_declined');
  expect(await outcome(user.post(await enterCard(user)))).toBe('conflict');
  expect(await outcome(user.post(await enterCard(other, '4111 1111 1111 1111')))).toBe('not_found');
  expect(await outcome(other.delete(`/cards/${user.cardId}`))).toBe('not_found');
  expect((await user.get('/cards')).items).toMatchObject([{ id: user.cardId }]);
});

test.each([
  ['faaji://wallet', 'ok'],
  ['https://elsewhere.example/wallet', 'invalid_request'],
  ['data:text/html,hello', 'invalid_request'],
])('a card form that returns to %s is %s', async (returnUrl, result) => {
  const user = await server.user();
  expect(await outcome(user.post('/card-setups', { returnUrl }))).toBe(result);
});

test('cards saved at once stop at the limit', async () => {
  const user = await server.user();
  const save = (n) =>
    saveCard(server.ctx, user.id, { ...tokenise(TEST_CARDS[0], '12/90'), fingerprint: `${n}` });
  expect(await race(LIMITS.cardsPerCustomer + 5, save)).toEqual({
    ok: LIMITS.cardsPerCustomer - 1,
    limit_reached: 6,
  });
});
