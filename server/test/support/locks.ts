import { sql } from 'kysely';
import { expect } from 'vitest';
import { transact } from '../../src/platform/scope.ts';

/** Runs `hold` in a transaction that commits only once `call` is waiting for it. Returns `call`'s result. */
export async function behind(server, hold, call) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let result;
  await transact(server.ctx, async (tx) => {
    await hold(tx);
    result = call();
    await expect.poll(async () => (await waiting.execute(server.db)).rows).not.toHaveLength(0);
  });
  return result;
}
