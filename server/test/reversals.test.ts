import { paymentKind } from '@faaji/contract/api/services';
import { naira } from '@faaji/contract/money';
import { afterEach, expect, test } from 'vitest';
import { loadBillers } from '../dev/demo/bills.ts';
import { newStoreCode } from '../src/core/stores/codes.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { holdSeats, makeCinema } from './support/cinema.ts';
import { outcome } from './support/client.ts';
import { makeCharity, makeEvent } from './support/events.ts';
import { foodRequest, makeRestaurant } from './support/food.ts';
import { msUntil, openDraw } from './support/lottery.ts';
import { testServer } from './support/server.ts';
import { airtime, stall } from './support/stalled.ts';

const server = await testServer();
await loadBillers(server.ctx);
const [admin, colleague] = [await server.user({ admin: true }), await server.user({ admin: true })];

const BALANCE = naira(9000);
const amountKobo = naira(2000);
const reason = 'The customer rang';
for (const id of paymentKind.options) {
  await admin.patch('/admin/services', { id, feeKobo: naira(25), switchedOff: false, reason });
}

const customer = () => server.user({ balanceKobo: BALANCE });
const reverse = ({ id }, by = admin, more = {}) =>
  by.post(`/admin/payments/${id}/reverse`, { reason, ...more });
const askAgain = ({ id }) => admin.post(`/admin/payments/${id}/ask-again`, { reason });
const refundsOf = async (user) => (await user.get('/activity?type=reversal')).items;
const logged = async ({ reference }) =>
  (await admin.get('/admin/audit-log')).items
    .filter(({ subject }) => subject.includes(reference))
    .map(({ action }) => action);

/** The provider has an outcome, and only an admin's question will fetch it. */
async function answerQuietly(payment, status) {
  await server.db
    .updateTable('payments')
    .set({ nextAttemptAt: new Date('2100-01-01') })
    .where('id', '=', payment.id)
    .execute();
  await payment.answer(status);
}

const REQUESTS = {
  fund: () => ({ amountKobo }),
  movie: async (user) => ({ holdId: (await holdSeats(user, await makeCinema(server), ['A1'])).id }),
  event: async () => ({ tierId: (await makeEvent(server)).tierId, quantity: 1 }),
  food: async () => foodRequest(await makeRestaurant(server)),
  airtime: () => airtime(2000),
  data: () => ({ phone: '08031234567', planCode: 'mtn-2gb-30d' }),
  bill: () => ({ billerCode: 'imole-postpaid', accountNumber: '0100200300', amountKobo }),
  send: async () => ({ phone: (await server.user()).phone, amountKobo }),
  donate: async () => ({ storeId: (await makeCharity(server)).storeId, amountKobo }),
  async instore() {
    const store = { kind: 'retail', name: 'Corner Shop', city: 'Lagos', area: 'Yaba', code: newStoreCode() };
    await server.db.insertInto('stores').values(store).execute();
    return { storeCode: store.code, amountKobo };
  },
  async lottery(user) {
    await user.put('/lottery/age-confirmation', { confirmed: true });
    return { drawId: (await openDraw(server, user)).id, entries: [[1, 2]] };
  },
};
const buy = async (user, kind) =>
  user.pay({ kind, ...(await REQUESTS[kind](user)) }, kind === 'fund' ? user.card : undefined);

const LEFT_BEHIND = {
  movie: ['/tickets', [{ status: 'refunded' }]],
  event: ['/tickets', [{ status: 'refunded' }]],
  food: ['/orders', [{ status: 'cancelled' }]],
  lottery: ['/lottery/entries', []],
};

async function expectExactBooks() {
  expect(await checkBooks(server.ctx)).toMatchObject({ exact: true });
}
afterEach(expectExactBooks);

test.each(Object.keys(server.ctx.kinds))(
  'reversing %s undoes it, its fee and its points, and puts the books back',
  async (kind) => {
    const user = await customer();
    const before = await checkBooks(server.ctx);
    const payment = await buy(user, kind);
    expect(payment).toMatchObject({ status: 'success', feeKobo: naira(25) });

    expect((await reverse(payment)).status).toBe('reversed');
    expect(await user.get('/wallet')).toMatchObject({ balanceKobo: BALANCE, points: 0 });
    expect((await user.get(`/payments/${payment.id}`)).timeline.at(-2).detail).toBe(reason);
    const [path, items] = LEFT_BEHIND[kind] ?? ['/activity?type=reversal', [{ status: 'success' }]];
    expect(await user.get(path)).toMatchObject({ items });
    expect(await checkBooks(server.ctx)).toEqual(before);
    expect(await logged(payment)).toEqual(['Reversed a payment']);
  },
);

test('money that has been spent cannot be reversed, and the refusal says so', async () => {
  const [sender, recipient] = [await server.user(), await server.user()];
  const funding = await buy(sender, 'fund');
  const sending = await sender.pay({ kind: 'send', phone: recipient.phone, amountKobo: naira(1500) });
  await recipient.pay(airtime(100));

  await expect(reverse(sending)).rejects.toThrow('The recipient has already spent this money');
  await expect(reverse(funding)).rejects.toThrow(
    'This funding has been spent: the wallet holds only ₦475.00.',
  );
  expect(await logged(sending)).toEqual([]);
  expect(await admin.get(`/admin/payments/${sending.id}`)).toMatchObject({
    status: 'success',
    flags: [{ resolvedAt: null }],
  });
});

test('a drawn entry, an unpaid quote and a refund cannot be reversed', async () => {
  const user = await customer();
  const { drawsAt } = await openDraw(server, user);
  const entry = await buy(user, 'lottery');
  await server.advance(msUntil(server, drawsAt));
  await expect(reverse(entry)).rejects.toThrow('has its result');

  await expect(reverse(await user.post('/payments', airtime(100)))).rejects.toThrow('never paid');
  await reverse(await buy(user, 'airtime'));
  await expect(reverse((await refundsOf(user))[0])).rejects.toThrow('not a payment');
});

test('giving up on a card charge moves nothing, and a late charge goes to the wallet', async () => {
  const user = await server.user();
  const payment = await stall(server, user, airtime(500), user.card);
  expect(await reverse(payment)).toMatchObject({ status: 'failed', balanceKobo: 0 });
  await answerQuietly(payment, 'success');
  expect(await askAgain(payment)).toMatchObject({ status: 'reversed', balanceKobo: naira(525) });
  expect(await logged(payment)).toEqual(['Asked a provider again', 'Gave up on a card charge']);
});

test('asking again settles a payment, and a reversal meant for it while pending is then refused', async () => {
  const payment = await stall(server, await customer(), airtime(500));
  expect(await askAgain(payment)).toMatchObject({ status: 'pending', awaiting: 'vend' });
  await answerQuietly(payment, 'success');
  expect(await askAgain(payment)).toMatchObject({ status: 'success', awaiting: null });
  await expect(askAgain(payment)).rejects.toThrow('not waiting for any provider');
  await expect(reverse(payment, colleague, { seenStatus: 'pending' })).rejects.toThrow('has just moved on');
});

test('two admins reverse one payment while its provider reports failure: one refund', async () => {
  for (let round = 0; round < 8; round++) {
    const user = await customer();
    const payment = await stall(server, user, airtime(500));
    await payment.answer('failed');
    const [, ...reversals] = await Promise.all(
      [askAgain(payment), reverse(payment), reverse(payment, colleague)].map((call) =>
        outcome(call, ({ status }) => status),
      ),
    );
    expect(reversals).toEqual(['reversed', 'reversed']);
    expect(await refundsOf(user)).toHaveLength(1);
    expect(await user.balance()).toBe(BALANCE);
  }
});
