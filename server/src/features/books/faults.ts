import type { Fault } from '@faaji/contract/api/books';
import { LIMITS } from '@faaji/contract/limits';
import { formatPhone } from '@faaji/contract/phone';
import { type RawBuilder, sql } from 'kysely';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Module } from '../../core/context.ts';
import type { Database } from '../../platform/database.ts';

/** Each transfer twice: as a loss to one account and a gain to another. */
export const MOVEMENTS = sql`(
  select payment_id, created_at, from_account as account, -amount_kobo as kobo from ledger
  union all
  select payment_id, created_at, to_account, amount_kobo from ledger
) movements`;

const byCustomer = (prefix: 'wallet:' | 'points:') => sql`
  select split_part(account, ':', 2)::uuid as id, sum(kobo) as kobo
  from ${MOVEMENTS} where account ^@ ${prefix} group by account`;

const byPayment = (account: 'clearing' | 'held') => sql`
  select payment_id as id, sum(kobo) as kobo from ${MOVEMENTS} where account = ${account} group by payment_id`;

/** Each store's ledger, as far as its days have been closed. */
const byStore = sql`
  select store_id as id, sum(kobo) as kobo
  from (select store_id, max(day) + interval '24 hours' as until from store_days group by store_id) closed
  join ${MOVEMENTS} on account = 'store:' || store_id and created_at < until group by store_id`;

/** Two lists of `id` and `kobo` that must agree. */
interface Check {
  kind: Fault['kind'];
  ledger: RawBuilder<unknown>;
  recorded: RawBuilder<unknown>;
}

const checksOf = (modules: Module[]): Check[] => [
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
    recorded: sql.join(
      modules.flatMap(({ heldMoney }) => heldMoney ?? []),
      sql` union all `,
    ),
  },
  {
    kind: 'store',
    ledger: byStore,
    recorded: sql`
      select distinct on (store_id) store_id as id, closing_kobo as kobo from store_days order by store_id, day desc`,
  },
  {
    kind: 'store_days',
    ledger: byStore,
    recorded: sql`
      select store_id as id, sum(sales_kobo - refunds_kobo - points_kobo - payouts_kobo) as kobo
      from store_days group by store_id`,
  },
];

interface Mismatch extends Pick<Fault, 'ledgerKobo' | 'recordedKobo'> {
  id: string;
  phone: string | null;
  store: string | null;
}

async function mismatches(db: Database, { kind, ledger, recorded }: Check): Promise<Fault[]> {
  const { rows } = await sql<Mismatch>`
    select id, users.phone, stores.name as store,
      coalesce(summed.kobo, 0) as ledger_kobo, coalesce(recorded.kobo, 0) as recorded_kobo
    from (${ledger}) summed full join (${recorded}) recorded using (id)
    left join users using (id) left join stores using (id)
    where coalesce(summed.kobo, 0) <> coalesce(recorded.kobo, 0)
    order by id limit ${LIMITS.pageItems}`.execute(db);
  return rows.map(({ id, phone, store, ...amounts }) => ({
    kind,
    subjectId: id,
    subject: phone ? formatPhone(phone) : (store ?? referenceOf(id)),
    ...amounts,
  }));
}

export async function findFaults(db: Database, modules: Module[]): Promise<Fault[]> {
  const faults: Fault[] = [];
  for (const check of checksOf(modules)) faults.push(...(await mismatches(db, check)));
  return faults;
}
