import {
  describeCap,
  describeTransferWait,
  FROZEN_WORDS,
  RESET_CAP_HOURS,
  RESET_CAP_KOBO,
} from '@faaji/contract/restrictions';
import { addMs, HOUR_MS } from '@faaji/contract/time';
import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/database.ts';
import { Refusal } from '../../platform/errors.ts';
import { isConfirmed } from '../checkout/payments.ts';
import type { PaymentRow } from '../checkout/tables.ts';
import type { Context, Transaction } from '../context.ts';

/** The columns that say what a customer may do. They come with `lockCustomer`, and so cost no query. */
export const STANDING = ['id', 'frozenBy', 'pinResetAt', 'cappedSince'] as const;

export type Standing = Pick<Selectable<Tables['users']>, (typeof STANDING)[number]>;

/** When the limits that follow a PIN reset end, if they are running. */
export function cappedUntil(ctx: Context, { pinResetAt }: Pick<Standing, 'pinResetAt'>): Date | null {
  const until = pinResetAt && addMs(pinResetAt, RESET_CAP_HOURS * HOUR_MS);
  return until && until > ctx.clock.now() ? until : null;
}

/** Funding is not spending, and neither is money that came back. */
export async function spendingCap(ctx: Context, customer: Standing) {
  const until = cappedUntil(ctx, customer);
  if (!until) return null;
  const { spentKobo } = await ctx.db
    .selectFrom('payments')
    .select((eb) => eb.fn.sum<number | null>('totalKobo').as('spentKobo'))
    .where((eb) => eb.and({ userId: customer.id, direction: 'out' }))
    .where(isConfirmed)
    .where('status', 'in', ['pending', 'success'])
    .where('kind', '<>', 'reversal')
    .where('createdAt', '>=', customer.cappedSince)
    .executeTakeFirstOrThrow();
  return { until, leftKobo: RESET_CAP_KOBO - (spentKobo ?? 0) };
}

function requireUnfrozen({ frozenBy }: Standing): void {
  if (frozenBy) throw new Refusal('frozen', FROZEN_WORDS[frozenBy]);
}

/** `customer` comes from `lockCustomer`, which keeps the sum true. */
export async function requireMayPay(tx: Transaction, customer: Standing, payment: PaymentRow): Promise<void> {
  requireUnfrozen(customer);
  const cap = payment.direction === 'out' && (await spendingCap(tx, customer));
  if (cap && payment.totalKobo > cap.leftKobo) throw new Refusal('recent_pin_reset', describeCap(cap));
}

export function requireMayTransfer(tx: Transaction, customer: Standing): void {
  requireUnfrozen(customer);
  const until = cappedUntil(tx, customer);
  if (until) throw new Refusal('recent_pin_reset', describeTransferWait(until));
}
