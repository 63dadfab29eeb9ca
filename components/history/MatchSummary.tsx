import { dequal } from 'dequal/lite';
import { useQuery } from '@/hooks/useQuery';
import { useNow, useRecordsVersion, useTracker, useTrackerState } from '@/hooks/useTracker';
import { totalsOf } from '@/lib/domain/entries/history';
import { countedEntries } from '@/lib/domain/text/text';
import type { History } from '@/lib/tracker/queries';
import { TotalsLine } from './TotalsLine';

/** The count and total of every match. Where that takes a second read, the rows do not wait for it. */
export function MatchSummary({ history: { filter, entries, hasMore } }: { history: History }) {
  const tracker = useTracker();
  const missions = useTrackerState((state) => state.missions);
  const now = useNow();
  const version = useRecordsVersion();
  const { answer } = useQuery(
    'Totalling a search',
    hasMore && version ? version + JSON.stringify(filter) : null,
    () => tracker.matches(filter),
  );
  const answered = dequal(answer?.filter, filter) ? answer : undefined;
  const matches = hasMore ? answered : { count: entries.length, totals: totalsOf(entries, missions, now) };

  return (
    <TotalsLine
      testID="match-summary"
      aria-live="polite"
      label={[matches ? countedEntries(matches.count) : 'Counting', filter.source]
        .filter(Boolean)
        .join(' · ')}
      totals={matches?.totals}
    />
  );
}
