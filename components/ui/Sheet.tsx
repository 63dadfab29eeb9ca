import X from 'lucide-react-native/icons/x';
import { lazy, type ReactNode, Suspense } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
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

// Neither launch nor a sheet's first frame waits for the gesture library, and a sheet works without it.
const DragZone = lazy(() => import('./DragZone').catch(() => ({ default: () => <></> })));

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

  function release(dismissed: boolean) {
    // It springs back either way, since a form may ask to stay open.
    offset.set(easeTo(0, durations.sheet));
    if (dismissed) onClose();
  }

  return (
    <OverlayHost>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={{ flexGrow: tall ? 0 : 1, height: Math.max(top, 0.08 * height) }}
        />
        <Animated.View
          style={[styles.panel, tall && styles.tall, { paddingBottom: bottom + space.md }, lowered]}
        >
          <View style={styles.header}>
            <View style={styles.handle} />
            <Text
              role="heading"
              variant="sheetTitle"
              maxFontSizeMultiplier={1.4}
              style={[styles.title, !actions && styles.soleTitle]}
            >
              {title}
            </Text>
            <Suspense>
              <DragZone onDrag={(distance) => offset.set(distance)} onRelease={release} />
            </Suspense>
            {actions}
            <IconButton testID="sheet-close" label="Close" glyph={X} onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </OverlayHost>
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
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: -22,
    borderRadius: corner.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingTop: 14,
    paddingLeft: GUTTER,
    paddingRight: space.md,
  },
  title: { flexGrow: 1 },
  soleTitle: { flexBasis: 0 },
});
