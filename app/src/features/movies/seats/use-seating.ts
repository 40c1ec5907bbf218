import { useEffect, useRef } from 'react';
import { useApi } from '../../../api/client';
import { useStream } from '../../../api/stream';

/** At a premiere seats change many times a second, and every reload costs data. */
const GATHER_MS = 1000;

/** A showtime's seats, kept current while the screen is in front. */
export function useSeating(id: string) {
  const seating = useApi('GET /showtimes/:id', { params: { id } }, { staleTime: 0 });
  useFollowSeats(id, seating.refetch);
  return seating;
}

export function useFollowSeats(id: string, refetch: () => Promise<unknown>): void {
  const reload = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reading = useRef<Promise<unknown>>(Promise.resolve());

  useStream('GET /showtimes/:id/stream', { params: { id } }, () => {
    const read = () => {
      reload.current = undefined;
      reading.current = refetch();
    };
    // Reloads take turns. On a slow network each would otherwise cancel the last, and none would land.
    reload.current ??= setTimeout(() => void reading.current.then(read), GATHER_MS);
  });
  useEffect(() => () => clearTimeout(reload.current), []);
}
