import { randomUUID } from 'node:crypto';
import { TEST_CARDS, tokenise } from '../../../dev/gateway/test-cards.ts';
import { freshCode, signInAgain } from '../../support/account.ts';
import { newPhone, unique } from '../world.ts';

/** An example for a new user, since it could lock out or sign out a shared one. */
const asNewUser =
  (bodyFor?) =>
  async ({ server }) => {
    const as = await server.user();
    return { as, body: await bodyFor?.(as, () => freshCode(server, as)) };
  };

export const accountExamples = {
  'POST /auth/codes': () => ({ body: { phone: newPhone() } }),
  'POST /auth/sessions': asNewUser(async ({ phone }, code) => ({ phone, code: await code() })),
  'POST /auth/refresh': asNewUser(({ refreshToken }) => ({ refreshToken })),
  'POST /auth/sign-out': asNewUser(({ refreshToken }) => ({ refreshToken })),
  'GET /me': () => ({}),
  'PATCH /me': asNewUser(() => ({ displayName: 'Ada' })),
  'PUT /me/pin': asNewUser(({ pin }) => ({ pin, currentPin: pin })),
  'POST /me/pin-reset': asNewUser(async (_user, code) => ({ pin: '7391', code: await code() })),
  'GET /recipients': () => ({ query: { phone: newPhone() } }),
  'GET /me/devices': () => ({}),
  'DELETE /me/devices': asNewUser(),
  'DELETE /me/devices/:id': async ({ server }) => {
    const as = await server.user();
    await signInAgain(server, as);
    const { items } = await as.get('/me/devices');
    return { as, params: { id: items.find(({ current }) => !current).id } };
  },
  'PUT /me/device-token': () => ({ body: { platform: 'android', token: unique('token') } }),
  'POST /me/freeze': asNewUser(),
  'POST /me/unfreeze': asNewUser(async (user, code) => {
    await user.post('/me/freeze');
    return { pin: user.pin, code: await code() };
  }),
  'GET /me/export': () => ({}),
  'GET /me/blockers': () => ({}),
  'POST /me/close': asNewUser(({ pin }) => ({ pin })),

  'GET /notices': () => ({}),
  'POST /notices/read': () => ({}),
  'GET /stream': () => ({}),

  'GET /wallet': () => ({}),
  'GET /activity': () => ({}),
  'GET /spending': ({ today }) => ({ query: { month: today.slice(0, 7) } }),
  'GET /statement': ({ today }) => ({ query: { from: today, to: today } }),
  'GET /rewards': () => ({}),
  'GET /rewards/history': () => ({}),
  'POST /redemptions': async ({ customer, make }) => {
    const body = { id: randomUUID(), points: 100 };
    await make.bill();
    await customer.post('/redemptions', body);
    return { body };
  },
  'GET /cards': () => ({}),
  'DELETE /cards/:id': async ({ server }) => {
    const as = await server.user();
    return { as, params: { id: as.cardId } };
  },
  'POST /card-setups': ({ server }) => ({ body: { returnUrl: `${server.url}/cards` } }),
  'POST /card-setups/:id/finish': async ({ server, customer }) => {
    const { id } = await customer.post('/card-setups', { returnUrl: server.url });
    const card = tokenise(TEST_CARDS[1], '12/35');
    await server.records.updateTable('cardForms').set({ card }).where('reference', '=', id).execute();
    return { params: { id } };
  },
};
