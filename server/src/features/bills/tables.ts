import type { Biller } from '@faaji/contract/api/bills';
import type { Generated, GeneratedAlways } from 'kysely';

/** What a bill's payment keeps. Its tokens are the payment's own. */
export interface Terms {
  service: Biller['service'];
  billerId: string;
  billerCode: string;
  accountNumber: string;
  customerName: string;
  planCode?: string;
}

declare module '../../platform/database.ts' {
  interface Tables {
    billers: {
      id: Generated<string>;
      code: string;
      name: string;
      area: string;
      service: Biller['service'];
      category: GeneratedAlways<Biller['category']>;
      minKobo: number;
      maxKobo: number;
      onSale: Generated<boolean>;
    };
    billerPlans: {
      id: Generated<string>;
      billerId: string;
      code: string;
      name: string;
      priceKobo: number;
      onSale: Generated<boolean>;
    };
    billAccounts: {
      id: Generated<string>;
      userId: string;
      billerId: string;
      accountNumber: string;
      customerName: string;
      checkedAt: Date;
      savedAt: Date | null;
      amountKobo: number | null;
      planCode: string | null;
    };
  }
}
