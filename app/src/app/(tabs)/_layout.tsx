import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../core/tab-bar';

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={tabBar} />;
}
