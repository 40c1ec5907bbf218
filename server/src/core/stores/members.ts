import type { StoreRole } from '@faaji/contract/api/stores';
import { anyOf, batched } from '../../platform/batches.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Context } from '../context.ts';

const findPlaces = batched(
  (ctx, userIds) => ctx.db.selectFrom('storeMembers').selectAll().where('userId', '=', anyOf(userIds)),
  (place, userId) => place.userId === userId,
);

export async function requireMember(
  ctx: Context,
  userId: string,
  storeId: string,
  needed: StoreRole,
): Promise<void> {
  const role = (await findPlaces(ctx, userId)).find((place) => place.storeId === storeId)?.role;
  if (!role) throw new Refusal('forbidden', 'You are not on this store’s staff.');
  if (needed === 'owner' && role !== 'owner')
    throw new Refusal('forbidden', 'Only the store’s owner can do that.');
}

export async function setMember(
  ctx: Context,
  userId: string,
  storeId: string,
  role: StoreRole,
): Promise<void> {
  await ctx.db
    .insertInto('storeMembers')
    .values({ userId, storeId, role })
    .onConflict((conflict) => conflict.columns(['userId', 'storeId']).doUpdateSet({ role }))
    .execute();
}
