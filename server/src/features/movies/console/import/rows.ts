import type { Format } from '@faaji/contract/api/movies';
import { parseSeatPrice } from '@faaji/contract/cinema';
import { type Parsed, valueOf } from '@faaji/contract/parsed';
import { addMs, fromLagos, MINUTE_MS } from '@faaji/contract/time';
import type { NewShowtime } from '../../showtimes.ts';
import type { Slot } from '../../timetable.ts';
import { nameKey } from '../names.ts';
import { isMonthFirst, parseDate, readsEitherWay } from './dates.ts';
import type { TypedRow } from './header.ts';
import { is24Hour, parseTime, splitMoment } from './times.ts';

interface Catalogue {
  films: { id: string; title: string; runtimeMinutes: number }[];
  screens: { id: string; name: string }[];
}

export type Showing = Slot & NewShowtime;
type Understood = { row: number } & (
  { showtime: Showing } | { showtime?: undefined; typed: string; cause: string }
);

/** Start times, by row number, that replace those in the file. */
export type Moves = ReadonlyMap<number, string>;

const found = <Value>(value: Value | undefined, error: string): Parsed<Value> =>
  value ? { value } : { error };

function parseFormat(typed: string): Parsed<Format> {
  const key = nameKey(typed);
  if (/^imax([23]d)?$/.test(key)) return { value: 'IMAX' };
  if (key === '3d') return { value: '3D' };
  return /^(2d|standard|regular|)$/.test(key) ? { value: '2D' } : { error: 'Write 2D, 3D or IMAX.' };
}

/** Also reads two ways in which only a spreadsheet writes a number: `4.500,00` and `4.5E+03`. */
function parsePrice(typed: string): Parsed<number> {
  if (/^\d(\.\d+)?E\+\d\d$/.test(typed)) return parseSeatPrice(String(Number(typed)));
  const decimalComma = /^[^,]+,\d\d$/.test(typed);
  return parseSeatPrice(decimalComma ? typed.replace(/\.(?=\d{3})/g, '').replace(',', '.') : typed);
}

function filmFinder(films: Catalogue['films']) {
  const byTitle = new Map(films.map((film) => [nameKey(film.title), film]));
  return (typed: string) =>
    found(byTitle.get(nameKey(typed)), 'Unknown film. Check its spelling, or add it under Films.');
}

/** `2` will do for Screen 2, and a cinema with one screen need not name it. */
function screenFinder(screens: Catalogue['screens']) {
  const byName = new Map(screens.map((screen) => [nameKey(screen.name), screen]));
  const only = screens.length === 1 ? screens[0] : undefined;
  return (typed: string) => {
    const key = nameKey(typed);
    const screen = typed ? (byName.get(key) ?? byName.get(`screen${key}`)) : only;
    return found(screen, 'Unknown screen. Check its name, or add it under Screens.');
  };
}

function separateMoment(row: TypedRow, now: Date): TypedRow {
  const { date = row.date, time = '' } = splitMoment(row.date, now);
  return { ...row, date, time: splitMoment(row.time, now).time ?? (row.time || time) };
}

/** A row's date and time are read in the light of how the rest of its sheet writes them. */
function habitsOf(rows: TypedRow[], now: Date) {
  const monthFirst = rows.find(({ date }) => isMonthFirst(date));
  const sheetIs24Hour = rows.some(({ time }) => is24Hour(time));
  return {
    readTime: (typed: string) => parseTime(typed, sheetIs24Hour),
    readDate: (typed: string): Parsed<string> =>
      monthFirst && readsEitherWay(typed)
        ? {
            error: `Row ${monthFirst.row} has its month first, so this could be either day. Put every day first.`,
          }
        : parseDate(typed, now),
  };
}

const COLUMNS = ['film', 'screen', 'date', 'time', 'format', 'price'] as const;
const OVERFLOW =
  'It has more cells than the header. Put quotation marks around a price or title with a comma.';

/** Each row as a showtime, or with everything that kept it from being understood. */
export function understand(
  typedRows: TypedRow[],
  catalogue: Catalogue,
  now: Date,
  moves?: Moves,
): Understood[] {
  const rows = typedRows.map((row) => separateMoment(row, now));
  const [findFilm, findScreen] = [filmFinder(catalogue.films), screenFinder(catalogue.screens)];
  const { readDate, readTime } = habitsOf(rows, now);

  return rows.map(({ row, overflows, ...cells }) => {
    const read = {
      film: findFilm(cells.film),
      screen: findScreen(cells.screen),
      date: readDate(cells.date),
      time: readTime(moves?.get(row) ?? cells.time),
      format: parseFormat(cells.format),
      price: parsePrice(cells.price),
    };
    const causes = COLUMNS.filter((column) => read[column].error).map((column) =>
      cells[column] ? `“${cells[column]}”: ${read[column].error}` : `It has no ${column}.`,
    );
    // A note beside a row is harmless, unless it is the tail of a price such as 150,000.
    if (causes.length > 0 || (overflows && /^\D*\d{1,3}$/.test(cells.price))) {
      const typed = COLUMNS.map((column) => cells[column]).filter(Boolean);
      return { row, typed: typed.join(' · '), cause: overflows ? OVERFLOW : causes.join(' ') };
    }

    const [{ id: movieId, title, runtimeMinutes }, screen] = [valueOf(read.film), valueOf(read.screen)];
    const startsAt = fromLagos(valueOf(read.date), valueOf(read.time));
    const slot = {
      screenId: screen.id,
      screen: screen.name,
      startsAt,
      endsAt: addMs(startsAt, runtimeMinutes * MINUTE_MS),
    };
    return {
      row,
      showtime: { ...slot, movieId, title, format: valueOf(read.format), priceKobo: valueOf(read.price) },
    };
  });
}
