import { FROZEN_WORDS } from '@faaji/contract/restrictions';
import { audit } from '../../core/audit/audit.ts';
import type { Caller, Context, Transaction } from '../../core/context.ts';
import { spendCode } from '../../core/identity/codes.ts';
import { checkPin } from '../../core/identity/pins.ts';
import { updateOpenAccount } from '../../core/identity/users.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { notify } from '../../core/notices/notices.ts';
import { notFound, Refusal } from '../../platform/errors.ts';

/** The update waits for a debit that is under way, so none can follow its answer. */
export async function setOwnFreeze(ctx: Context, userId: string, frozenByCustomer: boolean): Promise<void> {
  await updateOpenAccount(ctx, userId).set({ frozenByCustomer }).execute();
  ctx.wake(walletAccount(userId));
}

export async function liftOwnFreeze(
  ctx: Context,
  { id, phone }: Caller,
  { code, pin }: { code: string; pin: string },
): Promise<void> {
  const { frozenBy } = await ctx.db
    .selectFrom('users')
    .select('frozenBy')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (frozenBy === 'admin') throw new Refusal('frozen', FROZEN_WORDS.admin);
  if (!frozenBy) return;
  // The PIN comes first, so that a slip of the thumb does not use the code up.
  await checkPin(ctx, id, pin);
  await spendCode(ctx, phone, code);
  await setOwnFreeze(ctx, id, false);
}

export async function setAdminFreeze(
  tx: Transaction,
  userId: string,
  call: { caller: Caller; body: { frozen: boolean; reason: string } },
): Promise<void> {
  const { frozen } = call.body;
  const { frozenBy } = await updateOpenAccount(tx, userId)
    .set({ frozenByAdmin: frozen })
    .returning('frozenBy')
    .executeTakeFirstOrThrow(notFound('customer'));
  // The log is kept for good, so it must hold no name or number.
  await audit(tx, call, frozen ? 'Froze an account' : 'Unfroze an account', `Customer ${userId}`);
  await notify(tx, userId, {
    type: 'freeze_changed',
    title: frozen ? 'Your account is frozen' : 'Our freeze has been lifted',
    body: frozenBy ? FROZEN_WORDS[frozenBy] : 'You can pay and transfer tickets again.',
    link: '/account',
  });
}
