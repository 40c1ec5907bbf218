import type { Biller } from '@faaji/contract/api/bills';
import { accountWord } from '@faaji/contract/bills';
import { addMs, DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { orUnavailable } from '../../core/checkout/gateway.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context } from '../../core/context.ts';
import { Refusal } from '../../platform/errors.ts';
import { countCall } from '../../platform/rates.ts';
import { clearing } from '../../platform/sweeps.ts';
import type { Terms } from './tables.ts';

/** How long a biller's answer stands, so that going on to the checkout does not ask it again. */
const ANSWER_STANDS_MS = 10 * MINUTE_MS;

interface AccountKey {
  userId: string;
  billerId: string;
  accountNumber: string;
}

export const lastAnswer = (ctx: Context, key: AccountKey) =>
  ctx.db
    .selectFrom('billAccounts')
    .select(['customerName', 'checkedAt'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();

/** Asks the biller whose number this is, and keeps the answer for the checkout. */
export async function lookUp(
  ctx: Context,
  userId: string,
  biller: Biller,
  accountNumber: string,
): Promise<string> {
  await countCall(ctx, 'accountLookUps', userId);
  const holder = await orUnavailable(
    ctx,
    ctx.gateway.lookUpAccount(biller.code, accountNumber),
    `We can’t reach ${biller.name} right now, so the number was not checked. Try again in a few minutes.`,
  );
  if (!holder) {
    const thing = `${biller.service} ${accountWord(biller.service).toLowerCase()}`;
    throw new Refusal(
      'unknown_account',
      `${biller.name} has no ${thing} with this number. Check the digits.`,
    );
  }

  const answer = { customerName: holder.customerName, checkedAt: ctx.clock.now() };
  await ctx.db
    .insertInto('billAccounts')
    .values({ userId, billerId: biller.id, accountNumber, ...answer })
    .onConflict((conflict) => conflict.constraint('one_row_per_account').doUpdateSet(answer))
    .execute();
  return holder.customerName;
}

export async function ensureLookedUp(
  ctx: Context,
  userId: string,
  biller: Biller,
  accountNumber: string,
): Promise<void> {
  const known = await lastAnswer(ctx, { userId, billerId: biller.id, accountNumber });
  const stands = known && addMs(known.checkedAt, ANSWER_STANDS_MS) > ctx.clock.now();
  if (!stands) await lookUp(ctx, userId, biller, accountNumber);
}

/** A payment can stay pending for longer than its look-up is kept, so the row may have to be made again. */
export async function saveAccount(
  ctx: Context,
  { userId, amountKobo, createdAt, terms }: PaymentRow<Terms>,
): Promise<void> {
  const { billerId, accountNumber, customerName, planCode = null } = terms;
  const latest = { savedAt: ctx.clock.now(), amountKobo, planCode };
  await ctx.db
    .insertInto('billAccounts')
    .values({ userId, billerId, accountNumber, customerName, checkedAt: createdAt, ...latest })
    .onConflict((conflict) => conflict.constraint('one_row_per_account').doUpdateSet(latest))
    .execute();
}

export const clearLookUps = clearing('billAccounts', 'checkedAt', DAY_MS, sql`saved_at is null`);
