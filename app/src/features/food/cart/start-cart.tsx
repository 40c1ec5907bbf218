import { countItems } from '@faaji/contract/food';
import { useState } from 'react';
import { ConfirmSheet } from '../../../ui/sheet';
import { type Cart, setCart } from './cart';

/** The way to start a cart, and the question to render, which is asked if that would replace `current`. */
export function useStartCart(current: Cart | null, onStarted?: () => void) {
  const [waiting, setWaiting] = useState<Cart>();
  function start(cart: Cart) {
    setWaiting(undefined);
    setCart(cart);
    onStarted?.();
  }
  const question = waiting && current && (
    <ConfirmSheet
      title="Start a new cart?"
      detail={`This replaces the ${countItems(current.lines)} that you chose from ${current.storeName}.`}
      confirmLabel="Start a new cart"
      onConfirm={() => start(waiting)}
      onClose={() => setWaiting(undefined)}
    />
  );
  return [(cart: Cart) => (current ? setWaiting(cart) : start(cart)), question] as const;
}
