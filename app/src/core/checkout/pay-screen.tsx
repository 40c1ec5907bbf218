import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { PIN_LENGTH } from '@faaji/contract/pin';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useEffect } from 'react';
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
import { useMe } from '../session';
import type { CheckoutParams } from './check-out';
import type { Approval } from './ports';
import { explain, PinLocked } from './problems';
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

function whyNoSource({ sources }: Payment): string {
  if (!sources.includes('wallet')) return 'Add a card to pay.';
  return `Your balance is short. Top up${sources.includes('card') ? ', or pay by card' : ' to pay'}.`;
}

export function PayScreen({
  params: { visit, topUpFor },
  quote,
  funds,
  problem,
  paying,
  onPay,
  onLapse,
}: Props) {
  const { source, adding } = funds;
  // On a short phone, who pays must be in view above the keypad before the total's parts are.
  const short = useIsShort();
  const now = useNow(SECOND_MS);
  const leftMs = Date.parse(quote.expiresAt) - now;
  useEffect(() => {
    if (leftMs <= 0) onLapse();
  }, [leftMs, onLapse]);

  const form = useForm({
    defaultValues: { pin: '' },
    validators: {
      onSubmit: ({ value }) => (value.pin.length < PIN_LENGTH ? 'Enter your PIN first.' : undefined),
    },
    onSubmit({ value, formApi }) {
      if (source) onPay({ pin: value.pin, source });
      formApi.reset();
      adding.reset();
    },
  });
  const pin = useStore(form.store, (state) => state.values.pin);
  const pinError = useStore(form.store, (state) => state.errorMap.onSubmit);

  const lockedUntil = new Date(useMe().pinLockedUntil ?? 0).getTime();
  const locked = lockedUntil > now;
  const { frozenBy, whyNotPay } = useRestrictions();
  // A lock and a freeze have their own notices, which end when they do.
  const explained = locked || hasCode(problem, 'frozen');
  const warning = pinError ?? adding.error?.message ?? (problem && !explained ? explain(problem) : undefined);
  const obstacle =
    useOfflineReason() ||
    whyNotPay(quote) ||
    (locked && 'Wait for the lock to end.') ||
    (!source && whyNoSource(quote));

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
        !locked &&
        !frozenBy && (
          <MyPinPad
            value={paying ? '•'.repeat(PIN_LENGTH) : pin}
            onChange={(typed) => !paying && form.setFieldValue('pin', typed)}
          />
        )
      }
      footer={
        <>
          {warning && <Callout tone="bad">{warning}</Callout>}
          <Button
            variant="main"
            label={`${paying ? 'Paying' : 'Pay'} ${formatNaira(quote.totalKobo)}`}
            busy={paying || adding.isPending}
            disabledBecause={!paying && obstacle}
            onPress={() => form.handleSubmit()}
          />
        </>
      }
    >
      <Column gap={12} style={paying && { opacity: 0.6, pointerEvents: 'none' }}>
        <Summary quote={quote} brief={short} />
        <Sources
          quote={quote}
          funds={funds}
          onTopUp={(shortKobo) => router.push({ pathname: '/fund', params: { shortKobo, topUpFor: visit } })}
        />
        <Restrictions />
        {locked && <PinLocked until={lockedUntil} now={now} />}
        {short && (
          <Card gap={4}>
            <Lines payment={quote} />
          </Card>
        )}
      </Column>
    </Screen>
  );
}
