import type { refreshTokenStore as onPhones } from './refresh-token';

declare global {
  /** Set by public/head-start.js. */
  var takeEarlyTokens: typeof onPhones.renewedEarly | undefined;
}

const nothing = () => Promise.resolve(undefined);

/** The browser holds the token in an HttpOnly cookie, which only the server can read or change. */
export const refreshTokenStore: typeof onPhones = {
  inCookie: true,
  read: nothing,
  save: nothing,
  remove: nothing,
  renewedEarly: () => globalThis.takeEarlyTokens?.(),
};
