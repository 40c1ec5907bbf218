import { SECOND_MS } from '@faaji/contract/time';
import type { NotNull } from 'kysely';
import pLimit from 'p-limit';
import { advance } from '../../core/checkout/advance.ts';
import { GATEWAY_TIMEOUT_MS } from '../../core/checkout/gateway.ts';
import { announce } from '../../core/checkout/refund.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context } from '../../core/context.ts';
import { transact } from '../../platform/scope.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import { runRule } from './runs.ts';

const EVERY_MS = 5 * SECOND_MS;

// A debit holds a connection that customers need, while a vend only waits.
const DEBITS_AT_ONCE = 2;
const VENDS_AT_ONCE = 1000;

async function deliver(ctx: Context, started: PaymentRow): Promise<void> {
  const payment = await advance(ctx, started);
  // The checkout announces only late outcomes, but nobody was watching this one's first try.
  if (payment.status === 'reversed' && payment.attempts === 0)
    await transact(ctx, (tx) => announce(tx, payment));
}

/** Vends that go on beside the debits. `start` waits for room among them, but not for the provider. */
function openDeliveries(ctx: Context) {
  const inTurn = pLimit(VENDS_AT_ONCE);
  const underWay = new Set<Promise<void>>();
  const start = (payment: PaymentRow) =>
    new Promise<void>((started) => {
      const delivery = inTurn(() => {
        started();
        return deliver(ctx, payment);
      })
        .catch((error: unknown) => ctx.log.error(error, `Payment ${payment.id} is left for recovery`))
        .finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    });
  return { start, finished: () => Promise.all(underWay) };
}

export const runDueRules: Sweep<Context> = {
  name: 'run airtime rules',
  everyMs: EVERY_MS,
  runsAtOnce: Math.ceil(GATEWAY_TIMEOUT_MS / EVERY_MS),
  run(ctx) {
    const deliveries = openDeliveries(ctx);
    return eachDue(
      ctx,
      (db) =>
        db
          .selectFrom('airtimeRules')
          .selectAll()
          .where('nextRunAt', '<=', ctx.clock.now())
          .$narrowType<{ nextRunAt: NotNull }>(),
      async (tx, rule) => {
        const payment = await runRule(tx, rule);
        if (payment) tx.afterCommit(() => deliveries.start(payment));
      },
      DEBITS_AT_ONCE,
    ).finally(deliveries.finished);
  },
};
