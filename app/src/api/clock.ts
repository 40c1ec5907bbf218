import { useEffect, useState } from 'react';
import { remembered } from '../device/storage';

/** A smaller change is only the network's delay. */
const DRIFT_MS = 2000;

/** How far the server's clock was ahead of the phone's, for a start without the network. */
const lastKnown = remembered('clock', { offsetMs: 0 });
let offsetMs: number | undefined;

export function setServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
  if (Math.abs(offsetMs - lastKnown.getState().offsetMs) > DRIFT_MS) void lastKnown.setState({ offsetMs });
}

export const toServerTime = (deviceMs: number): number =>
  deviceMs + (offsetMs ?? lastKnown.getState().offsetMs);

/** The time by the server's clock, which decides every deadline. The phone's own may be wrong. */
export const serverNow = (): number => toServerTime(Date.now());

/** The server's time, redrawing the component every `everyMs`, and when the clock is corrected. */
export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const stopHearing = lastKnown.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopHearing();
    };
  }, [everyMs]);
  return now;
}
