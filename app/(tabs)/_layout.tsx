import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/components/shell/TabBar';
import { durations } from '@/constants/motion';

// Off by default in browsers, where tabs that are out of sight would stay within reach of the keyboard.
if (Platform.OS === 'web') enableScreens();

// A cross-fade moves nothing, so it suits reduced motion too.
const OPTIONS = {
  headerShown: false,
  animation: 'fade',
  transitionSpec: { animation: 'timing', config: { duration: durations.tab } },
} as const;

export default function TabsLayout() {
  return <Tabs screenOptions={OPTIONS} tabBar={(props) => <TabBar {...props} />} />;
}
