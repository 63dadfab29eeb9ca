import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Source } from '@/lib/domain/records';
import { searchTerms } from '@/lib/domain/search';
import type { History } from '@/lib/tracker/queries';
import { useLocale } from './useLocale';
import { useQuery } from './useQuery';
import { useTracker, useTrackerState } from './useTracker';

const SHORTEST_ROW = 66;
const LATER_PAGES = 60;

export function useHistory(query: string, source: Source | null) {
  const tracker = useTracker();
  const { format, signature } = useLocale();
  const focused = useIsFocused();
  const revision = useTrackerState((state) => (focused ? state.revision : null));

  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);
  const search = `${source} ${query}`;
  const [depth, setDepth] = useState({ search, count: screenful });
  if (depth.search !== search || depth.count < screenful) setDepth({ search, count: screenful });

  // Scrolling adds a page to what is loaded. A change reloads to the same depth, which keeps the scroll position.
  const version = `${revision} ${signature} ${search}`;
  const loaded = useRef<{ version: string; history: History }>(null);
  const history = useQuery(revision === null ? null : `${depth.count} ${version}`, async () => {
    const earlier = loaded.current?.version === version ? loaded.current.history : null;
    const missing = depth.count - (earlier?.entries.length ?? 0);
    if (earlier && (missing <= 0 || !earlier.hasMore)) return earlier;

    const currencies = tracker.store.getState().missions.map(({ currency }) => currency);
    const next = earlier
      ? await tracker.moreHistory(earlier, missing)
      : await tracker.history({ terms: searchTerms(query, currencies, format), source }, depth.count);
    loaded.current = { version, history: next };
    return next;
  });

  function loadMore() {
    if (!history?.hasMore || history.entries.length < depth.count) return;
    setDepth({ search, count: history.entries.length + LATER_PAGES });
  }

  return { history, loadMore };
}
