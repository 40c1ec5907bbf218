import { reloadAppAsync } from 'expo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../api/connection';
import { Screen } from '../ui/screen';
import { Empty, Skeleton } from '../ui/states';

const Downloading = () => (
  <Screen title="Opening…">
    <Skeleton />
  </Screen>
);

/** It restarts the app, because a new release may have taken this one's file away. */
const NotDownloaded = () => (
  <Screen title="Sorry">
    <Empty
      icon={WifiOff}
      tone="muted"
      title="This screen didn’t download"
      detail="Check your connection and try again."
      action={{ label: 'Try again', icon: RotateCw, onPress: () => reloadAppAsync() }}
    />
  </Screen>
);

/**
 * Screens whose code is a download of its own. `React.lazy` would remember a failed download for good, and
 * would show its fallback even for code that was fetched ahead.
 */
export function onDemand<Name extends string>(load: () => Promise<Record<Name, ComponentType>>) {
  const useCode = create<{ screens?: Record<Name, ComponentType>; failed?: boolean }>(() => ({}));

  function download(): void {
    if (useCode.getState().screens) return;
    useCode.setState({ failed: false });
    load().then(
      (screens) => useCode.setState({ screens }),
      () => useCode.setState({ failed: true }),
    );
  }

  const screen = (name: Name): ComponentType =>
    function OnDemand() {
      const { screens, failed } = useCode();
      const online = useOnline();
      // It is tried offline too, since the service worker may have the file.
      useEffect(() => download(), []);
      useEffect(() => {
        if (online) download();
      }, [online]);

      const Wanted: ComponentType | undefined = screens?.[name];
      if (Wanted) return <Wanted />;
      return failed ? <NotDownloaded /> : <Downloading />;
    };

  const part = (name: Name): ComponentType =>
    function OnceDownloaded() {
      const Wanted: ComponentType | undefined = useCode().screens?.[name];
      return Wanted && <Wanted />;
    };

  return { download, screen, part };
}
