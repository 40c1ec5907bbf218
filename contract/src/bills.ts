import { type AmountRange, naira } from './money.ts';
import type { Parsed } from './parsed.ts';

export const BILL_SERVICES = ['prepaid', 'postpaid', 'internet'] as const;
export type BillService = (typeof BILL_SERVICES)[number];

/** Each biller's own range lies within this. */
export const BILL_RANGE: AmountRange = { minKobo: naira(50), maxKobo: naira(1_000_000) };

/** The label of a receipt's fact that says how much a token holds. */
export const UNITS_LABEL = 'Units';

const ACCOUNT_DIGITS = { min: 6, max: 20 };

/** Reads a meter or account number as it is printed or pasted. It stays text, so leading zeros survive. */
export function parseAccountNumber(typed: string): Parsed<string> {
  const { min, max } = ACCOUNT_DIGITS;
  const digits = typed.normalize('NFKC').replace(/[\s./\u200B-\u2015\u202A-\u202E\u2066-\u2069-]/g, '');
  if (digits === '') return { error: 'Enter the number on your meter or bill.' };
  if (/\D/.test(digits)) return { error: 'Use digits only, as on your meter or bill.' };
  if (digits.length < min || digits.length > max) return { error: `The number has ${min} to ${max} digits.` };
  return { value: digits };
}

/** `Imole Power, prepaid` */
export const billerName = ({ name, service }: { name: string; service: BillService }): string =>
  service === 'internet' ? name : `${name}, ${service}`;

export const accountWord = (service: BillService): string => (service === 'prepaid' ? 'Meter' : 'Account');
