import type { RequestOf } from '@faaji/contract/api';
import type { Order } from '@faaji/contract/api/food';
import { countItems, nameLine } from '@faaji/contract/food';
import { openingAt } from '@faaji/contract/hours';
import type { Kind } from '../../core/checkout/kind.ts';
import type { Context } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { rememberAddress } from './addresses.ts';
import { cancellationNotice, setStatus } from './progress.ts';
import { findRestaurant } from './restaurants.ts';

type Terms = Pick<Order, 'storeId' | 'items' | 'deliveryFeeKobo' | 'address' | 'note'>;

/** The store and the items as they are now; refused unless all of them can be had. */
async function findOnSale(
  ctx: Context,
  { storeId, items: wanted }: Pick<RequestOf<'food'>, 'storeId' | 'items'>,
) {
  const store = await findRestaurant(ctx, storeId);
  if (store.suspended) throw new Refusal('not_on_sale', `${store.name} is not taking orders.`);
  const { open, words } = openingAt(store.hours, ctx.clock.now());
  if (!open) throw new Refusal('store_closed', `${store.name} is not open. ${words}.`);

  const ids = wanted.map(({ menuItemId }) => menuItemId);
  const menu = await ctx.db
    .selectFrom('menuItems')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', 'in', ids)
    .execute();
  const items = wanted.map(({ menuItemId, qty }) => {
    const item = menu.find(({ id }) => id === menuItemId);
    if (!item) throw notFound('item on this menu')();
    if (item.withdrawn) throw new Refusal('not_on_sale', `${item.name} is no longer on the menu.`);
    if (item.soldOut) throw new Refusal('sold_out', `${item.name} is sold out.`);
    return { menuItemId, name: item.name, qty, priceKobo: item.priceKobo };
  });
  return { store, items };
}

export const foodKind: Kind<'food', Terms> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Order placed',

  async price(ctx, _userId, { address, note = '', ...wanted }) {
    const { store, items } = await findOnSale(ctx, wanted);
    const { deliveryFeeKobo } = store;
    return {
      title: store.name,
      subtitle: `${countItems(items)} for delivery`,
      imageUrl: store.imageUrl,
      lines: [
        ...items.map((item) => ({ label: nameLine(item), amountKobo: item.qty * item.priceKobo })),
        { label: 'Delivery', amountKobo: deliveryFeeKobo },
      ],
      facts: [{ label: 'Deliver to', value: address }, ...(note ? [{ label: 'Note', value: note }] : [])],
      payee: storeAccount(store.id),
      payeeName: store.name,
      terms: { storeId: store.id, items, deliveryFeeKobo, address, note },
    };
  },

  async fulfil(tx, { id, userId, terms }) {
    // While a bank took its time, the store may have closed or run out.
    await findOnSale(tx, terms);
    const placedAt = tx.clock.now();
    await tx.db
      .insertInto('foodOrders')
      .values({
        ...terms,
        id,
        userId,
        items: JSON.stringify(terms.items),
        status: 'placed',
        history: JSON.stringify([{ status: 'placed', at: placedAt }]),
        placedAt,
      })
      .execute();
    await rememberAddress(tx, userId, terms.address);
  },

  revoke: (tx, { id }) => setStatus(tx, id, 'cancelled'),

  notice: cancellationNotice,
};
