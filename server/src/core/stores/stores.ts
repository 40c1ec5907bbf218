import { sql } from 'kysely';
import { notFound } from '../../platform/errors.ts';
import { mentions } from '../../platform/search.ts';
import type { Context } from '../context.ts';

/** Suspended or not. */
export const findStore = (ctx: Context, id: string) =>
  ctx.db.selectFrom('stores').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound('store'));

export function searchStores(ctx: Context, search?: string) {
  const all = ctx.db.selectFrom('stores').selectAll('stores');
  return search ? all.where(mentions(sql`name || '/' || area || '/' || city`, search)) : all;
}

/** `Atupa Cinema, Lekki` */
export const fullName = ({ name, area }: { name: string; area: string }): string => `${name}, ${area}`;
