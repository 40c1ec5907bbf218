import type { activityEndpoints } from '@faaji/contract/api/activity';
import type { ActivityType } from '@faaji/contract/api/payments';
import { statementFileName } from '@faaji/contract/statement';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import type { Blanks } from '../../platform/built-once.ts';
import { csvFile } from '../../platform/csv.ts';
import { batchedPages } from '../../platform/pages.ts';
import { spending } from './spending.ts';
import { statement, STATEMENT_COLUMNS } from './statement.ts';

const listActivity = batchedPages(
  ({ db }, userId, { type }: Blanks<{ type?: ActivityType }>) =>
    db
      .selectFrom('payments')
      .select(['id', 'kind as type', 'status', 'direction', 'title'])
      .select(['amountKobo', 'totalKobo', 'points', 'createdAt'])
      .select(sql<boolean>`timeline -> -1 ->> 'step' is not distinct from 'held'`.as('held'))
      .where((eb) => eb.and({ userId, kind: type }))
      .where(isConfirmed),
  'payments.createdAt',
  'desc',
);

const handlers: Handlers<typeof activityEndpoints> = {
  'GET /activity': (ctx, { caller, query }) => listActivity(ctx, caller.id, query),

  'GET /spending': (ctx, { caller, query }) => spending(ctx, caller.id, query.month),

  'GET /statement': (ctx, { caller, query, reply }) =>
    csvFile(reply, statementFileName(query), STATEMENT_COLUMNS, statement(ctx, caller.id, query)),
};

export const activity: Module = { handlers };
