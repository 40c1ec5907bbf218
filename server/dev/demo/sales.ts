import { addMs, DAY_MS, HOUR_MS, startOfLagosDay } from '@faaji/contract/time';
import type { Context, Transaction } from '../../src/core/context.ts';
import { findBalance } from '../../src/core/stores/balance.ts';
import { payStore } from '../../src/features/payouts/payouts.ts';
import { lockName, transact } from '../../src/platform/scope.ts';
import { DEMO_ACCOUNTS, demoAccount } from './accounts.ts';
import { collectGifts, sellGoods } from './sales/amounts.ts';
import { sellFood } from './sales/food.ts';
import { addRegulars } from './sales/regulars.ts';
import { sellTickets } from './sales/tickets.ts';
import { demoId } from './stores.ts';

const CINEMA_ID = demoId('Atupa Cinema, Lekki');
const RESTAURANT_ID = demoId('Ofe Kitchen, Lekki');
const SHOP_ID = demoId('Full Basket Mart, Lekki');
const CHARITY_ID = demoId('Read Naija, Bodija');
export const TRADING_IDS = [CINEMA_ID, RESTAURANT_ID, SHOP_ID, CHARITY_ID];

/** Brings the past week's trade up to now, at a cinema, a restaurant, a shop and a charity. */
export async function loadSales(ctx: Context): Promise<void> {
  const adminId = await demoAccount(ctx, DEMO_ACCOUNTS.admin);
  await transact(ctx, async (tx) => {
    await lockName(tx, 'demo sales');
    const isFirst = await addRegulars(tx);
    await sellTickets(tx, CINEMA_ID);
    await sellFood(tx, RESTAURANT_ID);
    await sellGoods(tx, SHOP_ID);
    await collectGifts(tx, CHARITY_ID);
    // These sales are dated in days that may have been closed already.
    await tx.db.deleteFrom('storeDays').where('storeId', 'in', TRADING_IDS).execute();
    if (!isFirst) return;
    await payOut(tx, adminId, CINEMA_ID, 'NIP000482913');
    await payOut(tx, adminId, RESTAURANT_ID, 'NIP000482927');
  });
}

async function payOut(tx: Transaction, adminId: string, storeId: string, bankReference: string) {
  const then = addMs(startOfLagosDay(tx.clock.now()), 10 * HOUR_MS - 2 * DAY_MS);
  const past = { ...tx, clock: { now: () => then } };
  const { payableKobo: amountKobo } = await findBalance(past, storeId);
  if (amountKobo === 0) return;
  await payStore(past, storeId, {
    caller: { ...DEMO_ACCOUNTS.admin, id: adminId, isAdmin: true, sessionId: '' },
    body: { amountKobo, bankReference, reason: 'Weekly payout' },
  });
}
