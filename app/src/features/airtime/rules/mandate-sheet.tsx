import type { RuleDraft } from '@faaji/contract/api/airtime';
import { PinForm } from '../../../core/pin/pin-form';
import { Column } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { describeNewSchedule, describeRecharge } from './words';

interface Props {
  rule: RuleDraft;
  label: string;
  onApprove: (pin: string) => Promise<unknown>;
  onClose: () => void;
}

/** Takes the PIN that stands for every run of a rule. */
export function MandateSheet({ rule, label, onApprove, onClose }: Props) {
  return (
    <Sheet title="Approve auto-recharge" onClose={onClose}>
      <Column>
        <Text strong>
          {describeRecharge(rule)} · {rule.network}
        </Text>
        <Text variant="small" colour="muted">
          {describeNewSchedule(rule)}, from your wallet
        </Text>
      </Column>
      <PinForm
        label={label}
        prompt="Your PIN approves every recharge"
        onSubmit={(pin) => onApprove(pin).then(onClose)}
      />
    </Sheet>
  );
}
