import type { Dates } from '@faaji/contract/statement';
import { addMs, DAY_MS, fromLagos, lagosDate } from '@faaji/contract/time';
import type { Period } from './movements.ts';

/** The opening and closing balances have no `move`. */
export interface StatementLine<Move> {
  date: string;
  label: string;
  balanceKobo: number;
  move?: Move;
}

export const periodOf = ({ from, to }: Dates): Period => ({
  start: fromLagos(from),
  end: addMs(fromLagos(to), DAY_MS),
});

interface Change {
  createdAt: Date;
  isDebit: boolean;
  amountKobo: number;
}

export const signedKobo = ({ isDebit, amountKobo }: Change): number => (isDebit ? -amountKobo : amountKobo);

/** An account's moves from one Lagos date to another, between its opening and closing balances. */
export async function* statementOf<Move extends Change>(
  { from, to }: Dates,
  openingKobo: number,
  moves: AsyncIterable<Move>,
  labelOf: (move: Move) => string,
): AsyncGenerator<StatementLine<Move>> {
  let balanceKobo = openingKobo;
  yield { date: from, label: 'Opening balance', balanceKobo };
  for await (const move of moves) {
    balanceKobo += signedKobo(move);
    yield { date: lagosDate(move.createdAt), label: labelOf(move), balanceKobo, move };
  }
  yield { date: to, label: 'Closing balance', balanceKobo };
}
