import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, corner, GUTTER, SHEET_HEADER_HEIGHT, space, TOUCH_TARGET } from '@/constants/layout';
import { IconButton } from './Button';
import { pressOnce } from './doubleTap';
import { Layer } from './Layer';
import { goBack } from './navigation';
import { OverlayHost } from './OverlayHost';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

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

  return (
    <OverlayHost>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => pressOnce(event, onClose)}
          style={{ flexGrow: tall ? 0 : 1, height: Math.max(top, 0.08 * height) }}
        />
        <SheetPanel
          onDismiss={onClose}
          style={[styles.panel, tall && styles.tall, { paddingBottom: bottom + space.md }]}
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
            {actions}
            <IconButton testID="sheet-close" label="Close" glyph={X} onPress={onClose} />
          </View>
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

/**
 * Covers the screen that holds it. Without `onClose` it is a route of its own, which the router can guard.
 * Any sheet with a text field is of this kind, since Android reports no keyboard inside a Modal's window.
 */
export function ScreenSheet({
  onClose = goBack,
  ...props
}: Omit<SheetProps, 'onClose'> & Partial<SheetProps>) {
  return (
    <Layer label={props.title} onDismiss={onClose}>
      <Sheet {...props} onClose={onClose} />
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
    pointerEvents: 'none',
    top: space.xs,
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
    pointerEvents: 'box-none',
    paddingTop: SHEET_HEADER_HEIGHT - TOUCH_TARGET,
    paddingLeft: GUTTER,
    paddingRight: space.md,
  },
  title: { flexGrow: 1, pointerEvents: 'none' },
  soleTitle: { flexBasis: 0 },
});
