import type { Ticket } from '@faaji/contract/api/tickets';
import { publicName } from '@faaji/contract/phone';
import { type Expression, type InferResult, sql } from 'kysely';
import type { Blanks, Drafting } from '../../platform/built-once.ts';
import { notFound } from '../../platform/errors.ts';
import { batchedPages, type PageQuery } from '../../platform/pages.ts';
import type { Context } from '../context.ts';

interface Successor {
  phone: string;
  displayName: string | null;
  claimed: boolean;
  active: boolean;
}

/** The ticket that a transfer made from this one. */
const successor = sql<Successor | null>`case when tickets.status = 'transferred' then (
  select json_build_object(
    'phone', next.recipient_phone, 'displayName', display_name,
    'claimed', next.owner_id is not null, 'active', next.status = 'active')
  from tickets next left join users on users.id = next.owner_id
  where next.transferred_from = tickets.id and next.recipient_phone is not null) end`;

const ticketsOf = (ctx: Drafting, userId: string | Expression<string>) =>
  ctx.db
    .selectFrom('tickets')
    .innerJoin('shows', 'shows.id', 'tickets.showId')
    .select(['tickets.id', 'status', 'showId', 'seat', 'tier', 'qrCode', 'shortCode', successor.as('next')])
    .select(['kind', 'title', 'venue', 'room', 'imageUrl', 'startsAt', 'endsAt'])
    .where('tickets.ownerId', '=', userId);

function describe(row: InferResult<ReturnType<typeof ticketsOf>>[number], now: Date) {
  const { next } = row;
  const over = row.endsAt <= now;
  const status: Ticket['status'] = over && row.status === 'active' ? 'expired' : row.status;
  if (!next) return { ...row, status, transferredTo: null };

  const transferredTo = {
    phone: next.phone,
    name: next.claimed ? publicName(next) : null,
    waiting: !next.claimed && next.active && !over,
  };
  return { ...row, status, transferredTo, qrCode: null, shortCode: null };
}

export async function findTicket(ctx: Context, userId: string, id: string) {
  const row = await ticketsOf(ctx, userId)
    .select(['paymentId', 'cancelled'])
    .where('tickets.id', '=', id)
    .executeTakeFirstOrThrow(notFound('ticket'));
  return { ...row, ...describe(row, ctx.clock.now()) };
}

export type HeldTicket = Awaited<ReturnType<typeof findTicket>>;

interface Filter {
  when?: 'upcoming' | 'past';
}

const findPage = batchedPages(
  (ctx, userId, { when }: Blanks<Filter>) => {
    const all = ticketsOf(ctx, userId);
    return when ? all.where(sql<boolean>`(ends_at > ${ctx.clock.now()}) = (${when} = 'upcoming')`) : all;
  },
  'tickets.createdAt',
  'desc',
);

export async function listTickets(ctx: Context, userId: string, query: Filter & PageQuery) {
  const { items, nextCursor } = await findPage(ctx, userId, query);
  const now = ctx.clock.now();
  return { items: items.map((row) => describe(row, now)), nextCursor };
}
