import { SECOND_MS } from '@faaji/contract/time';
import type { NotNull } from 'kysely';
import { advance } from '../../core/checkout/advance.ts';
import { GATEWAY_TIMEOUT_MS } from '../../core/checkout/gateway.ts';
import { announce } from '../../core/checkout/refund.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context } from '../../core/context.ts';
import { callForEachDue } from '../../platform/due-calls.ts';
import { transact } from '../../platform/scope.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import { runRule } from './runs.ts';

const EVERY_MS = 5 * SECOND_MS;

async function deliver(ctx: Context, started: PaymentRow): Promise<void> {
  const payment = await advance(ctx, started);
  // The checkout announces only late outcomes, but nobody was watching this one's first try.
  if (payment.status === 'reversed' && payment.attempts === 0)
    await transact(ctx, (tx) => announce(tx, payment));
}

export const runDueRules: Sweep<Context> = {
  name: 'run airtime rules',
  everyMs: EVERY_MS,
  runsAtOnce: Math.ceil(GATEWAY_TIMEOUT_MS / EVERY_MS),
  run: callForEachDue(
    (db, now) =>
      db
        .selectFrom('airtimeRules')
        .selectAll()
        .where('nextRunAt', '<=', now)
        .$narrowType<{ nextRunAt: NotNull }>(),
    runRule,
    deliver,
  ),
};
