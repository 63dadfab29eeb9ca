import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, corner, GUTTER, LARGE_BUTTON_HEIGHT, space } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { Icon } from './Icon';
import { useTabInsets } from './Page';
import { Text } from './Text';

type Outcome = 'success' | 'failure';

const useToast = create<{ toast: { message: string; outcome: Outcome } | null }>(() => ({ toast: null }));

export function showToast(message: string, outcome: Outcome = 'success'): void {
  useToast.setState({ toast: { message, outcome } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => useToast.setState({ toast: null });

export function ToastOutlet() {
  const { toast } = useToast();
  const { aboveBar } = useTabInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, durations[toast.outcome]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const succeeded = toast.outcome === 'success';
  return (
    // Clear of titles and Back above, and of the screen's main button below.
    <View style={[styles.anchor, { bottom: aboveBar + LARGE_BUTTON_HEIGHT + space.sm }]}>
      <View role="alert" testID="toast" style={styles.toast}>
        <Icon glyph={succeeded ? CircleCheck : CircleAlert} color={succeeded ? 'green' : 'red'} size={20} />
        <Text variant="control">{toast.message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
});
