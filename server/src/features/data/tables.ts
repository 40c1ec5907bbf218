import type { Network } from '@faaji/contract/networks';
import type { Generated } from 'kysely';

declare module '../../platform/database.ts' {
  interface Tables {
    dataPlans: {
      id: Generated<string>;
      network: Network;
      code: string;
      name: string;
      priceKobo: number;
      onSale: Generated<boolean>;
    };
  }
}
