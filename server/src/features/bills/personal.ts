import { updateReceipts } from '../../core/checkout/personal.ts';
import type { PersonalData } from '../../core/identity/personal-data.ts';
import { everyRow } from '../../platform/pages.ts';

export const personal: PersonalData = {
  records: ({ db }, userId) => ({
    billAccounts: everyRow(
      db
        .selectFrom('billAccounts')
        .innerJoin('billers', 'billers.id', 'billAccounts.billerId')
        .select([
          'billAccounts.id',
          'name as biller',
          'accountNumber',
          'customerName',
          'checkedAt',
          'savedAt',
        ])
        .where('userId', '=', userId),
      'billAccounts.checkedAt',
    ),
  }),

  erasures: (tx, { id }) => [
    tx.db.deleteFrom('billAccounts').where('userId', '=', id),
    updateReceipts(tx, id, 'bill').set({ terms: '{}' }),
  ],
};
