import type { bookEndpoints } from '@faaji/contract/api/books';
import { addMs, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import type { Context, Handlers, Module } from '../../core/context.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import { checkBooks } from './check.ts';

const lastCheck = (ctx: Context) =>
  ctx.db.selectFrom('lastBookCheck').select(['books', 'checkedAt']).executeTakeFirst();

async function checkNow(ctx: Context) {
  const checkedAt = ctx.clock.now();
  const found = await checkBooks(ctx);
  const row = { books: JSON.stringify(found), checkedAt };
  await ctx.db
    .insertInto('lastBookCheck')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('single').doUpdateSet(row).where('lastBookCheck.checkedAt', '<=', checkedAt),
    )
    .execute();
  return { books: found, checkedAt };
}

const checkHourly: Sweep<Context> = {
  name: 'check the books',
  everyMs: 10 * MINUTE_MS,
  async run(ctx) {
    const last = await lastCheck(ctx);
    if (last && addMs(last.checkedAt, HOUR_MS) > ctx.clock.now()) return;
    const check = await checkNow(ctx);
    if (!check.books.exact)
      ctx.log.error('The books do not balance. The admin console’s Books page says where.');
  },
};

const handlers: Handlers<typeof bookEndpoints> = {
  'GET /admin/books': async (ctx, { query }) => {
    const check = (query.last && (await lastCheck(ctx))) || (await checkNow(ctx));
    return { ...check.books, checkedAt: check.checkedAt };
  },
};

export const books: Module = { handlers, sweeps: [checkHourly] };
