import { sql } from 'kysely';
import { expect } from 'vitest';
import { transact } from '../../src/platform/scope.ts';

export async function lockWaiters({ db }) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(db)).rows.length;
}

export async function someoneWaits(server) {
  await expect.poll(() => lockWaiters(server)).toBeGreaterThan(0);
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

/** Holds `first` uncommitted until each of `calls`, started in turn, has ended or is waiting for a lock. */
export async function overlapping(server, first, ...calls) {
  const results = [];
  let ended = 0;
  await transact(server.ctx, async (tx) => {
    await first(tx);
    for (const call of calls) {
      results.push(call().finally(() => ended++));
      await expect
        .poll(async () => ended + (await lockWaiters(server)))
        .toBeGreaterThanOrEqual(results.length);
    }
  });
  return Promise.all(results);
}
