import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { nextAfter } from '@faaji/contract/schedules';
import { startPayment } from '../../core/checkout/confirm.ts';
import { quote } from '../../core/checkout/quote.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context, Transaction } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { lockWallet } from '../../core/ledger/wallets.ts';
import { notify } from '../../core/notices/notices.ts';
import type { Refusal } from '../../platform/errors.ts';
import { refusalOf } from '../../platform/scope.ts';
import { activeFrom, updateRule } from './rules.ts';
import type { RuleRow } from './tables.ts';

export const runsOf = (ctx: Context, ruleId: string) =>
  ctx.db
    .selectFrom('airtimeRuns')
    .leftJoin('payments', 'payments.id', 'airtimeRuns.paymentId')
    .selectAll('airtimeRuns')
    .select((eb) => eb.fn.coalesce('payments.status', eb.val('failed' as const)).as('status'))
    .where('ruleId', '=', ruleId);

/** Runs a locked rule that is due. Returns the payment that now awaits its provider, unless it was refused. */
export async function runRule(
  tx: Transaction,
  rule: RuleRow & { nextRunAt: Date },
): Promise<PaymentRow | undefined> {
  const { id: ruleId, userId, phone, amountKobo, nextRunAt: dueAt } = rule;
  await lockFunds(tx, userId);

  let payment: PaymentRow | undefined;
  const refusal = await refusalOf(tx, async () => {
    const quoted = await quote(tx, userId, { kind: 'airtime', phone, amountKobo });
    payment = await startPayment(tx, quoted, { type: 'wallet' });
  });

  const ranAt = tx.clock.now();
  await tx.db
    .insertInto('airtimeRuns')
    .values({ ruleId, dueAt, ranAt, amountKobo, paymentId: payment?.id, failure: refusal?.message })
    .execute();
  if (refusal) await failRun(tx, rule, refusal);
  else await updateRule(tx, rule, activeFrom(nextAfter(rule, ranAt)));
  return payment;
}

/** A refused debit lets go of the wallet. A funding that landed just then would find no failed rule to wake. */
async function lockFunds(tx: Transaction, userId: string): Promise<void> {
  await lockCustomer(tx, userId);
  await lockWallet(tx, userId);
}

async function failRun(tx: Transaction, rule: RuleRow, { code, message: failure }: Refusal): Promise<void> {
  // No funding would end these, so the rule skips this run and keeps its schedule.
  if (code === 'frozen' || code === 'recent_pin_reset')
    await updateRule(tx, rule, activeFrom(nextAfter(rule, tx.clock.now())));
  else await updateRule(tx, rule, { status: 'failed', nextRunAt: null, failure });
  await notify(tx, rule.userId, {
    type: 'autorecharge_failed',
    title: 'Auto-recharge failed',
    body: `${formatPhone(rule.phone)} did not get its ${formatNaira(rule.amountKobo)}. ${failure}`,
    link: `/airtime/rules/${rule.id}`,
  });
}
