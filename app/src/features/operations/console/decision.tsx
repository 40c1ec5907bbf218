import type { PaymentCase } from '@faaji/contract/api/support';
import { useForm } from '@tanstack/react-form';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useChange } from '../../../api/client';
import { useOfflineReason } from '../../../api/connection';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { useUnsavedForm } from '../../../core/console/unsaved';
import { Button } from '../../../ui/button';
import { Callout, Failure } from '../../../ui/callout';
import { bind } from '../../../ui/form';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { reversalOf } from './reversal';

interface Props {
  payment: PaymentCase;
  flagId?: string;
}

type Action = 'resolve' | 'ask' | 'reverse';

/** One reason, typed once, for whichever of the three actions is then pressed. */
function useDecision({ id, status }: PaymentCase, flagId = '') {
  const offline = useOfflineReason();
  const chosen: { action?: Action } = {};
  const form = useForm({
    defaultValues: { reason: '' },
    onSubmitMeta: chosen,
    onSubmit({ value: body, meta: { action } }) {
      for (const change of Object.values(changes)) change.reset();
      if (action === 'resolve') changes.resolve.mutate({ params: { id: flagId }, body });
      if (action === 'ask') changes.ask.mutate({ params: { id }, body });
      if (action === 'reverse')
        changes.reverse.mutate({ params: { id }, body: { ...body, seenStatus: status } });
    },
  });
  useUnsavedForm(form);

  function done(title: string, icon = Check): void {
    showToast({ title, icon });
    form.reset();
  }
  const changes = {
    resolve: useChange('POST /admin/flags/:id/resolve', () => done('Flag resolved')),
    ask: useChange('POST /admin/payments/:id/ask-again', ({ awaiting }) =>
      awaiting ? done('Still no answer', Clock) : done('The provider answered'),
    ),
    reverse: useChange('POST /admin/payments/:id/reverse', (ended) =>
      done(ended.status === 'failed' ? 'Charge given up' : 'Payment reversed'),
    ),
  };

  const button = (action: Action) => ({
    busy: changes[action].isPending,
    disabledBecause: offline,
    onPress: () => form.handleSubmit({ action }),
  });
  return { form, button, error: Object.values(changes).find((change) => change.error)?.error };
}

export function Decision({ payment, flagId }: Props) {
  const open = payment.flags.filter(({ resolvedAt }) => !resolvedAt);
  const flag = open.find(({ id }) => id === flagId) ?? open[0];
  if (!payment.request)
    return <Callout>This entry is not a payment, so it cannot be reversed by itself.</Callout>;
  return flag || reversalOf(payment) || payment.awaiting ? (
    <DecisionForm payment={payment} flagId={flag?.id} />
  ) : null;
}

function DecisionForm({ payment, flagId }: Props) {
  const reversal = reversalOf(payment);
  const pending = payment.status === 'pending';
  const { form, button, error } = useDecision(payment, flagId);
  return (
    <Column gap={8}>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      {reversal && (
        <Text variant="caption" colour="muted">
          {reversal.effect} The customer sees your reason, and it can’t be undone.
        </Text>
      )}
      <Failure error={error} />
      <Row align="flex-end">
        {payment.awaiting && <Button compact grow icon={RotateCw} label="Ask again" {...button('ask')} />}
        {!!flagId && (
          <Button
            compact
            grow
            variant={pending ? 'plain' : 'main'}
            icon={Check}
            label="Resolve flag"
            {...button('resolve')}
          />
        )}
      </Row>
      {reversal && (
        <Button
          variant={pending ? 'main' : 'danger'}
          icon={Undo2}
          label={reversal.label}
          {...button('reverse')}
        />
      )}
    </Column>
  );
}
