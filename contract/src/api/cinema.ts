import { z } from 'zod';
import { SCHEDULE_FILE } from '../cinema.ts';
import { LIMITS } from '../limits.ts';
import * as shapes from './cinema-shapes.ts';
import type { Endpoints } from './endpoint.ts';
import { date, id, pageOf, pageQuery, reason, text } from './fields.ts';

const movieList = {
  query: pageQuery.extend({ search: text(LIMITS.movieTitleLength).optional().describe('Part of a title.') }),
  answer: pageOf(shapes.listedMovie),
};

const scheduleFile = { access: 'owner', query: shapes.importQuery, file: SCHEDULE_FILE } as const;

export const cinemaEndpoints = {
  'GET /admin/movies': { summary: 'Every movie, by title', access: 'admin', ...movieList },
  'PUT /admin/movies/:movieId': {
    summary: 'List a movie under a new UUID, or edit any movie',
    access: 'admin',
    body: shapes.movieDraft.extend({ reason }),
  },
  'GET /stores/:storeId/movies': {
    summary: 'The movies that any cinema may schedule, and this cinema’s withdrawn ones, by title',
    access: 'owner',
    ...movieList,
  },
  'PUT /stores/:storeId/movies/:movieId': {
    summary: 'List a movie under a new UUID, or edit one that no other cinema has scheduled',
    access: 'owner',
    rate: 'listingChanges',
    body: shapes.movieDraft,
  },
  'GET /stores/:storeId/screens': {
    summary: 'A cinema’s screens, by name',
    access: 'owner',
    query: pageQuery,
    answer: pageOf(shapes.screen),
  },
  'PUT /stores/:storeId/screens/:screenId': {
    summary: 'Add a screen under a new UUID, or edit one; it keeps every seat taken for a coming show',
    access: 'owner',
    body: shapes.screenDraft,
  },
  'GET /stores/:storeId/showtimes': {
    summary: 'A cinema’s showtimes on one Lagos date, today by default',
    access: 'staff',
    query: pageQuery.extend({ date: date.optional() }),
    answer: pageOf(shapes.ownShowtime),
  },
  'POST /stores/:storeId/showtimes': {
    summary: 'Put a movie on sale at each of these starts, or at none',
    access: 'owner',
    rate: 'listingChanges',
    body: shapes.newShowtimes,
    answer: z.object({ ids: z.array(id) }),
  },
  'GET /stores/:storeId/showtimes/:showtimeId': {
    summary: 'A showtime with its seats that are sold, held or blocked',
    access: 'staff',
    answer: shapes.house,
  },
  'PUT /stores/:storeId/showtimes/:showtimeId': {
    summary: 'Edit a showtime; while a seat is sold or held, only its price can change',
    access: 'owner',
    body: shapes.showtimeDraft,
  },
  'DELETE /stores/:storeId/showtimes/:showtimeId': {
    summary: 'Withdraw a showtime that has no seat sold or held',
    access: 'owner',
  },
  'POST /stores/:storeId/showtimes/:showtimeId/block': {
    summary: 'Keep all of these seats for the box office, or none',
    access: 'staff',
    body: shapes.seatList,
  },
  'POST /stores/:storeId/showtimes/:showtimeId/release': {
    summary: 'Put blocked seats back on sale',
    access: 'staff',
    body: shapes.seatList,
  },
  'GET /stores/:storeId/schedule-template': {
    summary: 'A schedule to fill in, with an example row for each screen',
    access: 'owner',
    produces: 'text/csv',
  },
  'POST /stores/:storeId/schedule-previews': {
    summary: 'How each row of a schedule would be imported; nothing changes',
    ...scheduleFile,
    answer: shapes.importReport,
  },
  'POST /stores/:storeId/schedule-imports': {
    summary: 'Put a schedule’s ready rows on sale; safe to repeat',
    ...scheduleFile,
    answer: z.object({ added: z.int() }),
  },
} as const satisfies Endpoints;
