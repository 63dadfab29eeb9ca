import { useState } from 'react';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { SearchBox } from '@/components/ui/SearchBox';
import { searchCurrencies } from '@/lib/domain/money/currencies';

interface CurrencySheetProps {
  chosen: string;
  onChoose: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  const [query, setQuery] = useState('');
  return (
    <ChoiceSheet
      {...props}
      title="Currency"
      search={
        <SearchBox
          testID="currency-search"
          label="Search by code, name or country"
          value={query}
          onChange={setQuery}
        />
      }
      choices={searchCurrencies(query)
        .sort((a, b) => Number(b.code === props.chosen) - Number(a.code === props.chosen))
        .map(({ code, name }) => ({ value: code, label: name, hint: code, testID: `currency-${code}` }))}
    />
  );
}
