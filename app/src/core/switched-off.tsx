import { router } from 'expo-router';
import { Screen } from '../ui/screen';
import { Empty } from '../ui/states';
import { SERVICES } from './services';

/** An operator's switch takes away a service's tile, but an old link or notice can still lead to it. */
export function SwitchedOffScreen({ kind }: { kind: keyof typeof SERVICES }) {
  const { label, icon } = SERVICES[kind];
  return (
    <Screen title={label}>
      <Empty
        icon={icon}
        tone="muted"
        title="Not available for now"
        detail="Your receipts are still in Activity."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
