import type { activityEndpoints } from '@faaji/contract/api/activity';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';

const handlers: Handlers<typeof activityEndpoints> = {
  'GET /activity': (ctx, { caller, query }) => {
    const entries = ctx.db
      .selectFrom('payments')
      .select([
        'id',
        'kind as type',
        'status',
        'direction',
        'title',
        'amountKobo',
        'totalKobo',
        'points',
        'createdAt',
      ])
      .where((eb) => eb.and({ userId: caller.id, kind: query.type }))
      .where(isConfirmed);
    return page(entries, query, 'payments.createdAt', 'desc');
  },
};

export const activity: Module = { handlers };
