import { formatNaira } from '@faaji/contract/money';
import { CODE_LENGTH } from '@faaji/contract/pin';
import { RESET_CAP_HOURS, RESET_CAP_KOBO } from '@faaji/contract/restrictions';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { NewPin } from '../new-pin';
import { FreshCode, useFreshCode } from './fresh-code';

/** A sheet, so that whatever asked for the PIN is still there behind it. */
export function ResetPinSheet({ onClose }: { onClose: () => void }) {
  const [pin, setPin] = useState('');
  const [code, setCode] = useState('');
  const offlineReason = useOfflineReason();
  const sending = useFreshCode();
  const resetting = useChange('POST /me/pin-reset', () => {
    showToast({ title: 'Your new PIN is ready', detail: 'Every other device has been signed out.' });
    onClose();
  });

  async function choose(chosen: string) {
    setPin(chosen);
    sending.mutate();
  }

  function type(typed: string) {
    setCode(typed);
    resetting.reset();
  }

  return (
    <Sheet title="Reset your PIN" onClose={onClose}>
      {pin ? (
        <>
          <FreshCode sending={sending} value={code} onChange={type} error={resetting.error?.message} />
          <Button
            variant="main"
            label="Reset PIN"
            busy={resetting.isPending}
            disabledBecause={
              offlineReason || (code.length < CODE_LENGTH && `Type all ${CODE_LENGTH} digits.`)
            }
            onPress={() => resetting.mutate({ body: { code, pin } })}
          />
        </>
      ) : (
        <>
          <Callout tone="wait">
            We will text you a code, and sign your other devices out. For {RESET_CAP_HOURS} hours you can
            spend {formatNaira(RESET_CAP_KOBO)} in all, and can’t transfer tickets.
          </Callout>
          <NewPin save={choose} />
        </>
      )}
    </Sheet>
  );
}
