import { useEffect, useState } from 'react';

let offsetMs = 0;

export function setServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
}

/** The time by the server's clock, which decides every deadline. The phone's own may be wrong. */
export const serverNow = (): number => Date.now() + offsetMs;

/** The server's time, redrawing the component every `everyMs`. */
export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
