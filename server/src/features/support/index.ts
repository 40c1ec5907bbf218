import type { flagEndpoints } from '@faaji/contract/api/flags';
import type { supportEndpoints } from '@faaji/contract/api/support';
import { formatNaira } from '@faaji/contract/money';
import { APP_NAME } from '@faaji/contract/words';
import { audit } from '../../core/audit/audit.ts';
import { askAgain } from '../../core/checkout/advance.ts';
import { lockPayment, referenceOf } from '../../core/checkout/payments.ts';
import { reverse } from '../../core/checkout/refund.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import { countFlags, listFlags, resolveFlags } from './flags.ts';
import { describeCase, searchPayments } from './look-up.ts';
import { flagStuck, resolveIfUnstuck } from './stuck.ts';
import { flagIfSuspect } from './suspicions.ts';

/** It names no one, because the log outlives an account. */
const subjectOf = ({ id, totalKobo }: PaymentRow) => `${referenceOf(id)}, ${formatNaira(totalKobo)}`;

const handlers: Handlers<typeof flagEndpoints & typeof supportEndpoints> = {
  'GET /admin/flags': (ctx, { query }) => listFlags(ctx, query),

  'GET /admin/flags/counts': countFlags,

  'POST /admin/flags/:id/resolve': (ctx, call) =>
    transact(ctx, async (tx) => {
      const flag = await tx.db
        .selectFrom('flags')
        .select(['paymentId', 'reason'])
        .where('id', '=', call.params.id)
        .executeTakeFirstOrThrow(notFound('flag'));
      const payment = await lockPayment(tx, flag.paymentId);
      if (await resolveFlags(tx, flag, call.body.reason))
        await audit(tx, call, 'Resolved a flag', subjectOf(payment));
    }),

  'GET /admin/payments': (ctx, { query }) => searchPayments(ctx, query),

  'GET /admin/payments/:id': (ctx, { params }) => describeCase(ctx, params.id),

  'POST /admin/payments/:id/ask-again': async (ctx, call) => {
    await transact(ctx, async (tx) => {
      const payment = await lockPayment(tx, call.params.id);
      if (!payment.awaiting) throw new Refusal('conflict', 'This payment is not waiting for any provider.');
      await askAgain(ctx, tx, payment);
      await audit(tx, call, 'Asked a provider again', subjectOf(payment));
    });
    return describeCase(ctx, call.params.id);
  },

  'POST /admin/payments/:id/reverse': async (ctx, call) => {
    const { reason, seenStatus } = call.body;
    await transact(ctx, async (tx) => {
      const payment = await lockPayment(tx, call.params.id);
      if (payment.status === 'failed' || payment.status === 'reversed') return;
      if (seenStatus && seenStatus !== payment.status) {
        throw new Refusal(
          'conflict',
          'This payment has just moved on, so nothing was reversed. Read its timeline again.',
        );
      }
      await resolveFlags(tx, { paymentId: payment.id }, reason);
      const { status } = await reverse(tx, payment.id, `Cancelled by ${APP_NAME} support`, reason);
      await audit(
        tx,
        call,
        status === 'failed' ? 'Gave up on a card charge' : 'Reversed a payment',
        subjectOf(payment),
      );
    });
    return describeCase(ctx, call.params.id);
  },
};

export const support: Module = {
  handlers,
  sweeps: [flagStuck],
  async onPaymentStep(tx, payment, step) {
    await flagIfSuspect(tx, payment, step);
    await resolveIfUnstuck(tx, payment, step);
  },
};
