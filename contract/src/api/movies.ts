import { z } from 'zod';
import { FORMATS } from '../cinema.ts';
import { LIMITS } from '../limits.ts';
import { parseSeat } from '../seats.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { date, flag, id, instant, kobo, pageOf, pageQuery, text, typed } from './fields.ts';

export const movieRequest = z.object({ kind: z.literal('movie'), holdId: id });

export const format = z.enum(FORMATS);
export type Format = Wire<typeof format>;

const listedMovie = z.object({
  id,
  title: z.string(),
  posterUrl: z.string().nullable(),
  genre: z.string(),
  runtimeMinutes: z.int(),
  rating: z.number().nullable().describe('Out of 10.'),
  isImax: z.boolean(),
});
export type ListedMovie = Wire<typeof listedMovie>;

export const movie = listedMovie.extend({
  plot: z.string(),
  certificate: z.string().describe('The censors’ age class, such as `12A`.'),
  imdbId: z.string().nullable(),
  trailerUrl: z.string().nullable(),
});
export type Movie = Wire<typeof movie>;

const showtime = z.object({
  id,
  cinemaId: id,
  startsAt: instant,
  format,
  priceKobo: kobo,
  seatsLeft: z.int(),
});
export type Showtime = Wire<typeof showtime>;

const showtimeFilter = z.object({
  city: text(LIMITS.nameLength).optional(),
  cinemaId: id.optional(),
  imax: flag.optional().describe('When true, only IMAX showtimes count.'),
});
export type ShowtimeFilter = z.output<typeof showtimeFilter>;

const schedule = z.object({
  dates: z.array(z.iso.date()).describe('The Lagos dates that have showtimes.'),
  date: z.iso
    .date()
    .nullable()
    .describe('The date asked for if it has showtimes, or else the first that has.'),
  cinemas: z.array(z.object({ id, name: z.string(), area: z.string(), showtimes: z.array(showtime) })),
});
export type Schedule = Wire<typeof schedule>;

const hold = z.object({
  id,
  seats: z.array(z.string()),
  expiresAt: instant,
  paymentId: id.nullable().describe('The pending payment that the seats are reserved for.'),
});
export type Hold = Wire<typeof hold>;

const seating = showtime.extend({
  movieId: id,
  title: z.string(),
  venue: z.string(),
  screen: z.string(),
  seatMap: z
    .array(z.string())
    .describe(
      'Rows from the front: `o` seat, `w` wheelchair place, `.` gap, `|` aisle. An empty row is a walkway.',
    ),
  taken: z.array(z.string()).describe('Seats that are sold, blocked or held by someone else.'),
  hold: hold.nullable().describe('The caller’s own.'),
});
export type Seating = Wire<typeof seating>;

const wantedSeats = z
  .array(typed(parseSeat))
  .max(LIMITS.pageItems)
  .transform((seats) => [...new Set(seats)])
  .refine(
    (seats) => seats.length > 0 && seats.length <= LIMITS.seatsPerHold,
    `Choose from 1 to ${LIMITS.seatsPerHold} seats.`,
  );

export const movieEndpoints = {
  'GET /cinema-cities': {
    summary: 'Cities that have a cinema, those with most first',
    access: 'customer',
    answer: z.object({ cities: z.array(z.string()) }),
  },
  'GET /movies': {
    summary: 'Movies that have a showtime on sale, by title',
    access: 'customer',
    query: pageQuery.extend({
      ...showtimeFilter.shape,
      search: text(LIMITS.nameLength).optional().describe('Part of a title or a genre.'),
    }),
    answer: pageOf(listedMovie),
  },
  'GET /movies/:id': { summary: 'One movie', access: 'customer', answer: movie },
  'GET /movies/:id/showtimes': {
    summary: 'A movie’s showtimes that are on sale, soonest first',
    access: 'customer',
    query: pageQuery.extend(showtimeFilter.shape),
    answer: pageOf(showtime),
  },
  'GET /movies/:id/schedule': {
    summary: 'One day of a movie’s showtimes, by cinema',
    access: 'customer',
    query: showtimeFilter.extend({ date: date.optional() }),
    answer: schedule,
  },
  'GET /showtimes/:id': {
    summary: 'A showtime with its seat map, the seats that have gone and the caller’s hold',
    access: 'customer',
    answer: seating,
  },
  'GET /showtimes/:id/seats': {
    summary: 'Every seat of a showtime; `mine` are those that the caller holds',
    access: 'customer',
    answer: z.object({
      seats: z.array(z.object({ seat: z.string(), state: z.enum(['free', 'taken', 'mine']) })),
    }),
  },
  'GET /showtimes/:id/stream': {
    summary: 'A `changed` event whenever a seat is taken or freed',
    access: 'customer',
    produces: 'text/event-stream',
  },
  'POST /holds': {
    summary: 'Hold exactly these seats; changing a running hold does not extend it',
    access: 'customer',
    rate: 'holds',
    body: z.object({ showtimeId: id, seats: wantedSeats }),
    answer: hold,
  },
  'DELETE /holds/:id': { summary: 'Give up a hold', access: 'customer' },
} as const satisfies Endpoints;
