import { addMs, DAY_MS, fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';
import type { CsvColumn } from '../../platform/csv.ts';
import { balanceBefore, type Movement, movements } from './movements.ts';

interface Line {
  date: string;
  description: string;
  balanceKobo: number;
  move?: Movement;
}

export const STATEMENT_COLUMNS: CsvColumn<Line>[] = [
  { header: 'Date', text: ({ date }) => date },
  { header: 'Time (Lagos)', text: ({ move }) => move && lagosTime(move.createdAt) },
  { header: 'Reference', text: ({ move }) => move?.entryId && referenceOf(move.entryId) },
  { header: 'Type', text: ({ move }) => move?.kind },
  { header: 'Description', text: ({ description }) => description },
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

/** A wallet's ledger from one Lagos date to another, between its opening and closing balances. */
export async function* statement(
  ctx: Context,
  userId: string,
  from: string,
  to: string,
): AsyncGenerator<Line> {
  const period = { start: fromLagos(from), end: addMs(fromLagos(to), DAY_MS) };
  let balanceKobo = await balanceBefore(ctx, userId, period.start);
  yield { date: from, description: 'Opening balance', balanceKobo };
  for await (const move of movements(ctx, userId, period)) {
    balanceKobo += move.isDebit ? -move.amountKobo : move.amountKobo;
    yield { date: lagosDate(move.createdAt), description: describe(move), balanceKobo, move };
  }
  yield { date: to, description: 'Closing balance', balanceKobo };
}
