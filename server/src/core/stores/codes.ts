import { SHORT_CODE_ALPHABET, STORE_CODE_LENGTH } from '@faaji/contract/short-codes';
import { randomCode } from '../../platform/random-code.ts';

// On a worn poster these pass for O, I, 8, 5 and 2.
const ALPHABET = SHORT_CODE_ALPHABET.replace(/[01BSZ]/g, '');

/** The code for a new retail store's poster. */
export const newStoreCode = (): string => randomCode(STORE_CODE_LENGTH, ALPHABET);
