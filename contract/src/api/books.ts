import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { flag, instant, kobo } from './fields.ts';

const fault = z.object({
  kind: z.enum(['wallet', 'points', 'clearing', 'held', 'store', 'store_days']),
  subjectId: z.string().describe('The customer, the payment or the store.'),
  subject: z.string().describe('Its number, reference or name, to search by.'),
  ledgerKobo: kobo,
  recordedKobo: kobo.describe('What is kept outside the ledger instead.'),
});
export type Fault = Wire<typeof fault>;

const books = z.object({
  exact: z.boolean().describe('There is no fault and no difference.'),
  walletsKobo: kobo,
  pointsKobo: kobo,
  storesKobo: kobo,
  providersKobo: kobo,
  clearingKobo: kobo.describe('Taken for orders that wait on a provider.'),
  heldKobo: kobo.describe('Sent to numbers that have no account yet.'),
  feesKobo: kobo,
  rewardsKobo: kobo.describe('Negative: what points have cost the operator.'),
  totalKobo: kobo.describe('The sum of all the above.'),
  cashKobo: kobo.describe('What came in from outside, less what went back out.'),
  faults: z.array(fault).describe('The first hundred of each kind.'),
});
export type Books = Wire<typeof books>;

const bookCheck = books.extend({ checkedAt: instant });
export type BookCheck = Wire<typeof bookCheck>;

export const bookEndpoints = {
  'GET /admin/books': {
    summary: 'What is owed to whom, and every balance checked against the ledger',
    access: 'admin',
    query: z.object({
      last: flag
        .optional()
        .describe('Answer with the last check, made hourly, instead of reading the whole ledger.'),
    }),
    answer: bookCheck,
  },
} as const satisfies Endpoints;
