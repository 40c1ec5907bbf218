import { type SeatMap, seatMapError } from '@faaji/contract/seats';
import { useCallback, useState } from 'react';

const STEPS_KEPT = 200;

export type Drawing = ReturnType<typeof useDrawing>;

/** A seat map being edited. A change that would spoil it is refused, and any other can be undone. */
export function useDrawing(start: SeatMap) {
  const [{ map, earlier, refusal }, setState] = useState<{
    map: SeatMap;
    earlier: SeatMap[];
    refusal?: string;
  }>({
    map: start,
    earlier: [],
  });
  const change = useCallback(
    (edit: (map: SeatMap) => SeatMap) =>
      setState((state) => {
        const next = edit(state.map);
        const error = seatMapError(next);
        if (error || next.join() === state.map.join()) return { ...state, refusal: error };
        return { map: next, earlier: [state.map, ...state.earlier].slice(0, STEPS_KEPT) };
      }),
    [],
  );
  const [last, ...before] = earlier;
  return { map, refusal, change, undo: () => last && setState({ map: last, earlier: before }) };
}
