import type { movieEndpoints } from '@faaji/contract/api/movies';
import type { Handlers, Module } from '../../core/context.ts';
import { follow } from '../../core/notices/streams.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { consoleHandlers } from './console/handlers.ts';
import { blockedPlaces } from './console/own-showtimes.ts';
import { clearHolds, giveUpHold, holdSeats } from './holds.ts';
import { cinemaCities, findMovie, listMovies, scheduleOf, showtimesOf } from './listings.ts';
import { seatingFor, seatStatesFor } from './seating.ts';
import { freeLapsedSeats, seatsTopic } from './seats.ts';
import { findOnSale } from './showtimes.ts';

export { movieKind } from './kind.ts';

const handlers: Handlers<typeof movieEndpoints> = {
  'GET /cinema-cities': async (ctx) => ({ cities: await cinemaCities(ctx) }),

  'GET /movies': (ctx, { query }) => listMovies(ctx, query),

  'GET /movies/:id': (ctx, { params }) => findMovie(ctx, params.id),

  'GET /movies/:id/showtimes': async (ctx, { params, query }) => {
    const { id } = await findMovie(ctx, params.id);
    return page(showtimesOf(ctx, id, query), query, 'showtimes.startsAt', 'asc');
  },

  'GET /movies/:id/schedule': async (ctx, { params, query }) => {
    const { id } = await findMovie(ctx, params.id);
    return scheduleOf(ctx, id, query);
  },

  'GET /showtimes/:id': (ctx, { caller, params }) => seatingFor(ctx, caller.id, params.id),

  'GET /showtimes/:id/seats': async (ctx, { caller, params }) => ({
    seats: await seatStatesFor(ctx, caller.id, params.id),
  }),

  'GET /showtimes/:id/stream': async (ctx, { caller, params }) => {
    const { id } = await findOnSale(ctx, params.id);
    return follow(ctx, caller, seatsTopic(id));
  },

  'POST /holds': (ctx, { caller, body }) => holdSeats(ctx, caller.id, body.showtimeId, body.seats),

  'DELETE /holds/:id': (ctx, { caller, params }) =>
    transact(ctx, (tx) => giveUpHold(tx, caller.id, params.id)),
};

export const movies: Module = {
  handlers: { ...handlers, ...consoleHandlers },
  sweeps: [freeLapsedSeats, clearHolds],
  blockedPlaces,
};
