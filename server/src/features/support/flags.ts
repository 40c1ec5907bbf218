import type { Flag } from '@faaji/contract/api/flags';
import { nameOrNumber } from '@faaji/contract/phone';
import { startOfLagosDay } from '@faaji/contract/time';
import type { Context, Transaction } from '../../core/context.ts';
import { page, type PageQuery } from '../../platform/pages.ts';

export async function raiseFlag(
  tx: Transaction,
  paymentId: string,
  reason: Flag['reason'],
  detail: string,
): Promise<void> {
  await tx.db
    .insertInto('flags')
    .values({ paymentId, reason, detail, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.constraint('flagged_once').doNothing())
    .execute();
}

/** Resolves those of the matching flags that are open, and returns whether there were any. */
export async function resolveFlags(
  tx: Transaction,
  matching: { paymentId: string; reason?: Flag['reason'] },
  resolution: string,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('flags')
    .set({ resolvedAt: tx.clock.now(), resolution })
    .where((eb) => eb.and(matching))
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listFlags(ctx: Context, query: PageQuery & { status: 'open' | 'resolved' }) {
  const flags = ctx.db
    .selectFrom('flags')
    .innerJoin('payments', 'payments.id', 'flags.paymentId')
    .innerJoin('users', 'users.id', 'payments.userId')
    .selectAll('flags')
    .select(['kind', 'totalKobo', 'displayName', 'phone']);
  const { items, nextCursor } = await (query.status === 'open'
    ? page(flags.where('resolvedAt', 'is', null), query, 'flags.createdAt', 'asc')
    : page(flags.where('resolvedAt', 'is not', null), query, 'flags.resolvedAt', 'desc'));
  return { items: items.map((flag) => ({ ...flag, customer: nameOrNumber(flag) })), nextCursor };
}

export function countFlags(ctx: Context) {
  const count = ctx.db.selectFrom('flags').select((eb) => eb.fn.countAll<number>().as('count'));
  return ctx.db
    .selectNoFrom([
      count.where('resolvedAt', 'is', null).$asScalar().$notNull().as('open'),
      count
        .where('resolvedAt', '>=', startOfLagosDay(ctx.clock.now()))
        .$asScalar()
        .$notNull()
        .as('resolvedToday'),
    ])
    .executeTakeFirstOrThrow();
}
