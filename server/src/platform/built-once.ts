// Building a query's SQL costs about as much as running it, so the busiest queries are built only once.
import { type Compilable, type CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type { Clock } from '../ports.ts';
import type { Database } from './database.ts';

/** What a query is built from. A `Scope` is one; in one that is built once, the time is a blank. */
export interface Drafting {
  db: Database;
  clock: { now(): Date | Expression<Date> };
}

/** A blank for each value, filled in whenever the query runs. */
export type Blanks<Values> = { [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>> };

export type Draft<Row> = Compilable<Row> | RawBuilder<Row>;

const NOW = 'the time';

const blank = <Value>(name: string) => sql<Value>`${Symbol(name)}`;

/** Builds a query once for each set of values that it is given. An undefined value has no blank. */
export function builtOnce<Values extends object, Row>(
  build: (ctx: Drafting, blanks: Blanks<Values>) => Draft<Row>,
): (scope: { db: Database; clock: Clock }, values: Values) => Promise<Row[]> {
  const built = new Map<string, CompiledQuery<Row>>();

  function compile(db: Database, names: string[]): CompiledQuery<Row> {
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the names are those of the values
    const blanks = Object.fromEntries(names.map((name) => [name, blank(name)])) as unknown as Blanks<Values>;
    const query = build({ db, clock: { now: () => blank(NOW) } }, blanks).compile(db);
    built.set(names.join(), query);
    return query;
  }

  return async ({ db, clock }, values) => {
    const given = new Map<unknown, unknown>(Object.entries(values));
    const names = Object.keys(values).filter((name) => given.get(name) !== undefined);
    const query = built.get(names.join()) ?? compile(db, names);
    given.set(NOW, clock.now());
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? given.get(value.description) : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The first row, or `missing`'s error. */
export function first<Row>([row]: Row[], missing = () => new Error('A query found no row')): Row {
  if (row === undefined) throw missing();
  return row;
}
