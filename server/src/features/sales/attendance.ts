import { addMs, DAY_MS, fromLagos, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context, Module } from '../../core/context.ts';

const blockedBy = (modules: Module[]) =>
  sql.join([sql.lit(0), ...modules.flatMap(({ blockedPlaces }) => blockedPlaces ?? [])], sql` + `);

const counts = ({ modules }: Context) => sql<{
  sold: number;
  admitted: number;
  blocked: number;
  salesKobo: number;
}>`(
  select
    sold,
    admitted,
    (select coalesce(sum(amount_kobo), 0) from payments where id = any(payment_ids)) as sales_kobo,
    ${blockedBy(modules)} as blocked
  from (
    select count(*) as sold, count(*) filter (where status = 'used') as admitted, array_agg(payment_id) as payment_ids
    from tickets where show_id = shows.id and status in ('active', 'used')) live)`;

/** How full a store's shows are: those that start on a Lagos date, or without one, today's and all to come. */
export function attendance(ctx: Context, storeId: string, date?: string) {
  const shows = ctx.db
    .selectFrom('shows')
    .crossJoinLateral(counts(ctx).as('counts'))
    .selectAll(['shows', 'counts'])
    .where('storeId', '=', storeId);
  if (!date) return shows.where('endsAt', '>', startOfLagosDay(ctx.clock.now()));
  return shows
    .where('startsAt', '>=', fromLagos(date))
    .where('startsAt', '<', addMs(fromLagos(date), DAY_MS));
}
