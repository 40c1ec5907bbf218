import type { PaymentRequest } from '@faaji/contract/api';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { LoadingScreen } from '../../ui/loading-screen';
import { type CheckoutParams, newCheckout } from './check-out';
import { PayScreen } from './pay-screen';
import { CheckingScreen, RefusedScreen } from './problems';
import { useCheckout } from './use-checkout';
import { useFunds } from './use-funds';

// The server checks its shape.
const parseRequest: (json: string) => PaymentRequest = JSON.parse;

function readRequest(json: string): PaymentRequest | undefined {
  try {
    return parseRequest(json);
  } catch {
    return undefined;
  }
}

/** The one checkout. It knows no service, and draws what the quote says. */
export function CheckoutScreen() {
  const { request = '', visit, topUpFor } = useLocalSearchParams<Partial<CheckoutParams>>();
  const wanted = readRequest(request);
  if (!wanted) return <Redirect href="/+not-found" />;
  if (!visit) return <Redirect href={newCheckout(wanted)} />;
  return <Checkout key={visit} request={wanted} params={{ request, visit, ...(topUpFor && { topUpFor }) }} />;
}

function Checkout({ request, params }: { request: PaymentRequest; params: CheckoutParams }) {
  const [state, send] = useCheckout(request, params);
  const { payment, problem, unsure } = state.context;
  const paying = state.matches('confirming');
  const quote = paying || state.matches('ready') ? payment : undefined;
  const funds = useFunds(quote);

  if (state.matches('refused'))
    return <RefusedScreen problem={problem} onRetry={() => send({ type: 'retry' })} />;
  if (state.matches('checking') && unsure) return <CheckingScreen />;
  if (!quote || !funds.data)
    return <LoadingScreen title="Checkout" query={funds} skeleton={[190, 110, 280]} />;
  return (
    <PayScreen
      params={params}
      quote={quote}
      funds={funds.data}
      problem={problem}
      paying={paying}
      onPay={(approval) => send({ type: 'pay', approval })}
      onLapse={() => send({ type: 'lapse' })}
    />
  );
}
