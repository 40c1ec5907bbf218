import { type ComponentProps, useState } from 'react';
import { Button } from '../../ui/button';
import { PinPad } from '../../ui/pin-pad';
import { ResetPinSheet } from './reset-pin-sheet';

/** The pad for a PIN that the customer already has, and so may have forgotten. */
export function MyPinPad({ onChange, ...pad }: Omit<ComponentProps<typeof PinPad>, 'corner'>) {
  const [resetting, setResetting] = useState(false);

  function forget() {
    onChange('');
    setResetting(true);
  }

  return (
    <>
      <PinPad
        {...pad}
        // A keyboard's keys reach every pad, this one behind the sheet too.
        onChange={(typed) => resetting || onChange(typed)}
        corner={<Button compact variant="link" label="Forgot PIN?" onPress={forget} />}
      />
      {resetting && <ResetPinSheet onClose={() => setResetting(false)} />}
    </>
  );
}
