import { MINUTE_MS } from '@faaji/contract/time';
import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { camelCaseRows, SnakeCaseDialect } from './casing.ts';
import { withPreparedStatements } from './prepared.ts';

/** Each module adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  rateCounts: { key: string; count: number; expiresAt: Date };
}

export type Database = Kysely<Tables>;

export const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Compiling a query takes longer than running any of ours. The default page cost is a spinning disk's,
 * and has the planner read and sort rows that an index holds in order.
 */
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

/** pg hands `bigint` and `numeric` over as text. Numbers are exact up to ₦90 trillion. */
function parseInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} is not an exact integer`);
  return value;
}

export function openDatabase<Schema = Tables>(
  url: string,
  poolSize: number,
  log: Logger,
): Kysely<Schema> & { waitingQueries: () => number } {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseInteger);
  types.setTypeParser(pg.types.builtins.NUMERIC, parseInteger);

  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection's prepared statements go with it.
    idleTimeoutMillis: MINUTE_MS,
    // oxlint-disable-next-line typescript/no-misused-promises -- pg awaits it, though its types do not say so
    onConnect: async (client) => {
      // Unheard, a dropped connection's error would end the process. The pool hears only idle clients.
      client.on('error', (error) => log.warn(`Lost a database connection: ${error.message}`));
      await client.query(PLANNER_SETTINGS);
    },
    types,
  });
  pool.on('error', () => undefined);

  const db = new Kysely<Schema>({
    dialect: new SnakeCaseDialect({ pool: withPreparedStatements(pool) }),
    plugins: [camelCaseRows],
  });
  return Object.assign(db, { waitingQueries: () => pool.waitingCount });
}

/** For `.catch`: turns the breach of a named constraint into the refusal that it stands for. */
export const onViolation =
  (constraint: string, refusal: () => Error) =>
  (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal() : error;
  };

/** Whether PostgreSQL is down, restarting or out of connections, so that trying later may work. */
export function isDatabaseAway(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return (
    /^(08|53|55000|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/.test(code) ||
    // pg gives these no code.
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/.test(
      error.message,
    )
  );
}
