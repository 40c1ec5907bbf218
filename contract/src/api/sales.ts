import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { pageOf, pageQuery, reason, text } from './fields.ts';
import { payment } from './payments.ts';

const sale = payment
  .pick({
    id: true,
    reference: true,
    kind: true,
    status: true,
    title: true,
    subtitle: true,
    lines: true,
    amountKobo: true,
    feeKobo: true,
    totalKobo: true,
    points: true,
    createdAt: true,
  })
  .extend({ customer: z.string().describe('A name, or a masked number.') });
export type Sale = Wire<typeof sale>;

export const saleEndpoints = {
  'GET /stores/:storeId/sales': {
    summary: 'Payments to a store, newest first',
    access: 'staff',
    query: pageQuery.extend({
      search: text(LIMITS.nameLength)
        .optional()
        .describe('A customer’s whole number, or part of their name or of a reference.'),
    }),
    answer: pageOf(sale),
  },
  'POST /stores/:storeId/shows/:id/cancel': {
    summary: 'Cancel a showtime or an event; every ticket is then refunded. Safe to repeat',
    access: 'owner',
    body: z.object({ reason }),
  },
  'POST /admin/shows/:id/cancel': {
    summary: 'Cancel a showtime or an event, even if its refunds leave the store in debt',
    access: 'admin',
    body: z.object({ reason }),
  },
} as const satisfies Endpoints;
