import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { widthInEms } from '@/components/ui/figureWidth';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { type Projection, statisticsOf } from '@/lib/domain/pace/statistics';
import type { Format } from '@/lib/domain/text/format';
import { counted } from '@/lib/domain/text/text';
import { startOfDay } from '@/lib/domain/time/calendar';

const WIDEST_IN_A_HALF_TILE = 9.5;

function projectionText(projection: Projection, format: Format): string {
  if (projection === null) return '—';
  if (projection === 'reached') return 'Reached';
  return projection === 'over-10-years' ? 'Over 10 years' : format.date(startOfDay(projection));
}

function Tile({
  label,
  value,
  hint,
  testID,
  late,
}: {
  label: string;
  value: string;
  hint: string;
  testID: string;
  late?: boolean;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, widthInEms(value) * fontScale > WIDEST_IN_A_HALF_TILE && styles.wide]}>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      <Figure testID={testID} size={20} color={late ? 'amber' : 'text'}>
        {value}
      </Figure>
      <Text variant="small" color={late ? 'amber' : 'muted'}>
        {hint}
      </Text>
    </Card>
  );
}

export function StatTiles() {
  const progress = useProgress();
  const format = useFormat();
  const money = useMoney();
  const { bestDay, bestDayMinor, averageDayMinor, daysActive, daysElapsed, projectedFinish, daysLate } =
    statisticsOf(progress);

  return (
    <View style={styles.tiles}>
      <Tile
        testID="best-day"
        label="Best day"
        value={money(bestDayMinor)}
        hint={bestDay === null ? 'None yet' : format.day(bestDay, progress.now)}
      />
      <Tile
        testID="average-day"
        label="Average day"
        value={money(averageDayMinor)}
        hint={`Over ${counted(daysElapsed, 'day')}`}
      />
      <Tile testID="days-active" label="Days active" value={String(daysActive)} hint="With an entry" />
      <Tile
        testID="projected-finish"
        label="Projected finish"
        value={projectionText(projectedFinish, format)}
        late={daysLate > 0}
        hint={daysLate ? `${counted(daysLate, 'day')} after the deadline` : 'At your average'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '45%', padding: space.lg, gap: space.xs },
  wide: { flexBasis: '100%' },
});
