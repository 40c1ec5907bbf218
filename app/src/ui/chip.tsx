import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

export function Chip({
  label,
  icon,
  selected,
  grow,
  onPress,
}: {
  label: string;
  icon?: Glyph;
  selected?: boolean;
  grow?: boolean;
  onPress: () => void;
}) {
  const colours = useColours();
  const colour = selected ? 'link' : 'ink';
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      onPress={onPress}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={{
        flexGrow: grow ? 1 : 0,
        paddingHorizontal: grow ? 8 : 12,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colours[selected ? 'link' : 'edge'],
        backgroundColor: colours[selected ? 'linkSoft' : 'surface'],
      }}
    >
      <Row gap={4} justify="center">
        {glyph && <Icon glyph={glyph} size={16} colour={colour} />}
        <Text variant="small" strong colour={colour}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A row that scrolls sideways, out to the screen's edges. */
export const Rail = ({ children }: PropsWithChildren) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={{ marginHorizontal: -16, flexGrow: 0, flexShrink: 0 }}
    contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
  >
    {children}
  </ScrollView>
);
