import { addMs, formatTime, MINUTE_MS } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import { anyOf, batched } from '../../platform/batches.ts';
import { first } from '../../platform/built-once.ts';
import { Refusal } from '../../platform/errors.ts';
import { describeWait } from '../../platform/rates.ts';
import { transact } from '../../platform/scope.ts';
import type { Caller, Context } from '../context.ts';
import { spendCode } from './codes.ts';
import { isRightPin } from './peppers.ts';
import { hashPin } from './pin-hash.ts';
import { cappedUntil } from './restrictions.ts';
import { endOtherSessions } from './sessions.ts';
import { lockCustomer, updateOpenAccount } from './users.ts';

const MAX_FAILURES = 5;
const LOCK_MS = 30 * MINUTE_MS;

/**
 * Refuses unless this is the person's PIN, and returns the hash that it matched.
 * Call it outside a transaction, so that a wrong try stays counted.
 */
export async function checkPin(ctx: Context, userId: string, pin: string): Promise<string> {
  const { pinHash } = await readUnlocked(ctx, userId);
  if (!pinHash) throw new Refusal('pin_required', 'Set your PIN first.');
  if (!(await isRightPin(ctx, userId, pinHash, pin))) return refuseWrongPin(ctx, userId);

  // Guesses sent together may have brought the lock down while this one was being hashed.
  const { pinFailures } = await readUnlocked(ctx, userId);
  if (pinFailures > 0)
    await ctx.db.updateTable('users').set({ pinFailures: 0 }).where('id', '=', userId).execute();
  return pinHash;
}

const findPins = batched(
  (ctx, userIds) =>
    ctx.db
      .selectFrom('users')
      .select(['id', 'pinHash', 'pinFailures', 'pinLockedUntil'])
      .where('id', '=', anyOf(userIds)),
  (user, userId) => user.id === userId,
);

async function readUnlocked(
  ctx: Context,
  userId: string,
): Promise<{ pinHash: string | null; pinFailures: number }> {
  const user = first(await findPins(ctx, userId));
  const untilMs = user.pinLockedUntil?.getTime() ?? 0;
  const waitMs = untilMs - ctx.clock.now().getTime();
  if (waitMs <= 0) return user;
  throw new Refusal(
    'pin_locked',
    `Too many wrong PINs. Payments are locked for ${describeWait(waitMs)}, until ${formatTime(untilMs)}.`,
    waitMs,
  );
}

async function refuseWrongPin(ctx: Context, userId: string): Promise<never> {
  const now = ctx.clock.now();
  const counted = await ctx.db
    .updateTable('users')
    .set({
      pinFailures: sql`(pin_failures + 1) % ${MAX_FAILURES}`,
      pinLockedUntil: sql`case when pin_failures + 1 = ${MAX_FAILURES} then ${addMs(now, LOCK_MS)}::timestamptz end`,
    })
    .where('id', '=', userId)
    .where((eb) => eb('pinLockedUntil', 'is', null).or('pinLockedUntil', '<=', now))
    .returning('pinFailures')
    .executeTakeFirst();
  if (!counted) await readUnlocked(ctx, userId);

  const next = counted?.pinFailures
    ? `You have ${plural(MAX_FAILURES - counted.pinFailures, 'try', 'tries')} left.`
    : `Payments are now locked for ${describeWait(LOCK_MS)}.`;
  throw new Refusal('wrong_pin', `Wrong PIN. ${next}`);
}

export async function setPin(ctx: Context, userId: string, pin: string, currentPin?: string): Promise<void> {
  // Only the PIN that was checked is replaced, so a change that was under way cannot undo a reset.
  const pinHash = currentPin ? await checkPin(ctx, userId, currentPin) : null;
  await updateOpenAccount(ctx, userId)
    .set({ pinHash: await hashPin(pin, ctx.settings.pinPepper) })
    .where((eb) => eb.and({ pinHash }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('pin_required', 'Enter your current PIN to change it.'));
}

/** A second reset makes the cap last longer, but brings no new allowance. A running lock stays. */
export async function resetPin(ctx: Context, caller: Caller, code: string, pin: string): Promise<void> {
  await spendCode(ctx, caller.phone, code);
  const pinHash = await hashPin(pin, ctx.settings.pinPepper);
  await transact(ctx, async (tx) => {
    const customer = await lockCustomer(tx, caller.id);
    const pinResetAt = tx.clock.now();
    const cappedSince = cappedUntil(tx, customer) ? customer.cappedSince : pinResetAt;
    await updateOpenAccount(tx, caller.id)
      .set({ pinHash, pinFailures: 0, pinResetAt, cappedSince })
      .execute();
    await endOtherSessions(tx, caller);
  });
}
