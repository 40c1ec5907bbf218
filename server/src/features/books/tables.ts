import type { Books } from '@faaji/contract/api/books';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    lastBookCheck: { single: Generated<true>; books: JSONColumnType<Books>; checkedAt: Date };
  }
}
