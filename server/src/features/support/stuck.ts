import { addMs, MINUTE_MS } from '@faaji/contract/time';
import type { PaymentRow, Step } from '../../core/checkout/tables.ts';
import type { Context, Transaction } from '../../core/context.ts';
import type { Database } from '../../platform/database.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import { raiseFlag, resolveFlags } from './flags.ts';

const STUCK_MS = 30 * MINUTE_MS;

const stuckBefore = (ctx: Context) => addMs(ctx.clock.now(), -STUCK_MS);

const unflagged = (db: Database, before: Date) =>
  db
    .selectFrom('payments')
    .select(['id', 'awaiting'])
    // True of every pending payment, and it leads to a small index.
    .where('nextAttemptAt', 'is not', null)
    .where('status', '=', 'pending')
    .where('createdAt', '<', before)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('flags')
            .select('flags.id')
            .whereRef('paymentId', '=', 'payments.id')
            .where('reason', '=', 'stuck'),
        ),
      ),
    );

const DETAILS = { charge: 'No answer from the bank', vend: 'Debited, and no answer from the provider' };

export const flagStuck: Sweep<Context> = {
  name: 'flag stuck payments',
  everyMs: MINUTE_MS,
  run: (ctx) =>
    eachDue(
      ctx,
      (db) => unflagged(db, stuckBefore(ctx)),
      (tx, { id, awaiting }) => raiseFlag(tx, id, 'stuck', DETAILS[awaiting ?? 'vend']),
    ),
};

/** A stuck payment that ends leaves nothing to review, so it leaves the queue. */
export async function resolveIfUnstuck(
  tx: Transaction,
  payment: PaymentRow,
  step: Step['step'],
): Promise<void> {
  const ended = payment.status !== 'pending' && payment.timeline.at(-1)?.step === step;
  if (ended && payment.createdAt < stuckBefore(tx)) {
    await resolveFlags(tx, { paymentId: payment.id, reason: 'stuck' }, 'It is no longer pending.');
  }
}
