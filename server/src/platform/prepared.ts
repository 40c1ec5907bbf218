import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Each one costs PostgreSQL memory, so a connection that has prepared this many is replaced. */
export const STATEMENTS_PER_CONNECTION = 300;

/** Longer ones list many rows, and are seldom the same twice. */
const LONGEST_STATEMENT = 4000;

/** Only a plan made for the pattern in hand can serve a search from an index. */
const suitsOnePlan = (text: string) => text.length <= LONGEST_STATEMENT && !/\bi?like\b/.test(text);

/** A migration has changed the columns of a statement since it was prepared. */
export const isStaleStatement = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let prepared = 0;

  function run(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (values.length > 0 && !names.has(text) && suitsOnePlan(text)) names.set(text, `s${prepared++}`);
    return client.query({ name: names.get(text), text, values });
  }

  const query = (text: string, values: unknown[]) =>
    run(text, values).catch((error: unknown) => {
      if (!isStaleStatement(error)) throw error;
      names.clear();
      // Inside a transaction this fails too, and `transact` starts again.
      return run(text, values).catch(() => Promise.reject(error));
    });

  return {
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- its other overload is for cursors, which are off
    query: query as unknown as PostgresPoolClient['query'],
    release: (broken) => client.release(broken || prepared >= STATEMENTS_PER_CONNECTION),
  };
}

/** A pool whose connections parse and plan each statement once, which is most of what a small query costs. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const known = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const connection = known.get(client) ?? preparing(client);
      known.set(client, connection);
      return connection;
    },
    end: () => pool.end(),
  };
}
