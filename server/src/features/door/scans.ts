import { judgeScan, type Scan, type ScanResult, storedCode } from '@faaji/contract/door';
import { publicName } from '@faaji/contract/phone';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import { findPresented, type PresentedTicket } from './presented.ts';
import type { ScanRow } from './tables.ts';

/** Uses a ticket up, in one statement. Returns nothing if it is no longer active. */
async function admit(ctx: Context, { ticketId, scanId, scannedBy, scannedAt }: ScanRow) {
  const { rows } = await sql<{ ownerId: string | null }>`
    with used as (
      update tickets set status = 'used' where id = ${ticketId} and status = 'active' returning id, owner_id
    ), recorded as (
      insert into scans (ticket_id, scan_id, scanned_by, scanned_at)
      select id, ${scanId}, ${scannedBy}, ${scannedAt} from used
    )
    select owner_id from used`.execute(ctx.db);
  return rows[0];
}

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
  const [ticket] = await findPresented(ctx, storedCode(code));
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
