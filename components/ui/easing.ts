import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** Reanimated jumps straight to the end when the system asks for reduced motion. */
export function easeTo(target: number, duration: number) {
  'worklet';
  return withTiming(target, { duration, easing: Easing.out(Easing.cubic) });
}

/** A value that starts at `from` and eases to each new target. */
export function useEased(target: number, duration: number, from = target) {
  const value = useSharedValue(from);
  useEffect(() => value.set(easeTo(target, duration)), [value, target, duration]);
  return value;
}
