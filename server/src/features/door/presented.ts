import { storedCode } from '@faaji/contract/door';
import type { InferResult } from 'kysely';
import type { Context } from '../../core/context.ts';
import { anyOf, batched } from '../../platform/batches.ts';

/** A camera can read anything, including bytes that PostgreSQL refuses. Our secrets are printable ASCII. */
const COULD_BE_SECRET = /^[!-~]+$/;

/** The tickets that these QR codes or typed short codes belong to, with all that a verdict needs. */
export function ticketsWithCodes(ctx: Context, presented: readonly string[]) {
  const codes = presented.map(storedCode).filter((code) => COULD_BE_SECRET.test(code));
  const anyCode = anyOf(codes);
  return ctx.db
    .selectFrom('tickets')
    .innerJoin('shows', 'shows.id', 'tickets.showId')
    .leftJoin('scans', 'scans.ticketId', 'tickets.id')
    .leftJoin('users as scanner', 'scanner.id', 'scans.scannedBy')
    .select(['tickets.id', 'tickets.status', 'tickets.showId', 'tickets.seat', 'tickets.tier'])
    .select(['tickets.qrCode', 'tickets.shortCode'])
    .select(['shows.storeId', 'shows.kind', 'shows.title', 'shows.room'])
    .select(['shows.startsAt', 'shows.endsAt', 'shows.cancelled'])
    .select(['scans.scanId', 'scans.scannedAt', 'scanner.displayName', 'scanner.phone'])
    .where((eb) => eb('tickets.qrCode', '=', anyCode).or('tickets.shortCode', '=', anyCode));
}

export const findPresented = batched(
  ticketsWithCodes,
  (ticket, code) => ticket.qrCode === code || ticket.shortCode === code,
);

export type PresentedTicket = InferResult<ReturnType<typeof ticketsWithCodes>>[number];
