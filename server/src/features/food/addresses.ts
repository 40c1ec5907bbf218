import { LIMITS } from '@faaji/contract/limits';
import type { Context, Transaction } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';

export const addressesOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('addresses').select('id').where('userId', '=', userId);

/** Keeps an address for next time, in place of the one that has gone unused the longest. */
export async function rememberAddress(tx: Transaction, userId: string, address: string): Promise<void> {
  const usedAt = tx.clock.now();
  await tx.db
    .insertInto('addresses')
    .values({ userId, address, usedAt })
    .onConflict((conflict) => conflict.columns(['userId', 'address']).doUpdateSet({ usedAt }))
    .execute();
  await tx.db
    .deleteFrom('addresses')
    .where('id', 'in', addressesOf(tx, userId).orderBy('usedAt', 'desc').offset(LIMITS.addressesPerCustomer))
    .execute();
}

export async function forgetAddress(ctx: Context, userId: string, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('addresses')
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('address'));
}
