import type { LotteryEntry } from '@faaji/contract/api/lottery';
import type { Prize } from '@faaji/contract/lottery';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { LotteryDraw } from '../../ports.ts';

interface DrawsTable extends Omit<LotteryDraw, 'prizes'> {
  id: Generated<string>;
  prizes: JSONColumnType<Prize[]>;
}

export type DrawRow = Selectable<DrawsTable>;

export interface Stake {
  numbers: number[];
  prizeKobo: number;
  taxKobo: number;
}

declare module '../../platform/database.ts' {
  interface Tables {
    lotteryDraws: DrawsTable;
    lotteryEntries: Stake & {
      id: string;
      userId: string;
      drawId: string;
      paymentId: string;
      status: Generated<LotteryEntry['status']>;
    };
    ageConfirmations: { userId: string; confirmedAt: Date };
  }
}
