import { reloadAppAsync } from 'expo';
import { type ErrorBoundaryProps, router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { queryClient } from '../api/client';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Empty } from '../ui/states';
import { Theme } from '../ui/theme';

const CRASHED = {
  icon: TriangleAlert,
  tone: 'bad',
  title: 'Something went wrong',
  detail: 'If you were paying, look in Activity before you pay again.',
} as const;

const restart = () => reloadAppAsync();

/** Takes the place of one screen that crashed. The others carry on. */
export function CrashedScreen({ retry }: ErrorBoundaryProps) {
  async function redraw() {
    // What crashed the screen may be an answer in the cache.
    await queryClient.refetchQueries({ predicate: ({ options }) => options.queryFn !== undefined });
    await retry();
  }

  return (
    <Screen
      title="Sorry"
      footer={<Button variant="main" label="Go to Home" onPress={() => router.dismissTo('/')} />}
    >
      <Empty {...CRASHED} action={{ label: 'Try again', icon: RotateCw, onPress: redraw }} />
    </Screen>
  );
}

/** For a crash outside every screen. */
export const CrashedApp = () => (
  <Theme>
    <Screen>
      <Empty {...CRASHED} action={{ label: 'Restart Faaji', icon: RotateCw, onPress: restart }} />
    </Screen>
  </Theme>
);
