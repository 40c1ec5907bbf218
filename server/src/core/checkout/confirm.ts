import type { Source } from '@faaji/contract/api/payments';
import { addMs, DAY_MS, SECOND_MS, startOfLagosDay } from '@faaji/contract/time';
import pTimeout from 'p-timeout';
import { notFound, Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import type { Context, Transaction } from '../context.ts';
import { checkPin } from '../identity/pins.ts';
import { requireMayPay } from '../identity/restrictions.ts';
import { lockCustomer } from '../identity/users.ts';
import { debitWallet } from '../ledger/ledger.ts';
import { advance } from './advance.ts';
import { awaiting, GATEWAY_TIMEOUT_MS } from './gateway.ts';
import { kindOf } from './kind.ts';
import { findPayment, lockPayment, record } from './payments.ts';
import { checkQuote } from './quote.ts';
import * as steps from './steps.ts';
import type { PaymentRow } from './tables.ts';

/** Pays a quote once, however often it is asked to, and answers "pending" rather than keep anyone waiting. */
export async function confirm(
  ctx: Context,
  userId: string,
  id: string,
  { pin, source }: { pin: string; source: Source },
): Promise<PaymentRow> {
  const current = () => findPayment(ctx, userId, id);
  const seen = await current();
  if (seen.status !== 'quoted') return seen;

  await checkPin(ctx, userId, pin);
  const started = await transact(ctx, (tx) => startPayment(tx, seen, source));
  if (!started) return current();
  return pTimeout(advance(ctx, started), { milliseconds: GATEWAY_TIMEOUT_MS + SECOND_MS, fallback: current });
}

/**
 * Takes an authorised quote as far as it goes without a provider; `advance` goes on from there.
 * Returns nothing if another request got there first.
 */
export async function startPayment(
  tx: Transaction,
  { id, userId }: PaymentRow,
  source: Source,
): Promise<PaymentRow | undefined> {
  const customer = await lockCustomer(tx, userId);
  const quoted = await lockPayment(tx, id);
  if (quoted.status !== 'quoted') return undefined;
  if (!quoted.sources.includes(source.type))
    throw new Refusal('invalid_request', `This cannot be paid from a ${source.type}.`);

  await requireMayPay(tx, customer, quoted);
  const { enjoyedAt } = await checkQuote(tx, quoted);
  const now = tx.clock.now();
  const times = { createdAt: now, payableAt: addMs(startOfLagosDay(enjoyedAt ?? now), DAY_MS) };
  const kind = kindOf(tx, quoted);
  const needsProvider = source.type === 'card' || kind.vend !== undefined;
  const payment: PaymentRow = { ...quoted, ...times, status: needsProvider ? 'pending' : 'quoted' };
  await kind.reserve?.(tx, payment);

  if (source.type === 'card') {
    const card = await findCard(tx, userId, source.cardId);
    return record(
      tx,
      payment,
      { ...times, ...card, ...awaiting('charge', now) },
      steps.charging(card.paidWith),
    );
  }

  const paid = { ...times, paidWith: 'Wallet' };
  const debited = steps.debited(
    payment,
    await debitWallet(tx, payment, kind.vend ? 'clearing' : payment.payee),
  );
  if (kind.vend) return record(tx, payment, { ...paid, ...awaiting('vend', now) }, debited);

  await kind.fulfil?.(tx, payment);
  return record(
    tx,
    payment,
    { ...paid, status: 'success' },
    debited,
    steps.delivered(payment, kind.delivered),
  );
}

/** The payment keeps its own copy of the token, so deleting the card cannot strand a charge under way. */
async function findCard(
  tx: Transaction,
  userId: string,
  cardId: string,
): Promise<{ cardToken: string; paidWith: string }> {
  const card = await tx.db
    .selectFrom('cards')
    .select(['gatewayToken', 'brand', 'last4'])
    .where('id', '=', cardId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound('card'));
  return { cardToken: card.gatewayToken, paidWith: `${card.brand} ending ${card.last4}` };
}
