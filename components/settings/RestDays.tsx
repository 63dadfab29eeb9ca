import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useLocale } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import { WEEKDAY_NAMES, weekdaysFrom } from '@/lib/domain/time/calendar';

export function RestDays() {
  const restDays = useTrackerState((state) => state.settings.restDays);
  const changeSettings = useChangeSettings();
  const { firstWeekday } = useLocale();

  const flip = (weekday: number) =>
    changeSettings(({ restDays: days }) => ({
      restDays: days.includes(weekday) ? days.filter((day) => day !== weekday) : [...days, weekday],
    }));

  return (
    <Section title="Rest days">
      <View style={styles.days}>
        {weekdaysFrom(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            testID={`rest-day-${weekday}`}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={restDays.includes(weekday)}
            label={WEEKDAY_NAMES[weekday]!.slice(0, 3)}
            selected={restDays.includes(weekday)}
            onPress={() => flip(weekday)}
            style={styles.day}
          />
        ))}
      </View>
      <Text variant="small" color="muted">
        A rest day has no goal, and does not break your streak.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 2 },
  day: { paddingHorizontal: space.xs },
});
