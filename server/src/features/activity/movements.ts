import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';

const BATCH_ROWS = 500;

/** Within one instant money in comes first, so that a running balance never dips below zero, and a fee follows its payment. */
const ORDER = ['createdAt', 'isDebit', 'paymentId', 'isFee', 'step'] as const;
const order = sql.join(ORDER.map((column) => sql.ref(`moves.${column}`)));

type Side = 'fromAccount' | 'toAccount';
type Place = Record<(typeof ORDER)[number], unknown>;

export interface Period {
  start: Date;
  end: Date;
}

const ledgerBefore = (ctx: Context, userId: string, side: Side, end: Date) =>
  ctx.db.selectFrom('ledger').where(side, '=', walletAccount(userId)).where('createdAt', '<', end);

export async function balanceBefore(ctx: Context, userId: string, moment: Date): Promise<number> {
  async function total(side: Side): Promise<number> {
    const { kobo } = await ledgerBefore(ctx, userId, side, moment)
      .select((eb) => eb.fn.sum<number | null>('amountKobo').as('kobo'))
      .executeTakeFirstOrThrow();
    return kobo ?? 0;
  }
  return (await total('toAccount')) - (await total('fromAccount'));
}

function batchAfter(ctx: Context, userId: string, { start, end }: Period, last?: Place) {
  // Each side is cut short along its own index, so a late batch costs the same as the first.
  function firstOn(side: Side) {
    const rows = ledgerBefore(ctx, userId, side, end)
      .select(['createdAt', 'paymentId', 'step', 'amountKobo'])
      .select([sql.lit(side === 'fromAccount').as('isDebit'), sql<boolean>`step ^@ 'fee'`.as('isFee')])
      .where('createdAt', '>=', start);
    const first = ctx.db.selectFrom(rows.as('moves')).selectAll().orderBy(order).limit(BATCH_ROWS);
    if (!last) return first;
    return first.where(sql`(${order})`, '>', sql`(${sql.join(ORDER.map((column) => last[column]))})`);
  }
  const both = ctx.db
    .selectFrom(firstOn('toAccount').as('credits'))
    .selectAll()
    .unionAll(ctx.db.selectFrom(firstOn('fromAccount').as('debits')).selectAll());

  return (
    ctx.db
      .selectFrom(both.as('moves'))
      // The ledger files a transfer under its sender's payment. Its recipient has an entry of their own.
      .leftJoin('transfers', (join) =>
        join.onRef('transfers.id', '=', 'paymentId').on('senderId', '<>', userId),
      )
      .leftJoin('payments', (join) =>
        join.on('payments.id', '=', (eb) => eb.fn.coalesce('entryId', 'paymentId')),
      )
      .selectAll('moves')
      .select(['payments.id as entryId', 'kind', 'title', 'subtitle', 'facts'])
      .orderBy(order)
      .limit(BATCH_ROWS)
      .execute()
  );
}

export type Movement = Awaited<ReturnType<typeof batchAfter>>[number];

/** Every ledger row that touched a wallet in a period, oldest first. No connection is held between batches. */
export async function* movements(ctx: Context, userId: string, period: Period): AsyncGenerator<Movement> {
  let last: Movement | undefined;
  do {
    const batch = await batchAfter(ctx, userId, { ...period, start: last?.createdAt ?? period.start }, last);
    yield* batch;
    last = batch[BATCH_ROWS - 1];
  } while (last);
}
