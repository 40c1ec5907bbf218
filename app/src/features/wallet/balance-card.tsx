import { plural } from '@faaji/contract/words';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { isFromEarlierVisit } from '../../api/freshness';
import { Balance, toggleBalance, useBalanceHidden } from '../../core/balance';
import { BrandCard } from '../../ui/brand-card';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { LastUpdated } from '../../ui/offline-banner';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export function BalanceCard() {
  const wallet = useApi('GET /wallet', {});
  const outOfDate = !useOnline() || wallet.isError || isFromEarlierVisit(wallet.dataUpdatedAt);
  return (
    <Loaded query={wallet} skeleton={[180]}>
      {({ balanceKobo, points }) => (
        <BrandCard role="group" aria-label="Wallet balance" clothRows={3} style={{ paddingTop: 8 }}>
          <Caption />
          <Balance variant="display" colour="onBrand" koboColour="onBrandMuted" kobo={balanceKobo} />
          <Column style={{ minHeight: 16 }}>
            {outOfDate && <LastUpdated at={wallet.dataUpdatedAt} colour="onBrandMuted" />}
          </Column>
          <Row wrap style={{ marginTop: 8 }}>
            <Button compact variant="main" icon={Plus} label="Fund" onPress={() => router.push('/fund')} />
            <Button
              compact
              variant="onBrand"
              icon={Send}
              label="Send"
              aria-label="Send money"
              onPress={() => router.push('/send')}
            />
            <Points points={points} />
          </Row>
        </BrandCard>
      )}
    </Loaded>
  );
}

function Caption() {
  const hidden = useBalanceHidden();
  return (
    <Row gap={0}>
      <Text variant="small" colour="onBrandMuted">
        Wallet balance
      </Text>
      <Touchable
        aria-label={hidden ? 'Show balance' : 'Hide balance'}
        onPress={toggleBalance}
        style={{ alignItems: 'center' }}
      >
        <Icon glyph={hidden ? EyeOff : Eye} colour="onBrand" />
      </Touchable>
    </Row>
  );
}

/** It takes the room that the buttons leave, and on a narrow phone puts the word under the number. */
const Points = ({ points }: { points: number }) => (
  <Touchable
    aria-label={`Rewards: ${plural(points, 'point')}`}
    onPress={() => router.push('/rewards')}
    style={{ flexGrow: 1, flexBasis: 76 }}
  >
    <Row gap={4} justify="flex-end">
      <Icon glyph={Sparkle} size={16} colour="action" />
      <Text variant="small" strong colour="onBrand" style={{ flexShrink: 1 }}>
        {plural(points, 'point')}
      </Text>
    </Row>
  </Touchable>
);
