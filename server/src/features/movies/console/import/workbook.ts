import { LIMITS } from '@faaji/contract/limits';
import { DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { Refusal } from '../../../../platform/errors.ts';
import { headerIndex } from './header.ts';

/** Deflate expands a thousandfold at most, so a step this small cannot overshoot the limit by much. */
const STEP_BYTES = 4096;

const SHEETS_SEARCHED = 5;

const EMPTY_CELL = /<c\s[^<>]*\/>/g;
const EMPTY_ROW = /<row\s[^<>]*(?:\/>|><\/row>)/g;
/** An address past column AZ or row 99,999. */
const FAR_ADDRESS = /(?<!xmlns:)\br\s*=\s*["'](?!(?:A?[A-Z])?\d{1,5}["'])/;

const tooLarge = (cause: string) =>
  new Refusal('too_large', `That workbook ${cause}. Copy the schedule alone into a new one.`);

const isSheet = (part: Buffer) => part.includes('sheetData');

export const isWorkbook = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** The first sheet that has a schedule's header, each cell as the text that a person would have typed. */
export async function readWorkbook(bytes: Buffer): Promise<string[][]> {
  try {
    // The reader bounds nothing, so it is given only parts that have been measured.
    const parts = Array.from(
      unpack(bytes),
      ([name, chunks]) => [name, trimmed(Buffer.concat(chunks))] as const,
    );
    const workbook = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    const sheets = parts.filter(([, part]) => isSheet(part)).length;
    for (let number = 1; ; number++) {
      const lines = (await readSheet(workbook, number)).map((cells) => cells.map(cellText));
      if (number >= Math.min(sheets, SHEETS_SEARCHED) || headerIndex(lines) >= 0) return lines;
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('wrong_file', 'We can’t open that workbook. Save it again as .xlsx or as CSV UTF-8.');
  }
}

/** Counts the bytes that come out, because the sizes that an archive declares can be false. */
function unpack(bytes: Buffer): Map<string, Uint8Array[]> {
  const parts = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      if ((unpackedBytes += chunk.length) > LIMITS.sheetUnpackedBytes) throw tooLarge('holds too much');
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES)
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  return parts;
}

/** The reader fills in every cell up to the farthest, and one stray value can make that billions. */
function trimmed(part: Buffer): Buffer {
  if (!isSheet(part)) return part;
  const xml = part.toString().replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
  if (FAR_ADDRESS.test(xml)) throw tooLarge('has cells far outside the schedule');
  return Buffer.from(xml);
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) {
    const moment = toMinute(cell.getTime());
    // A time by itself is counted from the workbook's first day, in 1899 or 1904.
    return cell.getUTCFullYear() <= 1904 ? moment.slice(-5) : moment.replace('T00:00', '');
  }
  if (typeof cell !== 'number') return typeof cell === 'string' ? cell : '';
  if (cell > 0 && cell < 1) return toMinute(cell * DAY_MS).slice(-5);
  // A time typed as 19.30 is stored as 19.3.
  return Number.isInteger(cell) ? String(cell) : cell.toFixed(2);
}

/** Cells hold fractions of a day, so 19:30 can come back as 19:29:59.999. */
const toMinute = (ms: number) => new Date(Math.round(ms / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16);
