import { RATES } from '@faaji/contract/limits';
import { addMs, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import { gathered } from './batches.ts';
import { type Blanks, builtOnce, first } from './built-once.ts';
import type { Tables } from './database.ts';
import { Refusal } from './errors.ts';
import { type Scope, transact } from './scope.ts';
import { clearing } from './sweeps.ts';

export const describeWait = (waitMs: number): string =>
  waitMs > MINUTE_MS
    ? plural(Math.ceil(waitMs / MINUTE_MS), 'minute')
    : plural(Math.ceil(waitMs / SECOND_MS), 'second');

export const tooSoon = (waitMs: number): Refusal =>
  new Refusal('rate_limited', `Too many tries. Try again in ${describeWait(waitMs)}.`, waitMs);

// In sorted order, so that two servers counting the same callers cannot deadlock.
const addCalls = builtOnce(
  ({ clock }, { keys, expiresAt }: Blanks<{ keys: string[]; expiresAt: Date }>) => sql<Tables['rateCounts']>`
    insert into rate_counts as counted (key, count, expires_at)
    select key, count(*), ${expiresAt} from unnest((select ${keys}::text[])) key group by key order by key
    on conflict (key) do update set
      count = excluded.count + case when counted.expires_at > ${clock.now()} then counted.count else 0 end,
      expires_at = case when counted.expires_at > ${clock.now()} then counted.expires_at else excluded.expires_at end
    returning *`,
);

/** Which call of its window this one is. */
const numberCall = gathered(async (scope: Scope, keys: string[], rate: keyof typeof RATES) => {
  const windows = await addCalls(scope, { keys, expiresAt: addMs(scope.clock.now(), RATES[rate].windowMs) });
  return (key, place) => {
    const { count, expiresAt } = first(windows.filter((window) => window.key === key));
    const later = keys.filter((other, index) => other === key && index > place);
    return { count: count - later.length, expiresAt };
  };
});

/** Counts one call by `who` against a rate, and refuses it if the window is full. */
export async function countCall(scope: Scope, rate: keyof typeof RATES, who: string): Promise<void> {
  const { count, expiresAt } = await numberCall(scope, `${rate}:${who}`, rate);
  if (count > RATES[rate].count)
    throw tooSoon(Math.max(1, expiresAt.getTime() - scope.clock.now().getTime()));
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
