import { type Expression, sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { gathered } from '../../platform/batches.ts';
import { type Blanks, builtOnce } from '../../platform/built-once.ts';
import type { ScanRow } from './tables.ts';

type Admission = Omit<ScanRow, 'scannedAt'>;

// With `status = 'active'`, the planner may read the whole index of live tickets.
const admitting = (locked: Expression<unknown>) =>
  builtOnce(
    ({ clock }, { scans }: Blanks<{ scans: string }>) =>
      sql<{ ticketId: string; scanId: string; ownerId: string | null }>`
        with presented as (
          select distinct on ("ticketId") "ticketId" as ticket_id, "scanId" as scan_id, "scannedBy" as scanned_by
          from json_to_recordset(${scans}) scan ("ticketId" uuid, "scanId" text, "scannedBy" uuid)
        ), used as (
          update tickets set status = 'used' where id = any(array(
            select id from tickets where id = any(array(select ticket_id from presented))
              and status is not distinct from 'active'
            for no key update ${locked}))
          returning id as ticket_id, owner_id
        ), recorded as (
          insert into scans (ticket_id, scan_id, scanned_by, scanned_at)
          select ticket_id, scan_id::uuid, scanned_by, ${clock.now()} from used join presented using (ticket_id)
        )
        select ticket_id, scan_id, owner_id from used join presented using (ticket_id)`,
  );
const [admitUnlocked, admitInTurn] = [admitting(sql`skip locked`), admitting(sql``)];

const admitTogether = gathered(async (ctx: Context, scans: Admission[]) => {
  const used = await admitUnlocked(ctx, { scans: JSON.stringify(scans) });
  return (scan) => used.find(({ ticketId, scanId }) => ticketId === scan.ticketId && scanId === scan.scanId);
});

/**
 * Uses a ticket up, and returns nothing if it is no longer active.
 * One that is being changed waits by itself, so that it holds up no other guest.
 */
export const admit = async (ctx: Context, scan: Admission) =>
  (await admitTogether(ctx, scan)) ?? (await admitInTurn(ctx, { scans: JSON.stringify([scan]) }))[0];
