import type { Dates } from '@faaji/contract/statement';
import { addMs, DAY_MS, fromLagos, lagosDate, lagosTime } from '@faaji/contract/time';
import { referenceOf } from '../../core/checkout/payments.ts';
import type { Context } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { allMoves, movesAfter } from '../../core/ledger/movements.ts';
import { daysOf } from '../../core/stores/days.ts';
import type { CsvColumn } from '../../platform/csv.ts';

async function openingBalance(ctx: Context, storeId: string, date: string): Promise<number> {
  const before = await daysOf(ctx, storeId)
    .select('closingKobo')
    .where('day', '<', fromLagos(date))
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  return before?.closingKobo ?? 0;
}

export async function summarise(ctx: Context, storeId: string, { from, to }: Dates) {
  const openingKobo = await openingBalance(ctx, storeId, from);
  const days = await daysOf(ctx, storeId)
    .selectAll()
    .where((eb) => eb.between('day', fromLagos(from), fromLagos(to)))
    .orderBy('day', 'desc')
    .execute();
  const total = (column: 'orders' | 'salesKobo' | 'refundsKobo' | 'pointsKobo' | 'payoutsKobo') =>
    days.reduce((sum, day) => sum + day[column], 0);
  return {
    openingKobo,
    orders: total('orders'),
    salesKobo: total('salesKobo'),
    refundsKobo: total('refundsKobo'),
    pointsKobo: total('pointsKobo'),
    payoutsKobo: total('payoutsKobo'),
    closingKobo: days[0]?.closingKobo ?? openingKobo,
    days,
  };
}

interface Line {
  date: string;
  type: string;
  balanceKobo: number;
  time?: string;
  reference?: string;
  title?: string | null;
  subtitle?: string | null;
  kobo?: number;
}

export const LINE_COLUMNS: CsvColumn<Line>[] = [
  { header: 'Date', text: ({ date }) => date },
  { header: 'Time (Lagos)', text: ({ time }) => time },
  { header: 'Type', text: ({ type }) => type },
  { header: 'Reference', text: ({ reference }) => reference },
  { header: 'Description', text: ({ title }) => title },
  { header: 'Details', text: ({ subtitle }) => subtitle },
  { header: 'Amount (NGN)', kobo: ({ kobo }) => kobo },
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

/** A store's ledger from one Lagos date to another, between its opening and closing balances. */
export async function* linesOf(ctx: Context, storeId: string, { from, to }: Dates): AsyncGenerator<Line> {
  const period = { start: fromLagos(from), end: addMs(fromLagos(to), DAY_MS) };
  const moves = allMoves((last) =>
    movesAfter(ctx, storeAccount(storeId), period, last)
      .leftJoin('payments', 'payments.id', 'moves.paymentId')
      .leftJoin('payouts', 'payouts.id', 'moves.paymentId')
      .select(['title', 'subtitle', 'bankReference'])
      .execute(),
  );

  let balanceKobo = await openingBalance(ctx, storeId, from);
  yield { date: from, type: 'Opening balance', balanceKobo };
  for await (const { createdAt, step, title, subtitle, ...move } of moves) {
    const kobo = move.isDebit ? -move.amountKobo : move.amountKobo;
    balanceKobo += kobo;
    const when = { date: lagosDate(createdAt), time: lagosTime(createdAt) };
    const reference = move.bankReference ?? referenceOf(move.paymentId);
    yield { ...when, type: STEP_NAMES[step] ?? step, reference, title, subtitle, kobo, balanceKobo };
  }
  yield { date: to, type: 'Closing balance', balanceKobo };
}
