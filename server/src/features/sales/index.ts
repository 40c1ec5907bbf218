import type { saleEndpoints } from '@faaji/contract/api/sales';
import { formatDateTime } from '@faaji/contract/time';
import { audit } from '../../core/audit/audit.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { withoutDebt } from '../../core/stores/balance.ts';
import { cancelShow, refundCancelledShows } from '../../core/tickets/cancel.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { attendance } from './attendance.ts';
import { overview } from './overview.ts';
import { findSale, listSales, refundSale } from './sales.ts';

type SaleHandlers = Handlers<typeof saleEndpoints>;

const listShows: SaleHandlers['GET /stores/:storeId/attendance'] = (ctx, { params, query }) =>
  page(attendance(ctx, params.storeId, query.date), query, 'shows.startsAt', 'asc');

const handlers: SaleHandlers = {
  'GET /stores/:storeId/overview': (ctx, { params }) => overview(ctx, params.storeId),

  'GET /stores/:storeId/attendance': listShows,
  'GET /admin/stores/:storeId/attendance': listShows,

  'GET /stores/:storeId/sales': (ctx, { params, query }) => listSales(ctx, params.storeId, query),

  'GET /stores/:storeId/sales/:id': (ctx, { params }) => findSale(ctx, params),

  'POST /stores/:storeId/sales/:id/refund': (ctx, { params, body }) =>
    transact(ctx, (tx) => refundSale(tx, params, body.reason)),

  'POST /stores/:storeId/shows/:id/cancel': (ctx, { params, body }) =>
    transact(ctx, (tx) => withoutDebt(tx, params.storeId, () => cancelShow(tx, params, body.reason))),

  'POST /admin/shows/:id/cancel': (ctx, call) =>
    transact(ctx, async (tx) => {
      const show = await cancelShow(tx, call.params, call.body.reason);
      if (!show) return;
      const subject = `${show.title}, ${formatDateTime(show.startsAt)}, ${show.venue}`;
      await audit(tx, call, 'Cancelled a show', subject);
    }),
};

export const sales: Module = { handlers, sweeps: [refundCancelledShows] };
