// Requests that arrive in the same turn of the event loop share their queries. Nothing is cached: a query starts
// after everyone who gets its answer has asked, so each sees all that was committed before they did.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Expression, sql } from 'kysely';
import { type Blanks, builtOnce, type Draft, type Drafting } from './built-once.ts';
import type { Database } from './database.ts';
import type { Scope } from './scope.ts';

const BATCH_KEYS = 100;

/** Runs once for the keys of all the callers that ask the same question, and answers each key in its place. */
export function gathered<Context extends Scope, Key, Answer, Question = void>(
  run: (context: Context, keys: Key[], question: Question) => Promise<(key: Key, place: number) => Answer>,
): (context: Context, key: Key, question: Question) => Promise<Answer> {
  type Batches = Map<string, { keys: Key[]; done: ReturnType<typeof run> }>;
  const gathering = new WeakMap<Database, Batches>();

  return async (context, key, question) => {
    const batches: Batches = gathering.get(context.db) ?? new Map<never, never>();
    gathering.set(context.db, batches);
    const name = JSON.stringify([question]);
    let batch = batches.get(name);
    if (!batch || batch.keys.length === BATCH_KEYS) {
      const keys: Key[] = [];
      const done = nextTurn().then(() => {
        batches.delete(name);
        return run(context, keys, question);
      });
      batch = { keys, done };
      batches.set(name, batch);
    }
    const place = batch.keys.push(key) - 1;
    return (await batch.done)(key, place);
  };
}

/**
 * For `.where(column, '=', anyOf(values))`. Unlike `in`, it is the same statement for any number of values.
 * The subquery hides that number, which PostgreSQL would otherwise plan for afresh each time.
 */
export const anyOf = (
  values: readonly string[] | Expression<readonly string[]>,
  type: 'uuid' | 'text' = 'uuid',
): Expression<string> => sql`any(array(select unnest(${values}::${sql.raw(type)}[])))`;

/** Finds the rows of many callers' keys with one query, and gives each caller those that `belongs` picks. */
export function batched<Row>(
  build: (ctx: Drafting, keys: Expression<string[]>) => Draft<Row>,
  belongs: (row: Row, key: string) => boolean,
): (scope: Scope, key: string) => Promise<Row[]> {
  const find = builtOnce((ctx, { keys }: Blanks<{ keys: string[] }>) => build(ctx, keys));
  return gathered(async (scope: Scope, keys: string[]) => {
    const rows = await find(scope, { keys: [...new Set(keys)] });
    return (key) => rows.filter((row) => belongs(row, key));
  });
}

/** Reads once for all the callers that ask the same question. They get one object, so none may change it. */
export function shared<Context extends Scope, Question, Answer>(
  read: (context: Context, question: Question) => Promise<Answer>,
): (context: Context, question: Question) => Promise<Answer> {
  const join = gathered(async (context: Context, _callers: null[], question: Question) => {
    const answer = await read(context, question);
    return () => answer;
  });
  return (context, question) => join(context, null, question);
}
