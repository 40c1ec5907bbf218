import { formatNaira } from '@faaji/contract/money';
import { CLAIM_DAYS } from '@faaji/contract/send';
import type { PaymentRow, Step } from './tables.ts';

// Every step that a payment's money can take, in the words of its receipt.

export const debited = ({ totalKobo }: PaymentRow, leftKobo: number): Step => ({
  step: 'debited',
  title: 'Wallet debited',
  detail: `${formatNaira(leftKobo + totalKobo)} to ${formatNaira(leftKobo)}`,
});

export const charging = (card: string): Step => ({
  step: 'charging',
  title: 'We asked your bank',
  detail: card,
});

export const charged = ({ totalKobo, paidWith }: PaymentRow): Step => ({
  step: 'charged',
  title: 'Card charged',
  detail: `${formatNaira(totalKobo)} from ${paidWith}`,
});

export const waiting = ({ awaiting }: PaymentRow): Step => ({
  step: 'waiting',
  ...(awaiting === 'charge'
    ? {
        title: 'Your bank has not answered yet',
        detail: 'If it charges you, you get your order or the money in your wallet.',
      }
    : {
        title: 'The provider has not answered yet',
        detail: 'We are holding your money. It comes back if this fails.',
      }),
});

export const askedAgain: Step = {
  step: 'asked_again',
  title: 'We asked again',
  detail: 'You are never charged twice.',
};

export function delivered({ amountKobo, payee, payeeName }: PaymentRow, title: string): Step {
  const amount = formatNaira(amountKobo);
  if (payee !== 'held') return { step: 'delivered', title, detail: `${amount} to ${payeeName}` };
  return {
    step: 'held',
    title: `Held for ${payeeName}`,
    detail: `They get ${amount} when they sign in. Unclaimed, it comes back to you after ${CLAIM_DAYS} days.`,
  };
}

export const failed = (title: string, detail: string): Step => ({ step: 'failed', title, detail });

export function refunded(returnedKobo: number, keptKobo: number): Step {
  const kept = keptKobo > 0 ? `, after ${formatNaira(keptKobo)} for its points that you had redeemed` : '';
  return {
    step: 'refunded',
    title: kept ? 'Refunded' : 'Refunded in full',
    detail: `${formatNaira(returnedKobo)} to your wallet${kept}`,
  };
}

export const fundingUndone = ({ amountKobo }: PaymentRow): Step => ({
  step: 'refunded',
  title: 'Funding undone',
  detail: `${formatNaira(amountKobo)} taken from your wallet`,
});

export const credited = (amountKobo: number): Step => ({
  step: 'credited',
  title: 'Wallet credited',
  detail: `${formatNaira(amountKobo)} to your wallet`,
});

export const deliveredLate: Step = {
  step: 'delivered_late',
  title: 'The provider delivered after all',
  detail: 'You keep your refund.',
};
