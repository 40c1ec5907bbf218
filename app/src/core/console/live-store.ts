import { SECOND_MS } from '@faaji/contract/time';
import { use } from 'react';
import { refreshAll } from '../../api/client';
import { useStream } from '../../api/stream';
import { OpenConsole, useWorkplace } from './pages';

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

/** Reloads a store's console as its sales, orders or admissions change, once a second at most. */
export function LiveStore() {
  const inBackground = use(OpenConsole).pages.some(({ Alarm }) => Alarm);
  useStream(
    'GET /stores/:storeId/stream',
    { params: { storeId: useWorkplace().id }, inBackground },
    refreshInTurn,
  );
  return null;
}
