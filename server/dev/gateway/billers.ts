import { createHash } from 'node:crypto';
import { naira } from '@faaji/contract/money';

export const UNKNOWN_ACCOUNT = '00000000000';

const KOBO_PER_KWH = naira(225);
const FIRST_NAMES = ['Adaeze', 'Bọ́lá', 'Danjuma', 'Efosa', 'Halima', 'Ifeanyi', 'Morenike', 'Tamuno'];
const SURNAMES = ['Akinlade', 'Bassey', 'Dikko', 'Ezeani', 'Idahosa', 'Lawani', 'Ọláòkun', 'Tarfa'];

const digestOf = (text: string) => createHash('sha256').update(text).digest();

/** Every number but one has a holder, and always the same one. */
export function accountHolder(accountNumber: string): { customerName: string } | undefined {
  if (accountNumber === UNKNOWN_ACCOUNT) return undefined;
  const digest = digestOf(accountNumber);
  const names = [FIRST_NAMES, SURNAMES].map((list, index) => list[digest.readUInt8(index) % list.length]);
  return { customerName: names.join(' ') };
}

/** What a prepaid vend hands over. It follows from the reference, so asking again gives the same. */
export function meterCredit(reference: string, amountKobo: number): { token: string[]; units: string } {
  // Now and then a meter's key is changed, which takes extra tokens.
  const count = Math.max(1, (digestOf(reference).readUInt8() % 8) - 4);
  const tokenAt = (index: number) =>
    Array.from(digestOf(`${reference}:${index}`).subarray(0, 20), (byte) => byte % 10).join('');
  return {
    token: Array.from({ length: count }, (_, index) => tokenAt(index)),
    units: `${(amountKobo / KOBO_PER_KWH).toFixed(1)} kWh`,
  };
}
