import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { TAB_FADE } from '@/components/shell/tabFade';

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false, ...TAB_FADE }} tabBar={(props) => <TabBar {...props} />} />
  );
}
