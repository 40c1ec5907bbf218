import { z } from 'zod';
import { SCAN_RESULTS } from '../door.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, pageOf, pageQuery } from './fields.ts';

/** The most characters that any QR code can hold. */
const QR_CAPACITY = 7089;

const show = z.object({
  id,
  kind: z.enum(['movie', 'event']),
  title: z.string(),
  room: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
});
export type DoorShow = Wire<typeof show>;

const headcount = z.object({ admitted: z.int(), sold: z.int() });
export type Headcount = Wire<typeof headcount>;

const scanRequest = z.object({
  qrCode: z.string().max(QR_CAPACITY).describe('Whatever the camera read, or a short code as typed.'),
  scanId: id.describe('Made by the scanner, and sent again if the reply is lost.'),
  admitEarly: z.boolean().optional(),
  showtimeId: id.optional(),
  eventId: id.optional(),
});
export type ScanRequest = Wire<typeof scanRequest>;

const verdict = z.object({
  result: z.enum(SCAN_RESULTS),
  ticket: z
    .object({ seat: z.string().nullable(), tier: z.string(), show })
    .optional()
    .describe('Only the ticket’s own venue is told about it.'),
  firstScan: z
    .object({ at: instant, by: z.string() })
    .optional()
    .describe('With `already_used`: when the ticket was admitted, and by whom.'),
});
export type Verdict = Wire<typeof verdict>;

export const doorEndpoints = {
  'POST /stores/:storeId/scans': {
    summary: 'Check a ticket at the door, and admit it if it is good',
    access: 'staff',
    body: scanRequest,
    answer: verdict,
  },
  'GET /stores/:storeId/shows': {
    summary: 'The store’s current and coming shows, soonest first',
    access: 'staff',
    query: pageQuery,
    answer: pageOf(show.extend(headcount.shape)),
  },
  'GET /stores/:storeId/headcount': {
    summary: 'Tickets admitted and sold for one show, or for all whose doors are open',
    access: 'staff',
    query: z.object({ showId: id.optional() }),
    answer: headcount,
  },
} as const satisfies Endpoints;
