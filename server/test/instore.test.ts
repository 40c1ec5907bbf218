import { naira } from '@faaji/contract/money';
import { parseStoreCode, storeLink } from '@faaji/contract/short-codes';
import { expect, test } from 'vitest';
import { newStoreCode } from '../src/core/stores/codes.ts';
import { outcome } from './support/client.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

const addStore = (columns = {}) =>
  server.db
    .insertInto('stores')
    .values({
      kind: 'retail',
      name: 'Corner Mart',
      city: 'Lagos',
      area: 'Yaba',
      discountPct: 10,
      code: newStoreCode(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

const change = (store, columns) =>
  server.db.updateTable('stores').set(columns).where('id', '=', store.id).execute();
const bill = (storeCode, amountKobo = naira(2000)) => ({ kind: 'instore', storeCode, amountKobo });

test.each([
  [10, 200_000, 180_000],
  [10, 23_860_930, 21_474_837],
  [15, 1999, 1699],
  [0, 1999, 1999],
  [99, 100, 1],
])('%i per cent off %i kobo debits %i, and the cashier sees it', async (discountPct, billKobo, totalKobo) => {
  const store = await addStore({ discountPct });
  const [user, cashier] = [
    await server.user({ balanceKobo: billKobo }),
    await server.user({ staffOf: store.id }),
  ];
  const payment = await user.pay(bill(store.code, billKobo));

  expect(payment).toMatchObject({ status: 'success', totalKobo });
  expect(await user.balance()).toBe(billKobo - totalKobo);
  expect((await cashier.get(`/stores/${store.id}/sales`)).items).toMatchObject([
    { reference: payment.reference, amountKobo: totalKobo },
  ]);
});

test('the quote shows the saving, and points are earned on what is paid', async () => {
  const quote = await (await server.user()).post('/payments', bill((await addStore()).code));
  expect(quote).toMatchObject({
    points: 18,
    lines: [
      { label: 'Bill', amountKobo: naira(2000) },
      { label: 'You save 10%', amountKobo: -naira(200) },
    ],
  });
});

test('a code is found however it is typed or scanned', async () => {
  const [store, user] = [await addStore({ code: 'K70M41' }), await server.user()];
  for (const code of ['k70 m41', ' K7O-M4l ', storeLink('K70M41')]) {
    expect(await user.get(`/instore/store?code=${encodeURIComponent(code)}`)).toMatchObject({ id: store.id });
    expect(await user.post('/payments', bill(code))).toMatchObject({ totalKobo: naira(1800) });
  }
});

test('new codes read back as they are, and have no look-alikes', () => {
  for (const code of Array.from({ length: 200 }, newStoreCode)) {
    expect(parseStoreCode(code)).toEqual({ value: code });
    expect(code).not.toMatch(/[01OILBSZ]/);
  }
});

test('bad codes and bills are refused with the cause', async () => {
  const [{ code }, user] = [await addStore({ discountPct: 99 }), await server.user()];
  const quote = (...fields: Parameters<typeof bill>) => user.post('/payments', bill(...fields));
  await expect(quote(code, 99)).rejects.toThrow(/invalid_request.*nothing to pay/);
  await expect(quote(code, 0)).rejects.toThrow(/invalid_request.*Enter an amount from/);
  await expect(quote('ABC')).rejects.toThrow(/invalid_request.*6 letters and digits/);
  await expect(quote('000000')).rejects.toThrow(/not_found.*Check it with the cashier/);
  expect(await outcome(quote((await addStore({ kind: 'charity' })).code))).toBe('not_found');
});

test.each([
  [{ discountPct: 5 }, 'price_changed'],
  [{ suspended: true }, 'not_found'],
])('a store that becomes %j after the quote is not paid', async (columns, code) => {
  const [store, user] = [await addStore(), await server.user({ balanceKobo: naira(5000) })];
  const quote = await user.post('/payments', bill(store.code));
  await change(store, columns);
  expect(await outcome(user.confirm(quote))).toBe(code);
  expect(await user.balance()).toBe(naira(5000));
});
