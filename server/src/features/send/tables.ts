import type { PaymentRow } from '../../core/checkout/tables.ts';

export interface Terms {
  phone: string;
  /** Null for a number with no account. */
  recipientId: string | null;
  senderName: string;
  note: string | null;
}

export type Sending = PaymentRow<Terms>;

declare module '../../platform/database.ts' {
  interface Tables {
    transfers: {
      /** The sender's payment. Lock that before changing this row. */
      id: string;
      senderId: string;
      /** Empty once either side has closed their account. */
      phone: string;
      amountKobo: number;
      status: 'held' | 'claimed' | 'refunded';
      entryId: string | null;
      createdAt: Date;
      expiresAt: Date;
    };
  }
}
