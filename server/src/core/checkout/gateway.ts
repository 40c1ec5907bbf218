import { addMs, SECOND_MS } from '@faaji/contract/time';
import pTimeout from 'p-timeout';
import { Refusal } from '../../platform/errors.ts';
import type { Outcome } from '../../ports.ts';
import type { Context } from '../context.ts';
import { kindOf } from './kind.ts';
import type { PaymentRow } from './tables.ts';

/** Short enough that a phone on a slow network hears "pending" within 15 seconds. */
export const GATEWAY_TIMEOUT_MS = 12 * SECOND_MS;

/** The columns of a payment about to make a gateway call. If its server dies, the sweep finds it by these. */
export const awaiting = (call: 'charge' | 'vend', now: Date) =>
  ({
    status: 'pending',
    awaiting: call,
    attempts: 0,
    nextAttemptAt: addMs(now, GATEWAY_TIMEOUT_MS),
  }) as const;

/** What the provider says of the call that a payment awaits. Nothing means that it is not known yet. */
export async function askProvider(ctx: Context, payment: PaymentRow): Promise<Outcome | undefined> {
  try {
    const outcome = await pTimeout(ask(ctx, payment), { milliseconds: GATEWAY_TIMEOUT_MS });
    return outcome?.status === 'success' || outcome?.status === 'failed' ? outcome : undefined;
  } catch (error) {
    ctx.log.warn(error, `No answer to the ${payment.awaiting} of payment ${payment.id}`);
    return undefined;
  }
}

async function ask(ctx: Context, payment: PaymentRow): Promise<Outcome | undefined> {
  const reference = `${payment.id}-${payment.awaiting}`;
  if (payment.attempts > 0) {
    const known = await ctx.gateway.status(reference);
    if (known.status !== 'never_seen') return known;
    // The first call may still be on its way, so it is repeated, unless we have given up on it.
    if (payment.status !== 'pending') return undefined;
  }
  const order = payment.awaiting === 'vend' && kindOf(ctx, payment).vend?.(payment);
  return order
    ? ctx.gateway.vend(order.type, order.target, payment.amountKobo, reference)
    : ctx.gateway.charge(payment.cardToken ?? '', payment.totalKobo, reference);
}

/** Waits for a gateway call that moves no money, and refuses in `detail`'s words if it gets no answer. */
export async function orUnavailable<Answer>(
  ctx: Context,
  call: Promise<Answer>,
  detail: string,
): Promise<Answer> {
  try {
    return await pTimeout(call, { milliseconds: GATEWAY_TIMEOUT_MS });
  } catch (error) {
    ctx.log.warn(error, detail);
    throw new Refusal('unavailable', detail);
  }
}
