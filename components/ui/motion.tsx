import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations, PAGE_RISE } from '@/constants/motion';
import { useEased } from './easing';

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
