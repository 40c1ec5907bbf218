import { SECOND_MS } from '@faaji/contract/time';
import { sql, type SqlBool } from 'kysely';
import { notFound } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import { reverse } from '../checkout/refund.ts';
import type { Context, Transaction } from '../context.ts';
import { storeAccount } from '../ledger/accounts.ts';
import { showLock } from './issue.ts';

const TITLES = { movie: 'The show was cancelled', event: 'The event was cancelled' };

const unrefunded = (ctx: Context, showId: string) =>
  ctx.db
    .selectFrom('tickets')
    .select('paymentId')
    .where('showId', '=', showId)
    .where('tickets.status', 'in', ['active', 'used']);

/**
 * From its commit on, the show's tickets cannot be bought, admitted or passed on, and the sweep refunds them.
 * Returns nothing if the show was cancelled already.
 */
export async function cancelShow(tx: Transaction, key: { id: string; storeId?: string }, reason: string) {
  // Asked first, so that nobody can hold up another store's buyers.
  const { id, storeId } = await tx.db
    .selectFrom('shows')
    .select(['id', 'storeId'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(notFound('show'));
  await lockName(tx, showLock(id));
  tx.wake(storeAccount(storeId));
  return tx.db
    .updateTable('shows')
    .set({ cancelled: true, cancelReason: reason, refunding: sql`exists ${unrefunded(tx, id)}` })
    .where((eb) => eb.and({ id, cancelled: false }))
    .returning(['title', 'venue', 'startsAt', 'refunding as costs'])
    .executeTakeFirst();
}

/** Each payment has a transaction of its own, so after a crash the work goes on from where it stopped. */
export const refundCancelledShows: Sweep<Context> = {
  name: 'refund cancelled shows',
  everyMs: SECOND_MS,
  async run(ctx) {
    const shows = await ctx.db
      .selectFrom('shows')
      .select(['id', 'kind', 'cancelReason'])
      .where(sql<SqlBool>`refunding`)
      .orderBy('capacity')
      .execute();
    for (const { id, kind, cancelReason } of shows) {
      await eachDue(
        ctx,
        (db) => db.selectFrom('payments').select('id').where('id', 'in', unrefunded(ctx, id)),
        (tx, payment) => reverse(tx, payment.id, TITLES[kind], cancelReason),
      );
      await ctx.db
        .updateTable('shows')
        .set({ refunding: false })
        .where('id', '=', id)
        .where((eb) => eb.not(eb.exists(unrefunded(ctx, id))))
        .execute();
    }
  },
};
