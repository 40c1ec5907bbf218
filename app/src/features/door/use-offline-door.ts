import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { loadQrDecoder } from '../../device/qr-decoder';
import { recount } from './headcount';
import { OfflineDoor } from './offline/offline-door';
import { IN_ROUNDS, portsAt } from './wiring';

/** Keeps a store's door ready to lose the network, and syncs it whenever there is one. */
export function useOfflineDoor(storeId: string, showId: string | undefined) {
  const [door] = useState(() => new OfflineDoor(storeId, portsAt(storeId)));
  const { error, isFetchedAfterMount } = useQuery({
    queryKey: ['door sync', storeId, showId],
    queryFn: () => door.sync(showId).then(() => null),
    ...IN_ROUNDS,
  });
  useEffect(
    () => door.status.subscribe((after, before) => after.unsynced < before.unsynced && recount()),
    [door],
  );
  // The camera may first be wanted after the network has gone. If this fails, the viewfinder says so then.
  useEffect(() => void loadQrDecoder().catch(() => undefined), []);

  return { door, status: useStore(door.status), sync: { error, isFirst: !isFetchedAfterMount } };
}

export type Readiness = ReturnType<typeof useOfflineDoor>;
