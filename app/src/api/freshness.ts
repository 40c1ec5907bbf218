import { notifyManager, type QueryState } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from './client';
import { useOnline } from './connection';
import { isUncertain } from './errors';

const cache = queryClient.getQueryCache();

const startedAt = Date.now();

export const isFromEarlierVisit = (dataUpdatedAt: number): boolean => dataUpdatedAt < startedAt;

const subscribe = (changed: () => void) => cache.subscribe(notifyManager.batchCalls(changed));

const gaveUp = ({ error, fetchStatus }: QueryState) => isUncertain(error) && fetchStatus === 'idle';

/** When the oldest answer in use that cannot be refreshed was fetched, by the phone's clock. */
export function useStaleSince(): number | undefined {
  const online = useOnline();
  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .findAll({ type: 'active' })
      .filter(({ state }) => state.data !== undefined && (!online || gaveUp(state)))
      .map(({ state }) => state.dataUpdatedAt);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
