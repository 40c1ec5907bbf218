import type { ColumnType } from 'kysely';
import type { Account } from './accounts.ts';

/** Only the ledger's SQL functions write these. */
type ReadOnly<Value> = ColumnType<Value, never, never>;

declare module '../../platform/database.ts' {
  interface Tables {
    wallets: { userId: string; balanceKobo: ReadOnly<number>; points: ReadOnly<number>; updatedAt: Date };
    ledger: {
      paymentId: ReadOnly<string>;
      step: ReadOnly<string>;
      fromAccount: ReadOnly<Account>;
      toAccount: ReadOnly<Account>;
      amountKobo: ReadOnly<number>;
      createdAt: ReadOnly<Date>;
    };
  }
}
