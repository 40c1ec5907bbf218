import { type Expression, sql, type SqlBool } from 'kysely';

const IGNORED = String.raw`[\u0300-\u036f\s'‘’.,:!?-]`;

const folded = (words: Expression<unknown> | string) =>
  sql`regexp_replace(lower(normalize(${words}, nfkd)), ${IGNORED}, '', 'g')`;

/** Case, accents, spaces and punctuation make no difference: `bisi's` finds “Bísí’s”. */
export const mentions = (words: Expression<unknown>, search: string) =>
  sql<SqlBool>`strpos(${folded(words)}, ${folded(search)}) > 0`;
