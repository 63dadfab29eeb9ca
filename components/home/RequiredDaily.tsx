import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { dayOf } from '@/lib/domain/calendar';
import { isSettlingIn } from '@/lib/domain/pace';
import { gapText, requiredDailyCaption } from '@/lib/domain/paceText';
import { StatusChip } from './StatusChip';

export function RequiredDaily() {
  const { mission, ledger, pace, now } = useProgress();
  const format = useFormat();
  const money = useMoney();
  const settlingIn = isSettlingIn(mission, ledger, now);
  const gap = settlingIn ? null : gapText(pace, money);

  return (
    <View style={styles.block}>
      <Text variant="label" color="muted">
        Required daily
      </Text>
      <Figure testID="required-daily" size={42}>
        {money(pace.requiredDailyMinor)}
      </Figure>
      <Text variant="caption" color="muted">
        {requiredDailyCaption(pace, money)}
      </Text>
      <View style={styles.standing}>
        <StatusChip status={pace.status} grey={settlingIn} />
        <Text variant="caption">
          {now < mission.startAt ? `Mission starts: ${format.day(dayOf(mission.startAt), now)}` : gap}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center' },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.md,
  },
});
