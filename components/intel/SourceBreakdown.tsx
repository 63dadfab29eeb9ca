import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useMission, useTracker, useTrackerState } from '@/hooks/useTracker';
import type { Period } from '@/lib/domain/calendar';
import { SourceBars } from './SourceBars';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'YTD' },
] as const;

export function SourceBreakdown() {
  const tracker = useTracker();
  const { currency } = useMission();
  const { format, firstWeekday, signature } = useLocale();
  const [period, setPeriod] = useState<Period>('week');
  const focused = useIsFocused();
  const key = useTrackerState(({ revision, now }) =>
    focused ? `${revision} ${now} ${period} ${signature}` : null,
  );
  const income = useQuery(key, () => tracker.incomeBySource(currency, period, firstWeekday));

  return (
    <Section title="By source" aside={income && format.span(income.first, income.last)}>
      <Card>
        <Segments label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        {income && income.shares.length > 0 && <SourceBars shares={income.shares} />}
        {income?.shares.length === 0 && (
          <Text variant="caption" color="muted">{`No income so far this ${period}.`}</Text>
        )}
        {income?.leavesOutOtherCurrencies && (
          <Text
            variant="small"
            color="muted"
          >{`Only ${currency} is counted. Other currencies are left out.`}</Text>
        )}
      </Card>
    </Section>
  );
}
