import type { activityEndpoints } from '@faaji/contract/api/activity';
import { statementFileName } from '@faaji/contract/statement';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { csvFile } from '../../platform/csv.ts';
import { page } from '../../platform/pages.ts';
import { spending } from './spending.ts';
import { statement, STATEMENT_COLUMNS } from './statement.ts';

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
        sql<boolean>`timeline -> -1 ->> 'step' is not distinct from 'held'`.as('held'),
      ])
      .where((eb) => eb.and({ userId: caller.id, kind: query.type }))
      .where(isConfirmed);
    return page(entries, query, 'payments.createdAt', 'desc');
  },

  'GET /spending': (ctx, { caller, query }) => spending(ctx, caller.id, query.month),

  'GET /statement': (ctx, { caller, query, reply }) =>
    csvFile(reply, statementFileName(query), STATEMENT_COLUMNS, statement(ctx, caller.id, query)),
};

export const activity: Module = { handlers };
