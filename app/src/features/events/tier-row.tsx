import type { Tier } from '@faaji/contract/api/events';
import { Amount } from '../../ui/amount';
import { Column } from '../../ui/layout';
import { Option } from '../../ui/option';
import { Text } from '../../ui/text';

const FEW_LEFT = 25;

interface Props {
  tier: Tier;
  selected: boolean;
  onSelect: () => void;
}

export function TierRow({ tier: { name, perks, priceKobo, remaining }, selected, onSelect }: Props) {
  const soldOut = remaining === 0;
  return (
    <Option
      title={name}
      detail={perks}
      selected={selected}
      onSelect={soldOut ? undefined : onSelect}
      after={
        <Column align="flex-end">
          <Amount variant="subheading" kobo={priceKobo} colour={soldOut ? 'muted' : 'ink'} />
          {remaining <= FEW_LEFT && (
            <Text variant="caption" strong colour={soldOut ? 'muted' : 'wait'}>
              {soldOut ? 'Sold out' : `Only ${remaining} left`}
            </Text>
          )}
        </Column>
      }
    />
  );
}
