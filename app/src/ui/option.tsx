import type { ReactNode } from 'react';
import { type Glyph, Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColours } from './theme';
import { radius, size } from './tokens';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  after?: ReactNode;
  /** A button of its own, at the end. */
  action?: ReactNode;
  selected: boolean;
  /** Left out where it cannot be chosen as things stand. */
  onSelect?: () => void;
}

/** One row of a radio group. */
export function Option({ title, detail, icon, after, action, selected, onSelect }: Props) {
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
        style={{ flex: 1, minHeight: size.button }}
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
          {icon && <Icon glyph={icon} colour={selected ? 'link' : 'muted'} />}
          <Column grow>
            <Text variant="small" strong>
              {title}
            </Text>
            {detail ? (
              <Text variant="caption" colour="muted">
                {detail}
              </Text>
            ) : null}
          </Column>
          {after}
        </Row>
      </Touchable>
      {action}
    </Row>
  );
}
