import type { FileRule } from './files.ts';
import { LIMITS } from './limits.ts';
import { type AmountRange, naira, parseNaira } from './money.ts';
import type { Parsed } from './parsed.ts';
import { addMs, DAY_MS, formatWhen } from './time.ts';

export const FORMATS = ['2D', '3D', 'IMAX'] as const;

/** The age classes of Nigeria's film censors. */
export const CERTIFICATES = ['G', 'PG', '12', '12A', '15', '18', 'RE'];

export const SEAT_PRICE_RANGE: AmountRange = { minKobo: naira(100), maxKobo: naira(500_000) };

export const SCHEDULE_FILE: FileRule = {
  name: 'a CSV or Excel (.xlsx) file',
  mediaTypes: [
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  maxBytes: LIMITS.sheetBytes,
};

export const parseSeatPrice = (typed: string): Parsed<number> => parseNaira(typed, SEAT_PRICE_RANGE);

export const runtimeError = (minutes: number): string | undefined =>
  minutes >= 1 && minutes <= LIMITS.movieMinutes
    ? undefined
    : `A movie runs for 1 to ${LIMITS.movieMinutes} minutes.`;

/** Reads `112`, `112 min`, `1h 52m` or `1:52` as 112 minutes. */
export function parseRuntime(typed: string): Parsed<number> {
  const [whole, hours = 0, minutes = 0] =
    /^(?:(\d+)(?:h|hrs?|hours?|:))?(?:(\d+)(?:m|mins?|minutes?)?)?$/i.exec(typed.replace(/\s/g, '')) ?? [];
  if (!whole) return { error: 'Enter the minutes, such as 112.' };
  const value = Number(hours) * 60 + Number(minutes);
  const error = runtimeError(value);
  return error ? { error } : { value };
}

export function parseRating(typed: string): Parsed<number | null> {
  const text = typed.trim().replace(',', '.');
  if (!text) return { value: null };
  return /^(\d(\.\d)?|10(\.0)?)$/.test(text)
    ? { value: Number(text) }
    : { error: 'Enter 0 to 10, such as 7.1.' };
}

/** Takes the id by itself, or the address of the movie's page. */
export function parseImdbId(typed: string): Parsed<string | null> {
  if (!typed.trim()) return { value: null };
  const value = /\btt\d{7,10}\b/.exec(typed.toLowerCase())?.[0];
  return value ? { value } : { error: 'Paste the movie’s IMDb address, or its id, such as tt1234567.' };
}

export function startError(startsAt: Date, now: Date): string | undefined {
  if (startsAt <= now) return `That time has passed: ${formatWhen(startsAt, now)}.`;
  const tooFar = startsAt > addMs(now, LIMITS.scheduleDays * DAY_MS);
  return tooFar ? `That is over ${LIMITS.scheduleDays} days away: ${formatWhen(startsAt, now)}.` : undefined;
}
