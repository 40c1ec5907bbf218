import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { DAY_MS, inLagos } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { reverse } from '../src/core/checkout/refund.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome } from './support/client.ts';
import { makeCharity, makeOrganiser } from './support/events.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

const donor = (displayName?) => server.user({ displayName, balanceKobo: naira(10_000) });
const gift = ({ storeId }, amountNaira) => ({ kind: 'donate', storeId, amountKobo: naira(amountNaira) });

describe('a donation', () => {
  test('is paid from the wallet or a card, earns points and has a receipt', async () => {
    const [charity, user] = [await makeCharity(server), await donor()];
    const receipt = await user.pay(gift(charity, 2500));
    expect(receipt).toMatchObject({ status: 'success', title: 'School Shoes Fund', totalKobo: naira(2500) });
    expect(receipt.timeline.at(-1).detail).toBe('₦2,500.00 to School Shoes Fund');
    expect(await user.pay(gift(charity, 1000), user.card)).toMatchObject({ status: 'success' });
    expect(await user.get('/wallet')).toMatchObject({ balanceKobo: naira(7500), points: 35 });
  });

  test('goes only to a charity that is taking them, and within the range', async () => {
    const [charity, user] = [await makeCharity(server), await donor()];
    for (const amountNaira of [-5, 99, 1_000_001])
      expect(await outcome(user.pay(gift(charity, amountNaira)))).toBe('invalid_request');
    expect(await outcome(user.pay(gift(await makeOrganiser(server), 500)))).toBe('not_found');

    const quote = await user.post('/payments', gift(charity, 500));
    await server.db
      .updateTable('stores')
      .set({ suspended: true })
      .where('id', '=', charity.storeId)
      .execute();
    expect(await outcome(user.confirm(quote))).toBe('not_on_sale');
    expect(await user.balance()).toBe(naira(10_000));
  });

  test('counts in its Lagos day and month, unless it is refunded', async () => {
    const [charity, user] = [await makeCharity(server), await donor()];
    await user.pay(gift(charity, 4000));
    // In UTC it is still last month.
    const firstOfMonth = inLagos(server.clock.now()).startOf('month').plus({ months: 1, minutes: 1 });
    await server.advance(firstOfMonth.toMillis() - server.clock.now().getTime());
    await user.pay(gift(charity, 2000));
    await server.advance(1.5 * DAY_MS);
    await user.pay(gift(charity, 1000));
    const { id } = await user.pay(gift(charity, 500));
    await transact(server.ctx, (tx) => reverse(tx, id, 'Refunded', 'A mistake'));

    expect(await charity.owner.get(`/stores/${charity.storeId}/donation-totals`)).toEqual({
      todayKobo: naira(1000),
      monthKobo: naira(3000),
      allTimeKobo: naira(7000),
      count: 3,
    });
  });
});

describe('a store’s sales', () => {
  test('are its own, newest first, without quotes or anyone’s whole number', async () => {
    const [charity, other, user] = [await makeCharity(server), await makeCharity(server), await donor()];
    const [older, newer] = [await user.pay(gift(charity, 100)), await user.pay(gift(charity, 200))];
    await user.post('/payments', gift(charity, 300));
    await user.pay(gift(other, 400));
    const path = `/stores/${charity.storeId}/sales`;

    const first = await charity.owner.get(`${path}?limit=1`);
    expect(first.items).toMatchObject([
      { reference: newer.reference, customer: expect.stringContaining('***') },
    ]);
    expect(JSON.stringify(first)).not.toContain(user.phone);
    expect(await charity.owner.get(`${path}?cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: older.id, amountKobo: naira(100), status: 'success' }],
      nextCursor: null,
    });
    expect(await outcome(other.owner.get(path))).toBe('forbidden');
  });

  test('are found by name, number or reference, as people type them', async () => {
    const [charity, user, other] = [
      await makeCharity(server),
      await donor('Ọlábísí Adé'),
      await donor('Musa'),
    ];
    const { id, reference } = await user.pay(gift(charity, 100));
    await other.pay(gift(charity, 100));
    const found = async (search) =>
      (await charity.owner.get(`/stores/${charity.storeId}/sales?search=${encodeURIComponent(search)}`))
        .items;

    const spaced = reference.toLowerCase().replaceAll('-', ' ');
    for (const search of [
      'olabisi',
      'ADE',
      formatPhone(user.phone),
      reference,
      spaced,
      reference.slice(0, 9),
    ])
      expect(await found(search), search).toMatchObject([{ id, customer: 'Ọlábísí Adé' }]);
    expect(await found('%')).toEqual([]);
  });
});
