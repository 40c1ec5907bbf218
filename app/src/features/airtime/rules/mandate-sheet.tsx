import type { RuleDraft } from '@faaji/contract/api/airtime';
import { PIN_LENGTH } from '@faaji/contract/pin';
import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useOfflineReason } from '../../../api/connection';
import { isUncertain } from '../../../api/errors';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import { Column } from '../../../ui/layout';
import { PinPad } from '../../../ui/pin-pad';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { describeRecharge, describeSchedule } from './words';

interface Props {
  rule: RuleDraft;
  label: string;
  onApprove: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

/** Takes the PIN that stands for every run of a rule. */
export function MandateSheet({ rule, label, onApprove, onClose }: Props) {
  const offlineReason = useOfflineReason();
  const approval = useMutation({ mutationFn: onApprove, onSuccess: onClose });
  const form = useForm({
    defaultValues: { pin: '' },
    // After a lost reply the PIN stays, since asking again is safe.
    onSubmit: ({ value, formApi }) =>
      approval.mutate(value.pin, { onError: (error) => isUncertain(error) || formApi.reset() }),
  });

  return (
    <Sheet title="Approve auto-recharge" onClose={onClose}>
      <Column>
        <Text strong>
          {describeRecharge(rule)} · {rule.network}
        </Text>
        <Text variant="small" colour="muted">
          {describeSchedule(rule)}, from your wallet
        </Text>
      </Column>
      <Failure error={approval.error} />
      <form.Field name="pin">
        {({ state: { value }, handleChange }) => (
          <>
            <PinPad value={value} onChange={handleChange} prompt="Your PIN approves every recharge" />
            <Button
              variant="main"
              label={label}
              busy={approval.isPending}
              disabledBecause={offlineReason || (value.length < PIN_LENGTH && 'Enter your PIN to approve.')}
              onPress={() => form.handleSubmit()}
            />
          </>
        )}
      </form.Field>
    </Sheet>
  );
}
