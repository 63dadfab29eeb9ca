import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { fieldStyles, Input, Problem } from '@/components/ui/Field';
import { goBack } from '@/components/ui/navigation';
import { Page, PageTitle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useTracker } from '@/hooks/useTracker';
import { parseAmount } from '@/lib/domain/amount';
import { MAX_PRESETS } from '@/lib/domain/limits';

export function PresetsEditor() {
  const tracker = useTracker();
  const { currency } = useMission();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { run } = useAction();
  const [stored] = useState(() =>
    tracker.store
      .getState()
      .presets.map(({ id, amountMinor }) => ({ id, text: format.editable(amountMinor, currency) })),
  );
  const [rows, setRows] = useState(stored);
  const [attempted, setAttempted] = useState(false);
  const release = useDiscardGuard(rows !== stored);

  const parsed = rows.map(({ text }) => parseAmount(text, currency, format));
  const amounts = parsed.map(({ minor }) => minor ?? 0);
  const problems = parsed.map(
    ({ minor, problem }, index) =>
      problem ?? (amounts.indexOf(minor) < index ? 'You already have this preset.' : undefined),
  );

  const swapWithNext = (index: number) =>
    setRows([...rows.slice(0, index), ...rows.slice(index, index + 2).reverse(), ...rows.slice(index + 2)]);

  function save() {
    if (problems.some(Boolean)) return setAttempted(true);
    run(async () => {
      await tracker.savePresets(amounts);
      release();
      goBack();
    });
  }

  return (
    <Page footer={<Button large testID="presets-save" label="Save presets" onPress={save} />}>
      <PageTitle back>Presets</PageTitle>
      <Text
        variant="caption"
        color="muted"
      >{`Up to ${MAX_PRESETS} one-tap amounts in ${currency}, shown in this order when you log income.`}</Text>
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.id} style={styles.preset}>
            <View style={styles.controls}>
              <Input
                aria-label={`Preset ${index + 1}`}
                inputMode="decimal"
                placeholder="0"
                autoFocus={row.text === ''}
                value={row.text}
                onChangeText={(text) =>
                  setRows(rows.map((other) => (other === row ? { ...row, text } : other)))
                }
                style={[fieldStyles.box, styles.input, row.text.length * fontScale > 9 && styles.ownLine]}
              />
              <IconButton
                look="bare"
                label={`Move preset ${index + 1} up`}
                glyph={ArrowUp}
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <IconButton
                look="bare"
                label={`Move preset ${index + 1} down`}
                glyph={ArrowDown}
                disabled={row === rows.at(-1)}
                onPress={() => swapWithNext(index)}
              />
              <IconButton
                look="bare"
                label={`Remove preset ${index + 1}`}
                glyph={Trash}
                onPress={() => setRows(rows.filter((other) => other !== row))}
              />
            </View>
            <Problem>{attempted ? problems[index] : undefined}</Problem>
          </View>
        ))}
        {rows.length < MAX_PRESETS && (
          <Button
            look="secondary"
            label="Add preset"
            glyph={Plus}
            onPress={() => setRows([...rows, { id: tracker.newId(), text: '' }])}
          />
        )}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  preset: { gap: space.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  input: { flex: 1, minWidth: 0 },
  ownLine: { minWidth: '100%' },
});
