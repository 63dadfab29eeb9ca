import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Ring } from '@/components/drawing/Ring';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { useEased } from '@/components/ui/motion';
import { goToTab } from '@/components/ui/navigation';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { reportFailure } from '@/hooks/useAction';
import { useMoney } from '@/hooks/useLocale';
import { useProgress, useTracker } from '@/hooks/useTracker';
import { feelSuccess } from '@/lib/device/haptics';
import { outlookText } from '@/lib/domain/paceText';
import type { Milestone } from '@/lib/domain/records';

export function Celebration({ milestone }: { milestone: Milestone }) {
  const tracker = useTracker();
  const { mission, pace } = useProgress();
  const money = useMoney();
  const { height } = useWindowDimensions();
  const drawn = useEased(1, durations.celebration, 0);

  useEffect(() => {
    feelSuccess();
    tracker.markCelebrated(milestone.id).catch(reportFailure);
  }, [tracker, milestone.id]);

  return (
    <Page
      glow
      footer={<Button large testID="celebration-continue" label="Continue" onPress={() => goToTab('/')} />}
    >
      <View testID="celebration" role="alert" style={styles.stage}>
        <Ring size={Math.min(210, height / 4)} percent={pace.percent} drawn={drawn}>
          <Icon glyph={Trophy} size={64} color="green" />
        </Ring>
        <View style={styles.words}>
          <Text variant="label" color="green" centered>
            Milestone reached
          </Text>
          <Text role="heading" variant="headline" centered>
            {milestone.label}
          </Text>
        </View>
        <View style={styles.words}>
          <Figure size={36} centered>
            {money(pace.earnedMinor)}
          </Figure>
          <Text color="muted" centered>{`secured for ${mission.name}`}</Text>
        </View>
        <Text variant="strong" centered>
          {pace.status === 'Completed' ? 'Mission completed' : outlookText(pace, money)}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  words: { alignSelf: 'stretch', gap: space.xs },
});
