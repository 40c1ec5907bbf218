import { notifyManager, type Query, type QueryState } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from './client';
import { useOnline } from './connection';
import { isUncertain } from './errors';

const cache = queryClient.getQueryCache();

const startedAt = Date.now();

export const isFromEarlierVisit = (dataUpdatedAt: number): boolean => dataUpdatedAt < startedAt;

const subscribe = (changed: () => void) => cache.subscribe(notifyManager.batchCalls(changed));

const gaveUp = ({ error, fetchStatus }: QueryState) => isUncertain(error) && fetchStatus === 'idle';

const isOnScreen = (query: Query) =>
  query.isActive() && query.observers.some(({ options }) => options.meta?.onScreen);

/** When the oldest answer on the screen that cannot be refreshed was fetched, by the phone's clock. */
export function useStaleSince(): number | undefined {
  const online = useOnline();
  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .findAll({ predicate: isOnScreen })
      .filter(({ state }) => state.data !== undefined && (!online || gaveUp(state)))
      .map(({ state }) => state.dataUpdatedAt);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}

const hasAnswer = ({ state }: Query) => state.data !== undefined;

/** Whether answers have begun to come, and the screen in front waits for no more of them. */
export const useScreenHasLoaded = (): boolean =>
  useSyncExternalStore(
    subscribe,
    () =>
      cache.getAll().some(hasAnswer) &&
      cache.findAll({ fetchStatus: 'fetching', predicate: isOnScreen }).every(hasAnswer),
  );
