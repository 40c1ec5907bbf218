import type { Notice } from '@faaji/contract/api/notices';
import { api } from '../../api/client';
import { remembered } from '../../device/storage';

/** After a long absence only this many are announced. The rest are in the list. */
const ANNOUNCED_AT_ONCE = 20;

/** The last notice that this device announced. It outlives a restart, so a closed app catches up. */
const place = remembered<{ started: boolean; lastId?: string }>('notices', { started: false });

/** Hands over each new notice once, whether a stream or a poll prompted the check. */
export function openInbox(announce: (notices: Notice[], more: boolean) => void) {
  let open = true;
  let queued = false;
  // A new device takes its place at once. Any other waits for the stream, whose greeting prompts a check.
  let checks = Promise.resolve(place.persist.rehydrate())
    .then(() => (place.getState().started ? false : fetchNew()))
    .catch(() => false);

  async function fetchNew(): Promise<boolean> {
    queued = false;
    if (!open) return false;
    const { started, lastId } = place.getState();
    const query = { after: lastId, limit: started ? ANNOUNCED_AT_ONCE : 1 };
    const { items, nextCursor } = await api('GET /notices', { query });
    if (!open) return false;

    void place.setState({ started: true, lastId: items[0]?.id ?? lastId });
    // What came before this device signed in is not news.
    if (started)
      announce(
        items.filter(({ read }) => !read),
        nextCursor !== null,
      );
    return started && items.length > 0;
  }

  return {
    /** Returns whether there was news. Checks take turns, and one that fails leaves the place for the next. */
    check(): Promise<boolean> {
      if (!queued) checks = checks.then(fetchNew).catch(() => false);
      queued = true;
      return checks;
    },
    close(): void {
      open = false;
    },
  };
}
