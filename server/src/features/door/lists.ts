import { hash } from 'node:crypto';
import type { ListIndex, ListQuery } from '@faaji/contract/api/door';
import { DOOR_LIST, packTickets, saltedCode } from '@faaji/contract/door-list';
import { addMs } from '@faaji/contract/time';
import { type ExpressionBuilder, sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Tables } from '../../platform/database.ts';
import { countShow } from './headcounts.ts';
import { changedIn, changedSince, currentVersion } from './versions.ts';

const ticketsOfShow = (eb: ExpressionBuilder<Tables, 'shows'>) =>
  eb.selectFrom('tickets').select('tickets.id').whereRef('tickets.showId', '=', 'shows.id');

export async function listIndex(
  ctx: Context,
  storeId: string,
  { since, showId }: { since?: string; showId?: string },
): Promise<ListIndex> {
  // Taken first, so that a change made while the scanner reads is sent twice rather than never.
  const version = await currentVersion(ctx);
  const now = ctx.clock.now();
  const chosen = sql<boolean>`shows.id is not distinct from ${showId ?? null}`;
  const shows = await ctx.db
    .selectFrom('shows')
    .select((eb) => {
      const changedTickets = ticketsOfShow(eb).where(changedSince('tickets', since));
      return ['id', eb.or([changedSince('shows', since), eb.exists(changedTickets)]).as('changed')];
    })
    .where('storeId', '=', storeId)
    .where('endsAt', '>', now)
    .where((eb) => eb.or([chosen, eb('startsAt', '<=', addMs(now, DOOR_LIST.aheadMs))]))
    .where((eb) => eb.exists(ticketsOfShow(eb)))
    .orderBy(chosen, 'desc')
    .orderBy('startsAt')
    .limit(DOOR_LIST.shows)
    .execute();
  return {
    version,
    showIds: shows.map(({ id }) => id),
    changedIds: shows.filter(({ changed }) => changed).map(({ id }) => id),
  };
}

/** An id's last 48 bits, all random, are enough to tell one show's tickets apart. */
const keyOf = (id: string) => Buffer.from(id.slice(-12), 'hex').toString('base64url');

export async function listPage(
  ctx: Context,
  { storeId, showId }: { storeId: string; showId: string },
  { since, cursor }: ListQuery,
) {
  const show = await countShow(ctx, storeId, showId);
  const place = sql`(${changedIn('tickets')}, id)`;
  const wanted = ctx.db
    .selectFrom('tickets')
    .select(['id', 'qrCode', 'shortCode', 'seat', 'tier', 'status', changedIn('tickets').as('stamp')])
    .where('showId', '=', show.id)
    .where(changedSince('tickets', since));
  const rows = await (cursor ? wanted.where(place, '>', sql`(${sql.join(cursor.split('_'))})`) : wanted)
    .orderBy('stamp')
    .orderBy('id')
    .limit(DOOR_LIST.ticketsPerPage)
    .execute();

  const hashOf = (code: string) =>
    hash('sha256', saltedCode(show.id, code), 'base64').slice(0, DOOR_LIST.hashLength);
  const tickets = rows.map(({ id, qrCode, shortCode, seat, tier, status }) => ({
    key: keyOf(id),
    qrHash: hashOf(qrCode),
    shortHash: hashOf(shortCode),
    seat,
    tier,
    status,
  }));
  const last = rows[DOOR_LIST.ticketsPerPage - 1];
  return { show, groups: packTickets(tickets), nextCursor: last ? `${last.stamp}_${last.id}` : null };
}
