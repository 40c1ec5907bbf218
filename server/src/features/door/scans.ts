import { judgeScan, type Scan, type ScanResult } from '@faaji/contract/door';
import { publicName } from '@faaji/contract/phone';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import { gathered } from '../../platform/batches.ts';
import { type Blanks, statement } from '../../platform/statements.ts';
import { findPresented, type PresentedTicket } from './presented.ts';
import type { ScanRow } from './tables.ts';

// Skipping locked tickets keeps one slow transfer from holding up every other guest in the batch.
const useTickets = statement(
  ({ clock }, { scans }: Blanks<{ scans: string }>) =>
    sql<{ ticketId: string; scanId: string; ownerId: string | null }>`
      with presented as (
        select distinct on ("ticketId") "ticketId" as ticket_id, "scanId" as scan_id, "scannedBy" as scanned_by
        from json_to_recordset(${scans}) scan ("ticketId" uuid, "scanId" text, "scannedBy" uuid)
      ), used as (
        update tickets set status = 'used' where id = any(array(
          select id from tickets where id = any(array(select ticket_id from presented)) and status = 'active'
          for no key update skip locked))
        returning id as ticket_id, owner_id
      ), recorded as (
        insert into scans (ticket_id, scan_id, scanned_by, scanned_at)
        select ticket_id, scan_id::uuid, scanned_by, ${clock.now()} from used join presented using (ticket_id)
      )
      select ticket_id, scan_id, owner_id from used join presented using (ticket_id)`,
);

/** Uses a ticket up, in one statement. Returns nothing if it is no longer active, or is being changed. */
const admit = gathered(async (ctx: Context, scans: Omit<ScanRow, 'scannedAt'>[]) => {
  const used = await useTickets(ctx, { scans: JSON.stringify(scans) });
  return (scan) => used.find(({ ticketId, scanId }) => ticketId === scan.ticketId && scanId === scan.scanId);
});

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
  const [ticket] = await findPresented(ctx, code);
  const result = judgeScan(scan, ticket, ctx.clock.now());

  if (result === 'admitted' && ticket?.status === 'active') {
    const used = await admit(ctx, { ...scan, ticketId: ticket.id });
    if (!used) {
      // Another door, a transfer or a refund came first. Let it finish, and judge the ticket as it then is.
      await ctx.db.selectFrom('tickets').select('id').where('id', '=', ticket.id).forShare().execute();
      return scanTicket(ctx, code, scan);
    }
    if (used.ownerId) ctx.wake(walletAccount(used.ownerId));
    ctx.wake(storeAccount(scan.storeId));
  }
  return describeVerdict(result, ticket);
}
