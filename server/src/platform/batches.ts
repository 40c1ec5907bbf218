// Requests that arrive in the same turn of the event loop share their reads. Nothing is cached: a read starts
// after everyone who gets its answer has asked, so each sees all that was committed before they did.
import DataLoader from 'dataloader';
import { type Expression, sql } from 'kysely';
import type { Database } from './database.ts';
import type { Scope } from './scope.ts';

const BATCH_KEYS = 100;

function eachTurn<Context extends Scope, Key, Answer>(
  read: (context: Context, keys: readonly Key[]) => Promise<Answer[]>,
): (context: Context, key: Key) => Promise<Answer> {
  const loaders = new WeakMap<Database, DataLoader<Key, Answer, string>>();
  function open(context: Context): DataLoader<Key, Answer, string> {
    const loader = new DataLoader<Key, Answer, string>(
      async (keys) => {
        loader.clearAll();
        return read(context, keys);
      },
      { batchScheduleFn: setImmediate, maxBatchSize: BATCH_KEYS, cacheKeyFn: JSON.stringify },
    );
    loaders.set(context.db, loader);
    return loader;
  }
  return (context, key) => (loaders.get(context.db) ?? open(context)).load(key);
}

/** For `.where(column, '=', anyOf(values))`. Unlike `in`, it is the same statement for any number of values. */
export const anyOf = (values: readonly string[]): Expression<string> => sql`any(${values})`;

/** Finds the rows of many callers' keys with one query, and gives each caller those that `belongs` picks. */
export const batched = <Context extends Scope, Row>(
  find: (context: Context, keys: readonly string[]) => { execute(): Promise<Row[]> },
  belongs: (row: Row, key: string) => boolean,
) =>
  eachTurn(async (context: Context, keys: readonly string[]) => {
    const rows = await find(context, keys).execute();
    return keys.map((key) => rows.filter((row) => belongs(row, key)));
  });

/** Reads once for all the callers that ask the same question. They get one object, so none may change it. */
export function shared<Context extends Scope, Question, Answer>(
  read: (context: Context, question: Question) => Promise<Answer>,
): (context: Context, question: Question) => Promise<Answer> {
  const start = eachTurn(async (context: Context, questions: readonly Question[]) =>
    questions.map((question) => read(context, question)),
  );
  return async (context, question) => await start(context, question);
}
