import { openEntry } from '@/components/ui/navigation';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useNow, useTrackerState } from '@/hooks/useTracker';
import { CardLink } from './CardLink';

/** The quickest way to correct a slip. */
export function LastEntry() {
  const entry = useTrackerState((state) => state.lastEntry);
  const mission = useMission();
  const format = useFormat();
  const now = useNow();
  if (entry?.missionId !== mission.id) return null;

  return (
    <CardLink
      testID="last-entry"
      label={`Last entry: ${format.moment(entry.occurredAt, now)}`}
      amount={format.money(entry.amountMinor, mission.currency)}
      onPress={() => openEntry(entry.id)}
    />
  );
}
