import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { PIN_LENGTH } from '@faaji/contract/pin';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { hasCode } from '../../api/errors';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card, Column, useIsShort } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MyPinPad } from '../pin/my-pin-pad';
import { Restrictions } from '../restrictions/restrictions';
import { useRestrictions } from '../restrictions/use-restrictions';
import type { CheckoutParams } from './check-out';
import type { Approval } from './ports';
import { explain } from './problems';
import { Sources } from './sources';
import { Lines, Summary } from './summary';
import type { Funds } from './use-funds';
import { returnToCheckout } from './visits';

interface Props {
  params: CheckoutParams;
  quote: Payment;
  funds: Funds;
  problem: unknown;
  paying: boolean;
  onPay: (approval: Approval) => void;
  onLapse: () => void;
}

/** Why the last try paid nothing, for as long as that is true and nothing else on the screen says it. */
function warningOf(problem: unknown, { source }: Funds): string | undefined {
  const toppedUp = source && hasCode(problem, 'insufficient_funds');
  return !problem || toppedUp || hasCode(problem, 'frozen', 'pin_locked') ? undefined : explain(problem);
}

export function PayScreen({
  params: { visit, topUpFor },
  quote,
  funds: latestFunds,
  problem,
  paying,
  onPay,
  onLapse,
}: Props) {
  // The payment's own debit must not make the wallet look short while a slow provider is awaited.
  const [approvedFunds, setApprovedFunds] = useState(latestFunds);
  const funds = paying ? approvedFunds : latestFunds;
  const { source, adding } = funds;
  // On a short phone, who pays must be in view above the keypad before the total's parts are.
  const short = useIsShort();
  const leftMs = Date.parse(quote.expiresAt) - useNow(SECOND_MS);
  useEffect(() => {
    if (leftMs <= 0) onLapse();
  }, [leftMs, onLapse]);

  const form = useForm({
    defaultValues: { pin: '' },
    validators: {
      onSubmit: ({ value }) => (value.pin.length < PIN_LENGTH ? 'Enter your PIN first.' : undefined),
    },
    onSubmit({ value, formApi }) {
      setApprovedFunds(funds);
      if (source) onPay({ pin: value.pin, source });
      formApi.reset();
      adding.reset();
    },
  });
  const pin = useStore(form.store, (state) => state.values.pin);
  const pinError = useStore(form.store, (state) => state.errorMap.onSubmit);

  const [retyped, setRetyped] = useState<unknown>();
  function type(typed: string) {
    if (!paying) form.setFieldValue('pin', typed);
    if (hasCode(problem, 'wrong_pin')) setRetyped(problem);
  }

  function topUp() {
    funds.chooseWallet();
    const shortKobo = quote.totalKobo - funds.balanceKobo;
    router.push({ pathname: '/fund', params: { shortKobo, topUpFor: visit } });
  }

  const { frozenBy, lockedUntil, whyNotPay } = useRestrictions();
  const obstacle = useOfflineReason() || whyNotPay(quote);
  const outdated = lockedUntil || problem === retyped;
  const warning = pinError ?? adding.error?.message ?? (!outdated && warningOf(problem, funds));
  const pay = {
    label: `${paying ? 'Paying' : 'Pay'} ${formatNaira(quote.totalKobo)}`,
    onPress: () => form.handleSubmit(),
  };
  const findMoney = quote.sources.includes('wallet')
    ? { label: 'Top up your wallet', onPress: topUp }
    : { label: 'Add a card to pay', onPress: adding.start };

  return (
    <Screen
      title="Checkout"
      subtitle={
        <Text role="timer" variant="caption" strong colour={leftMs < MINUTE_MS ? 'bad' : 'wait'}>
          {formatCountdown(leftMs)} left to pay
        </Text>
      }
      // After the card form, a browser has no screens left behind this one.
      onClose={topUpFor && !paying && !router.canGoBack() ? () => void returnToCheckout(topUpFor) : undefined}
      keypad={
        // The warning stands above the keys, so that they stay under the thumb as it comes and goes.
        <>
          {!!warning && <Callout tone="bad">{warning}</Callout>}
          {source && !lockedUntil && !frozenBy && (
            <MyPinPad value={paying ? '•'.repeat(PIN_LENGTH) : pin} onChange={type} />
          )}
        </>
      }
      footer={
        <Button
          variant="main"
          {...(source || obstacle ? pay : findMoney)}
          busy={paying || adding.isPending}
          disabledBecause={!paying && obstacle}
        />
      }
    >
      <Column gap={12} style={paying && { opacity: 0.6, pointerEvents: 'none' }}>
        <Summary quote={quote} brief={short} />
        <Sources quote={quote} funds={funds} onTopUp={topUp} />
        <Restrictions />
        {short && (
          <Card gap={4}>
            <Lines payment={quote} />
          </Card>
        )}
      </Column>
    </Screen>
  );
}
