import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { date, id, instant, kobo, pageOf, pageQuery, reason, text } from './fields.ts';
import { payment } from './payments.ts';
import { storeBalance } from './payouts.ts';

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

const saleDetail = sale.extend({
  facts: payment.shape.facts,
  payableAt: instant.nullable(),
  tickets: z.array(z.object({ seat: z.string().nullable(), tier: z.string(), used: z.boolean() })),
  refund: z.object({ title: z.string(), detail: z.string(), at: z.iso.datetime() }).nullable(),
});
export type SaleDetail = Wire<typeof saleDetail>;

const overview = storeBalance.extend({
  suspended: z.boolean(),
  days: z
    .array(z.object({ day: instant, orders: z.int(), salesKobo: kobo, refunds: z.int(), refundsKobo: kobo }))
    .describe('The past week in Lagos, ending with today.'),
});
export type Overview = Wire<typeof overview>;

const showAttendance = z.object({
  id,
  title: z.string(),
  venue: z.string(),
  room: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
  cancelled: z.boolean(),
  capacity: z.int(),
  sold: z.int().describe('Tickets that have not been refunded.'),
  blocked: z.int().describe('Seats blocked for the box office, which `sold` leaves out.'),
  admitted: z.int(),
  salesKobo: kobo,
});
export type Attendance = Wire<typeof showAttendance>;

const attendance = {
  summary: 'How full a store’s shows are on a Lagos date; without one, today’s and all to come',
  query: pageQuery.extend({ date: date.optional() }),
  answer: pageOf(showAttendance),
};

export const saleEndpoints = {
  'GET /stores/:storeId/overview': {
    summary: 'A store’s sales by day, and what it is owed',
    access: 'owner',
    answer: overview,
  },
  'GET /stores/:storeId/attendance': { ...attendance, access: 'owner' },
  'GET /admin/stores/:storeId/attendance': { ...attendance, access: 'admin' },
  'GET /stores/:storeId/sales': {
    summary: 'Payments to a store, newest first',
    access: 'staff',
    query: pageQuery.extend({
      search: text(LIMITS.nameLength)
        .optional()
        .describe('A customer’s whole number, part of their name, or the start of a reference.'),
    }),
    answer: pageOf(sale),
  },
  'GET /stores/:storeId/sales/:id': {
    summary: 'One payment to a store',
    access: 'staff',
    answer: saleDetail,
  },
  'POST /stores/:storeId/sales/:id/refund': {
    summary: 'Refund an order in full, out of what the store is owed; safe to repeat',
    access: 'owner',
    body: z.object({ reason }),
    answer: saleDetail,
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
