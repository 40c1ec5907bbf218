import type { Draw } from '@faaji/contract/api/lottery';
import { MINIMUM_AGE, taxOn } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import { Column } from '../../ui/layout';
import { Item, ItemCard, Section } from '../../ui/rows';
import { Text } from '../../ui/text';
import { formatOdds } from './words';

export const PrizeTable = ({ draw: { prizes, taxPct } }: { draw: Draw }) => (
  <Section title="Prizes and odds">
    <ItemCard>
      {prizes.map(({ picks, prizeKobo }) => (
        <Item
          key={picks}
          title={`${picks} numbers`}
          subtitle={formatOdds(picks)}
          after={
            <Column align="flex-end">
              <Text strong>{formatNaira(prizeKobo)}</Text>
              <Text variant="caption" colour="muted">
                {formatNaira(prizeKobo - taxOn(prizeKobo, taxPct))} after tax
              </Text>
            </Column>
          }
        />
      ))}
    </ItemCard>
    <Text variant="caption" colour="muted">
      Prizes go to your wallet with {taxPct}% tax withheld. For ages {MINIMUM_AGE} and over. Most entries
      lose, so play only with what you can spare.
    </Text>
  </Section>
);
