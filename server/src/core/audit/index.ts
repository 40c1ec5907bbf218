import type { auditEndpoints } from '@faaji/contract/api/audit';
import { nameOrNumber } from '@faaji/contract/phone';
import { page } from '../../platform/pages.ts';
import type { Handlers, Module } from '../context.ts';

const handlers: Handlers<typeof auditEndpoints> = {
  'GET /admin/audit-log': async (ctx, { query }) => {
    const entries = ctx.db
      .selectFrom('auditLog')
      .innerJoin('users', 'users.id', 'auditLog.adminId')
      .selectAll('auditLog')
      .select(['displayName', 'phone']);
    const { items, nextCursor } = await page(entries, query, 'auditLog.createdAt', 'desc');
    return { items: items.map((entry) => ({ ...entry, admin: nameOrNumber(entry) })), nextCursor };
  },
};

export const auditLog: Module = { handlers };
