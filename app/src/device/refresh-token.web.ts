import type { refreshTokenStore as onPhones } from './refresh-token';

const nothing = () => Promise.resolve(undefined);

/** The browser holds the token in an HttpOnly cookie, which only the server can read or change. */
export const refreshTokenStore: typeof onPhones = {
  inCookie: true,
  read: nothing,
  save: nothing,
  remove: nothing,
};
