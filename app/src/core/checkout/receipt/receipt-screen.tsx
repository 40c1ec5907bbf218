import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { refreshSoon, useApi } from '../../../api/client';
import { vibrate } from '../../../device/haptics';
import { IconButton } from '../../../ui/button';
import { ItemCard } from '../../../ui/rows';
import { goBack, Screen } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { showToast } from '../../../ui/toast';
import { NotifyOffer } from '../../notices/notify-offer';
import { share } from '../../share';
import { ContactSupport } from '../../support';
import { markSeen, returnToCheckout } from '../visits';
import { Details } from './details';
import { NextSteps } from './next-steps';
import { Outcome } from './outcome';
import { Timeline } from './timeline';
import { Tokens } from './tokens';
import { isHeld, receiptText } from './words';

const POLL_MS = 4000;
const VIBRATIONS = {
  quoted: undefined,
  pending: 'wait',
  success: 'good',
  failed: 'bad',
  reversed: 'bad',
} as const;

/** Until money has arrived, where it is matters more than what it was for. */
const hasArrived = (payment: Payment) => payment.status === 'success' && !isHeld(payment);

/** The stream says when a pending payment settles; polling covers a network that lets no stream through. */
function usePayment(id: string) {
  const query = useApi(
    'GET /payments/:id',
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS },
  );
  const status = query.data?.status;
  useEffect(() => {
    if (!status || status === 'quoted') return undefined;
    if (status !== 'pending') return markSeen(id);
    // Until it settles or the customer leaves, a restart comes back here.
    return () => {
      markSeen(id);
      refreshSoon();
    };
  }, [id, status]);
  return query;
}

/** The result of a checkout, and the receipt of anything in Activity. */
export function ReceiptScreen() {
  const { id, from, topUpFor } = useLocalSearchParams<{ id: string; from?: 'checkout'; topUpFor?: string }>();
  const query = usePayment(id);
  const wallet = useApi('GET /wallet', {});
  const payment = query.data;

  const vibration = from && payment && VIBRATIONS[payment.status];
  useEffect(() => {
    if (vibration) vibrate(vibration);
  }, [vibration]);

  const toppedUpKobo = useIsFocused() && payment?.status === 'success' && payment.amountKobo;
  useEffect(() => {
    if (!topUpFor || !toppedUpKobo) return;
    showToast({ title: `${formatNaira(toppedUpKobo)} added to your wallet` });
    void returnToCheckout(topUpFor);
  }, [topUpFor, toppedUpKobo]);

  function leave() {
    if (topUpFor) void returnToCheckout(topUpFor);
    else if (from) router.dismissTo('/');
    else goBack();
  }

  return (
    <Screen
      title="Receipt"
      onClose={from && leave}
      action={
        payment && (
          <IconButton
            icon={Share}
            label="Share receipt"
            onPress={() => share('Receipt', receiptText(payment))}
          />
        )
      }
      footer={payment && <NextSteps payment={payment} topUpFor={topUpFor} onDone={leave} />}
    >
      <Loaded query={query} skeleton={[150, 220, 200]}>
        {(shown) => (
          <>
            <Outcome payment={shown} />
            {shown.tokens.length > 0 && <Tokens tokens={shown.tokens} facts={shown.facts} />}
            {hasArrived(shown) && <Details payment={shown} />}
            <Timeline payment={shown} balanceKobo={wallet.data?.balanceKobo} />
            {shown.status === 'pending' && <NotifyOffer reason="Get a notification when this settles." />}
            {isHeld(shown) && <NotifyOffer reason="Get a notification when it is claimed." />}
            {!hasArrived(shown) && <Details payment={shown} />}
            <ItemCard>
              <ContactSupport title="Get help with this payment" />
            </ItemCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
