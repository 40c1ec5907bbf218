import { CODE_LENGTH } from '@faaji/contract/pin';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { hasCode } from '../../api/errors';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { FreshCode, type useFreshCode } from '../pin/fresh-code';
import { PinForm } from '../pin/pin-form';

interface Props {
  sending: ReturnType<typeof useFreshCode>;
  onClose: () => void;
}

export function UnfreezeSheet({ sending, onClose }: Props) {
  const [code, setCode] = useState('');
  const lifting = useChange('POST /me/unfreeze', () => {
    showToast({ title: 'Your account is unfrozen' });
    onClose();
  });
  const codeError = hasCode(lifting.error, 'wrong_code') ? lifting.error?.message : undefined;

  function type(typed: string) {
    setCode(typed);
    lifting.reset();
  }

  return (
    <Sheet title="Unfreeze your account" onClose={onClose}>
      {code.length < CODE_LENGTH || codeError ? (
        <FreshCode sending={sending} value={code} onChange={type} error={codeError} />
      ) : (
        <PinForm label="Unfreeze account" onSubmit={(pin) => lifting.mutateAsync({ body: { code, pin } })} />
      )}
    </Sheet>
  );
}
