import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { searchTerms } from '@/lib/domain/entries/search';
import type { Source } from '@/lib/domain/records/records';
import { useLocale } from './useLocale';
import { useQuery } from './useQuery';
import { useRecordsVersion, useTracker } from './useTracker';

const SHORTEST_ROW = 66;
const LATER_PAGES = 60;

export function useHistory(query: string, source: Source | null) {
  const tracker = useTracker();
  const { format, signature } = useLocale();
  const version = useRecordsVersion();
  const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);
  const search = `${source} ${query}`;

  // Scrolling reads further. A change reads as far again, which keeps the scroll position.
  const [scrolled, setScrolled] = useState({ search, count: 0 });
  const count = Math.max(screenful, scrolled.search === search ? scrolled.count : 0);

  const { answer, error } = useQuery(
    'Reading History',
    version && `${version} ${signature} ${count} ${search}`,
    async () => {
      const currencies = tracker.store.getState().missions.map(({ currency }) => currency);
      const history = await tracker.history({ terms: searchTerms(query, currencies, format), source }, count);
      const further = { search, count: count + LATER_PAGES };
      // Part of the answer, so that a keystroke redraws no list until its own rows arrive.
      return { history, loadMore: () => history.hasMore && setScrolled(further) };
    },
  );

  return { page: answer, error };
}
