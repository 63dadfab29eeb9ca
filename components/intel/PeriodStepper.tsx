import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useNow, useTrackerState } from '@/hooks/useTracker';
import { allLedgers, firstEntryIn } from '@/lib/domain/missions/books';
import { type Day, dayOf, type Period, periodAround, startOfDay } from '@/lib/domain/time/calendar';

interface PeriodStepperProps {
  testID: string;
  period: Period;
  first: Day;
  last: Day;
  /** Gives a day of the period to show, or null for the present one. */
  onStep: (day: Day | null) => void;
}

/** A period's dates, between arrows that reach from the first entry to the present. */
export function PeriodStepper({ testID, period, first, last, onStep }: PeriodStepperProps) {
  const { format, firstWeekday } = useLocale();
  const now = useNow();
  const hasEarlier = useTrackerState((state) => firstEntryIn(allLedgers(state)) < startOfDay(first));
  const present = periodAround(now, period, firstWeekday).first;

  return (
    <View style={styles.stepper}>
      <IconButton
        steady
        testID={`${testID}-earlier`}
        label={`Earlier ${period}`}
        glyph={ChevronLeft}
        disabled={!hasEarlier}
        onPress={() => onStep(first - 1)}
      />
      <Text variant="control" centered>
        {format.span(first, period === 'year' ? Math.min(last, dayOf(now)) : last, now)}
      </Text>
      <IconButton
        steady
        testID={`${testID}-later`}
        label={`Later ${period}`}
        glyph={ChevronRight}
        disabled={first >= present}
        onPress={() => onStep(last + 1 < present ? last + 1 : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', margin: -space.sm },
});
