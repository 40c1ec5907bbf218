import { z } from 'zod';
import { STORE_BILL_RANGE } from '../instore.ts';
import { parseStoreCode } from '../short-codes.ts';
import type { Endpoints } from './endpoint.ts';
import { koboWithin, typed } from './fields.ts';
import { storeEndpoints } from './stores.ts';

const storeCode = typed(parseStoreCode).describe('As scanned, or as typed in any case and spacing.');

export const instoreRequest = z.object({
  kind: z.literal('instore'),
  storeCode,
  amountKobo: koboWithin(STORE_BILL_RANGE).describe('The bill, before the discount.'),
});

export const instoreEndpoints = {
  'GET /instore/store': {
    summary: 'The retail store that a code belongs to',
    access: 'customer',
    query: z.object({ code: storeCode }),
    answer: storeEndpoints['GET /stores/:storeId'].answer,
  },
} as const satisfies Endpoints;
