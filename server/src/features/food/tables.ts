import type { Order } from '@faaji/contract/api/food';
import type { OrderStatus } from '@faaji/contract/food';
import type { Hours } from '@faaji/contract/hours';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    deliverySettings: { storeId: string; deliveryFeeKobo: number; hours: JSONColumnType<Hours> };
    menuSections: { id: Generated<string>; storeId: string; name: string; position: number };
    menuItems: {
      id: Generated<string>;
      storeId: string;
      sectionId: string;
      position: GeneratedAlways<number>;
      name: string;
      about: string;
      priceKobo: number;
      imageUrl: string | null;
      soldOut: Generated<boolean>;
      withdrawn: boolean;
    };
    foodOrders: {
      id: string;
      userId: string;
      storeId: string;
      items: JSONColumnType<Order['items']>;
      deliveryFeeKobo: number;
      address: string;
      note: string;
      status: OrderStatus;
      live: GeneratedAlways<boolean>;
      history: JSONColumnType<Order['history']>;
      placedAt: Date;
    };
    favouriteStores: { userId: string; storeId: string };
    addresses: { id: Generated<string>; userId: string; address: string; usedAt: Date };
  }
}
