import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import type { Verdict } from '@/lib/domain/pace/pace';

const LOOKS = {
  Ahead: { glyph: TrendingUp, ink: 'green', fill: 'greenTint' },
  'On track': { glyph: Check, ink: 'green', fill: 'greenTint' },
  Behind: { glyph: TrendingDown, ink: 'amber', fill: 'amberTint' },
  Completed: { glyph: Trophy, ink: 'onGreen', fill: 'green' },
  Missed: { glyph: CircleAlert, ink: 'red', fill: 'redTint' },
  'Just started': { glyph: Sprout, ink: 'muted', fill: 'raised' },
  'Not started': { glyph: Clock, ink: 'muted', fill: 'raised' },
} as const;

export function StatusChip({ verdict }: { verdict: Verdict }) {
  const { glyph, ink, fill } = LOOKS[verdict];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Icon glyph={glyph} size={16} color={ink} bold />
      <Text testID="status" variant="control" color={ink}>
        {verdict}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: corner.pill,
  },
});
