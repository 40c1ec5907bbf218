import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { gathered } from './batches.ts';
import { type Blanks, builtOnce, type Drafting } from './built-once.ts';
import type { Tables } from './database.ts';
import type { Scope } from './scope.ts';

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

type Direction = 'asc' | 'desc';

/** One row more than the page, which shows whether another follows. */
function rowsAfter<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { cursor, limit }: PageQuery | Blanks<PageQuery>,
  orderBy: Column,
  direction: Direction,
): SelectQueryBuilder<Schema, From, Row> {
  const table = orderBy.slice(0, orderBy.indexOf('.'));
  const [column, id] = [sql.ref(orderBy), sql.ref(`${table}.id`)];
  const last = sql`(select ${column}, ${id} from ${sql.table(table)} where ${id} = ${cursor})`;
  const rest = cursor ? query.where(sql`(${column}, ${id})`, direction === 'asc' ? '>' : '<', last) : query;
  return rest
    .orderBy(column, direction)
    .orderBy(id, direction)
    .limit(sql<number>`${limit} + 1`);
}

function asPage<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/**
 * One page of a query, ordered by a column that is never null and then by its table's id.
 * The cursor is the last row's id, so with an index on both, every page costs the same.
 */
export const page = async <Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  paging: PageQuery,
  orderBy: Column,
  direction: Direction,
): Promise<Page<Row>> =>
  asPage<Row>(await rowsAfter(query, paging, orderBy, direction).execute(), paging.limit);

/** Like `page`, for a list of one person's rows. One query reads the pages of all who ask together. */
export function batchedPages<
  Filter extends object,
  Schema,
  From extends keyof Schema,
  Row extends { id: string },
>(
  list: (
    ctx: Drafting,
    userId: Expression<string>,
    filter: Blanks<Filter>,
  ) => SelectQueryBuilder<Schema, From, Row>,
  orderBy: Column,
  direction: Direction,
): (scope: Scope, userId: string, query: Filter & PageQuery) => Promise<Page<Row>> {
  type Asked = Blanks<Filter> & Blanks<PageQuery & { userIds: string[] }>;
  const find = builtOnce<Filter & PageQuery & { userIds: string[] }, Row & { place: number }>(
    (ctx, blanks) => {
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- TypeScript cannot map over a generic intersection
      const asked = blanks as Asked;
      return sql`
      select place::int, page.* from unnest((select ${asked.userIds}::uuid[])) with ordinality as callers (caller, place),
      lateral ${rowsAfter(list(ctx, sql`caller`, asked), asked, orderBy, direction)} page`;
    },
  );
  return gathered(async (scope: Scope, userIds: string[], query: Filter & PageQuery) => {
    const pages = userIds.map((): Row[] => []);
    for (const row of await find(scope, { ...query, userIds })) pages[row.place - 1]?.push(row);
    return (_userId, place) => asPage(pages[place] ?? [], query.limit);
  });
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
