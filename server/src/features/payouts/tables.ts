import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    payouts: {
      id: Generated<string>;
      storeId: string | null;
      /** Set in place of `storeId`, for a closed account. */
      userId: string | null;
      amountKobo: number;
      bankReference: string;
      createdAt: Date;
    };
  }
}
