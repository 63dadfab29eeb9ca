import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { durations } from '@/constants/motion';

/** A fade moves nothing, so it suits reduced motion too. */
export const TAB_FADE: BottomTabNavigationOptions = {
  animation: 'fade',
  transitionSpec: { animation: 'timing', config: { duration: durations.tab } },
};
