import { type Seat, type SeatMap, seatsOf } from '@faaji/contract/seats';
import { size } from '../../../ui/tokens';

export const SCREEN_HEIGHT = 36;
const AISLE = 16;
const NARROWEST = 6 * size.touch;

export type PlacedSeat = Seat & { left: number; top: number };

export interface FloorPlan {
  seats: PlacedSeat[];
  width: number;
  height: number;
}

/** Where each column or row starts, and where the last ends. One without seats is only an aisle wide. */
function edges(occupied: number[]): { starts: number[]; end: number } {
  const starts: number[] = [];
  let end = 0;
  for (let index = 0; index <= Math.max(...occupied); index++) {
    starts.push(end);
    end += occupied.includes(index) ? size.touch : AISLE;
  }
  return { starts, end };
}

/** A seat map laid out in points, at the size where every seat takes a thumb. */
export function floorPlan(map: SeatMap): FloorPlan {
  const seats = seatsOf(map);
  const [columns, rows] = [edges(seats.map(({ x }) => x)), edges(seats.map(({ y }) => y))];
  const width = Math.max(columns.end, NARROWEST);
  return {
    width,
    height: rows.end,
    seats: seats.map((seat) => ({
      ...seat,
      left: (width - columns.end) / 2 + (columns.starts[seat.x] ?? 0),
      top: rows.starts[seat.y] ?? 0,
    })),
  };
}

const ARROWS: Partial<Record<string, (seat: Seat, from: Seat) => boolean>> = {
  ArrowLeft: (seat, from) => seat.y === from.y && seat.x < from.x,
  ArrowRight: (seat, from) => seat.y === from.y && seat.x > from.x,
  ArrowUp: (seat, from) => seat.y < from.y,
  ArrowDown: (seat, from) => seat.y > from.y,
};

/** The seat that an arrow key leads to: in the nearest row that way, the nearest seat. */
export function neighbour(seats: Seat[], from: Seat, key: string): Seat | undefined {
  const away = (seat: Seat, axis: 'x' | 'y') => Math.abs(seat[axis] - from[axis]);
  return seats
    .filter((seat) => ARROWS[key]?.(seat, from))
    .sort((one, other) => away(one, 'y') - away(other, 'y') || away(one, 'x') - away(other, 'x'))[0];
}

/** The middle of these seats; with none, of the front row. */
export function middleOf(plan: FloorPlan, names: string[]): { left: number; top: number } {
  const seats = plan.seats.filter(({ name }) => names.includes(name));
  if (seats.length === 0) return { left: plan.width / 2, top: 0 };
  const mean = (side: 'left' | 'top') =>
    seats.reduce((sum, seat) => sum + seat[side], 0) / seats.length + size.touch / 2;
  return { left: mean('left'), top: mean('top') };
}
