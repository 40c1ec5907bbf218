import type { Dates } from '@faaji/contract/statement';
import { lagosTime } from '@faaji/contract/time';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';
import { periodOf, type StatementLine, statementOf } from '../../core/ledger/statement.ts';
import type { CsvColumn } from '../../platform/csv.ts';
import { balanceBefore, type Movement, movements } from './movements.ts';

export const STATEMENT_COLUMNS: CsvColumn<StatementLine<Movement>>[] = [
  { header: 'Date', text: ({ date }) => date },
  { header: 'Time (Lagos)', text: ({ move }) => move && lagosTime(move.createdAt) },
  { header: 'Reference', text: ({ move }) => move?.entryId && referenceOf(move.entryId) },
  { header: 'Type', text: ({ move }) => move?.kind },
  { header: 'Description', text: ({ label }) => label },
  { header: 'Details', text: ({ move }) => move?.subtitle },
  { header: 'Note', text: ({ move }) => move?.facts?.find(({ label }) => label === 'Note')?.value },
  { header: 'Money in (NGN)', kobo: ({ move }) => (move?.isDebit ? undefined : move?.amountKobo) },
  { header: 'Money out (NGN)', kobo: ({ move }) => (move?.isDebit ? move.amountKobo : undefined) },
  { header: 'Balance (NGN)', kobo: ({ balanceKobo }) => balanceKobo },
];

const STEP_NAMES: Record<string, string> = {
  fee: 'Fee',
  refund: 'Reversed',
  unclaim: 'Reversed',
  fee_refund: 'Fee refunded',
  points_spent: 'Points already redeemed',
};

const describe = ({ step, title }: Movement) => [STEP_NAMES[step], title].filter(Boolean).join(': ');

export async function* statement(ctx: Context, userId: string, dates: Dates) {
  const period = periodOf(dates);
  const openingKobo = await balanceBefore(ctx, userId, period.start);
  yield* statementOf(dates, openingKobo, movements(ctx, userId, period), describe);
}
