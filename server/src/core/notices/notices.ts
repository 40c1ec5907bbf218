import type { Notice } from '@faaji/contract/api/notices';
import { lockName } from '../../platform/scope.ts';
import type { Context, Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';

type Words = Pick<Notice, 'type' | 'title' | 'body' | 'link'>;

/** Writes a notice in the transaction of its cause, so that there is never one without the other. */
export const notify = (tx: Transaction, userId: string, notice: Words): Promise<void> =>
  notifyMany(tx, [{ ...notice, userId }]);

export async function notifyMany(tx: Transaction, notices: (Words & { userId: string })[]): Promise<void> {
  if (notices.length === 0) return;
  // One person's notices must commit in the order of their positions, or a stream would step over one.
  await lockName(tx, ...notices.map(({ userId }) => `notices:${userId}`));
  const createdAt = tx.clock.now();
  await tx.db
    .insertInto('notices')
    .values(notices.map((notice) => ({ ...notice, createdAt })))
    .execute();
  for (const { userId } of notices) tx.wake(walletAccount(userId));
}

export const noticesOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('notices')
    .select(['id', 'position', 'type', 'title', 'body', 'link', 'read', 'createdAt'])
    .where('userId', '=', userId);

export function noticesAfter(ctx: Context, userId: string, lastId?: string) {
  const all = noticesOf(ctx, userId);
  if (!lastId) return all;
  const last = all.clearSelect().select('position').where('id', '=', lastId);
  return all.where('position', '>', (eb) => eb.fn.coalesce(last.$asScalar(), eb.lit(0)));
}
