import type { Context } from '../context.ts';
import { hashPin, pinMatches } from './pin-hash.ts';

/** Whether this is the PIN behind a hash. One hashed with an old pepper is moved to the current pepper. */
export async function isRightPin(
  ctx: Context,
  userId: string,
  pinHash: string,
  pin: string,
): Promise<boolean> {
  const { pinPepper, oldPinPeppers = [] } = ctx.settings;
  if (await pinMatches(pinHash, pin, pinPepper)) return true;

  for (const oldPepper of oldPinPeppers) {
    if (!(await pinMatches(pinHash, pin, oldPepper))) continue;
    await ctx.db
      .updateTable('users')
      .set({ pinHash: await hashPin(pin, pinPepper) })
      .where('id', '=', userId)
      // The PIN may have been changed meanwhile.
      .where('pinHash', '=', pinHash)
      .execute();
    return true;
  }
  return false;
}
