import { storedCode } from '@faaji/contract/door';
import type { Expression, InferResult } from 'kysely';
import type { Context } from '../../core/context.ts';
import { anyOf, batched } from '../../platform/batches.ts';
import type { Drafting } from '../../platform/built-once.ts';

/** A camera can read anything, including bytes that PostgreSQL refuses. Our secrets are printable ASCII. */
const COULD_BE_SECRET = /^[!-~]+$/;

function asStored(presented: string): string {
  const code = storedCode(presented);
  return COULD_BE_SECRET.test(code) ? code : '';
}

function withCodes(ctx: Drafting, codes: string[] | Expression<string[]>) {
  const anyCode = anyOf(codes, 'text');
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

/** The tickets that these QR codes or typed short codes belong to, with all that a verdict needs. */
export const ticketsWithCodes = (ctx: Context, presented: string[]) =>
  withCodes(ctx, presented.map(asStored));

const findByCode = batched(withCodes, (ticket, code) => ticket.qrCode === code || ticket.shortCode === code);

export const findPresented = (ctx: Context, presented: string) => findByCode(ctx, asStored(presented));

export type PresentedTicket = InferResult<ReturnType<typeof ticketsWithCodes>>[number];
