import { randomInt } from 'node:crypto';
import { pointsFor } from '@faaji/contract/money';
import { addMs, DAY_MS, HOUR_MS, inLagos, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { PaymentRow } from '../../../src/core/checkout/tables.ts';
import type { Transaction } from '../../../src/core/context.ts';
import { storeAccount } from '../../../src/core/ledger/accounts.ts';
import { demoId } from '../stores.ts';

const NAMES = ['Adaeze', 'Bayo', 'Efe', 'Folake', 'Halima', 'Ifeanyi', 'Sani', 'Yemisi'].flatMap((first) =>
  ['Akinlade', 'Bassey', 'Danjo', 'Okonkwo', 'Udofia'].map((last) => `${first} ${last}`),
);
const REGULARS = NAMES.map((displayName, index) => ({
  id: demoId(displayName),
  displayName,
  phone: `+234807000${1000 + index}`,
}));

export const REGULAR_IDS = REGULARS.map(({ id }) => id);

export const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

/** Trade from Monday to Sunday, against the best day's. */
export const demandOn = (day: Date): number =>
  [0.35, 0.4, 0.55, 0.5, 0.8, 1, 0.9][inLagos(day).weekday - 1] ?? 1;

/** Says whether they are new. */
export async function addRegulars(tx: Transaction): Promise<boolean> {
  const createdAt = addMs(tx.clock.now(), -30 * DAY_MS);
  const added = await tx.db
    .insertInto('users')
    .values(REGULARS.map((user) => ({ ...user, createdAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id as userId')
    .execute();
  if (added.length === 0) return false;
  await tx.db
    .insertInto('wallets')
    .values(added.map((user) => ({ ...user, updatedAt: createdAt })))
    .execute();
  return added.length === REGULARS.length;
}

/** The times, from late morning to night, at which regulars would have paid a store since they last did. */
export async function missedSales(tx: Transaction, storeId: string, onBestDay: number): Promise<Date[]> {
  const now = tx.clock.now();
  const { lastAt } = await tx.db
    .selectFrom('payments')
    .select((eb) => eb.fn.max<Date | null>('createdAt').as('lastAt'))
    .where('payee', '=', storeAccount(storeId))
    .where('userId', 'in', REGULAR_IDS)
    .executeTakeFirstOrThrow();
  return DAYS_AGO.map((days) => addMs(startOfLagosDay(now), 11 * HOUR_MS - days * DAY_MS))
    .flatMap((opening) => {
      const length = Math.floor(onBestDay * demandOn(opening));
      return Array.from({ length }, (_, index) =>
        addMs(opening, Math.floor((index * 11 * HOUR_MS) / length)),
      );
    })
    .filter((time) => time < now && (!lastAt || time > lastAt));
}

/** A payment's id, and a regular to make it. */
export const purchaseAt = (createdAt: Date) => ({
  id: uuid({ msecs: createdAt.getTime() }),
  userId: REGULAR_IDS[randomInt(REGULAR_IDS.length)] ?? '',
  createdAt,
});

type Sale = Pick<
  PaymentRow,
  'id' | 'userId' | 'createdAt' | 'request' | 'terms' | 'title' | 'subtitle' | 'lines'
>;

/** Stores card payments as the checkout would have, and moves their money with the ledger's own functions. */
export async function paidByCard(tx: Transaction, storeId: string, sales: Sale[]): Promise<void> {
  const rows = sales.map((sale) => {
    const kobo = sale.lines.reduce((sum, line) => sum + line.amountKobo, 0);
    const payable = addMs(startOfLagosDay(sale.createdAt), DAY_MS);
    return { ...sale, buyer: sale.userId, at: sale.createdAt, kobo, points: pointsFor(kobo), payable };
  });
  await sql`
    with paid as (
      insert into payments (
        id, user_id, kind, status, direction, request, terms, title, subtitle, lines, amount_kobo, points,
        payee, payee_name, paid_with, created_at, expires_at, payable_at)
      select
        id, buyer, request ->> 'kind', 'success', 'out', request, terms, title, subtitle, lines, kobo, points,
        ${storeAccount(storeId)}, (select name from stores where id = ${storeId}), 'Card', at, at, payable
      from jsonb_to_recordset(${JSON.stringify(rows)}) as sales (
        id uuid, buyer uuid, request jsonb, terms jsonb, title text, subtitle text, lines jsonb,
        kobo bigint, points bigint, at timestamptz, payable timestamptz)
      returning *)
    select
      move_money(id, 'intake', 'cards', 'clearing', amount_kobo, created_at),
      settle_sale(id, user_id, 'clearing', payee, amount_kobo, 0, points, created_at)
    from paid`.execute(tx.db);
}
