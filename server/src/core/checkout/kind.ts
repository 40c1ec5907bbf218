import type { PaymentKind, RequestOf } from '@faaji/contract/api';
import type { Notice } from '@faaji/contract/api/notices';
import type { Payment } from '@faaji/contract/api/payments';
import { addMs, earliest, MINUTE_MS } from '@faaji/contract/time';
import { Refusal } from '../../platform/errors.ts';
import type { Context, Transaction } from '../context.ts';
import type { Account } from '../ledger/accounts.ts';
import type { PaymentRow } from './tables.ts';

/** How long stock waits for a card charge. One that succeeds later goes to the wallet. */
export const RESERVATION_MS = 30 * MINUTE_MS;

/** When a payment's seats or places stop waiting for it, which is never after the show starts. */
export const reservedUntil = ({ createdAt, terms }: PaymentRow<{ startsAt: string }>): Date =>
  earliest(addMs(createdAt, RESERVATION_MS), new Date(terms.startsAt));

export interface Price<Terms> {
  title: string;
  subtitle: string;
  imageUrl?: string | null;
  /** What is being paid for. Their sum is the price. */
  lines: Payment['lines'];
  /** More rows for the receipt. */
  facts?: Payment['facts'];
  payee: Account;
  payeeName: string;
  /** What the later steps need, as plain JSON. A quote whose terms have changed cannot be paid. */
  terms: Terms;
  /** When the offer ends, if that is sooner than quotes do. */
  expiresAt?: Date;
  /** When the customer gets what they paid for, if not at once. A store is payable the day after. */
  enjoyedAt?: Date;
}

/**
 * One thing that can be paid for: what it costs and what it delivers. The checkout does the rest.
 * Any step may throw a `Refusal`, except `fulfil` after a `vend`, when the goods have already gone.
 */
export interface Kind<Name extends PaymentKind, Terms = null> {
  sources: Payment['sources'];
  earnsPoints: boolean;
  /** The timeline's words for success, such as "Tickets issued". */
  delivered: string;
  /** Runs only before the quote, so it may ask a provider and store what `price` will need. */
  prepare?(ctx: Context, userId: string, request: RequestOf<Name>): Promise<void>;
  /** Runs for the quote and again on confirming. It changes nothing and calls no provider. */
  price(ctx: Context, userId: string, request: RequestOf<Name>): Price<Terms> | Promise<Price<Terms>>;
  /** Sets stock aside before money moves. Unless the payment is `pending`, `fulfil` follows in this transaction. */
  reserve?(tx: Transaction, payment: PaymentRow<Terms>): Promise<void>;
  /** Undoes `reserve`, for a payment that ends without being fulfilled. */
  release?(tx: Transaction, payment: PaymentRow<Terms>): Promise<void>;
  /** Runs between a card charge and its `vend`, and refuses if the offer ended while the bank took its time. */
  recheck?(tx: Transaction, payment: PaymentRow<Terms>): Promise<unknown>;
  /** What to ask the provider for. */
  vend?(payment: PaymentRow<Terms>): { type: string; target: string };
  /** Hands the goods over, in the transaction that pays the payee. */
  fulfil?(tx: Transaction, payment: PaymentRow<Terms>): Promise<void>;
  /** Undoes `fulfil`, in the transaction that refunds. */
  revoke?(tx: Transaction, payment: PaymentRow<Terms>): Promise<void>;
  /** Tells how the payment ended, in place of the checkout's own notice. */
  notice?(payment: PaymentRow<Terms>): Pick<Notice, 'type' | 'title' | 'body' | 'link'> | undefined;
}

export type Kinds = { [Name in PaymentKind]: Kind<Name, unknown> };

type AnyKind = Kind<PaymentKind, unknown>;

export const kindNamed = <Name extends PaymentKind>(ctx: Context, name: Name): Kind<Name, unknown> =>
  ctx.kinds[name];

/** The request behind a payment. Entries for money that came in by itself have none. */
export function requestOf(payment: PaymentRow): RequestOf<PaymentKind> {
  if (!payment.request)
    throw new Refusal('conflict', 'This entry is not a payment, so it cannot be changed.');
  return payment.request;
}

export const kindOf = (ctx: Context, payment: PaymentRow): AnyKind => kindNamed(ctx, requestOf(payment).kind);
