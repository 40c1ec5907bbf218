import { SECOND_MS } from '@faaji/contract/time';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { api } from '../../api/client';
import { serverNow } from '../../api/clock';
import { personalStorage } from '../../device/storage';
import type { DoorPorts } from './offline/ports';

/** Runs a query at once, on reconnecting, and then again and again for as long as there is a network. */
export const IN_ROUNDS = { refetchInterval: 15 * SECOND_MS, staleTime: 0, gcTime: 0 };

export const portsAt = (storeId: string): DoorPorts => ({
  storage: personalStorage,
  now: serverNow,
  sha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
  fetchIndex: (query) => api('GET /stores/:storeId/door-lists', { params: { storeId }, query }),
  fetchPage: (showId, query) =>
    api('GET /stores/:storeId/door-lists/:showId', { params: { storeId, showId }, query }),
  sendScans: (scans) => api('POST /stores/:storeId/offline-scans', { params: { storeId }, body: { scans } }),
});
