import { z } from 'zod';
import { CERTIFICATES, parseImdbId, runtimeError, SEAT_PRICE_RANGE } from '../cinema.ts';
import { LIMITS } from '../limits.ts';
import { parseSeat, seatMapError } from '../seats.ts';
import type { Wire } from './endpoint.ts';
import { filled, id, instant, kobo, koboWithin, rule, text, typed } from './fields.ts';
import { format, movie } from './movies.ts';
import { uploadedImage, uploadedVideo } from './uploads.ts';

export const listedMovie = movie.extend({
  withdrawn: z.boolean(),
  editable: z.boolean().describe('A cinema edits a movie that it listed, until another cinema schedules it.'),
});
export type ListedMovie = Wire<typeof listedMovie>;

export const movieDraft = z.object({
  title: filled('a title', LIMITS.movieTitleLength),
  genre: filled('a genre'),
  plot: text(LIMITS.aboutLength).default(''),
  certificate: z.enum(CERTIFICATES),
  runtimeMinutes: z.int().superRefine(rule(runtimeError)).min(1).max(LIMITS.movieMinutes),
  rating: z
    .number()
    .min(0)
    .max(10)
    .overwrite((rating) => Number(rating.toFixed(1)))
    .nullable()
    .default(null),
  imdbId: typed(parseImdbId).nullable().default(null),
  posterUrl: uploadedImage.nullable().default(null),
  trailerUrl: uploadedVideo.nullable().default(null),
  isImax: z.boolean().default(false),
  withdrawn: z.boolean().default(false).describe('Stops sales. Tickets already sold still admit.'),
});
export type MovieDraft = z.output<typeof movieDraft>;

const seatMap = z.array(z.string());

export const screen = z.object({
  id,
  name: z.string(),
  seatMap,
  withdrawn: z.boolean(),
  comingShows: z.int(),
});
export type OwnScreen = Wire<typeof screen>;

export const screenDraft = z.object({
  name: filled('a name'),
  seatMap: z
    .array(z.string().meta({ maxLength: LIMITS.mapColumns }))
    .superRefine(rule(seatMapError))
    .meta({ maxItems: LIMITS.mapRows }),
  withdrawn: z.boolean().default(false),
});
export type ScreenDraft = z.output<typeof screenDraft>;

const slot = z.object({ title: z.string(), screen: z.string(), startsAt: instant, format, priceKobo: kobo });

export const ownShowtime = slot.extend({
  id,
  endsAt: instant,
  cancelled: z.boolean(),
  movieWithdrawn: z.boolean(),
  capacity: z.int(),
  sold: z.int(),
  blocked: z.int().describe('Kept for the box office.'),
});
export type OwnShowtime = Wire<typeof ownShowtime>;

export const house = ownShowtime.extend({
  seatMap,
  taken: z.array(z.object({ seat: z.string(), state: z.enum(['sold', 'held', 'blocked']) })),
});
export type House = Wire<typeof house>;

const terms = z.object({ format, priceKobo: koboWithin(SEAT_PRICE_RANGE) });

export const newShowtimes = terms.extend({
  movieId: id,
  screenId: id,
  starts: z.array(instant).min(1).max(LIMITS.scheduleDays),
});
export type NewShowtimes = z.output<typeof newShowtimes>;

export const showtimeDraft = terms.extend({ startsAt: instant });
export type ShowtimeDraft = z.output<typeof showtimeDraft>;

export const seatList = z.object({
  seats: z
    .array(typed(parseSeat))
    .min(1)
    .max(LIMITS.mapRows * LIMITS.mapColumns)
    .transform((seats) => [...new Set(seats)]),
});

export const importQuery = z.object({
  moves: z
    .string()
    .max(LIMITS.aboutLength)
    .regex(/^(\d+@([01]\d|2[0-3]):[0-5]\d(,|$))*$/)
    .default('')
    .transform(
      (moves) => new Map(moves.split(',').map((move) => [Number.parseInt(move, 10), move.slice(-5)])),
    )
    .describe('Rows that start at another time than the file says: `3@19:00,8@21:15`.'),
});

const importRow = z.object({
  row: z.int().describe('Its number in the spreadsheet.'),
  status: z.enum(['ready', 'duplicate', 'problem']).describe('Only those that are `ready` go on sale.'),
  showtime: slot.optional().describe('The row as it was understood.'),
  typed: z.string().optional().describe('The row as it was written, if it was not understood.'),
  cause: z.string().optional(),
  freeAt: instant.optional().describe('After a clash, the next start on that day that fits.'),
});
export type ImportRow = Wire<typeof importRow>;
export type JudgedRow = z.output<typeof importRow>;

export const importReport = z.object({ rows: z.array(importRow) });
