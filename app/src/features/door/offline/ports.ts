import type { Conflict, ListIndex, ListPage, ListQuery, OfflineScan } from '@faaji/contract/api/door';

/** The part of AsyncStorage that a door uses. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** All that an offline door needs of the device and of the server. */
export interface DoorPorts {
  storage: Storage;
  /** In base 64. */
  sha256: (text: string) => Promise<string>;
  now: () => number;
  fetchIndex: (query: { since?: string; showId?: string }) => Promise<ListIndex>;
  fetchPage: (showId: string, query: ListQuery) => Promise<ListPage>;
  sendScans: (scans: OfflineScan[]) => Promise<{ conflicts: Conflict[] }>;
}
