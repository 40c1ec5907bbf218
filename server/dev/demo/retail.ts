import type { Context } from '../../src/core/context.ts';
import { demoMedia } from './media.ts';
import { demoStore } from './stores.ts';

const STORES = [
  {
    name: 'Full Basket Mart',
    area: 'Lekki',
    about: 'Groceries, fresh bread and everything for the house.',
    discountPct: 10,
    code: 'MART24',
    picture: 'supermarket',
  },
  {
    name: 'Loom and Indigo',
    area: 'Balogun',
    about: 'Adire, aso-oke and ankara by the yard.',
    discountPct: 15,
    code: 'WEAVE7',
    picture: 'aso-house',
  },
  {
    name: 'Bitterleaf Pharmacy',
    area: 'Yaba',
    about: 'Prescriptions, first aid and baby care.',
    discountPct: 5,
    code: 'CARE36',
    picture: 'kara-pharmacy',
  },
];

export async function loadRetail(ctx: Context): Promise<void> {
  for (const { picture, ...store } of STORES) {
    const imageUrl = await demoMedia(ctx, `stores/${picture}.webp`);
    await demoStore(ctx, { ...store, kind: 'retail', city: 'Lagos', imageUrl });
  }
}
