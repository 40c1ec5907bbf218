import type { storeEndpoints } from '@faaji/contract/api/stores';
import { notFound } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import type { Context, Handlers, Module } from '../context.ts';
import { storeAccount } from '../ledger/accounts.ts';
import { follow } from '../notices/streams.ts';
import { closeStoreDays } from './days.ts';
import { personal } from './personal.ts';

const tradingStores = (ctx: Context) =>
  ctx.db.selectFrom('stores').selectAll().where('suspended', '=', false);

const handlers: Handlers<typeof storeEndpoints> = {
  'GET /stores': (ctx, { query: { kind, city, ...paging } }) =>
    page(
      tradingStores(ctx).where((eb) => eb.and({ kind, city })),
      paging,
      'stores.name',
      'asc',
    ),

  'GET /stores/:storeId': (ctx, { params }) =>
    tradingStores(ctx).where('id', '=', params.storeId).executeTakeFirstOrThrow(notFound('store')),

  'GET /stores/:storeId/stream': (ctx, { caller, params }) =>
    follow(ctx, caller, storeAccount(params.storeId)),
};

export const stores: Module = { handlers, personal, sweeps: [closeStoreDays] };
