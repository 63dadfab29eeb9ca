import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { streakText } from '@/lib/domain/pace/paceText';
import { streakAt } from '@/lib/domain/pace/streak';
import { isolated } from '@/lib/domain/text/text';

const LONGEST_LARGE_NAME = 12;

export function MissionHeader() {
  const { name } = useMission();
  const streak = useTrackerState((state) => streakAt(state, state.now));
  const amountsHidden = useTrackerState((state) => state.settings.amountsHidden);
  const changeSettings = useChangeSettings();
  const color = streak > 0 ? 'flame' : 'muted';

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={name.length > LONGEST_LARGE_NAME ? 'section' : 'title'}
        maxFontSizeMultiplier={1.4}
        // In large text a long name would otherwise push required daily off the screen.
        numberOfLines={3}
        style={styles.name}
      >
        {isolated(name)}
      </Text>
      <IconButton
        testID="hide-amounts"
        label={amountsHidden ? 'Show amounts' : 'Hide amounts'}
        glyph={amountsHidden ? EyeOff : Eye}
        onPress={() => changeSettings({ amountsHidden: !amountsHidden })}
      />
      <Touchable
        onPress={() => showToast(streakText(streak))}
        aria-label={`${streak}-day logging streak`}
        style={styles.streak}
      >
        <View style={[styles.badge, streak > 0 && styles.lit]}>
          <Icon glyph={Flame} color={color} bold />
          <Text testID="streak" variant="money" color={color}>
            {streak}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
  streak: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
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
