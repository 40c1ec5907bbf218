import type { Books } from '@faaji/contract/api/books';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Database } from '../../platform/database.ts';
import { findFaults, MOVEMENTS } from './faults.ts';

const sum = (amounts: Record<string, number>) => Object.values(amounts).reduce((total, kobo) => total + kobo);

async function ledgerTotals(db: Database) {
  const { rows } = await sql<{ family: string; kobo: number }>`
    select split_part(account, ':', 1) as family, sum(kobo) as kobo from ${MOVEMENTS} group by 1`.execute(db);
  const heldBy = (family: string) => rows.find((row) => row.family === family)?.kobo ?? 0;
  return {
    walletsKobo: heldBy('wallet'),
    pointsKobo: heldBy('points'),
    storesKobo: heldBy('store'),
    providersKobo: heldBy('providers'),
    clearingKobo: heldBy('clearing'),
    heldKobo: heldBy('held'),
    feesKobo: heldBy('fees'),
    rewardsKobo: heldBy('rewards'),
  };
}

const walletTotals = (db: Database) =>
  db
    .selectFrom('wallets')
    .select([
      sql<number>`coalesce(sum(balance_kobo), 0)`.as('walletsKobo'),
      sql<number>`coalesce(sum(points), 0) * point_kobo()`.as('pointsKobo'),
    ])
    .executeTakeFirstOrThrow();

/** Recomputes every balance from the whole ledger. It reads one snapshot, so payments can go on meanwhile. */
export const checkBooks = (ctx: Pick<Context, 'db' | 'modules'>): Promise<Books> =>
  ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => {
      const inLedger = await ledgerTotals(db);
      // Customers can spend what their wallets say, so that is what they are owed.
      const owed = { ...inLedger, ...(await walletTotals(db)) };
      // Transfers sum to nothing, so these accounts hold just what the outside world has put in and not taken out.
      const [totalKobo, cashKobo] = [sum(owed), sum(inLedger)];
      const faults = await findFaults(db, ctx.modules);
      return { ...owed, totalKobo, cashKobo, faults, exact: faults.length === 0 && totalKobo === cashKobo };
    });
