import { sql, type SqlBool, type Updateable } from 'kysely';
import type { Tables } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import type { Context, Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';
import type { PaymentRow, Step } from './tables.ts';

/** Written out, not bound, so that the planner can always use the partial indexes. */
export const isConfirmed = sql<SqlBool>`payments.status <> 'quoted'`;

/** The random end of the id, short enough to read out: `7C41-2093-AB12`. */
export const referenceOf = (paymentId: string): string =>
  paymentId
    .slice(-12)
    .toUpperCase()
    .replace(/\B(?=(.{4})+$)/g, '-');

export const present = (payment: PaymentRow) => ({ ...payment, reference: referenceOf(payment.id) });

const byId = (ctx: Context, id: string) => ctx.db.selectFrom('payments').selectAll().where('id', '=', id);

export const findPayment = (ctx: Context, userId: string, id: string): Promise<PaymentRow> =>
  byId(ctx, id).where('userId', '=', userId).executeTakeFirstOrThrow(notFound('payment'));

export const lockPayment = (tx: Transaction, id: string): Promise<PaymentRow> =>
  byId(tx, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound('payment'));

/** Changes a locked payment, adds steps to its timeline, and tells whoever is watching. */
export async function record(
  tx: Transaction,
  payment: PaymentRow,
  changes: Updateable<Tables['payments']>,
  ...steps: Step[]
): Promise<PaymentRow> {
  const at = tx.clock.now();
  const saved = await tx.db
    .updateTable('payments')
    .set({ ...changes, timeline: sql`timeline || ${JSON.stringify(steps.map((step) => ({ ...step, at })))}` })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  for (const { step } of steps) {
    for (const module of tx.modules) await module.onPaymentStep?.(tx, saved, step);
    tx.wake(walletAccount(saved.userId));
    tx.wake(saved.payee);
  }
  return saved;
}
