import { naira } from '@faaji/contract/money';
import { DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { loadBillers } from '../dev/demo/bills.ts';
import { loadFlags } from '../dev/demo/flags.ts';
import { TEST_CARDS, tokenise } from '../dev/gateway/test-cards.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { support } from '../src/features/support/index.ts';
import { saveCard } from '../src/features/wallet/cards.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';
import { airtime, stall } from './support/stalled.ts';

const server = await testServer();
const admin = await server.user({ admin: true });
const friend = await server.user();

const flagsOf = async ({ id }) => (await admin.get(`/admin/payments/${id}`)).flags;
const reasonsOf = async (paying) => (await flagsOf(await paying)).map(({ reason }) => reason);
const send = (user, amountKobo) => user.pay({ kind: 'send', phone: friend.phone, amountKobo });
const fund = (user, amount, card = user.card) => user.pay({ kind: 'fund', amountKobo: naira(amount) }, card);
const queued = async (status, { id }) =>
  (await admin.get(`/admin/flags?status=${status}`)).items.filter(({ paymentId }) => paymentId === id);

test('a payment pending for over 30 minutes is flagged once, and leaves the queue when it ends', async () => {
  const payment = await stall(server, await server.user({ balanceKobo: naira(500) }), airtime(500));
  await server.advance(29 * MINUTE_MS);
  expect(await reasonsOf(payment)).toEqual([]);
  await server.advance(2 * MINUTE_MS);
  await server.advance(2 * MINUTE_MS);
  expect(await queued('open', payment)).toMatchObject([
    { reason: 'stuck', kind: 'airtime', totalKobo: naira(500) },
  ]);

  await payment.answer('success');
  await server.advance(10 * MINUTE_MS);
  expect(await queued('open', payment)).toEqual([]);
  expect(await queued('resolved', payment)).toMatchObject([{ resolution: 'It is no longer pending.' }]);
});

test('a success after a refund is flagged, and never debits again', async () => {
  const user = await server.user({ balanceKobo: naira(500) });
  const payment = await stall(server, user, airtime(500));
  await admin.post(`/admin/payments/${payment.id}/reverse`, { reason: 'The customer rang' });
  await payment.answer('success');
  await server.advance(10 * MINUTE_MS);
  expect(await queued('open', payment)).toMatchObject([{ reason: 'late_success' }]);
  expect(await user.balance()).toBe(naira(500));
});

test.each([
  [naira(150_000) - 1, []],
  [naira(150_000), ['large_debit']],
])('a debit of %i kobo goes through, flagged as %j', async (balanceKobo, reasons) => {
  const payment = await send(await server.user({ balanceKobo }), balanceKobo);
  expect([payment.status, await reasonsOf(payment)]).toEqual(['success', reasons]);
});

test('most of a card funding sent on within 10 minutes is flagged, even in pieces', async () => {
  const user = await server.user();
  await fund(user, 8000);
  expect(await reasonsOf(send(user, naira(4000)))).toEqual([]);
  expect(await flagsOf(await send(user, naira(1000)))).toMatchObject([
    { reason: 'passed_on', detail: '₦5,000.00 of ₦8,000.00 from a card' },
  ]);
  expect(await reasonsOf(send(user, naira(1000)))).toEqual([]);

  await fund(user, 8000);
  await server.advance(11 * MINUTE_MS);
  expect(await reasonsOf(send(user, naira(8000)))).toEqual([]);
});

test('a card is flagged once it is on three accounts', async () => {
  const reasons = [];
  for (let count = 0; count < 3; count++) {
    const user = await server.user();
    const { id: cardId } = await saveCard(server.ctx, user.id, tokenise(TEST_CARDS[0], '12/35'));
    reasons.push(await reasonsOf(fund(user, 100, { type: 'card', cardId })));
  }
  expect(reasons).toEqual([[], [], ['shared_card']]);
});

test('₦10,000 or more in the day after a PIN reset is flagged', async () => {
  const user = await server.user({ balanceKobo: naira(30_000) });
  await server.db
    .updateTable('users')
    .set({ pinResetAt: server.clock.now() })
    .where('id', '=', user.id)
    .execute();
  expect(await reasonsOf(send(user, naira(10_000) - 1))).toEqual([]);
  expect(await reasonsOf(user.pay(airtime(10_000), user.card))).toEqual(['after_pin_reset']);
  await server.advance(DAY_MS);
  expect(await reasonsOf(send(user, naira(10_000)))).toEqual([]);
});

test('an ordinary payment is cleared without the database', async () => {
  const user = await server.user({ balanceKobo: naira(9999) });
  const payment = { ...(await user.pay(airtime(9999))), createdAt: server.clock.now() };
  for (const { step } of payment.timeline) {
    await expect(support.onPaymentStep({ clock: server.clock }, payment, step)).resolves.toBeUndefined();
  }
});

test('a flag that several admins resolve at once is resolved and logged once', async () => {
  const payment = await send(await server.user({ balanceKobo: naira(160_000) }), naira(160_000));
  const [{ id }] = await flagsOf(payment);
  const { open } = await admin.get('/admin/flags/counts');
  expect(
    await race(5, () => admin.post(`/admin/flags/${id}/resolve`, { reason: 'It was her rent' })),
  ).toEqual({ ok: 5 });

  expect((await admin.get('/admin/flags/counts')).open).toBe(open - 1);
  expect(await queued('resolved', payment)).toMatchObject([{ resolution: 'It was her rent' }]);
  const { items } = await admin.get('/admin/audit-log');
  expect(items.filter(({ subject }) => subject.includes(payment.reference))).toMatchObject([
    { action: 'Resolved a flag', reason: 'It was her rent' },
  ]);
});

test('the demo has three flags and exact books, however often it loads', async () => {
  await loadBillers(server.ctx);
  await loadFlags(server.ctx);
  await loadFlags(server.ctx);
  const { items } = await admin.get('/admin/flags');
  expect(items.filter(({ customer }) => /^\D/.test(customer))).toMatchObject([
    { customer: 'Efe Oghale', reason: 'stuck' },
    { customer: 'Halima Danjo', reason: 'large_debit' },
    { customer: 'Seyi Akinlade', reason: 'passed_on' },
  ]);
  expect(await checkBooks(server.ctx)).toMatchObject({ exact: true, clearingKobo: naira(15_000) });
});
