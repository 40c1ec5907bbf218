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

const WENT_THROUGH = new Set(['delivered', 'delivered_late', 'held']);

/** A bank or a provider let it down, so it is worth another try. One that was undone afterwards is not. */
export const fellThrough = ({ status, timeline }: Payment): boolean =>
  (status === 'failed' || status === 'reversed') && !timeline.some(({ step }) => WENT_THROUGH.has(step));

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
