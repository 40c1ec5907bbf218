import { DAY_MS } from '@faaji/contract/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydrateOptions, useIsRestoring } from '@tanstack/react-query';
import {
  type PersistedClient,
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import { queryClient } from '../../api/client';
import { personalStorage } from '../../device/storage';
import { CACHE_VERSION, KEPT, stillWorthShowing, worthKeeping } from './kept';

/** A ticket may be bought months before its show, and the app not opened again until the door. */
const MAX_AGE_MS = 365 * DAY_MS;
const SAVE_EVERY_MS = 250;

for (const { route } of KEPT) queryClient.setQueryDefaults([route], { gcTime: Infinity });

const readSaved: (json: string) => PersistedClient = JSON.parse;

const persister = createAsyncStoragePersister({
  storage: personalStorage,
  key: 'cache',
  throttleTime: SAVE_EVERY_MS,
  serialize: ({ clientState: { queries }, ...stamp }) =>
    JSON.stringify({ ...stamp, clientState: { queries: worthKeeping(queries), mutations: [] } }),
  deserialize(json) {
    const { clientState, ...stamp } = readSaved(json);
    return {
      ...stamp,
      clientState: { queries: stillWorthShowing(clientState.queries, Date.now()), mutations: [] },
    };
  },
  retry: removeOldestQuery,
});

// By default, a query whose refetch failed would be left out.
const dehydrateOptions: DehydrateOptions = { shouldDehydrateQuery: ({ state }) => state.data !== undefined };

const Restored = ({ children }: PropsWithChildren) => (useIsRestoring() ? null : children);

/** Draws its children once this person's last answers are back from storage, and saves new ones. */
export const OfflineCache = ({ userId, children }: PropsWithChildren<{ userId: string }>) => (
  <PersistQueryClientProvider
    key={userId}
    client={queryClient}
    persistOptions={{ persister, dehydrateOptions, maxAge: MAX_AGE_MS, buster: `${CACHE_VERSION}:${userId}` }}
  >
    <Restored>{children}</Restored>
  </PersistQueryClientProvider>
);
