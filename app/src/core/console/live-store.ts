import { SECOND_MS } from '@faaji/contract/time';
import { refreshAll } from '../../api/client';
import { useStream } from '../../api/stream';
import { useWorkplace } from './pages';

let refreshing = false;
let outOfDate = false;

/** In a rush, a reload for every sale would cancel the one before it, and none would finish. */
async function refreshInTurn(): Promise<void> {
  outOfDate = true;
  if (refreshing) return;
  refreshing = true;
  while (outOfDate) {
    outOfDate = false;
    await Promise.all([refreshAll(), new Promise((resolve) => setTimeout(resolve, SECOND_MS))]);
  }
  refreshing = false;
}

/** Reloads a console page as its store's sales, orders or admissions change, once a second at most. */
export function useLiveStore(): void {
  useStream('GET /stores/:storeId/stream', { params: { storeId: useWorkplace().id } }, refreshInTurn);
}
