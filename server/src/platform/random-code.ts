import { randomInt } from 'node:crypto';
import { SHORT_CODE_ALPHABET } from '@faaji/contract/short-codes';

export const randomCode = (length: number, alphabet = SHORT_CODE_ALPHABET): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
