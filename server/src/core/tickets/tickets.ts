import type { Ticket } from '@faaji/contract/api/tickets';
import { publicName } from '@faaji/contract/phone';
import type { InferResult } from 'kysely';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import type { Context } from '../context.ts';

const ticketsOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('tickets')
    .innerJoin('shows', 'shows.id', 'tickets.showId')
    .leftJoin('tickets as next', 'next.transferredFrom', 'tickets.id')
    .leftJoin('users as recipients', 'recipients.id', 'next.ownerId')
    .selectAll('tickets')
    .select(['kind', 'title', 'venue', 'room', 'imageUrl', 'startsAt', 'endsAt', 'cancelled'])
    .select([
      'next.status as nextStatus',
      'next.ownerId as nextOwnerId',
      'next.recipientPhone as nextPhone',
      'recipients.displayName as nextName',
    ])
    .where('tickets.ownerId', '=', userId);

function describe(row: InferResult<ReturnType<typeof ticketsOf>>[number], now: Date) {
  const over = row.endsAt <= now;
  const status: Ticket['status'] = over && row.status === 'active' ? 'expired' : row.status;
  if (row.nextPhone === null) return { ...row, status, transferredTo: null };

  const transferredTo = {
    phone: row.nextPhone,
    name: row.nextOwnerId && publicName({ displayName: row.nextName, phone: row.nextPhone }),
    waiting: !row.nextOwnerId && row.nextStatus === 'active' && !over,
  };
  return { ...row, status, transferredTo, qrCode: null, shortCode: null };
}

export type HeldTicket = ReturnType<typeof describe>;

export async function findTicket(ctx: Context, userId: string, id: string): Promise<HeldTicket> {
  const row = await ticketsOf(ctx, userId)
    .where('tickets.id', '=', id)
    .executeTakeFirstOrThrow(notFound('ticket'));
  return describe(row, ctx.clock.now());
}

export async function listTickets(
  ctx: Context,
  userId: string,
  query: { when?: 'upcoming' | 'past'; cursor?: string; limit: number },
) {
  const now = ctx.clock.now();
  const all = ticketsOf(ctx, userId);
  const wanted = query.when ? all.where('endsAt', query.when === 'upcoming' ? '>' : '<=', now) : all;
  const { items, nextCursor } = await page(wanted, query, 'tickets.createdAt', 'desc');
  return { items: items.map((row) => describe(row, now)), nextCursor };
}
