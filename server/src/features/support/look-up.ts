import { nameOrNumber, parsePhone } from '@faaji/contract/phone';
import { type Expression, sql, type SqlBool } from 'kysely';
import { isConfirmed, referenceOf } from '../../core/checkout/payments.ts';
import { referenceDigits, referenceStarts } from '../../core/checkout/references.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { page, type PageQuery } from '../../platform/pages.ts';
import { mentions } from '../../platform/search.ts';

/** The start of a receipt's reference; or the end of a whole id, such as a provider quotes. */
const REFERENCE = /^[\da-f]{4,12}$|(?<=^[\da-f]{20})[\da-f]{12}/;

// These two look their ids up first, as arrays. Otherwise the planner walks every payment, newest first.
const paidBy = (customer: Expression<SqlBool>) =>
  sql<SqlBool>`payments.user_id = any(array(select id from users where ${customer}))`;
const referredToAs = (start: string) => sql<SqlBool>`payments.id = any(array(
  select id from payments where ${isConfirmed} and ${referenceStarts(start)}))`;

function matching(search: string) {
  const phone = parsePhone(search).value;
  const byCustomer = paidBy(phone ? sql`phone = ${phone}` : mentions(sql`display_name`, search));
  // Dada is a name and could start a reference, so both are tried.
  const reference = REFERENCE.exec(referenceDigits(search))?.[0];
  return reference ? sql<SqlBool>`(${byCustomer} or ${referredToAs(reference)})` : byCustomer;
}

const withCustomers = (ctx: Context) =>
  ctx.db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['displayName', 'phone'])
    .where(isConfirmed);

export async function searchPayments(
  ctx: Context,
  { search, status, ...paging }: PageQuery & { search?: string; status?: PaymentRow['status'] },
) {
  let wanted = withCustomers(ctx).select([
    'payments.id',
    'payments.createdAt',
    'status',
    'title',
    'totalKobo',
  ]);
  if (search) wanted = wanted.where(matching(search));
  if (status) wanted = wanted.where('status', '=', status);
  const { items, nextCursor } = await page(wanted, paging, 'payments.createdAt', 'desc');
  return {
    items: items.map((found) => ({
      ...found,
      reference: referenceOf(found.id),
      customer: nameOrNumber(found),
    })),
    nextCursor,
  };
}

export async function describeCase(ctx: Context, id: string) {
  const payment = await withCustomers(ctx)
    .innerJoin('wallets', 'wallets.userId', 'payments.userId')
    .selectAll('payments')
    .select('balanceKobo')
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow(notFound('payment'));
  const flags = await ctx.db
    .selectFrom('flags')
    .selectAll()
    .where('paymentId', '=', id)
    .orderBy('createdAt')
    .execute();
  return { ...payment, reference: referenceOf(id), customer: nameOrNumber(payment), flags };
}
