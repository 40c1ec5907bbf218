import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, pageOf, pageQuery, phone, pin } from './fields.ts';

const secret = z.string().nullable().describe('Null once the ticket has been transferred.');

const ticket = z.object({
  id,
  kind: z.enum(['movie', 'event']),
  status: z.enum(['active', 'transferred', 'used', 'expired', 'refunded']),
  showId: id.describe('The showtime or the event.'),
  title: z.string(),
  venue: z.string(),
  room: z.string().nullable(),
  imageUrl: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
  seat: z.string().nullable(),
  tier: z.string().describe('A movie’s format, or an event’s tier.'),
  qrCode: secret,
  shortCode: secret,
  transferredTo: z
    .object({
      phone: z.string(),
      name: z.string().nullable().describe('Null while the number has no account.'),
      waiting: z.boolean().describe('It has not been claimed, so it can be taken back.'),
    })
    .nullable(),
});
export type Ticket = Wire<typeof ticket>;

export const ticketEndpoints = {
  'GET /tickets': {
    summary: 'The caller’s tickets, newest first',
    access: 'customer',
    query: pageQuery.extend({
      when: z.enum(['upcoming', 'past']).optional().describe('A ticket is upcoming until its show ends.'),
    }),
    answer: pageOf(ticket),
  },
  'GET /tickets/:id': { summary: 'One ticket', access: 'customer', answer: ticket },
  'POST /tickets/:id/transfer': {
    summary: 'Pass a ticket on to a number, with an account or without; safe to repeat',
    access: 'customer',
    rate: 'ticketTransfers',
    body: z.object({ phone, pin }),
    answer: ticket,
  },
  'POST /tickets/:id/take-back': {
    summary: 'Undo a transfer that has not been claimed; safe to repeat',
    access: 'customer',
    answer: ticket,
  },
} as const satisfies Endpoints;
