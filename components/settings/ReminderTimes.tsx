import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { DateField } from '@/components/ui/DateField';
import { PickerButton } from '@/components/ui/Field';
import { space } from '@/constants/layout';
import { reportFailure } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useTracker, useTrackerState } from '@/hooks/useTracker';
import { atWallTime, isUsableInstant, wallTime } from '@/lib/domain/calendar';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map(
  (label, value) => ({ label, value }),
);
/** 15 January 2025. Time pickers work on a date, and on this one no zone skipped an hour. */
const ORDINARY_DAY = 20103;

function TimeSetting({
  name,
  label,
  testID,
}: {
  name: 'briefingTime' | 'weeklyTime';
  label: string;
  testID: string;
}) {
  const tracker = useTracker();
  const value = useTrackerState((state) => atWallTime(ORDINARY_DAY, state.settings[name]));

  function change(chosen: number) {
    if (isUsableInstant(chosen)) tracker.changeSettings({ [name]: wallTime(chosen) }).catch(reportFailure);
  }
  return <DateField testID={testID} label={label} mode="time" value={value} onChange={change} />;
}

export const BriefingTime = () => (
  <TimeSetting testID="briefing-time" name="briefingTime" label="Briefing time" />
);

export function WeeklyTime() {
  const tracker = useTracker();
  const weeklyDay = useTrackerState((state) => state.settings.weeklyDay);
  const { firstWeekday } = useLocale();
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <PickerButton
          testID="weekly-day"
          label="Summary day"
          value={WEEKDAYS[weeklyDay]!.label}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={styles.half}>
        <TimeSetting testID="weekly-time" name="weeklyTime" label="Summary time" />
      </View>
      {choosing && (
        <ChoiceSheet
          title="Summary day"
          choices={[...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)]}
          chosen={weeklyDay}
          onChoose={(day) => tracker.changeSettings({ weeklyDay: day }).catch(reportFailure)}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '45%' },
});
