import { judgeScan, type Scan, type ScanResult } from '@faaji/contract/door';
import { publicName } from '@faaji/contract/phone';
import type { Context } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import { type PresentedTicket, ticketsWithCodes } from './presented.ts';
import type { ScanRow } from './tables.ts';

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

function describeVerdict(result: ScanResult, ticket: PresentedTicket | undefined) {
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
  const ticket = await ticketsWithCodes(ctx, [code]).executeTakeFirst();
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
