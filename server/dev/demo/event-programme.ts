import { naira } from '@faaji/contract/money';
import { fromLagos } from '@faaji/contract/time';

const GBEDU = { name: 'Gbedu Live', city: 'Lagos', area: 'Victoria Island' };
const OPEN_AIR = { name: 'Open Air Company', city: 'Abuja', area: 'Wuse' };

/** A fan buys the whole of any tier with this name. */
export const SOLD_OUT_TIER = 'Early bird';

const tier = (name: string, priceNaira: number, capacity: number, perks: string) => ({
  name,
  perks,
  priceKobo: naira(priceNaira),
  capacity,
  withdrawn: false,
});

/** Each event comes round every four weeks from its `firstAt`. */
export const PROGRAMME = [
  {
    slug: 'lagoon-sessions',
    organiser: GBEDU,
    title: 'Lagoon Sessions',
    venue: 'Five Cowries Pier, Victoria Island',
    city: 'Lagos',
    about:
      'An afrobeats concert on the water: six acts, a twelve-piece band, and a last set that runs past midnight. Over-18s only.',
    firstAt: fromLagos('2025-01-04', '19:00'),
    hours: 6,
    tiers: [
      tier(SOLD_OUT_TIER, 5000, 10, 'Standing'),
      tier('Regular', 8000, 2000, 'Standing'),
      tier('VIP', 25_000, 20, 'Raised deck, own gate and bar'),
    ],
  },
  {
    slug: 'laugh-till-monday',
    organiser: GBEDU,
    title: 'Laugh Till Monday',
    venue: 'Ariya Hall, Ikeja',
    city: 'Lagos',
    about: 'Sunday night comedy from five stand-ups, in English and Pidgin. Nobody in the front row is safe.',
    firstAt: fromLagos('2025-01-12', '18:00'),
    hours: 3,
    tiers: [tier('Regular', 4000, 400, 'Free seating'), tier('Front row', 12_000, 18, 'With small chops')],
  },
  {
    slug: 'highlife-night',
    organiser: OPEN_AIR,
    title: 'Highlife Night',
    venue: 'Palm Court Gardens, Maitama',
    city: 'Abuja',
    about:
      'Horns, palm-wine guitar and the music that your parents courted to, played live under the trees. Come dressed to dance.',
    firstAt: fromLagos('2025-01-17', '19:30'),
    hours: 4,
    tiers: [tier('Lawn', 6000, 300, 'Bring a mat'), tier('Table seat', 18_000, 60, 'With dinner')],
  },
  {
    slug: 'eko-food-festival',
    organiser: GBEDU,
    title: 'Eko Food Festival',
    venue: 'Old Racecourse Grounds, Onikan',
    city: 'Lagos',
    about:
      'Eighty stalls, from abula to zobo, with a jollof final at four o’clock. Children under ten come in free with an adult.',
    firstAt: fromLagos('2025-01-18', '11:00'),
    hours: 9,
    tiers: [
      tier(SOLD_OUT_TIER, 1500, 10, 'Entry all day'),
      tier('Day pass', 2500, 3000, 'Entry all day'),
      tier('Tasting pass', 10_000, 20, 'Entry and ten plates'),
    ],
  },
  {
    slug: 'the-talking-drum',
    organiser: OPEN_AIR,
    title: 'The Talking Drum',
    venue: 'Seven Hills Playhouse, Agodi',
    city: 'Ibadan',
    about:
      'A stage play in two acts. The king’s drummer has died, and his drum has begun to repeat what it heard at court.',
    firstAt: fromLagos('2025-01-25', '16:00'),
    hours: 2.5,
    tiers: [tier('Student', 1500, 80, 'Bring your ID card'), tier('Stalls', 5000, 220, 'Free seating')],
  },
  {
    slug: 'garden-city-derby',
    organiser: OPEN_AIR,
    title: 'Garden City Derby',
    venue: 'Creekside Stadium, Diobu',
    city: 'Port Harcourt',
    about: 'Football’s loudest neighbours meet again: Diobu Mariners against Borokiri Athletic.',
    firstAt: fromLagos('2025-01-26', '16:00'),
    hours: 2,
    tiers: [
      tier('Terraces', 1000, 5000, 'Open stand'),
      tier('Covered stand', 3500, 800, 'Seats in the shade'),
    ],
  },
];
