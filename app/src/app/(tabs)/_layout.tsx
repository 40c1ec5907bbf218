import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../core/tab-bar';
import { MiniPlayer } from '../../features/music/mini-player';

const tabBar = (props: BottomTabBarProps) => (
  <>
    <MiniPlayer />
    <TabBar {...props} />
  </>
);

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar} />;
}
