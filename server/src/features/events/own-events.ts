import type { Context } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { page, type PageQuery } from '../../platform/pages.ts';
import { allEvents, tiersByPrice } from './listings.ts';
import { reserved } from './places.ts';

export interface EventKey {
  storeId: string;
  eventId: string;
}

async function countedTiers(ctx: Context, eventIds: string[]) {
  const tiers = await tiersByPrice(ctx)
    .select(reserved.as('reserved'))
    .where((eb) => eb('eventId', '=', eb.fn.any(eb.val(eventIds))))
    .execute();
  return tiers.map((tier) => ({ ...tier, sold: tier.capacity - tier.remaining - tier.reserved }));
}

export async function findOwnEvent(ctx: Context, { storeId, eventId }: EventKey) {
  const event = await allEvents(ctx)
    .where('shows.id', '=', eventId)
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow(notFound('event'));
  return { ...event, tiers: await countedTiers(ctx, [eventId]) };
}

export async function listOwnEvents(
  ctx: Context,
  storeId: string,
  query: PageQuery & { when: 'upcoming' | 'past' },
) {
  const past = query.when === 'past';
  const wanted = allEvents(ctx)
    .where('storeId', '=', storeId)
    .where('endsAt', past ? '<=' : '>', ctx.clock.now());
  const { items, nextCursor } = await page(wanted, query, 'shows.startsAt', past ? 'desc' : 'asc');
  const tiers = await countedTiers(
    ctx,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((event) => ({ ...event, tiers: tiers.filter(({ eventId }) => eventId === event.id) })),
    nextCursor,
  };
}
