import { isDeepStrictEqual } from 'node:util';
import type { PaymentKind, RequestOf } from '@faaji/contract/api';
import { formatNaira, pointsFor } from '@faaji/contract/money';
import { addMs, DAY_MS, earliest, MINUTE_MS } from '@faaji/contract/time';
import { type Insertable, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
import type { Tables } from '../../platform/database.ts';
import { Refusal } from '../../platform/errors.ts';
import { clearing } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { kindNamed, type Price, requestOf } from './kind.ts';
import type { PaymentRow } from './tables.ts';

const QUOTE_MS = 10 * MINUTE_MS;

const findService = builtOnce(({ db }, { kind }: Blanks<{ kind: PaymentKind }>) =>
  db.selectFrom('services').select(['feeKobo', 'switchedOff']).where('kind', '=', kind),
);

const insert = builtOnce(({ db }, row: Blanks<Insertable<Tables['payments']>>) =>
  db.insertInto('payments').values(row).returningAll(),
);

async function priceWithFee(ctx: Context, userId: string, request: RequestOf<PaymentKind>) {
  const [fee] = await findService(ctx, { kind: request.kind });
  if (fee?.switchedOff)
    throw new Refusal('not_on_sale', 'This service is closed for now. Nothing was charged.');

  const price = await kindNamed(ctx, request.kind).price(ctx, userId, request);
  const amountKobo = price.lines.reduce((sum, line) => sum + line.amountKobo, 0);
  const feeKobo = fee?.feeKobo ?? 0;
  return { ...price, amountKobo, feeKobo, totalKobo: amountKobo + feeKobo };
}

/** Stores a payment that has not been paid. Its id is the key that makes paying it happen once. */
export async function quote(
  ctx: Context,
  userId: string,
  request: RequestOf<PaymentKind>,
): Promise<PaymentRow> {
  const { sources, earnsPoints } = kindNamed(ctx, request.kind);
  const price = await priceWithFee(ctx, userId, request);
  const now = ctx.clock.now();
  const lapsesAt = addMs(now, QUOTE_MS);
  const stored = await insert(ctx, {
    // Ids in time order keep the ledger's newest index pages in memory.
    id: uuid(),
    userId,
    kind: request.kind,
    status: 'quoted',
    direction: price.payee === walletAccount(userId) ? 'in' : 'out',
    request: JSON.stringify(request),
    terms: JSON.stringify(price.terms),
    title: price.title,
    subtitle: price.subtitle,
    imageUrl: price.imageUrl,
    lines: JSON.stringify(price.lines),
    facts: JSON.stringify(price.facts ?? []),
    amountKobo: price.amountKobo,
    feeKobo: price.feeKobo,
    points: earnsPoints ? pointsFor(price.totalKobo) : 0,
    payee: price.payee,
    payeeName: price.payeeName,
    sources,
    createdAt: now,
    expiresAt: earliest(lapsesAt, price.expiresAt ?? lapsesAt),
  });
  return first(stored);
}

/** Prices a quote again, and refuses unless the customer would get exactly what they were shown. */
export async function checkQuote(tx: Transaction, payment: PaymentRow): Promise<Price<unknown>> {
  const price = await priceWithFee(tx, payment.userId, requestOf(payment));
  if (payment.expiresAt <= tx.clock.now()) {
    throw new Refusal('quote_expired', 'This price has expired. Nothing was charged.');
  }
  if (price.totalKobo !== payment.totalKobo) {
    const change = `from ${formatNaira(payment.totalKobo)} to ${formatNaira(price.totalKobo)}`;
    throw new Refusal('price_changed', `The price changed ${change}. Nothing was charged.`);
  }
  if (
    price.payee !== payment.payee ||
    !isDeepStrictEqual(JSON.parse(JSON.stringify(price.terms)), payment.terms)
  ) {
    throw new Refusal('price_changed', 'This order has changed since you saw it. Nothing was charged.');
  }
  return price;
}

// Kept a while, so that a phone that comes back late is told that its quote expired unpaid.
export const clearQuotes = clearing('payments', 'expiresAt', DAY_MS, sql`status = 'quoted'`);
