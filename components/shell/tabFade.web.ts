import { StyleSheet, type ViewStyle } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { durations } from '@/constants/motion';

// Hides the tabs that are not chosen, which a browser would otherwise leave within reach of the keyboard.
enableScreens();

/** CSS replays this each time that a tab is shown. The router's own fade would render on every frame. */
export const TAB_FADE = StyleSheet.create({
  sceneStyle: {
    animationKeyframes: { from: { opacity: 0.3 } },
    animationDuration: `${durations.tab}ms`,
  } as ViewStyle,
});
