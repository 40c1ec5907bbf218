import { formatNaira, FUND_RANGE, parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import { useApi } from '../../api/client';
import { Balance } from '../../core/balance';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { Callout } from '../../ui/callout';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy } from '../../ui/form';
import { Card, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const QUICK_NAIRA = [1000, 2000, 5000, 10_000, 20_000, 50_000];
const { minKobo, maxKobo } = FUND_RANGE;

const parseAmount = (typed: string) => parseNaira(typed, FUND_RANGE);

const amountToCover = (shortKobo: number) => typedNaira(Math.min(Math.max(shortKobo, minKobo), maxKobo));

export function FundScreen() {
  const params = useLocalSearchParams<{ shortKobo?: string; topUpFor?: string }>();
  const shortKobo = Math.trunc(Number(params.shortKobo));
  const wallet = useApi('GET /wallet', {}).data;
  const form = useForm({
    defaultValues: { amount: shortKobo > 0 ? amountToCover(shortKobo) : '' },
    onSubmit: ({ value }) =>
      checkOut({ kind: 'fund', amountKobo: valueOf(parseAmount(value.amount)) }, params.topUpFor),
  });

  return (
    <Screen
      title="Fund wallet"
      subtitle="By debit card"
      footer={<CheckoutButton onPress={() => form.handleSubmit()} />}
    >
      {shortKobo > 0 && (
        <Callout>
          You need {formatNaira(shortKobo)} more. We will bring you back to your checkout afterwards.
        </Callout>
      )}
      {wallet && (
        <Card>
          <Row wrap justify="space-between">
            <Text variant="small" colour="muted">
              Balance now
            </Text>
            <Balance variant="subheading" kobo={wallet.balanceKobo} />
          </Row>
        </Card>
      )}
      <form.Field name="amount" validators={checkedBy(parseAmount)}>
        {(field) => <AmountField {...bind(field)} range={FUND_RANGE} quickNaira={QUICK_NAIRA} />}
      </form.Field>
    </Screen>
  );
}
