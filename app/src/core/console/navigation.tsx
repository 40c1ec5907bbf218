import { publicName } from '@faaji/contract/phone';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { use, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Adire } from '../../ui/adire';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Avatar } from '../avatar';
import { useMe } from '../session';
import { goToPage, OpenConsole } from './pages';

const SIDEBAR_WIDTH = 220;

const exit = () => router.dismissTo('/account');

function PlaceName() {
  const { store } = use(OpenConsole);
  return (
    <Column padding={8} style={{ flexShrink: 1 }}>
      <Text variant="heading" colour="onBrand">
        {store?.name ?? 'Operations'}
      </Text>
      <Text variant="caption" colour="onBrandMuted">
        {store ? `${store.area} · Merchant console` : 'Admin console'}
      </Text>
    </Column>
  );
}

function Links() {
  const { store, pages, slug: openSlug } = use(OpenConsole);
  const { onBrand } = useColours();
  return pages.map(({ slug, label, icon, Count }) => {
    const isOpen = slug === openSlug;
    const colour = isOpen ? 'brand' : 'onBrand';
    return (
      <Touchable
        key={slug}
        aria-current={isOpen ? 'page' : undefined}
        onPress={() => goToPage(store?.id ?? 'admin', slug)}
        style={[
          { paddingHorizontal: 12, borderRadius: radius.control },
          isOpen && { backgroundColor: onBrand },
        ]}
      >
        <Row gap={12}>
          <Icon glyph={icon} colour={colour} />
          <Text variant="small" strong grow colour={colour}>
            {label}
          </Text>
          {Count && <Count />}
        </Row>
      </Touchable>
    );
  });
}

export function Sidebar() {
  const me = useMe();
  return (
    <Column role="navigation" style={{ width: SIDEBAR_WIDTH, backgroundColor: useColours().brand }}>
      <ScrollView contentContainerStyle={{ gap: 4, padding: 12 }}>
        <PlaceName />
        <Links />
      </ScrollView>
      <Touchable onPress={exit}>
        <Row padding={16}>
          <Avatar name={me.displayName} />
          <Column grow>
            <Text variant="small" strong colour="onBrand" numberOfLines={1}>
              {publicName(me)}
            </Text>
            <Text variant="caption" colour="onBrandMuted">
              Leave the console
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Adire columns={5} cell={SIDEBAR_WIDTH / 5} />
    </Column>
  );
}

export function TopBar() {
  const [menuOpen, setMenuOpen] = useState(false);
  const { top } = useSafeAreaInsets();
  return (
    <Column
      role="navigation"
      style={{ maxHeight: '100%', paddingTop: top, backgroundColor: useColours().brand }}
    >
      <Row gap={0} style={{ paddingHorizontal: 8 }}>
        <Touchable aria-label="Leave the console" onPress={exit} style={{ alignItems: 'center' }}>
          <Icon glyph={ChevronLeft} colour="onBrand" />
        </Touchable>
        <Column grow>
          <PlaceName />
        </Column>
        <Touchable
          aria-label="Pages"
          aria-expanded={menuOpen}
          onPress={() => setMenuOpen(!menuOpen)}
          style={{ alignItems: 'center' }}
        >
          <Icon glyph={menuOpen ? X : Menu} size={24} colour="onBrand" />
        </Touchable>
      </Row>
      {menuOpen && (
        <ScrollView contentContainerStyle={{ padding: 12, paddingTop: 0 }}>
          <Links />
        </ScrollView>
      )}
    </Column>
  );
}
