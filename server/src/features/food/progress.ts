import {
  ACCEPT_WITHIN_MINUTES,
  ACCEPT_WITHIN_MS,
  type KitchenStep,
  ORDER_STEPS,
  type OrderStatus,
} from '@faaji/contract/food';
import { addMs, SECOND_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { lockPayment } from '../../core/checkout/payments.ts';
import { reverse } from '../../core/checkout/refund.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context, Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { notify } from '../../core/notices/notices.ts';
import { withoutDebt } from '../../core/stores/balance.ts';
import { Refusal } from '../../platform/errors.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import { cancellationOf, findOrder, type Party } from './orders.ts';

const NEWS: Record<KitchenStep, { title: string; deed: string }> = {
  accepted: { title: 'Order accepted', deed: 'has accepted your order' },
  preparing: { title: 'Order being prepared', deed: 'is getting your order ready' },
  dispatched: { title: 'Order on its way', deed: 'has sent your order out' },
  delivered: { title: 'Order delivered', deed: 'has delivered your order' },
};

const orderNotice = (id: string, title: string, body: string) =>
  ({ type: 'order_status', title, body, link: `/orders/${id}` }) as const;

/** Refunds lock the payment, so that one lock puts every change to an order in line. */
async function lockOrder(tx: Transaction, party: Party, id: string) {
  // Asked first, so that someone else's payment is never locked and answers as a missing one does.
  await findOrder(tx, party, id);
  await lockPayment(tx, id);
  return findOrder(tx, party, id);
}

export async function setStatus(tx: Transaction, id: string, status: OrderStatus): Promise<void> {
  const { storeId } = await tx.db
    .updateTable('foodOrders')
    .set({ status, history: sql`history || ${JSON.stringify([{ status, at: tx.clock.now() }])}` })
    .where('id', '=', id)
    .returning('storeId')
    .executeTakeFirstOrThrow();
  tx.wake(storeAccount(storeId));
}

export async function moveOrder(
  tx: Transaction,
  storeId: string,
  id: string,
  to: KitchenStep,
): Promise<void> {
  const order = await lockOrder(tx, { storeId }, id);
  const { status } = order;
  if (status === to) return;
  if (status === 'cancelled')
    throw new Refusal('conflict', 'This order was cancelled and refunded. Don’t send it.');
  if (ORDER_STEPS.indexOf(to) < ORDER_STEPS.indexOf(status))
    throw new Refusal('conflict', `This order is already marked as ${status}.`);
  if (status === 'placed' && order.acceptBy <= tx.clock.now())
    throw new Refusal('conflict', 'This order waited too long, so it is being refunded. Don’t send it.');

  await setStatus(tx, id, to);
  await notify(tx, order.userId, orderNotice(id, NEWS[to].title, `${order.storeName} ${NEWS[to].deed}.`));
}

export async function cancelAsCustomer(tx: Transaction, userId: string, id: string): Promise<void> {
  const { status, storeName } = await lockOrder(tx, { userId }, id);
  if (status !== 'placed' && status !== 'cancelled')
    throw new Refusal('conflict', `${storeName} has already accepted this order, so you can’t cancel it.`);
  await reverse(tx, id, 'Cancelled before it was accepted', 'At the customer’s request.');
}

export async function cancelAsStore(
  tx: Transaction,
  storeId: string,
  id: string,
  reason: string,
): Promise<void> {
  await withoutDebt(tx, storeId, async () => {
    const { status } = await lockOrder(tx, { storeId }, id);
    if (status === 'delivered')
      throw new Refusal('conflict', 'This order was delivered, so it can’t be cancelled.');
    const { payableAt } = await reverse(tx, id, 'Cancelled by the store', reason);
    // Until it is payable its money cannot have left, so even a store in debt may turn it down.
    return { costs: status !== 'cancelled' && payableAt !== null && payableAt <= tx.clock.now() };
  });
}

/** However an order came to be refunded, its customer hears why. */
export function cancellationNotice({ id, payeeName, timeline }: PaymentRow) {
  const [placed, refund] = ['delivered', 'refunded'].map((name) =>
    timeline.find(({ step }) => step === name),
  );
  // A card charge that came too late is refunded with no order placed.
  if (!placed || !refund) return undefined;
  const why = `${payeeName}: ${cancellationOf({ timeline })?.detail}`;
  return orderNotice(id, 'Order cancelled', `Refunded ${refund.detail}. ${why}`);
}

export const cancelUnaccepted: Sweep<Context> = {
  name: 'cancel unaccepted orders',
  everyMs: 5 * SECOND_MS,
  run(ctx) {
    const placedBy = addMs(ctx.clock.now(), -ACCEPT_WITHIN_MS);
    const overdue = ({ db }: Context) =>
      db
        .selectFrom('foodOrders')
        .select('id')
        .where('status', '=', sql.lit('placed'))
        .where('placedAt', '<=', placedBy);
    return eachDue(
      ctx,
      (db) => db.selectFrom('payments').select('id').where('id', 'in', overdue(ctx)),
      async (tx, { id }) => {
        // The statement that took the lock may have begun just before the kitchen's accept committed.
        if (!(await overdue(tx).where('id', '=', id).executeTakeFirst())) return;
        await reverse(
          tx,
          id,
          'Not accepted in time',
          `The store did not answer in ${ACCEPT_WITHIN_MINUTES} minutes.`,
        );
      },
    );
  },
};
