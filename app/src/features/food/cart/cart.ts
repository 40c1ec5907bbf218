import type { Menu } from '@faaji/contract/api/food';
import { LIMITS } from '@faaji/contract/limits';
import { useQuery } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect } from 'react';
import { apiQuery } from '../../../api/client';
import { remembered } from '../../../device/storage';
import { showToast } from '../../../ui/toast';

/** It has no price, which always comes from the menu. Its name is for when the item has left the menu. */
interface Line {
  menuItemId: string;
  name: string;
  qty: number;
}

export interface Cart {
  storeId: string;
  storeName: string;
  lines: Line[];
  /** Unset until the customer types or picks one. */
  address?: string;
  note: string;
  /** When it first went to the checkout as it now is, by the server's clock. */
  sentAt?: number;
}

const store = remembered<{ cart: Cart | null }>('cart', { cart: null });

export const setCart = (cart: Cart | null): void => void store.setState({ cart });

export function changeCart(changes: Partial<Cart>): void {
  const { cart } = store.getState();
  setCart(cart && changes.lines?.length !== 0 ? { ...cart, ...changes } : null);
}

export const newCart = ({ id, name }: Menu, line: Line): Cart => ({
  storeId: id,
  storeName: name,
  lines: [line],
  note: '',
});

export function setQuantity(line: Line): void {
  const before = store.getState().cart?.lines ?? [];
  const byItem = new Map([...before, line].map((each) => [each.menuItemId, each]));
  const lines = [...byItem.values()].filter(({ qty }) => qty > 0);
  if (lines.length <= LIMITS.itemsPerOrder) changeCart({ lines, sentAt: undefined });
  else showToast({ icon: ShoppingBag, title: `One order holds ${LIMITS.itemsPerOrder} different items` });
}

/** The cart, which empties once it has become an order: behind the checkout, or when a slow card pays at last. */
export function useCart(): Cart | null {
  const { cart } = store();
  const { data } = useQuery({
    ...apiQuery('GET /orders', { query: { limit: 1 } }),
    enabled: Boolean(cart?.sentAt),
  });
  const ordered = data?.items.some(
    ({ storeId, placedAt }) => storeId === cart?.storeId && Date.parse(placedAt) >= (cart.sentAt ?? Infinity),
  );
  useEffect(() => {
    if (ordered) setCart(null);
  }, [ordered]);
  return ordered ? null : cart;
}

/** A cart at today's prices. A line that cannot be had says why, and costs nothing. */
export function priceCart(cart: Cart, menu: Menu) {
  const items = menu.sections.flatMap((section) => section.items);
  const lines = cart.lines.map((line) => {
    const item = items.find(({ id }) => id === line.menuItemId);
    const problem = item ? item.soldOut && 'Sold out' : 'No longer sold';
    const amountKobo = item && !problem ? line.qty * item.priceKobo : 0;
    return { ...line, name: item?.name ?? line.name, imageUrl: item?.imageUrl ?? null, problem, amountKobo };
  });
  return { lines, subtotalKobo: lines.reduce((sum, { amountKobo }) => sum + amountKobo, 0) };
}
