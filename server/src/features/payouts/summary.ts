import type { Dates } from '@faaji/contract/statement';
import { fromLagos } from '@faaji/contract/time';
import type { Context } from '../../core/context.ts';
import { daysOf } from '../../core/stores/days.ts';

export async function openingBalance(ctx: Context, storeId: string, date: string): Promise<number> {
  const before = await daysOf(ctx, storeId)
    .select('closingKobo')
    .where('day', '<', fromLagos(date))
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  return before?.closingKobo ?? 0;
}

export async function summarise(ctx: Context, storeId: string, { from, to }: Dates) {
  const openingKobo = await openingBalance(ctx, storeId, from);
  const days = await daysOf(ctx, storeId)
    .selectAll()
    .where((eb) => eb.between('day', fromLagos(from), fromLagos(to)))
    .orderBy('day', 'desc')
    .execute();
  const total = (column: 'orders' | 'salesKobo' | 'refundsKobo' | 'pointsKobo' | 'payoutsKobo') =>
    days.reduce((sum, day) => sum + day[column], 0);
  return {
    openingKobo,
    orders: total('orders'),
    salesKobo: total('salesKobo'),
    refundsKobo: total('refundsKobo'),
    pointsKobo: total('pointsKobo'),
    payoutsKobo: total('payoutsKobo'),
    closingKobo: days[0]?.closingKobo ?? openingKobo,
    days,
  };
}
