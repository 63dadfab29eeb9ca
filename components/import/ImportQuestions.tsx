import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Field, PickerButton } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import type { SegmentsProps } from '@/components/ui/Segments';
import { Toggle } from '@/components/ui/Toggle';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { twoWayMark } from '@/lib/domain/files/csvConventions';
import type { ImportChoices } from '@/lib/domain/files/csvRows';
import type { CsvTable } from '@/lib/domain/files/csvTable';
import type { ImportPlan } from '@/lib/domain/files/importPlan';
import { counted, isolated, quoted } from '@/lib/domain/text/text';

const FIELDS = { date: 'Date', amount: 'Amount', note: 'Note' } as const;
const DATE_ORDERS = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
] as const;

interface ImportQuestionsProps {
  table: CsvTable;
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose: (chosen: ImportChoices) => void;
}

function Question<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <Field label={label}>
      <View style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          />
        ))}
      </View>
    </Field>
  );
}

function ColumnChoices({ table, plan, onChoose }: ImportQuestionsProps) {
  const [choosing, setChoosing] = useState<keyof typeof FIELDS>();
  const columns = [
    ...table.headings.map((heading, index) => ({
      value: index,
      label: isolated(heading) || `Column ${index + 1}`,
      hint: quoted(table.rows[0]?.cells[index] ?? ''),
    })),
    { value: null, label: 'None' },
  ];

  return (
    <View style={styles.row}>
      {(['date', 'amount', 'note'] as const).map((field) => (
        <View key={field} style={styles.cell}>
          <Field label={FIELDS[field]}>
            <PickerButton
              testID={`import-${field}`}
              label={`${FIELDS[field]} column`}
              value={columns.at(plan.columns[field] ?? -1)!.label}
              onPress={() => setChoosing(field)}
            />
          </Field>
        </View>
      ))}
      {choosing && (
        <ChoiceSheet
          title={`${FIELDS[choosing]} column`}
          choices={columns}
          chosen={plan.columns[choosing]}
          onChoose={(column) => onChoose({ [choosing]: column })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </View>
  );
}

export function ImportQuestions(props: ImportQuestionsProps) {
  const { plan, choices, onChoose } = props;
  const { doubtfulDate, doubtfulAmount, early } = plan;
  const format = useFormat();
  const moveStart = `Start the mission on ${format.date(early.firstAt)}`;

  return (
    <>
      <ColumnChoices {...props} />
      {doubtfulDate !== undefined && (
        <Question
          label={`How should ${quoted(doubtfulDate)} be read?`}
          options={DATE_ORDERS}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChoose({ dateOrder })}
        />
      )}
      {doubtfulAmount !== undefined && (
        <Question
          label={`What does the mark in ${quoted(doubtfulAmount)} separate?`}
          options={(['.', ','] as const).map((value) => ({
            value,
            label: value === twoWayMark(doubtfulAmount) ? 'Decimals' : 'Thousands',
          }))}
          value={choices.decimalMark}
          onChange={(decimalMark) => onChoose({ decimalMark })}
        />
      )}
      {early.count > 0 && (
        <Card flush>
          <Row
            glyph={CalendarDays}
            label={moveStart}
            hint={`Takes in ${counted(early.count, 'row')} from before its start`}
          >
            <Toggle
              testID="import-move-start"
              label={moveStart}
              on={choices.movesStartBack === true}
              onChange={(movesStartBack) => onChoose({ movesStartBack })}
            />
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
