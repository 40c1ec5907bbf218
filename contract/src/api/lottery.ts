import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { ascending, DRAWN_NUMBERS, entryError, HIGHEST_NUMBER, MINIMUM_AGE } from '../lottery.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, kobo, pageOf, pageQuery, rule } from './fields.ts';

const numbers = z.array(z.int());

const picks = z
  .array(z.int().meta({ minimum: 1, maximum: HIGHEST_NUMBER }))
  .superRefine(rule(entryError))
  .meta({ maxItems: DRAWN_NUMBERS });

export const lotteryRequest = z.object({
  kind: z.literal('lottery'),
  drawId: id,
  entries: z
    .array(picks.transform(ascending))
    .refine(
      ({ length }) => length > 0 && length <= LIMITS.lotteryEntriesPerPayment,
      `Buy from 1 to ${LIMITS.lotteryEntriesPerPayment} entries at a time.`,
    )
    .meta({ maxItems: LIMITS.lotteryEntriesPerPayment }),
});

const result = z.object({
  id,
  name: z.string(),
  drawsAt: instant,
  numbers: numbers.nullable().describe('Null until they are drawn.'),
});
export type DrawResult = Wire<typeof result>;

const draw = result.extend({
  closesAt: instant,
  priceKobo: kobo,
  prizes: z.array(z.object({ picks: z.int(), prizeKobo: kobo })).describe('Before tax.'),
  taxPct: z.number(),
});
export type Draw = Wire<typeof draw>;

const entry = z.object({
  id,
  paymentId: id,
  numbers,
  status: z.enum(['pending', 'won', 'lost']),
  winningsKobo: kobo.describe('What it pays if it wins, after tax.'),
  draw: result,
});
export type LotteryEntry = Wire<typeof entry>;

export const lotteryEndpoints = {
  'GET /lottery': {
    summary: 'The next draw and the latest results',
    access: 'customer',
    answer: z.object({
      next: draw.nullable().describe('Null only while the provider has announced none.'),
      entered: z.int().describe('How many entries the caller has in the next draw.'),
      results: z.array(result),
      ageConfirmed: z.boolean(),
    }),
  },
  'GET /lottery/entries': {
    summary: 'The caller’s entries, newest first, each with its draw',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(entry),
  },
  'PUT /lottery/age-confirmation': {
    summary: `Confirm being ${MINIMUM_AGE} or older, which the first entry needs; safe to repeat`,
    access: 'customer',
    body: z.object({ confirmed: z.literal(true) }),
  },
} as const satisfies Endpoints;
