import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { ofetch } from 'ofetch';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from './address';
import { setServerTime } from './clock';

const CHECK_EVERY_MS = 5000;

/**
 * Only our own server's answers decide whether we are online: a phone that is out of data is still
 * "connected", and its network answers with pages of its own. Returns whether this answer was ours.
 */
export function noteAnswer(headers?: Pick<Headers, 'get'>): boolean {
  const serverMs = Number(headers?.get('server-time'));
  if (serverMs) setServerTime(serverMs);
  onlineManager.setOnline(serverMs > 0);
  return serverMs > 0;
}

export async function checkConnection(): Promise<void> {
  const options = { timeout: 2 * CHECK_EVERY_MS, retry: false, ignoreResponseError: true } as const;
  const response = await ofetch.raw(serverUrl('/health'), options).catch(() => undefined);
  noteAnswer(response?.headers);
}

/** What the device says of its network is only a hint that it is time to check. */
export function watchConnection(): void {
  NetInfo.configure({ reachabilityUrl: serverUrl('/health'), reachabilityShouldRun: () => false });

  onlineManager.setEventListener(() => {
    const stopHearing = NetInfo.addEventListener(() => void checkConnection());
    const timer = setInterval(() => {
      if (!onlineManager.isOnline() && focusManager.isFocused()) void checkConnection();
    }, CHECK_EVERY_MS);
    return () => {
      stopHearing();
      clearInterval(timer);
    };
  });

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

export const useOnline = (): boolean =>
  useSyncExternalStore(
    (changed) => onlineManager.subscribe(changed),
    () => onlineManager.isOnline(),
  );

/** For a money button's `disabledBecause`. Its form stays editable, and nothing is queued for later. */
export const useOfflineReason = (): string | false =>
  !useOnline() && 'You’re offline. Reconnect to continue.';
