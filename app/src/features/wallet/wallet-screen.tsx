import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { IconDisc } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BalanceCard } from './balance-card';
import { SavedCards } from './saved-cards';

export const WalletScreen = () => (
  <Screen tab title="Wallet">
    <BalanceCard />
    <SavedCards />
    <Row gap={12}>
      <IconDisc glyph={ShieldCheck} tone="good" />
      <Text variant="small" colour="muted" grow>
        You type a card on our payment partner’s secure page. We never see its number, and every charge takes
        your PIN.
      </Text>
    </Row>
  </Screen>
);
