import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, kobo, pageOf, pageQuery, reason, text } from './fields.ts';
import { paymentFlag } from './flags.ts';
import { payment } from './payments.ts';

const customer = z.string().describe('Their name, or else their number.');

const foundPayment = payment
  .pick({ id: true, reference: true, status: true, title: true, totalKobo: true, createdAt: true })
  .extend({ customer });
export type FoundPayment = Wire<typeof foundPayment>;

const paymentCase = payment.extend({
  userId: id,
  customer,
  phone: z.string(),
  balanceKobo: kobo,
  awaiting: z.enum(['charge', 'vend']).nullable().describe('The call that a provider has yet to answer.'),
  attempts: z.int().describe('How often the provider has been asked again.'),
  externalRef: z.string().nullable(),
  flags: z.array(paymentFlag),
});
export type PaymentCase = Wire<typeof paymentCase>;

export const supportEndpoints = {
  'GET /admin/payments': {
    summary: 'Every customer’s payments and entries, newest first',
    access: 'admin',
    query: pageQuery.extend({
      search: text(LIMITS.nameLength)
        .optional()
        .describe(
          'A customer’s whole number, part of their name, the start of a reference, or a payment’s id.',
        ),
      status: payment.shape.status.extract(['pending', 'failed', 'reversed']).optional(),
    }),
    answer: pageOf(foundPayment),
  },
  'GET /admin/payments/:id': {
    summary: 'A payment with its customer, its timeline and its flags',
    access: 'admin',
    answer: paymentCase,
  },
  'POST /admin/payments/:id/ask-again': {
    summary: 'Ask the provider about a payment now, and act on its answer',
    access: 'admin',
    body: z.object({ reason }),
    answer: paymentCase,
  },
  'POST /admin/payments/:id/reverse': {
    summary: 'Undo a payment, or give up on its card charge, and resolve its flags; safe to repeat',
    access: 'admin',
    body: z.object({
      reason: reason.describe('The customer sees it on the receipt.'),
      seenStatus: payment.shape.status.optional().describe('Refuse if the payment has moved on from this.'),
    }),
    answer: paymentCase,
  },
} as const satisfies Endpoints;
