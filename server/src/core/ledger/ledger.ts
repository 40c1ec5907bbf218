import { sql } from 'kysely';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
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

const overdrawn = () => new Refusal('insufficient_funds', 'There is not enough in the wallet.');

/** One of the SQL functions beside this file, each of which takes the time last. */
function sqlFunction(name: string): (tx: Transaction, ...values: (string | number)[]) => Promise<number> {
  const call = builtOnce(
    ({ clock }, values: Blanks<Record<number, string | number>>) =>
      sql<{
        result: number;
      }>`select ${sql.id(name)}(${sql.join(Object.values(values))}, ${clock.now()}) as result`,
  );
  return async (tx, ...values) =>
    first(await call(tx, values).catch(onViolation('wallet_not_overdrawn', overdrawn))).result;
}

const move = sqlFunction('move_money');
const debit = sqlFunction('debit_wallet');
const settle = sqlFunction('settle_sale');
const refund = sqlFunction('refund_payment');

interface Move {
  paymentId: string;
  step: string;
  from: Account;
  to: Account;
  amountKobo: number;
}

export async function moveMoney(
  tx: Transaction,
  { paymentId, step, from, to, amountKobo }: Move,
): Promise<void> {
  await move(tx, paymentId, step, from, to, amountKobo);
}

/** Returns the balance left. */
export const debitWallet = (tx: Transaction, sale: Sale, to: Account): Promise<number> =>
  debit(tx, sale.id, sale.userId, to, sale.amountKobo, sale.feeKobo, sale.points);

export async function settleFromClearing(tx: Transaction, sale: Sale): Promise<void> {
  await settle(tx, sale.id, sale.userId, 'clearing', sale.payee, sale.amountKobo, sale.feeKobo, sale.points);
}

/** Returns what was kept back for points that had already been redeemed. */
export const refundPayment = (tx: Transaction, sale: Sale, from: Account, to: Account): Promise<number> =>
  refund(tx, sale.id, sale.userId, from, to);
