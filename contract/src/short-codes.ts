import type { Parsed } from './parsed.ts';
import { APP_SCHEME } from './words.ts';

/** Crockford's base 32: five bits a character, and no two that look alike. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const TICKET_CODE_LENGTH = 12;
export const STORE_CODE_LENGTH = 6;

const STORE_LINK = `${APP_SCHEME}://instore/`;

/** A code as it is stored, whatever its case, spaces and dashes, and with O for 0 or I and L for 1. */
const readShortCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

function parseShortCode(typed: string, owner: 'ticket' | 'store', length: number): Parsed<string> {
  const code = readShortCode(typed);
  const stray = new RegExp(`[^${SHORT_CODE_ALPHABET}]`, 'u').exec(code);
  if (stray) return { error: `No ${owner} code has “${stray[0]}” in it.` };
  if (code.length !== length) return { error: `A ${owner} code has ${length} letters and digits.` };
  return { value: code };
}

/** Reads the code that is printed under a ticket's QR code. */
export const parseTicketCode = (typed: string): Parsed<string> =>
  parseShortCode(typed, 'ticket', TICKET_CODE_LENGTH);

/** What a store's QR code holds: a link, so that a phone's own camera can open the app with it. */
export const storeLink = (code: string): string => STORE_LINK + code;

/** Reads a store's code, typed from its poster or scanned. */
export const parseStoreCode = (text: string): Parsed<string> =>
  parseShortCode(text.replace(STORE_LINK, ''), 'store', STORE_CODE_LENGTH);

/** `7K2M9QXD41BC` as `7K2M 9QXD 41BC`. */
export const inFours = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1 ');
