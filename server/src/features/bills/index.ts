import type { billEndpoints } from '@faaji/contract/api/bills';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { clearLookUps, lookUp } from './accounts.ts';
import { adminHandlers } from './admin.ts';
import { billersWith, findBiller } from './billers.ts';
import { personal } from './personal.ts';

export { billKind } from './kind.ts';

const handlers: Handlers<typeof billEndpoints> = {
  'GET /billers': (ctx, { query }) => {
    const billers = billersWith(ctx, 'plans on sale').where((eb) =>
      eb.and({ onSale: true, category: query.category }),
    );
    return page(billers, query, 'billers.name', 'asc');
  },

  'GET /billers/:code': (ctx, { params }) => findBiller(ctx, params.code),

  'POST /bill-look-ups': async (ctx, { caller, body: { billerCode, accountNumber } }) => ({
    accountNumber,
    customerName: await lookUp(ctx, caller.id, await findBiller(ctx, billerCode), accountNumber),
  }),

  'GET /bill-accounts': (ctx, { caller, query }) => {
    const saved = ctx.db
      .selectFrom('billAccounts')
      .innerJoin('billers', 'billers.id', 'billAccounts.billerId')
      .select(['billAccounts.id', 'accountNumber', 'customerName', 'amountKobo', 'planCode'])
      .select(['code as billerCode', 'name', 'service'])
      .where('userId', '=', caller.id)
      .where('savedAt', 'is not', null);
    return page(saved, query, 'billAccounts.savedAt', 'desc');
  },

  // The row stays until it is swept, since an open quote may still need the name.
  'DELETE /bill-accounts/:id': async (ctx, { caller, params }) => {
    await ctx.db
      .updateTable('billAccounts')
      .set({ savedAt: null })
      .where((eb) => eb.and({ id: params.id, userId: caller.id }))
      .returning('id')
      .executeTakeFirstOrThrow(notFound('meter or account'));
  },

  'GET /meter-tokens': (ctx, { caller, query }) => {
    const purchases = ctx.db
      .selectFrom('payments')
      .select(['id', 'tokens', 'facts', 'amountKobo', 'createdAt'])
      .select(sql<string>`terms ->> 'accountNumber'`.as('accountNumber'))
      .where((eb) => eb.and({ userId: caller.id, kind: 'bill' }))
      .where(isConfirmed)
      .where(sql`cardinality(tokens)`, '>', 0);
    return page(purchases, query, 'payments.createdAt', 'desc');
  },
};

export const bills: Module = {
  handlers: { ...handlers, ...adminHandlers },
  personal,
  sweeps: [clearLookUps],
};
