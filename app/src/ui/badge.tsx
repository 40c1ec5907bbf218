import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius, type Tone } from './tokens';

export function Badge({ label, tone = 'link', icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const backgroundColor = useColours()[`${tone}Soft`];
  return (
    <Row
      gap={4}
      style={{
        maxWidth: '100%',
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: radius.round,
        backgroundColor,
      }}
    >
      {icon && <Icon glyph={icon} size={14} colour={tone} />}
      <Text variant="caption" strong colour={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}
