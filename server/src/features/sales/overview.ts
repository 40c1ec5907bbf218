import { addMs, DAY_MS, startOfLagosDay } from '@faaji/contract/time';
import type { Context } from '../../core/context.ts';
import { findBalance } from '../../core/stores/balance.ts';
import { daysOf } from '../../core/stores/days.ts';
import { findStore } from '../../core/stores/stores.ts';

const DAYS = 7;

export async function overview(ctx: Context, storeId: string) {
  const first = addMs(startOfLagosDay(ctx.clock.now()), (1 - DAYS) * DAY_MS);
  const traded = await daysOf(ctx, storeId).selectAll().where('day', '>=', first).execute();
  const days = Array.from({ length: DAYS }, (_, index) => {
    const day = addMs(first, index * DAY_MS);
    const quiet = { day, orders: 0, refunds: 0, salesKobo: 0, refundsKobo: 0 };
    return traded.find((row) => row.day.getTime() === day.getTime()) ?? quiet;
  });
  const { suspended } = await findStore(ctx, storeId);
  return { days, suspended, ...(await findBalance(ctx, storeId)) };
}
