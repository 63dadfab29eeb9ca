import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { hasEnded } from '@/lib/domain/pace/pace';
import { gapText, requiredDailyCaption, resultText } from '@/lib/domain/pace/paceText';
import { dayOf } from '@/lib/domain/time/calendar';
import { Explained, ExplainedLabel } from './Explained';
import { StatusChip } from './StatusChip';

/** Required daily, or the result once the mission has ended. */
export function Headline() {
  const { mission, pace, now } = useProgress();
  const format = useFormat();
  const money = useMoney();
  const ended = hasEnded(pace.status);

  return (
    <Explained>
      <ExplainedLabel>{ended ? 'Result' : 'Required daily'}</ExplainedLabel>
      {ended ? (
        <Figure testID="result" size={36}>
          {resultText(pace, money)}
        </Figure>
      ) : (
        <>
          <Figure testID="required-daily" size={42}>
            {money(pace.requiredDailyMinor)}
          </Figure>
          <Text variant="caption" color="muted">
            {requiredDailyCaption(pace, money)}
          </Text>
        </>
      )}
      <View style={styles.standing}>
        <StatusChip verdict={pace.verdict} />
        <Text variant="caption">
          {now < mission.startAt
            ? `Mission starts: ${format.day(dayOf(mission.startAt), now)}`
            : gapText(pace, money)}
        </Text>
      </View>
    </Explained>
  );
}

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
});
