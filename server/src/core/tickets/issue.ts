import { sql } from 'kysely';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { shareName } from '../../platform/scope.ts';
import type { PaymentRow } from '../checkout/tables.ts';
import type { Transaction } from '../context.ts';
import { notify } from '../notices/notices.ts';
import { newSecrets } from './secrets.ts';

/** Buyers share this lock and never queue. Editing or cancelling a show takes it alone, so misses no ticket. */
export const showLock = (showId: string): string => `show:${showId}`;

type Purchase = Record<'showId' | 'paymentId' | 'ownerId' | 'tickets', string>;

/** Returns the show. If that is no longer on sale, the refusal undoes the tickets. */
const insertTickets = builtOnce(
  ({ clock }, { showId, paymentId, ownerId, tickets }: Blanks<Purchase>) =>
    sql<{ cancelled: boolean; startsAt: Date }>`
      with issued as (
        insert into tickets (show_id, payment_id, owner_id, created_at, seat, tier, qr_code, short_code)
        select ${showId}, ${paymentId}, ${ownerId}, ${clock.now()}, ticket.*
        from json_to_recordset(${tickets}) ticket (seat text, tier text, "qrCode" text, "shortCode" text))
      select cancelled, starts_at from shows where id = ${showId}`,
);

const seatSold = () => new Refusal('seat_taken', 'One of those seats has been sold.');

/** Gives the payer one ticket for each place. */
export async function issueTickets(
  tx: Transaction,
  payment: Pick<PaymentRow, 'id' | 'userId'>,
  showId: string,
  places: { seat: string | null; tier: string }[],
): Promise<void> {
  await shareName(tx, showLock(showId));
  const tickets = JSON.stringify(places.map((place) => ({ ...place, ...newSecrets() })));
  const shows = await insertTickets(tx, {
    showId,
    paymentId: payment.id,
    ownerId: payment.userId,
    tickets,
  }).catch(onViolation('one_live_ticket_per_seat', seatSold));
  const { cancelled, startsAt } = first(shows, notFound('show'));
  if (cancelled) throw new Refusal('not_on_sale', 'This show has been cancelled.');
  if (startsAt <= tx.clock.now()) throw new Refusal('not_on_sale', 'This show has already started.');
}

/** Ends a locked payment's tickets, whoever holds them now. The payer hears of it from the refund itself. */
export async function refundTickets(
  tx: Transaction,
  payment: Pick<PaymentRow, 'id' | 'userId' | 'title'>,
): Promise<void> {
  const refunded = await tx.db
    .updateTable('tickets')
    .set({ status: 'refunded' })
    .where('paymentId', '=', payment.id)
    .where('status', 'in', ['active', 'used'])
    .returning(['id', 'ownerId'])
    .execute();

  for (const [holderId, ticketId] of new Map(refunded.map(({ id, ownerId }) => [ownerId, id]))) {
    if (holderId === null || holderId === payment.userId) continue;
    await notify(tx, holderId, {
      type: 'ticket_refunded',
      title: `Ticket refunded: ${payment.title}`,
      body: 'It no longer admits. The money went back to the person who paid.',
      link: `/tickets/${ticketId}`,
    });
  }
}
