import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, corner, GUTTER, space } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { easeTo, useEased } from './motion';
import { goBack } from './navigation';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

const DISMISS_DISTANCE = 100;
const DISMISS_SPEED = 900;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons beside the close button. */
  actions?: ReactNode;
  /** Keeps its full height while its content changes. */
  tall?: boolean;
  children: ReactNode;
}

function Sheet({ title, onClose, actions, tall, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useEased(0, durations.sheet, height / 2);
  const lowered = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const tapOutside = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onClose());
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // It springs back either way, since a form may ask to stay open.
      offset.set(easeTo(0, durations.sheet));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED) onClose();
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <OverlayHost>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.stage}>
          <GestureDetector gesture={tapOutside}>
            <View
              collapsable={false}
              style={{ flexGrow: tall ? 0 : 1, height: Math.max(top, 0.08 * height) }}
            />
          </GestureDetector>
          <Animated.View
            style={[styles.panel, tall && styles.tall, { paddingBottom: bottom + space.md }, lowered]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
                    {title}
                  </Text>
                  {actions}
                  <IconButton testID="sheet-close" label="Close" glyph={X} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

/** A sheet that is a route of its own, so that the router can guard it against closing. */
export function RouteSheet(props: Omit<SheetProps, 'onClose'>) {
  return (
    <Layer label={props.title} onDismiss={goBack}>
      <Sheet {...props} onClose={goBack} />
    </Layer>
  );
}

/** A sheet that a field opens. */
export function PickerSheet(props: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Sheet {...props} />
    </Modal>
  );
}

export const sheetStyles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
});

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  handle: {
    width: 44,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingLeft: GUTTER,
    paddingRight: space.md,
  },
  title: { flexGrow: 1, userSelect: 'none' },
});
