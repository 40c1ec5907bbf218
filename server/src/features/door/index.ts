import type { doorEndpoints } from '@faaji/contract/api/door';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { listConflicts } from './conflicts.ts';
import { comingShows, countOpenShows, countShow } from './headcounts.ts';
import { listIndex, listPage } from './lists.ts';
import { recordOfflineScans } from './offline-scans.ts';
import { scanTicket } from './scans.ts';

const handlers: Handlers<typeof doorEndpoints> = {
  'POST /stores/:storeId/scans': (ctx, { caller, params, body }) =>
    scanTicket(ctx, body.qrCode, {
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

  'GET /stores/:storeId/door-lists': (ctx, { params, query }) => listIndex(ctx, params.storeId, query),

  'GET /stores/:storeId/door-lists/:showId': (ctx, { params, query }) => listPage(ctx, params, query),

  'POST /stores/:storeId/offline-scans': async (ctx, { caller, params, body }) => ({
    conflicts: await recordOfflineScans(ctx, { storeId: params.storeId, scannedBy: caller.id }, body.scans),
  }),

  'GET /stores/:storeId/scan-conflicts': (ctx, { params, query }) =>
    listConflicts(ctx, params.storeId, query),
};

export const door: Module = { handlers };
