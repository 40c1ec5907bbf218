import { ActivityIndicator } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { type Colour, radius, size } from './tokens';
import { Touchable } from './touchable';

type Variant = 'main' | 'plain' | 'danger' | 'link' | 'onBrand';

const LOOKS: Record<Variant | 'disabled', { text: Colour; fill?: Colour; edge?: Colour }> = {
  main: { text: 'onAction', fill: 'action', edge: 'actionEdge' },
  plain: { text: 'ink', edge: 'edge' },
  danger: { text: 'bad', edge: 'bad' },
  link: { text: 'link' },
  onBrand: { text: 'onBrand', edge: 'onBrandMuted' },
  disabled: { text: 'muted', fill: 'sunken', edge: 'edge' },
};

interface Props {
  label: string;
  onPress: () => unknown;
  /** `main` is the yellow one, for a screen's one main action. */
  variant?: Variant;
  icon?: Glyph;
  busy?: boolean;
  /** Disables the button, and is shown above it. */
  disabledBecause?: string | false;
  compact?: boolean;
  grow?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'plain',
  icon,
  busy,
  disabledBecause,
  compact,
  grow,
  ...aria
}: Props) {
  const colours = useColours();
  const { text, fill, edge } = LOOKS[disabledBecause ? 'disabled' : variant];
  return (
    <Column gap={8} grow={grow}>
      {disabledBecause ? (
        <Text variant="small" colour="muted" align="center">
          {disabledBecause}
        </Text>
      ) : null}
      <Touchable
        {...aria}
        onPress={() => void onPress()}
        disabled={Boolean(disabledBecause) || busy}
        aria-busy={busy}
        style={{
          minHeight: compact || !edge ? size.touch : size.button,
          paddingHorizontal: edge ? 16 : 4,
          paddingVertical: 8,
          borderRadius: radius.control,
          borderWidth: edge ? 1.5 : 0,
          borderStyle: disabledBecause ? 'dashed' : 'solid',
          borderColor: edge && colours[edge],
          backgroundColor: fill && colours[fill],
        }}
      >
        <Row justify="center">
          {busy ? (
            <ActivityIndicator aria-hidden color={colours[text]} />
          ) : (
            icon && <Icon glyph={icon} colour={text} />
          )}
          <Text
            strong
            variant={compact ? 'small' : 'body'}
            colour={text}
            align="center"
            style={{ flexShrink: 1 }}
          >
            {label}
          </Text>
        </Row>
      </Touchable>
    </Column>
  );
}

export function IconButton({ icon, label, onPress }: { icon: Glyph; label: string; onPress: () => unknown }) {
  const { surface, line } = useColours();
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      style={{
        alignItems: 'center',
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: line,
        backgroundColor: surface,
      }}
    >
      <Icon glyph={icon} />
    </Touchable>
  );
}
