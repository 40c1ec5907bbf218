import { DELIVERY_CITY } from '@faaji/contract/food';
import { naira } from '@faaji/contract/money';
import pMap from 'p-map';
import type { Context } from '../../src/core/context.ts';
import { addItem, menuOf, updateItem } from '../../src/features/food/menu.ts';
import { setDelivery } from '../../src/features/food/restaurants.ts';
import { transact } from '../../src/platform/scope.ts';
import { type DemoRestaurant, RESTAURANTS } from './food-stores.ts';
import { demoMedia } from './media.ts';
import { demoStore } from './stores.ts';

async function loadRestaurant(ctx: Context, { picture, store, deliveryNaira, hours, menu }: DemoRestaurant) {
  const cover = await demoMedia(ctx, `stores/${picture}.webp`);
  const storeId = await demoStore(ctx, {
    ...store,
    kind: 'restaurant',
    city: DELIVERY_CITY,
    imageUrl: cover,
  });
  const items = await pMap(
    Object.entries(menu).flatMap(([section, dishes]) => dishes.map((dish) => ({ section, dish }))),
    async ({ section, dish: [photo, name, priceNaira, about, state] }) => ({
      section,
      name,
      about,
      priceKobo: naira(priceNaira),
      imageUrl: await demoMedia(ctx, `dishes/${photo}.webp`),
      withdrawn: false,
      soldOut: state === 'sold out',
    }),
  );

  // Once there is a menu, it is the owner's.
  if ((await menuOf(ctx, storeId)).length > 0) return;
  await transact(ctx, async (tx) => {
    await setDelivery(tx, storeId, { deliveryFeeKobo: naira(deliveryNaira), hours });
    for (const { soldOut, ...draft } of items) {
      const { id } = await addItem(tx, storeId, draft);
      if (soldOut) await updateItem(tx, { storeId, id }, { soldOut });
    }
  });
}

export async function loadFood(ctx: Context): Promise<void> {
  for (const restaurant of RESTAURANTS) await loadRestaurant(ctx, restaurant);
}
