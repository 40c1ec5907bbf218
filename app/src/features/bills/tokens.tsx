import type { TokenPurchase } from '@faaji/contract/api/bills';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { inFours } from '@faaji/contract/short-codes';
import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { spellToken } from '../../core/checkout/receipt/tokens';
import { TOKEN_LIST } from '../../core/offline/kept';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { CHEVRON } from '../../ui/menu-item';
import { PagedList } from '../../ui/paged-list';
import { ItemCard, Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const RECENT_PURCHASES = 2;

export function RecentTokens({ purchases = [] }: { purchases?: TokenPurchase[] }) {
  if (purchases.length === 0) return null;
  return (
    <Section
      title="Your tokens"
      action={
        <Button
          compact
          variant="link"
          label="See all"
          aria-label="See all tokens"
          onPress={() => router.push('/bills/tokens')}
        />
      }
    >
      <ItemCard>
        {purchases.slice(0, RECENT_PURCHASES).map((purchase) => (
          <PurchaseRow key={purchase.id} {...purchase} />
        ))}
      </ItemCard>
    </Section>
  );
}

export const TokensScreen = () => (
  <Screen title="Your tokens" scroll={false}>
    <PagedList
      joined
      query={usePages(...TOKEN_LIST)}
      renderItem={(purchase) => <PurchaseRow {...purchase} />}
      empty={
        <Empty
          icon={Zap}
          title="No tokens yet"
          detail="Every token you buy stays here."
          action={{ label: 'Buy electricity', onPress: () => router.dismissTo('/bills') }}
        />
      }
    />
  </Screen>
);

const PurchaseRow = ({ id, tokens, amountKobo, accountNumber, createdAt }: TokenPurchase) => (
  <Touchable onPress={() => router.push(`/bills/tokens/${id}`)}>
    <Row style={{ paddingVertical: 12 }}>
      <Column grow>
        <Text variant="subheading">{tokens.map(spellToken).join('\n')}</Text>
        <Text variant="small" colour="muted">
          {`${formatNaira(amountKobo)} for ${inFours(accountNumber)}\n${formatWhen(createdAt, useNow())}`}
        </Text>
      </Column>
      {CHEVRON}
    </Row>
  </Touchable>
);
