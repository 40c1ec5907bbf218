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
import { Adire } from '../../ui/adire';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { LastUpdated } from '../../ui/offline-banner';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function BalanceCard() {
  const wallet = useApi('GET /wallet', {});
  const { brand } = useColours();
  const outOfDate = !useOnline() || wallet.isError || isFromEarlierVisit(wallet.dataUpdatedAt);
  return (
    <Loaded query={wallet} skeleton={[180]}>
      {({ balanceKobo, points }) => (
        <Column
          role="group"
          aria-label="Wallet balance"
          padding={16}
          style={{ paddingTop: 8, borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: brand }}
        >
          <Column style={{ position: 'absolute', top: 0, right: 0 }}>
            <Adire columns={2} rows={3} cell={36} />
          </Column>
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
        </Column>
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
