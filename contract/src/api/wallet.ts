import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { FUND_RANGE } from '../money.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, kobo, koboWithin, pageOf, pageQuery } from './fields.ts';

export const fundRequest = z.object({ kind: z.literal('fund'), amountKobo: koboWithin(FUND_RANGE) });

const card = z.object({ id, brand: z.string(), last4: z.string(), expiry: z.string().describe('MM/YY') });
export type Card = Wire<typeof card>;

export const walletEndpoints = {
  'GET /wallet': {
    summary: 'The balance and reward points',
    access: 'customer',
    answer: z.object({ balanceKobo: kobo, points: z.int() }),
  },
  'GET /cards': {
    summary: 'Saved cards, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(card),
  },
  'DELETE /cards/:id': { summary: 'Forget a card', access: 'customer' },
  'POST /card-setups': {
    summary: 'Start adding a card, on a page that the gateway hosts',
    access: 'customer',
    body: z.object({
      returnUrl: z
        .url()
        .max(LIMITS.urlLength)
        .describe('A page of the app. `cardSetupId` is added to its query.'),
    }),
    answer: z.object({ id, url: z.string() }),
  },
  'POST /card-setups/:id/finish': {
    summary: 'Save the card that was entered at the gateway; safe to repeat',
    access: 'customer',
    answer: card,
  },
} as const satisfies Endpoints;
