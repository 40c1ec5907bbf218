import type { foodEndpoints } from '@faaji/contract/api/food';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { addressesOf, forgetAddress } from './addresses.ts';
import { addItem, arrangeSections, editItem, menuOf, updateItem } from './menu.ts';
import { findOrder, listOrders } from './orders.ts';
import { personal } from './personal.ts';
import { cancelAsCustomer, cancelAsStore, cancelUnaccepted, moveOrder } from './progress.ts';
import { findRestaurant, findTrading, listRestaurants, setDelivery, setFavourite } from './restaurants.ts';

export { foodKind } from './kind.ts';

const handlers: Handlers<typeof foodEndpoints> = {
  'GET /restaurants': (ctx, { caller, query }) =>
    page(listRestaurants(ctx, caller.id, query), query, 'stores.name', 'asc'),

  'GET /restaurants/:id': async (ctx, { caller, params }) => ({
    ...(await findTrading(ctx, caller.id, params.id)),
    sections: await menuOf(ctx, params.id, { withdrawn: false }),
  }),

  'PUT /restaurants/:id/favourite': (ctx, { caller, params, body }) =>
    setFavourite(ctx, caller.id, params.id, body.favourite),

  'GET /addresses': (ctx, { caller, query }) =>
    page(addressesOf(ctx, caller.id).select('address'), query, 'addresses.usedAt', 'desc'),

  'DELETE /addresses/:id': (ctx, { caller, params }) => forgetAddress(ctx, caller.id, params.id),

  'GET /orders': (ctx, { caller, query }) => listOrders(ctx, { userId: caller.id }, query),

  'GET /orders/:id': (ctx, { caller, params }) => findOrder(ctx, { userId: caller.id }, params.id),

  'POST /orders/:id/cancel': (ctx, { caller, params }) =>
    transact(ctx, (tx) => cancelAsCustomer(tx, caller.id, params.id)),

  'GET /stores/:storeId/food-orders': (ctx, { params, query }) => listOrders(ctx, params, query),

  'PUT /stores/:storeId/food-orders/:id/status': (ctx, { params, body }) =>
    transact(ctx, (tx) => moveOrder(tx, params.storeId, params.id, body.status)),

  'POST /stores/:storeId/food-orders/:id/cancel': (ctx, { params, body }) =>
    transact(ctx, (tx) => cancelAsStore(tx, params.storeId, params.id, body.reason)),

  'GET /stores/:storeId/menu': async (ctx, { params }) => ({ sections: await menuOf(ctx, params.storeId) }),

  'PUT /stores/:storeId/menu/sections': (ctx, { params, body }) =>
    transact(ctx, (tx) => arrangeSections(tx, params.storeId, body.sections)),

  'POST /stores/:storeId/menu/items': (ctx, { params, body }) =>
    transact(ctx, (tx) => addItem(tx, params.storeId, body)),

  'PUT /stores/:storeId/menu/items/:id': (ctx, { params, body }) =>
    transact(ctx, (tx) => editItem(tx, params, body)),

  'PUT /stores/:storeId/menu/items/:id/sold-out': async (ctx, { params, body }) => {
    await updateItem(ctx, params, body);
  },

  'GET /stores/:storeId/delivery': (ctx, { params }) => findRestaurant(ctx, params.storeId),

  'PUT /stores/:storeId/delivery': (ctx, { params, body }) => setDelivery(ctx, params.storeId, body),
};

export const food: Module = { handlers, personal, sweeps: [cancelUnaccepted] };
