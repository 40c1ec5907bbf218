import { plural } from '@faaji/contract/words';
import { updateReceipts } from '../../core/checkout/personal.ts';
import { blockedBy, type PersonalData } from '../../core/identity/personal-data.ts';
import { everyRow } from '../../platform/pages.ts';
import { addressesOf } from './addresses.ts';

export const personal: PersonalData = {
  records: (ctx, userId) => ({
    foodOrders: everyRow(
      ctx.db
        .selectFrom('foodOrders')
        .select(['id', 'placedAt', 'status', 'items', 'deliveryFeeKobo', 'address', 'note', 'history'])
        .where('userId', '=', userId),
      'foodOrders.placedAt',
    ),
    addresses: addressesOf(ctx, userId).select(['address', 'usedAt']),
    favouriteStores: ctx.db
      .selectFrom('favouriteStores')
      .innerJoin('stores', 'stores.id', 'favouriteStores.storeId')
      .select(['name', 'area'])
      .where('userId', '=', userId),
  }),

  blockers: ({ db }, userId) =>
    blockedBy(
      db.selectFrom('foodOrders').where((eb) => eb.and({ userId, live: true })),
      (count) => ({
        title: `${plural(count, 'food order')} under way`,
        detail: 'Wait for the delivery.',
        link: '/orders',
      }),
    ),

  erasures: (tx, { id }) => [
    tx.db.deleteFrom('addresses').where('userId', '=', id),
    tx.db.deleteFrom('favouriteStores').where('userId', '=', id),
    tx.db.updateTable('foodOrders').set({ address: '', note: '' }).where('userId', '=', id),
    updateReceipts(tx, id, 'food').set({ terms: '{}' }),
  ],
};
