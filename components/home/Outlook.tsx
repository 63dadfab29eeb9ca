import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconWell } from '@/components/ui/Icon';
import { ActionRow, rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress, useTrackerState } from '@/hooks/useTracker';
import { amountToGo, nextMilestone } from '@/lib/domain/milestones';
import { countdownAt } from '@/lib/domain/pace';

/** What lies ahead: the deadline and the next milestone. */
export function Outlook() {
  const { mission, pace, now } = useProgress();
  const next = useTrackerState((state) => nextMilestone(state.milestones));
  const format = useFormat();
  const money = useMoney();
  const left = countdownAt(mission.deadlineAt, now);

  return (
    <Card flush>
      <View style={rowStyles.row}>
        <IconWell glyph={Timer} />
        <View style={rowStyles.words}>
          <Figure testID="countdown" size={24}>
            {left ? `${left.days}d ${left.hours}h ${left.minutes}m` : 'Deadline passed'}
          </Figure>
          <Text variant="meta" color="muted">{`Deadline: ${format.moment(mission.deadlineAt, now)}`}</Text>
        </View>
      </View>
      <ActionRow
        testID="next-milestone"
        glyph={Flag}
        label={next ? `Next milestone: ${next.label}` : 'All milestones reached'}
        hint={next && `${money(amountToGo(next, pace.earnedMinor))} to go`}
        onPress={() => router.navigate('/milestones')}
      />
    </Card>
  );
}
