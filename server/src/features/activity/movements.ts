import type { Context } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { allMoves, movesAfter, type Period } from '../../core/ledger/movements.ts';

export async function balanceBefore(ctx: Context, userId: string, moment: Date): Promise<number> {
  async function total(side: 'fromAccount' | 'toAccount'): Promise<number> {
    const { kobo } = await ctx.db
      .selectFrom('ledger')
      .where(side, '=', walletAccount(userId))
      .where('createdAt', '<', moment)
      .select((eb) => eb.fn.sum<number | null>('amountKobo').as('kobo'))
      .executeTakeFirstOrThrow();
    return kobo ?? 0;
  }
  return (await total('toAccount')) - (await total('fromAccount'));
}

/** Every ledger row that touched a wallet in a period, oldest first. */
export const movements = (ctx: Context, userId: string, period: Period) =>
  allMoves((last) =>
    movesAfter(ctx, walletAccount(userId), period, last)
      // The ledger files a transfer under its sender's payment. Its recipient has an entry of their own.
      .leftJoin('transfers', (join) =>
        join.onRef('transfers.id', '=', 'paymentId').on('senderId', '<>', userId),
      )
      .leftJoin('payments', (join) =>
        join.on('payments.id', '=', (eb) => eb.fn.coalesce('entryId', 'paymentId')),
      )
      .select(['payments.id as entryId', 'kind', 'title', 'subtitle', 'facts'])
      .execute(),
  );

export type Movement = ReturnType<typeof movements> extends AsyncGenerator<infer Move> ? Move : never;
