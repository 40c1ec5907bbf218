import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { callForEachDue } from '../../platform/due-calls.ts';
import { transact } from '../../platform/scope.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';
import { askProvider, GATEWAY_TIMEOUT_MS } from './gateway.ts';
import { lockPayment, record } from './payments.ts';
import { settle } from './settle.ts';
import * as steps from './steps.ts';
import type { PaymentRow } from './tables.ts';

/** How long we go on asking about a call after settling its payment by hand. */
const AFTERWATCH_MS = 30 * DAY_MS;

const backoffMs = (attempts: number) => Math.min(2 * SECOND_MS * 1.4 ** attempts, 10 * MINUTE_MS);

/** Moves a payment on until it ends or its provider has no answer. No connection is held while asking. */
export async function advance(ctx: Context, payment: PaymentRow): Promise<PaymentRow> {
  if (!payment.awaiting) return payment;
  const outcome = await askProvider(ctx, payment);

  const next = await transact(ctx, async (tx) => {
    const current = await lockPayment(tx, payment.id);
    // Another server heard the same answer first, and carries the payment on.
    if (current.awaiting !== payment.awaiting) return { payment: current, moved: false };
    if (!outcome) return { payment: await keepWaiting(tx, current), moved: false };
    return { payment: await settle(tx, current, outcome), moved: true };
  });
  return next.moved ? advance(ctx, next.payment) : next.payment;
}

function keepWaiting(tx: Transaction, payment: PaymentRow): Promise<PaymentRow> {
  const now = tx.clock.now();
  const pending = payment.status === 'pending';
  if (!pending && now > addMs(payment.createdAt, AFTERWATCH_MS)) {
    return record(tx, payment, { awaiting: null, nextAttemptAt: null });
  }
  const news = pending && payment.attempts === 0 ? [steps.waiting(payment)] : [];
  return record(tx, payment, { nextAttemptAt: addMs(now, backoffMs(payment.attempts)) }, ...news);
}

/** Claims a locked payment for one more question to its provider. */
function claimToAsk(tx: Transaction, payment: PaymentRow): Promise<PaymentRow> {
  const lease = { attempts: payment.attempts + 1, nextAttemptAt: addMs(tx.clock.now(), GATEWAY_TIMEOUT_MS) };
  const news = payment.status === 'pending' && payment.attempts === 0 ? [steps.askedAgain] : [];
  return record(tx, payment, lease, ...news);
}

/** Asks a locked payment's provider out of turn, once the transaction commits. */
export async function askAgain(ctx: Context, tx: Transaction, payment: PaymentRow): Promise<void> {
  const claimed = await claimToAsk(tx, payment);
  tx.afterCommit(() => advance(ctx, claimed));
}

/** Finds payments whose provider was silent or whose server died. */
export const recoverPayments: Sweep<Context> = {
  name: 'recover payments',
  everyMs: SECOND_MS,
  runsAtOnce: GATEWAY_TIMEOUT_MS / SECOND_MS + 1,
  run: callForEachDue(
    (db, now) => db.selectFrom('payments').selectAll().where('nextAttemptAt', '<=', now),
    claimToAsk,
    advance,
  ),
};
