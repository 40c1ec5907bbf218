import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from './database.ts';

const BATCH_ROWS = 500;

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Column = { [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}` }[keyof Tables];

/**
 * One page of a query, ordered by a column that is never null and then by its table's id.
 * The cursor is the last row's id, so with an index on both, every page costs the same.
 */
export async function page<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageQuery,
  orderBy: Column,
  direction: 'asc' | 'desc',
): Promise<Page<Row>> {
  const table = orderBy.slice(0, orderBy.indexOf('.'));
  const [column, id] = [sql.ref(orderBy), sql.ref(`${table}.id`)];
  const last = sql`(select ${column}, ${id} from ${sql.table(table)} where ${id} = ${cursor})`;
  const rest = cursor ? query.where(sql`(${column}, ${id})`, direction === 'asc' ? '>' : '<', last) : query;

  const rows: Row[] = await rest
    .orderBy(column, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** Every row of a query, a page at a time. No connection is held between pages. */
export async function* everyRow<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  orderBy: Column,
): AsyncGenerator<Row> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await page(query, { cursor, limit: BATCH_ROWS }, orderBy, 'asc');
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
