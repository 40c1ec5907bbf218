import { TICKET_CODE_LENGTH } from '@faaji/contract/short-codes';
import { randomCode } from '../../platform/random-code.ts';

// 160 bits. In capitals and digits they fit a coarse QR code, which a poor camera still reads.
const QR_CODE_LENGTH = 32;

/** The two codes that admit a ticket's holder. */
export const newSecrets = () => ({
  qrCode: randomCode(QR_CODE_LENGTH),
  shortCode: randomCode(TICKET_CODE_LENGTH),
});
