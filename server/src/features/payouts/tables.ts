import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    payouts: {
      id: Generated<string>;
      storeId: string;
      amountKobo: number;
      bankReference: string;
      createdAt: Date;
    };
  }
}
