import { parsePhone, publicName } from '@faaji/contract/phone';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { isConfirmed, lockPayment, referenceOf } from '../../core/checkout/payments.ts';
import { referenceDigits, referenceStarts } from '../../core/checkout/references.ts';
import { reverse } from '../../core/checkout/refund.ts';
import type { Context, Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { withoutDebt } from '../../core/stores/balance.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { page, type PageQuery } from '../../platform/pages.ts';
import { mentions } from '../../platform/search.ts';

interface SaleKey {
  storeId: string;
  id: string;
}

const salesOf = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['payments.id', 'payments.createdAt', 'kind', 'status', 'title', 'subtitle', 'lines'])
    .select(['amountKobo', 'feeKobo', 'totalKobo', 'points', 'displayName', 'phone'])
    .where('payee', '=', storeAccount(storeId))
    .where(isConfirmed);
type Sales = ReturnType<typeof salesOf>;

const describe = (sale: InferResult<Sales>[number]) => ({
  ...sale,
  reference: referenceOf(sale.id),
  customer: publicName(sale),
});

/** A search is read as one thing only, because each has an index of its own and an `or` could use neither. */
async function searchFor(sales: Sales, search: string) {
  const phone = parsePhone(search).value;
  if (phone) return { filter: sql<SqlBool>`users.phone = ${phone}` };
  const digits = referenceDigits(search);
  // Short names such as Ade and Dada are hexadecimal too.
  if (/^[\da-f]{4,}$/.test(digits) && !/^\D{1,6}$/.test(digits)) {
    // Asked with no limit, or the planner would walk the store's sales in hope of an early match.
    const found = await sales.where(referenceStarts(digits)).execute();
    if (found.length > 0) return { filter: sql<SqlBool>`payments.id = any(${found.map(({ id }) => id)})` };
  }
  return { filter: mentions(sql`users.display_name`, search) };
}

export async function listSales(ctx: Context, storeId: string, query: PageQuery & { search?: string }) {
  const all = salesOf(ctx, storeId);
  const wanted = query.search ? all.where((await searchFor(all, query.search)).filter) : all;
  const { items, nextCursor } = await page(wanted, query, 'payments.createdAt', 'desc');
  return { items: items.map(describe), nextCursor };
}

export async function findSale(ctx: Context, { storeId, id }: SaleKey) {
  // The timeline itself is the customer's alone: it tells their balance and their card.
  const { timeline, facts, payableAt, ...sale } = await salesOf(ctx, storeId)
    .select(['timeline', 'facts', 'payableAt'])
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow(notFound('order'));
  const tickets = await ctx.db
    .selectFrom('tickets')
    .select(['seat', 'tier', sql<boolean>`status = 'used'`.as('used')])
    .where('paymentId', '=', id)
    .where('status', 'in', ['active', 'used'])
    .orderBy('seat')
    .execute();
  const cause = sale.status === 'reversed' ? timeline.find(({ step }) => step === 'failed') : undefined;
  return { ...describe(sale), facts, payableAt, tickets, refund: cause ?? null };
}

export async function refundSale(tx: Transaction, key: SaleKey, reason: string) {
  // Asked first, so that another store's payment is never locked.
  await findSale(tx, key);
  await withoutDebt(tx, key.storeId, async () => {
    const { status } = await lockPayment(tx, key.id);
    if (status === 'pending' || status === 'failed')
      throw new Refusal('conflict', 'This order has not been paid, so there is nothing to refund.');
    await reverse(tx, key.id, 'Refunded by the store', reason);
    return { costs: status === 'success' };
  });
  return findSale(tx, key);
}
