import type { Store } from '@faaji/contract/api/stores';
import { sql } from 'kysely';
import type { Transaction } from '../../core/context.ts';
import { newStoreCode } from '../../core/stores/codes.ts';
import { findStore, fullName } from '../../core/stores/stores.ts';
import { Refusal } from '../../platform/errors.ts';

/** Says whether the store is new; it is not when a request is repeated. */
export async function addStore(
  tx: Transaction,
  store: Pick<Store, 'id' | 'kind' | 'name' | 'city' | 'area'>,
): Promise<boolean> {
  // Customers choose from a list of cities, where `lagos` must not stand beside `Lagos`.
  const city = sql<string>`coalesce(
    (select city from stores where lower(city) = lower(${store.city}) limit 1), initcap(${store.city}))`;
  const added = await tx.db
    .insertInto('stores')
    .values({ ...store, city, code: store.kind === 'retail' ? newStoreCode() : null })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) return true;
  const repeated = await tx.db
    .selectFrom('stores')
    .select('id')
    .where('id', '=', store.id)
    .executeTakeFirst();
  // Otherwise another store has the code that was drawn.
  return repeated ? false : addStore(tx, store);
}

export async function saveProfile(
  tx: Transaction,
  storeId: string,
  profile: Pick<Store, 'name' | 'about' | 'imageUrl' | 'discountPct'>,
) {
  const store = { ...(await findStore(tx, storeId)), ...profile };
  if (store.discountPct > 0 && store.kind !== 'retail')
    throw new Refusal('invalid_request', 'Only a retail store has a discount.');
  await tx.db.updateTable('stores').set(profile).where('id', '=', storeId).execute();
  // Tickets for coming movies must name the place as its sign now does.
  await tx.db
    .updateTable('shows')
    .set({ venue: fullName(store) })
    .where((eb) => eb.and({ storeId, kind: 'movie' }))
    .where('endsAt', '>', tx.clock.now())
    .where('venue', '<>', fullName(store))
    .execute();
  return store;
}
