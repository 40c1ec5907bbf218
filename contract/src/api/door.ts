import { z } from 'zod';
import { DOOR_LIST } from '../door-list.ts';
import { SCAN_RESULTS, TICKET_STATES } from '../door.ts';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, pageOf, pageQuery } from './fields.ts';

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
  qrCode: z.string().max(LIMITS.qrLength).describe('Whatever the camera read, or a short code as typed.'),
  scanId: id.describe('Made by the scanner, and sent again if the reply is lost.'),
  admitEarly: z.boolean().optional(),
  showtimeId: id.optional(),
  eventId: id.optional(),
});
export type ScanRequest = Wire<typeof scanRequest>;

const whenAndWho = z.object({ at: instant, by: z.string() });

const verdict = z.object({
  result: z.enum(SCAN_RESULTS),
  ticket: z
    .object({ seat: z.string().nullable(), tier: z.string(), show })
    .optional()
    .describe('Only the ticket’s own venue is told about it.'),
  firstScan: whenAndWho
    .optional()
    .describe('With `already_used`: when the ticket was admitted, and by whom.'),
});
export type Verdict = Wire<typeof verdict>;

const version = z
  .string()
  .regex(
    new RegExp(`^\\d{1,15}(-\\d{1,15}){0,${DOOR_LIST.versionParts - 1}}$`),
    'That is not a list’s version.',
  );

const since = version.optional().describe('The `version` that the scanner has fully caught up with.');

const listIndex = z.object({ version, showIds: z.array(id), changedIds: z.array(id) });
export type ListIndex = Wire<typeof listIndex>;

const listQuery = z.object({
  since,
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'That is not a place in a list.')
    .optional(),
});
export type ListQuery = Wire<typeof listQuery>;

const listPage = z.object({
  show: show.extend({ cancelled: z.boolean(), sold: z.int() }),
  groups: z.array(
    z.object({
      tier: z.string(),
      status: z.enum(TICKET_STATES),
      tickets: z
        .array(z.tuple([z.string(), z.string(), z.string(), z.string().nullable()]))
        .describe('Each is a key, the hashes of its QR code and of its short code, and its seat.'),
    }),
  ),
  nextCursor: z.string().nullable(),
});
export type ListPage = Wire<typeof listPage>;

const offlineScan = scanRequest
  .pick({ qrCode: true, scanId: true })
  .extend({ showId: id, scannedAt: instant });
export type OfflineScan = Wire<typeof offlineScan>;

const conflict = z.object({
  id,
  result: verdict.shape.result.describe('What the door would have said with a network.'),
  show,
  seat: z.string().nullable(),
  tier: z.string().nullable().describe('Null if the code no longer belongs to any ticket.'),
  scan: whenAndWho,
  firstScan: verdict.shape.firstScan,
});
export type Conflict = Wire<typeof conflict>;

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
  'GET /stores/:storeId/door-lists': {
    summary: 'The shows whose lists a scanner should hold, and which of those have changed',
    access: 'staff',
    query: z.object({ since, showId: id.optional().describe('Included however far off it is.') }),
    answer: listIndex,
  },
  'GET /stores/:storeId/door-lists/:showId': {
    summary: 'A show’s tickets as hashes: all of them, or those that have changed',
    access: 'staff',
    query: listQuery,
    answer: listPage,
  },
  'POST /stores/:storeId/offline-scans': {
    summary: 'Record whom a door admitted with no network. Safe to repeat',
    access: 'staff',
    rate: 'doorSyncs',
    body: z.object({ scans: z.array(offlineScan).min(1).max(DOOR_LIST.scansPerSync) }),
    answer: z.object({ conflicts: z.array(conflict) }),
  },
  'GET /stores/:storeId/scan-conflicts': {
    summary: 'Offline admissions that a door with a network would have refused, latest first',
    access: 'staff',
    query: pageQuery,
    answer: pageOf(conflict),
  },
} as const satisfies Endpoints;
