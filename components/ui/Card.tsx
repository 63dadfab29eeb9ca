import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import { CARD_PADDING, corner, space } from '@/constants/layout';
import { rowStyles } from './Row';
import { Text } from './Text';

/** A `flush` card holds rows, which bring their own padding. */
export function Card({ flush, style, children, ...props }: ViewProps & { flush?: boolean }) {
  return (
    <View {...props} style={[styles.card, !flush && styles.padded, style]}>
      <LinearGradient
        colors={[colors.wash, colors.clear]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {flush ? <View style={styles.rows}>{children}</View> : children}
    </View>
  );
}

export function Section({ title, aside, children }: { title: string; aside?: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={rowStyles.line}>
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="meta" color="muted">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  padded: { padding: CARD_PADDING, gap: space.lg },
  // Tucks the first row's divider under the border.
  rows: { marginTop: -1 },
  section: { gap: space.sm },
});
