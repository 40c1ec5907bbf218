import type { AirtimeRule } from '@faaji/contract/api/airtime';
import type { Frequency } from '@faaji/contract/schedules';
import type { Generated, Selectable } from 'kysely';

interface RulesTable {
  id: Generated<string>;
  userId: string;
  phone: string;
  amountKobo: number;
  frequency: Frequency;
  startsAt: Date;
  status: AirtimeRule['status'];
  nextRunAt: Date | null;
  failure: string | null;
  createdAt: Date;
}

export type RuleRow = Selectable<RulesTable>;

declare module '../../platform/database.ts' {
  interface Tables {
    airtimeRules: RulesTable;
    airtimeRuns: {
      id: Generated<string>;
      ruleId: string;
      dueAt: Date;
      ranAt: Date;
      amountKobo: number;
      paymentId: string | null;
      failure: string | null;
    };
  }
}
