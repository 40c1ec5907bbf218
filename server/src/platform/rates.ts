import { RATES } from '@faaji/contract/limits';
import { addMs, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import { Refusal } from './errors.ts';
import { type Scope, transact } from './scope.ts';
import { clearing } from './sweeps.ts';

export const describeWait = (waitMs: number): string =>
  waitMs > MINUTE_MS
    ? plural(Math.ceil(waitMs / MINUTE_MS), 'minute')
    : plural(Math.ceil(waitMs / SECOND_MS), 'second');

export const tooSoon = (waitMs: number): Refusal =>
  new Refusal('rate_limited', `Too many tries. Try again in ${describeWait(waitMs)}.`, waitMs);

/** Counts one call by `who` against a rate, and refuses it if the window is full. */
export async function countCall(scope: Scope, rate: keyof typeof RATES, who: string): Promise<void> {
  const now = scope.clock.now();
  const lapsed = sql`rate_counts.expires_at <= ${now}`;
  const { count, expiresAt } = await scope.db
    .insertInto('rateCounts')
    .values({ key: `${rate}:${who}`, count: 1, expiresAt: addMs(now, RATES[rate].windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_counts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else rate_counts.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > RATES[rate].count) throw tooSoon(expiresAt.getTime() - now.getTime());
}

/** Like `countCall`, but asking about the same `subject` again within the window is free. */
export function countDistinct(
  scope: Scope,
  rate: keyof typeof RATES,
  who: string,
  subject: string,
): Promise<void> {
  return transact(scope, async (tx) => {
    const now = tx.clock.now();
    const expiresAt = addMs(now, RATES[rate].windowMs);
    const isNew = await tx.db
      .insertInto('rateCounts')
      .values({ key: `${rate}:${who}:${subject}`, count: 1, expiresAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({ expiresAt }).where('rateCounts.expiresAt', '<=', now),
      )
      .returning('key')
      .executeTakeFirst();
    if (isNew) await countCall(tx, rate, who);
  });
}

export const clearRateCounts = clearing('rateCounts', 'expiresAt');
