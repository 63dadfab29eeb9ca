import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_SIZE, AddButton } from '@/components/history/AddButton';
import { HistoryList } from '@/components/history/HistoryList';
import { HistorySearch } from '@/components/history/HistorySearch';
import { TotalsLine } from '@/components/history/TotalsLine';
import { PageTitle, useTabInsets } from '@/components/ui/Page';
import { GUTTER, space } from '@/constants/layout';
import { useHistory } from '@/hooks/useHistory';
import type { Source } from '@/lib/domain/records';
import { countedEntries } from '@/lib/domain/text';

export default function HistoryScreen() {
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<Source | null>(null);
  const { history, loadMore } = useHistory(query, source);
  const { top, aboveBar } = useTabInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <PageTitle>History</PageTitle>
        <HistorySearch query={query} source={source} onQuery={setQuery} onSource={setSource} />
        {history?.matches && (
          <TotalsLine
            testID="match-summary"
            aria-live="polite"
            label={[countedEntries(history.matches.count), history.filter.source].filter(Boolean).join(' · ')}
            totals={history.matches.totals}
            color="text"
          />
        )}
      </View>
      {history && (
        <HistoryList
          history={history}
          onNearEnd={loadMore}
          bottomRoom={aboveBar + ADD_BUTTON_SIZE + space.md}
        />
      )}
      <AddButton bottom={aboveBar} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: space.md, padding: GUTTER, paddingBottom: space.xs },
});
