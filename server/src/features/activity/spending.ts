import { fromLagos, inLagos } from '@faaji/contract/time';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';

/** What someone paid in a Lagos month, from wallet and cards, leaving out whatever was refunded. */
export async function spending(ctx: Context, userId: string, month: string) {
  const start = fromLagos(`${month}-01`);
  const services = await ctx.db
    .selectFrom('payments')
    .select(({ fn }) => [
      'kind as type',
      fn.sum<number>('totalKobo').as('spentKobo'),
      fn.countAll<number>().as('payments'),
    ])
    .where((eb) => eb.and({ userId, status: 'success', direction: 'out' }))
    .where(isConfirmed)
    .where('kind', '<>', 'reversal')
    .where('createdAt', '>=', start)
    .where('createdAt', '<', inLagos(start).plus({ months: 1 }).toJSDate())
    .groupBy('kind')
    .orderBy('spentKobo', 'desc')
    .orderBy('kind')
    .execute();
  return { services, totalKobo: services.reduce((sum, { spentKobo }) => sum + spentKobo, 0) };
}
