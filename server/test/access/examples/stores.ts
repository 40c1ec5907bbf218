import { randomUUID } from 'node:crypto';
import { ALL_DAY, everyDay } from '@faaji/contract/hours';
import { naira } from '@faaji/contract/money';
import { makeEvent } from '../../support/events.ts';
import { addItem, makeRestaurant } from '../../support/food.ts';
import { FILES, newPhone, reason, unique } from '../world.ts';

const terms = { format: '2D', priceKobo: naira(2500) };
const atCinema = ({ cinema }) => ({ at: cinema });
const atKitchen = ({ kitchen }) => ({ at: kitchen });
const forToday = ({ cinema, today }) => ({ at: cinema, query: { from: today, to: today } });
const dish = () => ({ section: 'Soups', name: unique('Egusi'), priceKobo: naira(2000) });

const onNewShowtime =
  (bodyFor?) =>
  async ({ cinema, make }) => ({
    at: cinema,
    params: { showtimeId: (await make.show()).showtimeId },
    body: bodyFor?.(cinema),
  });

const onNewDish =
  (bodyFor) =>
  async ({ kitchen }) => ({
    at: kitchen,
    params: { id: (await addItem(kitchen, dish())).id },
    body: bodyFor(),
  });

const schedule = ({ cinema }) => ({
  at: cinema,
  file: Buffer.from(
    `Movie,Screen,Date,Time,Format,Price\n${cinema.movie.title},Screen 1,${cinema.day(9)},19:00,2D,2000`,
  ),
});

export const storeExamples = {
  'GET /stores/:storeId/stream': atCinema,
  'GET /stores/:storeId/profile': atCinema,
  'PUT /stores/:storeId/profile': ({ cinema }) => ({
    at: cinema,
    body: { name: 'Rex', about: 'Since 1962', imageUrl: null, discountPct: 0 },
  }),
  'GET /stores/:storeId/staff': atCinema,
  'PUT /stores/:storeId/staff': ({ charity }) => ({ at: charity, body: { phone: newPhone() } }),
  'POST /stores/:storeId/staff/remove': async ({ server, charity }) => ({
    at: charity,
    body: { phone: (await server.user({ staffOf: charity.storeId })).phone },
    unseen: ['phone'],
  }),
  'POST /stores/:storeId/uploads/image': ({ cinema }) => ({ at: cinema, file: FILES.image }),
  'POST /stores/:storeId/uploads/video': ({ cinema }) => ({ at: cinema, file: FILES.video }),

  'GET /stores/:storeId/overview': atCinema,
  'GET /stores/:storeId/attendance': atCinema,
  'GET /stores/:storeId/sales': atCinema,
  'GET /stores/:storeId/sales/:id': ({ charity, gift }) => ({ at: charity, params: { id: gift.id } }),
  'POST /stores/:storeId/sales/:id/refund': async ({ cinema, make }) => ({
    at: cinema,
    params: { id: (await make.ticket()).paymentId },
    body: { reason },
  }),
  'POST /stores/:storeId/shows/:id/cancel': async ({ cinema, make }) => ({
    at: cinema,
    params: { id: (await make.show()).showtimeId },
    body: { reason },
  }),
  'GET /stores/:storeId/statement': forToday,
  'GET /stores/:storeId/statement/csv': forToday,
  'GET /stores/:storeId/payouts': atCinema,
  'GET /stores/:storeId/donation-totals': ({ charity }) => ({ at: charity }),

  'POST /stores/:storeId/scans': async ({ cinema, make }) => ({
    at: cinema,
    body: { qrCode: (await make.ticket()).qrCode, scanId: randomUUID() },
    open: ['scanId'],
    unseen: ['qrCode'],
  }),
  'GET /stores/:storeId/shows': atCinema,
  'GET /stores/:storeId/headcount': ({ cinema, ticket: { showId } }) => ({ at: cinema, query: { showId } }),
  'GET /stores/:storeId/door-lists': ({ cinema, ticket: { showId } }) => ({
    at: cinema,
    query: { showId },
    unseen: ['showId'],
  }),
  'GET /stores/:storeId/door-lists/:showId': ({ cinema, ticket: { showId } }) => ({
    at: cinema,
    params: { showId },
  }),
  'POST /stores/:storeId/offline-scans': async ({ server, cinema, make }) => {
    const { qrCode, showId } = await make.ticket();
    const scan = { qrCode, showId, scanId: randomUUID(), scannedAt: server.clock.now() };
    return { at: cinema, body: { scans: [scan] }, open: ['scanId'] };
  },
  'GET /stores/:storeId/scan-conflicts': atCinema,

  'GET /stores/:storeId/movies': atCinema,
  'PUT /stores/:storeId/movies/:movieId': async ({ cinema }) => {
    const [movieId, body] = [randomUUID(), { ...cinema.movie, title: unique('Movie') }];
    await cinema.saveMovie(body, movieId);
    return { at: cinema, params: { movieId }, body };
  },
  'GET /stores/:storeId/screens': atCinema,
  'PUT /stores/:storeId/screens/:screenId': async ({ cinema, make }) => ({
    at: cinema,
    params: { screenId: (await make.show()).screenId },
    body: { name: unique('Screen'), seatMap: ['ooo|ooo'] },
  }),
  'GET /stores/:storeId/showtimes': atCinema,
  'POST /stores/:storeId/showtimes': async ({ cinema, make }) => {
    const { movieId, screenId } = await make.show();
    return {
      at: cinema,
      body: { ...terms, movieId, screenId, starts: [cinema.at('19:00')] },
      open: ['movieId'],
    };
  },
  'GET /stores/:storeId/showtimes/:showtimeId': ({ cinema, ticket }) => ({
    at: cinema,
    params: { showtimeId: ticket.showId },
  }),
  'PUT /stores/:storeId/showtimes/:showtimeId': onNewShowtime(({ at }) => ({
    ...terms,
    startsAt: at('20:00'),
  })),
  'DELETE /stores/:storeId/showtimes/:showtimeId': onNewShowtime(),
  'POST /stores/:storeId/showtimes/:showtimeId/block': onNewShowtime(() => ({ seats: ['A1'] })),
  'POST /stores/:storeId/showtimes/:showtimeId/release': onNewShowtime(() => ({ seats: ['A1'] })),
  'GET /stores/:storeId/schedule-template': atCinema,
  'POST /stores/:storeId/schedule-previews': schedule,
  'POST /stores/:storeId/schedule-imports': schedule,

  'GET /stores/:storeId/events': ({ event }) => ({ at: event }),
  'GET /stores/:storeId/events/:eventId': ({ event }) => ({ at: event, params: { eventId: event.eventId } }),
  'PUT /stores/:storeId/events/:eventId': async ({ server, staffed }) => {
    const at = await staffed(await makeEvent(server));
    return { at, params: { eventId: at.eventId }, body: at.draft };
  },
  'PUT /stores/:storeId/events/:eventId/tiers/:tierId': async ({ server, staffed }) => {
    const at = await staffed(await makeEvent(server));
    return {
      at,
      params: { eventId: at.eventId, tierId: at.tierId },
      body: { name: 'VIP', priceKobo: naira(9000), capacity: 20 },
    };
  },

  'GET /stores/:storeId/food-orders': atKitchen,
  'PUT /stores/:storeId/food-orders/:id/status': async ({ kitchen, make }) => ({
    at: kitchen,
    params: { id: (await make.order()).id },
    body: { status: 'accepted' },
  }),
  'POST /stores/:storeId/food-orders/:id/cancel': async ({ kitchen, make }) => ({
    at: kitchen,
    params: { id: (await make.order()).id },
    body: { reason },
  }),
  'GET /stores/:storeId/menu': atKitchen,
  'PUT /stores/:storeId/menu/sections': async ({ kitchen }) => {
    const { sections } = await kitchen.owner.get(`/stores/${kitchen.storeId}/menu`);
    return { at: kitchen, body: { sections: sections.map(({ id, name }) => ({ id, name })) } };
  },
  'POST /stores/:storeId/menu/items': ({ kitchen }) => ({ at: kitchen, body: dish() }),
  'PUT /stores/:storeId/menu/items/:id': onNewDish(dish),
  'PUT /stores/:storeId/menu/items/:id/sold-out': onNewDish(() => ({ soldOut: true })),
  'GET /stores/:storeId/delivery': atKitchen,
  'PUT /stores/:storeId/delivery': async ({ server }) => ({
    at: await makeRestaurant(server),
    body: { deliveryFeeKobo: naira(700), hours: everyDay(ALL_DAY) },
  }),
};
