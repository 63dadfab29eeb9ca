import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Ring } from '@/components/drawing/Ring';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { goToTab } from '@/components/ui/navigation';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress, useTracker } from '@/hooks/useTracker';
import { feelSuccess } from '@/lib/device/haptics';
import { outlookText } from '@/lib/domain/pace/paceText';
import type { Milestone } from '@/lib/domain/records/records';
import { isolated } from '@/lib/domain/text/text';

export function Celebration({ milestone }: { milestone: Milestone }) {
  const tracker = useTracker();
  const progress = useProgress();
  const { mission, pace } = progress;
  const format = useFormat();
  const money = useMoney();
  const { height } = useWindowDimensions();

  useEffect(() => {
    feelSuccess();
    tracker.markCelebrated(milestone.id);
  }, [tracker, milestone.id]);

  return (
    <Page
      glow
      footer={<Button large testID="celebration-continue" label="Continue" onPress={() => goToTab('/')} />}
    >
      <View testID="celebration" role="alert" style={styles.stage}>
        <Ring size={Math.min(210, height / 4)} percent={pace.percent} animated>
          <Icon glyph={Trophy} size={64} color="green" />
        </Ring>
        <View style={styles.words}>
          <Text variant="label" color="green" centered>
            Milestone reached
          </Text>
          <Text role="heading" variant="headline" centered>
            {isolated(milestone.label)}
          </Text>
        </View>
        <View style={styles.words}>
          <Figure size={36} centered>
            {money(pace.earnedMinor)}
          </Figure>
          <Text color="muted" centered>{`secured for ${isolated(mission.name)}`}</Text>
        </View>
        <Text variant="strong" centered>
          {pace.status === 'Completed' ? 'Mission completed' : outlookText(progress, money, format)}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  words: { alignSelf: 'stretch', gap: space.xs },
});
