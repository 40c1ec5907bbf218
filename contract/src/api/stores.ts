import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, pageOf, pageQuery, text } from './fields.ts';

export const storeKind = z.enum(['cinema', 'organiser', 'restaurant', 'retail', 'charity']);
export type StoreKind = Wire<typeof storeKind>;

export const storeRole = z.enum(['owner', 'staff']);
export type StoreRole = Wire<typeof storeRole>;

const store = z.object({
  id,
  kind: storeKind,
  name: z.string(),
  city: z.string(),
  area: z.string(),
  about: z.string(),
  imageUrl: z.string().nullable(),
  discountPct: z.int(),
  code: z.string().nullable().describe('What a customer scans or types to pay a retail store.'),
});
export type Store = Wire<typeof store>;

export const storeEndpoints = {
  'GET /stores': {
    summary: 'Stores that are open for business, by name',
    access: 'customer',
    query: pageQuery.extend({ kind: storeKind.optional(), city: text(LIMITS.nameLength).optional() }),
    answer: pageOf(store),
  },
  'GET /stores/:storeId': { summary: 'One store', access: 'customer', answer: store },
  'GET /stores/:storeId/stream': {
    summary: 'A `changed` event whenever the store’s sales, orders or admissions change',
    access: 'staff',
    produces: 'text/event-stream',
  },
} as const satisfies Endpoints;
