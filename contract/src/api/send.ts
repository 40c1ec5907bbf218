import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { anyAmount, id, instant, kobo, pageOf, pageQuery, phone, text } from './fields.ts';
import { payment } from './payments.ts';

export const sendRequest = z.object({
  kind: z.literal('send'),
  phone,
  amountKobo: anyAmount.describe('More than is left of today’s limit is refused with `daily_limit`.'),
  note: text(LIMITS.noteLength).optional(),
});

const recipient = z.object({
  phone: z.string(),
  name: z.string().nullable().describe('Null while the number has no account.'),
});
export type Recipient = Wire<typeof recipient>;

export const sendEndpoints = {
  'GET /transfers/summary': {
    summary: 'What the caller may still send today, and the people they sent to last',
    access: 'customer',
    answer: z.object({ leftTodayKobo: kobo, recent: z.array(recipient) }),
  },
  'GET /transfers/held': {
    summary: 'Money that the caller sent and nobody has claimed yet, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(
      z.object({ id: id.describe('The payment.'), phone: z.string(), amountKobo: kobo, expiresAt: instant }),
    ),
  },
  'POST /transfers/:id/take-back': {
    summary: 'Undo a payment whose money has not been claimed; safe to repeat',
    access: 'customer',
    answer: payment,
  },
} as const satisfies Endpoints;
