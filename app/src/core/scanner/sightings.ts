/** Longer than a shaking hand or a hunting lens hides a code that is still being held up. */
const GONE_AFTER_MS = 3000;

/** Tells a code that has just been presented from one that the camera keeps reporting. */
export function trackSightings() {
  const lastSeenMs = new Map<string, number>();
  return {
    /** While `paused`, a new code is left unnoticed, so that it is still new afterwards. */
    isNew(code: string, nowMs: number, paused = false): boolean {
      for (const [seen, seenMs] of lastSeenMs) {
        if (nowMs - seenMs > GONE_AFTER_MS) lastSeenMs.delete(seen);
      }
      const fresh = !lastSeenMs.has(code);
      if (fresh && paused) return false;
      lastSeenMs.set(code, nowMs);
      return fresh;
    },
    forget: (): void => lastSeenMs.clear(),
  };
}
