import { whySalesEnded } from '@faaji/contract/events';
import { formatNaira } from '@faaji/contract/money';
import { formatDateTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { type Kind, reservedUntil } from '../../core/checkout/kind.ts';
import type { Context, Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { issueTickets, refundTickets, showLock } from '../../core/tickets/issue.ts';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { shareName } from '../../platform/scope.ts';
import { allEvents } from './listings.ts';
import { freePlaces, remaining, sellPlaces, takePlaces } from './places.ts';

interface Terms {
  eventId: string;
  startsAt: string;
  tierId: string;
  tier: string;
  quantity: number;
}

const offerOf = builtOnce((ctx, { tierId }: Blanks<{ tierId: string }>) =>
  allEvents(ctx)
    .innerJoin('tiers', 'tiers.eventId', 'events.id')
    .select(['tiers.name as tier', 'tiers.withdrawn as tierWithdrawn', 'priceKobo', 'suspended'])
    .select(remaining.as('remaining'))
    .where('tiers.id', '=', tierId),
);

async function findOffer(ctx: Context, tierId: string, quantity: number) {
  const offer = first(await offerOf(ctx, { tierId }), notFound('tier'));
  const ended = whySalesEnded(offer, ctx.clock.now());
  if (ended) throw new Refusal('not_on_sale', ended);
  if (offer.withdrawn || offer.tierWithdrawn || offer.suspended)
    throw new Refusal('not_on_sale', 'These tickets are no longer on sale.');
  if (offer.remaining === 0) throw new Refusal('sold_out', `${offer.tier} has sold out.`);
  if (offer.remaining < quantity)
    throw new Refusal('sold_out', `${offer.tier} has only ${plural(offer.remaining, 'ticket')} left.`);
  return offer;
}

const startingAt = builtOnce(({ db }, show: Blanks<{ id: string; startsAt: Date }>) =>
  db
    .selectFrom('shows')
    .select('id')
    .where((eb) => eb.and(show)),
);

/** Keeps the organiser from changing the event under a buyer, and catches a move since it was priced. */
async function holdStart(tx: Transaction, { eventId, startsAt }: Terms): Promise<void> {
  await shareName(tx, showLock(eventId));
  const [unmoved] = await startingAt(tx, { id: eventId, startsAt: new Date(startsAt) });
  if (!unmoved) throw new Refusal('price_changed', 'This event has just moved to another time.');
}

export const eventKind: Kind<'event', Terms> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Tickets issued',

  async price(ctx, _userId, { tierId, quantity }) {
    const { id: eventId, startsAt, tier, priceKobo, ...event } = await findOffer(ctx, tierId, quantity);
    return {
      title: event.title,
      subtitle: `${formatDateTime(startsAt)} · ${quantity} × ${tier}`,
      imageUrl: event.imageUrl,
      lines: [
        {
          label: `${plural(quantity, 'ticket')} × ${formatNaira(priceKobo)}`,
          amountKobo: quantity * priceKobo,
        },
      ],
      facts: [{ label: 'Venue', value: event.venue }],
      payee: storeAccount(event.storeId),
      payeeName: event.organiser,
      terms: { eventId, startsAt: startsAt.toISOString(), tierId, tier, quantity },
      expiresAt: startsAt,
      enjoyedAt: startsAt,
    };
  },

  async reserve(tx, payment) {
    const { id, status, terms } = payment;
    await holdStart(tx, terms);
    await takePlaces(tx, id, terms, status === 'pending' ? reservedUntil(payment) : null);
  },

  release: freePlaces,

  async fulfil(tx, payment) {
    const { eventId, tier, quantity } = payment.terms;
    const places = Array.from({ length: quantity }, () => ({ seat: null, tier }));
    // In this order, the show is locked before its places, as it is when the organiser edits.
    await issueTickets(tx, payment, eventId, places);
    if (payment.status === 'pending') await sellPlaces(tx, payment.id, quantity);
  },

  async revoke(tx, payment) {
    await refundTickets(tx, payment);
    await freePlaces(tx, payment);
  },
};
