import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { useOfflineReason } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/sheet';

export function TakeBack({ payment: { id, totalKobo } }: { payment: Payment }) {
  const [asking, setAsking] = useState(false);
  const offline = useOfflineReason();
  const takeBack = useChange('POST /transfers/:id/take-back', () => setAsking(false));
  return (
    <>
      <Button grow icon={Undo2} label="Take back" disabledBecause={offline} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Take this money back?"
          detail="It returns to your wallet at once, and can no longer be claimed."
          confirmLabel={`Take back ${formatNaira(totalKobo)}`}
          progress={takeBack}
          onConfirm={() => takeBack.mutate({ params: { id } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
