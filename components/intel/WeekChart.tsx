import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/drawing/Drawing';
import { bar, type Shape } from '@/components/drawing/shapes';
import { Card, Section } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useLocale, useMoney } from '@/hooks/useLocale';
import { useProgress, useTrackerState } from '@/hooks/useTracker';
import { hasEnded } from '@/lib/domain/pace/pace';
import { weekTotals } from '@/lib/domain/pace/statistics';
import { type Day, dayOf, isUsableInstant, noonOf, periodAround } from '@/lib/domain/time/calendar';
import { OtherCurrenciesNote } from './OtherCurrenciesNote';
import { PeriodStepper } from './PeriodStepper';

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
  if (line === 0) return bars;
  return [
    ...bars,
    { path: `M1 ${HEIGHT - heightOf(line)} H${width}`, color: colors.text, strokeWidth: 1.5, dashes: [4, 6] },
  ];
}

export function WeekChart() {
  const state = useTrackerState((whole) => whole);
  const { pace, now } = useProgress();
  const { format, firstWeekday } = useLocale();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const [pickedDay, pickDay] = useState<Day>();

  // The week is in the address, so that a weekly summary can open the one that it speaks of.
  const asked = noonOf(parseInt(useLocalSearchParams<{ day?: string }>().day ?? '', 10));
  const { first, last } = periodAround(
    isUsableInstant(asked) ? Math.min(asked, now) : now,
    'week',
    firstWeekday,
  );
  const isPresent = last >= dayOf(now);
  const week = weekTotals(state, first, now);
  const picked = week.days.find(({ day }) => day === pickedDay);
  const line = isPresent && !hasEnded(pace.status) ? pace.requiredDailyMinor : 0;

  return (
    <Section title={isPresent ? 'This week' : 'Earlier week'}>
      <Card>
        <PeriodStepper
          testID="week"
          period="week"
          first={first}
          last={last}
          onStep={(day) => router.setParams({ day: day ?? undefined })}
        />
        <View>
          <Figure testID="week-total" size={24}>
            {money(week.amountMinor)}
          </Figure>
          <Text testID="picked-day" variant="meta" color={picked ? 'green' : 'muted'}>
            {picked
              ? `${format.day(picked.day, now)}: ${money(picked.amountMinor)}`
              : 'Tap a day to read its amount'}
          </Text>
        </View>
        <View
          testID="week-chart"
          style={styles.days}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
        >
          <View style={StyleSheet.absoluteFill}>
            {width > 0 && (
              <Drawing
                width={width}
                height={HEIGHT}
                shapes={chartShapes(
                  week.days.map(({ amountMinor }) => amountMinor),
                  line,
                  width,
                )}
              />
            )}
          </View>
          {week.days.map(({ day, amountMinor }) => (
            <Touchable
              steady
              key={day}
              aria-label={`${format.weekday(day)} ${money(amountMinor)}`}
              onPress={() => pickDay(day)}
              style={styles.day}
            >
              <Text
                variant="small"
                color={day === pickedDay ? 'green' : day === dayOf(now) ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
                centered
              >
                {format.weekday(day)}
              </Text>
            </Touchable>
          ))}
        </View>
        {line > 0 && <Text variant="meta" color="muted">{`Dashed line: ${money(line)} required daily`}</Text>}
        <OtherCurrenciesNote first={first} last={last} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, paddingTop: HEIGHT + space.sm },
});
