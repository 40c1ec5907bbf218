import type { Transaction } from '../context.ts';

/**
 * Returns a wallet's balance, and keeps it so until the transaction ends.
 * Name any other wallet that the transaction will change, so that all are locked in the ledger's order.
 */
export async function lockWallet(tx: Transaction, userId: string, ...otherIds: string[]): Promise<number> {
  const wallets = await tx.db
    .selectFrom('wallets')
    .select(['userId', 'balanceKobo'])
    .where('userId', 'in', [userId, ...otherIds])
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
  return wallets.find((wallet) => wallet.userId === userId)?.balanceKobo ?? 0;
}
