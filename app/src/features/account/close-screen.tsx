import type { Blocker } from '@faaji/contract/api/account';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useApi, useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { useFarewell } from '../../core/farewell';
import { PinForm } from '../../core/pin/pin-form';
import { Button } from '../../ui/button';
import { CHEVRON, MenuItem } from '../../ui/menu-item';
import { ItemCard, Section } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { useLeave } from './leave';

const EFFECTS = [
  {
    icon: Eraser,
    title: 'Your details go for good',
    subtitle: 'Name, number, cards, addresses, meters and their tokens, auto-recharges and leftover points.',
  },
  { icon: Archive, title: 'Our books stay', subtitle: 'We keep what was paid and when, without your name.' },
  { icon: Phone, title: 'Your number is free', subtitle: 'It can open a new, empty account.' },
];

export function CloseScreen() {
  const query = useApi('GET /me/blockers', {}, { staleTime: 0 });
  const [confirming, setConfirming] = useState(false);
  const offlineReason = useOfflineReason();
  const leave = useLeave();
  const closing = useChange('POST /me/close', () => {
    useFarewell.setState({ words: 'Your account is closed, and your personal details are erased.' });
    leave();
  });

  return (
    <Screen
      title="Close account"
      footer={
        query.data && (
          <Button
            variant="danger"
            label="Close my account"
            disabledBecause={
              offlineReason || (query.data.blockers.length > 0 && 'First clear what is in the way.')
            }
            onPress={() => setConfirming(true)}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[96]}>
        {({ blockers }) => <Blockers blockers={blockers} />}
      </Loaded>
      <Section title="What closing does">
        <ItemCard>
          {EFFECTS.map((effect) => (
            <MenuItem key={effect.title} tone="muted" after={null} {...effect} />
          ))}
        </ItemCard>
      </Section>
      {confirming && (
        <Sheet title="Close your account?" onClose={() => setConfirming(false)}>
          <PinForm
            variant="danger"
            label="Close it for good"
            onSubmit={(pin) => closing.mutateAsync({ body: { pin } })}
          />
        </Sheet>
      )}
    </Screen>
  );
}

function Blockers({ blockers }: { blockers: Blocker[] }) {
  if (blockers.length === 0) {
    return (
      <ItemCard>
        <MenuItem
          icon={Check}
          tone="good"
          title="Nothing is in the way"
          subtitle="Your wallet is empty, and nothing is pending or upcoming."
          after={null}
        />
      </ItemCard>
    );
  }
  return (
    <Section title="In the way">
      <ItemCard>
        {blockers.map(({ title, detail, link }) => (
          <MenuItem
            key={title}
            icon={Clock}
            tone="wait"
            title={title}
            subtitle={detail}
            after={link ? CHEVRON : null}
            onPress={link ? () => router.navigate(link) : undefined}
          />
        ))}
      </ItemCard>
    </Section>
  );
}
