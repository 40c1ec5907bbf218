import { formatNaira } from '@faaji/contract/money';
import { formatSeats, HOLD_MS } from '@faaji/contract/seats';
import { addMs, earliest, formatDateTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { type Kind, reservedUntil } from '../../core/checkout/kind.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { issueTickets, refundTickets } from '../../core/tickets/issue.ts';
import { Refusal } from '../../platform/errors.ts';
import { findHold, moveExpiry, requireUnpaid, sellHeldSeats } from './holds.ts';
import { seatsTopic } from './seats.ts';
import { findOnSale } from './showtimes.ts';

interface Terms {
  holdId: string;
  showtimeId: string;
  startsAt: string;
  format: string;
  seats: string[];
}

const holdExpired = () => new Refusal('hold_expired', 'Your hold has expired. Choose your seats again.');

async function keepSeats(tx: Transaction, payment: PaymentRow<Terms>): Promise<void> {
  const { holdId, seats } = payment.terms;
  // In the hold's last instant, someone else may have taken a seat since it was priced.
  if ((await moveExpiry(tx, holdId, reservedUntil(payment), payment.id)) < seats.length) throw holdExpired();
}

async function sellSeats(tx: Transaction, { id, terms }: PaymentRow<Terms>): Promise<void> {
  const sold = await sellHeldSeats(tx, { holdId: terms.holdId, paymentId: id });
  if (sold.length < terms.seats.length)
    throw new Refusal('hold_expired', 'The seats could not be kept any longer.');
}

export const movieKind: Kind<'movie', Terms> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Tickets issued',

  async price(ctx, userId, { holdId }) {
    const hold = await findHold(ctx, userId, holdId);
    requireUnpaid(hold);
    const { showtimeId, seats, expiresAt } = hold;
    const { startsAt, format, priceKobo, ...show } = await findOnSale(ctx, showtimeId);
    if (expiresAt <= ctx.clock.now() || seats.length === 0) throw holdExpired();

    return {
      title: show.title,
      subtitle: `${formatDateTime(startsAt)} · ${formatSeats(seats)}`,
      imageUrl: show.posterUrl,
      lines: [
        {
          label: `${plural(seats.length, 'seat')} × ${formatNaira(priceKobo)}`,
          amountKobo: seats.length * priceKobo,
        },
      ],
      facts: [
        { label: 'Cinema', value: show.venue },
        { label: 'Showing in', value: `${show.screen} · ${format}` },
      ],
      payee: storeAccount(show.cinemaId),
      payeeName: show.venue,
      terms: { holdId, showtimeId, startsAt: startsAt.toISOString(), format, seats },
      expiresAt,
      enjoyedAt: startsAt,
    };
  },

  async reserve(tx, payment) {
    await (payment.status === 'pending' ? keepSeats : sellSeats)(tx, payment);
  },

  /** The hold gets back what is left of its own time, so a declined card does not cost the seats. */
  async release(tx, { id, terms }) {
    const hold = await tx.db
      .selectFrom('holds')
      .select(['createdAt', 'expiresAt'])
      .where((eb) => eb.and({ id: terms.holdId, paymentId: id }))
      .executeTakeFirst();
    if (!hold) return;
    await moveExpiry(tx, terms.holdId, earliest(addMs(hold.createdAt, HOLD_MS), hold.expiresAt), null);
    tx.wake(seatsTopic(terms.showtimeId));
  },

  async fulfil(tx, payment) {
    const { showtimeId, format, seats } = payment.terms;
    if (payment.status === 'pending') await sellSeats(tx, payment);
    await issueTickets(
      tx,
      payment,
      showtimeId,
      seats.map((seat) => ({ seat, tier: format })),
    );
  },

  async revoke(tx, payment) {
    const { showtimeId } = payment.terms;
    await refundTickets(tx, payment);
    await tx.db
      .deleteFrom('takenSeats')
      .where((eb) => eb.and({ showtimeId, paymentId: payment.id }))
      .execute();
    tx.wake(seatsTopic(showtimeId));
  },
};
