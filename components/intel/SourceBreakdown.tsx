import { useState } from 'react';
import { Card, Section } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useNow, useRecordsVersion, useTracker } from '@/hooks/useTracker';
import {
  type Day,
  endOfDay,
  noonOf,
  type Period,
  periodAround,
  startOfDay,
} from '@/lib/domain/time/calendar';
import { explainFailure } from '@/lib/tracker/failures';
import { OtherCurrenciesNote } from './OtherCurrenciesNote';
import { PeriodStepper } from './PeriodStepper';
import { SourceBars } from './SourceBars';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'YTD' },
] as const;

export function SourceBreakdown() {
  const tracker = useTracker();
  const { firstWeekday } = useLocale();
  const now = useNow();
  const [{ period, day }, show] = useState<{ period: Period; day: Day | null }>({
    period: 'week',
    day: null,
  });
  const { first, last } = periodAround(day === null ? now : noonOf(day), period, firstWeekday);
  const [from, to] = [startOfDay(first), endOfDay(last)];
  const version = useRecordsVersion();
  const { answer: shares, error } = useQuery('Totalling sources', version && `${version} ${from} ${to}`, () =>
    tracker.incomeBySource(from, to),
  );

  return (
    <Section title="By source">
      <Card>
        <Segments
          label="Period"
          options={PERIODS}
          value={period}
          onChange={(chosen) => show({ period: chosen, day: null })}
        />
        <PeriodStepper
          testID="sources"
          period={period}
          first={first}
          last={last}
          onStep={(step) => show({ period, day: step })}
        />
        {shares && shares.length > 0 && <SourceBars shares={shares} />}
        {shares?.length === 0 && (
          <Text
            variant="caption"
            color="muted"
          >{`No income ${day === null ? 'so far this' : 'in that'} ${period}.`}</Text>
        )}
        {error !== undefined && <Problem>{explainFailure(error, 'These totals could not be read.')}</Problem>}
        <OtherCurrenciesNote first={first} last={last} />
      </Card>
    </Section>
  );
}
