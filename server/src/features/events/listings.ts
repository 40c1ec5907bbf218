import type { EventFilter } from '@faaji/contract/api/events';
import { LIMITS } from '@faaji/contract/limits';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Drafting } from '../../platform/built-once.ts';
import { notFound } from '../../platform/errors.ts';
import { mentions } from '../../platform/search.ts';
import { remaining } from './places.ts';

export const allEvents = (ctx: Drafting) =>
  ctx.db
    .selectFrom('shows')
    .innerJoin('events', 'events.id', 'shows.id')
    .innerJoin('stores', 'stores.id', 'shows.storeId')
    .select(['shows.id', 'storeId', 'title', 'venue', 'shows.imageUrl', 'startsAt', 'endsAt', 'cancelled'])
    .select(['events.city', 'events.about', 'events.withdrawn', 'stores.name as organiser'])
    .where('shows.kind', '=', sql.lit('event'));

export const tiersByPrice = (ctx: Context) =>
  ctx.db
    .selectFrom('tiers')
    .selectAll()
    .select(remaining.as('remaining'))
    .orderBy('priceKobo')
    .orderBy('name');

/** The tiers on offer for each event of the query around it. */
const itsTiers = (ctx: Context) =>
  ctx.db
    .selectFrom('tiers')
    .where('tiers.eventId', '=', sql.ref<string>('events.id'))
    .where('tiers.withdrawn', '=', false);

const published = (ctx: Context) =>
  allEvents(ctx)
    .where('events.withdrawn', '=', false)
    .where('suspended', '=', false)
    .where((eb) => eb.exists(itsTiers(ctx).select('tiers.id')));

const onSale = (ctx: Context) =>
  published(ctx).where('cancelled', '=', false).where('startsAt', '>', ctx.clock.now());

export function eventsOnSale(ctx: Context, { city, search }: EventFilter) {
  const cheapestLeft = itsTiers(ctx)
    .select(sql<number>`min(price_kobo)`.as('priceKobo'))
    .where(remaining, '>', 0);
  const words = sql`concat_ws('/', title, venue, events.city, stores.name, events.about)`;
  let events = onSale(ctx).select(cheapestLeft.as('fromKobo'));
  if (city) events = events.where(sql`lower(events.city)`, '=', sql`lower(${city})`);
  return search ? events.where(mentions(words, search)) : events;
}

export async function eventCities(ctx: Context): Promise<string[]> {
  const rows = await onSale(ctx)
    .clearSelect()
    .select(sql<string>`mode() within group (order by events.city collate "C")`.as('spelling'))
    .groupBy(sql`lower(events.city)`)
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('spelling')
    .limit(LIMITS.pageItems)
    .execute();
  return rows.map(({ spelling }) => spelling);
}

export async function findEvent(ctx: Context, eventId: string) {
  const event = await published(ctx)
    .where('shows.id', '=', eventId)
    .executeTakeFirstOrThrow(notFound('event'));
  const tiers = await tiersByPrice(ctx)
    .where((eb) => eb.and({ eventId, withdrawn: false }))
    .execute();
  return { ...event, tiers };
}
