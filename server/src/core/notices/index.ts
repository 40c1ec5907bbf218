import type { noticeEndpoints } from '@faaji/contract/api/notices';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import type { Handlers, Module } from '../context.ts';
import { keepDeviceToken } from './device-tokens.ts';
import { noticesAfter } from './notices.ts';
import { personal } from './personal.ts';
import { followNotices } from './streams.ts';
import { clearTexts, sendTexts } from './texts.ts';

const handlers: Handlers<typeof noticeEndpoints> = {
  'GET /notices': (ctx, { caller, query }) =>
    page(noticesAfter(ctx, caller.id, query.after), query, 'notices.position', 'desc'),

  'POST /notices/read': async (ctx, { caller }) => {
    await ctx.db
      .updateTable('notices')
      .set({ read: true })
      .where('userId', '=', caller.id)
      .where('read', '=', false)
      .execute();
  },

  'PUT /me/device-token': (ctx, { caller, body }) => transact(ctx, (tx) => keepDeviceToken(tx, caller, body)),

  'GET /stream': (ctx, { caller, request }) => followNotices(ctx, caller, request.headers['last-event-id']),
};

export const notices: Module = { handlers, personal, sweeps: [sendTexts, clearTexts] };
