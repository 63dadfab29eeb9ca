import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure, widthInEms } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { startOfDay } from '@/lib/domain/calendar';
import type { Format } from '@/lib/domain/format';
import { type Projection, statisticsOf } from '@/lib/domain/statistics';
import { counted } from '@/lib/domain/text';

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
}: {
  label: string;
  value: string;
  hint: string;
  testID: string;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, widthInEms(value) * fontScale > WIDEST_IN_A_HALF_TILE && styles.wide]}>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      <Figure testID={testID} size={20}>
        {value}
      </Figure>
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Card>
  );
}

export function StatTiles() {
  const progress = useProgress();
  const format = useFormat();
  const money = useMoney();
  const { bestDay, bestDayMinor, averageDayMinor, daysActive, daysElapsed, projectedFinish } =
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
        hint="At your average"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '45%', justifyContent: 'space-between', padding: space.lg, gap: space.xs },
  wide: { flexBasis: '100%' },
});
