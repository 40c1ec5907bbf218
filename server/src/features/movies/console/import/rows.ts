import { type Parsed, valueOf } from '@faaji/contract/parsed';
import { addMs, fromLagos, MINUTE_MS } from '@faaji/contract/time';
import type { NewShowtime } from '../../showtimes.ts';
import type { Slot } from '../../timetable.ts';
import { type Catalogue, movieFinder, parseFormat, parsePrice, screenFinder } from './cells.ts';
import { orderOf, parseDate } from './dates.ts';
import { COLUMNS, type TypedRow } from './header.ts';
import { spellOut } from './layout.ts';
import { is24Hour, parseTime } from './times.ts';

export type Showing = Slot & NewShowtime;
type Understood = { row: number } & (
  | { showtime: Showing; sharesRow: boolean; cause?: string }
  | { showtime?: undefined; typed: string; cause: string }
);

/** Start times, by row number, that replace those in the file. */
export type Moves = ReadonlyMap<number, string>;

/** A row's date and time are read in the light of how the rest of its sheet writes them. */
function habitsOf(rows: TypedRow[], now: Date) {
  const [dayFirst, monthFirst] = ['day', 'month'].map((order) =>
    rows.find(({ date }) => orderOf(date) === order),
  );
  const sheetIs24Hour = rows.some(({ time }) => is24Hour(time));
  const sheetIsMonthFirst = !dayFirst && monthFirst !== undefined;
  return {
    noteOnDate: (typed: string) =>
      sheetIsMonthFirst && orderOf(typed) === 'either' && `Read month first, like row ${monthFirst.row}.`,
    readTime: (typed: string) => parseTime(typed, sheetIs24Hour),
    readDate: (typed: string): Parsed<string> =>
      dayFirst && monthFirst && orderOf(typed) === 'either'
        ? {
            error: `Row ${monthFirst.row} has its month first, so this could be either day. Put every day first.`,
          }
        : parseDate(typed, now, sheetIsMonthFirst),
  };
}

const LIST = new Intl.ListFormat('en-GB');
const OVERFLOW =
  'It has more cells than the header. Put quotation marks around a price or title with a comma.';

/** Each showtime in the rows, or everything that kept it from being understood. */
export function understand(
  typedRows: TypedRow[],
  catalogue: Catalogue,
  now: Date,
  moves?: Moves,
): Understood[] {
  const [findMovie, findScreen] = [movieFinder(catalogue), screenFinder(catalogue)];
  const rows = spellOut(typedRows, (title) => !findMovie(title).error, now);
  const { readDate, readTime, noteOnDate } = habitsOf(rows, now);

  return rows.map(({ row, overflows, carried, sharesRow, ...cells }) => {
    const movie = findMovie(cells.movie);
    const read = {
      movie,
      screen: findScreen(cells.screen),
      date: readDate(cells.date),
      time: readTime(moves?.get(row) ?? cells.time),
      format: parseFormat(cells.format || (movie.value?.format ?? '')),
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

    const [{ id: movieId, title, runtimeMinutes }, screen] = [valueOf(movie), valueOf(read.screen)];
    const startsAt = fromLagos(valueOf(read.date), valueOf(read.time));
    const slot = {
      screenId: screen.id,
      screen: screen.name,
      startsAt,
      endsAt: addMs(startsAt, runtimeMinutes * MINUTE_MS),
    };
    const notes = [
      carried.length > 0 && `With the ${LIST.format(carried)} from above.`,
      noteOnDate(cells.date),
    ];
    return {
      row,
      sharesRow,
      cause: notes.filter(Boolean).join(' ') || undefined,
      showtime: { ...slot, movieId, title, format: valueOf(read.format), priceKobo: valueOf(read.price) },
    };
  });
}
