import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space, TOUCH_TARGET } from '@/constants/layout';

/** One line of chips that scrolls out to the edges of its sheet or card. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { flexGrow: 1, minHeight: TOUCH_TARGET, gap: space.sm, paddingHorizontal: GUTTER },
});
