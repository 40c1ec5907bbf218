import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useChange } from '../../api/client';
import { hasCode, isUncertain } from '../../api/errors';
import { NewPin } from '../../core/new-pin';
import { PinForm } from '../../core/pin/pin-form';
import { ResetPinSheet } from '../../core/pin/reset-pin-sheet';
import { Restrictions } from '../../core/restrictions/restrictions';
import { useMe } from '../../core/session';
import { MenuItem } from '../../ui/menu-item';
import { ItemCard, Section } from '../../ui/rows';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function Security() {
  const { frozenBy } = useMe();
  const [open, setOpen] = useState<'change' | 'reset' | 'freeze'>();
  const close = () => setOpen(undefined);
  return (
    <Section title="Security">
      <Restrictions />
      <ItemCard>
        <MenuItem
          icon={LockKeyhole}
          title="Change PIN"
          subtitle="With your current PIN"
          onPress={() => setOpen('change')}
        />
        <MenuItem
          icon={KeyRound}
          title="Reset a forgotten PIN"
          subtitle="With a code by SMS"
          onPress={() => setOpen('reset')}
        />
        <MenuItem
          icon={Smartphone}
          title="Devices"
          subtitle="Sign out a lost phone"
          onPress={() => router.push('/account/devices')}
        />
        {!frozenBy && (
          <MenuItem
            icon={Snowflake}
            title="Freeze account"
            subtitle="Stop all payments at once"
            onPress={() => setOpen('freeze')}
          />
        )}
      </ItemCard>
      {open === 'change' && <ChangePinSheet onClose={close} />}
      {open === 'reset' && <ResetPinSheet onClose={close} />}
      {open === 'freeze' && <FreezeSheet onClose={close} />}
    </Section>
  );
}

/** The current PIN comes last, so that a slip there does not mean choosing the new one again. */
function ChangePinSheet({ onClose }: { onClose: () => void }) {
  const [pin, setPin] = useState('');
  const changing = useChange('PUT /me/pin', () => {
    showToast({ title: 'PIN changed' });
    onClose();
  });

  async function save(currentPin: string) {
    const mayBeSaved = isUncertain(changing.error);
    try {
      await changing.mutateAsync({ body: { pin, currentPin } });
    } catch (error) {
      if (!mayBeSaved || !hasCode(error, 'wrong_pin')) throw error;
      // The try whose reply was lost may have made the new PIN the current one.
      await changing.mutateAsync({ body: { pin, currentPin: pin } });
    }
  }

  return (
    <Sheet title="Change your PIN" onClose={onClose}>
      {pin ? (
        <PinForm label="Save new PIN" prompt="Now enter your current PIN" onSubmit={save} />
      ) : (
        <>
          <Text colour="muted">Choose the new PIN first. Your current one then approves it.</Text>
          <NewPin save={async (chosen) => setPin(chosen)} />
        </>
      )}
    </Sheet>
  );
}

function FreezeSheet({ onClose }: { onClose: () => void }) {
  const freezing = useChange('POST /me/freeze', onClose);
  return (
    <ConfirmSheet
      title="Freeze your account?"
      detail="Payments from your wallet and cards, auto-recharges and ticket transfers stop at once. People can still send you money, and your tickets still scan. Unfreezing takes a code by SMS and your PIN."
      confirmLabel="Freeze now"
      progress={freezing}
      onConfirm={() => freezing.mutate({})}
      onClose={onClose}
    />
  );
}
