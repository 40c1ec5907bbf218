import type { Payment } from '@faaji/contract/api/payments';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { SERVICES } from '../../services';
import { newCheckout } from '../check-out';

interface Props {
  payment: Payment;
  topUpFor?: string;
  onDone: () => void;
}

function mainAction({ payment, topUpFor }: Props) {
  const { kind, status, request, timeline } = payment;
  const next = status === 'success' && SERVICES[kind].next?.(payment);
  if (next) return { label: next.label, onPress: () => router.dismissTo(next.href) };

  const ended = status === 'failed' || status === 'reversed';
  const delivered = timeline.some(({ step }) => step === 'delivered' || step === 'delivered_late');
  if (!ended || delivered || !request) return undefined;
  return {
    label: 'Try again',
    icon: RotateCw,
    onPress: () => router.replace(newCheckout(request, topUpFor)),
  };
}

export function NextSteps(props: Props) {
  const main = mainAction(props);
  return (
    <Row>
      <Button
        grow
        variant={main || props.payment.tokens.length > 0 ? 'plain' : 'main'}
        label={props.topUpFor ? 'Back to checkout' : 'Done'}
        onPress={props.onDone}
      />
      {main && <Button grow variant="main" {...main} />}
    </Row>
  );
}
