import { plural } from '@faaji/contract/words';
import { type SelectQueryBuilder, sql, type UpdateObject } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import { updateReceipts, WITHOUT_DETAILS } from '../../core/checkout/personal.ts';
import type { Transaction } from '../../core/context.ts';
import { blockedBy, type PersonalData } from '../../core/identity/personal-data.ts';
import type { Tables } from '../../platform/database.ts';
import { heldTransfers } from './held.ts';
import type { Terms } from './tables.ts';

const NOBODY = 'a closed account';

const termsWith = (changes: Partial<Terms>) => sql<string>`terms || ${JSON.stringify(changes)}`;

/** The other side of a transfer keeps its receipt and any reversal of it, but no longer sees who it was with. */
function unname(
  { db }: Transaction,
  ids: SelectQueryBuilder<Tables, 'transfers', { id: string | null }>,
  changes: UpdateObject<Tables, 'payments'>,
) {
  const receipts = db.selectFrom('payments').select(['id', 'userId']).where('id', 'in', ids).as('receipts');
  return [
    db
      .updateTable('payments')
      .set({ ...WITHOUT_DETAILS, ...changes })
      .where('id', 'in', ids),
    db
      .updateTable('payments')
      .from(receipts)
      .set(WITHOUT_DETAILS)
      .whereRef('payments.userId', '=', 'receipts.userId')
      .whereRef('causeId', '=', 'receipts.id')
      .where('kind', '=', 'reversal')
      .where(isConfirmed),
    db
      .deleteFrom('notices')
      .using(receipts)
      .whereRef('notices.userId', '=', 'receipts.userId')
      .where('link', '=', sql<string>`'/payments/' || receipts.id`),
  ];
}

export const personal: PersonalData = {
  blockers: ({ db }, userId) =>
    blockedBy(heldTransfers(db).clearSelect().where('senderId', '=', userId), (count) => ({
      title: `${plural(count, 'transfer')} not yet claimed`,
      detail: 'Take the money back, or wait until it is claimed.',
      link: '/send',
    })),

  erasures(tx, { id, phone }) {
    const transfers = tx.db.selectFrom('transfers');
    return [
      updateReceipts(tx, id, 'send').set({
        title: 'Money sent',
        payeeName: 'someone',
        terms: termsWith({ phone: '', senderName: NOBODY, note: null }),
      }),
      ...unname(tx, transfers.select('entryId as id').where('senderId', '=', id), {
        title: `From ${NOBODY}`,
        facts: sql`jsonb_path_query_array(facts, '$[*] ? (@.label != "Note")')`,
      }),
      ...unname(tx, transfers.select('id').where('phone', '=', phone), {
        title: `To ${NOBODY}`,
        payeeName: NOBODY,
        terms: termsWith({ phone: '' }),
      }),
      tx.db
        .updateTable('transfers')
        .set({ phone: '' })
        .where((eb) => eb.or({ senderId: id, phone })),
    ];
  },
};
