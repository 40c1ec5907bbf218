import { updateReceipts } from '../checkout/personal.ts';
import type { PaymentRow } from '../checkout/tables.ts';
import type { Transaction } from '../context.ts';

/** Takes the phone numbers off someone's receipts of one kind. */
export const eraseLines = (tx: Transaction, userId: string, kind: PaymentRow['kind']) =>
  updateReceipts(tx, userId, kind).set({ terms: '{}', payeeName: 'a phone line' });
