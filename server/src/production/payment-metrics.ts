import { SECOND_MS } from '@faaji/contract/time';
import { Counter, Gauge } from 'prom-client';
import type { PaymentRow, Step } from '../core/checkout/tables.ts';
import type { Context, Module } from '../core/context.ts';

/** The step at which a payment comes to each status. */
const ARRIVALS: Partial<Record<Step['step'], PaymentRow['status']>> = {
  waiting: 'pending',
  delivered: 'success',
  failed: 'failed',
  refunded: 'reversed',
};

function countingOutcomes(): Module {
  const outcomes = new Counter({
    name: 'faaji_payments_total',
    help: 'Payments that came to each outcome on this process.',
    labelNames: ['kind', 'outcome'],
  });
  return {
    handlers: {},
    onPaymentStep(tx, { kind, status }, step) {
      if (ARRIVALS[step] === status) tx.afterCommit(() => outcomes.inc({ kind, outcome: status }));
    },
  };
}

async function readPending({ db, clock }: Context) {
  const { count, since } = await db
    .selectFrom('payments')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min<Date | null>('createdAt').as('since')])
    // Every pending payment has a next attempt, and those have an index.
    .where('nextAttemptAt', 'is not', null)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return { count, oldestSeconds: since ? (clock.now().getTime() - since.getTime()) / SECOND_MS : 0 };
}

export function watchPayments(ctx: Context): void {
  ctx.modules = [...ctx.modules, countingOutcomes()];

  const gauge = (figure: 'count' | 'oldestSeconds', name: string, help: string) =>
    new Gauge({
      name,
      help,
      async collect() {
        // The other metrics matter most while the database is away.
        const pending = await readPending(ctx).catch(() => undefined);
        this.set(pending?.[figure] ?? NaN);
      },
    });
  gauge('count', 'faaji_pending_payments', 'Payments that wait on a provider.');
  gauge('oldestSeconds', 'faaji_oldest_pending_payment_seconds', 'How long the oldest of them has waited.');
}
