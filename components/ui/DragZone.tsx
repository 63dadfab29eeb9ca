import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const SLACK = 8;
const DISMISS_DISTANCE = 100;
const DISMISS_SPEED = 900;

interface DragZoneProps {
  onDrag: (distance: number) => void;
  onRelease: (dismissed: boolean) => void;
}

/** Fills its parent and reports downward drags. */
export default function DragZone({ onDrag, onRelease }: DragZoneProps) {
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(SLACK)
    .onUpdate(({ translationY }) => onDrag(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) =>
      onRelease(translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED),
    );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={drag}>
        <View testID="sheet-grip" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
