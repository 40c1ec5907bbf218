import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { ofetch } from 'ofetch';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from './address';
import { setServerTime } from './clock';

const CHECK_EVERY_MS = 5000;

let lastAnswerAt = 0;

/**
 * Only our own server's answers decide whether we are online: a phone that is out of data is still
 * "connected", and its network answers with pages of its own. Returns whether this answer was ours.
 * `askedAt` is the `performance.now()` at which the request left.
 */
export function noteAnswer(headers?: Pick<Headers, 'get'>, askedAt = 0): boolean {
  const serverMs = Number(headers?.get('server-time'));
  if (serverMs > 0) {
    lastAnswerAt = performance.now();
    setServerTime(serverMs);
    onlineManager.setOnline(true);
    return true;
  }
  // If others were answered while this one waited, it may be the only one that was lost.
  if (lastAnswerAt > askedAt) void checkConnection();
  else onlineManager.setOnline(false);
  return false;
}

export async function checkConnection(): Promise<void> {
  const options = { timeout: 2 * CHECK_EVERY_MS, retry: false, ignoreResponseError: true } as const;
  const askedAt = performance.now();
  const response = await ofetch.raw(serverUrl('/health'), options).catch(() => undefined);
  noteAnswer(response?.headers, askedAt);
}

/** What the device says of its network is only a hint that it is time to check. */
async function takeHints(): Promise<void> {
  NetInfo.configure({ reachabilityUrl: serverUrl('/health'), reachabilityShouldRun: () => false });
  const atStart = await NetInfo.fetch();
  NetInfo.addEventListener((state) => {
    // A new listener hears the present state again. If that is "connected", the first request will tell.
    if (state !== atStart || !state.isConnected) void checkConnection();
  });
}

export function watchConnection(): void {
  void takeHints();

  onlineManager.setEventListener(() => {
    const timer = setInterval(() => {
      if (!onlineManager.isOnline() && focusManager.isFocused()) void checkConnection();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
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
