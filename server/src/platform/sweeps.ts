import { addMs, MINUTE_MS } from '@faaji/contract/time';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import pMap from 'p-map';
import type { Database, Tables } from './database.ts';
import { type Scope, transact, type Within } from './scope.ts';

/** Work that falls due by the clock. Every server runs every sweep, so a sweep locks the rows it takes. */
export interface Sweep<Context extends Scope> {
  name: string;
  everyMs: number;
  /** More than one lets new work start while an earlier run still waits on a provider. */
  runsAtOnce?: number;
  /** Also runs once before the server listens. */
  atStart?: boolean;
  run: (context: Context) => Promise<void>;
}

export interface Sweeper {
  /** Runs the named sweep, or each in turn, and resolves once what is due now has been done. */
  runNow(name?: string): Promise<void>;
  /** How long past its turn each sweep is. That grows while its runs are slow or fail. */
  lags(): { name: string; lagMs: number }[];
  stop(): Promise<void>;
}

const BATCH_ROWS = 200;
const CLEARING_BATCH_ROWS = 5000;

function startSweep<Context extends Scope>(context: Context, sweep: Sweep<Context>) {
  const { name, everyMs, runsAtOnce = 1 } = sweep;
  const running = new Set<Promise<void>>();
  const nowMs = () => context.clock.now().getTime();
  let doneUpToMs = nowMs();
  function run(): Promise<void> {
    const startedMs = nowMs();
    const done = sweep
      .run(context)
      .then(() => void (doneUpToMs = Math.max(doneUpToMs, startedMs)))
      .catch((error: unknown) => context.log.error(error, `Sweep failed: ${name}`))
      .finally(() => running.delete(done));
    running.add(done);
    return done;
  }
  const timer = setInterval(() => {
    if (running.size < runsAtOnce && !context.stopping.aborted) void run();
  }, everyMs);
  const lagMs = () => Math.max(0, nowMs() - doneUpToMs - everyMs);
  return { name, run, timer, lagMs, finished: () => Promise.all(running) };
}

export function startSweeps<Context extends Scope>(context: Context, sweeps: Sweep<Context>[]): Sweeper {
  const runners = sweeps.map((sweep) => startSweep(context, sweep));
  return {
    async runNow(only) {
      for (const { run, finished } of runners.filter(({ name }) => !only || name === only)) {
        // A run that began earlier, or begins meanwhile, may hold some of the rows that are due.
        await finished();
        await run();
        await finished();
      }
    },
    lags: () => runners.map(({ name, lagMs }) => ({ name, lagMs: lagMs() })),
    async stop() {
      for (const { timer } of runners) clearInterval(timer);
      await Promise.all(runners.map(({ finished }) => finished()));
    },
  };
}

/**
 * Gives each row that `due` selects from one table to `work`, locked, in a transaction of its own.
 * A row that another server holds is skipped, and one that fails stops none of the others.
 * A server that is stopping finishes the rows in hand, and leaves the rest due.
 */
export async function eachDue<Context extends Scope, From extends keyof Tables, Row extends { id: string }>(
  context: Context,
  due: (db: Database) => SelectQueryBuilder<Tables, From, Row>,
  work: (tx: Within<Context>, row: Row) => Promise<unknown>,
  concurrency = 4,
): Promise<void> {
  const id = sql.ref<string>('id');
  const take = (rowId: string) =>
    transact(context, async (tx) => {
      const [row]: Row[] = await due(tx.db).where(id, '=', rowId).forNoKeyUpdate().skipLocked().execute();
      if (row) await work(tx, row);
    }).catch((error: unknown) => context.log.error(error, `A sweep failed on row ${rowId}`));

  async function* dueIds() {
    const first = due(context.db).clearSelect().select(id.as('id')).orderBy(id).limit(BATCH_ROWS);
    for (let batch = first; ;) {
      const ids = (await batch.execute()).map((row) => row.id);
      for (const rowId of ids) {
        if (context.stopping.aborted) return;
        yield rowId;
      }
      const last = ids[BATCH_ROWS - 1];
      if (!last) return;
      batch = first.where(id, '>', last);
    }
  }
  await pMap(dueIds(), take, { concurrency });
}

/** A sweep that deletes a table's rows once the time in `column` is more than `keepMs` ago. */
export function clearing<Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  keepMs = 0,
  only: Expression<SqlBool> = sql`true`,
): Sweep<Scope> {
  return {
    name: `clear ${table}`,
    everyMs: 10 * MINUTE_MS,
    async run({ db, clock, stopping }) {
      const batch = sql`
        delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)}
          where ${sql.ref(column)} < ${addMs(clock.now(), -keepMs)} and ${only}
          limit ${CLEARING_BATCH_ROWS} for update skip locked))`;
      while (!stopping.aborted && Number((await batch.execute(db)).numAffectedRows) === CLEARING_BATCH_ROWS);
    },
  };
}
