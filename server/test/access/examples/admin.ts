import { randomUUID } from 'node:crypto';
import { BILL_RANGE } from '@faaji/contract/bills';
import { naira } from '@faaji/contract/money';
import { makeCharity } from '../../support/events.ts';
import { airtime, stall } from '../../support/stalled.ts';
import { FILES, newPhone, reason, unique } from '../world.ts';

const billerForm = () => ({
  code: unique('net'),
  name: 'Okun Fibre',
  area: 'Lagos',
  service: 'internet',
  ...BILL_RANGE,
  onSale: true,
  reason,
});
const planForm = () => ({ code: unique('plan'), name: '2 GB', priceKobo: naira(1000), onSale: true, reason });
export const dataPlanForm = () => ({ ...planForm(), network: 'MTN' });
export const storeForm = () => ({
  id: randomUUID(),
  kind: 'retail',
  name: 'Oja Mart',
  city: 'Lagos',
  area: 'Yaba',
  ownerPhone: newPhone(),
  reason,
});

const newBiller = (admin) => admin.post('/admin/billers', billerForm());
const on = ({ id }, body = {}) => ({ params: { id }, body: { reason, ...body } });

export const adminExamples = {
  'GET /admin/audit-log': () => ({}),
  'GET /admin/books': () => ({}),
  'GET /admin/services': () => ({}),
  'PATCH /admin/services': () => ({ body: { id: 'donate', feeKobo: 0, switchedOff: false, reason } }),
  'GET /admin/customers': () => ({}),
  'PUT /admin/customers/:id/freeze': async ({ server }) => on(await server.user(), { frozen: true }),

  'POST /admin/customers/:id/payouts': async ({ server }) => {
    const user = await server.user({ balanceKobo: naira(100) });
    await server.db.updateTable('users').set({ closedAt: new Date() }).where('id', '=', user.id).execute();
    return on(user, { amountKobo: naira(1), bankReference: unique('NIP') });
  },

  'GET /admin/payments': () => ({}),
  'GET /admin/payments/:id': ({ gift }) => ({ params: { id: gift.id } }),
  'POST /admin/payments/:id/ask-again': async ({ server, customer }) =>
    on(await stall(server, customer, airtime(100))),
  'POST /admin/payments/:id/reverse': async ({ make }) => on(await make.gift()),
  'GET /admin/flags': () => ({}),
  'GET /admin/flags/counts': () => ({}),
  'POST /admin/flags/:id/resolve': async ({ admin, make }) => {
    const { id } = await make.gift(150_000);
    return on((await admin.get(`/admin/payments/${id}`)).flags[0]);
  },

  'GET /admin/stores': () => ({}),
  'POST /admin/stores': () => ({ body: storeForm() }),
  'GET /admin/stores/:storeId': ({ cinema }) => ({ at: cinema }),
  'PUT /admin/stores/:storeId/owner': async ({ server }) => ({
    at: await makeCharity(server),
    body: { phone: newPhone(), reason },
  }),
  'PUT /admin/stores/:storeId/suspension': async ({ server }) => ({
    at: await makeCharity(server),
    body: { suspended: true, reason },
  }),
  'GET /admin/stores/:storeId/attendance': ({ cinema }) => ({ at: cinema }),
  'POST /admin/shows/:id/cancel': async ({ make }) => on({ id: (await make.show()).showtimeId }),
  'GET /admin/store-balances': () => ({}),
  'GET /admin/stores/:storeId/payouts': ({ charity }) => ({ at: charity }),
  'POST /admin/stores/:storeId/payouts': async ({ server, charity, make }) => {
    const { id } = await make.gift(5000);
    await server.db
      .updateTable('payments')
      .set({ payableAt: new Date(0) })
      .where('id', '=', id)
      .execute();
    return { at: charity, body: { amountKobo: naira(1), bankReference: unique('NIP'), reason } };
  },

  'GET /admin/movies': () => ({}),
  'PUT /admin/movies/:movieId': ({ cinema }) => ({
    params: { movieId: randomUUID() },
    body: { ...cinema.movie, title: unique('Movie'), reason },
  }),

  'GET /admin/billers': () => ({}),
  'POST /admin/billers': () => ({ body: billerForm() }),
  'PUT /admin/billers/:id': async ({ admin }) => on(await newBiller(admin), billerForm()),
  'POST /admin/billers/:id/plans': async ({ admin }) => on(await newBiller(admin), planForm()),
  'PUT /admin/plans/:id': async ({ admin }) => {
    const { id } = await newBiller(admin);
    return on(await admin.post(`/admin/billers/${id}/plans`, planForm()), planForm());
  },

  'GET /admin/data-plans': () => ({ query: { network: 'MTN' } }),
  'POST /admin/data-plans': () => ({ body: dataPlanForm() }),
  'PUT /admin/data-plans/:id': async ({ admin }) =>
    on(await admin.post('/admin/data-plans', dataPlanForm()), planForm()),

  'GET /admin/songs': () => ({}),
  'POST /admin/songs': ({ make }) => ({ body: make.songForm() }),
  'PUT /admin/songs/:id': async ({ make }) => on(await make.song(), make.songForm()),
  'PATCH /admin/songs/:id': async ({ make }) => on(await make.song(), { withdrawn: true }),

  'POST /admin/uploads/image': () => ({ file: FILES.image }),
  'POST /admin/uploads/private-image': () => ({ file: FILES.image }),
  'POST /admin/uploads/video': () => ({ file: FILES.video }),
  'POST /admin/uploads/audio': () => ({ file: FILES.audio }),
};
