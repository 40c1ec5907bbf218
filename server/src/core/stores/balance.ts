import { formatNaira } from '@faaji/contract/money';
import { APP_NAME } from '@faaji/contract/words';
import { type Expression, sql } from 'kysely';
import { Refusal } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import type { Context, Transaction } from '../context.ts';
import { storeAccount } from '../ledger/accounts.ts';
import { daysOf } from './days.ts';

interface Balance {
  /** The ledger's sum. Below zero, it is the store's debt. */
  owedKobo: number;
  /** What the refunds of cancelled shows have still to take from it. */
  refundingKobo: number;
  payableKobo: number;
}

/** A table of one row. It is one statement, so a sale or a refund is in all of its figures or in none. */
export function balanceOf(ctx: Context, storeId: string | Expression<string>) {
  const now = ctx.clock.now();
  const owed = daysOf(ctx, storeId).select('closingKobo').orderBy('day', 'desc').limit(1);
  const earned = sql`amount_kobo - points * point_kobo()`;
  return sql<Balance>`(
    select owed_kobo, refunding_kobo, greatest(0, owed_kobo - early_kobo - refunding_due_kobo) as payable_kobo
    from
      (select coalesce(sum(closing_kobo), 0) as owed_kobo from ${owed} latest) owed,
      (select coalesce(sum(${earned}), 0) as early_kobo from payments
        where payee = 'store:' || ${storeId} and status = 'success' and payable_at > ${now}) early,
      (select
          coalesce(sum(${earned}), 0) as refunding_kobo,
          coalesce(sum(${earned}) filter (where payable_at <= ${now}), 0) as refunding_due_kobo
        from payments where id = any(array(
          select payment_id from shows join tickets on show_id = shows.id
          where store_id = ${storeId} and refunding and status in ('active', 'used')))) refunding
  )`.as('balance');
}

export const findBalance = (ctx: Context, storeId: string): Promise<Balance> =>
  ctx.db.selectFrom(balanceOf(ctx, storeId)).selectAll().executeTakeFirstOrThrow();

/** Makes a store's refunds and payouts take turns, so that its balance can be relied on. Buyers never take it. */
export const lockBalance = (tx: Transaction, storeId: string): Promise<void> =>
  lockName(tx, storeAccount(storeId));

/** Lets a store refund only out of what it is owed. Even in debt, it may do what costs it nothing. */
export async function withoutDebt(
  tx: Transaction,
  storeId: string,
  refund: () => Promise<{ costs: boolean } | undefined>,
): Promise<void> {
  await lockBalance(tx, storeId);
  if (!(await refund())?.costs) return;
  const { owedKobo, refundingKobo } = await findBalance(tx, storeId);
  if (owedKobo >= refundingKobo) return;
  const short = formatNaira(refundingKobo - owedKobo);
  throw new Refusal(
    'insufficient_funds',
    `Refunding this would leave the store owing ${short}, so it takes a ${APP_NAME} admin.`,
  );
}
