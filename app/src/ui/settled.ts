import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** What was typed, as of the last pause: a search then costs one request, not one a letter. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
