import { naira } from '@faaji/contract/money';
import { holdSeats } from '../../support/cinema.ts';
import { foodRequest } from '../../support/food.ts';
import { airtime } from '../../support/stalled.ts';
import { METER, newPhone } from '../world.ts';
import { dataPlanForm, storeForm } from './admin.ts';

const amountKobo = naira(1000);
const listed = (id) => ({ params: { id }, open: ['id'] });
const own = ({ id }) => ({ params: { id } });
const newest = async (user, path) => (await user.get(path)).items[0];

async function confirming(customer, request, source) {
  const quote = await customer.post('/payments', request);
  return { ...own(quote), body: { pin: customer.pin, source }, stoppedByFreeze: true };
}

export const serviceExamples = {
  'POST /payments for fund': () => ({ body: { kind: 'fund', amountKobo } }),
  'POST /payments for airtime': () => ({ body: airtime(100) }),
  'POST /payments for data': async ({ admin }) => {
    const plan = dataPlanForm();
    await admin.post('/admin/data-plans', plan);
    return { body: { kind: 'data', phone: newPhone(), planCode: plan.code } };
  },
  'POST /payments for bill': () => ({ body: { kind: 'bill', ...METER, amountKobo } }),
  'POST /payments for send': () => ({ body: { kind: 'send', phone: newPhone(), amountKobo } }),
  'POST /payments for movie': async ({ customer, make }) => ({
    body: { kind: 'movie', holdId: (await holdSeats(customer, await make.show(), ['A1'])).id },
  }),
  'POST /payments for event': ({ event: { tierId } }) => ({
    body: { kind: 'event', tierId, quantity: 1 },
    open: ['tierId'],
  }),
  'POST /payments for food': ({ kitchen }) => ({
    body: foodRequest(kitchen),
    open: ['storeId', 'menuItemId'],
  }),
  'POST /payments for donate': ({ charity: { storeId } }) => ({
    body: { kind: 'donate', storeId, amountKobo },
    open: ['storeId'],
  }),
  'POST /payments for instore': async ({ admin }) => ({
    body: { kind: 'instore', storeCode: (await admin.post('/admin/stores', storeForm())).code, amountKobo },
  }),
  'POST /payments for lottery': async ({ server, customer }) => {
    await customer.put('/lottery/age-confirmation', { confirmed: true });
    const last = await server.db
      .selectFrom('lotteryDraws')
      .select('id')
      .orderBy('closesAt', 'desc')
      .executeTakeFirstOrThrow();
    return { body: { kind: 'lottery', drawId: last.id, entries: [[4, 17]] } };
  },
  'POST /payments/:id/confirm from the wallet': ({ customer }) =>
    confirming(customer, airtime(100), { type: 'wallet' }),
  'POST /payments/:id/confirm by card': ({ customer }) =>
    confirming(customer, { kind: 'fund', amountKobo }, customer.card),
  'GET /payments/:id': ({ gift }) => own(gift),

  'GET /transfers/summary': () => ({}),
  'GET /transfers/held': () => ({}),
  'POST /transfers/:id/take-back': async ({ make }) => own(await make.heldMoney()),

  'GET /data-plans': () => ({ query: { network: 'MTN' } }),
  'GET /airtime-numbers': () => ({}),
  'GET /airtime-rules': () => ({}),
  'POST /airtime-rules': ({ make }) => ({ body: make.ruleTerms() }),
  'GET /airtime-rules/:id': ({ rule }) => own(rule),
  'GET /airtime-rules/:id/runs': ({ rule }) => own(rule),
  'PUT /airtime-rules/:id': ({ rule, make }) => ({ ...own(rule), body: make.ruleTerms() }),
  'POST /airtime-rules/:id/pause': ({ rule }) => own(rule),
  'POST /airtime-rules/:id/resume': ({ rule, customer: { pin } }) => ({ ...own(rule), body: { pin } }),
  'DELETE /airtime-rules/:id': async ({ make }) => own(await make.rule()),

  'GET /billers': () => ({}),
  'GET /billers/:code': () => ({ params: { code: METER.billerCode } }),
  'POST /bill-look-ups': () => ({ body: METER }),
  'GET /bill-accounts': () => ({}),
  'DELETE /bill-accounts/:id': async ({ customer, make }) => {
    await make.bill();
    return own(await newest(customer, '/bill-accounts'));
  },
  'GET /meter-tokens': () => ({}),

  'GET /cinema-cities': () => ({}),
  'GET /movies': () => ({}),
  'GET /movies/:id': ({ cinema }) => listed(cinema.movieId),
  'GET /movies/:id/showtimes': ({ cinema }) => listed(cinema.movieId),
  'GET /movies/:id/schedule': ({ cinema }) => listed(cinema.movieId),
  'GET /showtimes/:id': ({ ticket }) => listed(ticket.showId),
  'GET /showtimes/:id/seats': ({ ticket }) => listed(ticket.showId),
  'GET /showtimes/:id/stream': ({ ticket }) => listed(ticket.showId),
  'POST /holds': ({ ticket }) => ({
    body: { showtimeId: ticket.showId, seats: ['B2'] },
    open: ['showtimeId'],
  }),
  'DELETE /holds/:id': async ({ customer, make }) =>
    own(await holdSeats(customer, await make.show(), ['A1'])),

  'GET /event-cities': () => ({}),
  'GET /events': () => ({}),
  'GET /events/:id': ({ event }) => listed(event.eventId),

  'GET /tickets': () => ({}),
  'GET /tickets/:id': ({ ticket }) => own(ticket),
  'POST /tickets/:id/transfer': async ({ customer: { pin }, make }) => ({
    ...own(await make.ticket()),
    body: { phone: newPhone(), pin },
    stoppedByFreeze: true,
  }),
  'POST /tickets/:id/take-back': async ({ customer, make }) => {
    const ticket = await make.ticket();
    await customer.post(`/tickets/${ticket.id}/transfer`, { phone: newPhone(), pin: customer.pin });
    return own(ticket);
  },

  'GET /stores': () => ({}),
  'GET /stores/:storeId': ({ charity }) => ({ at: charity, open: ['storeId'] }),
  'GET /instore/store': async ({ admin }) => ({
    query: { code: (await admin.post('/admin/stores', storeForm())).code },
  }),

  'GET /restaurants': () => ({}),
  'GET /restaurants/:id': ({ kitchen }) => listed(kitchen.storeId),
  'PUT /restaurants/:id/favourite': ({ kitchen }) => ({
    ...listed(kitchen.storeId),
    body: { favourite: true },
  }),
  'GET /addresses': () => ({}),
  'DELETE /addresses/:id': async ({ customer, make }) => {
    await make.order();
    return own(await newest(customer, '/addresses'));
  },
  'GET /orders': () => ({}),
  'GET /orders/:id': ({ order }) => own(order),
  'POST /orders/:id/cancel': async ({ make }) => own(await make.order()),

  'GET /lottery': () => ({}),
  'GET /lottery/entries': () => ({}),
  'PUT /lottery/age-confirmation': () => ({ body: { confirmed: true } }),

  'GET /songs': () => ({}),
  'GET /songs/:id': ({ song }) => listed(song.id),
  'GET /songs/:id/stream/:pass/:name': async ({ customer, song: { id } }) => {
    const [pass, name] = (await customer.get(`/songs/${id}`)).streamUrl.split('/').slice(-2);
    return { params: { id, pass, name } };
  },
  'GET /songs/:id/cover/:folder/:name': ({ song: { id, coverUrl } }) => {
    const [folder, name] = coverUrl.split('/').slice(-2);
    return { params: { id, folder, name }, open: ['id'] };
  },
  'GET /private-media/:pass/:folder/:name': async ({ make }) => {
    const [pass, folder, name] = (await make.song()).audioUrl.split('/').slice(-3);
    return { params: { pass, folder, name } };
  },
};
