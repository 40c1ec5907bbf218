import { parsePhone } from '@faaji/contract/phone';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { WhySheet } from '../../../core/console/why-sheet';
import { PhoneField } from '../../../ui/fields';

export function OwnerSheet({ storeId, onClose }: { storeId: string; onClose: () => void }) {
  const [phone, setPhone] = useState<{ value: string; error?: string }>({ value: '' });
  const handOver = useChange('PUT /admin/stores/:storeId/owner', onClose);
  function confirm(reason: string) {
    const { error } = parsePhone(phone.value);
    if (error) setPhone({ ...phone, error });
    else handOver.mutate({ params: { storeId }, body: { phone: phone.value, reason } });
  }
  return (
    <WhySheet
      title="Change the owner?"
      detail="This number becomes the only owner, and the present owners lose access at once. Staff stay."
      confirmLabel="Hand the store over"
      progress={handOver}
      onConfirm={confirm}
      onClose={onClose}
    >
      <PhoneField label="New owner’s phone number" {...phone} onChangeText={(value) => setPhone({ value })} />
    </WhySheet>
  );
}
