import { addMs, DAY_MS, HOUR_MS, startOfLagosDay } from '@faaji/contract/time';
import type { Context, Transaction } from '../../src/core/context.ts';
import { findBalance } from '../../src/core/stores/balance.ts';
import { recordPayout } from '../../src/features/payouts/payouts.ts';
import { transact } from '../../src/platform/scope.ts';
import { DEMO_ACCOUNTS, demoAccount } from './accounts.ts';
import { sellFood } from './sales/food.ts';
import { addRegulars } from './sales/regulars.ts';
import { sellTickets } from './sales/tickets.ts';
import { demoId } from './stores.ts';

const CINEMA_ID = demoId('Atupa Cinema, Lekki');
const RESTAURANT_ID = demoId('Ofe Kitchen, Lekki');

/** Gives a cinema and a restaurant a past week of trade, once. */
export async function loadSales(ctx: Context): Promise<void> {
  const adminId = await demoAccount(ctx, DEMO_ACCOUNTS.admin);
  await transact(ctx, async (tx) => {
    if (!(await addRegulars(tx))) return;
    await sellTickets(tx, CINEMA_ID);
    await sellFood(tx, RESTAURANT_ID);
    // These sales are dated in days that may have been closed already.
    await tx.db.deleteFrom('storeDays').where('storeId', 'in', [CINEMA_ID, RESTAURANT_ID]).execute();
    await payOut(tx, adminId, CINEMA_ID, 'NIP000482913');
    await payOut(tx, adminId, RESTAURANT_ID, 'NIP000482927');
  });
}

async function payOut(tx: Transaction, adminId: string, storeId: string, bankReference: string) {
  const then = addMs(startOfLagosDay(tx.clock.now()), 10 * HOUR_MS - 2 * DAY_MS);
  const past = { ...tx, clock: { now: () => then } };
  const { payableKobo: amountKobo } = await findBalance(past, storeId);
  if (amountKobo === 0) return;
  await recordPayout(past, storeId, {
    caller: { ...DEMO_ACCOUNTS.admin, id: adminId, isAdmin: true, sessionId: '' },
    body: { amountKobo, bankReference, reason: 'Weekly payout' },
  });
}
