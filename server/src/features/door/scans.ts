import { judgeScan, type Scan, type ScanResult } from '@faaji/contract/door';
import { publicName } from '@faaji/contract/phone';
import { parseTicketCode } from '@faaji/contract/short-codes';
import type { Context } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import type { ScanRow } from './tables.ts';

/** A camera can read anything, including bytes that PostgreSQL refuses. Our secrets are printable ASCII. */
const COULD_BE_SECRET = /^[!-~]+$/;

async function findTicket(ctx: Context, code: string) {
  const shortCode = parseTicketCode(code).value;
  if (!shortCode && !COULD_BE_SECRET.test(code)) return undefined;
  return ctx.db
    .selectFrom('tickets')
    .innerJoin('shows', 'shows.id', 'tickets.showId')
    .leftJoin('scans', 'scans.ticketId', 'tickets.id')
    .leftJoin('users as scanner', 'scanner.id', 'scans.scannedBy')
    .select(['tickets.id', 'tickets.status', 'tickets.showId', 'tickets.seat', 'tickets.tier'])
    .select(['shows.storeId', 'shows.kind', 'shows.title', 'shows.room'])
    .select(['shows.startsAt', 'shows.endsAt', 'shows.cancelled'])
    .select(['scans.scanId', 'scans.scannedAt', 'scanner.displayName', 'scanner.phone'])
    .where(shortCode ? 'tickets.shortCode' : 'tickets.qrCode', '=', shortCode ?? code)
    .executeTakeFirst();
}

/** Uses a ticket up, in one statement. Returns nothing if it is no longer active. */
const admit = (ctx: Context, { ticketId, scanId, scannedBy, scannedAt }: ScanRow) =>
  ctx.db
    .with('used', (db) =>
      db
        .updateTable('tickets')
        .set({ status: 'used' })
        .where('id', '=', ticketId)
        .where('status', '=', 'active')
        .returning(['id', 'ownerId']),
    )
    .with('recorded', (db) =>
      db
        .insertInto('scans')
        .columns(['ticketId', 'scanId', 'scannedBy', 'scannedAt'])
        .expression((eb) =>
          eb
            .selectFrom('used')
            .select([
              'used.id',
              eb.val(scanId).as('scanId'),
              eb.val(scannedBy).as('scannedBy'),
              eb.val(scannedAt).as('scannedAt'),
            ]),
        ),
    )
    .selectFrom('used')
    .select('ownerId')
    .executeTakeFirst();

function describeVerdict(result: ScanResult, ticket: Awaited<ReturnType<typeof findTicket>>) {
  if (!ticket || result === 'wrong_venue') return { result };
  const { seat, tier, showId, kind, title, room, startsAt, endsAt, scannedAt, displayName, phone } = ticket;
  return {
    result,
    ticket: { seat, tier, show: { id: showId, kind, title, room, startsAt, endsAt } },
    firstScan:
      result === 'already_used' && scannedAt && phone
        ? { at: scannedAt, by: publicName({ displayName, phone }) }
        : undefined,
  };
}

export async function scanTicket(
  ctx: Context,
  code: string,
  scan: Scan & { scannedBy: string },
): Promise<ReturnType<typeof describeVerdict>> {
  const ticket = await findTicket(ctx, code);
  const now = ctx.clock.now();
  const result = judgeScan(scan, ticket, now);

  if (result === 'admitted' && ticket?.status === 'active') {
    const used = await admit(ctx, { ...scan, ticketId: ticket.id, scannedAt: now });
    // Another door, a transfer or a refund came first, so judge the ticket as it now is.
    if (!used) return scanTicket(ctx, code, scan);
    if (used.ownerId) ctx.wake(walletAccount(used.ownerId));
    ctx.wake(storeAccount(scan.storeId));
  }
  return describeVerdict(result, ticket);
}
