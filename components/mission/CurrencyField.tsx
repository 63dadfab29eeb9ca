import { useState } from 'react';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { PickerButton } from '@/components/ui/Field';
import { SearchBox } from '@/components/ui/SearchBox';
import { currencyOf, searchCurrencies } from '@/lib/domain/currencies';

export function CurrencyField({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  // Null while the list is closed.
  const [query, setQuery] = useState<string | null>(null);

  return (
    <>
      <PickerButton
        testID="mission-currency"
        label="Currency"
        value={`${value} · ${currencyOf(value).name}`}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <ChoiceSheet
          title="Currency"
          search={
            <SearchBox
              testID="currency-search"
              label="Search by code or name"
              value={query}
              onChange={setQuery}
            />
          }
          choices={searchCurrencies(query)
            .sort((a, b) => Number(b.code === value) - Number(a.code === value))
            .map(({ code, name, symbol }) => ({
              value: code,
              label: name,
              hint: `${code} · ${symbol}`,
              testID: `currency-${code}`,
            }))}
          chosen={value}
          onChoose={onChange}
          onClose={() => setQuery(null)}
        />
      )}
    </>
  );
}
