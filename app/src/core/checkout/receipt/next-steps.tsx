import type { Payment } from '@faaji/contract/api/payments';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { SERVICES } from '../../services';
import { newCheckout } from '../check-out';
import { TakeBack } from './take-back';
import { fellThrough, isHeld } from './words';

interface Props {
  payment: Payment;
  topUpFor?: string;
  onDone: () => void;
}

/** Once the other side has closed their account, only the request's kind is left. */
const requestToRepeat = ({ request }: Payment) =>
  request && Object.keys(request).length > 1 ? request : null;

function mainAction({ payment, topUpFor }: Props) {
  const { kind, status } = payment;
  const request = requestToRepeat(payment);
  const next = status === 'success' && SERVICES[kind].next?.(payment);
  if (next) return { label: next.label, onPress: () => router.dismissTo(next.href) };

  if (!fellThrough(payment) || !request) return undefined;
  return {
    label: 'Try again',
    icon: RotateCw,
    onPress: () => router.replace(newCheckout(request, topUpFor)),
  };
}

function sideAction({ payment, topUpFor }: Props) {
  const { kind, status } = payment;
  const request = requestToRepeat(payment);
  const label = SERVICES[kind].again;
  if (isHeld(payment)) return <TakeBack payment={payment} />;
  if (!label || !request || status !== 'success' || topUpFor) return null;
  return <Button grow label={label} onPress={() => router.push(newCheckout(request))} />;
}

export function NextSteps(props: Props) {
  const main = mainAction(props);
  return (
    <Row align="flex-end">
      {!main && sideAction(props)}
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
