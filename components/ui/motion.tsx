import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, PAGE_RISE } from '@/constants/motion';

/** Reanimated jumps straight to the end when the system asks for reduced motion. */
export const easeTo = (target: number, duration: number) =>
  withTiming(target, { duration, easing: Easing.out(Easing.cubic) });

/** A value that starts at `from` and eases to each new target. */
export function useEased(target: number, duration: number, from = target) {
  const value = useSharedValue(from);
  useEffect(() => value.set(easeTo(target, duration)), [value, target, duration]);
  return value;
}

/** Slides sideways to an offset. */
export function Glide({ to, style }: { to: number } & Pick<ViewProps, 'style'>) {
  const offset = useEased(to, durations.tab);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[style, moved]} />;
}

/** Rises into place as it appears. */
export function Rise({ style, ...props }: ViewProps) {
  const offset = useEased(0, durations.page, PAGE_RISE);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, moved]} />;
}
