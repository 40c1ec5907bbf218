import { formatNaira } from '@faaji/contract/money';
import { addEntry } from '../../core/checkout/entries.ts';
import { lockPayment, record, referenceOf } from '../../core/checkout/payments.ts';
import type { Step } from '../../core/checkout/tables.ts';
import type { Transaction } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import { lockWallet } from '../../core/ledger/wallets.ts';
import { notify } from '../../core/notices/notices.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Sending } from './tables.ts';

/** Gives the recipient a receipt and a notice for money that has reached their wallet. Returns the receipt's id. */
export async function tellReceived(tx: Transaction, sending: Sending, userId: string): Promise<string> {
  const { id, amountKobo, facts, terms } = sending;
  const entryId = await addEntry(tx, {
    userId,
    kind: 'receive',
    title: `From ${terms.senderName}`,
    subtitle: 'To your wallet',
    amountKobo,
    facts: [...facts, { label: 'Sender’s reference', value: referenceOf(id) }],
  });
  await notify(tx, userId, {
    type: 'money_received',
    title: `${terms.senderName} sent you ${formatNaira(amountKobo)}`,
    body: terms.note ?? 'It is in your wallet.',
    link: `/payments/${entryId}`,
  });
  return entryId;
}

/** Undoes the recipient's side of a transfer, and leaves its money with the payee for the checkout to refund. */
export async function recall(tx: Transaction, sending: Sending, entryId: string): Promise<void> {
  const entry = await lockPayment(tx, entryId);
  const { userId, amountKobo } = entry;
  await requireUnspent(tx, sending, userId);
  if (sending.payee === 'held') {
    const from = walletAccount(userId);
    await moveMoney(tx, { paymentId: sending.id, step: 'unclaim', from, to: 'held', amountKobo });
  }

  const title = 'Transfer reversed';
  const detail = `${formatNaira(amountKobo)} went back to ${sending.terms.senderName}`;
  const undone: Step = { step: 'refunded', title, detail };
  await record(tx, entry, { status: 'reversed' }, undone);
  await addEntry(tx, {
    userId,
    kind: 'reversal',
    direction: 'out',
    title,
    subtitle: entry.title,
    amountKobo,
    causeId: entryId,
    timeline: [undone],
  });
  await notify(tx, userId, { type: 'payment_settled', title, body: detail, link: `/payments/${entryId}` });
}

async function requireUnspent(tx: Transaction, sending: Sending, recipientId: string): Promise<void> {
  if ((await lockWallet(tx, recipientId, sending.userId)) < sending.amountKobo) {
    throw new Refusal(
      'insufficient_funds',
      `The recipient has already spent this money. It can be reversed once their wallet holds ${formatNaira(sending.amountKobo)} again.`,
    );
  }
}
