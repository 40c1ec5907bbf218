import { refreshTokenStore } from '../device/refresh-token';
import { deviceFlag } from '../device/storage';
import { hasCode } from './errors';
import { type Answer, send } from './transport';

/** Set until the server has heard of a sign-out, since only it can void the refresh token. */
const signOutOwed = deviceFlag('sign-out-owed');

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;
let signingOut = Promise.resolve();
let onSignedOut: () => unknown = () => undefined;

/** Names what to do when the server says that this device is no longer signed in. */
export function whenSignedOut(listener: () => unknown): void {
  onSignedOut = listener;
}

export async function keepTokens(tokens: Answer<'POST /auth/refresh'>): Promise<string> {
  if (tokens.refreshToken) await refreshTokenStore.save(tokens.refreshToken);
  accessToken = tokens.accessToken;
  return accessToken;
}

async function tellServerOfSignOut(): Promise<void> {
  if (!(await signOutOwed.isSet())) return;
  // A refresh that is on its way would bring new tokens.
  await refreshing?.catch(() => undefined);
  await send('POST /auth/sign-out', { body: { refreshToken: await refreshTokenStore.read() } });
  accessToken = undefined;
  await refreshTokenStore.remove();
  await signOutOwed.clear();
}

/** Finishes a sign-out that the server has not heard of, if there is one. Calls take turns. */
export const finishSignOut = (): Promise<void> =>
  (signingOut = signingOut.then(tellServerOfSignOut, tellServerOfSignOut));

/** Ends the sign-in here, and at the server as soon as it can be reached. */
export async function dropTokens(): Promise<void> {
  accessToken = undefined;
  await signOutOwed.set();
  await finishSignOut().catch(() => undefined);
}

async function refresh(): Promise<string> {
  try {
    return await keepTokens(
      (await refreshTokenStore.renewedEarly()) ??
        (await send('POST /auth/refresh', { body: { refreshToken: await refreshTokenStore.read() } })),
    );
  } catch (error) {
    // Only the server's word signs someone out; a dead network does not.
    if (hasCode(error, 'signed_out')) onSignedOut();
    throw error;
  } finally {
    refreshing = undefined;
  }
}

const currentToken = () => accessToken ?? (refreshing ??= refresh());

/** Makes a request with the access token, and once more with a new one if that had expired. */
export async function withToken<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result> {
  const token = await currentToken();
  try {
    return await request(token);
  } catch (error) {
    if (!hasCode(error, 'signed_out')) throw error;
    if (accessToken === token) accessToken = undefined;
    return request(await currentToken());
  }
}
