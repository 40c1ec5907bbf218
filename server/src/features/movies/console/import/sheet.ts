import { LIMITS } from '@faaji/contract/limits';
import { formatCount } from '@faaji/contract/money';
import { parse } from 'csv-parse/sync';
import { Refusal } from '../../../../platform/errors.ts';
import { findHeader, HEADER_WITHIN_ROWS, isHeader, type TypedRow } from './header.ts';
import { isWorkbook, readWorkbook } from './workbook.ts';

const SEPARATORS = ['\t', ';', ',', '|'];
/** Leaves room for titles and empty rows. */
const MOST_LINES = 4 * LIMITS.sheetRows;
const MOST_COLUMNS = 52;
const CELL_LENGTH = 2 * LIMITS.movieTitleLength;

export const tooManyRows = () =>
  new Refusal(
    'too_large',
    `A schedule has ${formatCount(LIMITS.sheetRows)} rows at most. Import it in parts.`,
  );

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const fix = 'In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.';
    throw new Refusal('wrong_file', `That file is not UTF-8 text. ${fix}`);
  }
}

/** The separator is the one that splits the header, since titles and prices hold commas of their own. */
function splitText(text: string): string[][] {
  const lines = text.split(/\r\n?|\n/, MOST_LINES + 1);
  if (lines.length > MOST_LINES) throw tooManyRows();
  const top = lines.slice(0, HEADER_WITHIN_ROWS);
  const delimiter = SEPARATORS.find((mark) => top.some((line) => isHeader(line.split(mark, MOST_COLUMNS))));
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    });
  } catch {
    throw new Refusal(
      'wrong_file',
      'A quotation mark (") opens a cell and never closes. Close it or remove it.',
    );
  }
}

const tidy = (cell: string) =>
  cell &&
  cell
    .slice(0, CELL_LENGTH)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** The rows of a pasted, CSV or xlsx schedule, still as text. */
export async function readSchedule(bytes: Buffer): Promise<TypedRow[]> {
  const grid = isWorkbook(bytes) ? await readWorkbook(bytes) : splitText(decode(bytes));
  if (grid.length > MOST_LINES) throw tooManyRows();
  const lines = grid.map((cells) => cells.slice(0, MOST_COLUMNS).map(tidy));
  const header = findHeader(lines);

  const rows = lines.flatMap((cells, index) =>
    index > header.index && cells.some(Boolean) && !header.isRepeatedBy(cells)
      ? [header.label(cells, index + 1)]
      : [],
  );
  if (rows.length > LIMITS.sheetRows) throw tooManyRows();
  if (rows.length === 0) throw new Refusal('invalid_request', 'There are no showtimes under the header row.');
  return rows;
}
