import type { Parsed } from './parsed.ts';

const KOBO_PER_NAIRA = 100;

export const naira = (amount: number): number => amount * KOBO_PER_NAIRA;

export interface AmountRange {
  minKobo: number;
  maxKobo: number;
}

export const FUND_RANGE: AmountRange = { minKobo: naira(100), maxKobo: naira(500_000) };

export const SPEND_PER_POINT_KOBO = naira(100);

export const pointsFor = (totalKobo: number): number => Math.floor(totalKobo / SPEND_PER_POINT_KOBO);

/** Rounded down to the kobo, in the customer's favour. */
export const afterDiscount = (kobo: number, discountPct: number): number =>
  Math.floor((kobo * (100 - discountPct)) / 100);

/** `1240` as `1,240`, the same on every engine and in every locale. */
export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export function formatNaira(kobo: number): string {
  const size = Math.abs(kobo);
  const whole = formatCount(Math.floor(size / KOBO_PER_NAIRA));
  return `${kobo < 0 ? '−' : ''}₦${whole}.${String(size % KOBO_PER_NAIRA).padStart(2, '0')}`;
}

/** An amount as it would be typed into a field: `1,500` or `1,500.50`. */
export const typedNaira = (kobo: number): string => formatNaira(kobo).replace(/^₦|\.00$/g, '');

export function rangeError(kobo: number, { minKobo, maxKobo }: AmountRange): string | undefined {
  const fits = kobo >= minKobo && kobo <= maxKobo;
  return fits ? undefined : `Enter an amount from ${formatNaira(minKobo)} to ${formatNaira(maxKobo)}.`;
}

/** Reads naira as people type it, into kobo. The digits are joined as text, so no float rounds them. */
export function parseNaira(typed: string, range?: AmountRange): Parsed<number> {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^(₦|NGN|N|#)\s*|\s*(naira|NGN)$/gi, '');
  if (text === '') return { error: 'Enter an amount.' };
  if (/^[-−–]/.test(text)) return { error: 'An amount cannot be negative.' };
  if (/[^\d., ]/.test(text) || !/\d/.test(text)) return { error: 'Use digits only, such as 1,500.' };

  const [whole = '', fraction = '', ...rest] = text.split('.');
  if (rest.length > 0 || /\D/.test(fraction) || !/^(\d*|[1-9]\d{0,2}((, ?| )\d{3})+)$/.test(whole)) {
    return { error: 'Use commas for thousands and one dot for kobo, such as 1,500.50.' };
  }
  if (fraction.length > 2) return { error: 'Kobo takes two digits at most, such as 10.99.' };

  const kobo = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(kobo)) return { error: 'That amount is too large.' };
  const error = range && rangeError(kobo, range);
  return error ? { error } : { value: kobo };
}
