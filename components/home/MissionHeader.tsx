import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { allLedgers } from '@/lib/domain/books';
import { streakCounter } from '@/lib/domain/streak';

const LONGEST_LARGE_NAME = 14;

export function MissionHeader() {
  const { name } = useMission();
  const state = useTrackerState((whole) => whole);
  const streak = streakCounter(allLedgers(state))(state.now);
  const color = streak > 0 ? 'flame' : 'muted';

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={name.length > LONGEST_LARGE_NAME ? 'section' : 'title'}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${streak}-day logging streak`}
        style={[styles.badge, streak > 0 && styles.lit]}
      >
        <Icon glyph={Flame} color={color} bold />
        <Text testID="streak" variant="money" color={color}>
          {streak}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colors.raised,
  },
  lit: { backgroundColor: colors.flameTint },
});
