import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useApi } from '../../api/client';
import { fetchCustomerScreens } from '../../bundles';
import { TabBar } from '../../core/tab-bar';
import { MiniPlayer } from '../../features/music/mini-player';

const tabBar = (props: BottomTabBarProps) => (
  <>
    <MiniPlayer />
    <TabBar {...props} />
  </>
);

export default function TabsLayout() {
  // The balance has the network first. The other screens follow, before a tap asks for one.
  const hasBalance = useApi('GET /wallet', {}).isSuccess;
  useEffect(() => {
    if (hasBalance) fetchCustomerScreens();
  }, [hasBalance]);

  return <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar} />;
}
