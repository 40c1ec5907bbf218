import { type Expression, sql, type SqlBool } from 'kysely';

const containing = (search: string) =>
  sql`'%' || regexp_replace(folded(${search}), '[%_#]', '#\\&', 'g') || '%'`;

/**
 * Case, accents, spaces and punctuation make no difference: `bisi's` finds “Bísí’s”.
 * A trigram index on `folded(words)` serves it.
 */
export const mentions = (words: Expression<unknown>, search: string) =>
  sql<SqlBool>`(folded(${words}) like ${containing(search)} escape '#')`;
