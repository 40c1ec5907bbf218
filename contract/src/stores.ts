import type { Parsed } from './parsed.ts';

export const STORE_KINDS = ['cinema', 'organiser', 'restaurant', 'retail', 'charity'] as const;

/** The kinds of store that have shows and a door. */
export const VENUES: (typeof STORE_KINDS)[number][] = ['cinema', 'organiser'];

export const MAX_DISCOUNT_PCT = 99;

/** Reads `10`, `10%` or `10 % off`. Nothing at all is no discount. */
export function parseDiscount(typed: string): Parsed<number> {
  const digits = /^(\d*)\s*(%\s*(off)?)?$/i.exec(typed.normalize('NFKC').trim())?.[1];
  if (digits === undefined || Number(digits) > MAX_DISCOUNT_PCT)
    return { error: `Enter a whole percentage from 0 to ${MAX_DISCOUNT_PCT}.` };
  return { value: Number(digits) };
}
