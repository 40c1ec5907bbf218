import type { Restaurant } from '@faaji/contract/api/food';
import { DELIVERY_CITY } from '@faaji/contract/food';
import { openingAt } from '@faaji/contract/hours';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Soup from 'lucide-react-native/icons/soup';
import { useState } from 'react';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { BannerCard } from '../../ui/banner';
import { Chip, Rail } from '../../ui/chip';
import { SearchField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useSettled } from '../../ui/settled';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { CartButton } from './cart/cart-button';
import { useCart } from './cart/cart';
import { FavouriteButton, StoreBadges } from './marks';
import { LiveOrders } from './orders/order-row';

export function StoresScreen() {
  const [typed, setTyped] = useState('');
  const [favourites, setFavourites] = useState(false);
  const search = useSettled(typed.trim());
  const stores = usePages('GET /restaurants', { query: { search, favourites } });
  const cart = useCart();
  const now = useNow();

  const isOpen = ({ hours }: Restaurant) => openingAt(hours, now).open;
  const openFirst = stores.data?.filter(isOpen).concat(stores.data.filter((store) => !isOpen(store)));
  const showAll = {
    label: 'Show all stores',
    onPress() {
      setTyped('');
      setFavourites(false);
    },
  };
  function whyEmpty() {
    if (search)
      return {
        icon: Search,
        title: 'Nothing matches',
        detail: `Try a dish, a store or an area of ${DELIVERY_CITY}.`,
      };
    if (favourites)
      return { icon: Heart, title: 'No favourites yet', detail: 'Tap a store’s heart to keep it here.' };
    return {
      icon: Soup,
      title: 'No stores deliver yet',
      action: { label: 'Check again', onPress: stores.refetch },
    };
  }

  const header = (
    <>
      <SearchField label="Search dishes, stores or areas" value={typed} onChangeText={setTyped} />
      <Rail>
        <Chip
          label="Favourites"
          icon={Heart}
          selected={favourites}
          onPress={() => setFavourites(!favourites)}
        />
        <Chip label="My orders" icon={ReceiptText} onPress={() => router.push('/orders')} />
      </Rail>
      <LiveOrders />
    </>
  );
  return (
    <Screen
      title="Food"
      subtitle={`Delivery in ${DELIVERY_CITY} only`}
      scroll={false}
      footer={cart && <CartButton cart={cart} />}
    >
      <PagedList
        query={{ ...stores, data: openFirst }}
        header={header}
        empty={<Empty action={showAll} {...whyEmpty()} />}
        renderItem={(store) => <StoreCard store={store} now={now} />}
      />
    </Screen>
  );
}

const StoreCard = ({ store, now }: { store: Restaurant; now: number }) => (
  <Column>
    <BannerCard imageUrl={store.imageUrl} placeholder={Soup} onPress={() => router.push(`/food/${store.id}`)}>
      <Column>
        <Text variant="subheading">{store.name}</Text>
        <Text variant="small" colour="muted" numberOfLines={2}>
          {[store.area, store.about].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <StoreBadges store={store} now={now} />
    </BannerCard>
    <Column style={{ position: 'absolute', top: 8, right: 8 }}>
      <FavouriteButton store={store} />
    </Column>
  </Column>
);
