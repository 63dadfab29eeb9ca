import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/drawing/Drawing';
import { bar, type Shape } from '@/components/drawing/shapes';
import { Card, Section } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useLocale, useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { weekTotals } from '@/lib/domain/statistics';

const HEIGHT = 132;
const STUB = 3;

function chartShapes(values: number[], line: number, width: number): Shape[] {
  const heightOf = (value: number) =>
    Math.max(STUB, ((HEIGHT - STUB) * value) / Math.max(1, line, ...values));
  const slot = width / values.length;
  const bars = values.map((value, index) => ({
    path: bar(slot * (index + 0.2), HEIGHT - heightOf(value), slot * 0.6, heightOf(value)),
    color: value === 0 ? colors.track : value >= line ? colors.green : colors.greenGlow,
  }));
  return [
    ...bars,
    { path: `M1 ${HEIGHT - heightOf(line)} H${width}`, color: colors.text, strokeWidth: 1.5, dashes: [4, 6] },
  ];
}

export function WeekChart() {
  const progress = useProgress();
  const { format, firstWeekday } = useLocale();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const { first, last, days, totalMinor } = weekTotals(progress, firstWeekday);
  const { requiredDailyMinor } = progress.pace;
  const inWords = days
    .map(({ day, amountMinor }) => `${format.weekday(day)} ${money(amountMinor)}`)
    .join(', ');

  return (
    <Section title="This week" aside={format.span(first, last)}>
      <Card>
        <View>
          <Figure size={24}>{money(totalMinor)}</Figure>
          <Text
            variant="meta"
            color="muted"
          >{`Dashed line: ${money(requiredDailyMinor)} required daily`}</Text>
        </View>
        <View
          accessible
          role="img"
          testID="week-chart"
          aria-label={`Income by day: ${inWords}`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
        >
          <View style={styles.plot}>
            {width > 0 && (
              <Drawing
                width={width}
                height={HEIGHT}
                shapes={chartShapes(
                  days.map(({ amountMinor }) => amountMinor),
                  requiredDailyMinor,
                  width,
                )}
              />
            )}
          </View>
          <View style={styles.days}>
            {days.map(({ day, isToday }) => (
              <Text
                key={day}
                variant="small"
                color={isToday ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={styles.day}
              >
                {format.weekday(day)}
              </Text>
            ))}
          </View>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  days: { flexDirection: 'row', marginTop: space.sm },
  day: { flex: 1, textAlign: 'center' },
});
