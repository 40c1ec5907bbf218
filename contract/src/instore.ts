import { afterDiscount, type AmountRange, naira, parseNaira } from './money.ts';
import type { Parsed } from './parsed.ts';

export const STORE_BILL_RANGE: AmountRange = { minKobo: 1, maxKobo: naira(10_000_000) };

export const nothingToPayError = (billKobo: number, discountPct: number): string | undefined =>
  afterDiscount(billKobo, discountPct) > 0
    ? undefined
    : 'After the discount there is nothing to pay. Check the amount.';

/** Reads a store's bill as typed, into kobo before the discount. */
export function parseStoreBill(typed: string, discountPct: number): Parsed<number> {
  const bill = parseNaira(typed, STORE_BILL_RANGE);
  if (bill.error !== undefined) return bill;
  const error = nothingToPayError(bill.value, discountPct);
  return error ? { error } : bill;
}
