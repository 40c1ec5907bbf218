import { reloadAppAsync } from 'expo';
import { usePathname } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useNewRelease } from '../../device/releases';
import { showToast } from '../../ui/toast';

/** Offers a new release on Home, where a restart interrupts nothing. Ignored, it starts with the app next time. */
export function useReleaseOffer(): void {
  const isReady = useNewRelease();
  const atHome = usePathname() === '/';
  useEffect(() => {
    if (isReady && atHome)
      showToast({
        icon: RotateCw,
        title: 'A new version is ready',
        detail: 'Tap to update.',
        onPress: () => void reloadAppAsync(),
      });
  }, [isReady, atHome]);
}
