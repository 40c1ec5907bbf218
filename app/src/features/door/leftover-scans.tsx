import { useQueries } from '@tanstack/react-query';
import { useMe } from '../../core/session';
import { Outbox } from './offline/outbox';
import { shelvesOf } from './offline/shelf';
import { IN_ROUNDS, portsAt } from './wiring';

async function sendLeftovers(storeId: string): Promise<null> {
  const ports = portsAt(storeId);
  // Whatever the device fails to read or to forget is sent in the next round.
  const outbox = new Outbox(
    ports,
    shelvesOf(storeId, ports.storage, () => undefined),
  );
  await outbox.restore();
  await outbox.sendAll();
  return null;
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
