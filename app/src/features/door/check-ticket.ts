import type { ScanRequest } from '@faaji/contract/api/door';
import { SECOND_MS } from '@faaji/contract/time';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../../api/client';
import { isUncertain } from '../../api/errors';
import type { DoorVerdict, OfflineDoor } from './offline/offline-door';

/** How long a guest waits for the server before the list answers. */
const PATIENCE_MS = 3 * SECOND_MS;

/** Gives up on a network that hangs, and calls it offline so that the next guests need not wait too. */
function unlessSlow<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      onlineManager.setOnline(false);
      resolve(undefined);
    }, PATIENCE_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Asks the server, and failing that the list. Both get the same `scanId`, so a request that did arrive is not
 * a second admission. `insist` asks however bad the network seems, and waits for it.
 */
export async function checkTicket(
  door: OfflineDoor,
  body: ScanRequest,
  insist = false,
): Promise<DoorVerdict> {
  // Looked up first: later, the list could show the ticket as used by this very scan.
  const listing = await door.find(body.qrCode);
  const hasList = listing !== undefined || door.status.getState().listedAt !== undefined;
  const mustAsk = insist || !hasList;
  if (door.isUnsynced(listing) || !(mustAsk || onlineManager.isOnline())) return door.judge(body, listing);

  const request = api('POST /stores/:storeId/scans', { params: { storeId: door.storeId }, body });
  const verdict = await (mustAsk ? request : unlessSlow(request)).catch((error: unknown) => {
    if (!hasList || !isUncertain(error)) throw error;
  });
  if (!verdict) return door.judge(body, listing);
  await door.note(listing, verdict.result);
  return verdict;
}
