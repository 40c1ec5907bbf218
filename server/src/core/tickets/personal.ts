import { plural } from '@faaji/contract/words';
import { sql } from 'kysely';
import { everyRow } from '../../platform/pages.ts';
import type { Context } from '../context.ts';
import { isConfirmed } from '../checkout/payments.ts';
import { blockedBy, type PersonalData } from '../identity/personal-data.ts';

const heldBy = ({ db }: Context, userId: string) =>
  db.selectFrom('tickets').select('tickets.id').where('ownerId', '=', userId);

const sentBy = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('tickets').select('id').where('transferredFrom', 'in', heldBy(ctx, userId));

/** Whoever holds these now, their refund would come to the payer. */
const paidForBy = ({ db }: Context, userId: string) =>
  db
    .selectFrom('tickets')
    .innerJoin('payments', 'payments.id', 'tickets.paymentId')
    .select('tickets.id')
    .where('userId', '=', userId)
    .where(isConfirmed);

export const personal: PersonalData = {
  records: (ctx, userId) => ({
    tickets: everyRow(
      heldBy(ctx, userId)
        .innerJoin('shows', 'shows.id', 'tickets.showId')
        .select(['title', 'venue', 'startsAt', 'seat', 'tier', 'status', 'tickets.createdAt']),
      'tickets.createdAt',
    ),
  }),

  blockers(ctx, userId) {
    const unclaimed = sentBy(ctx, userId).where('ownerId', 'is', null);
    const live = ctx.db
      .selectFrom('tickets')
      .innerJoin('shows', 'shows.id', 'tickets.showId')
      .where('tickets.id', 'in', heldBy(ctx, userId).union(paidForBy(ctx, userId)).union(unclaimed))
      .where('status', 'in', ['active', 'used'])
      // A cancelled show's live tickets are waiting for their refund.
      .where((eb) => eb('endsAt', '>', ctx.clock.now()).or('cancelled', '=', true));
    return blockedBy(live, (count) => ({
      title: plural(count, 'upcoming ticket'),
      detail: 'Wait until the show has ended. Tickets that you paid for and passed on count too.',
      link: '/tickets',
    }));
  },

  erasures: (tx, { id, phone }) => [
    tx.db
      .updateTable('tickets')
      .set({ recipientPhone: '' })
      .where('recipientPhone', '=', phone)
      .where((eb) => eb('ownerId', '=', id).or('ownerId', 'is', null)),
    tx.db
      .deleteFrom('notices')
      .using(sentBy(tx, id).select('ownerId').as('sent'))
      .whereRef('userId', '=', 'sent.ownerId')
      .where('type', '=', 'ticket_received')
      .where('link', '=', sql<string>`'/tickets/' || sent.id`),
  ],
};
