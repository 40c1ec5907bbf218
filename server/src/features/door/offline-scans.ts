import { judgeScan, storedCode } from '@faaji/contract/door';
import { earliest } from '@faaji/contract/time';
import type { Insertable } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import type { Tables } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import { conflictsOfScans } from './conflicts.ts';
import { type PresentedTicket, ticketsWithCodes } from './presented.ts';
import type { ScanRow } from './tables.ts';

interface Door {
  storeId: string;
  scannedBy: string;
}

interface Admission {
  scanId: string;
  qrCode: string;
  showId: string;
  scannedAt: Date;
}

async function checkShows(ctx: Context, storeId: string, admissions: Admission[]): Promise<void> {
  const ids = [...new Set(admissions.map(({ showId }) => showId))];
  const own = await ctx.db
    .selectFrom('shows')
    .select('id')
    .where('id', 'in', ids)
    .where('storeId', '=', storeId)
    .execute();
  if (own.length < ids.length) throw notFound('show')();
}

async function lockTickets(tx: Transaction, storeId: string, admissions: Admission[]) {
  const codes = admissions.map(({ qrCode }) => qrCode);
  const tickets = ticketsWithCodes(tx, codes).where('shows.storeId', '=', storeId);
  await tickets.orderBy('tickets.id').forNoKeyUpdate('tickets').execute();
  // Read again: a statement that waited for a ticket does not see the scan that it waited for.
  return tickets.execute();
}

/** Parts the scans that use a ticket up from those that should have been refused. */
function judgeAll(
  { storeId, scannedBy }: Door,
  admissions: Admission[],
  tickets: PresentedTicket[],
  now: Date,
) {
  const scans: ScanRow[] = [];
  const conflicts: Insertable<Tables['scanConflicts']>[] = [];
  for (const { scanId, qrCode, showId, scannedAt } of admissions) {
    const code = storedCode(qrCode);
    const ticket = tickets.find((one) => one.qrCode === code || one.shortCode === code);
    // Recorded before, whatever has become of the ticket since.
    if (ticket?.scanId === scanId) continue;

    const scan = { scanId, scannedBy, scannedAt: earliest(scannedAt, now) };
    const result = judgeScan({ scanId, storeId, admitEarly: true }, ticket, scan.scannedAt);
    if (ticket && result === 'admitted') {
      Object.assign(ticket, { status: 'used', scanId });
      scans.push({ ...scan, ticketId: ticket.id });
    } else {
      conflicts.push({ ...scan, storeId, result, showId: ticket?.showId ?? showId, ticketId: ticket?.id });
    }
  }
  return { scans, conflicts };
}

async function admitAll(tx: Transaction, scans: ScanRow[]): Promise<void> {
  const ids = scans.map(({ ticketId }) => ticketId);
  await tx.db.insertInto('scans').values(scans).execute();
  const used = await tx.db
    .updateTable('tickets')
    .set({ status: 'used' })
    .where('id', 'in', ids)
    .returning('ownerId')
    .execute();
  for (const { ownerId } of used) if (ownerId) tx.wake(walletAccount(ownerId));
}

/** The guests are already inside, so each scan is kept: as its ticket's admission, or as a conflict. */
export async function recordOfflineScans(ctx: Context, door: Door, admissions: Admission[]) {
  await checkShows(ctx, door.storeId, admissions);
  await transact(ctx, async (tx) => {
    const tickets = await lockTickets(tx, door.storeId, admissions);
    const { scans, conflicts } = judgeAll(door, admissions, tickets, tx.clock.now());
    if (scans.length > 0) await admitAll(tx, scans);
    if (conflicts.length > 0) {
      await tx.db
        .insertInto('scanConflicts')
        .values(conflicts)
        .onConflict((clash) => clash.constraint('reported_once').doNothing())
        .execute();
    }
    tx.wake(storeAccount(door.storeId));
  });
  const scanIds = admissions.map(({ scanId }) => scanId);
  return conflictsOfScans(ctx, door.storeId, scanIds);
}
