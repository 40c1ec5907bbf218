import { PIN_LENGTH } from '@faaji/contract/pin';
import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useOfflineReason } from '../../api/connection';
import { isUncertain } from '../../api/errors';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { MyPinPad } from './my-pin-pad';

interface Props {
  label: string;
  prompt?: string;
  variant?: 'main' | 'danger';
  disabledBecause?: string | false;
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Takes the PIN that approves one action, and shows why if that fails. */
export function PinForm({ label, prompt, variant = 'main', disabledBecause, onSubmit }: Props) {
  const obstacle = useOfflineReason() || disabledBecause;
  const approval = useMutation({ mutationFn: onSubmit });
  const form = useForm({
    defaultValues: { pin: '' },
    // After a lost reply the PIN stays, since asking again is safe.
    onSubmit: ({ value, formApi }) =>
      approval.mutate(value.pin, { onError: (error) => isUncertain(error) || formApi.reset() }),
  });

  return (
    <form.Field name="pin">
      {({ state: { value }, handleChange }) => (
        <>
          <Failure error={approval.error} />
          <MyPinPad value={value} onChange={handleChange} prompt={prompt} />
          <Button
            variant={variant}
            label={label}
            busy={approval.isPending}
            disabledBecause={obstacle || (value.length < PIN_LENGTH && 'Enter your PIN first.')}
            onPress={() => form.handleSubmit()}
          />
        </>
      )}
    </form.Field>
  );
}
