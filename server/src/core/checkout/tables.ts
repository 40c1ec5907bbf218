import type { PaymentKind, RequestOf } from '@faaji/contract/api';
import type { Payment, TimelineStep } from '@faaji/contract/api/payments';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Account } from '../ledger/accounts.ts';

/** Read as a value, written as JSON text. */
type Json<Value> = ColumnType<Value, string | undefined, string>;

interface PaymentsTable {
  id: string;
  userId: string;
  kind: Payment['kind'];
  status: Payment['status'];
  direction: Payment['direction'];
  request: Json<RequestOf<PaymentKind> | null>;
  terms: Json<unknown>;
  title: string;
  subtitle: string;
  imageUrl: string | null;
  lines: Json<Payment['lines']>;
  facts: Json<Payment['facts']>;
  amountKobo: number;
  feeKobo: Generated<number>;
  totalKobo: GeneratedAlways<number>;
  points: Generated<number>;
  payee: Account;
  payeeName: string;
  sources: Generated<Payment['sources']>;
  paidWith: string | null;
  cardToken: string | null;
  awaiting: 'charge' | 'vend' | null;
  attempts: Generated<number>;
  nextAttemptAt: Date | null;
  externalRef: string | null;
  tokens: Generated<string[]>;
  timeline: Json<TimelineStep[]>;
  causeId: string | null;
  /** When it was quoted, and from then on when it was confirmed. */
  createdAt: Date;
  expiresAt: Date;
  /** When a store may be paid out for it. */
  payableAt: Date | null;
}

export type PaymentRow<Terms = unknown> = Omit<Selectable<PaymentsTable>, 'terms'> & { terms: Terms };

export type Step = Omit<TimelineStep, 'at'>;

declare module '../../platform/database.ts' {
  interface Tables {
    payments: PaymentsTable;
    services: { kind: PaymentKind; feeKobo: number; switchedOff: Generated<boolean> };
    cards: {
      id: Generated<string>;
      userId: string;
      gatewayToken: string;
      fingerprint: string;
      brand: string;
      last4: string;
      expiry: string;
      createdAt: Date;
    };
    cardSetups: { id: Generated<string>; userId: string; createdAt: Date };
  }
}
