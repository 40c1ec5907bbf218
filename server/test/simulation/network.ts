import { setTimeout as sleep } from 'node:timers/promises';
import { client } from '../support/client.ts';
import { several } from './town.ts';

const MAX_TRIES = 50;
const RETRY_MS = 20;

/** A 4xx: the server's considered "no". */
export const isRefusal = (error) => error.status >= 400 && error.status < 500;

/** For `.catch`, where being refused is one of the fair outcomes. */
export function unlessRefused(error) {
  if (!isRefusal(error)) throw error;
}

/** Makes `count` attempts at once, and says whether any of them resolved to true. */
export const anyOf = async (count, attempt) =>
  (await several(count, (index) => attempt(index).catch(unlessRefused))).includes(true);

/** Calls as a phone behind a load balancer does: any server, and the same request again until one answers. */
export function openNetwork(fleet, complain) {
  const counts = { requests: 0, unanswered: 0 };

  async function refresh(user) {
    const { refreshToken } = user;
    Object.assign(user, await call(undefined, 'POST', '/auth/refresh', { refreshToken }));
    user.refreshing = undefined;
  }

  async function call(user, method, path, body?) {
    let inDoubt = false;
    for (let tries = 1; ; tries++) {
      const urls = fleet.urls();
      const { accessToken } = user ?? {};
      try {
        return await client(urls[counts.requests++ % urls.length], user).call(method, path, body, false);
      } catch (error) {
        if (tries === MAX_TRIES) throw new Error(`No server answers ${method} ${path}`, { cause: error });
        if (error.status === 401 && user) {
          if (user.accessToken === accessToken) await (user.refreshing ??= refresh(user));
          continue;
        }
        if (isRefusal(error)) throw Object.assign(error, { inDoubt });
        if (error.status && error.status !== 503) complain(error.message);
        inDoubt = true;
        counts.unanswered++;
        await sleep(RETRY_MS * tries);
      }
    }
  }

  return {
    counts,
    /** Gives a session the same verbs as a test's client has. */
    connect: (user) => ({
      get: (path) => call(user, 'GET', path),
      post: (path, body?) => call(user, 'POST', path, body),
      put: (path, body?) => call(user, 'PUT', path, body),
      patch: (path, body?) => call(user, 'PATCH', path, body),
      delete: (path) => call(user, 'DELETE', path),
    }),
  };
}
