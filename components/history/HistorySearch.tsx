import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { SearchBox } from '@/components/ui/SearchBox';
import { sourceNamedBy } from '@/lib/domain/entries/search';
import { type Source, SOURCES } from '@/lib/domain/records/records';

const CHOICES = [
  { value: null, label: 'All sources' },
  ...SOURCES.map((source) => ({ value: source, label: source })),
];

interface HistorySearchProps {
  query: string;
  source: Source | null;
  onQuery: (query: string) => void;
  onSource: (source: Source | null) => void;
}

export function HistorySearch({ query, source, onQuery, onSource }: HistorySearchProps) {
  const [choosing, setChoosing] = useState(false);
  const named = sourceNamedBy(query);

  function filterInstead(chosen: Source) {
    onQuery('');
    onSource(chosen);
  }

  return (
    <>
      <SearchBox testID="history-search" label="Search entries" value={query} onChange={onQuery}>
        <IconButton
          testID="history-filter"
          look={source ? 'primary' : 'bare'}
          label={`Filter by source: ${source ?? 'all'}`}
          glyph={ListFilter}
          onPress={() => setChoosing(true)}
        />
      </SearchBox>
      {named && (
        <Chip
          testID="source-offer"
          label={`Show only the source ${named}`}
          onPress={() => filterInstead(named)}
        />
      )}
      {choosing && (
        <ChoiceSheet
          title="Filter by source"
          choices={CHOICES}
          chosen={source}
          onChoose={onSource}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
