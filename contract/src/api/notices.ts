import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, pageOf, pageQuery } from './fields.ts';

const notice = z.object({
  id,
  type: z.enum([
    'ticket_received',
    'order_status',
    'autorecharge_failed',
    'money_received',
    'lottery_result',
    'payment_settled',
    'ticket_refunded',
  ]),
  title: z.string(),
  body: z.string(),
  link: z.string().describe('The path of the app’s screen that it is about.'),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = Wire<typeof notice>;

export const noticeEndpoints = {
  'GET /notices': {
    summary: 'Notices, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(notice),
  },
  'POST /notices/read': { summary: 'Mark every notice as read', access: 'customer' },
  'GET /stream': {
    summary:
      'Each notice as an event named for its type, resuming from `Last-Event-ID`; and `changed` when the caller’s money or tickets change',
    access: 'customer',
    produces: 'text/event-stream',
  },
} as const satisfies Endpoints;
