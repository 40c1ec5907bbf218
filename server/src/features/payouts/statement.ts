import type { Dates } from '@faaji/contract/statement';
import { lagosTime } from '@faaji/contract/time';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { allMoves, movesAfter, type Period } from '../../core/ledger/movements.ts';
import { periodOf, signedKobo, type StatementLine, statementOf } from '../../core/ledger/statement.ts';
import type { CsvColumn } from '../../platform/csv.ts';
import { openingBalance } from './summary.ts';

const movements = (ctx: Context, storeId: string, period: Period) =>
  allMoves((last) =>
    movesAfter(ctx, storeAccount(storeId), period, last)
      .leftJoin('payments', 'payments.id', 'moves.paymentId')
      .leftJoin('payouts', 'payouts.id', 'moves.paymentId')
      .select(['title', 'subtitle', 'bankReference'])
      .execute(),
  );

type Movement = ReturnType<typeof movements> extends AsyncGenerator<infer Move> ? Move : never;

export const STATEMENT_COLUMNS: CsvColumn<StatementLine<Movement>>[] = [
  { header: 'Date', text: ({ date }) => date },
  { header: 'Time (Lagos)', text: ({ move }) => move && lagosTime(move.createdAt) },
  { header: 'Type', text: ({ label }) => label },
  { header: 'Reference', text: ({ move }) => move && (move.bankReference ?? referenceOf(move.paymentId)) },
  { header: 'Description', text: ({ move }) => move?.title },
  { header: 'Details', text: ({ move }) => move?.subtitle },
  { header: 'Amount (NGN)', kobo: ({ move }) => move && signedKobo(move) },
  { header: 'Balance (NGN)', kobo: ({ balanceKobo }) => balanceKobo },
];

const STEP_NAMES: Record<string, string> = {
  sale: 'Sale',
  points: 'Points',
  refund: 'Refund',
  points_back: 'Points returned',
  points_spent: 'Points returned',
  payout: 'Payout',
};

const describe = ({ step }: Movement) => STEP_NAMES[step] ?? step;

export async function* statement(ctx: Context, storeId: string, dates: Dates) {
  const openingKobo = await openingBalance(ctx, storeId, dates.from);
  yield* statementOf(dates, openingKobo, movements(ctx, storeId, periodOf(dates)), describe);
}
