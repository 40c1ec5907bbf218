import type { bookEndpoints } from '@faaji/contract/api/books';
import type { Handlers, Module } from '../../core/context.ts';
import { checkBooks } from './check.ts';

const handlers: Handlers<typeof bookEndpoints> = {
  'GET /admin/books': async (ctx) => ({ checkedAt: ctx.clock.now(), ...(await checkBooks(ctx)) }),
};

export const books: Module = { handlers };
