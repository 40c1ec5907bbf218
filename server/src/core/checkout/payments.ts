import { sql, type SqlBool, type Updateable } from 'kysely';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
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

const find = builtOnce(({ db }, { id, userId }: Blanks<{ id: string; userId: string }>) =>
  db.selectFrom('payments').selectAll().where('id', '=', id).where('userId', '=', userId),
);

export const findPayment = async (ctx: Context, userId: string, id: string): Promise<PaymentRow> =>
  first(await find(ctx, { id, userId }), notFound('payment'));

const lock = builtOnce(({ db }, { id }: Blanks<{ id: string }>) =>
  db.selectFrom('payments').selectAll().where('id', '=', id).forNoKeyUpdate(),
);

export const lockPayment = async (tx: Transaction, id: string): Promise<PaymentRow> =>
  first(await lock(tx, { id }), notFound('payment'));

type Changes = Omit<Updateable<Tables['payments']>, 'id' | 'timeline'>;

const update = builtOnce(
  ({ db }, { id, steps, ...changes }: Blanks<Changes & { id: string; steps: string }>) =>
    db
      .updateTable('payments')
      .set({ ...changes, timeline: sql`timeline || ${steps}` })
      .where('id', '=', id)
      .returningAll(),
);

/** Changes a locked payment, adds steps to its timeline, and tells whoever is watching. */
export async function record(
  tx: Transaction,
  payment: PaymentRow,
  changes: Changes,
  ...steps: Step[]
): Promise<PaymentRow> {
  const at = tx.clock.now();
  const timed = JSON.stringify(steps.map((step) => ({ ...step, at })));
  const saved = first(await update(tx, { ...changes, id: payment.id, steps: timed }));

  for (const { step } of steps) {
    for (const module of tx.modules) await module.onPaymentStep?.(tx, saved, step);
    tx.wake(walletAccount(saved.userId));
    tx.wake(saved.payee);
  }
  return saved;
}
