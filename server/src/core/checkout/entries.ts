import { v7 as uuid } from 'uuid';
import type { Transaction } from '../context.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { credited } from './steps.ts';
import type { PaymentRow, Step } from './tables.ts';

type Entry = Pick<PaymentRow, 'userId' | 'kind' | 'title' | 'subtitle' | 'amountKobo'> &
  Partial<Pick<PaymentRow, 'id' | 'direction' | 'facts' | 'causeId'>> & { timeline?: Step[] };

/**
 * Gives a line in Activity, and so a receipt, to money that the ledger moved without this customer paying:
 * a refund, a transfer, a reward or a prize. Returns its id.
 */
export async function addEntry(tx: Transaction, entry: Entry): Promise<string> {
  const { id = uuid(), direction = 'in', facts = [], timeline = [credited(entry.amountKobo)] } = entry;
  const at = tx.clock.now();
  const wallet = walletAccount(entry.userId);
  await tx.db
    .insertInto('payments')
    .values({
      ...entry,
      id,
      direction,
      status: 'success',
      payee: wallet,
      payeeName: 'your wallet',
      facts: JSON.stringify(facts),
      timeline: JSON.stringify(timeline.map((step) => ({ ...step, at }))),
      createdAt: at,
      expiresAt: at,
    })
    .execute();
  tx.wake(wallet);
  return id;
}
