import type { Menu } from '@faaji/contract/api/food';
import { formatNaira } from '@faaji/contract/money';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Fact, Item, ItemCard } from '../../../ui/rows';
import { Total } from '../total';
import { type Cart, priceCart, setQuantity } from './cart';
import { Quantity } from './quantity';

export function CartLines({ cart, menu }: { cart: Cart; menu: Menu }) {
  const { lines, subtotalKobo } = priceCart(cart, menu);
  return (
    <ItemCard>
      {lines.map(({ menuItemId, name, qty, imageUrl, problem, amountKobo }) => {
        const change = (to: number) => setQuantity({ menuItemId, name, qty: to });
        return (
          <Item
            key={menuItemId}
            title={name}
            subtitle={problem || formatNaira(amountKobo)}
            before={<Picture url={imageUrl} width={44} height={44} placeholder={Soup} />}
            after={
              problem ? (
                <Button
                  compact
                  variant="danger"
                  label="Remove"
                  aria-label={`Remove ${name}`}
                  onPress={() => change(0)}
                />
              ) : (
                <Quantity name={name} qty={qty} onChange={change} />
              )
            }
          />
        );
      })}
      <Button
        compact
        variant="link"
        icon={Plus}
        label="Add more items"
        onPress={() => router.dismissTo(`/food/${menu.id}`)}
      />
      <Column gap={8} style={{ paddingVertical: 12 }}>
        <Fact label="Items" value={formatNaira(subtotalKobo)} />
        <Total deliveryFeeKobo={menu.deliveryFeeKobo} totalKobo={subtotalKobo + menu.deliveryFeeKobo} />
      </Column>
    </ItemCard>
  );
}
