import type { Blocker } from '@faaji/contract/api/account';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context, Transaction } from '../context.ts';

/** What other people see in place of someone who has left. */
export const CLOSED_NAME = 'Closed account';

interface Statement<Result = unknown> {
  execute(): Promise<Result>;
}

/** A query whose rows are few, or `everyRow` of one that has no bound. */
export type Rows = Statement<object[]> | AsyncIterable<object>;

/** What a module keeps about a person. */
export interface PersonalData {
  /** Sections of their export. Name each column, so that no secret can slip in. */
  records?: (ctx: Context, userId: string) => Record<string, Rows>;
  /** Whatever must end before their account can close. */
  blockers?: (ctx: Context, userId: string) => Promise<Blocker[]>;
  /** Run in order as the account closes. Copies in other people's rows go too. */
  erasures?: (tx: Transaction, user: { id: string; phone: string }) => Statement[];
}

/** One blocker if the query finds any rows, told how many. */
export async function blockedBy<Schema, From extends keyof Schema>(
  query: SelectQueryBuilder<Schema, From, object>,
  describe: (count: number) => Blocker,
): Promise<Blocker[]> {
  const { count } = await query
    .select(sql<number>`count(*)`.as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  return count > 0 ? [describe(count)] : [];
}
