import { formatDateTime } from '@faaji/contract/time';
import Ban from 'lucide-react-native/icons/ban';
import { use, useState } from 'react';
import { useChange } from '../../api/client';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { OpenConsole } from './pages';
import { WhySheet } from './why-sheet';

interface Props {
  show: { id: string; title: string; startsAt: string };
  noun?: 'show' | 'event';
}

/** The button that cancels a showtime or an event, for the owner or the admin whose console is open. */
export function CancelShow({ show: { id, title, startsAt }, noun = 'show' }: Props) {
  const { store } = use(OpenConsole);
  const [asking, setAsking] = useState(false);
  function done() {
    setAsking(false);
    showToast({ title: `${title} is cancelled`, detail: 'Every ticket is being refunded.' });
  }
  const asOwner = useChange('POST /stores/:storeId/shows/:id/cancel', done);
  const asAdmin = useChange('POST /admin/shows/:id/cancel', done);
  const cancel = (reason: string) =>
    store
      ? asOwner.mutate({ params: { storeId: store.id, id }, body: { reason } })
      : asAdmin.mutate({ params: { id }, body: { reason } });

  return (
    <>
      <Button variant="danger" icon={Ban} label={`Cancel this ${noun}`} onPress={() => setAsking(true)} />
      {asking && (
        <WhySheet
          title={`Cancel ${title}?`}
          detail={`Every ticket for ${formatDateTime(startsAt)} stops working and is refunded to whoever paid, used ones too. This can’t be undone.`}
          hint="Customers see this on their receipt."
          confirmLabel="Cancel and refund everyone"
          progress={store ? asOwner : asAdmin}
          onConfirm={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
