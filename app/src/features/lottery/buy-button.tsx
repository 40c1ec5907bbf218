import type { Draw } from '@faaji/contract/api/lottery';
import { MINIMUM_AGE } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { checkOut } from '../../core/checkout/check-out';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { countEntries } from './words';

interface Props {
  draw: Draw;
  entries: number[][];
  ageConfirmed: boolean;
}

/** Goes to the checkout, asking a first-time player's age on the way. */
export function BuyButton({ draw, entries, ageConfirmed }: Props) {
  const offline = useOfflineReason();
  const [asking, setAsking] = useState(false);
  function buy() {
    setAsking(false);
    checkOut({ kind: 'lottery', drawId: draw.id, entries });
  }
  const { length } = entries;

  return (
    <>
      <Button
        variant="main"
        label={
          length > 0
            ? `Buy ${countEntries(length)} for ${formatNaira(length * draw.priceKobo)}`
            : 'Buy entries'
        }
        disabledBecause={offline || (length === 0 && 'Add your numbers first.')}
        onPress={ageConfirmed ? buy : () => setAsking(true)}
      />
      {asking && <AgeSheet onAdult={buy} onClose={() => setAsking(false)} />}
    </>
  );
}

function AgeSheet({ onAdult, onClose }: { onAdult: () => void; onClose: () => void }) {
  const confirming = useChange('PUT /lottery/age-confirmation');
  return (
    <Sheet title={`Are you ${MINIMUM_AGE} or older?`} onClose={onClose}>
      <Text colour="muted">The lottery is for adults only. We ask once, and keep your answer.</Text>
      <Failure error={confirming.error} />
      <Column gap={8}>
        <Button
          variant="main"
          label={`Yes, I am ${MINIMUM_AGE} or older`}
          busy={confirming.isPending}
          onPress={() => confirming.mutate({ body: { confirmed: true } }, { onSuccess: onAdult })}
        />
        <Button label="No" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
