import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import type { Instant } from '@/lib/domain/records/records';
import { dayOf, floorToMinute } from '@/lib/domain/time/calendar';
import { PickerButton } from './Field';
import { WheelSheet } from './WheelSheet';

export interface DateFieldProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: Instant;
  /** A browser's field reports NaN while it is incomplete. */
  onChange: (value: Instant) => void;
  testID: string;
}

export function DateField({ label, mode, value, onChange, testID }: DateFieldProps) {
  const format = useFormat();
  const now = useNow();
  const [wheelOpen, setWheelOpen] = useState(false);
  const choose = (_: unknown, date: Date) => onChange(floorToMinute(date.getTime()));

  // Android has no combined picker: the date comes first, then the time.
  function openAndroidDialogs() {
    const askTime = (_: unknown, date: Date) =>
      DateTimePickerAndroid.open({ mode: 'time', value: date, onValueChange: choose });
    DateTimePickerAndroid.open({
      mode: mode === 'time' ? 'time' : 'date',
      value: new Date(value),
      onValueChange: mode === 'datetime' ? askTime : choose,
    });
  }

  const shown = {
    date: format.day(dayOf(value), now),
    time: format.time(value),
    datetime: format.moment(value, now),
  };
  return (
    <>
      <PickerButton
        testID={testID}
        label={label}
        value={shown[mode]}
        onPress={Platform.OS === 'android' ? openAndroidDialogs : () => setWheelOpen(true)}
      />
      {wheelOpen && (
        <WheelSheet title={label} onClose={() => setWheelOpen(false)}>
          <DateTimePicker
            testID={`${testID}-wheel`}
            mode={mode}
            display="spinner"
            themeVariant="dark"
            value={new Date(value)}
            onValueChange={choose}
            style={{ alignSelf: 'center' }}
          />
        </WheelSheet>
      )}
    </>
  );
}
