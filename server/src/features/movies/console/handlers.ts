import { readFile } from 'node:fs/promises';
import type { cinemaEndpoints } from '@faaji/contract/api/cinema';
import { audit } from '../../../core/audit/audit.ts';
import { withoutReason } from '../../../core/audit/reason.ts';
import type { Handlers } from '../../../core/context.ts';
import { page } from '../../../platform/pages.ts';
import { transact } from '../../../platform/scope.ts';
import { blockSeats, releaseSeats } from './box-office.ts';
import { listMovies, saveMovie } from './movies.ts';
import { importSchedule, planSchedule } from './import/plan.ts';
import { readSchedule } from './import/sheet.ts';
import { scheduleTemplate } from './import/template.ts';
import { findHouse, showtimesOn } from './own-showtimes.ts';
import { editShowtime, scheduleMovie, withdrawShowtime } from './scheduling.ts';
import { countedScreens, saveScreen } from './screens.ts';

export const consoleHandlers: Handlers<typeof cinemaEndpoints> = {
  'GET /admin/movies': (ctx, { query }) => listMovies(ctx, query),

  'PUT /admin/movies/:movieId': (ctx, call) =>
    transact(ctx, async (tx) => {
      const draft = withoutReason(call.body);
      const isNew = await saveMovie(tx, call.params, draft);
      const change = draft.withdrawn ? 'Withdrew a movie' : 'Edited a movie';
      await audit(tx, call, isNew ? 'Added a movie' : change, draft.title);
    }),

  'GET /stores/:storeId/movies': (ctx, { params, query }) => listMovies(ctx, query, params.storeId),

  'PUT /stores/:storeId/movies/:movieId': async (ctx, { params, body }) => {
    await transact(ctx, (tx) => saveMovie(tx, params, body));
  },

  'GET /stores/:storeId/screens': (ctx, { params, query }) =>
    page(countedScreens(ctx, params.storeId), query, 'screens.name', 'asc'),

  'PUT /stores/:storeId/screens/:screenId': (ctx, { params, body }) =>
    transact(ctx, (tx) => saveScreen(tx, params, body)),

  'GET /stores/:storeId/showtimes': (ctx, { params, query }) =>
    page(showtimesOn(ctx, params.storeId, query.date), query, 'shows.startsAt', 'asc'),

  'POST /stores/:storeId/showtimes': (ctx, { params, body }) =>
    transact(ctx, (tx) => scheduleMovie(tx, params.storeId, body)),

  'GET /stores/:storeId/showtimes/:showtimeId': (ctx, { params }) => findHouse(ctx, params),

  'PUT /stores/:storeId/showtimes/:showtimeId': (ctx, { params, body }) =>
    transact(ctx, (tx) => editShowtime(tx, params, body)),

  'DELETE /stores/:storeId/showtimes/:showtimeId': (ctx, { params }) =>
    transact(ctx, (tx) => withdrawShowtime(tx, params)),

  'POST /stores/:storeId/showtimes/:showtimeId/block': (ctx, { params, body }) =>
    transact(ctx, (tx) => blockSeats(tx, params, body.seats)),

  'POST /stores/:storeId/showtimes/:showtimeId/release': (ctx, { params, body }) =>
    transact(ctx, (tx) => releaseSeats(tx, params, body.seats)),

  'GET /stores/:storeId/schedule-template': (ctx, { params, reply }) =>
    scheduleTemplate(ctx, params.storeId, reply),

  'POST /stores/:storeId/schedule-previews': async (ctx, { params, query, file }) =>
    planSchedule(ctx, params.storeId, await readSchedule(await readFile(file)), query.moves),

  'POST /stores/:storeId/schedule-imports': async (ctx, { params, query, file }) => {
    const rows = await readSchedule(await readFile(file));
    return transact(ctx, (tx) => importSchedule(tx, params.storeId, rows, query.moves));
  },
};
