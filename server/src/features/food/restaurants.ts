import type { Delivery } from '@faaji/contract/api/food';
import { DELIVERY_CITY } from '@faaji/contract/food';
import { ALL_DAY, everyDay, type Hours } from '@faaji/contract/hours';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { mentions } from '../../platform/search.ts';

const ALWAYS_OPEN = JSON.stringify(everyDay(ALL_DAY));

/** Until its owner says otherwise, a restaurant is always open and delivers for nothing. */
const restaurants = (ctx: Context) =>
  ctx.db
    .selectFrom('stores')
    .leftJoin('deliverySettings', 'deliverySettings.storeId', 'stores.id')
    .selectAll('stores')
    .select([
      sql<number>`coalesce(delivery_fee_kobo, 0)`.as('deliveryFeeKobo'),
      sql<Hours>`coalesce(hours, ${ALWAYS_OPEN})`.as('hours'),
    ])
    .where('kind', '=', 'restaurant');

export const findRestaurant = (ctx: Context, id: string) =>
  restaurants(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound('restaurant'));

const favouritesOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('favouriteStores').select('storeId').where('userId', '=', userId);

const seenBy = (ctx: Context, userId: string) =>
  restaurants(ctx)
    .select((eb) => eb('id', 'in', favouritesOf(ctx, userId)).$castTo<boolean>().as('favourite'))
    .where('suspended', '=', false);

export const findTrading = (ctx: Context, userId: string, id: string) =>
  seenBy(ctx, userId).where('id', '=', id).executeTakeFirstOrThrow(notFound('restaurant'));

export function listRestaurants(
  ctx: Context,
  userId: string,
  { search = '', favourites = false }: { search?: string; favourites?: boolean },
) {
  const selling = ctx.db
    .selectFrom('menuItems')
    .select('storeId')
    .where('withdrawn', '=', false)
    .where(mentions(sql.ref('menuItems.name'), search));
  const named = mentions(sql`name || '/' || area || '/' || about`, search);
  return seenBy(ctx, userId)
    .where('city', 'ilike', DELIVERY_CITY)
    .$if(favourites, (query) => query.where('id', 'in', favouritesOf(ctx, userId)))
    .$if(search !== '', (query) => query.where((eb) => eb.or([named, eb('id', 'in', selling)])));
}

export async function setFavourite(
  ctx: Context,
  userId: string,
  storeId: string,
  favourite: boolean,
): Promise<void> {
  await findRestaurant(ctx, storeId);
  const pair = { userId, storeId };
  const change = favourite
    ? ctx.db
        .insertInto('favouriteStores')
        .values(pair)
        .onConflict((conflict) => conflict.doNothing())
    : ctx.db.deleteFrom('favouriteStores').where((eb) => eb.and(pair));
  await change.execute();
}

export async function setDelivery(ctx: Context, storeId: string, delivery: Delivery): Promise<void> {
  await findRestaurant(ctx, storeId);
  const settings = { deliveryFeeKobo: delivery.deliveryFeeKobo, hours: JSON.stringify(delivery.hours) };
  await ctx.db
    .insertInto('deliverySettings')
    .values({ storeId, ...settings })
    .onConflict((conflict) => conflict.column('storeId').doUpdateSet(settings))
    .execute();
}
