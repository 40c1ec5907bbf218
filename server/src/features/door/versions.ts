import { DOOR_LIST } from '@faaji/contract/door-list';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';

/**
 * A version names the transactions whose work cannot be seen yet: those still open and, by its last number,
 * all from there on. A time or a sequence would miss a slow transaction that commits after a quicker one,
 * and a counter on the show would make its buyers queue.
 */
export async function currentVersion(ctx: Context): Promise<string> {
  const { rows } = await sql<{ unseen: string }>`
    select pg_snapshot_xip(pg_current_snapshot()) as unseen
    union select pg_snapshot_xmax(pg_current_snapshot())
    order by unseen limit ${DOOR_LIST.versionParts}`.execute(ctx.db);
  return rows.map(({ unseen }) => unseen).join('-');
}

/** The transaction that last changed a row. A trigger keeps it. */
export const changedIn = (table: 'shows' | 'tickets') => sql.ref<number>(`${table}.changedIn`);

export function changedSince(table: 'shows' | 'tickets', version: string | undefined) {
  if (!version) return sql.lit(true);
  const [stamp, unseen] = [changedIn(table), version.split('-').map(Number)];
  // The first bound is implied by the others. It is there for the index.
  return sql<boolean>`(
    ${stamp} >= ${Math.min(...unseen)} and (${stamp} >= ${Math.max(...unseen)} or ${stamp} = any(${unseen}))
  )`;
}
