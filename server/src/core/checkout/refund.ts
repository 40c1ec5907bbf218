import { formatNaira } from '@faaji/contract/money';
import { Refusal } from '../../platform/errors.ts';
import type { Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { refundPayment } from '../ledger/ledger.ts';
import { lockWallet } from '../ledger/wallets.ts';
import { notify } from '../notices/notices.ts';
import { addEntry } from './entries.ts';
import { kindOf } from './kind.ts';
import { lockPayment, record } from './payments.ts';
import * as steps from './steps.ts';
import type { PaymentRow, Step } from './tables.ts';

/**
 * Undoes a payment on someone's say-so, with what it bought and its points. `reason` goes on the receipt.
 * One that has already failed or been reversed is returned as it is.
 */
export async function reverse(
  tx: Transaction,
  paymentId: string,
  title: string,
  reason: string,
): Promise<PaymentRow> {
  const payment = await lockPayment(tx, paymentId);
  if (payment.status === 'quoted')
    throw new Refusal('conflict', 'This was never paid, so there is nothing to reverse.');
  if (payment.status === 'failed' || payment.status === 'reversed') return payment;

  const ended = await (payment.awaiting === 'charge' ? giveUp : refund)(
    tx,
    payment,
    steps.failed(title, reason),
  );
  await announce(tx, ended);
  return ended;
}

/** No money has come in, so none moves. The sweep goes on asking, and a late charge goes to the wallet. */
async function giveUp(tx: Transaction, payment: PaymentRow, cause: Step): Promise<PaymentRow> {
  await kindOf(tx, payment).release?.(tx, payment);
  return record(tx, payment, { status: 'failed' }, cause);
}

/** Returns a locked payment's money to the wallet; or, for a funding that succeeded, takes it back out. */
export async function refund(tx: Transaction, payment: PaymentRow, cause: Step): Promise<PaymentRow> {
  const kind = kindOf(tx, payment);
  const wallet = walletAccount(payment.userId);
  const holder = payment.status === 'success' ? payment.payee : 'clearing';
  const unfunding = holder === wallet;

  if (payment.status === 'success') await kind.revoke?.(tx, payment);
  if (payment.status === 'pending') await kind.release?.(tx, payment);
  if (unfunding) await requireUnspent(tx, payment);
  const keptKobo = await refundPayment(tx, payment, holder, unfunding ? 'cards' : wallet);

  const amountKobo = unfunding ? payment.amountKobo : payment.totalKobo - keptKobo;
  const timeline = [cause, unfunding ? steps.fundingUndone(payment) : steps.refunded(amountKobo, keptKobo)];
  await addEntry(tx, {
    userId: payment.userId,
    kind: 'reversal',
    direction: unfunding ? 'out' : 'in',
    title: unfunding ? 'Funding undone' : `Refund: ${payment.title}`,
    subtitle: payment.subtitle,
    amountKobo,
    causeId: payment.id,
    timeline,
  });
  return record(tx, payment, { status: 'reversed' }, ...timeline);
}

async function requireUnspent(tx: Transaction, { userId, amountKobo }: PaymentRow): Promise<void> {
  const balanceKobo = await lockWallet(tx, userId);
  if (balanceKobo < amountKobo) {
    throw new Refusal(
      'insufficient_funds',
      `This funding has been spent: the wallet holds only ${formatNaira(balanceKobo)}.`,
    );
  }
}

/** Tells the customer how a payment ended, when it did so out of their sight. */
export async function announce(tx: Transaction, payment: PaymentRow): Promise<void> {
  const last = payment.timeline.at(-1);
  const notice = kindOf(tx, payment).notice?.(payment) ?? {
    type: 'payment_settled',
    title: payment.title,
    body: `${last?.title}: ${last?.detail}`,
    link: `/payments/${payment.id}`,
  };
  await notify(tx, payment.userId, notice);
}
