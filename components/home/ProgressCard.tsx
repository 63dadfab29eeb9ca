import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Ring } from '@/components/drawing/Ring';
import { Card } from '@/components/ui/Card';
import { Figure, widthInEms } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { CARD_PADDING, space } from '@/constants/layout';
import { useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';

export function ProgressCard() {
  const { mission, ledger, pace, todayMinor } = useProgress();
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  // Figures too long to read beside the ring go beneath it.
  const columnWidth = Math.max(116, 13 * widthInEms(money(mission.targetMinor))) * fontScale;

  return (
    <Card style={styles.card}>
      <Ring size={width < 360 ? 104 : 136} percent={pace.percent}>
        <Figure testID="percent" size={28} centered>{`${pace.percent}%`}</Figure>
      </Ring>
      <View style={[styles.figures, { flexBasis: columnWidth }]}>
        <View>
          <Text variant="label" color="muted">
            Earned
          </Text>
          <Figure testID="earned" size={24}>
            {money(pace.earnedMinor)}
          </Figure>
          <Text variant="meta" color="muted">{`of ${money(mission.targetMinor)}`}</Text>
        </View>
        {ledger.instants.length === 0 ? (
          <Text variant="control" color="green">
            Log your first income
          </Text>
        ) : (
          <View>
            <Text variant="label" color="muted">
              Today so far
            </Text>
            <Figure testID="today" size={16} color={todayMinor > 0 ? 'green' : 'text'}>
              {money(todayMinor)}
            </Figure>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: CARD_PADDING,
  },
  figures: { flexGrow: 1, flexShrink: 1, gap: space.lg },
});
