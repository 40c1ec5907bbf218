import { DOOR_LIST } from '@faaji/contract/door-list';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';

/** Changes with a restore, a failover or a restart, after which transactions' numbers may mean something else. */
const era = sql<string>`(
  select abs(hashtext(extract(epoch from pg_postmaster_start_time()) || ' ' || 'tickets'::regclass::oid)::bigint)::text)`;

/**
 * After its era, a version names the transactions whose work cannot be seen yet: those still open and, by its
 * last number, all from there on. A time or a sequence would miss a slow transaction that commits after a
 * quicker one, and a counter on the show would make its buyers queue.
 */
export async function currentVersion(ctx: Context): Promise<string> {
  const { rows } = await sql<{ parts: string[] }>`
    select ${era} || array(
      select pg_snapshot_xip(pg_current_snapshot()) as unseen
      union select pg_snapshot_xmax(pg_current_snapshot())
      order by unseen limit ${DOOR_LIST.versionParts - 1})::text[] as parts`.execute(ctx.db);
  return rows.flatMap(({ parts }) => parts).join('-');
}

/** The transaction that last changed a row. A trigger keeps it. */
export const changedIn = (table: 'shows' | 'tickets') => sql.ref<number>(`${table}.changedIn`);

/** Since a version of another era, everything has changed. */
export function changedSince(table: 'shows' | 'tickets', version = '') {
  const [itsEra, ...unseen] = version.split('-').map(Number);
  if (unseen.length === 0) return sql.lit(true);
  const stamp = changedIn(table);
  const sameEra = sql`${era} = ${itsEra}`;
  // The first bound is there for the index. The last leaves out restored rows, whose stamps can lie ahead.
  return sql<boolean>`(
    ${stamp} >= case when ${sameEra} then ${Math.min(...unseen)}::bigint else 0 end
    and (not ${sameEra} or (${stamp} >= ${Math.max(...unseen)} or ${stamp} = any(${unseen}))
      and ${stamp} < (select pg_snapshot_xmax(pg_current_snapshot())::text::bigint))
  )`;
}
