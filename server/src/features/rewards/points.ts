import { sql, type SqlBool } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';

export const REDEEMED = 'points_redeemed';

export const rewardsOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('wallets')
    .select(['points', sql<number>`point_kobo()`.as('pointKobo')])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();

// A refund moves points in the name of the payment that it undoes.
const movesItsPoints = sql<SqlBool>`
  ledger.payment_id = case payments.kind when 'reversal' then payments.cause_id else payments.id end
  and ledger.step = case payments.kind when 'reversal' then 'points_back' when 'reward' then ${REDEEMED} else 'points' end`;

/** Written as in the index that serves it. */
const mayMovePoints = sql<SqlBool>`(payments.points > 0 or payments.kind in ('reward', 'reversal'))`;

const pointsMoved = sql<number>`ledger.amount_kobo / point_kobo() * case ledger.step when 'points' then 1 else -1 end`;

/** The entries in Activity that moved points. The amounts are the ledger's, so they add up to the balance. */
export const pointsHistory = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('payments')
    // With a plain join, the planner reads a customer's whole history to find one page.
    .crossJoinLateral((eb) =>
      eb.selectFrom('ledger').select(pointsMoved.as('points')).where(movesItsPoints).limit(1).as('moved'),
    )
    .select(['payments.id', 'kind as type', 'title', 'payments.createdAt', 'moved.points'])
    .where('userId', '=', userId)
    .where(isConfirmed)
    .where(mayMovePoints);
