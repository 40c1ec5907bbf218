import type { saleEndpoints } from '@faaji/contract/api/sales';
import { parsePhone, publicName } from '@faaji/contract/phone';
import { sql, type SqlBool } from 'kysely';
import { isConfirmed, referenceOf } from '../../core/checkout/payments.ts';
import type { Context, Handlers, Module } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { page } from '../../platform/pages.ts';
import { mentions } from '../../platform/search.ts';

const salesOf = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['payments.id', 'payments.createdAt', 'kind', 'status', 'title', 'subtitle', 'lines'])
    .select(['amountKobo', 'feeKobo', 'totalKobo', 'points', 'displayName', 'phone'])
    .where('payee', '=', storeAccount(storeId))
    .where(isConfirmed);

function matching(search: string) {
  const phone = parsePhone(search).value;
  if (phone) return sql<SqlBool>`users.phone = ${phone}`;
  const byName = mentions(sql`users.display_name`, search);
  const byReference = mentions(sql`right(payments.id::text, 12)`, search);
  // Short names such as Ade and Dada are hexadecimal too.
  return /^\p{L}{1,6}$/u.test(search) ? byName : sql<SqlBool>`(${byName} or ${byReference})`;
}

const handlers: Handlers<typeof saleEndpoints> = {
  'GET /stores/:storeId/sales': async (ctx, { params, query }) => {
    const all = salesOf(ctx, params.storeId);
    const wanted = query.search ? all.where(matching(query.search)) : all;
    const { items, nextCursor } = await page(wanted, query, 'payments.createdAt', 'desc');
    return {
      items: items.map((sale) => ({ ...sale, reference: referenceOf(sale.id), customer: publicName(sale) })),
      nextCursor,
    };
  },
};

export const sales: Module = { handlers };
