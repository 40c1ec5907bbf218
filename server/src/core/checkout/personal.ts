import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import { everyRow } from '../../platform/pages.ts';
import type { Transaction } from '../context.ts';
import { blockedBy, type PersonalData } from '../identity/personal-data.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { isConfirmed } from './payments.ts';
import type { PaymentRow } from './tables.ts';

/** Changes that take what was typed, and each step's names and numbers, off a receipt. It can still be refunded. */
export const WITHOUT_DETAILS = {
  request: sql<string>`case when request is not null then jsonb_build_object('kind', kind) end`,
  title: sql<string>`case kind when 'reversal' then 'Reversal' else title end`,
  // A store's sale says here what was sold. Any other may name a person.
  subtitle: sql<string>`case when payee ^@ 'store:' then subtitle else '' end`,
  timeline: sql<string>`to_jsonb(array(
    select case when step ->> 'step' in ('debited', 'credited') then step else step || '{"detail": ""}' end
    from jsonb_array_elements(timeline) step))`,
};

/** Starts an update of someone's receipts: all of them, or those of one kind. */
export const updateReceipts = (tx: Transaction, userId: string, kind?: PaymentRow['kind']) =>
  tx.db
    .updateTable('payments')
    .where((eb) => eb.and({ userId, kind }))
    .where(isConfirmed);

/** Their own, and other people's to them. One that is being confirmed is about to be refused, and is swept later. */
const quotesNaming = (tx: Transaction, userId: string) =>
  tx.db
    .selectFrom('payments')
    .select('id')
    .where('status', '=', sql.lit('quoted'))
    .where((eb) => eb.or({ userId, payee: walletAccount(userId) }))
    .forUpdate()
    .skipLocked();

export const personal: PersonalData = {
  records: ({ db }, userId) => ({
    payments: everyRow(
      db
        .selectFrom('payments')
        .select([
          'id',
          'createdAt',
          'kind',
          'status',
          'direction',
          'title',
          'subtitle',
          'payeeName',
          'paidWith',
        ])
        .select(['amountKobo', 'feeKobo', 'totalKobo', 'points', 'lines', 'facts', 'timeline'])
        .where('userId', '=', userId)
        .where(isConfirmed),
      'payments.createdAt',
    ),
  }),

  blockers: ({ db }, userId) =>
    blockedBy(
      db
        .selectFrom('payments')
        .where('userId', '=', userId)
        .where(isConfirmed)
        // A charge that was given up on may still bring money in.
        .where((eb) => eb.or({ status: 'pending', awaiting: 'charge' })),
      (count) => ({
        title: `${plural(count, 'payment')} not yet settled`,
        detail: 'Wait for the bank or the provider to answer.',
        link: '/activity',
      }),
    ),

  erasures: (tx, { id }) => [
    tx.db.deleteFrom('payments').where('id', 'in', quotesNaming(tx, id)),
    updateReceipts(tx, id).set({
      ...WITHOUT_DETAILS,
      facts: '[]',
      tokens: [],
      paidWith: null,
      cardToken: null,
    }),
  ],
};
