import type { PersonalData } from '../../core/identity/personal-data.ts';
import { eraseLines } from '../../core/lines/personal.ts';
import { everyRow } from '../../platform/pages.ts';

export const personal: PersonalData = {
  records: ({ db }, userId) => ({
    airtimeNumbers: everyRow(
      db
        .selectFrom('airtimeNumbers')
        .select(['id', 'phone', 'network', 'usedAt'])
        .where('userId', '=', userId),
      'airtimeNumbers.usedAt',
    ),
    autoRecharges: db
      .selectFrom('airtimeRules')
      .select(['phone', 'amountKobo', 'frequency', 'startsAt', 'status', 'nextRunAt', 'createdAt'])
      .where('userId', '=', userId),
    autoRechargeRuns: everyRow(
      db
        .selectFrom('airtimeRuns')
        .innerJoin('airtimeRules', 'airtimeRules.id', 'airtimeRuns.ruleId')
        .select([
          'airtimeRuns.id',
          'phone',
          'ranAt',
          'airtimeRuns.amountKobo',
          'paymentId',
          'airtimeRuns.failure',
        ])
        .where('userId', '=', userId),
      'airtimeRuns.dueAt',
    ),
  }),

  erasures: (tx, { id }) => [
    // Rules and their runs go with their numbers.
    tx.db.deleteFrom('airtimeNumbers').where('userId', '=', id),
    eraseLines(tx, id, 'airtime'),
  ],
};
