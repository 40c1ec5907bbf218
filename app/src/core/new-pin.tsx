import { PIN_LENGTH, weakPinError } from '@faaji/contract/pin';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Failure } from '../ui/callout';
import { Column } from '../ui/layout';
import { PinPad } from '../ui/pin-pad';

/** Asks for a new PIN twice, then hands it to `save`. */
export function NewPin({ save }: { save: (pin: string) => Promise<unknown> }) {
  const [error, setError] = useState<Error>();
  const form = useForm({
    defaultValues: { pin: '', again: '' },
    onSubmit: ({ value }): Promise<unknown> => save(value.pin).catch(startOver),
  });
  const { pin, again } = useStore(form.store, (state) => state.values);

  function startOver(reason: Error) {
    form.reset();
    setError(reason);
  }

  function choose(typed: string) {
    setError(undefined);
    form.setFieldValue('pin', typed);
    const weakness = typed.length === PIN_LENGTH && weakPinError(typed);
    if (weakness) startOver(new Error(weakness));
  }

  function repeat(typed: string) {
    form.setFieldValue('again', typed);
    if (typed === pin) void form.handleSubmit();
    else if (typed.length === PIN_LENGTH) startOver(new Error('The two PINs did not match. Start again.'));
  }

  return (
    <Column grow gap={16} justify="flex-end" style={{ flexBasis: 'auto' }}>
      <Failure error={error} />
      {pin.length < PIN_LENGTH ? (
        <PinPad prompt={`Choose a ${PIN_LENGTH}-digit PIN`} value={pin} onChange={choose} />
      ) : (
        <PinPad prompt="Enter it once more" value={again} onChange={repeat} />
      )}
    </Column>
  );
}
