import type { Blocker } from '@faaji/contract/api/account';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Caller, Context, Transaction } from '../../core/context.ts';
import { accessTopic } from '../../core/identity/sessions.ts';
import { lockCustomer, lockRecipient } from '../../core/identity/users.ts';
import { lockWallet } from '../../core/ledger/wallets.ts';
import { Refusal } from '../../platform/errors.ts';

export async function blockersOf(ctx: Context, userId: string): Promise<Blocker[]> {
  const blockers = [];
  for (const { personal } of ctx.modules) blockers.push(...((await personal?.blockers?.(ctx, userId)) ?? []));
  return blockers;
}

/** Waits for, and then holds off, in turn: their own requests, money and tickets sent to them, refunds, and prizes. */
async function lockEverything(tx: Transaction, { id, phone }: Caller): Promise<void> {
  await lockCustomer(tx, id);
  await lockRecipient(tx, phone);
  await tx.db
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', id)
    .where(isConfirmed)
    .forNoKeyUpdate()
    .execute();
  await lockWallet(tx, id);
}

/**
 * The wallet outlives the account. A later refund lands there, so that it never stalls a show's cancellation and
 * never reaches the number's next owner, and admins see it as owed.
 */
export async function closeAccount(tx: Transaction, caller: Caller): Promise<void> {
  await lockEverything(tx, caller);
  const titles = (await blockersOf(tx, caller.id)).map(({ title }) => title);
  if (titles.length > 0) throw new Refusal('conflict', `Your account can’t close yet. ${titles.join('. ')}.`);

  for (const { personal } of tx.modules) {
    for (const erasure of personal?.erasures?.(tx, caller) ?? []) await erasure.execute();
  }
  tx.wake(accessTopic(caller.id));
}
