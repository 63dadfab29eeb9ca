import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { type Glyph, IconWell } from './Icon';
import { Text } from './Text';

export function EmptyState({ glyph, title, hint }: { glyph: Glyph; title: string; hint: string }) {
  return (
    <View style={styles.empty}>
      <IconWell glyph={glyph} size={56} />
      <Text variant="section" centered>
        {title}
      </Text>
      <Text variant="caption" color="muted" centered>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xxl },
});
