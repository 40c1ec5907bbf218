import type { Payment, Source } from '@faaji/contract/api/payments';

export interface Saved {
  paymentId: string;
  /** The PIN was sent, and the customer has not seen what came of it. */
  awaited: boolean;
}

export interface Approval {
  pin: string;
  source: Source;
}

/** What one checkout needs of the server and the device. */
export interface Ports {
  quote: () => Promise<Payment>;
  confirm: (paymentId: string, approval: Approval) => Promise<Payment>;
  find: (paymentId: string) => Promise<Payment>;
  save: (saved: Saved) => Promise<void>;
  recall: () => Promise<Saved | undefined>;
  isOnline: () => boolean;
}
