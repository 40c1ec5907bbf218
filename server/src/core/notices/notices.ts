import type { Notice } from '@faaji/contract/api/notices';
import { lockName } from '../../platform/scope.ts';
import type { Context, Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';

/** Writes a notice in the transaction of its cause, so that there is never one without the other. */
export async function notify(
  tx: Transaction,
  userId: string,
  notice: Pick<Notice, 'type' | 'title' | 'body' | 'link'>,
): Promise<void> {
  // One person's notices must commit in the order of their positions, or a stream would step over one.
  await lockName(tx, `notices:${userId}`);
  await tx.db
    .insertInto('notices')
    .values({ ...notice, userId, createdAt: tx.clock.now() })
    .execute();
  tx.wake(walletAccount(userId));
}

export const noticesOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('notices')
    .select(['id', 'position', 'type', 'title', 'body', 'link', 'read', 'createdAt'])
    .where('userId', '=', userId);
