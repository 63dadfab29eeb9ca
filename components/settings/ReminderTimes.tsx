import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { DateField } from '@/components/ui/DateField';
import { PickerButton } from '@/components/ui/Field';
import { space } from '@/constants/layout';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useLocale } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import {
  atWallTime,
  isUsableInstant,
  wallTime,
  WEEKDAY_NAMES,
  weekdaysFrom,
} from '@/lib/domain/time/calendar';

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
  const changeSettings = useChangeSettings();
  const value = useTrackerState((state) => atWallTime(ORDINARY_DAY, state.settings[name]));

  function change(chosen: number) {
    if (isUsableInstant(chosen)) changeSettings({ [name]: wallTime(chosen) });
  }
  return <DateField testID={testID} label={label} mode="time" value={value} onChange={change} />;
}

export const BriefingTime = () => (
  <TimeSetting testID="briefing-time" name="briefingTime" label="Briefing time" />
);

export function WeeklyTime() {
  const changeSettings = useChangeSettings();
  const weeklyDay = useTrackerState((state) => state.settings.weeklyDay);
  const { firstWeekday } = useLocale();
  const [choosing, setChoosing] = useState(false);

  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <PickerButton
          testID="weekly-day"
          label="Summary day"
          value={WEEKDAY_NAMES[weeklyDay]!}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={styles.half}>
        <TimeSetting testID="weekly-time" name="weeklyTime" label="Summary time" />
      </View>
      {choosing && (
        <ChoiceSheet
          title="Summary day"
          choices={weekdaysFrom(firstWeekday).map((value) => ({ value, label: WEEKDAY_NAMES[value]! }))}
          chosen={weeklyDay}
          onChoose={(day) => changeSettings({ weeklyDay: day })}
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
