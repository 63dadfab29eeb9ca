import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { space } from '@/constants/layout';
import { useTracker } from '@/hooks/useTracker';
import { isUsableInstant } from '@/lib/domain/calendar';
import { atEndOfDay, deadlineInDays } from '@/lib/domain/mission';
import type { Instant } from '@/lib/domain/records';

const QUICK_DAYS = [7, 30, 90];

export function DeadlineField({
  value,
  onChange,
}: {
  value: Instant;
  onChange: (deadline: Instant) => void;
}) {
  const { clock } = useTracker();
  return (
    <>
      <DateField
        testID="mission-deadline"
        label="Deadline"
        mode="datetime"
        value={value}
        onChange={onChange}
      />
      <View style={styles.choices}>
        {QUICK_DAYS.map((days) => (
          <Chip
            key={days}
            label={`${days} days`}
            style={styles.choice}
            onPress={() => onChange(deadlineInDays(days, clock()))}
          />
        ))}
        <Chip
          label="End of day"
          style={styles.choice}
          selected={value === atEndOfDay(value)}
          onPress={() => onChange(atEndOfDay(isUsableInstant(value) ? value : clock()))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  choice: { flexGrow: 1, paddingHorizontal: space.sm },
});
