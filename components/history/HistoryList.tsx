import { useScrollToTop } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef } from 'react';
import { FlatList, Platform } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { GUTTER } from '@/constants/layout';
import type { HistoryRow } from '@/lib/domain/entries/history';
import { isFiltering } from '@/lib/domain/entries/search';
import type { History } from '@/lib/tracker/queries';
import { EntryRow } from './EntryRow';
import { DayHeading } from './TotalsLine';

interface HistoryListProps {
  history: History;
  onNearEnd: () => void;
  bottomRoom: number;
}

export function HistoryList({ history, onNearEnd, bottomRoom }: HistoryListProps) {
  const list = useRef<FlatList<HistoryRow>>(null);
  useScrollToTop(list);
  const search = JSON.stringify(history.filter);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  if (history.rows.length === 0) {
    return isFiltering(history.filter) ? (
      <EmptyState
        glyph={Search}
        title="No entries match"
        hint="Try a word from a note, a source or a whole amount."
      />
    ) : (
      <EmptyState
        glyph={ReceiptText}
        title="No entries yet"
        hint="Tap + to log income, and it will be listed here by day."
      />
    );
  }

  return (
    <FlatList
      ref={list}
      testID="history-list"
      data={history.rows}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <DayHeading day={item.day} totals={item.totals} />
        ) : (
          <EntryRow row={item} terms={history.filter.terms} />
        )
      }
      initialNumToRender={11}
      windowSize={5}
      // Not onEndReached, which would fetch and draw a second page after every keystroke.
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (contentOffset.y > Math.max(0, contentSize.height - 3 * layoutMeasurement.height)) onNearEnd();
      }}
      // In a browser any scroll counts as a drag, and would take focus from the search box mid-word.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomRoom }}
    />
  );
}
