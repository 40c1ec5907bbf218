import type { Me } from '@faaji/contract/api/identity';
import { LIMITS } from '@faaji/contract/limits';
import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { createContext, use, useSyncExternalStore } from 'react';
import { createJSONStorage } from 'zustand/middleware';
import { queryClient } from '../api/client';
import { dropTokens, finishSignOut, keepTokens, whenSignedOut } from '../api/tokens';
import { send } from '../api/transport';
import { deviceName } from '../device/name';
import { onChangeInOtherTab } from '../device/other-tabs';
import { refreshTokenStore } from '../device/refresh-token';
import {
  forgetEverything,
  personalStorage,
  remembered,
  startRemembering,
  stopRemembering,
} from '../device/storage';

const SESSION_KEY = 'session';

interface Session {
  me: Me | null;
}

/** Who is signed in on this device. It is kept here so that the app opens without the network. */
export const useSession = remembered<Session>(SESSION_KEY, { me: null });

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
  // Left until later, it would end the new sign-in and not the old.
  await finishSignOut();
  const { me, ...tokens } = await send('POST /auth/sessions', {
    body: { phone, code, device, cookie: refreshTokenStore.inCookie },
  });
  await keepTokens(tokens);
  await startRemembering();
  queryClient.removeQueries();
  useSession.setState({ me });
}

async function forgetPerson(): Promise<void> {
  await forgetEverything();
  queryClient.clear();
}

export async function signOut(): Promise<void> {
  await Promise.all([dropTokens(), forgetPerson()]);
}

/** Tabs share one cookie and one storage, so all of them follow a sign-in or a sign-out. */
async function followOtherTab(): Promise<void> {
  const saved = await createJSONStorage<Session>(() => personalStorage)?.getItem(SESSION_KEY);
  const userId = saved?.state.me?.id;
  if (userId === useSession.getState().me?.id) return;
  if (!userId) return forgetPerson();
  stopRemembering();
  await reloadAppAsync();
}

const retrySignOut = () => void finishSignOut().catch(() => undefined);

/** Keeps this device, its other tabs and the server agreed on who is signed in. */
export function watchSession(): void {
  whenSignedOut(signOut);
  onChangeInOtherTab(SESSION_KEY, followOtherTab);
  retrySignOut();
  onlineManager.subscribe((online) => online && retrySignOut());
}
