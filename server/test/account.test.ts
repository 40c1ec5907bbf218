import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { hashPin } from '../src/core/identity/pin-hash.ts';
import { setOwnFreeze } from '../src/features/account/freeze.ts';
import { freshCode, resetPin, setFreeze, signInAgain } from './support/account.ts';
import { outcome, race } from './support/client.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';
import { addShow, giveTickets } from './support/tickets.ts';

const server = await testServer();
const admin = await server.user({ admin: true });

const rich = (options = {}) => server.user({ balanceKobo: naira(100_000), ...options });
const airtime = (amount) => ({ kind: 'airtime', phone: '08031234567', amountKobo: naira(amount) });
const funding = { kind: 'fund', amountKobo: naira(30_000) };
const unfreeze = async (user) =>
  user.post('/me/unfreeze', { code: await freshCode(server, user), pin: user.pin });

async function transferTicket(user, { phone } = admin) {
  const [ticket] = await giveTickets(server, user, await addShow(server));
  return user.post(`/tickets/${ticket.id}/transfer`, { phone, pin: user.pin });
}

describe('a forgotten PIN', () => {
  test('a fresh code replaces it, once, and signs the other devices out', async () => {
    const lost = await rich();
    const stream = await listen(server, lost);
    const user = await signInAgain(server, lost);
    const reset = (code, pin = '7391') => outcome(user.post('/me/pin-reset', { code, pin }));
    expect(await reset(await server.codeFor(user.phone))).toBe('wrong_code');

    const code = await freshCode(server, user);
    expect(await reset(code, '1111')).toBe('invalid_request');
    expect(await race(3, () => user.post('/me/pin-reset', { code, pin: '7391' }))).toEqual({
      ok: 1,
      wrong_code: 2,
    });
    await stream.ended;
    expect(await outcome(lost.get('/me'))).toBe('signed_out');
    expect(await outcome(user.pay(airtime(100)))).toBe('wrong_pin');
    user.pin = '7391';
    expect(await outcome(user.pay(airtime(100)))).toBe('ok');
  });

  test('a reset leaves a running lock', async () => {
    const user = await rich();
    await race(5, () => user.put('/me/pin', { pin: '7391', currentPin: '0001' }));
    await resetPin(server, user);
    expect(await outcome(user.pay(airtime(100)))).toBe('pin_locked');
    await server.advance(30 * MINUTE_MS);
    expect(await outcome(user.pay(airtime(100)))).toBe('ok');
  });

  test('a change that was under way cannot undo a reset', async () => {
    const user = await rich();
    const pinHash = await hashPin('7391', server.ctx.settings.pinPepper);
    const change = await behind(
      server,
      (tx) => tx.db.updateTable('users').set({ pinHash }).where('id', '=', user.id).execute(),
      () => outcome(user.put('/me/pin', { pin: '8264', currentPin: user.pin })),
    );
    expect(change).toBe('pin_required');
  });

  test('wallet and cards share ₦20,000, in which earlier spending, funding and refunds do not count', async () => {
    const user = await rich();
    await user.pay(airtime(30_000));
    await resetPin(server, user);
    await user.pay(funding, user.card);
    await server.setGateway({ vend: 'fail' });
    await user.pay(airtime(20_000));
    await server.setGateway({ vend: 'succeed' });
    await user.pay(airtime(12_000), user.card);
    expect((await user.get('/me')).spendingCap.leftKobo).toBe(naira(8000));

    const send = (amountKobo) => outcome(user.pay({ kind: 'send', phone: admin.phone, amountKobo }));
    expect(await send(naira(8000) + 1)).toBe('recent_pin_reset');
    expect(await send(naira(8000))).toBe('ok');
    expect(await outcome(user.pay(airtime(50), user.card))).toBe('recent_pin_reset');
  });

  test('payments made at once cannot pass the cap', async () => {
    const user = await rich();
    await resetPin(server, user);
    const pay = (index) => user.pay(airtime(10_000), index % 2 ? user.card : undefined);
    expect(await race(12, pay)).toEqual({ ok: 2, recent_pin_reset: 10 });
  });

  test('another reset brings no new allowance, and the limits end a day after the last', async () => {
    const user = await rich();
    await resetPin(server, user);
    await user.pay(airtime(20_000));
    await server.advance(23 * HOUR_MS);
    await resetPin(server, user, '8264');
    await server.advance(23 * HOUR_MS);
    expect(await outcome(user.pay(airtime(50)))).toBe('recent_pin_reset');
    expect(await outcome(transferTicket(user))).toBe('recent_pin_reset');

    await server.advance(HOUR_MS);
    expect((await user.get('/me')).spendingCap).toBeNull();
    expect(await outcome(user.pay(airtime(50_000)))).toBe('ok');
    expect(await outcome(transferTicket(user))).toBe('ok');
    await resetPin(server, user);
    expect((await user.get('/me')).spendingCap.leftKobo).toBe(naira(20_000));
  });
});

test('devices are listed, and signed out by their owner alone', async () => {
  const lost = await rich();
  const tablet = await signInAgain(server, lost, 'Tablet');
  const user = await signInAgain(server, lost, 'New phone');
  const { items } = await user.get('/me/devices');
  expect(items).toMatchObject([
    { name: 'New phone', current: true },
    { name: 'Tablet', current: false },
    { current: false },
  ]);

  expect(await outcome(admin.delete(`/me/devices/${items[2].id}`))).toBe('not_found');
  const stream = await listen(server, lost);
  await user.delete(`/me/devices/${items[2].id}`);
  await stream.ended;
  const states = () => Promise.all([lost, tablet, user].map((device) => outcome(device.get('/me'))));
  expect(await states()).toEqual(['signed_out', 'ok', 'ok']);
  await user.delete('/me/devices');
  expect(await states()).toEqual(['signed_out', 'signed_out', 'ok']);
});

describe('a freeze', () => {
  test('stops debits of the wallet and of cards, and ticket transfers, while things still arrive', async () => {
    const [user, friend] = await Promise.all([rich(), rich()]);
    const quote = await user.post('/payments', airtime(100));
    await user.post('/me/freeze');
    expect(await outcome(user.confirm(quote))).toBe('frozen');
    expect(await outcome(user.confirm(quote, user.card))).toBe('frozen');
    expect(await outcome(user.pay(funding, user.card))).toBe('frozen');
    expect(await outcome(transferTicket(user))).toBe('frozen');

    await friend.pay({ kind: 'send', phone: user.phone, amountKobo: naira(500) });
    await transferTicket(friend, user);
    expect(await user.balance()).toBe(naira(100_500));
    await unfreeze(user);
    expect((await user.confirm(quote)).status).toBe('success');
  });

  test('stops a payment whose PIN has already been checked', async () => {
    const user = await rich();
    const paying = () => outcome(user.pay(airtime(100)));
    expect(await behind(server, (tx) => setOwnFreeze(tx, user.id, true), paying)).toBe('frozen');
  });

  test('skips auto-recharges, which go on by themselves afterwards', async () => {
    const user = await rich();
    const schedule = { frequency: 'daily', startsAt: addMs(server.clock.now(), HOUR_MS) };
    const { id } = await user.post('/airtime-rules', { ...airtime(500), ...schedule, pin: user.pin });
    await user.post('/me/freeze');
    await server.advance(HOUR_MS);
    await unfreeze(user);
    await server.advance(DAY_MS);
    expect((await user.get(`/airtime-rules/${id}/runs`)).items).toMatchObject([
      { status: 'success' },
      { status: 'failed', failure: expect.stringContaining('frozen') },
    ]);
    expect(await user.balance()).toBe(naira(99_500));
  });

  test('one’s own takes both the code and the PIN to lift', async () => {
    const user = await rich();
    await user.post('/me/freeze');
    const lift = (code, pin) => outcome(user.post('/me/unfreeze', { code, pin }));
    expect(await lift('123456', user.pin)).toBe('wrong_code');
    const code = await freshCode(server, user);
    expect(await lift(code, '0001')).toBe('wrong_pin');
    expect((await user.get('/me')).frozenBy).toBe('customer');
    expect(await lift(code, user.pin)).toBe('ok');
    expect((await user.get('/me')).frozenBy).toBeNull();
  });

  test('an admin’s is lifted only by an admin, who leaves the customer’s own', async () => {
    const user = await server.user();
    await user.post('/me/freeze');
    await setFreeze(admin, user, true);
    expect(await outcome(unfreeze(user))).toBe('frozen');
    expect(await outcome(setFreeze(user, user, false))).toBe('forbidden');
    expect(await outcome(user.post('/me/close', { pin: user.pin }))).toBe('conflict');
    expect(await outcome(admin.put(`/admin/customers/${user.id}/freeze`, { frozen: false }))).toBe(
      'invalid_request',
    );

    await setFreeze(admin, user, false);
    expect((await user.get('/me')).frozenBy).toBe('customer');
    const log = server.db.selectFrom('auditLog').selectAll().where('subject', '=', `Customer ${user.id}`);
    expect(await log.orderBy('createdAt').execute()).toMatchObject([
      { action: 'Froze an account', reason: 'Reported stolen', adminId: admin.id },
      { action: 'Unfroze an account' },
    ]);
  });
});

test('an admin finds a customer by number, name or id, however it is typed', async () => {
  const user = await rich({ phone: '07025550142', displayName: 'Ọlábísí Adéyẹmí' });
  const find = async (search, only = '') =>
    (await admin.get(`/admin/customers?only=${only}&search=${encodeURIComponent(search)}`)).items;
  for (const search of ['+234 702 555 0142', '0702 555 01', 'olabisi', user.id]) {
    expect(await find(search), search).toMatchObject([
      { id: user.id, balanceKobo: naira(100_000), devices: 1 },
    ]);
  }
  expect(await find('%')).toEqual([]);
  expect(await find('olabisi', 'frozen')).toEqual([]);
  await setFreeze(admin, user, true);
  expect(await find('olabisi', 'frozen')).toMatchObject([{ frozenByAdmin: true }]);
});
