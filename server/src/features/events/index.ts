import type { eventEndpoints } from '@faaji/contract/api/events';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { saveEvent, saveTier } from './editing.ts';
import { eventCities, eventsOnSale, findEvent } from './listings.ts';
import { announceMoves } from './moving.ts';
import { findOwnEvent, listOwnEvents } from './own-events.ts';
import { freeLapsedPlaces } from './places.ts';

export { eventKind } from './kind.ts';

const handlers: Handlers<typeof eventEndpoints> = {
  'GET /event-cities': async (ctx) => ({ cities: await eventCities(ctx) }),

  'GET /events': (ctx, { query }) => page(eventsOnSale(ctx, query), query, 'shows.startsAt', 'asc'),

  'GET /events/:id': (ctx, { params }) => findEvent(ctx, params.id),

  'GET /stores/:storeId/events': (ctx, { params, query }) => listOwnEvents(ctx, params.storeId, query),

  'GET /stores/:storeId/events/:eventId': (ctx, { params }) => findOwnEvent(ctx, params),

  'PUT /stores/:storeId/events/:eventId': async (ctx, { params, body }) => {
    await transact(ctx, (tx) => saveEvent(tx, params, body));
    return findOwnEvent(ctx, params);
  },

  'PUT /stores/:storeId/events/:eventId/tiers/:tierId': async (ctx, { params, body }) => {
    await transact(ctx, (tx) => saveTier(tx, params, body));
    return findOwnEvent(ctx, params);
  },
};

export const events: Module = { handlers, sweeps: [freeLapsedPlaces, announceMoves] };
