import { Text } from '@/components/ui/Text';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { incomeSince } from '@/lib/domain/entries/periodIncome';
import { type Day, endOfDay, startOfDay } from '@/lib/domain/time/calendar';

export function OtherCurrenciesNote({ first, last }: { first: Day; last: Day }) {
  const { currency } = useMission();
  const since = startOfDay(first);
  const leftOut = useTrackerState(
    (state) => incomeSince(state, since)(since, Math.min(endOfDay(last), state.now)).leavesOutOtherCurrencies,
  );
  return (
    leftOut && (
      <Text
        variant="small"
        color="muted"
      >{`Only ${currency} is counted. Other currencies are left out.`}</Text>
    )
  );
}
