import { LIMITS } from './limits.ts';
import type { Parsed } from './parsed.ts';
import { MINUTE_MS } from './time.ts';

export const HOLD_MS = 10 * MINUTE_MS;

/**
 * A screen's rows from the front, one character a place, such as `'wo|oooo|.o'`. A gap uses up its
 * number, so taking a seat out renames no other. An empty row is a walkway, and takes no letter.
 */
export type SeatMap = string[];

export const PLACE = { seat: 'o', wheelchair: 'w', gap: '.', aisle: '|' } as const;

export interface Seat {
  /** `F7` */
  name: string;
  row: string;
  number: number;
  wheelchair: boolean;
  /** Its place on the map, counted from the front left. */
  x: number;
  y: number;
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** `A` to `Z`, then `AA`. */
const rowName = (index: number): string =>
  LETTERS.charAt(Math.floor(index / LETTERS.length) - 1) + LETTERS.charAt(index % LETTERS.length);

/** Every seat of a map, in reading order. */
export function seatsOf(map: SeatMap): Seat[] {
  const seats: Seat[] = [];
  let rows = 0;
  map.forEach((places, y) => {
    if (!places) return;
    const row = rowName(rows++);
    let number = 0;
    places.split('').forEach((place, x) => {
      if (place === PLACE.aisle) return;
      number++;
      if (place === PLACE.gap) return;
      seats.push({ name: row + number, row, number, wheelchair: place === PLACE.wheelchair, x, y });
    });
  });
  return seats;
}

export function seatMapError(map: SeatMap): string | undefined {
  if (map.length > LIMITS.mapRows || map.some((row) => row.length > LIMITS.mapColumns))
    return `A map has room for ${LIMITS.mapRows} rows of ${LIMITS.mapColumns} places, counting aisles and walkways.`;
  if (map.some((row) => /[^ow.|]/.test(row)))
    return 'A map holds only seats, wheelchair places, gaps and aisles.';
  return seatsOf(map).length === 0 ? 'A screen needs at least one seat.' : undefined;
}

/** Reads `f7`, `F 7` or `F-07` as `F7`. */
export function parseSeat(typed: string): Parsed<string> {
  const [, row, number] = /^([A-Z]{1,2})[ -]?0*([1-9]\d{0,2})$/.exec(typed.trim().toUpperCase()) ?? [];
  return row && number ? { value: row + number } : { error: 'Name a seat by row and number, such as F7.' };
}

/** `Seat F7`, or `Seats F7, F8`. */
export const formatSeats = (seats: string[]): string =>
  `${seats.length === 1 ? 'Seat' : 'Seats'} ${seats.join(', ')}`;

/** Picture and sound are set up for the middle of the room, this far back. */
const BEST_DEPTH = 2 / 3;

/** The best `count` free seats side by side, with no aisle between. Wheelchair places are left for those who need them. */
export function bestTogether(seats: Seat[], taken: ReadonlySet<string>, count: number): Seat[] | undefined {
  const columns = seats.map(({ x }) => x);
  const bestX = (Math.min(...columns) + Math.max(...columns)) / 2;
  const bestY = Math.max(...seats.map(({ y }) => y)) * BEST_DEPTH;
  const distance = (run: Seat[]) =>
    run.reduce((sum, { x, y }) => sum + (x - bestX) ** 2 + (y - bestY) ** 2, 0);

  const free = seats.filter(({ name, wheelchair }) => !wheelchair && !taken.has(name));
  const runs = free.flatMap((first, index) => {
    const last = free[index + count - 1];
    return last?.y === first.y && last.x - first.x === count - 1 ? [free.slice(index, index + count)] : [];
  });
  return runs.sort((one, other) => distance(one) - distance(other))[0];
}
