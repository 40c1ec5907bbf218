import type { Format } from '@faaji/contract/api/movies';
import { parseSeatPrice } from '@faaji/contract/cinema';
import type { Parsed } from '@faaji/contract/parsed';
import { nameKey } from '../names.ts';

export interface Catalogue {
  movies: { id: string; title: string; runtimeMinutes: number }[];
  screens: { id: string; name: string }[];
}

const TITLE_WITH_FORMAT = /^(.+?)[ ([-]+(imax(?: [23]d)?|[23]d)[)\]]?$/i;

const found = <Value>(value: Value | undefined, error: string): Parsed<Value> =>
  value ? { value } : { error };

/** A spreadsheet can write 2 as `02`, `2.0` or `2E+00`. */
const plainNumber = (typed: string) =>
  /^\d+(\.0)?$|^\d(\.\d+)?E\+\d\d$/.test(typed) ? String(Number(typed)) : typed;

export function parseFormat(typed: string): Parsed<Format> {
  const key = nameKey(typed);
  if (/^imax([23]d)?$/.test(key)) return { value: 'IMAX' };
  if (key === '3d') return { value: '3D' };
  return /^(2d|standard|regular|)$/.test(key) ? { value: '2D' } : { error: 'Write 2D, 3D or IMAX.' };
}

export const parsePrice = (typed: string): Parsed<number> =>
  parseSeatPrice(
    plainNumber(typed)
      // Excel's plain CSV writes ₦ as a question mark.
      .replace(/^\?/, '₦')
      // No seat costs four naira, so `4.500` is in thousands.
      .replace(/(?<=^\D*\d\d?)\.(?=\d{3}$)|\.(?=\d{3},\d\d?$)/, '')
      .replace(/(?<=^[^,]+),(?=\d\d?$)/, '.')
      .replace(
        /(\d+)(?:\.(\d{1,3}))? ?k$/i,
        (_, whole: string, part: string = '') => whole + part.padEnd(3, '0'),
      ),
  );

/** A title can end in its format, as `Orbit Nine (IMAX)` does. */
export function movieFinder({ movies }: Catalogue) {
  const byTitle = new Map(movies.map((movie) => [nameKey(movie.title), { ...movie, format: '' }]));
  return (typed: string) => {
    const [, title = typed, format = ''] = TITLE_WITH_FORMAT.exec(typed) ?? [];
    const shortened = byTitle.get(nameKey(title));
    const movie = byTitle.get(nameKey(typed)) ?? (shortened && { ...shortened, format });
    return found(movie, 'Unknown movie. Check its spelling, or add it under Movies.');
  };
}

/** `2` will do for Screen 2, and a cinema with one screen need not name it. */
export function screenFinder({ screens }: Catalogue) {
  const byName = new Map(screens.map((screen) => [nameKey(screen.name), screen]));
  const only = screens.length === 1 ? screens[0] : undefined;
  return (typed: string) => {
    const key = nameKey(plainNumber(typed));
    const screen = typed ? (byName.get(key) ?? byName.get(`screen${key}`) ?? byName.get(typed)) : only;
    return found(screen, 'Unknown screen. Check its name, or add it under Screens.');
  };
}
