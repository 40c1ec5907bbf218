import type { Menu, MenuItem } from '@faaji/contract/api/food';
import { openingAt } from '@faaji/contract/hours';
import { formatNaira } from '@faaji/contract/money';
import { router, useLocalSearchParams } from 'expo-router';
import Soup from 'lucide-react-native/icons/soup';
import { useState } from 'react';
import { SectionList } from 'react-native';
import { useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { BannerCard } from '../../ui/banner';
import { Callout } from '../../ui/callout';
import { Chip, Rail } from '../../ui/chip';
import { Card, Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { CartButton } from './cart/cart-button';
import { type Cart, newCart, setQuantity, useCart } from './cart/cart';
import { Quantity } from './cart/quantity';
import { useStartCart } from './cart/start-cart';
import { FavouriteButton, StoreBadges } from './marks';

export function MenuScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi('GET /restaurants/:id', { params: { id } });
  const cart = useCart();
  const menu = query.data;
  return (
    <Screen
      title={menu?.name ?? 'Menu'}
      subtitle={menu?.area}
      scroll={!menu}
      action={menu && <FavouriteButton store={menu} />}
      footer={cart && <CartButton cart={cart} menu={menu} />}
    >
      <Loaded query={query} skeleton={[160, 44, 112, 112]}>
        {(loaded) => <Sections menu={loaded} cart={cart} />}
      </Loaded>
    </Screen>
  );
}

function Sections({ menu, cart }: { menu: Menu; cart: Cart | null }) {
  const [onlyId, setOnlyId] = useState<string>();
  const [startCart, question] = useStartCart(cart);
  const only = menu.sections.find(({ id }) => id === onlyId);
  const lines = cart?.storeId === menu.id ? cart.lines : undefined;

  function choose({ id, name }: MenuItem, qty: number) {
    const line = { menuItemId: id, name, qty };
    if (lines) setQuantity(line);
    else startCart(newCart(menu, line));
  }

  const header = (
    <Column gap={12}>
      <StoreFront menu={menu} />
      {menu.sections.length > 1 && (
        <Rail>
          <Chip label="All" selected={!only} onPress={() => setOnlyId(undefined)} />
          {menu.sections.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === onlyId} onPress={() => setOnlyId(id)} />
          ))}
        </Rail>
      )}
    </Column>
  );
  return (
    <>
      <SectionList
        sections={(only ? [only] : menu.sections).map(({ id, name, items }) => ({
          key: id,
          name,
          data: items,
        }))}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ padding: 16, paddingTop: 4 }}
        ListHeaderComponent={header}
        ListEmptyComponent={NoMenu}
        renderSectionHeader={({ section }) => <Heading style={{ paddingTop: 16 }}>{section.name}</Heading>}
        renderItem={({ item }) => (
          <Dish
            item={item}
            qty={lines?.find(({ menuItemId }) => menuItemId === item.id)?.qty ?? 0}
            onChange={(qty) => choose(item, qty)}
          />
        )}
      />
      {question}
    </>
  );
}

const NoMenu = () => (
  <Empty
    icon={Soup}
    title="No menu yet"
    detail="This store has not listed anything."
    action={{ label: 'See other stores', onPress: () => router.dismissTo('/food') }}
  />
);

function StoreFront({ menu }: { menu: Menu }) {
  const now = useNow();
  return (
    <BannerCard imageUrl={menu.imageUrl} placeholder={Soup}>
      {menu.about ? (
        <Text variant="small" colour="muted">
          {menu.about}
        </Text>
      ) : null}
      <StoreBadges store={menu} now={now} />
      {!openingAt(menu.hours, now).open && (
        <Callout tone="wait">Closed now. You can fill your cart and order when it opens.</Callout>
      )}
    </BannerCard>
  );
}

const Dish = ({ item, qty, onChange }: { item: MenuItem; qty: number; onChange: (qty: number) => void }) => (
  <Card padding={12} style={{ marginTop: 8 }}>
    <Row gap={12} align="flex-start">
      <Column style={item.soldOut && { opacity: 0.45 }}>
        <Picture url={item.imageUrl} width={80} height={80} placeholder={Soup} />
      </Column>
      <Column grow>
        <Text strong>{item.name}</Text>
        {item.about ? (
          <Text variant="small" colour="muted">
            {item.about}
          </Text>
        ) : null}
        <Row wrap gap={4} justify="space-between" style={{ paddingTop: 4 }}>
          <Text strong>{formatNaira(item.priceKobo)}</Text>
          {item.soldOut ? (
            <Badge label="Sold out" tone="muted" />
          ) : (
            <Quantity name={item.name} qty={qty} onChange={onChange} />
          )}
        </Row>
      </Column>
    </Row>
  </Card>
);
