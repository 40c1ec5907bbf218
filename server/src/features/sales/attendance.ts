import { addMs, DAY_MS, fromLagos, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';

const counts = sql<{ sold: number; admitted: number; boxOffice: number; salesKobo: number }>`(
  select
    sold,
    admitted,
    (select coalesce(sum(amount_kobo), 0) from payments where id = any(payment_ids)) as sales_kobo,
    (select count(*) from taken_seats
      where showtime_id = shows.id and hold_id is null and payment_id is null) as box_office
  from (
    select count(*) as sold, count(*) filter (where status = 'used') as admitted, array_agg(payment_id) as payment_ids
    from tickets where show_id = shows.id and status in ('active', 'used')) live)`;

/** How full a store's shows are: those that start on a Lagos date, or without one, today's and all to come. */
export function attendance(ctx: Context, storeId: string, date?: string) {
  const shows = ctx.db
    .selectFrom('shows')
    .crossJoinLateral(counts.as('counts'))
    .selectAll(['shows', 'counts'])
    .where('storeId', '=', storeId);
  if (!date) return shows.where('endsAt', '>', startOfLagosDay(ctx.clock.now()));
  return shows
    .where('startsAt', '>=', fromLagos(date))
    .where('startsAt', '<', addMs(fromLagos(date), DAY_MS));
}
