import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, kobo, pin } from './fields.ts';

/** What a customer can pay for, then the three ways money comes in without their paying. */
export const activityType = z.enum([
  'fund',
  'movie',
  'event',
  'food',
  'airtime',
  'data',
  'bill',
  'send',
  'donate',
  'instore',
  'lottery',
  'receive',
  'reward',
  'reversal',
]);
export type ActivityType = Wire<typeof activityType>;

const timelineStep = z.object({
  step: z.enum([
    'debited',
    'charging',
    'charged',
    'waiting',
    'asked_again',
    'held',
    'delivered',
    'failed',
    'refunded',
    'credited',
    'delivered_late',
  ]),
  title: z.string(),
  detail: z.string(),
  at: z.iso.datetime(),
});
export type TimelineStep = Wire<typeof timelineStep>;

const source = z.discriminatedUnion('type', [
  z.object({ type: z.literal('wallet') }),
  z.object({ type: z.literal('card'), cardId: id }),
]);
export type Source = Wire<typeof source>;

export const payment = z.object({
  id,
  reference: z.string().describe('Short enough to read out to support.'),
  kind: activityType,
  status: z.enum(['quoted', 'pending', 'success', 'failed', 'reversed']),
  direction: z.enum(['in', 'out']),
  title: z.string(),
  subtitle: z.string(),
  imageUrl: z.string().nullable(),
  lines: z.array(z.object({ label: z.string(), amountKobo: kobo })).describe('These add up to `amountKobo`.'),
  facts: z.array(z.object({ label: z.string(), value: z.string() })),
  amountKobo: kobo,
  feeKobo: kobo,
  totalKobo: kobo,
  points: z.int(),
  sources: z.array(z.enum(['wallet', 'card'])).describe('What this quote can be paid from.'),
  paidWith: z.string().nullable(),
  tokens: z.array(z.string()).describe('What the provider handed over, such as meter tokens.'),
  timeline: z.array(timelineStep),
  request: z.record(z.string(), z.unknown()).nullable().describe('The body that asked for the quote.'),
  causeId: id.nullable().describe('The customer’s own payment that led to this entry.'),
  createdAt: instant,
  expiresAt: instant.describe('When the quote lapses.'),
});
export type Payment = Wire<typeof payment>;

export const paymentEndpoints = <Request extends z.ZodType>(request: Request) =>
  ({
    'POST /payments': {
      summary: 'Ask for a quote; no money moves',
      access: 'customer',
      body: request,
      answer: payment,
    },
    'POST /payments/:id/confirm': {
      summary: 'Pay a quote; safe to repeat',
      access: 'customer',
      body: z.object({ pin, source }),
      answer: payment,
    },
    'GET /payments/:id': {
      summary: 'A quote, or the receipt of any entry in Activity',
      access: 'customer',
      answer: payment,
    },
  }) as const satisfies Endpoints;
