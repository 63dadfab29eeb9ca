import { View } from 'react-native';
import { TotalsLine } from '@/components/history/TotalsLine';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import type { ImportPlan } from '@/lib/domain/files/importPlan';
import { counted, countedEntries } from '@/lib/domain/text/text';
import { dayOf } from '@/lib/domain/time/calendar';

export function ImportSummary({ plan }: { plan: ImportPlan }) {
  const { added, leftOut, totals, firstAt, lastAt, isSettled, columns } = plan;
  const format = useFormat();
  const now = useNow();
  const missing = (['date', 'amount'] as const).filter((field) => columns[field] === null);
  const need = missing.length
    ? `Choose the column for the ${missing.join(' and the ')}.`
    : 'This file can be read in two ways. Answer below.';
  const details = [
    added.length > 0 && format.span(dayOf(firstAt), dayOf(lastAt), now),
    leftOut.length > 0 && `${counted(leftOut.length, 'row')} left out`,
  ];

  return (
    <View testID="import-summary" aria-live="polite" style={{ gap: space.xs }}>
      {isSettled && <TotalsLine label={countedEntries(added.length)} totals={totals} />}
      <Text variant="caption" color={isSettled ? 'text' : 'amber'}>
        {isSettled ? details.filter(Boolean).join(' · ') : need}
      </Text>
    </View>
  );
}
