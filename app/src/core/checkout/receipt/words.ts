import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { formatDate, formatTime, inLagos } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import { STATUSES } from '../statuses';

export const paidAt = ({ createdAt }: Payment): string =>
  `${formatDate(createdAt)} ${inLagos(createdAt).year}, ${formatTime(createdAt)}`;

/** Sent to a number with no account, and still waiting for it. */
export const isHeld = ({ timeline }: Payment): boolean => timeline.at(-1)?.step === 'held';

export const standing = (payment: Payment) => STATUSES[isHeld(payment) ? 'held' : payment.status];

/** Beside a food order, “Delivered” would be read as the food. */
const GONE: Partial<Record<Payment['kind'], string>> = { reversal: 'Returned', food: 'With the store' };

/** It ended without the customer ever getting what it was for. */
export const fellThrough = ({ status, timeline }: Payment): boolean =>
  (status === 'failed' || status === 'reversed') &&
  !timeline.some(({ step }) => step === 'delivered' || step === 'delivered_late');

/** The short answer to "Where is my money?". */
export function whereabouts(payment: Payment): string {
  if (isHeld(payment)) return 'Held safely';
  const { kind, status, direction } = payment;
  const gone = GONE[kind] ?? 'Delivered';
  const incoming = direction === 'in';
  return {
    quoted: 'Not charged',
    pending: 'On its way',
    success: incoming ? 'In your wallet' : gone,
    failed: 'Not charged',
    reversed: incoming ? 'Undone' : 'Back in wallet',
  }[status];
}

/** A receipt for someone else's eyes, so without the balance or any token. */
export const receiptText = (payment: Payment): string =>
  [
    `${APP_NAME} receipt: ${standing(payment).label}`,
    `${formatNaira(payment.totalKobo)} · ${payment.title}`,
    payment.subtitle,
    ...payment.facts.map(({ label, value }) => `${label}: ${value}`),
    paidAt(payment),
    `Reference: ${payment.reference}`,
  ].join('\n');
