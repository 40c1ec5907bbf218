import type { payoutEndpoints } from '@faaji/contract/api/payouts';
import { statementFileName } from '@faaji/contract/statement';
import { sql } from 'kysely';
import type { Handlers, Module } from '../../core/context.ts';
import { balanceOf, findBalance } from '../../core/stores/balance.ts';
import { searchStores } from '../../core/stores/stores.ts';
import { csvFile } from '../../platform/csv.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { payClosedAccount, payoutsTo, payStore } from './payouts.ts';
import { statement, STATEMENT_COLUMNS } from './statement.ts';
import { summarise } from './summary.ts';

type PayoutHandlers = Handlers<typeof payoutEndpoints>;

const listPayouts: PayoutHandlers['GET /stores/:storeId/payouts'] = (ctx, { params, query }) =>
  page(payoutsTo(ctx, params), query, 'payouts.createdAt', 'desc');

const handlers: PayoutHandlers = {
  'GET /stores/:storeId/statement': async (ctx, { params, query }) => ({
    ...(await summarise(ctx, params.storeId, query)),
    ...(await findBalance(ctx, params.storeId)),
  }),

  'GET /stores/:storeId/statement/csv': (ctx, { params, query, reply }) =>
    csvFile(reply, statementFileName(query), STATEMENT_COLUMNS, statement(ctx, params.storeId, query)),

  'GET /stores/:storeId/payouts': listPayouts,
  'GET /admin/stores/:storeId/payouts': listPayouts,

  'GET /admin/store-balances': (ctx, { query }) => {
    const all = searchStores(ctx, query.search)
      .crossJoinLateral(balanceOf(ctx, sql.ref<string>('stores.id')))
      .select(['owedKobo', 'payableKobo']);
    return page(query.payable ? all.where('payableKobo', '>', 0) : all, query, 'stores.name', 'asc');
  },

  'POST /admin/stores/:storeId/payouts': (ctx, call) =>
    transact(ctx, (tx) => payStore(tx, call.params.storeId, call)),

  'POST /admin/customers/:id/payouts': (ctx, call) =>
    transact(ctx, (tx) => payClosedAccount(tx, call.params.id, call)),
};

export const payouts: Module = { handlers };
