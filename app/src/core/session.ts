import type { Me } from '@faaji/contract/api/identity';
import { LIMITS } from '@faaji/contract/limits';
import { createContext, use, useSyncExternalStore } from 'react';
import { queryClient } from '../api/client';
import { dropTokens, keepTokens, whenSignedOut } from '../api/tokens';
import { send } from '../api/transport';
import { deviceName } from '../device/name';
import { refreshTokenStore } from '../device/refresh-token';
import { forgetEverything, remembered } from '../device/storage';

/** Who is signed in on this device. It is kept here so that the app opens without the network. */
export const useSession = remembered<{ me: Me | null }>('session', { me: null });

export const useSessionRestored = (): boolean =>
  useSyncExternalStore(useSession.persist.onFinishHydration, useSession.persist.hasHydrated);

export const SignedInAs = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(SignedInAs);
  if (!me) throw new Error('useMe needs someone to be signed in');
  return me;
}

export async function signIn(phone: string, code: string): Promise<void> {
  const device = deviceName.slice(0, LIMITS.nameLength);
  const { me, ...tokens } = await send('POST /auth/sessions', {
    body: { phone, code, device, cookie: refreshTokenStore.inCookie },
  });
  await keepTokens(tokens);
  useSession.setState({ me });
}

export async function signOut(): Promise<void> {
  await forgetEverything();
  queryClient.clear();
  await dropTokens();
}

whenSignedOut(signOut);
