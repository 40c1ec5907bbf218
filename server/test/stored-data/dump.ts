import { join } from 'node:path';

export const DUMP = join(import.meta.dirname, 'dump.sql');

export const CUSTOMER = '+2348031110001';
/** Has no account. Money, a ticket and a job are waiting for it. */
export const STRANGER = '+2348051110002';

const named = (dump, pattern) => Array.from(dump.matchAll(pattern), ([, table]) => table);

export const tablesIn = (dump) => named(dump, /^CREATE (?:UNLOGGED )?TABLE public\.(\w+)/gm);

export function emptyTablesIn(dump) {
  const filled = named(dump, /^INSERT INTO public\.(\w+)/gm);
  return tablesIn(dump).filter((table) => !filled.includes(table));
}
