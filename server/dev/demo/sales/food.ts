import { randomInt } from 'node:crypto';
import { countItems, nameLine, ORDER_STEPS } from '@faaji/contract/food';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import type { Transaction } from '../../../src/core/context.ts';
import { findRestaurant } from '../../../src/features/food/restaurants.ts';
import { missedSales, paidByCard, purchaseAt } from './regulars.ts';

const BEST_DAY_ORDERS = 20;
const STEP_MS = 10 * MINUTE_MS;

export async function sellFood(tx: Transaction, storeId: string): Promise<void> {
  const { name: title, deliveryFeeKobo } = await findRestaurant(tx, storeId);
  const menu = await tx.db
    .selectFrom('menuItems')
    .select(['id as menuItemId', 'name', 'priceKobo'])
    .where('storeId', '=', storeId)
    .execute();

  const deliveredBy = addMs(tx.clock.now(), -ORDER_STEPS.length * STEP_MS);
  const times = (await missedSales(tx, storeId, BEST_DAY_ORDERS)).filter((time) => time < deliveredBy);
  if (times.length === 0) return;

  const sales = times.map((time) => {
    const items = menu
      .slice(randomInt(menu.length))
      .slice(0, 3)
      .map((item) => ({ ...item, qty: randomInt(1, 4) }));
    const terms = {
      storeId,
      items,
      deliveryFeeKobo,
      address: `${randomInt(1, 90)} Lagoon View Close, Lekki`,
      note: '',
    };
    const lines = items.map((item) => ({ label: nameLine(item), amountKobo: item.qty * item.priceKobo }));
    return {
      ...purchaseAt(time),
      request: { kind: 'food' as const, ...terms },
      terms,
      title,
      subtitle: `${countItems(items)} for delivery`,
      lines: [...lines, { label: 'Delivery', amountKobo: deliveryFeeKobo }],
    };
  });
  await paidByCard(tx, storeId, sales);

  const orders = sales.map(({ id, userId, createdAt: placedAt, terms }) => ({
    ...terms,
    id,
    userId,
    placedAt,
    status: 'delivered' as const,
    items: JSON.stringify(terms.items),
    history: JSON.stringify(
      ORDER_STEPS.map((status, step) => ({ status, at: addMs(placedAt, step * STEP_MS) })),
    ),
  }));
  await tx.db.insertInto('foodOrders').values(orders).execute();
}
