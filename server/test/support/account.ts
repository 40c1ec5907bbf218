import { signedIn } from './client.ts';

export async function freshCode(server, { phone }) {
  await server.anyone.post('/auth/codes', { phone });
  return server.codeFor(phone);
}

/** Signs in with `user`'s number on another device. */
export async function signInAgain(server, user, device = 'Spare phone') {
  const { phone, pin, cardId } = user;
  const code = await freshCode(server, user);
  const { me, ...tokens } = await server.anyone.post('/auth/sessions', { phone, code, device });
  return signedIn(server.url, { ...tokens, id: me.id, phone, pin, cardId });
}

export async function resetPin(server, user, pin = '7391') {
  await user.post('/me/pin-reset', { code: await freshCode(server, user), pin });
  user.pin = pin;
}

export const setFreeze = (admin, { id }, frozen) =>
  admin.put(`/admin/customers/${id}/freeze`, { frozen, reason: 'Reported stolen' });
