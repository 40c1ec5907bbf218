import type { Menu } from '@faaji/contract/api/food';
import { DELIVERY_CITY, parseAddress } from '@faaji/contract/food';
import { openingAt } from '@faaji/contract/hours';
import { LIMITS } from '@faaji/contract/limits';
import { useForm } from '@tanstack/react-form';
import { router, useIsFocused } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useApi } from '../../../api/client';
import { serverNow, useNow } from '../../../api/clock';
import { checkOut } from '../../../core/checkout/check-out';
import { CheckoutButton } from '../../../core/checkout/checkout-button';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { NoteField } from '../../../ui/fields';
import { bind, checkedBy } from '../../../ui/form';
import { Screen } from '../../../ui/screen';
import { Empty, Loaded, Skeleton } from '../../../ui/states';
import { type Cart, changeCart, priceCart, useCart } from './cart';
import { CartLines } from './cart-lines';
import { type Address, SavedAddresses } from './saved-addresses';

const browse = () => router.dismissTo('/food');

export function CartScreen() {
  const cart = useCart();
  const inFront = useIsFocused();
  const wasSent = useRef(false);
  // Going back from a new order skips the cart that it emptied.
  useEffect(() => {
    if (cart) wasSent.current = Boolean(cart.sentAt);
    else if (inFront && wasSent.current) browse();
  }, [cart, inFront]);

  if (cart) return <FilledCart key={cart.storeId} cart={cart} />;
  return (
    <Screen title="Your cart">
      <Empty
        icon={ShoppingBag}
        title="Your cart is empty"
        action={{ label: 'Find something to eat', onPress: browse }}
      />
    </Screen>
  );
}

function FilledCart({ cart }: { cart: Cart }) {
  const menu = useApi('GET /restaurants/:id', { params: { id: cart.storeId } }, { staleTime: 0 });
  const saved = useApi('GET /addresses', {});
  if (menu.data && !saved.isLoading)
    return <CartForm cart={cart} menu={menu.data} saved={saved.data?.items ?? []} />;
  return (
    <Screen
      title="Your cart"
      subtitle={cart.storeName}
      footer={menu.error && <Button label="Empty the cart" onPress={() => changeCart({ lines: [] })} />}
    >
      <Loaded query={menu}>{() => <Skeleton />}</Loaded>
    </Screen>
  );
}

function useObstacle(cart: Cart, menu: Menu): string | false {
  const { open, words } = openingAt(menu.hours, useNow());
  const missing = priceCart(cart, menu).lines.find(({ problem }) => problem);
  if (missing) return `Remove ${missing.name} to continue.`;
  return !open && `${menu.name} is not open. ${words}.`;
}

function CartForm({ cart, menu, saved }: { cart: Cart; menu: Menu; saved: Address[] }) {
  const obstacle = useObstacle(cart, menu);
  const addressInput = useRef<TextInput>(null);
  const form = useForm({
    defaultValues: { address: cart.address ?? saved[0]?.address ?? '', note: cart.note },
    listeners: { onChange: ({ formApi }) => changeCart(formApi.state.values) },
    onSubmit({ value }) {
      if (obstacle) return;
      changeCart({ sentAt: cart.sentAt ?? serverNow() });
      const items = cart.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
      checkOut({ kind: 'food', storeId: cart.storeId, items, ...value });
    },
    // Under a long cart, the field and its error are out of sight.
    onSubmitInvalid: () => addressInput.current?.focus(),
  });

  const footer = <CheckoutButton disabledBecause={obstacle} onPress={() => form.handleSubmit()} />;
  return (
    <Screen title="Your cart" subtitle={menu.name} offlineNote="Your cart is saved." footer={footer}>
      <CartLines cart={cart} menu={menu} />
      <form.Field name="address" validators={checkedBy(parseAddress)}>
        {(field) => (
          <>
            <Field
              {...bind(field)}
              ref={addressInput}
              label="Delivery address"
              hint={`${menu.name} delivers only in ${DELIVERY_CITY}.`}
              placeholder="House number, street and area"
              autoComplete="street-address"
              multiline
              maxLength={LIMITS.addressLength}
            />
            <SavedAddresses saved={saved} chosen={field.state.value} onChoose={field.handleChange} />
          </>
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteField {...bind(field)} placeholder="A landmark, or how much pepper" />}
      </form.Field>
    </Screen>
  );
}
