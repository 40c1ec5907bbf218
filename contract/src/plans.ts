import { type AmountRange, naira } from './money.ts';
import type { Parsed } from './parsed.ts';

export const PLAN_RANGE: AmountRange = { minKobo: naira(50), maxKobo: naira(1_000_000) };

/** The provider's name for a biller or a plan. */
export function parseProviderCode(typed: string): Parsed<string> {
  const code = typed.trim();
  return /^[\w-]{1,40}$/.test(code)
    ? { value: code }
    : { error: 'A code has up to 40 letters, digits and dashes, with no spaces.' };
}
