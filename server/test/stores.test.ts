import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { parseDiscount } from '@faaji/contract/stores';
import { describe, expect, test } from 'vitest';
import { changeStaff } from '../src/features/stores/staff.ts';
import { buySeats, makeCinema } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { makeCharity } from './support/events.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

const server = await testServer();
const admin = await server.user({ admin: true });
const reason = 'Asked for by head office';
const placesOf = async (user) => (await user.get('/me')).stores;
const PROFILE = { name: 'Ọjà <b>Títún</b>', about: '', imageUrl: null, discountPct: 0 };

describe('staff', () => {
  test('someone is added by number, and removal ends their calls and their stream at once', async () => {
    const [{ storeId, owner }, worker] = [await makeCharity(server), await server.user()];
    await owner.put(`/stores/${storeId}/staff`, { phone: formatPhone(worker.phone) });
    expect(await placesOf(worker)).toMatchObject([{ id: storeId, role: 'staff' }]);
    expect(
      await outcome(worker.put(`/stores/${storeId}/staff`, { phone: worker.phone, role: 'owner' })),
    ).toBe('forbidden');
    const stream = await listen(server, worker, `/stores/${storeId}/stream`);
    expect(stream.status).toBe(200);

    await owner.post(`/stores/${storeId}/staff/remove`, { phone: worker.phone });
    expect(await outcome(worker.get(`/stores/${storeId}/sales`))).toBe('forbidden');
    await stream.ended;
  });

  test('a number with no account is texted once and joins on signing in, unless it was removed first', async () => {
    const { storeId, owner } = await makeCharity(server);
    const [kept, dropped] = ['+2347035550111', '+2347035550112'];
    for (const phone of [kept, kept, dropped]) await owner.put(`/stores/${storeId}/staff`, { phone });
    await owner.post(`/stores/${storeId}/staff/remove`, { phone: dropped });
    await server.advance(1);
    expect(await server.textsTo(kept)).toEqual([expect.stringContaining('School Shoes Fund')]);
    expect((await owner.get(`/stores/${storeId}/staff`)).items).toMatchObject([
      { phone: owner.phone, role: 'owner', waiting: false },
      { phone: kept, role: 'staff', waiting: true },
    ]);
    expect(await placesOf(await server.user({ phone: kept }))).toMatchObject([{ id: storeId }]);
    expect(await placesOf(await server.user({ phone: dropped }))).toEqual([]);
  });

  test('the last owner can neither leave nor step down, even with a successor invited', async () => {
    const { storeId, owner } = await makeCharity(server);
    const { phone } = owner;
    await owner.put(`/stores/${storeId}/staff`, { phone: '0703 555 0113', role: 'owner' });
    expect(await outcome(owner.post(`/stores/${storeId}/staff/remove`, { phone }))).toBe('conflict');
    expect(await outcome(owner.put(`/stores/${storeId}/staff`, { phone, role: 'staff' }))).toBe('conflict');
    expect(await placesOf(owner)).toMatchObject([{ role: 'owner' }]);
  });

  test('two owners who remove each other at once leave one', async () => {
    const { storeId, owner } = await makeCharity(server);
    const partner = await server.user({ ownerOf: storeId });
    const second = await behind(
      server,
      (tx) => changeStaff(tx, { storeId, phone: partner.phone, byId: owner.id }),
      () => outcome(partner.post(`/stores/${storeId}/staff/remove`, { phone: owner.phone })),
    );
    expect(second).toBe('conflict');
  });
});

describe('a store’s page', () => {
  test('a cinema’s new name reaches its tickets, and it can have no discount or foreign picture', async () => {
    const show = await makeCinema(server);
    const owner = await server.user({ ownerOf: show.storeId, balanceKobo: naira(2000) });
    const save = (changes) =>
      outcome(owner.put(`/stores/${show.storeId}/profile`, { ...PROFILE, ...changes }));
    await buySeats(owner, show, ['A1']);
    for (const bad of [{ discountPct: 5 }, { name: ' ' }, { imageUrl: '/elsewhere.png' }])
      expect(await save(bad)).toBe('invalid_request');
    expect(await save({})).toBe('ok');
    expect((await owner.get('/tickets')).items).toMatchObject([{ venue: `${PROFILE.name}, Onikan` }]);
  });

  test('a discount is read as people type it', () => {
    expect(['10', ' 10 % off', '0%', ''].map((typed) => parseDiscount(typed).value)).toEqual([10, 10, 0, 0]);
    for (const typed of ['100', '7.5', '-5', 'ten'])
      expect(parseDiscount(typed).error).toContain('whole percentage');
  });
});

describe('an admin', () => {
  const draft = (ownerPhone) => ({
    id: randomUUID(),
    kind: 'retail',
    name: randomUUID(),
    city: 'benin city',
    area: 'GRA',
    ownerPhone,
    reason,
  });
  const logged = async ({ name }) =>
    (
      await server.db
        .selectFrom('auditLog')
        .select('action')
        .where('subject', '^@', name)
        .orderBy('createdAt')
        .execute()
    ).map(({ action }) => action);

  test('adds a store once, suspends it, and restores it, each on the record', async () => {
    const owner = await server.user({ balanceKobo: naira(1000) });
    const store = draft(owner.phone);
    expect(await race(3, () => admin.post('/admin/stores', store))).toEqual({ ok: 3 });
    const { code, city } = await owner.get(`/stores/${store.id}/profile`);
    expect(city).toBe('Benin City');

    const pay = () => outcome(owner.pay({ kind: 'instore', storeCode: code, amountKobo: naira(100) }));
    await admin.put(`/admin/stores/${store.id}/suspension`, { suspended: true, reason });
    expect(await pay()).not.toBe('ok');
    expect(await owner.get(`/stores/${store.id}/overview`)).toMatchObject({ suspended: true, owedKobo: 0 });
    await admin.put(`/admin/stores/${store.id}/suspension`, { suspended: false, reason });
    expect(await pay()).toBe('ok');
    expect(await logged(store)).toEqual(['Added a store', 'Suspended a store', 'Restored a store']);
  });

  test('mends a mistyped owner’s number', async () => {
    const [store, owner] = [draft('+2347035550114'), await server.user()];
    await admin.post('/admin/stores', store);
    await admin.put(`/admin/stores/${store.id}/owner`, { phone: owner.phone, reason });
    expect(await placesOf(owner)).toMatchObject([{ id: store.id, role: 'owner' }]);
    expect(await placesOf(await server.user({ phone: store.ownerPhone }))).toEqual([]);
  });
});
