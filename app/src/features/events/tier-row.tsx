import type { Tier } from '@faaji/contract/api/events';
import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Amount } from '../../ui/amount';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const FEW_LEFT = 25;

interface Props {
  tier: Tier;
  selected: boolean;
  onSelect: () => void;
}

export function TierRow({ tier: { name, perks, priceKobo, remaining }, selected, onSelect }: Props) {
  const colours = useColours();
  const soldOut = remaining === 0;
  const ink = soldOut ? 'muted' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={soldOut}
      onPress={onSelect}
      style={{
        paddingVertical: 8,
        paddingHorizontal: 12,
        borderRadius: radius.control,
        borderWidth: 1.5,
        borderStyle: soldOut ? 'dashed' : 'solid',
        borderColor: colours[selected ? 'link' : 'line'],
        backgroundColor: soldOut ? undefined : colours[selected ? 'linkSoft' : 'surface'],
      }}
    >
      <Row gap={12}>
        <Icon glyph={soldOut ? Ban : selected ? CircleCheck : Circle} colour={selected ? 'link' : 'edge'} />
        <Column grow>
          <Text strong colour={ink}>
            {name}
          </Text>
          {perks ? (
            <Text variant="caption" colour="muted">
              {perks}
            </Text>
          ) : null}
        </Column>
        <Column align="flex-end">
          <Amount variant="subheading" kobo={priceKobo} colour={ink} />
          {remaining <= FEW_LEFT && (
            <Text variant="caption" strong colour={soldOut ? 'muted' : 'wait'}>
              {soldOut ? 'Sold out' : `Only ${remaining} left`}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
