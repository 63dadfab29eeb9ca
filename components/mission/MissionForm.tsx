import Forward from 'lucide-react-native/icons/forward';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field, PickerButton, TextField } from '@/components/ui/Field';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import { totalUpTo } from '@/lib/domain/entries/ledger';
import { currencyOf } from '@/lib/domain/money/currencies';
import { previewText } from '@/lib/domain/pace/paceText';
import type { Money } from '@/lib/domain/text/format';
import { countedEntries } from '@/lib/domain/text/text';
import { CurrencySheet } from './CurrencySheet';
import { DeadlineField } from './DeadlineField';
import { type MissionFormOptions, useMissionForm } from './useMissionForm';

interface MissionFormProps extends MissionFormOptions {
  heading: ReactNode;
  glow?: boolean;
  /** Stands beneath the main button. */
  children?: ReactNode;
}

export function MissionForm({ heading, glow, children, ...options }: MissionFormProps) {
  const { values, change, foreseen, problems, preview, carried, resetsPresets, save } =
    useMissionForm(options);
  const { currency } = values;
  const format = useFormat();
  const money: Money = (minor) => format.money(minor, currency);
  const now = useNow();
  const scroller = useRef<ScrollView>(null);
  const [choosingCurrency, setChoosingCurrency] = useState(false);

  function saveOrShowProblem() {
    if (foreseen.name || foreseen.target) scroller.current?.scrollTo({ y: 0 });
    else if (foreseen.deadline || foreseen.start) scroller.current?.scrollToEnd();
    save();
  }

  function openCurrencies() {
    Keyboard.dismiss();
    setChoosingCurrency(true);
  }

  const carryLabel = `Take over ${countedEntries(carried.instants.length)}`;
  const footer = (
    <>
      {preview && (
        <Text testID="mission-preview" variant="control" color="green" centered>
          {previewText(preview, money)}
        </Text>
      )}
      <Button
        large
        testID="mission-save"
        label={options.edited ? 'Save mission' : 'Start mission'}
        onPress={saveOrShowProblem}
      />
      {children}
    </>
  );

  return (
    <>
      <View aria-hidden={choosingCurrency} style={styles.page}>
        <Page glow={glow} footer={footer} scrollRef={scroller}>
          {heading}
          {carried.instants.length > 0 && (
            <Card flush>
              <Row
                glyph={Forward}
                label={carryLabel}
                amount={money(totalUpTo(carried, Infinity))}
                hint="Upcoming, or past the old deadline"
              >
                <Toggle
                  testID="carry-entries"
                  label={carryLabel}
                  on={values.carriesEntries}
                  onChange={(carriesEntries) => change({ carriesEntries })}
                />
              </Row>
            </Card>
          )}
          <Card style={styles.card}>
            <TextField
              testID="mission-name"
              label="Mission name"
              placeholder="What are you earning for?"
              value={values.name}
              onChangeText={(name) => change({ name })}
              problem={problems.name}
            />
            <AmountField
              testID="mission-target"
              label={`Target in ${currency}`}
              currency={currency}
              value={values.target}
              onChange={(target) => change({ target })}
              problem={problems.target}
            />
            <Field
              label="Currency"
              hint={resetsPresets ? `Your presets will be reset to round ${currency} amounts.` : undefined}
            >
              <PickerButton
                testID="mission-currency"
                label="Currency"
                value={`${currency} · ${currencyOf(currency).name}`}
                onPress={openCurrencies}
              />
            </Field>
            <Field label="Deadline" problem={problems.deadline}>
              <DeadlineField
                value={values.deadline}
                start={values.start ?? options.edited?.startAt}
                onChange={(deadline) => change({ deadline })}
              />
            </Field>
            <Field label="Start date" problem={problems.start}>
              <DateField
                testID="mission-start"
                label="Start date"
                mode="date"
                value={values.start ?? options.edited?.startAt ?? now}
                onChange={(start) => change({ start })}
              />
            </Field>
          </Card>
        </Page>
      </View>
      {choosingCurrency && (
        <CurrencySheet
          chosen={currency}
          onChoose={(code) => change({ currency: code })}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  card: { padding: space.lg, gap: space.md },
});
