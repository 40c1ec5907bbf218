import { z } from 'zod';
import { DONATION_RANGE } from '../donate.ts';
import type { Endpoints } from './endpoint.ts';
import { id, kobo, koboWithin } from './fields.ts';

export const donateRequest = z.object({
  kind: z.literal('donate'),
  storeId: id,
  amountKobo: koboWithin(DONATION_RANGE),
});

export const donateEndpoints = {
  'GET /stores/:storeId/donation-totals': {
    summary: 'What a charity has been given, less refunds; the day and the month are Lagos’s',
    access: 'staff',
    answer: z.object({ todayKobo: kobo, monthKobo: kobo, allTimeKobo: kobo, count: z.int() }),
  },
} as const satisfies Endpoints;
