import type { storeConsoleEndpoints } from '@faaji/contract/api/stores';
import { maskPhone } from '@faaji/contract/phone';
import { audit } from '../../core/audit/audit.ts';
import { withoutReason } from '../../core/audit/reason.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { findStore, fullName, searchStores } from '../../core/stores/stores.ts';
import { page } from '../../platform/pages.ts';
import { countCall } from '../../platform/rates.ts';
import { transact } from '../../platform/scope.ts';
import { addStore, saveProfile } from './editing.ts';
import { changeStaff, claimInvitations, handOver, staffOf } from './staff.ts';

const handlers: Handlers<typeof storeConsoleEndpoints> = {
  'GET /stores/:storeId/profile': (ctx, { params }) => findStore(ctx, params.storeId),

  'PUT /stores/:storeId/profile': (ctx, { params, body }) =>
    transact(ctx, (tx) => saveProfile(tx, params.storeId, body)),

  'GET /stores/:storeId/staff': async (ctx, { params }) => ({
    items: await staffOf(ctx, params.storeId),
    nextCursor: null,
  }),

  'PUT /stores/:storeId/staff': async (ctx, { caller, params, body }) => {
    // The list then shows the number's name.
    await countCall(ctx, 'recipientLookUps', caller.id);
    await transact(ctx, (tx) => changeStaff(tx, { ...params, ...body, byId: caller.id }));
  },

  'POST /stores/:storeId/staff/remove': (ctx, { caller, params, body }) =>
    transact(ctx, (tx) => changeStaff(tx, { ...params, ...body, byId: caller.id })),

  'GET /admin/stores': (ctx, { query }) => page(searchStores(ctx, query.search), query, 'stores.name', 'asc'),

  'GET /admin/stores/:storeId': async (ctx, { params }) => ({
    ...(await findStore(ctx, params.storeId)),
    staff: await staffOf(ctx, params.storeId),
  }),

  'POST /admin/stores': (ctx, call) =>
    transact(ctx, async (tx) => {
      const { ownerPhone: phone, ...store } = withoutReason(call.body);
      if (await addStore(tx, store)) {
        await handOver(tx, { storeId: store.id, phone, byId: call.caller.id });
        await audit(tx, call, 'Added a store', `${fullName(store)}, owned by ${maskPhone(phone)}`);
      }
      return findStore(tx, store.id);
    }),

  'PUT /admin/stores/:storeId/owner': (ctx, call) =>
    transact(ctx, async (tx) => {
      const { phone } = call.body;
      const store = await findStore(tx, call.params.storeId);
      await handOver(tx, { storeId: store.id, phone, byId: call.caller.id });
      await audit(tx, call, 'Changed a store’s owner', `${fullName(store)}, to ${maskPhone(phone)}`);
    }),

  'PUT /admin/stores/:storeId/suspension': (ctx, call) =>
    transact(ctx, async (tx) => {
      const { suspended } = call.body;
      const store = await findStore(tx, call.params.storeId);
      if (store.suspended === suspended) return;
      await tx.db.updateTable('stores').set({ suspended }).where('id', '=', store.id).execute();
      await audit(tx, call, suspended ? 'Suspended a store' : 'Restored a store', fullName(store));
      tx.wake(storeAccount(store.id));
    }),
};

export const storeConsole: Module = { handlers, onSignUp: claimInvitations };
