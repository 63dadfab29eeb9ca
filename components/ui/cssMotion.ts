import type { ViewStyle } from 'react-native';

// For the web twins. A browser runs these off the main thread, as Reanimated does on a phone.
const CUBIC_EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';

export const risingFrom = (distance: string, duration: number) =>
  ({
    animationKeyframes: { from: { transform: `translateY(${distance})` } },
    animationDuration: `${duration}ms`,
    animationTimingFunction: CUBIC_EASE_OUT,
  }) as ViewStyle;

export const gliding = (duration: number) =>
  ({
    transitionProperty: 'transform',
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: CUBIC_EASE_OUT,
  }) as ViewStyle;
