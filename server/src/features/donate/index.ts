import type { donateEndpoints } from '@faaji/contract/api/donate';
import { inLagos } from '@faaji/contract/time';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';

export { donateKind } from './kind.ts';

const handlers: Handlers<typeof donateEndpoints> = {
  'GET /stores/:storeId/donation-totals': (ctx, { params }) => {
    const now = inLagos(ctx.clock.now());
    const givenThis = (period: 'day' | 'month') =>
      sql<number>`coalesce(sum(amount_kobo) filter (where created_at >= ${now.startOf(period).toJSDate()}), 0)`;
    return ctx.db
      .selectFrom('payments')
      .select([
        givenThis('day').as('todayKobo'),
        givenThis('month').as('monthKobo'),
        sql<number>`coalesce(sum(amount_kobo), 0)`.as('allTimeKobo'),
        sql<number>`count(*)`.as('count'),
      ])
      .where((eb) => eb.and({ payee: storeAccount(params.storeId), kind: 'donate', status: 'success' }))
      .where(isConfirmed)
      .executeTakeFirstOrThrow();
  },
};

export const donate: Module = { handlers };
