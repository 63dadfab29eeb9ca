import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Ring } from '@/components/drawing/Ring';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { useTabInsets } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress, useTrackerState } from '@/hooks/useTracker';
import { amountToGo, nextMilestone, ringTicks } from '@/lib/domain/missions/milestones';
import { hasEnded } from '@/lib/domain/pace/pace';
import { countdownText } from '@/lib/domain/pace/paceText';
import { isolated } from '@/lib/domain/text/text';
import { CardLink } from './CardLink';

export function ProgressCard() {
  const progress = useProgress();
  const { mission, pace, upcomingMinor, now } = progress;
  const milestones = useTrackerState((state) => state.milestones);
  const format = useFormat();
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  const { isTall } = useTabInsets();
  const next = nextMilestone(milestones);

  return (
    <Card flush>
      <View style={styles.body}>
        <Ring
          size={width < 360 ? 108 : isTall ? 136 : 128}
          percent={pace.percent}
          ticks={ringTicks(milestones, mission.targetMinor)}
          evenPace={hasEnded(pace.status) ? undefined : pace.expectedPercent}
        >
          <Figure testID="percent" size={24}>{`${pace.percent}%`}</Figure>
        </Ring>
        <View style={[styles.figures, { flexBasis: 120 * fontScale }]}>
          <View>
            <Figure testID="earned" size={24}>
              {money(pace.earnedMinor)}
            </Figure>
            <Figure variant="meta" color="muted">{`earned of ${money(mission.targetMinor)}`}</Figure>
            {upcomingMinor > 0 && (
              <Figure
                testID="upcoming"
                variant="meta"
                color="amber"
              >{`${money(upcomingMinor)} upcoming`}</Figure>
            )}
            {pace.earnedMinor === 0 && <Text variant="meta">Log your first income</Text>}
          </View>
          <View>
            <Figure testID="countdown" size={20}>
              {countdownText(progress)}
            </Figure>
            <Text variant="meta" color="muted">
              {format.moment(mission.deadlineAt, now)}
            </Text>
          </View>
        </View>
      </View>
      <CardLink
        testID="next-milestone"
        label={next ? `Next milestone: ${isolated(next.label)}` : 'All milestones reached'}
        amount={next && `${money(amountToGo(next, pace.earnedMinor))} to go`}
        onPress={() => router.navigate('/milestones')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  figures: { flexGrow: 1, flexShrink: 1, gap: space.sm },
});
