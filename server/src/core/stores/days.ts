import { setTimeout } from 'node:timers/promises';
import { addMs, MINUTE_MS, SECOND_MS, startOfLagosDay } from '@faaji/contract/time';
import { type Expression, sql } from 'kysely';
import type { Tables } from '../../platform/database.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import type { Context } from '../context.ts';

/** How far behind another server's clock may be. */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Each day on which a store's money moved, whether or not the sweep has closed it yet. */
export const daysOf = (ctx: Context, storeId: string | Expression<string>) =>
  ctx.db.selectFrom(
    sql<Tables['storeDays']>`(
      (select * from store_days where store_id = ${storeId} order by day desc)
      union all
      (select * from open_store_days(${storeId}, 'infinity') order by day desc))`.as('days'),
  );

async function openTransactions(ctx: Context): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select backend_xid::text as id from pg_stat_activity
    where datname = current_database() and backend_xid is not null`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

/** Waits a little for the transactions that are writing now, and says whether they have all ended. */
async function outlastWriters(ctx: Context): Promise<boolean> {
  let open = await openTransactions(ctx);
  for (let waitMs = 10; open.length > 0 && waitMs < SECOND_MS / 2; waitMs *= 2) {
    await setTimeout(waitMs);
    const stillOpen = await openTransactions(ctx);
    open = open.filter((id) => stillOpen.includes(id));
  }
  return open.length === 0;
}

export const closeStoreDays: Sweep<Context> = {
  name: 'close store days',
  everyMs: 10 * MINUTE_MS,
  async run(ctx) {
    const midnight = startOfLagosDay(addMs(ctx.clock.now(), -CLOCK_SKEW_MS));
    // A sale that read the clock before midnight may not have committed yet.
    if (!(await outlastWriters(ctx))) return;
    await sql`
      insert into store_days
      select days.* from stores, open_store_days(stores.id, ${midnight}) days order by store_id, day
      on conflict do nothing`.execute(ctx.db);
  },
};
