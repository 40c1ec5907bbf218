import { publicName } from '@faaji/contract/phone';
import type { InferResult } from 'kysely';
import type { Context } from '../../core/context.ts';
import { page, type PageQuery } from '../../platform/pages.ts';

const conflictsAt = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('scanConflicts')
    .innerJoin('shows', 'shows.id', 'scanConflicts.showId')
    .innerJoin('users as scanner', 'scanner.id', 'scanConflicts.scannedBy')
    .leftJoin('tickets', 'tickets.id', 'scanConflicts.ticketId')
    .leftJoin('scans', 'scans.ticketId', 'tickets.id')
    .leftJoin('users as first', 'first.id', 'scans.scannedBy')
    .select(['scanConflicts.id', 'scanConflicts.result', 'scanConflicts.showId', 'scanConflicts.scannedAt'])
    .select(['shows.kind', 'shows.title', 'shows.room', 'shows.startsAt', 'shows.endsAt'])
    .select(['tickets.seat', 'tickets.tier', 'scanner.displayName', 'scanner.phone'])
    .select(['scans.scannedAt as firstAt', 'first.displayName as firstName', 'first.phone as firstPhone'])
    .where('scanConflicts.storeId', '=', storeId);

function describe(row: InferResult<ReturnType<typeof conflictsAt>>[number]) {
  const { id, result, seat, tier, showId, kind, title, room, startsAt, endsAt, firstAt, firstPhone } = row;
  return {
    id,
    result,
    seat,
    tier,
    show: { id: showId, kind, title, room, startsAt, endsAt },
    scan: { at: row.scannedAt, by: publicName(row) },
    firstScan:
      firstAt && firstPhone
        ? { at: firstAt, by: publicName({ displayName: row.firstName, phone: firstPhone }) }
        : undefined,
  };
}

export async function conflictsOfScans(ctx: Context, storeId: string, scanIds: string[]) {
  const rows = await conflictsAt(ctx, storeId)
    .where('scanConflicts.scanId', 'in', scanIds)
    .orderBy('scanConflicts.scannedAt', 'desc')
    .execute();
  return rows.map(describe);
}

export async function listConflicts(ctx: Context, storeId: string, query: PageQuery) {
  const { items, nextCursor } = await page(
    conflictsAt(ctx, storeId),
    query,
    'scanConflicts.scannedAt',
    'desc',
  );
  return { items: items.map(describe), nextCursor };
}
