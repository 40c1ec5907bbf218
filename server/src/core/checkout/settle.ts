import { UNITS_LABEL } from '@faaji/contract/bills';
import { addMs } from '@faaji/contract/time';
import { refusalOf } from '../../platform/scope.ts';
import type { Outcome } from '../../ports.ts';
import type { Transaction } from '../context.ts';
import { moveMoney, settleFromClearing } from '../ledger/ledger.ts';
import { awaiting } from './gateway.ts';
import { kindOf, RESERVATION_MS } from './kind.ts';
import { record } from './payments.ts';
import { announce, refund } from './refund.ts';
import * as steps from './steps.ts';
import type { PaymentRow } from './tables.ts';

/** Acts on a provider's definite answer to the call that a locked payment awaits. */
export async function settle(tx: Transaction, asked: PaymentRow, outcome: Outcome): Promise<PaymentRow> {
  const charged = asked.awaiting === 'charge' && outcome.status === 'success' ? [steps.charged(asked)] : [];
  const answer = {
    awaiting: null,
    nextAttemptAt: null,
    cardToken: null,
    externalRef: outcome.ref,
    tokens: [outcome.token ?? []].flat(),
    ...(outcome.units && {
      facts: JSON.stringify([...asked.facts, { label: UNITS_LABEL, value: outcome.units }]),
    }),
  };
  const payment = await record(tx, asked, answer, ...charged);
  const settled = await (asked.awaiting === 'charge' ? afterCharge : afterVend)(tx, payment, outcome);
  // After the first call, the customer may no longer be looking at the screen.
  if (asked.attempts > 0 && settled.status !== asked.status) await announce(tx, settled);
  return settled;
}

async function afterCharge(tx: Transaction, payment: PaymentRow, outcome: Outcome): Promise<PaymentRow> {
  const kind = kindOf(tx, payment);
  const givenUp = payment.status !== 'pending';

  if (outcome.status === 'failed') {
    if (givenUp) return payment;
    await kind.release?.(tx, payment);
    const detail = `${outcome.reason ?? 'Your bank said no.'} No money left your card.`;
    return record(tx, payment, { status: 'failed' }, steps.failed('Card declined', detail));
  }

  await moveMoney(tx, {
    paymentId: payment.id,
    step: 'intake',
    from: 'cards',
    to: 'clearing',
    amountKobo: payment.totalKobo,
  });

  const now = tx.clock.now();
  if (givenUp || (payment.direction === 'out' && now > addMs(payment.createdAt, RESERVATION_MS))) {
    return refund(tx, payment, steps.failed('Too late for this order', 'Your bank took too long to answer.'));
  }

  const refusal = await refusalOf(tx, () =>
    kind.vend ? kind.recheck?.(tx, payment) : kind.fulfil?.(tx, payment),
  );
  if (refusal) return refund(tx, payment, steps.failed('Too late for this order', refusal.message));
  return kind.vend ? record(tx, payment, awaiting('vend', now)) : succeed(tx, payment);
}

async function afterVend(tx: Transaction, payment: PaymentRow, outcome: Outcome): Promise<PaymentRow> {
  const refunded = payment.status !== 'pending';
  if (outcome.status === 'failed') {
    const cause = steps.failed(
      'The provider failed',
      outcome.reason ?? 'It confirmed that nothing was delivered.',
    );
    return refunded ? payment : refund(tx, payment, cause);
  }
  if (refunded) return record(tx, payment, {}, steps.deliveredLate);

  await kindOf(tx, payment).fulfil?.(tx, payment);
  return succeed(tx, payment);
}

async function succeed(tx: Transaction, payment: PaymentRow): Promise<PaymentRow> {
  await settleFromClearing(tx, payment);
  return record(tx, payment, { status: 'success' }, steps.delivered(payment, kindOf(tx, payment).delivered));
}
