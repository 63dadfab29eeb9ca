import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/history/AddButton';
import { HistoryList } from '@/components/history/HistoryList';
import { HistorySearch } from '@/components/history/HistorySearch';
import { MatchSummary } from '@/components/history/MatchSummary';
import { Problem } from '@/components/ui/Field';
import { PageTitle, useTabInsets } from '@/components/ui/Page';
import { rowStyles } from '@/components/ui/Row';
import { GUTTER, space } from '@/constants/layout';
import { useHistory } from '@/hooks/useHistory';
import { isFiltering } from '@/lib/domain/entries/search';
import type { Source } from '@/lib/domain/records/records';
import { explainFailure } from '@/lib/tracker/failures';

export default function HistoryScreen() {
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<Source | null>(null);
  const { page, error } = useHistory(query, source);
  const { top, aboveBar } = useTabInsets();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <View style={rowStyles.line}>
          <PageTitle>History</PageTitle>
          <AddButton />
        </View>
        <HistorySearch query={query} source={source} onQuery={setQuery} onSource={setSource} />
        {page && isFiltering(page.history.filter) && <MatchSummary history={page.history} />}
        {error !== undefined && (
          <Problem>{explainFailure(error, 'History could not be read. Open it again to retry.')}</Problem>
        )}
      </View>
      {page && <HistoryList history={page.history} onNearEnd={page.loadMore} bottomRoom={aboveBar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: space.md, padding: GUTTER, paddingBottom: space.xs },
});
