import { sql } from 'kysely';
import { onViolation } from '../../platform/database.ts';
import { Refusal } from '../../platform/errors.ts';
import type { Transaction } from '../context.ts';
import type { Account } from './accounts.ts';

interface Sale {
  id: string;
  userId: string;
  payee: Account;
  amountKobo: number;
  feeKobo: number;
  points: number;
}

/** Calls one of the SQL functions beside this file, each of which takes the time last. */
async function call(tx: Transaction, name: string, values: (string | number)[]): Promise<number> {
  const { result } = await tx.db
    .selectNoFrom(sql<number>`${sql.id(name)}(${sql.join([...values, tx.clock.now()])})`.as('result'))
    .executeTakeFirstOrThrow()
    .catch(
      onViolation(
        'wallet_not_overdrawn',
        () => new Refusal('insufficient_funds', 'There is not enough in the wallet.'),
      ),
    );
  return result;
}

export async function moveMoney(
  tx: Transaction,
  move: { paymentId: string; step: string; from: Account; to: Account; amountKobo: number },
): Promise<void> {
  await call(tx, 'move_money', [move.paymentId, move.step, move.from, move.to, move.amountKobo]);
}

/** Returns the balance left. */
export const debitWallet = (tx: Transaction, sale: Sale, to: Account): Promise<number> =>
  call(tx, 'debit_wallet', [sale.id, sale.userId, to, sale.amountKobo, sale.feeKobo, sale.points]);

export async function settleFromClearing(tx: Transaction, sale: Sale): Promise<void> {
  await call(tx, 'settle_sale', [
    sale.id,
    sale.userId,
    'clearing',
    sale.payee,
    sale.amountKobo,
    sale.feeKobo,
    sale.points,
  ]);
}

/** Returns what was kept back for points that had already been redeemed. */
export const refundPayment = (tx: Transaction, sale: Sale, from: Account, to: Account): Promise<number> =>
  call(tx, 'refund_payment', [sale.id, sale.userId, from, to]);
