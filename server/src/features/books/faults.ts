import type { Fault } from '@faaji/contract/api/books';
import { LIMITS } from '@faaji/contract/limits';
import { formatPhone } from '@faaji/contract/phone';
import { type RawBuilder, sql } from 'kysely';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Database } from '../../platform/database.ts';

/** Each transfer twice: as a loss to one account and a gain to another. */
export const MOVEMENTS = sql`(
  select payment_id, from_account as account, -amount_kobo as kobo from ledger
  union all
  select payment_id, to_account, amount_kobo from ledger
) movements`;

const byCustomer = (prefix: 'wallet:' | 'points:') => sql`
  select split_part(account, ':', 2)::uuid as id, sum(kobo) as kobo
  from ${MOVEMENTS} where account ^@ ${prefix} group by account`;

const byPayment = (account: 'clearing' | 'held') => sql`
  select payment_id as id, sum(kobo) as kobo from ${MOVEMENTS} where account = ${account} group by payment_id`;

/** Two lists of `id` and `kobo` that must agree. */
interface Check {
  kind: Fault['kind'];
  ledger: RawBuilder<unknown>;
  recorded: RawBuilder<unknown>;
}

const CHECKS: Check[] = [
  {
    kind: 'wallet',
    ledger: byCustomer('wallet:'),
    recorded: sql`select user_id as id, balance_kobo as kobo from wallets`,
  },
  {
    kind: 'points',
    ledger: byCustomer('points:'),
    recorded: sql`select user_id as id, points * point_kobo() as kobo from wallets`,
  },
  {
    kind: 'clearing',
    ledger: byPayment('clearing'),
    recorded: sql`select id, total_kobo as kobo from payments where status = 'pending' and awaiting = 'vend'`,
  },
  {
    kind: 'held',
    ledger: byPayment('held'),
    recorded: sql`select id, amount_kobo as kobo from transfers where status = 'held'`,
  },
];

async function mismatches(db: Database, { kind, ledger, recorded }: Check): Promise<Fault[]> {
  const { rows } = await sql<{ id: string; phone: string | null; ledgerKobo: number; recordedKobo: number }>`
    select id, users.phone, coalesce(summed.kobo, 0) as ledger_kobo, coalesce(recorded.kobo, 0) as recorded_kobo
    from (${ledger}) summed full join (${recorded}) recorded using (id) left join users using (id)
    where coalesce(summed.kobo, 0) <> coalesce(recorded.kobo, 0)
    order by id limit ${LIMITS.pageItems}`.execute(db);
  return rows.map(({ id, phone, ...amounts }) => ({
    kind,
    subjectId: id,
    subject: phone ? formatPhone(phone) : referenceOf(id),
    ...amounts,
  }));
}

export async function findFaults(db: Database): Promise<Fault[]> {
  const faults: Fault[] = [];
  for (const check of CHECKS) faults.push(...(await mismatches(db, check)));
  return faults;
}
