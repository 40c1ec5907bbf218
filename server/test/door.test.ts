import { randomUUID } from 'node:crypto';
import { inFours } from '@faaji/contract/short-codes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { lockPayment } from '../src/core/checkout/payments.ts';
import { refundTickets } from '../src/core/tickets/issue.ts';
import { scanTicket } from '../src/features/door/scans.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome } from './support/client.ts';
import { lockWaiters, overlapping } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';
import { addShow, giveTickets } from './support/tickets.ts';

const server = await testServer();

async function doorAt(storeId, displayName?) {
  const staff = await server.user({ staffOf: storeId, displayName });
  const scan = (qrCode, options?) =>
    staff.post(`/stores/${storeId}/scans`, { qrCode, scanId: randomUUID(), ...options });
  return Object.assign(staff, {
    scan,
    says: async (qrCode, options?) => (await scan(qrCode, options)).result,
  });
}

async function venue(showOptions = {}) {
  const [show, guest] = [await addShow(server, showOptions), await server.user()];
  const [ticket, second] = await giveTickets(server, guest, show, ['F7', 'F8']);
  return { show, storeId: show.storeId, guest, ticket, second, door: await doorAt(show.storeId, 'Kúnlé') };
}

const refund = (ticket) =>
  transact(server.ctx, (tx) =>
    refundTickets(tx, { id: ticket.paymentId, userId: ticket.ownerId, title: '' }),
  );

const transfer = (from, ticket, to) =>
  from.post(`/tickets/${ticket.id}/transfer`, { phone: to.phone, pin: from.pin });

/** Lets every call get as far as the ticket's row, in order, and then lets them all go. */
async function collide(ticket, calls) {
  const results = [];
  await transact(server.ctx, async (tx) => {
    await tx.db.selectFrom('tickets').select('id').where('id', '=', ticket.id).forUpdate().execute();
    for (const call of calls) {
      results.push(call().catch((refusal) => refusal.code));
      await expect.poll(() => lockWaiters(server)).toBe(results.length);
    }
  });
  return Promise.all(results);
}

describe('verdicts', () => {
  test('a ticket admits once, and then says when it was used and who scanned it', async () => {
    const { show, storeId, ticket, door } = await venue();
    const beforeMs = server.ctx.clock.now().getTime();
    expect(await door.scan(ticket.qrCode)).toMatchObject({
      result: 'admitted',
      ticket: { seat: 'F7', tier: '2D', show: { id: show.id, title: show.title, room: show.room } },
    });
    const afterMs = server.ctx.clock.now().getTime();
    await server.advance(9 * MINUTE_MS);

    const again = await (await doorAt(storeId)).scan(ticket.qrCode);
    expect(again).toMatchObject({ result: 'already_used', firstScan: { by: 'Kúnlé' } });
    expect(Date.parse(again.firstScan.at)).toSatisfy((atMs) => atMs >= beforeMs && atMs <= afterMs);
  });

  test('the short code admits however it is typed, and uses up the QR code too', async () => {
    const { ticket, door } = await venue();
    const typed = ` ${inFours(ticket.shortCode).toLowerCase().replace(' ', '-').replaceAll('0', 'o')} `;
    expect(await door.says(typed)).toBe('admitted');
    expect(await door.says(ticket.qrCode)).toBe('already_used');
  });

  test('a ticket admits from two hours before the start until the end', async () => {
    const { show, guest, ticket, second, door } = await venue({ startsInMs: 2 * HOUR_MS + MINUTE_MS });
    const [late] = await giveTickets(server, guest, show, ['G1']);
    expect(await door.says(ticket.qrCode)).toBe('too_early');
    await server.advance(MINUTE_MS);
    expect(await door.says(ticket.qrCode)).toBe('admitted');
    await server.advance(4 * HOUR_MS - MINUTE_MS);
    expect(await door.says(second.qrCode)).toBe('admitted');
    await server.advance(MINUTE_MS);
    expect(await door.says(late.qrCode, { admitEarly: true })).toBe('expired');
  });

  test('staff see the date of an early ticket, and may admit it anyway', async () => {
    const { show, ticket, door } = await venue({ startsInMs: DAY_MS });
    const scanId = randomUUID();
    expect(await door.scan(ticket.qrCode, { scanId })).toMatchObject({
      result: 'too_early',
      ticket: { show: { startsAt: show.startsAt.toISOString() } },
    });
    expect(await door.says(ticket.qrCode, { scanId, admitEarly: true })).toBe('admitted');
    expect(await door.says(ticket.qrCode, { admitEarly: true })).toBe('already_used');
  });

  test.each([
    ['movie', 'showtimeId'],
    ['event', 'eventId'],
  ])('a door set to one %s turns away tickets for another, and leaves them good', async (kind, field) => {
    const { show, storeId, ticket, door } = await venue({ kind });
    const other = await addShow(server, { storeId, kind });
    expect(await door.says(ticket.qrCode, { [field]: other.id, admitEarly: true })).toBe('wrong_show');
    expect(await door.says(ticket.qrCode, { [field]: show.id })).toBe('admitted');
  });

  test('after a transfer only the new copy admits', async () => {
    const { guest, ticket, door } = await venue();
    const friend = await server.user();
    await transfer(guest, ticket, friend);
    expect(await door.says(ticket.qrCode)).toBe('transferred');
    expect(await door.says(ticket.shortCode)).toBe('transferred');
    expect(await door.says((await friend.get('/tickets')).items[0].qrCode)).toBe('admitted');
    expect((await friend.get('/tickets')).items[0].status).toBe('used');
  });

  test('a refunded ticket never admits, even to the scan that once let it in', async () => {
    const { ticket, second, door } = await venue();
    const scanId = randomUUID();
    await door.scan(ticket.qrCode, { scanId });
    await refund(ticket);
    expect(await door.says(ticket.qrCode, { scanId })).toBe('refunded');
    expect(await door.says(second.qrCode)).toBe('refunded');
  });

  test('a cancelled show admits nobody while its refunds are on the way', async () => {
    const { show, ticket, door } = await venue();
    await server.db.updateTable('shows').set({ cancelled: true }).where('id', '=', show.id).execute();
    expect(await door.says(ticket.qrCode)).toBe('refunded');
  });

  test('anything else that a camera may read is unknown', async () => {
    const { ticket, door } = await venue();
    const oddities = ['', '\0', '\ud800', "' or 1=1 --", '%', '9'.repeat(7089), '0'.repeat(12), ticket.id];
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (garbage) => {
        expect(await door.scan(garbage)).toEqual({ result: 'unknown' });
      }),
      { numRuns: 40, examples: [...oddities, ticket.qrCode.slice(0, -1)].map((code): [string] => [code]) },
    );
  });
});

describe('who may know', () => {
  test('another venue learns nothing about a ticket, and cannot use it up', async () => {
    const [{ ticket, door }, rival] = [await venue(), await venue()];
    const scanId = randomUUID();
    expect(await rival.door.scan(ticket.qrCode)).toEqual({ result: 'wrong_venue' });
    expect(await door.says(ticket.qrCode, { scanId })).toBe('admitted');
    expect(await rival.door.scan(ticket.qrCode, { scanId })).toEqual({ result: 'wrong_venue' });
  });

  test('only a store’s own staff scan for it or see its counts', async () => {
    const [{ show, storeId, guest, ticket, door }, rival] = [await venue(), await venue()];
    const scan = { qrCode: ticket.qrCode, scanId: randomUUID() };
    for (const outsider of [guest, rival.door]) {
      await expect(outsider.post(`/stores/${storeId}/scans`, scan)).rejects.toMatchObject({ status: 403 });
      await expect(outsider.get(`/stores/${storeId}/shows`)).rejects.toMatchObject({ status: 403 });
    }
    await expect(
      rival.door.get(`/stores/${rival.storeId}/headcount?showId=${show.id}`),
    ).rejects.toMatchObject({ status: 404 });
    expect(await door.says(ticket.qrCode)).toBe('admitted');
  });
});

describe('it happens once', () => {
  test('a repeated scanId is admitted again and counted once, even while the first is in flight', async () => {
    const { storeId, ticket, door } = await venue();
    const scanId = randomUUID();
    const repeat = () => door.says(ticket.qrCode, { scanId });
    expect(await collide(ticket, [repeat, repeat])).toEqual(['admitted', 'admitted']);
    expect(await repeat()).toBe('admitted');
    expect(await door.get(`/stores/${storeId}/headcount`)).toEqual({ admitted: 1, sold: 2 });
  });

  test('a scanId that admitted one ticket gains nothing for another', async () => {
    const { ticket, second, door } = await venue();
    const scanId = randomUUID();
    await door.scan(second.qrCode);
    await door.scan(ticket.qrCode, { scanId });
    expect(await door.says(second.qrCode, { scanId })).toBe('already_used');
    expect(await door.says('forged', { scanId })).toBe('unknown');
  });

  test('of two doors that scan one ticket at once, one admits', async () => {
    const { storeId, ticket, door } = await venue();
    const other = await doorAt(storeId);
    expect(
      await collide(ticket, [() => door.scan(ticket.qrCode), () => other.scan(ticket.qrCode)]),
    ).toMatchObject([{ result: 'admitted' }, { result: 'already_used', firstScan: { by: 'Kúnlé' } }]);
  });

  test('scans that share a query admit each ticket once, and wait for no other ticket', async () => {
    const { storeId, ticket, second, door } = await venue();
    const scan = async ({ qrCode }) =>
      (await scanTicket(server.ctx, qrCode, { storeId, scanId: randomUUID(), scannedBy: door.id })).result;
    const [waited] = await transact(server.ctx, async (tx) => {
      await tx.db.selectFrom('tickets').select('id').where('id', '=', second.id).forUpdate().execute();
      const slow = scan(second);
      const results: string[] = await Promise.all([scan(ticket), scan(ticket), scan(ticket)]);
      expect(results.toSorted()).toEqual(['admitted', 'already_used', 'already_used']);
      return [slow];
    });
    expect(await waited).toBe('admitted');
    expect(await door.get(`/stores/${storeId}/headcount`)).toEqual({ admitted: 2, sold: 2 });
  });

  test('a transfer that just beats a scan leaves only the new ticket live', async () => {
    const [{ guest, ticket, door }, friend] = [await venue(), await server.user()];
    const [, result] = await collide(ticket, [
      () => transfer(guest, ticket, friend),
      () => door.says(ticket.qrCode),
    ]);
    expect(result).toBe('transferred');
    expect((await friend.get('/tickets')).items).toMatchObject([{ status: 'active' }]);
  });

  test('a scan that just beats a transfer leaves nothing to pass on', async () => {
    const [{ guest, ticket, door }, friend] = [await venue(), await server.user()];
    // The transfer has seen an active ticket, and is held at its last lock while the scan goes through.
    const results = await overlapping(
      server,
      (tx) => lockPayment(tx, ticket.paymentId),
      () => outcome(transfer(guest, ticket, friend)),
      () => door.says(ticket.qrCode),
    );
    expect(results).toEqual(['not_transferable', 'admitted']);
    expect((await friend.get('/tickets')).items).toEqual([]);
  });
});

describe('counts', () => {
  test('current and coming shows count their live tickets', async () => {
    const { show, storeId, guest, ticket, door } = await venue();
    const running = await addShow(server, { storeId, startsInMs: -HOUR_MS });
    const tomorrow = await addShow(server, { storeId, startsInMs: DAY_MS });
    await addShow(server, { storeId, startsInMs: -DAY_MS });
    await addShow(server, { storeId, cancelled: true });
    await giveTickets(server, guest, tomorrow);
    await refund((await giveTickets(server, guest, show, ['A1']))[0]);
    await door.scan(ticket.qrCode);

    expect((await door.get(`/stores/${storeId}/shows`)).items).toMatchObject([
      { id: running.id, admitted: 0, sold: 0 },
      { id: show.id, admitted: 1, sold: 2 },
      { id: tomorrow.id, admitted: 0, sold: 1 },
    ]);
    expect(await door.get(`/stores/${storeId}/headcount`)).toEqual({ admitted: 1, sold: 2 });
    expect(await door.get(`/stores/${storeId}/headcount?showId=${tomorrow.id}`)).toEqual({
      admitted: 0,
      sold: 1,
    });
  });

  test('an admission wakes the holder’s screen and the store’s other doors', async () => {
    const { storeId, guest, ticket, door } = await venue();
    const streams = [await listen(server, guest), await listen(server, door, `/stores/${storeId}/stream`)];
    await door.scan(ticket.qrCode);
    for (const stream of streams) await expect.poll(() => stream.named('changed')).not.toEqual([]);
  });
});

test('after a restore, a scanner whose version is ahead gets the whole list once', async () => {
  const { show, storeId, ticket, door } = await venue();
  const AHEAD = 900_000_000_000;
  await sql`update tickets set changed_in = ${AHEAD - 1} where id = ${ticket.id}`.execute(server.db);
  const lists = `/stores/${storeId}/door-lists`;

  const { version, changedIds } = await door.get(`${lists}?since=1-${AHEAD}`);
  expect(changedIds).toEqual([show.id]);
  expect((await door.get(`${lists}/${show.id}?since=1-${AHEAD}`)).groups[0].tickets).toHaveLength(2);
  expect((await door.get(`${lists}?since=${version}`)).changedIds).toEqual([]);
});
