import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_HEADER_HEIGHT, space } from '@/constants/layout';
import { durations, sheetDismissal } from '@/constants/motion';
import { easeTo, useEased } from './easing';

export interface SheetPanelProps extends ViewProps {
  onDismiss: () => void;
}

/** Rises into view, and follows a drag on its top edge. The drag runs on the UI thread. */
export function SheetPanel({ onDismiss, style, children }: SheetPanelProps) {
  const offset = useEased(0, durations.sheet, useWindowDimensions().height / 2);
  const lowered = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      // It springs back either way, since a form may ask to stay open.
      offset.set(easeTo(0, durations.sheet));
      if (translationY > sheetDismissal.distance || velocityY > sheetDismissal.speed) scheduleOnRN(onDismiss);
    });

  return (
    <Animated.View style={[style, lowered]}>
      <GestureHandlerRootView style={styles.grip}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', width: '100%', height: SHEET_HEADER_HEIGHT },
});
