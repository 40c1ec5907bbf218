import { sql } from 'kysely';
import { expect } from 'vitest';
import { transact } from '../../src/platform/scope.ts';

export async function someoneWaits({ db }) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waiting.execute(db)).rows).not.toHaveLength(0);
}

/** Runs `hold` in a transaction that commits only once `call` is waiting for it. Returns `call`'s result. */
export async function behind(server, hold, call) {
  let result;
  await transact(server.ctx, async (tx) => {
    await hold(tx);
    result = call();
    await someoneWaits(server);
  });
  return result;
}
