import type { ReactNode } from 'react';
import { type Glyph, Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface Props {
  icon: Glyph;
  title: string;
  detail: string;
  selected?: boolean;
  /** Left out where this cannot pay as things stand. */
  onSelect?: () => void;
  action?: ReactNode;
}

/** One way to pay. */
export function SourceRow({ icon, title, detail, selected = false, onSelect, action }: Props) {
  const colours = useColours();
  return (
    <Row
      gap={0}
      style={{
        paddingRight: action ? 8 : 0,
        borderRadius: radius.control,
        borderWidth: 1.5,
        borderColor: colours[selected ? 'link' : 'line'],
        backgroundColor: colours[selected ? 'linkSoft' : 'surface'],
      }}
    >
      <Touchable
        role="radio"
        aria-checked={selected}
        disabled={!onSelect}
        onPress={onSelect}
        style={{ flex: 1 }}
      >
        <Row style={{ paddingVertical: 8, paddingHorizontal: 12 }}>
          <Column
            style={{
              width: 20,
              height: 20,
              borderRadius: radius.round,
              borderWidth: selected ? 6 : 1.5,
              borderStyle: onSelect ? 'solid' : 'dashed',
              borderColor: colours[selected ? 'link' : 'edge'],
            }}
          />
          <Icon glyph={icon} colour={selected ? 'link' : 'muted'} />
          <Column grow>
            <Text variant="small" strong>
              {title}
            </Text>
            <Text variant="caption" colour="muted">
              {detail}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {action}
    </Row>
  );
}
