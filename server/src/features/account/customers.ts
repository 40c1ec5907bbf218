import type { accountEndpoints } from '@faaji/contract/api/account';
import { id } from '@faaji/contract/api/fields';
import { parsePhone } from '@faaji/contract/phone';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../core/context.ts';
import { cappedUntil } from '../../core/identity/restrictions.ts';
import { page } from '../../platform/pages.ts';
import { mentions } from '../../platform/search.ts';

type Query = z.output<(typeof accountEndpoints)['GET /admin/customers']['query']>;

const ONLY = {
  frozen: sql<SqlBool>`frozen_by is not null`,
  owed: sql<SqlBool>`closed_at is not null and balance_kobo > 0`,
};

function matching(search: string) {
  if (id.safeParse(search).success) return sql<SqlBool>`users.id = ${search}`;
  const phone = parsePhone(search).value;
  if (phone) return sql<SqlBool>`phone = ${phone}`;
  return /^\+?[\d\s-]+$/.test(search)
    ? mentions(sql`phone`, search.replace(/^0/, ''))
    : mentions(sql`display_name`, search);
}

export async function listCustomers(ctx: Context, { search, only, ...paging }: Query) {
  const all = ctx.db
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.userId', 'users.id')
    .select(['id', 'phone', 'displayName', 'balanceKobo', 'points', 'createdAt', 'closedAt'])
    .select(['frozenByCustomer', 'frozenByAdmin', 'pinLockedUntil', 'pinResetAt'])
    .select(sql<number>`(select count(*) from sessions where user_id = users.id)`.as('devices'));
  const found = search ? all.where(matching(search)) : all;
  const { items, nextCursor } = await page(
    only ? found.where(ONLY[only]) : found,
    paging,
    'users.createdAt',
    'desc',
  );
  return { items: items.map((user) => ({ ...user, cappedUntil: cappedUntil(ctx, user) })), nextCursor };
}
