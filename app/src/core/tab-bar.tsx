import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { CENTRED_COLUMN } from '../ui/screen';
import { Text } from '../ui/text';
import { useColours } from '../ui/theme';
import { radius } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'index', label: 'Home', glyph: House },
  { name: 'tickets', label: 'Tickets', glyph: Ticket },
  { name: 'activity', label: 'Activity', glyph: ReceiptText },
  { name: 'wallet', label: 'Wallet', glyph: Wallet },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { surface, line, linkSoft } = useColours();
  return (
    <Column
      role="navigation"
      style={{ paddingBottom: insets.bottom, borderTopWidth: 1, borderColor: line, backgroundColor: surface }}
    >
      <Row role="tablist" padding={8} style={CENTRED_COLUMN}>
        {TABS.map(({ name, label, glyph }) => {
          const selected = state.routes[state.index]?.name === name;
          const colour = selected ? 'link' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={{ flex: 1, alignItems: 'center' }}
            >
              <Column
                align="center"
                padding={4}
                style={[{ width: 60, borderRadius: radius.card }, selected && { backgroundColor: linkSoft }]}
              >
                <Icon glyph={glyph} size={22} colour={colour} />
              </Column>
              <Text variant="caption" strong={selected} colour={colour} maxFontSizeMultiplier={1.5}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}
