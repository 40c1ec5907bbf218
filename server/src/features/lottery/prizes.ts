import { drawTitle } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import { addEntry } from '../../core/checkout/entries.ts';
import type { Transaction } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import { listNumbers } from './entries.ts';
import type { DrawRow, Stake } from './tables.ts';

/** Pays one customer's winning entries as one line in Activity. Returns what reached the wallet. */
export async function payPrize(
  tx: Transaction,
  draw: DrawRow,
  userId: string,
  wins: (Stake & { paymentId: string })[],
): Promise<number> {
  const prizeKobo = wins.reduce((sum, win) => sum + win.prizeKobo, 0);
  const taxKobo = wins.reduce((sum, win) => sum + win.taxKobo, 0);
  const amountKobo = prizeKobo - taxKobo;
  const paymentId = await addEntry(tx, {
    userId,
    kind: 'lottery',
    title: 'Lottery prize',
    subtitle: drawTitle(draw),
    amountKobo,
    causeId: wins[0]?.paymentId,
    facts: [
      { label: 'Won with', value: listNumbers(wins) },
      { label: 'Prize', value: formatNaira(prizeKobo) },
      { label: 'Tax withheld', value: formatNaira(-taxKobo) },
    ],
  });
  // The provider keeps the tax back and remits it, so it never enters our ledger.
  await moveMoney(tx, { paymentId, step: 'prize', from: 'providers', to: walletAccount(userId), amountKobo });
  return amountKobo;
}
