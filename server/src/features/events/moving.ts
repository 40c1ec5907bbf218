import { formatDateTime, SECOND_MS, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { notify } from '../../core/notices/notices.ts';
import { Refusal } from '../../platform/errors.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';

const ticketsFor = (tx: Transaction, eventId: string, status: 'active' | 'used') =>
  tx.db.selectFrom('tickets').where((eb) => eb.and({ showId: eventId, status }));

/** Tickets stay good, and their money waits for the new day. The caller holds off buyers. */
export async function postpone(
  tx: Transaction,
  event: { id: string; startsAt: Date; tiers: { sold: number; reserved: number }[] },
  startsAt: Date,
): Promise<void> {
  if (event.tiers.some(({ reserved }) => reserved > 0))
    throw new Refusal('conflict', 'Someone is paying for this start by card. Try again in a few minutes.');
  if (event.tiers.every(({ sold }) => sold === 0)) return;
  if (startsAt < event.startsAt)
    throw new Refusal('conflict', 'People have bought tickets, so it can start later but not earlier.');
  if (await ticketsFor(tx, event.id, 'used').select('id').limit(1).executeTakeFirst())
    throw new Refusal('conflict', 'Guests have been admitted, and a ticket admits once. Cancel it instead.');

  const delayMs = startOfLagosDay(startsAt).getTime() - startOfLagosDay(event.startsAt).getTime();
  await tx.db
    .updateTable('payments')
    .set({ payableAt: sql`payable_at + make_interval(secs => ${delayMs / SECOND_MS})` })
    .where('id', 'in', ticketsFor(tx, event.id, 'active').select('paymentId'))
    .execute();
}

/** A stadium has too many holders to notify in one transaction, so they are left for the sweep. */
export async function tellHolders(tx: Transaction, eventId: string): Promise<void> {
  const oneEach = ticketsFor(tx, eventId, 'active')
    .select('id')
    .where('ownerId', 'is not', null)
    .distinctOn('ownerId')
    .orderBy('ownerId')
    .orderBy('id');
  await tx.db
    .insertInto('movedTickets')
    .expression(oneEach)
    // Waits for a notice of the last move that is being written, which doing nothing would not.
    .onConflict((conflict) => conflict.column('id').doUpdateSet((eb) => ({ id: eb.ref('excluded.id') })))
    .execute();
}

export const announceMoves: Sweep<Context> = {
  name: 'announce moved events',
  everyMs: 5 * SECOND_MS,
  run: (ctx) =>
    eachDue(
      ctx,
      (db) => db.selectFrom('movedTickets').select('id'),
      async (tx, { id }) => {
        await tx.db.deleteFrom('movedTickets').where('id', '=', id).execute();
        const { ownerId, title, startsAt, venue, cancelled } = await tx.db
          .selectFrom('tickets')
          .innerJoin('shows', 'shows.id', 'tickets.showId')
          .select(['ownerId', 'title', 'startsAt', 'venue', 'cancelled'])
          .where('tickets.id', '=', id)
          .executeTakeFirstOrThrow();
        if (!ownerId || cancelled) return;
        await notify(tx, ownerId, {
          type: 'event_moved',
          title: `${title} has moved`,
          body: `It is now on ${formatDateTime(startsAt)}, at ${venue}. Your ticket still admits. If you can’t come, ask the organiser for a refund.`,
          link: `/tickets/${id}`,
        });
      },
    ),
};
