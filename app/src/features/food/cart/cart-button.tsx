import type { Menu } from '@faaji/contract/api/food';
import { countItems } from '@faaji/contract/food';
import { formatNaira } from '@faaji/contract/money';
import { router } from 'expo-router';
import { Button } from '../../../ui/button';
import { type Cart, priceCart } from './cart';

/** Names the cart's price on its own store's menu, and its store anywhere else. */
export function CartButton({ cart, menu }: { cart: Cart; menu?: Menu }) {
  const detail = menu?.id === cart.storeId ? formatNaira(priceCart(cart, menu).subtotalKobo) : cart.storeName;
  return (
    <Button
      variant="main"
      label={`View cart · ${countItems(cart.lines)} · ${detail}`}
      onPress={() => router.push('/food/cart')}
    />
  );
}
