import { randomInt } from 'node:crypto';
import type { RequestOf } from '@faaji/contract/api';
import { naira } from '@faaji/contract/money';
import { kindNamed } from '../../../src/core/checkout/kind.ts';
import type { Transaction } from '../../../src/core/context.ts';
import { findStore } from '../../../src/core/stores/stores.ts';
import { refusalOf } from '../../../src/platform/scope.ts';
import { missedSales, paidByCard, purchaseAt } from './regulars.ts';

const BEST_DAY_PAYMENTS = 8;

/** Payments of whatever amount the customer types. A store that an admin has suspended refuses them. */
async function takeAmounts(
  tx: Transaction,
  storeId: string,
  requestFor: (amountKobo: number) => RequestOf<'instore' | 'donate'>,
) {
  await refusalOf(tx, async () => {
    const sales = [];
    for (const time of await missedSales(tx, storeId, BEST_DAY_PAYMENTS)) {
      const [purchase, request] = [purchaseAt(time), requestFor(naira(500 * randomInt(5, 40)))];
      sales.push({
        ...(await kindNamed(tx, request.kind).price(tx, purchase.userId, request)),
        ...purchase,
        request,
      });
    }
    await paidByCard(tx, storeId, sales);
  });
}

export async function sellGoods(tx: Transaction, storeId: string): Promise<void> {
  const { code } = await findStore(tx, storeId);
  if (code)
    await takeAmounts(tx, storeId, (amountKobo) => ({ kind: 'instore', storeCode: code, amountKobo }));
}

export const collectGifts = (tx: Transaction, storeId: string): Promise<void> =>
  takeAmounts(tx, storeId, (amountKobo) => ({ kind: 'donate', storeId, amountKobo }));
