import { plural } from '@faaji/contract/words';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMe } from '../../core/session';
import { Outbox } from './offline/outbox';
import { shelvesOf } from './offline/shelf';
import { IN_ROUNDS, portsAt } from './wiring';

async function openOutbox(storeId: string): Promise<Outbox> {
  const ports = portsAt(storeId);
  // Whatever the device fails to read or to forget is sent in the next round.
  const outbox = new Outbox(
    ports,
    shelvesOf(storeId, ports.storage, () => undefined),
  );
  await outbox.restore();
  return outbox;
}

async function sendLeftovers(storeId: string): Promise<null> {
  await (await openOutbox(storeId)).sendAll();
  return null;
}

/** Signing out wipes the device, and with it any scans that only the device knows of. */
export function useUnsyncedWarning(): string | undefined {
  const storeIds = useMe().stores.map(({ id }) => id);
  const { data: count } = useQuery({
    queryKey: ['unsynced scans', storeIds],
    queryFn: async () =>
      (await Promise.all(storeIds.map(openOutbox))).reduce((sum, { waiting }) => sum + waiting.size, 0),
    networkMode: 'always',
    subscribed: useIsFocused(),
    ...IN_ROUNDS,
  });
  if (!count) return undefined;
  return `This phone holds ${plural(count, 'door scan')} not yet synced. Signing out erases that record, so the same ticket could admit again. Get online and let it sync first.`;
}

/** Syncs, from any screen, the scans of a door that was closed before the network came back. */
export function LeftoverScans() {
  useQueries({
    queries: useMe().stores.map(({ id }) => ({
      queryKey: ['leftover scans', id],
      queryFn: () => sendLeftovers(id),
      ...IN_ROUNDS,
    })),
  });
  return null;
}
