import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { IconButton } from './Button';
import { Rise } from './motion';
import { goBack } from './navigation';
import { Text } from './Text';

/** The room that the status bar and the floating tab bar take from a tab. */
export function useTabInsets() {
  const { top, bottom } = useSafeAreaInsets();
  const belowBar = Math.max(bottom, space.md);
  return { top, belowBar, aboveBar: belowBar + TAB_BAR_HEIGHT + space.md };
}

export function PageTitle({ children, back }: { children: string; back?: boolean }) {
  return (
    <View style={styles.titleRow}>
      {back && <IconButton testID="back" label="Back" glyph={ChevronLeft} onPress={goBack} />}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {children}
      </Text>
    </View>
  );
}

interface PageProps {
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

export function TabPage({ children, footer }: PageProps) {
  const { top, aboveBar } = useTabInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollView contentContainerStyle={[styles.content, !footer && { paddingBottom: aboveBar + space.md }]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: aboveBar }]}>{footer}</View>}
    </View>
  );
}

/** A full screen outside the tabs. */
export function Page({
  children,
  footer,
  glow,
  scrollRef,
}: PageProps & { glow?: boolean; scrollRef?: Ref<ScrollView> }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      {glow && <LinearGradient colors={[colors.greenTint, colors.greenClear]} style={styles.glow} />}
      <Rise style={[styles.page, { paddingTop: top, paddingBottom: bottom + space.md }]}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Rise>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: GUTTER, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
});
