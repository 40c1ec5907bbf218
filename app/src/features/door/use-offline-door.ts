import { SECOND_MS } from '@faaji/contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { api } from '../../api/client';
import { serverNow } from '../../api/clock';
import { loadQrDecoder } from '../../device/qr-decoder';
import { recount } from './headcount';
import { OfflineDoor } from './offline/offline-door';
import type { DoorPorts } from './offline/ports';

const SYNC_EVERY_MS = 15 * SECOND_MS;

const portsAt = (storeId: string): DoorPorts => ({
  storage: AsyncStorage,
  now: serverNow,
  sha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
  fetchIndex: (query) => api('GET /stores/:storeId/door-lists', { params: { storeId }, query }),
  fetchPage: (showId, query) =>
    api('GET /stores/:storeId/door-lists/:showId', { params: { storeId, showId }, query }),
  sendScans: (scans) => api('POST /stores/:storeId/offline-scans', { params: { storeId }, body: { scans } }),
});

/** Keeps a store's door ready to lose the network, and syncs it whenever there is one. */
export function useOfflineDoor(storeId: string, showId: string | undefined) {
  const [door] = useState(() => new OfflineDoor(storeId, portsAt(storeId)));
  const { error, isFetchedAfterMount } = useQuery({
    queryKey: ['door sync', storeId, showId],
    queryFn: () => door.sync(showId).then(() => null),
    refetchInterval: SYNC_EVERY_MS,
    staleTime: 0,
    gcTime: 0,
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
