import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { dates, kobo, pageOf, pageQuery } from './fields.ts';
import { activityType, payment } from './payments.ts';

const activityEntry = payment
  .pick({
    id: true,
    status: true,
    direction: true,
    title: true,
    amountKobo: true,
    totalKobo: true,
    points: true,
    createdAt: true,
  })
  .extend({ type: activityType, held: z.boolean().describe('Sent, and not claimed yet.') });
export type ActivityEntry = Wire<typeof activityEntry>;

export const activityEndpoints = {
  'GET /activity': {
    summary: 'Money in and out, newest first',
    access: 'customer',
    query: pageQuery.extend({ type: activityType.optional() }),
    answer: pageOf(activityEntry),
  },
  'GET /spending': {
    summary: 'What was spent in a Lagos month, by service, most first',
    access: 'customer',
    query: z.object({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Write it like 2027-01.') }),
    answer: z.object({
      totalKobo: kobo,
      services: z.array(z.object({ type: activityType, spentKobo: kobo, payments: z.int() })),
    }),
  },
  'GET /statement': {
    summary: 'Every movement of the wallet from one Lagos date to another, with a running balance',
    access: 'customer',
    rate: 'statements',
    query: dates,
    produces: 'text/csv; charset=utf-8',
  },
} as const satisfies Endpoints;
