import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, kobo, pageOf, pageQuery, reason } from './fields.ts';
import { activityType } from './payments.ts';

export const paymentFlag = z.object({
  id,
  reason: z.enum(['stuck', 'late_success', 'large_debit', 'passed_on', 'shared_card', 'after_pin_reset']),
  detail: z.string(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
  resolution: z.string().nullable(),
});
export type Flag = Wire<typeof paymentFlag>;

const queuedFlag = paymentFlag.extend({
  paymentId: id,
  kind: activityType,
  totalKobo: kobo,
  customer: z.string(),
});
export type QueuedFlag = Wire<typeof queuedFlag>;

export const flagEndpoints = {
  'GET /admin/flags': {
    summary: 'Open flags, oldest first; or resolved ones, latest first',
    access: 'admin',
    query: pageQuery.extend({ status: z.enum(['open', 'resolved']).default('open') }),
    answer: pageOf(queuedFlag),
  },
  'GET /admin/flags/counts': {
    summary: 'How many flags wait, and how many were resolved today',
    access: 'admin',
    answer: z.object({ open: z.int(), resolvedToday: z.int() }),
  },
  'POST /admin/flags/:id/resolve': {
    summary: 'Close a flag and leave its payment as it is; safe to repeat',
    access: 'admin',
    body: z.object({ reason }),
  },
} as const satisfies Endpoints;
