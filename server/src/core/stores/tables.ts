import type { StoreKind, StoreRole } from '@faaji/contract/api/stores';
import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    stores: {
      id: Generated<string>;
      kind: StoreKind;
      name: string;
      city: string;
      area: string;
      about: Generated<string>;
      imageUrl: string | null;
      discountPct: Generated<number>;
      code: string | null;
      suspended: Generated<boolean>;
    };
    storeDays: {
      storeId: string;
      /** Its first instant in Lagos. */
      day: Date;
      orders: number;
      refunds: number;
      salesKobo: number;
      refundsKobo: number;
      pointsKobo: number;
      payoutsKobo: number;
      closingKobo: number;
    };
    storeMembers: { userId: string; storeId: string; role: StoreRole };
  }
}
