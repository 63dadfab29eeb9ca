import { View } from 'react-native';
import { squareAround, useGuardedSpot } from './doubleTap';

/** Takes a double tap's second half, which would otherwise reach a field or picker that has just appeared. */
export function TapShield() {
  const spot = useGuardedSpot();
  return (
    spot && (
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={{ position: 'absolute', ...squareAround(spot) }}
      />
    )
  );
}
