import { PLACE, type SeatMap } from '@faaji/contract/seats';

export const TOOLS = ['seat', 'wheelchair', 'gap', 'aisle', 'walkway'] as const;
export type Tool = (typeof TOOLS)[number];

export interface Spot {
  x: number;
  y: number;
}

/** The tools that change one place, and so can be dragged across many. */
export const isBrush = (tool: Tool) => tool !== 'aisle' && tool !== 'walkway';

export const rowCount = (map: SeatMap): number => map.filter(Boolean).length;

export const placesAcross = (map: SeatMap): number =>
  Math.max(...map.map((row) => row.replaceAll(PLACE.aisle, '').length));

/** An aisle runs the room's whole depth, between places, so it renumbers none. */
function toggleAisle(map: SeatMap, { x, y }: Spot): SeatMap {
  const next = map[y]?.[x + 1];
  if (!next) return map;
  return map.map((row) => {
    const [left, right] = [row.slice(0, x + 1), row.slice(x + 1)];
    return left + (next === PLACE.aisle ? right.replace(/^\|/, '') : right && PLACE.aisle + right);
  });
}

function toggleWalkway(map: SeatMap, { y }: Spot): SeatMap {
  const [front, back] = [map.slice(0, y + 1), map.slice(y + 1)];
  return back[0] ? [...front, '', ...back] : [...front, ...back.slice(1)];
}

export function applyTool(map: SeatMap, tool: Tool, spot: Spot): SeatMap {
  if (!isBrush(tool)) return tool === 'aisle' ? toggleAisle(map, spot) : toggleWalkway(map, spot);
  return map.map((row, y) =>
    y === spot.y ? row.slice(0, spot.x) + PLACE[tool] + row.slice(spot.x + 1) : row,
  );
}

// The room grows and shrinks at the back and on the right, where no other seat's name depends on it.
export const addRow = (map: SeatMap): SeatMap => [
  ...map,
  (map.filter(Boolean).pop() ?? '').replace(/[^|]/g, PLACE.seat),
];
export const removeRow = (map: SeatMap): SeatMap => map.slice(0, map[map.length - 2] === '' ? -2 : -1);
export const addColumn = (map: SeatMap): SeatMap => map.map((row) => row && row + PLACE.seat);
export const removeColumn = (map: SeatMap): SeatMap => map.map((row) => row.replace(/\|?.$/, ''));
