import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useMe } from '../session';
import { LiveStore } from './live-store';
import { type ConsolePage, OpenConsole, type Workplace } from './pages';
import { PageGuard } from './unsaved';

const isFor = (store: Workplace, { place, ownerOnly }: ConsolePage) =>
  place !== 'admin' &&
  (place === 'store' || place.includes(store.kind)) &&
  (!ownerOnly || store.role === 'owner');

/** Shows the page that the address names, or else the first one that this person may use there. */
export function Console({ all }: { all: ConsolePage[] }) {
  const { place, slug } = useLocalSearchParams<{ place: string; slug: string }>();
  const me = useMe();

  const store = me.stores.find(({ id }) => id === place);
  const pages = all.filter((page) =>
    store ? isFor(store, page) : me.role === 'admin' && place === 'admin' && page.place === place,
  );
  const open = pages.find((page) => page.slug === slug) ?? pages[0];

  if (!open) {
    return (
      <Screen title="Console">
        <Empty
          icon={Lock}
          title="You don’t work here"
          detail="An owner can add you by your phone number."
          action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
        />
      </Screen>
    );
  }
  return (
    <OpenConsole value={{ store, pages, slug: open.slug }}>
      {store && <LiveStore />}
      {pages.map(({ slug: key, Alarm }) => Alarm && <Alarm key={key} />)}
      <PageGuard>
        <open.Page key={place} />
      </PageGuard>
    </OpenConsole>
  );
}
