import type { donateEndpoints } from '@faaji/contract/api/donate';
import { inLagos } from '@faaji/contract/time';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { daysOf } from '../../core/stores/days.ts';

export { donateKind } from './kind.ts';

const handlers: Handlers<typeof donateEndpoints> = {
  'GET /stores/:storeId/donation-totals': async (ctx, { params }) => {
    const now = inLagos(ctx.clock.now());
    const today = now.startOf('day').toJSDate();
    const recent = await ctx.db
      .selectFrom('payments')
      .select([
        sql<number>`coalesce(sum(amount_kobo) filter (where created_at >= ${today}), 0)`.as('todayKobo'),
        sql<number>`coalesce(sum(amount_kobo), 0)`.as('monthKobo'),
      ])
      .where((eb) => eb.and({ payee: storeAccount(params.storeId), kind: 'donate', status: 'success' }))
      .where('createdAt', '>=', now.startOf('month').toJSDate())
      .where(isConfirmed)
      .executeTakeFirstOrThrow();
    const allTime = await daysOf(ctx, params.storeId)
      .innerJoin('stores', 'stores.id', 'days.storeId')
      .select([
        sql<number>`coalesce(sum(sales_kobo - refunds_kobo), 0)`.as('allTimeKobo'),
        sql<number>`coalesce(sum(orders - refunds), 0)`.as('count'),
      ])
      .where('stores.kind', '=', 'charity')
      .executeTakeFirstOrThrow();
    return { ...recent, ...allTime };
  },
};

export const donate: Module = { handlers };
