import type { Rewards } from '@faaji/contract/api/rewards';
import { formatCount, formatNaira, SPEND_PER_POINT_KOBO } from '@faaji/contract/money';
import { redeemablePoints, REDEMPTION_STEP } from '@faaji/contract/rewards';
import { plural } from '@faaji/contract/words';
import { BrandCard } from '../../ui/brand-card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';

export function PointsCard({ points, pointKobo }: Rewards) {
  const { action, scrim } = useColours();
  const ready = redeemablePoints(points);
  const spare = points - ready;
  const bar = { height: 8, borderRadius: radius.round };
  return (
    <BrandCard role="group" aria-label="Your points" gap={4}>
      <Text variant="small" colour="onBrandMuted">
        Your points
      </Text>
      <Text variant="display" colour="onBrand">
        {formatCount(points)}
      </Text>
      {ready > 0 && (
        <Text strong colour="onBrand">
          {formatNaira(ready * pointKobo)} ready to redeem
        </Text>
      )}
      <Column aria-hidden style={[bar, { marginVertical: 8, backgroundColor: scrim }]}>
        <Column style={[bar, { width: `${(100 * spare) / REDEMPTION_STEP}%`, backgroundColor: action }]} />
      </Column>
      <Text variant="small" colour="onBrand">
        {plural(REDEMPTION_STEP - spare, 'point')} to your next {formatNaira(REDEMPTION_STEP * pointKobo)}
      </Text>
      <Text variant="caption" colour="onBrandMuted">
        You earn 1 point for every {formatNaira(SPEND_PER_POINT_KOBO)} you spend.
      </Text>
    </BrandCard>
  );
}
