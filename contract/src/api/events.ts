import { z } from 'zod';
import { capacityError, endError, TIER_PRICE_RANGE } from '../events.ts';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { filled, id, instant, kobo, koboWithin, pageOf, pageQuery, rule, text } from './fields.ts';
import { uploadedImage } from './uploads.ts';

export const eventRequest = z.object({
  kind: z.literal('event'),
  tierId: id,
  quantity: z
    .int()
    .refine(
      (quantity) => quantity >= 1 && quantity <= LIMITS.ticketsPerOrder,
      `Choose from 1 to ${LIMITS.ticketsPerOrder} tickets.`,
    )
    .min(1)
    .max(LIMITS.ticketsPerOrder),
});

const heading = z.object({
  id,
  storeId: id.describe('The organiser.'),
  title: z.string(),
  venue: z.string(),
  city: z.string(),
  imageUrl: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
});

const listedEvent = heading.extend({
  fromKobo: kobo.nullable().describe('The cheapest ticket left; null when the event is sold out.'),
});
export type ListedEvent = Wire<typeof listedEvent>;

const tier = z.object({ id, name: z.string(), perks: z.string(), priceKobo: kobo, remaining: z.int() });
export type Tier = Wire<typeof tier>;

const details = heading.extend({ about: z.string(), cancelled: z.boolean() });

const liveEvent = details.extend({ organiser: z.string(), tiers: z.array(tier) });
export type LiveEvent = Wire<typeof liveEvent>;

const ownTier = tier.extend({
  capacity: z.int(),
  sold: z.int(),
  reserved: z.int().describe('Kept for card charges that are pending.'),
  withdrawn: z.boolean(),
});
export type OwnTier = Wire<typeof ownTier>;

const ownEvent = details.extend({ withdrawn: z.boolean(), tiers: z.array(ownTier) });
export type OwnEvent = Wire<typeof ownEvent>;

const withdrawn = z.boolean().default(false).describe('Stops sales. Tickets already sold still admit.');

const eventDraft = z
  .object({
    title: filled('a title'),
    venue: filled('a venue'),
    city: filled('a city'),
    about: text(LIMITS.aboutLength).default(''),
    imageUrl: uploadedImage.nullable().default(null),
    startsAt: instant,
    endsAt: instant,
    withdrawn,
  })
  .superRefine(rule(endError));
export type EventDraft = z.output<typeof eventDraft>;

const tierDraft = z.object({
  name: filled('a name'),
  perks: text(LIMITS.noteLength).default(''),
  priceKobo: koboWithin(TIER_PRICE_RANGE),
  capacity: z.int().superRefine(rule(capacityError)).min(1).max(LIMITS.ticketsPerTier),
  withdrawn,
});
export type TierDraft = z.output<typeof tierDraft>;

const eventFilter = z.object({
  city: text(LIMITS.nameLength).optional(),
  search: text(LIMITS.nameLength).optional().describe('Part of a title, venue, organiser or description.'),
});
export type EventFilter = z.output<typeof eventFilter>;

export const eventEndpoints = {
  'GET /event-cities': {
    summary: 'Cities that have an event on sale, those with most first',
    access: 'customer',
    answer: z.object({ cities: z.array(z.string()) }),
  },
  'GET /events': {
    summary: 'Events on sale, soonest first',
    access: 'customer',
    query: pageQuery.extend(eventFilter.shape),
    answer: pageOf(listedEvent),
  },
  'GET /events/:id': {
    summary: 'An event with its tiers, cheapest first',
    access: 'customer',
    answer: liveEvent,
  },
  'GET /stores/:storeId/events': {
    summary: 'An organiser’s events with what each tier has sold, nearest to now first',
    access: 'owner',
    query: pageQuery.extend({
      when: z.enum(['upcoming', 'past']).default('upcoming').describe('An event is upcoming until it ends.'),
    }),
    answer: pageOf(ownEvent),
  },
  'GET /stores/:storeId/events/:eventId': {
    summary: 'One of an organiser’s events',
    access: 'owner',
    answer: ownEvent,
  },
  'PUT /stores/:storeId/events/:eventId': {
    summary: 'Create an event under a new UUID, or edit one; its start is fixed once a ticket is sold',
    access: 'owner',
    rate: 'listingChanges',
    body: eventDraft,
    answer: ownEvent,
  },
  'PUT /stores/:storeId/events/:eventId/tiers/:tierId': {
    summary: 'Create a tier under a new UUID, or edit one; it cannot shrink below what is sold',
    access: 'owner',
    rate: 'listingChanges',
    body: tierDraft,
    answer: ownEvent,
  },
} as const satisfies Endpoints;
