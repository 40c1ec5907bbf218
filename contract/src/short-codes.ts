import type { Parsed } from './parsed.ts';

/** Crockford's base 32: five bits a character, and no two that look alike. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const TICKET_CODE_LENGTH = 12;

/** A code as it is stored, whatever its case, spaces and dashes, and with O for 0 or I and L for 1. */
const readShortCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** Reads the code that is printed under a ticket's QR code. */
export function parseTicketCode(typed: string): Parsed<string> {
  const code = readShortCode(typed);
  const stray = new RegExp(`[^${SHORT_CODE_ALPHABET}]`, 'u').exec(code);
  if (stray) return { error: `No ticket code has “${stray[0]}” in it.` };
  if (code.length !== TICKET_CODE_LENGTH) {
    return { error: `A ticket code has ${TICKET_CODE_LENGTH} letters and digits.` };
  }
  return { value: code };
}

/** `7K2M9QXD41BC` as `7K2M 9QXD 41BC`. */
export const inFours = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1 ');
