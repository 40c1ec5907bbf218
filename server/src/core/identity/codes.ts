import { randomInt } from 'node:crypto';
import { RATES } from '@faaji/contract/limits';
import { CODE_LENGTH } from '@faaji/contract/pin';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.ts';
import { countCall, describeWait, tooSoon } from '../../platform/rates.ts';
import { lockName, transact } from '../../platform/scope.ts';
import { clearing } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';
import { keyedHash } from './keyed-hash.ts';

const LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_MS = MINUTE_MS;
const MAX_TRIES = 5;

const hashCode = (ctx: Context, phone: string, code: string) => keyedHash(ctx, 'code', `${phone}:${code}`);

export async function sendCode(ctx: Context, phone: string, address: string): Promise<{ resendAt: Date }> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id, createdAt } = await transact(ctx, async (tx) => {
    await refuseIfTooSoon(tx, phone);
    await countCall(tx, 'codesPerAddress', address);
    await countCall(tx, 'codesOverall', 'everyone');
    return tx.db
      .insertInto('codes')
      .values({ phone, codeHash: hashCode(tx, phone, code), createdAt: tx.clock.now() })
      .returning(['id', 'createdAt'])
      .executeTakeFirstOrThrow();
  });

  try {
    await ctx.sms.send(
      phone,
      `${code} is your ${APP_NAME} code. It lasts ${describeWait(LIFETIME_MS)}. Never share it, not even with us.`,
    );
  } catch (error) {
    ctx.log.error(error, 'A code could not be sent');
    // A code that never left must not use up the resend wait.
    await ctx.db.deleteFrom('codes').where('id', '=', id).execute();
    throw new Refusal('unavailable', "Can't sign in, retry");
  }
  return { resendAt: addMs(createdAt, RESEND_MS) };
}

async function refuseIfTooSoon(tx: Transaction, phone: string): Promise<void> {
  const { count, windowMs } = RATES.codesPerPhone;
  await lockName(tx, `codes:${phone}`);
  const recent = await tx.db
    .selectFrom('codes')
    .select(['createdAt', 'used'])
    .where('phone', '=', phone)
    .orderBy('id', 'desc')
    .limit(count)
    .execute();

  const [newest, oldest] = [recent[0], recent[count - 1]];
  const allowedAtMs = Math.max(
    newest && !newest.used ? newest.createdAt.getTime() + RESEND_MS : 0,
    oldest ? oldest.createdAt.getTime() + windowMs : 0,
  );
  const waitMs = allowedAtMs - tx.clock.now().getTime();
  if (waitMs > 0) throw tooSoon(waitMs);
}

/** Uses up the number's newest code. Call it outside a transaction, so that a wrong try stays counted. */
export async function spendCode(ctx: Context, phone: string, code: string): Promise<void> {
  const newest = ctx.db
    .selectFrom('codes')
    .select('id')
    .where('phone', '=', phone)
    .orderBy('id', 'desc')
    .limit(1);
  const tried = await ctx.db
    .updateTable('codes')
    .set({ tries: sql`tries + 1`, used: sql`code_hash = ${hashCode(ctx, phone, code)}` })
    .where('id', '=', newest)
    .where('used', '=', false)
    .where('tries', '<', MAX_TRIES)
    .where('createdAt', '>', addMs(ctx.clock.now(), -LIFETIME_MS))
    .returning('used')
    .executeTakeFirst();
  if (!tried) throw new Refusal('wrong_code', 'That code no longer works. Ask for a new one.');
  if (!tried.used) throw new Refusal('wrong_code', 'That code is not right. Check the SMS and try again.');
}

export const clearCodes = clearing('codes', 'createdAt', RATES.codesPerPhone.windowMs);
