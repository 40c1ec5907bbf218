import { hash, randomUUID } from 'node:crypto';
import { DOOR_LIST, unpackTickets } from '@faaji/contract/door-list';
import { MEGABYTE } from '@faaji/contract/limits';
import { inFours } from '@faaji/contract/short-codes';
import { addMs, DAY_MS, HOUR_MS } from '@faaji/contract/time';
import { describe, expect, test, vi } from 'vitest';
import { issueTickets, refundTickets } from '../../server/src/core/tickets/issue.ts';
import { transact } from '../../server/src/platform/scope.ts';
import { outcome } from '../../server/test/support/client.ts';
import { behind } from '../../server/test/support/locks.ts';
import { testServer } from '../../server/test/support/server.ts';
import { addShow, giveTickets } from '../../server/test/support/tickets.ts';
import { OfflineDoor } from '../src/features/door/offline/offline-door.ts';

const server = await testServer();

const noNetwork = () => Promise.reject(new Error('No network'));
const queryOf = (query) => new URLSearchParams(JSON.parse(JSON.stringify(query))).toString();

/** A staff member's device, which talks to the server only when it is told to sync. */
async function scannerAt(storeId, displayName = 'Kúnlé') {
  const staff = await server.user({ staffOf: storeId, displayName });
  const [rows, store] = [new Map(), `/stores/${storeId}`];
  const ports = {
    storage: {
      getAllKeys: async () => [...rows.keys()],
      multiGet: async (keys) => keys.map((key) => [key, rows.get(key)]),
      multiSet: vi.fn(async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value))),
      multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    },
    sha256: async (text) => hash('sha256', text, 'base64'),
    now: () => server.clock.now().getTime(),
    fetchIndex: (query) => staff.get(`${store}/door-lists?${queryOf(query)}`),
    fetchPage: vi.fn((showId, query) => staff.get(`${store}/door-lists/${showId}?${queryOf(query)}`)),
    sendScans: vi.fn((scans) => staff.post(`${store}/offline-scans`, { scans })),
  };
  let door = new OfflineDoor(storeId, ports);
  return {
    staff,
    rows,
    ports,
    restart: () => void (door = new OfflineDoor(storeId, ports)),
    sync: (showId?) => door.sync(showId),
    status: () => door.status.getState(),
    report: async () => (await staff.get(`${store}/scan-conflicts`)).items,
    says: async (qrCode, options?) =>
      (await door.judge({ qrCode, scanId: randomUUID(), ...options }, await door.find(qrCode))).result,
  };
}

async function venue(showOptions = {}) {
  const [show, guest] = [await addShow(server, showOptions), await server.user()];
  const [ticket, second] = await giveTickets(server, guest, show, ['F7', 'F8']);
  const scanner = await scannerAt(show.storeId);
  await scanner.sync();
  return { show, guest, ticket, second, scanner };
}

/** The seats of the tickets that one more sync downloads. */
async function seatsSent({ ports, sync }) {
  ports.fetchPage.mockClear();
  await sync();
  const groups = ports.fetchPage.mock.settledResults.flatMap(({ value }) => value.groups);
  return unpackTickets(groups).map(({ seat }) => seat);
}

const paymentOf = (ticket) => ({ id: ticket.paymentId, userId: ticket.ownerId, title: '' });
const refund = (ticket) => transact(server.ctx, (tx) => refundTickets(tx, paymentOf(ticket)));
const transfer = (from, ticket, phone) =>
  from.post(`/tickets/${ticket.id}/transfer`, { phone, pin: from.pin });
const scanOf = ({ qrCode, showId }) => ({
  qrCode,
  showId,
  scanId: randomUUID(),
  scannedAt: server.clock.now(),
});
const charactersIn = (rows) => [...rows].flat().join('').length;

describe('the list', () => {
  test('admits by either code, once, and still after a restart', async () => {
    const { ticket, second, scanner } = await venue();
    expect(await scanner.says(ticket.qrCode)).toBe('admitted');
    scanner.restart();
    expect(await scanner.says(ticket.shortCode)).toBe('already_used');
    expect(await scanner.says(inFours(second.shortCode).toLowerCase())).toBe('admitted');
    expect(await scanner.says('K7QM42XD9F5A')).toBe('unknown');
    expect(scanner.status()).toMatchObject({ unsynced: 2, shows: [{ admitted: 2, sold: 2 }] });
  });

  test('holds nothing that admits', async () => {
    const { show, ticket, scanner } = await venue();
    const held = JSON.stringify([[...scanner.rows], scanner.ports.fetchPage.mock.settledResults]);
    expect(held).not.toMatch(new RegExp(`${ticket.qrCode}|${ticket.shortCode}`));

    for (const qrCode of (await scanner.ports.fetchPage(show.id, {})).groups[0].tickets[0]) {
      expect(await scanner.says(qrCode)).toBe('unknown');
      const online = await scanner.staff.post(`/stores/${show.storeId}/scans`, {
        qrCode,
        scanId: randomUUID(),
      });
      expect(online.result).toBe('unknown');
    }
  });

  test('is kept fresh with only what changed', async () => {
    const { show, guest, ticket, second, scanner } = await venue();
    expect(await seatsSent(scanner)).toEqual([]);

    const [bought] = await giveTickets(server, guest, show, ['G1']);
    expect(await seatsSent(scanner)).toEqual(['G1']);
    await transfer(guest, ticket, scanner.staff.phone);
    await refund(bought);
    scanner.restart();
    expect(await seatsSent(scanner)).toEqual(['F7', 'F7', 'G1']);
    expect(await scanner.says(ticket.qrCode)).toBe('transferred');
    expect(await scanner.says(bought.qrCode)).toBe('refunded');

    await server.db.updateTable('shows').set({ cancelled: true }).where('id', '=', show.id).execute();
    await scanner.sync();
    expect(await scanner.says(second.qrCode)).toBe('refunded');
  });

  test('misses no sale that commits after a later one, and makes no buyer wait', async () => {
    const { show, ticket, scanner } = await venue();
    const quickBuyer = await server.user();
    await transact(server.ctx, async (slow) => {
      await issueTickets(slow, paymentOf(ticket), show.id, [{ seat: 'S1', tier: '2D' }]);
      await giveTickets(server, quickBuyer, show, ['Q1']);
      expect(await seatsSent(scanner)).toEqual(['Q1']);
    });
    expect(await seatsSent(scanner)).toEqual(['S1']);
  });

  test('forgets the old codes of a ticket that was sent on and taken back', async () => {
    const { guest, ticket, scanner } = await venue();
    await transfer(guest, ticket, '0809 555 0199');
    const renewed = await guest.post(`/tickets/${ticket.id}/take-back`);
    await scanner.sync();
    expect(await scanner.says(ticket.qrCode)).toBe('unknown');
    expect(await scanner.says(renewed.qrCode)).toBe('admitted');
  });

  test('covers a far-off show once it is chosen, keeps its hours, and goes when it ends', async () => {
    const { show, ticket, second, scanner } = await venue({ startsInMs: DAY_MS, lastsMs: HOUR_MS });
    expect(await scanner.says(ticket.qrCode)).toBe('unknown');
    await scanner.sync(show.id);
    expect(await scanner.says(ticket.qrCode, { showtimeId: randomUUID() })).toBe('wrong_show');
    expect(await scanner.says(ticket.qrCode)).toBe('too_early');
    expect(await scanner.says(ticket.qrCode, { admitEarly: true })).toBe('admitted');

    await server.advance(DAY_MS + HOUR_MS);
    expect(await scanner.says(second.qrCode)).toBe('expired');
    await scanner.sync(show.id);
    expect(scanner.status()).toMatchObject({ shows: [], unsynced: 0, conflicts: [] });
    expect([...scanner.rows.keys()].join()).not.toContain(show.id);
  });

  test('of 20,000 tickets resumes a broken download, fits the device, and is not rewritten by a scan', async () => {
    const { show, guest, ticket } = await venue();
    for (let batch = 0; batch < 4; batch += 1) await giveTickets(server, guest, show, Array(5000).fill(null));
    const scanner = await scannerAt(show.storeId);
    const { fetchPage, storage } = scanner.ports;

    fetchPage.mockImplementationOnce(fetchPage.getMockImplementation()).mockImplementationOnce(noNetwork);
    await expect(scanner.sync()).rejects.toThrow('No network');
    await refund(ticket);
    scanner.restart();
    const sent = await seatsSent(scanner);
    expect(sent.filter((seat) => !seat)).toHaveLength(20_002 - DOOR_LIST.ticketsPerPage);
    expect(await scanner.says(ticket.qrCode)).toBe('refunded');
    expect(charactersIn(scanner.rows)).toBeLessThan(MEGABYTE);

    const [last] = await giveTickets(server, guest, show, ['Z1']);
    await scanner.sync();
    storage.multiSet.mockClear();
    expect(await scanner.says(last.qrCode)).toBe('admitted');
    expect(charactersIn(storage.multiSet.mock.calls.flat(2))).toBeLessThan(25_000);
  });

  test('works on a device with no room, says so, and is whole again after a restart', async () => {
    const { guest, ticket, second, scanner } = await venue();
    await transfer(guest, ticket, scanner.staff.phone);
    scanner.ports.storage.multiSet.mockRejectedValueOnce(new Error('Full'));
    await scanner.sync();
    expect(scanner.status().unsaved).toBe(true);
    expect(await scanner.says(second.qrCode)).toBe('admitted');

    scanner.restart();
    await scanner.sync();
    expect(await scanner.says(ticket.qrCode)).toBe('transferred');
    expect(await scanner.says(second.qrCode)).toBe('already_used');
  });
});

describe('syncing', () => {
  test('uses up every ticket at the time of its scan, however often a reply is lost', async () => {
    const { show, guest, scanner } = await venue();
    const crowd = await giveTickets(server, guest, show, Array(DOOR_LIST.scansPerSync + 1).fill(null));
    await scanner.sync();
    for (const { qrCode } of crowd) await scanner.says(qrCode);
    const scannedBy = server.clock.now().getTime();
    await server.advance(HOUR_MS);

    const send = scanner.ports.sendScans.getMockImplementation();
    scanner.ports.sendScans.mockImplementationOnce((scans) => send(scans).then(noNetwork));
    await expect(scanner.sync()).rejects.toThrow('No network');
    scanner.restart();
    await scanner.sync();

    expect(scanner.status()).toMatchObject({ unsynced: 0, conflicts: [] });
    const store = `/stores/${show.storeId}`;
    expect(await scanner.staff.get(`${store}/headcount`)).toMatchObject({ admitted: crowd.length });
    const { firstScan } = await scanner.staff.post(`${store}/scans`, scanOf(crowd[0]));
    expect(Date.parse(firstScan.at)).toBeLessThanOrEqual(scannedBy);
  });

  test('reports a ticket that two offline doors admitted, once', async () => {
    const { show, ticket, scanner } = await venue();
    const other = await scannerAt(show.storeId, 'Amaka');
    await other.sync();
    expect([await scanner.says(ticket.qrCode), await other.says(ticket.qrCode)]).toEqual([
      'admitted',
      'admitted',
    ]);
    await scanner.sync();
    await other.sync();
    await other.ports.sendScans(...other.ports.sendScans.mock.lastCall);
    other.restart();
    await other.sync();

    const twice = [{ result: 'already_used', seat: 'F7', scan: { by: 'Amaka' }, firstScan: { by: 'Kúnlé' } }];
    expect(other.status().conflicts).toMatchObject(twice);
    expect(await scanner.report()).toMatchObject(twice);
  });

  test('reports tickets that had been transferred, taken back or refunded, and spares their new codes', async () => {
    const { show, guest, ticket, second, scanner } = await venue();
    const [third] = await giveTickets(server, guest, show, ['G1']);
    await scanner.sync();
    await transfer(guest, ticket, scanner.staff.phone);
    await transfer(guest, second, '0809 555 0198');
    await guest.post(`/tickets/${second.id}/take-back`);
    await refund(third);
    for (const { qrCode } of [ticket, second, third]) await scanner.says(qrCode);
    await scanner.sync();

    const found = (await scanner.report()).map(({ result, seat }) => [result, seat]);
    expect(Object.fromEntries(found)).toEqual({ transferred: 'F7', unknown: null, refunded: 'G1' });
    expect((await scanner.staff.get('/tickets')).items).toMatchObject([{ status: 'active' }]);
  });

  test('does not report a scan that is repeated after its ticket was refunded', async () => {
    const { ticket, scanner } = await venue();
    const scan = scanOf(ticket);
    await scanner.ports.sendScans([scan, scan]);
    await refund(ticket);
    expect(await scanner.ports.sendScans([scan])).toEqual({ conflicts: [] });
  });

  test('waits for a refund that is under way, and reports it', async () => {
    const { guest, ticket, scanner } = await venue();
    const answer = await behind(
      server,
      (tx) => refundTickets(tx, paymentOf(ticket)),
      () => scanner.ports.sendScans([scanOf(ticket)]),
    );
    expect(answer.conflicts).toMatchObject([{ result: 'refunded' }]);
    expect(await guest.get(`/tickets/${ticket.id}`)).toMatchObject({ status: 'refunded' });
  });

  test('takes a scan from a clock that runs ahead as made now', async () => {
    const { show, ticket, scanner } = await venue();
    await scanner.ports.sendScans([{ ...scanOf(ticket), scannedAt: addMs(server.clock.now(), DAY_MS) }]);
    const { firstScan } = await scanner.staff.post(`/stores/${show.storeId}/scans`, scanOf(ticket));
    expect(Date.parse(firstScan.at)).toBeLessThanOrEqual(server.clock.now().getTime());
  });
});

test('another venue’s lists and tickets are out of reach, and bad input is refused', async () => {
  const [{ show, scanner }, theirs] = [await venue(), await venue()];
  const { fetchIndex, fetchPage, sendScans } = scanner.ports;
  expect((await fetchIndex({ showId: theirs.show.id })).showIds).toEqual([show.id]);
  expect(await outcome(fetchPage(theirs.show.id, {}))).toBe('not_found');
  expect(await outcome(sendScans([scanOf(theirs.ticket)]))).toBe('not_found');

  for (const qrCode of [theirs.ticket.qrCode, '\0']) {
    const { conflicts } = await sendScans([scanOf({ qrCode, showId: show.id })]);
    expect(conflicts).toMatchObject([{ result: 'unknown', seat: null, show: { id: show.id } }]);
  }
  expect(await theirs.guest.get(`/tickets/${theirs.ticket.id}`)).toMatchObject({ status: 'active' });
  expect(await theirs.scanner.report()).toEqual([]);

  for (const query of [{ since: '9'.repeat(30) }, { since: '1-' }, { cursor: '1_2' }]) {
    expect(await outcome(fetchPage(show.id, query))).toBe('invalid_request');
  }
});
