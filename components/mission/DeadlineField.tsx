import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { DateField } from '@/components/ui/DateField';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import { atEndOf, atEndOfDay, deadlineInDays } from '@/lib/domain/missions/mission';
import type { Instant } from '@/lib/domain/records/records';
import { dayOf, isUsableInstant, type Period, startOfDate } from '@/lib/domain/time/calendar';

interface DeadlineFieldProps {
  value: Instant;
  /** The quick choices count from here when it lies ahead. */
  start: Instant | undefined;
  onChange: (deadline: Instant) => void;
}

export function DeadlineField({ value, start, onChange }: DeadlineFieldProps) {
  const now = useNow();
  const { firstWeekday } = useLocale();
  const from = start !== undefined && dayOf(start) > dayOf(now) ? startOfDate(start) : now;

  const choice = (name: string, label: string, deadline: Instant) => (
    <Chip
      steady
      testID={`deadline-${name}`}
      label={label}
      selected={value === deadline}
      onPress={() => onChange(deadline)}
    />
  );
  const endOf = (period: Period) => choice(period, `End of ${period}`, atEndOf(period, from, firstWeekday));
  const inDays = (days: number) => choice(String(days), `${days} days`, deadlineInDays(days, from));

  return (
    <>
      <DateField
        testID="mission-deadline"
        label="Deadline"
        mode="datetime"
        value={value}
        onChange={onChange}
      />
      <ChipStrip>
        {inDays(7)}
        {endOf('week')}
        {endOf('month')}
        {inDays(30)}
        {inDays(90)}
        {endOf('quarter')}
        {endOf('year')}
        {choice('day', 'End of day', atEndOfDay(isUsableInstant(value) ? value : from))}
      </ChipStrip>
    </>
  );
}
