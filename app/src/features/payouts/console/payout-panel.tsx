import type { Payee } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import { useState } from 'react';
import { useChange, usePages } from '../../../api/client';
import { Panel } from '../../../core/console/panel';
import { PayoutForm } from '../../../core/console/payout-form';
import { afterSaving } from '../../../core/console/save-button';
import { Callout } from '../../../ui/callout';
import { PayoutList } from './payout-list';

interface Props {
  store: Payee;
  onClose: () => void;
}

export function PayoutPanel({ store, onClose }: Props) {
  const params = { storeId: store.id };
  const payouts = usePages('GET /admin/stores/:storeId/payouts', { params });
  // A refund can take what is payable while the reference of a transfer already made is being typed.
  const [wasPayable] = useState(store.payableKobo > 0);
  const record = useChange('POST /admin/stores/:storeId/payouts', afterSaving('Payout recorded', onClose));
  return (
    <Panel title={store.name} onClose={onClose}>
      {store.suspended && <Callout tone="wait">This store is suspended.</Callout>}
      {wasPayable || store.payableKobo > 0 ? (
        <PayoutForm
          payableKobo={store.payableKobo}
          saving={record}
          onSave={(body) => record.mutate({ params, body })}
        />
      ) : (
        <Callout>
          {store.owedKobo < 0
            ? `This store owes ${formatNaira(-store.owedKobo)}, which comes off its next sales.`
            : 'Nothing is payable now. A sale is payable the next day, and a ticket the day after its show.'}
        </Callout>
      )}
      <PayoutList query={payouts} />
    </Panel>
  );
}
