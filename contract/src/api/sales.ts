import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { pageOf, pageQuery, text } from './fields.ts';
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
} as const satisfies Endpoints;
