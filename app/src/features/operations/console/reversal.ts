import type { PaymentCase } from '@faaji/contract/api/support';
import { formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';

const TICKETS = 'The tickets stop admitting, whoever holds them.';
const VENDED = 'What the provider delivered cannot be recalled, so agree this with them first.';

/** What else a reversal undoes, for the kinds where it can. */
const UNDONE: Partial<Record<PaymentCase['kind'], string>> = {
  movie: TICKETS,
  event: TICKETS,
  food: 'The order is cancelled.',
  send: 'It is taken from the recipient, unless they have spent it.',
  donate: 'It comes off what the charity is owed.',
  instore: 'It comes off what the store is owed.',
  lottery: 'The entries are withdrawn, unless the draw has its result.',
};

/** What reversing a payment would do, and the button that does it. Nothing if there is nothing to reverse. */
export function reversalOf(payment: PaymentCase): { label: string; effect: string } | undefined {
  const { request, kind, status, awaiting, amountKobo, totalKobo, points } = payment;
  if (!request || (status !== 'pending' && status !== 'success')) return undefined;
  if (awaiting === 'charge') {
    return {
      label: 'Give up on the charge',
      effect: 'Giving up moves no money. If the bank charges the card later, it goes to the wallet.',
    };
  }
  const label = `Reverse ${formatNaira(totalKobo)}`;
  if (kind === 'fund') {
    const effect = `Reversing takes ${formatNaira(amountKobo)} out of the wallet. Refund the card at the gateway yourself.`;
    return { label, effect };
  }
  const refund = `Reversing returns ${formatNaira(totalKobo)} to the wallet`;
  if (status === 'pending') return { label, effect: `${refund}, even if the provider delivers later.` };
  return {
    label,
    effect: `${refund}${points > 0 ? ` and takes back ${plural(points, 'point')}` : ''}. ${UNDONE[kind] ?? VENDED}`,
  };
}
