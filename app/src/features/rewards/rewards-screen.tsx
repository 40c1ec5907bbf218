import type { PointsEntry } from '@faaji/contract/api/rewards';
import { REDEMPTION_STEP } from '@faaji/contract/rewards';
import { formatWhen } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { router } from 'expo-router';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useState } from 'react';
import { useApi, usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { SERVICES } from '../../core/services';
import { Button } from '../../ui/button';
import { IconDisc } from '../../ui/icon';
import { PagedList } from '../../ui/paged-list';
import { Item } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { PointsCard } from './points-card';
import { RedeemSheet } from './redeem-sheet';

const shortfall = (points: number) =>
  points < REDEMPTION_STEP && `Earn ${plural(REDEMPTION_STEP - points, 'more point')} to redeem.`;

export function RewardsScreen() {
  const rewards = useApi('GET /rewards', {});
  const history = usePages('GET /rewards/history', {});
  const offline = useOfflineReason();
  const [redeeming, setRedeeming] = useState(false);
  // When neither has loaded, the list alone says why.
  const showHeader = rewards.data || history.data || rewards.isFetching;
  return (
    <Screen
      title="Rewards"
      scroll={false}
      footer={
        rewards.data && (
          <Button
            variant="main"
            label="Redeem points"
            disabledBecause={offline || shortfall(rewards.data.points)}
            onPress={() => setRedeeming(true)}
          />
        )
      }
    >
      <PagedList
        joined
        query={history}
        header={
          showHeader && (
            <>
              <Loaded query={rewards} skeleton={[188]}>
                {(shown) => <PointsCard {...shown} />}
              </Loaded>
              <Heading>History</Heading>
            </>
          )
        }
        renderItem={(entry) => <HistoryRow {...entry} />}
        empty={
          <Empty
            icon={Sparkle}
            title="No points yet"
            detail="Tickets, food, airtime and bills all earn points. Funding and sending money don’t."
            action={{ label: 'See what you can buy', onPress: () => router.dismissTo('/') }}
          />
        }
      />
      {redeeming && rewards.data && <RedeemSheet {...rewards.data} onClose={() => setRedeeming(false)} />}
    </Screen>
  );
}

const HistoryRow = ({ id, type, title, points, createdAt }: PointsEntry) => (
  <Item
    title={title}
    subtitle={formatWhen(createdAt, useNow())}
    before={<IconDisc glyph={SERVICES[type].icon} />}
    after={
      <Text variant="small" strong colour={points > 0 ? 'good' : 'ink'}>
        {`${points > 0 ? '+' : '−'}${plural(Math.abs(points), 'point')}`}
      </Text>
    }
    onPress={() => router.push(`/payments/${id}`)}
  />
);
