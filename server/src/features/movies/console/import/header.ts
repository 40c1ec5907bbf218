import { Refusal } from '../../../../platform/errors.ts';
import { nameKey } from '../names.ts';

export const HEADER_WITHIN_ROWS = 50;
const HEADING_LENGTH = 200;

/** What managers call each column. Where a sheet has two, such as Date and Day, the earlier name wins. */
const NAMES = {
  movie: ['movie', 'film', 'movietitle', 'filmtitle', 'moviename', 'filmname', 'title', 'feature'],
  screen: [
    'screen',
    'screenname',
    'screenno',
    'screennumber',
    'hall',
    'auditorium',
    'room',
    'theatre',
    'theater',
  ],
  date: ['date', 'showdate', 'screeningdate', 'startdate', 'datetime', 'dateandtime', 'when', 'day'],
  time: ['starttime', 'showtime', 'screeningtime', 'start', 'startsat', 'time', 'session'],
  format: ['format', '2d3d', 'experience', 'version'],
  price: ['price', 'ticketprice', 'seatprice', 'adultprice', 'amount', 'cost', 'rate', 'fee'],
};
export const COLUMNS = ['movie', 'screen', 'date', 'time', 'format', 'price'] as const;
type Column = (typeof COLUMNS)[number];

export type TypedRow = Record<Column, string> & {
  /** Its number in the spreadsheet. */
  row: number;
  /** It has more cells than the header, so they may have slipped out of their columns. */
  overflows: boolean;
};

const ADVICE = 'Head the columns Movie, Screen, Date, Time, Format and Price, as in the template.';

/** Drops a note or a unit: `Date (dd/mm)`, `Prices in ₦`. */
const headingKey = (cell: string) =>
  nameKey(cell.slice(0, HEADING_LENGTH).replace(/\([^()]*\)|\[[^[\]]*\]/g, '')).replace(
    /s?((in)?(₦|ngn|naira))?$/,
    '',
  );

export function isHeader(cells: string[]): boolean {
  const keys = cells.map(headingKey);
  return Object.values(NAMES).filter((names) => names.some((name) => keys.includes(name))).length >= 3;
}

function placeOf(column: Column, keys: string[]): number {
  const name = NAMES[column].find((each) => keys.includes(each));
  if (!name) return -1;
  if (keys.indexOf(name) !== keys.lastIndexOf(name))
    throw new Refusal('invalid_request', `There are two ${column} columns. Remove or rename one.`);
  return keys.indexOf(name);
}

export const headerIndex = (lines: string[][]): number =>
  lines.slice(0, HEADER_WITHIN_ROWS).findIndex(isHeader);

/** Finds the header below any title, and with it the meaning of each column. */
export function findHeader(lines: string[][]) {
  const index = headerIndex(lines);
  const headings = lines[index];
  if (!headings) throw new Refusal('invalid_request', `We can’t find the header row. ${ADVICE}`);
  const keys = headings.map(headingKey);
  const missing = (['movie', 'date', 'price'] as const).find((column) => placeOf(column, keys) < 0);
  if (missing) throw new Refusal('invalid_request', `There is no ${missing} column. ${ADVICE}`);

  const each = <Value>(valueOf: (column: Column) => Value): Record<Column, Value> => ({
    movie: valueOf('movie'),
    screen: valueOf('screen'),
    date: valueOf('date'),
    time: valueOf('time'),
    format: valueOf('format'),
    price: valueOf('price'),
  });
  const places = each((column) => placeOf(column, keys));
  return {
    index,
    isRepeatedBy: (cells: string[]) => [places.movie, places.price].every((at) => cells[at] === headings[at]),
    label: (cells: string[], row: number): TypedRow => ({
      ...each((column) => cells[places[column]] ?? ''),
      row,
      overflows: cells.slice(headings.length).some(Boolean),
    }),
  };
}
