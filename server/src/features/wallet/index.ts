import type { walletEndpoints } from '@faaji/contract/api/wallet';
import type { Handlers, Module } from '../../core/context.ts';
import { anyOf, batched } from '../../platform/batches.ts';
import { first } from '../../platform/built-once.ts';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { clearCardSetups, finishCardSetup, startCardSetup } from './cards.ts';
import { personal } from './personal.ts';

export { fundKind } from './kind.ts';

const findWallets = batched(
  (ctx, userIds) => ctx.db.selectFrom('wallets').selectAll().where('userId', '=', anyOf(userIds)),
  (row, userId) => row.userId === userId,
);

const handlers: Handlers<typeof walletEndpoints> = {
  'GET /wallet': async (ctx, { caller }) => first(await findWallets(ctx, caller.id)),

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
