import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Option } from '../../ui/option';
import { Sheet } from '../../ui/sheet';
import { useBalanceHidden } from '../balance';
import { cardName } from './cards';
import type { Funds } from './use-funds';

interface Props {
  quote: Payment;
  funds: Funds;
  onTopUp: () => void;
}

export const Sources = (props: Props) => (
  <Column gap={4} role="radiogroup" aria-label="Pay with">
    {props.quote.sources.includes('wallet') && <WalletRow {...props} />}
    {props.quote.sources.includes('card') && <CardRow funds={props.funds} />}
  </Column>
);

function WalletRow({ quote, funds: { balanceKobo, source, chooseWallet }, onTopUp }: Props) {
  const hidden = useBalanceHidden();
  const leftKobo = balanceKobo - quote.totalKobo;
  const short = leftKobo < 0;
  const detail = hidden
    ? `Balance hidden · ${short ? 'not enough' : 'enough for this'}`
    : `${formatNaira(balanceKobo)} now · ${formatNaira(Math.abs(leftKobo))} ${short ? 'short' : 'after'}`;

  return (
    <Option
      icon={Wallet}
      title="Wallet"
      detail={detail}
      selected={source?.type === 'wallet'}
      onSelect={short ? undefined : chooseWallet}
      action={short && <Button compact variant="link" label="Top up" onPress={onTopUp} />}
    />
  );
}

function CardRow({ funds }: { funds: Funds }) {
  const { card, source, adding, chooseCard } = funds;
  const [choosing, setChoosing] = useState(false);
  const action = card
    ? { label: 'Change', 'aria-label': 'Change card', onPress: () => setChoosing(true) }
    : { label: 'Add card', onPress: adding.start };
  return (
    <>
      <Option
        icon={CreditCard}
        title={card ? cardName(card) : 'Debit card'}
        detail={card ? 'Pays the full amount' : 'No saved cards'}
        selected={source?.type === 'card'}
        onSelect={card && (() => chooseCard(card))}
        action={<Button compact variant="link" busy={adding.isPending} {...action} />}
      />
      {choosing && <CardSheet funds={funds} onClose={() => setChoosing(false)} />}
    </>
  );
}

const CardSheet = ({ funds, onClose }: { funds: Funds; onClose: () => void }) => (
  <Sheet title="Choose a card" onClose={onClose}>
    <Column gap={8} role="radiogroup" aria-label="Saved cards">
      {funds.cards.map((card) => (
        <Option
          key={card.id}
          icon={CreditCard}
          title={cardName(card)}
          detail={`Expires ${card.expiry}`}
          selected={card === funds.card}
          onSelect={() => {
            onClose();
            funds.chooseCard(card);
          }}
        />
      ))}
    </Column>
    <Button
      icon={Plus}
      label="Add card"
      onPress={() => {
        onClose();
        funds.adding.start();
      }}
    />
  </Sheet>
);
