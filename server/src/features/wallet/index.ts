import type { walletEndpoints } from '@faaji/contract/api/wallet';
import type { Handlers, Module } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { clearCardSetups, finishCardSetup, startCardSetup } from './cards.ts';
import { personal, walletOf } from './personal.ts';

export { fundKind } from './kind.ts';

const handlers: Handlers<typeof walletEndpoints> = {
  'GET /wallet': (ctx, { caller }) => walletOf(ctx, caller.id).executeTakeFirstOrThrow(),

  'GET /cards': (ctx, { caller, query }) =>
    page(
      ctx.db.selectFrom('cards').selectAll().where('userId', '=', caller.id),
      query,
      'cards.createdAt',
      'desc',
    ),

  'DELETE /cards/:id': async (ctx, { caller, params }) => {
    await ctx.db
      .deleteFrom('cards')
      .where('id', '=', params.id)
      .where('userId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound('card'));
  },

  'POST /card-setups': (ctx, { caller, body, request }) =>
    startCardSetup(ctx, caller.id, new URL(body.returnUrl), request.hostname),

  'POST /card-setups/:id/finish': (ctx, { caller, params }) => finishCardSetup(ctx, caller.id, params.id),
};

export const wallet: Module = { handlers, personal, sweeps: [clearCardSetups] };
