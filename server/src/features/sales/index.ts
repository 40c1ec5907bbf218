import type { saleEndpoints } from '@faaji/contract/api/sales';
import { parsePhone, publicName } from '@faaji/contract/phone';
import { formatDateTime } from '@faaji/contract/time';
import { sql, type SqlBool } from 'kysely';
import { audit } from '../../core/audit/audit.ts';
import { isConfirmed, referenceOf } from '../../core/checkout/payments.ts';
import type { Context, Handlers, Module } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { withoutDebt } from '../../core/stores/balance.ts';
import { cancelShow, refundCancelledShows } from '../../core/tickets/cancel.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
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

  'POST /stores/:storeId/shows/:id/cancel': (ctx, { params, body }) =>
    transact(ctx, (tx) => withoutDebt(tx, params.storeId, () => cancelShow(tx, params, body.reason))),

  'POST /admin/shows/:id/cancel': (ctx, call) =>
    transact(ctx, async (tx) => {
      const show = await cancelShow(tx, call.params, call.body.reason);
      if (show)
        await audit(
          tx,
          call,
          'Cancelled a show',
          `${show.title}, ${formatDateTime(show.startsAt)}, ${show.venue}`,
        );
    }),
};

export const sales: Module = { handlers, sweeps: [refundCancelledShows] };
