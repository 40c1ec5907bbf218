import type { Context } from '../../server/src/core/context.ts';
import { openSession } from '../../server/src/core/identity/sessions.ts';

/** What a browser holds once this person has signed in on it. `me` is the answer of `GET /me`. */
export async function signedInState(server: { ctx: Context; url: string }, me: { id: string }) {
  const { refreshToken } = await openSession(server.ctx, me.id, 'Test browser');
  const session = JSON.stringify({ state: { me }, version: 0 });
  return {
    cookies: [
      {
        name: 'refreshToken',
        value: refreshToken,
        domain: new URL(server.url).hostname,
        path: '/v1/auth',
        httpOnly: true,
        secure: false,
        sameSite: 'Lax' as const,
        expires: -1,
      },
    ],
    origins: [{ origin: server.url, localStorage: [{ name: 'session', value: session }] }],
  };
}
