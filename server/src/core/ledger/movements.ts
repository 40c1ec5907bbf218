import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Account } from './accounts.ts';

const BATCH_ROWS = 500;

/** Within one instant money in comes first, so that a running balance never dips below zero, and a fee follows its payment. */
const ORDER = ['createdAt', 'isDebit', 'paymentId', 'isFee', 'step'] as const;
const order = sql.join(ORDER.map((column) => sql.ref(`moves.${column}`)));

type Place = Record<(typeof ORDER)[number], unknown> & { createdAt: Date };

export interface Period {
  start: Date;
  end: Date;
}

/** The next batch of the ledger rows that touched an account in a period, oldest first, as the table `moves`. */
export function movesAfter(ctx: Context, account: Account, { start, end }: Period, last?: Place) {
  // Each side is cut short along its own index, so a late batch costs the same as the first.
  function firstOn(side: 'fromAccount' | 'toAccount') {
    const rows = ctx.db
      .selectFrom('ledger')
      .select(['createdAt', 'paymentId', 'step', 'amountKobo'])
      .select([sql.lit(side === 'fromAccount').as('isDebit'), sql<boolean>`step ^@ 'fee'`.as('isFee')])
      .where(side, '=', account)
      .where('createdAt', '>=', last?.createdAt ?? start)
      .where('createdAt', '<', end);
    const first = ctx.db.selectFrom(rows.as('moves')).selectAll().orderBy(order).limit(BATCH_ROWS);
    if (!last) return first;
    return first.where(sql`(${order})`, '>', sql`(${sql.join(ORDER.map((column) => last[column]))})`);
  }
  const both = ctx.db
    .selectFrom(firstOn('toAccount').as('credits'))
    .selectAll()
    .unionAll(ctx.db.selectFrom(firstOn('fromAccount').as('debits')).selectAll());
  return ctx.db.selectFrom(both.as('moves')).selectAll('moves').orderBy(order).limit(BATCH_ROWS);
}

/** Every row of a query built on `movesAfter`. No connection is held between batches. */
export async function* allMoves<Move extends Place>(
  batchAfter: (last?: Place) => Promise<Move[]>,
): AsyncGenerator<Move> {
  let last: Move | undefined;
  do {
    const batch = await batchAfter(last);
    yield* batch;
    last = batch[BATCH_ROWS - 1];
  } while (last);
}
