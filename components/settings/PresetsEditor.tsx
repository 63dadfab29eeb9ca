import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { goBack } from '@/components/ui/navigation';
import { Page, PageTitle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { space } from '@/constants/layout';
import { useAmountReader } from '@/hooks/useAmountReader';
import { useForm } from '@/hooks/useForm';
import { useTypingFormat } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useMission, useTracker } from '@/hooks/useTracker';
import { amountEditor, type AmountText, NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { MAX_PRESETS } from '@/lib/domain/records/limits';
import { PresetRow } from './PresetRow';

export function PresetsEditor() {
  const tracker = useTracker();
  const { currency } = useMission();
  const format = useTypingFormat();
  const editor = amountEditor(currency, format);
  const readAmount = useAmountReader(currency);
  const [stored] = useState(() => ({
    rows: tracker.store
      .getState()
      .presets.map(({ id, amountMinor }) => ({ id, text: editor.of(amountMinor) })),
  }));
  const { values, problems, change, submit } = useForm(stored);
  const { rows } = values;
  const amounts = rows.map(({ text }, index) => readAmount(text, problems[index]));

  const { answer: frequent = [] } = useQuery('Finding frequent amounts', currency, () =>
    tracker.frequentAmounts(currency),
  );
  const offered = frequent.filter((amountMinor) => !amounts.some(({ minor }) => minor === amountMinor));
  const isFull = rows.length >= MAX_PRESETS;

  const add = (text: AmountText) => change({ rows: [...rows, { id: tracker.newId(), text }] });
  const swap = (a: number, b: number) => change({ rows: rows.with(a, rows[b]!).with(b, rows[a]!) });

  function leave() {
    goBack();
    showToast('Presets saved.');
  }
  const save = () => submit(() => tracker.savePresets(amounts.map(({ minor }) => minor)), leave);

  return (
    <Page footer={<Button large testID="presets-save" label="Save presets" onPress={save} />}>
      <PageTitle back>Presets</PageTitle>
      <Text
        variant="caption"
        color="muted"
      >{`Up to ${MAX_PRESETS} one-tap amounts in ${currency}, shown in this order when you log income.`}</Text>
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <PresetRow
            key={row.id}
            position={index + 1}
            isLast={row === rows.at(-1)}
            currency={currency}
            value={row.text}
            problem={amounts[index]?.problem}
            onChange={(text) => change({ rows: rows.with(index, { ...row, text }) })}
            onMove={(step) => swap(index, index + step)}
            onRemove={() => change({ rows: rows.filter((other) => other !== row) })}
          />
        ))}
        {!isFull && (
          <Button look="secondary" label="Add preset" glyph={Plus} onPress={() => add(NO_AMOUNT)} />
        )}
      </Card>
      {offered.length > 0 && (
        <Section title="You often log" aside={isFull ? 'Remove a preset to add one' : 'Tap to add'}>
          <View style={styles.offers}>
            {offered.slice(0, MAX_PRESETS).map((amountMinor) => (
              <Chip
                key={amountMinor}
                testID="frequent-amount"
                variant="smallMoney"
                label={format.figure(amountMinor, currency)}
                disabled={isFull}
                onPress={() => add(editor.of(amountMinor))}
              />
            ))}
          </View>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
