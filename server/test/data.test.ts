import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { expect, test, vi } from 'vitest';
import { outcome } from './support/client.ts';
import { testServer } from './support/server.ts';

const DATA = { kind: 'data', phone: '0803 123 4567', planCode: 'mtn-1gb-1d' };

const server = await testServer();

const customer = () => server.user({ balanceKobo: naira(5000) });
const quoted = (user, request) => outcome(user.post('/payments', request), ({ title }) => title);

test('a plan is vended at its price, earns points, and has its own type in Activity', async () => {
  const user = await customer();
  const vend = vi.spyOn(server.gateway, 'vend');
  const { id } = await user.pay(DATA);
  expect(vend.mock.calls).toEqual([['data', 'MTN:+2348031234567:mtn-1gb-1d', naira(500), `${id}-vend`]]);
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(4500), points: 5 });
  expect((await user.get('/activity?type=data')).items).toMatchObject([{ id, status: 'success' }]);
});

test('a bundle that the provider fails to deliver is refunded', async () => {
  const user = await customer();
  await server.setGateway({ vend: 'fail' });
  expect((await user.pay(DATA)).status).toBe('reversed');
  expect(await user.get('/wallet')).toEqual({ balanceKobo: naira(5000), points: 0 });
});

test('a plan is sold only on its own network, and airtime remembers the override', async () => {
  const user = await customer();
  const glo = { ...DATA, planCode: 'glo-6gb-7d' };
  expect(await quoted(user, glo)).toBe('not_on_sale');
  expect(await quoted(user, { ...glo, phone: '0721 234 5678' })).toBe('network_required');
  await user.pay({ ...glo, network: 'Glo' });
  expect(await quoted(user, { kind: 'airtime', phone: DATA.phone, amountKobo: naira(100) })).toBe(
    'Glo airtime',
  );
});

test('an admin adds, reprices and withdraws a plan, each logged, and no stale quote is paid', async () => {
  const [admin, user] = [await server.user({ admin: true }), await customer()];
  const plan = {
    code: 'night',
    name: '250 MB tonight',
    priceKobo: naira(50),
    onSale: true,
    reason: 'New tariff',
  };
  const add = (caller) => caller.post('/admin/data-plans', { ...plan, network: 'MTN' });
  const cheapest = async (caller, path) => (await caller.get(`${path}?network=MTN`)).items[0].code;
  expect(await outcome(add(user))).toBe('forbidden');
  expect(await outcome(admin.put(`/admin/data-plans/${randomUUID()}`, plan))).toBe('not_found');

  const { id } = await add(admin);
  expect([await outcome(add(admin)), await cheapest(user, '/data-plans')]).toEqual(['conflict', 'night']);

  const quote = await user.post('/payments', { ...DATA, planCode: 'night' });
  const confirm = () =>
    outcome(user.post(`/payments/${quote.id}/confirm`, { pin: user.pin, source: { type: 'wallet' } }));
  await admin.put(`/admin/data-plans/${id}`, { ...plan, priceKobo: naira(75) });
  expect(await confirm()).toBe('price_changed');
  await admin.put(`/admin/data-plans/${id}`, { ...plan, onSale: false });
  expect(await confirm()).toBe('not_on_sale');
  expect(await cheapest(user, '/data-plans')).toBe('mtn-100mb-1d');
  expect(await cheapest(admin, '/admin/data-plans')).toBe('night');

  const log = await server.db.selectFrom('auditLog').select('action').orderBy('action').execute();
  expect(log.map(({ action }) => action)).toEqual([
    'Added a data plan',
    'Edited a data plan',
    'Withdrew a data plan',
  ]);
});

test('a closed account leaves no number on its receipts', async () => {
  const user = await server.user({ balanceKobo: naira(500) });
  await user.pay(DATA);
  const stored = async () =>
    JSON.stringify(
      await server.db.selectFrom('payments').selectAll().where('userId', '=', user.id).execute(),
    );
  expect(await stored()).toMatch(/803 ?123 ?4567/);
  await user.post('/me/close', { pin: user.pin });
  expect(await stored()).not.toMatch(/803 ?123 ?4567/);
});
