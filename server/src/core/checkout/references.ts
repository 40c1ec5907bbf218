import { sql, type SqlBool } from 'kysely';

/** A reference as it was typed or pasted, spelled as it is in an id. */
export const referenceDigits = (typed: string): string =>
  typed.toLowerCase().replace(/[\s\p{Pd}\p{Cf}]/gu, '');

/** Written as in the index that serves it. */
export const referenceStarts = (digits: string) =>
  sql<SqlBool>`right(payments.id::text, 12) like ${`${digits}%`}`;
