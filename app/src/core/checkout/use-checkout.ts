import type { PaymentRequest } from '@faaji/contract/api';
import { onlineManager } from '@tanstack/react-query';
import { useMachine } from '@xstate/react';
import { router, useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useEffectEvent } from 'react';
import { api, apiQuery, queryClient, refreshSoon } from '../../api/client';
import { showToast } from '../../ui/toast';
import { checkoutHref, type CheckoutParams } from './check-out';
import { checkoutMachine } from './machine';
import type { Ports } from './ports';
import { recallVisit, saveVisit } from './visits';

const portsFor = (request: PaymentRequest, params: CheckoutParams): Ports => ({
  quote: () => api('POST /payments', { body: request }),
  confirm: (id, body) => api('POST /payments/:id/confirm', { params: { id }, body }).finally(refreshSoon),
  find: (id) => api('GET /payments/:id', { params: { id } }),
  save: (saved) => saveVisit(params, saved),
  recall: () => recallVisit(params),
  isOnline: () => onlineManager.isOnline(),
});

/** Runs the machine for a screen, and puts the receipt in that screen's place once there is a payment. */
export function useCheckout(request: PaymentRequest, params: CheckoutParams) {
  const [state, send] = useMachine(checkoutMachine, { input: portsFor(request, params) });
  usePreventRemove(state.matches('confirming'), () => undefined);

  // A browser's Back cannot be prevented, and nobody is kept here while the network is down.
  const onLeave = useEffectEvent(() => {
    if (!state.matches('confirming') && !(state.matches('checking') && state.context.unsure)) return;
    showToast({
      icon: Clock,
      title: 'That payment may still go through',
      detail: 'Tap to see its result before you pay again.',
      onPress: () => router.push(checkoutHref(params)),
    });
  });
  useEffect(() => () => onLeave(), []);

  const { topUpFor } = params;
  const sent = useIsFocused() && state.matches('sent') && state.context.payment;
  useEffect(() => {
    if (!sent) return;
    const { id } = sent;
    queryClient.setQueryData(apiQuery('GET /payments/:id', { params: { id } }).queryKey, sent);
    router.replace({
      pathname: '/payments/[id]',
      params: { id, from: 'checkout', ...(topUpFor && { topUpFor }) },
    });
  }, [sent, topUpFor]);

  return [state, send] as const;
}
