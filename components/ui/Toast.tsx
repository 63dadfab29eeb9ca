import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, corner, GUTTER, space } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { Icon } from './Icon';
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
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const succeeded = toast.outcome === 'success';
  return (
    <View style={[styles.anchor, { top: top + space.md }]}>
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
