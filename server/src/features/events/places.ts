import { SECOND_MS } from '@faaji/contract/time';
import { type Expression, sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { type Blanks, builtOnce } from '../../platform/built-once.ts';
import { Refusal } from '../../platform/errors.ts';
import { refusalOf } from '../../platform/scope.ts';
import type { Sweep } from '../../platform/sweeps.ts';

/**
 * How many places a row of `tiers` has free. They go lowest first, so all above the highest one taken are
 * free, and only the few that came back below it need counting.
 */
export const remaining = sql<number>`(
  select tiers.capacity - highest.number + (
    select count(*) from places
    where tier_id = tiers.id and payment_id is null and places.number between 1 and highest.number)
  from (
    select coalesce(max(number), 0) as number from places
    where tier_id = tiers.id and payment_id is not null) highest)`;

export const reserved = sql<number>`(
  select count(*) from places where tier_id = tiers.id and reserved_until is not null)`;

interface Order {
  tierId: string;
  quantity: number;
}

// The limit is a subquery so that PostgreSQL keeps one plan for every quantity.
const takingLowest = (locked: Expression<unknown>) =>
  builtOnce(
    (
      _ctx,
      { tierId, quantity, paymentId, until }: Blanks<Order & { paymentId: string; until: Date | null }>,
    ) => sql`
      update places set payment_id = ${paymentId}, reserved_until = ${until}
      where tier_id = ${tierId} and number = any(array(
        select number from places where tier_id = ${tierId} and payment_id is null
        order by number limit (select ${quantity}::int) for no key update ${locked}))
      returning number`,
  );
const [takeUnlocked, takeInTurn] = [takingLowest(sql`skip locked`), takingLowest(sql``)];

/** Reserves places for a payment, or with no `until` sells them outright. */
export async function takePlaces(
  tx: Transaction,
  paymentId: string,
  { tierId, quantity }: Order,
  until: Date | null,
): Promise<void> {
  async function take(lowest: typeof takeInTurn): Promise<void> {
    const taken = await lowest(tx, { tierId, quantity, paymentId, until });
    if (taken.length < quantity) throw new Refusal('sold_out', 'Those tickets just went to someone else.');
  }

  // The buyers that we skipped may yet give up, so let go of what we got and wait for them before saying no.
  if (await refusalOf(tx, () => take(takeUnlocked))) await take(takeInTurn);
}

/** Makes a payment's reservation final, unless it has lapsed. */
export async function sellPlaces(tx: Transaction, paymentId: string, quantity: number): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('places')
    .set({ reservedUntil: null })
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < quantity) throw new Refusal('sold_out', 'The tickets could not be kept any longer.');
}

export async function freePlaces(tx: Transaction, payment: { id: string }): Promise<void> {
  await tx.db
    .updateTable('places')
    .set({ paymentId: null, reservedUntil: null })
    .where('paymentId', '=', payment.id)
    .execute();
}

/** Leaves a tier with places 1 to `to`. The caller holds off buyers, and has checked that enough are free. */
export async function resizePlaces(tx: Transaction, tierId: string, from: number, to: number): Promise<void> {
  if (to >= from) {
    await sql`
      insert into places (tier_id, number)
      select ${tierId}, generate_series(${from + 1}::int, ${to}::int)`.execute(tx.db);
    return;
  }
  const { rows: gaps } = await sql<{ number: number }>`
    with removed as (
      delete from places where tier_id = ${tierId} and number = any(array(
        select number from places where tier_id = ${tierId} and payment_id is null
        order by number desc limit ${from - to}))
      returning number)
    select number from removed where number <= ${to}`.execute(tx.db);
  // Places that were taken beyond the new end move down into the gaps.
  await sql`
    update places set number = moves.gap
    from unnest(
      array(select number from places where tier_id = ${tierId} and number > ${to}),
      ${gaps.map(({ number }) => number)}::int[]) as moves (number, gap)
    where tier_id = ${tierId} and places.number = moves.number`.execute(tx.db);
}

export const freeLapsedPlaces: Sweep<Context> = {
  name: 'free lapsed places',
  everyMs: SECOND_MS,
  async run(ctx) {
    await sql`
      update places set payment_id = null, reserved_until = null where ctid = any(array(
        select ctid from places where reserved_until <= ${ctx.clock.now()} for no key update skip locked))
    `.execute(ctx.db);
  },
};
