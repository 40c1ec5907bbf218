import { Readable } from 'node:stream';
import type { accountEndpoints } from '@faaji/contract/api/account';
import { EXPORT_FILE_NAME } from '@faaji/contract/words';
import type { Handlers, Module } from '../../core/context.ts';
import { checkPin } from '../../core/identity/pins.ts';
import { accessTopic, endOtherSessions } from '../../core/identity/sessions.ts';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { countCall } from '../../platform/rates.ts';
import { transact } from '../../platform/scope.ts';
import { blockersOf, closeAccount } from './close.ts';
import { listCustomers } from './customers.ts';
import { exportData } from './export.ts';
import { liftOwnFreeze, setAdminFreeze, setOwnFreeze } from './freeze.ts';

const handlers: Handlers<typeof accountEndpoints> = {
  'GET /me/devices': (ctx, { caller, query }) => {
    const devices = ctx.db
      .selectFrom('sessions')
      .select(['id', 'device as name', 'createdAt', 'refreshedAt'])
      .select((eb) => eb('id', '=', caller.sessionId).$castTo<boolean>().as('current'))
      .where('userId', '=', caller.id);
    return page(devices, query, 'sessions.createdAt', 'desc');
  },

  'DELETE /me/devices': (ctx, { caller }) => endOtherSessions(ctx, caller),

  'DELETE /me/devices/:id': async (ctx, { caller, params }) => {
    await ctx.db
      .deleteFrom('sessions')
      .where((eb) => eb.and({ id: params.id, userId: caller.id }))
      .returning('id')
      .executeTakeFirstOrThrow(notFound('device'));
    ctx.wake(accessTopic(caller.id));
  },

  'POST /me/freeze': (ctx, { caller }) => setOwnFreeze(ctx, caller.id, true),

  'POST /me/unfreeze': (ctx, { caller, body }) => liftOwnFreeze(ctx, caller, body),

  'GET /me/export': async (ctx, { caller, reply }) => {
    await countCall(ctx, 'dataExports', caller.id);
    reply.header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`);
    return Readable.from(exportData(ctx, caller.id), { objectMode: false });
  },

  'GET /me/blockers': async (ctx, { caller }) => ({ blockers: await blockersOf(ctx, caller.id) }),

  'POST /me/close': async (ctx, { caller, body }) => {
    await checkPin(ctx, caller.id, body.pin);
    await transact(ctx, (tx) => closeAccount(tx, caller));
  },

  'GET /admin/customers': (ctx, { query }) => listCustomers(ctx, query),

  'PUT /admin/customers/:id/freeze': (ctx, call) =>
    transact(ctx, (tx) => setAdminFreeze(tx, call.params.id, call)),
};

export const account: Module = { handlers };
