import type { doorEndpoints } from '@faaji/contract/api/door';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { comingShows, countOpenShows, countShow } from './headcounts.ts';
import { scanTicket } from './scans.ts';

const handlers: Handlers<typeof doorEndpoints> = {
  'POST /stores/:storeId/scans': (ctx, { caller, params, body }) =>
    scanTicket(ctx, body.qrCode.trim(), {
      scanId: body.scanId,
      scannedBy: caller.id,
      storeId: params.storeId,
      showId: body.showtimeId ?? body.eventId,
      admitEarly: body.admitEarly,
    }),

  'GET /stores/:storeId/shows': (ctx, { params, query }) =>
    page(comingShows(ctx, params.storeId), query, 'shows.startsAt', 'asc'),

  'GET /stores/:storeId/headcount': (ctx, { params: { storeId }, query: { showId } }) =>
    showId ? countShow(ctx, storeId, showId) : countOpenShows(ctx, storeId),
};

export const door: Module = { handlers };
