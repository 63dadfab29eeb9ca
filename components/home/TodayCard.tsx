import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { feelGoalMet } from '@/lib/device/haptics';
import { scaleDown } from '@/lib/domain/money/arithmetic';
import { todayText, toGoCaption } from '@/lib/domain/pace/paceText';
import type { Today } from '@/lib/domain/pace/today';
import { Explained, ExplainedLabel } from './Explained';
import { LastEntry } from './LastEntry';

export function TodayCard({ today }: { today: Today }) {
  const { goalMinor, soFarMinor, toGoMinor } = today;
  const format = useFormat();
  const money = useMoney();
  const resting = goalMinor === 0;
  const met = !resting && toGoMinor === 0;

  const wasMet = useRef(met);
  useEffect(() => {
    if (met && !wasMet.current) feelGoalMet();
    wasMet.current = met;
  }, [met]);

  return (
    <Card flush testID="today-card">
      <Explained style={styles.goal}>
        <ExplainedLabel>Today</ExplainedLabel>
        {toGoMinor > 0 ? (
          <View style={styles.toGo}>
            <Figure testID="today-to-go" size={24}>
              {money(toGoMinor)}
            </Figure>
            <Text
              variant="caption"
              color={today.dueBy === null ? 'muted' : 'amber'}
            >{` ${toGoCaption(today, format)}`}</Text>
          </View>
        ) : (
          <View style={styles.done}>
            <Icon glyph={met ? CircleCheck : Coffee} size={22} color={met ? 'green' : 'muted'} bold />
            <Text variant="section">{todayText(today, money, format)}</Text>
          </View>
        )}
        {!resting && (
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${Math.min(100, scaleDown(soFarMinor, 100, goalMinor))}%` }]}
            />
          </View>
        )}
        <View style={styles.soFar}>
          <Figure testID="today" variant="meta">
            {money(soFarMinor)}
          </Figure>
          <Text variant="meta" color="muted">
            {resting ? ' so far' : ' so far of '}
          </Text>
          {!resting && (
            <Figure testID="today-goal" variant="meta">
              {money(goalMinor)}
            </Figure>
          )}
        </View>
      </Explained>
      <LastEntry />
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -3 },
  toGo: {
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  soFar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  done: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { height: 6, borderRadius: corner.pill, backgroundColor: colors.ringTrack },
  bar: { height: '100%', borderRadius: corner.pill, backgroundColor: colors.green },
});
