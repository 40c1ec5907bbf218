import { LIMITS } from '@faaji/contract/limits';
import { COLUMNS, type TypedRow } from './header.ts';
import { tooManyRows } from './sheet.ts';
import { splitMoment, startsIn } from './times.ts';

export interface TypedShowtime extends TypedRow {
  /** The columns that were blank, and took their cells from above. */
  carried: string[];
  /** Its row lists other times too. */
  sharesRow: boolean;
}

function separateMoment(row: TypedRow, now: Date): TypedRow {
  const [inDate, inTime] = [splitMoment(row.date, now), splitMoment(row.time, now)];
  return {
    ...row,
    date: inDate.date ?? (row.date || inTime.date) ?? '',
    time: inTime.time ?? (row.time || inDate.time) ?? '',
  };
}

/** Managers write a date or a screen once for all the rows under it. A row with no title repeats the rest too. */
const carriedInto = (row: TypedRow, above?: TypedRow) =>
  COLUMNS.filter(
    (column) =>
      !row[column] &&
      above?.[column] &&
      (row.movie ? column === 'date' || column === 'screen' : column !== 'time'),
  );

/** One entry for each showtime that the rows mean, without their headings, totals and notes. */
export function spellOut(rows: TypedRow[], isMovie: (title: string) => boolean, now: Date): TypedShowtime[] {
  const showtimes: TypedShowtime[] = [];
  let above: TypedRow | undefined;
  for (const row of rows.map((each) => separateMoment(each, now))) {
    if (!(row.time || row.date || isMovie(row.movie))) {
      // A note, such as a day's name, may change what the rows under it mean.
      above = undefined;
      continue;
    }
    const isHeading = !row.time && COLUMNS.filter((column) => row[column]).length <= 1;
    const carried = carriedInto(row, above);
    for (const column of carried) row[column] = above?.[column] ?? '';
    above = row;
    if (isHeading) continue;

    const starts = startsIn(row.time);
    showtimes.push(...starts.map((time) => ({ ...row, time, carried, sharesRow: starts.length > 1 })));
    if (showtimes.length > LIMITS.sheetRows) throw tooManyRows();
  }
  return showtimes;
}
