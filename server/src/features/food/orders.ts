import { ACCEPT_WITHIN_MS } from '@faaji/contract/food';
import { addMs } from '@faaji/contract/time';
import { type InferResult, sql } from 'kysely';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { PaymentRow } from '../../core/checkout/tables.ts';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';
import { page, type PageQuery } from '../../platform/pages.ts';

/** Whose orders: a customer's or a store's. */
export type Party = { userId: string } | { storeId: string };

const ordersOf = (ctx: Context, party: Party) =>
  ctx.db
    .selectFrom('foodOrders')
    .innerJoin('payments', 'payments.id', 'foodOrders.id')
    .innerJoin('users', 'users.id', 'foodOrders.userId')
    .selectAll('foodOrders')
    .select(['payeeName as storeName', 'imageUrl', 'feeKobo', 'totalKobo', 'timeline'])
    .select(['displayName as customerName', 'phone as customerPhone'])
    .where((eb) =>
      'userId' in party
        ? eb('foodOrders.userId', '=', party.userId)
        : eb('foodOrders.storeId', '=', party.storeId),
    );

/** Who cancelled and why, as the receipt has it. */
export const cancellationOf = ({ timeline }: Pick<PaymentRow, 'timeline'>) =>
  timeline.find(({ step }) => step === 'failed') ?? null;

const present = (order: InferResult<ReturnType<typeof ordersOf>>[number]) => ({
  ...order,
  reference: referenceOf(order.id),
  cancellation: cancellationOf(order),
  acceptBy: addMs(order.placedAt, ACCEPT_WITHIN_MS),
});

export const findOrder = async (ctx: Context, party: Party, id: string) =>
  present(
    await ordersOf(ctx, party).where('foodOrders.id', '=', id).executeTakeFirstOrThrow(notFound('order')),
  );

export async function listOrders(
  ctx: Context,
  party: Party,
  { live, ...paging }: PageQuery & { live?: boolean },
) {
  const all = ordersOf(ctx, party);
  // Written out, so that the planner can use the index of live orders.
  const wanted = live === undefined ? all : all.where('live', '=', sql.lit(live));
  const { items, nextCursor } = await page(wanted, paging, 'foodOrders.placedAt', 'desc');
  return { items: items.map(present), nextCursor };
}
