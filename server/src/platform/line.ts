import { LIMITS } from '@faaji/contract/limits';

export interface Waiter {
  start: () => unknown;
  refuse: () => void;
}

/**
 * First come, first served, with room for a burst. Overflowing shows that this is a flood instead, in which
 * a long line would only make everyone late, so it is cut short and stays short until it has emptied.
 */
export function openLine(places: number) {
  const waiters: Waiter[] = [];
  let flooded = false;
  return {
    isEmpty: () => waiters.length === 0,

    /** Returns whether there was room. */
    join: (waiter: Waiter): boolean => {
      waiters.push(waiter);
      flooded ||= waiters.length > places;
      const turnedAway = flooded ? waiters.splice(LIMITS.waitingInFlood) : [];
      for (const { refuse } of turnedAway) refuse();
      return turnedAway.length === 0;
    },

    startNext: (): unknown => {
      const first = waiters.shift();
      flooded &&= waiters.length > 0;
      return first?.start();
    },
  };
}
