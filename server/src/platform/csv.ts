import { pipeline, type Readable } from 'node:stream';
import { type Options, stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

/** A `kobo` column is written as a plain number of naira, which a spreadsheet can add up. */
export type CsvColumn<Row> =
  | { header: string; text: (row: Row) => string | number | null | undefined }
  | { header: string; kobo: (row: Row) => number | undefined };

const FOR_SPREADSHEETS: Options = {
  // Without the mark, Excel reads UTF-8 as a legacy encoding.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  // Money travels as a bigint, which tells it from a count, and its minus sign from a formula.
  cast: { bigint: (kobo) => (Number(kobo) / 100).toFixed(2) },
};

function cell<Row>(column: CsvColumn<Row>, row: Row) {
  if ('text' in column) return column.text(row);
  const kobo = column.kobo(row);
  return kobo === undefined ? null : BigInt(kobo);
}

/**
 * The answer of an endpoint that produces CSV. Rows are pulled only as fast as the caller reads, so a generator
 * that queries a batch at a time holds little memory and no connection. `fileName` is never a user's text.
 */
export function csvFile<Row>(
  reply: FastifyReply,
  fileName: string,
  columns: CsvColumn<Row>[],
  rows: AsyncIterable<Row> | Iterable<Row>,
): Readable {
  async function* records() {
    for await (const row of rows) yield columns.map((column) => cell(column, row));
  }
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  const writer = stringify({ ...FOR_SPREADSHEETS, columns: columns.map(({ header }) => header) });
  // A failure destroys the writer, and Fastify then logs it and breaks the download off.
  return pipeline(records(), writer, () => undefined);
}
