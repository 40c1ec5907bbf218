import { randomInt } from 'node:crypto';
import { SHORT_CODE_ALPHABET, TICKET_CODE_LENGTH } from '@faaji/contract/short-codes';

// 160 bits. In capitals and digits they fit a coarse QR code, which a poor camera still reads.
const QR_CODE_LENGTH = 32;

const randomCode = (length: number): string =>
  Array.from({ length }, () => SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length))).join('');

/** The two codes that admit a ticket's holder. */
export const newSecrets = () => ({
  qrCode: randomCode(QR_CODE_LENGTH),
  shortCode: randomCode(TICKET_CODE_LENGTH),
});
