import { LIMITS } from '@faaji/contract/limits';
import { formatCount } from '@faaji/contract/money';
import { SECOND_MS } from '@faaji/contract/time';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { usePages } from '../../../api/client';
import { useWorkplace } from '../../../core/console/pages';
import { ringBell } from '../../../device/bell';
import { Badge } from '../../../ui/badge';
import { showToast } from '../../../ui/toast';

const RING_EVERY_MS = 20 * SECOND_MS;

export const useOrders = (live: boolean) =>
  usePages('GET /stores/:storeId/food-orders', {
    params: { storeId: useWorkplace().id },
    query: { live, limit: LIMITS.pageItems },
  });

/** Those that nobody has accepted yet, newest first. */
const useWaiting = () => useOrders(true).data?.filter(({ status }) => status === 'placed') ?? [];

export function WaitingCount() {
  const { length } = useWaiting();
  return length > 0 ? <Badge label={formatCount(length)} /> : null;
}

async function ring(): Promise<void> {
  if (await ringBell()) return;
  showToast({ icon: BellOff, title: 'An order is waiting', detail: 'Tap anywhere to let the bell ring.' });
}

/** Rings as each order arrives, and again until all are accepted. */
export function OrderBell() {
  const newestId = useWaiting()[0]?.id;
  useEffect(() => {
    if (!newestId) return undefined;
    void ring();
    const timer = setInterval(() => void ring(), RING_EVERY_MS);
    return () => clearInterval(timer);
  }, [newestId]);
  return null;
}
