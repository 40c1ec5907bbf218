import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { shareName } from '../../platform/scope.ts';
import type { PaymentRow } from '../checkout/tables.ts';
import type { Transaction } from '../context.ts';
import { notify } from '../notices/notices.ts';
import { newSecrets } from './secrets.ts';

/** Buyers share this lock and never queue. Editing or cancelling a show takes it alone, so misses no ticket. */
export const showLock = (showId: string): string => `show:${showId}`;

/** Gives the payer one ticket for each place. */
export async function issueTickets(
  tx: Transaction,
  payment: Pick<PaymentRow, 'id' | 'userId'>,
  showId: string,
  places: { seat: string | null; tier: string }[],
): Promise<void> {
  await shareName(tx, showLock(showId));
  const show = await tx.db
    .selectFrom('shows')
    .select(['cancelled', 'startsAt'])
    .where('id', '=', showId)
    .executeTakeFirstOrThrow(notFound('show'));
  const now = tx.clock.now();
  if (show.cancelled) throw new Refusal('not_on_sale', 'This show has been cancelled.');
  if (show.startsAt <= now) throw new Refusal('not_on_sale', 'This show has already started.');

  const purchase = { showId, paymentId: payment.id, ownerId: payment.userId, createdAt: now };
  await tx.db
    .insertInto('tickets')
    .values(places.map(({ seat, tier }) => ({ ...purchase, ...newSecrets(), seat, tier })))
    .execute()
    .catch(
      onViolation(
        'one_live_ticket_per_seat',
        () => new Refusal('seat_taken', 'One of those seats has been sold.'),
      ),
    );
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
