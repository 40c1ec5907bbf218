import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { Tokens } from '../../core/checkout/receipt/tokens';
import { TOKEN_LIST } from '../../core/offline/kept';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Fact } from '../../ui/rows';
import { Screen } from '../../ui/screen';

/** Drawn from what the list already holds, since the power and the network often go together. */
export function TokenScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const purchase = usePages(...TOKEN_LIST).data?.find((listed) => listed.id === id);
  const receipt = `/payments/${id}`;
  if (!purchase) return <Redirect href={receipt} />;
  return (
    <Screen title="Electricity token" offlineNote="Your meter needs no network to take this token.">
      <Tokens tokens={purchase.tokens} facts={purchase.facts} />
      <Card gap={8}>
        {purchase.facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        <Fact label="Amount" value={formatNaira(purchase.amountKobo)} />
        <Fact label="Bought" value={formatWhen(purchase.createdAt, now)} />
      </Card>
      <Button label="View receipt" onPress={() => router.push(receipt)} />
    </Screen>
  );
}
