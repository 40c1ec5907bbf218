import { z } from 'zod';
import { LIMITS } from '../limits.ts';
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
    'event_moved',
    'freeze_changed',
  ]),
  title: z.string(),
  body: z.string(),
  link: z.string().describe('The path of the app’s screen that it is about.'),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = Wire<typeof notice>;

const deviceToken = z.object({
  platform: z.enum(['android', 'ios']),
  token: z
    .string()
    .max(LIMITS.pushTokenLength)
    .regex(/^[!-~]+$/),
});
export type DeviceToken = Wire<typeof deviceToken>;

export const noticeEndpoints = {
  'GET /notices': {
    summary: 'Notices, newest first',
    access: 'customer',
    query: pageQuery.extend({
      after: id.optional().describe('Only those newer than this one, for polling.'),
    }),
    answer: pageOf(notice),
  },
  'POST /notices/read': { summary: 'Mark every notice as read', access: 'customer' },
  'PUT /me/device-token': {
    summary: 'Keep this device’s push token until it signs out',
    access: 'customer',
    body: deviceToken,
  },
  'GET /stream': {
    summary:
      'Each notice as an event named for its type, resuming from `Last-Event-ID`; and `changed` when the caller’s money or tickets change',
    access: 'customer',
    produces: 'text/event-stream',
  },
} as const satisfies Endpoints;
