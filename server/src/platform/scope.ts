import { type Expression, type RawBuilder, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../ports.ts';
import { type Blanks, builtOnce } from './built-once.ts';
import type { Database } from './database.ts';
import { Refusal } from './errors.ts';
import { isStaleStatement } from './prepared.ts';

export interface Scope {
  db: Database;
  clock: Clock;
  log: Logger;
  /** Wakes a topic's streams on every server; inside a transaction, once it commits. */
  wake: (topic: string) => void;
  /** Aborted once the server begins to stop. Long work ends at its next safe point. */
  stopping: AbortSignal;
}

/** A scope whose `db` is one transaction, so code inside it cannot reach for a second connection. */
export type Within<Outer extends Scope> = Outer & { afterCommit: (job: () => unknown) => void };

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

export async function transact<Outer extends Scope, Result>(
  scope: Outer,
  work: (tx: Within<Outer>) => Promise<Result>,
  triesLeft = MAX_TRIES,
): Promise<Result> {
  const jobs: (() => unknown)[] = [];
  const afterCommit = (job: () => unknown) => void jobs.push(job);
  const wake = (topic: string) => afterCommit(() => scope.wake(topic));

  let result: Result;
  try {
    result = await scope.db.transaction().execute((db) => work({ ...scope, db, wake, afterCommit }));
  } catch (error) {
    const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
    if ((deadlocked || isStaleStatement(error)) && triesLeft > 1) return transact(scope, work, triesLeft - 1);
    throw error;
  }
  for (const job of jobs) await job();
  return result;
}

/** Runs one part of a transaction. If it is refused, only that part is undone, and the refusal is returned. */
export async function refusalOf(tx: Within<Scope>, work: () => unknown): Promise<Refusal | undefined> {
  await sql`savepoint attempt`.execute(tx.db);
  try {
    await work();
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await sql`rollback to savepoint attempt`.execute(tx.db);
    return error;
  }
}

/** Locks a name, or several in sorted order, until the transaction ends. It is for things that have no row. */
export async function lockName(tx: Within<Scope>, ...names: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(name, 0))
    from unnest(${names.toSorted()}::text[]) name`.execute(tx.db);
}

/** The query behind `shareName`, for a name that must be looked up. */
export const sharing = (name: Expression<string>): RawBuilder<unknown> =>
  sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`;

const share = builtOnce((_ctx, { name }: Blanks<{ name: string }>) => sharing(name));

/** Waits only for `lockName`, and holds it off until the transaction ends. Sharers never wait for each other. */
export const shareName = (tx: Within<Scope>, name: string): Promise<unknown> => share(tx, { name });
