import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field, TextField } from '@/components/ui/Field';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import { previewText } from '@/lib/domain/paceText';
import { CurrencyField } from './CurrencyField';
import { DeadlineField } from './DeadlineField';
import { type MissionFormOptions, useMissionForm } from './useMissionForm';

interface MissionFormProps extends MissionFormOptions {
  heading: ReactNode;
  glow?: boolean;
  children?: ReactNode;
}

export function MissionForm({ heading, glow, children, ...options }: MissionFormProps) {
  const { values, change, problems, attempted, preview, resetsPresets, save } = useMissionForm(options);
  const format = useFormat();
  const now = useNow();
  const scroller = useRef<ScrollView>(null);

  function saveOrShowProblem() {
    if (problems.name || problems.target) scroller.current?.scrollTo({ y: 0 });
    else if (problems.deadline || problems.start) scroller.current?.scrollToEnd();
    save();
  }

  const footer = (
    <>
      {preview && (
        <Text testID="mission-preview" variant="control" color="green" centered>
          {previewText(preview, (minor) => format.money(minor, values.currency))}
        </Text>
      )}
      <Button
        large
        testID="mission-save"
        label={options.edited ? 'Save mission' : 'Start mission'}
        onPress={saveOrShowProblem}
      />
    </>
  );

  return (
    <Page glow={glow} footer={footer} scrollRef={scroller}>
      {heading}
      <Card style={styles.card}>
        <TextField
          testID="mission-name"
          label="Mission name"
          placeholder="What are you earning for?"
          value={values.name}
          onChangeText={(name) => change({ name })}
          problem={attempted ? problems.name : undefined}
        />
        <TextField
          testID="mission-target"
          label={`Target in ${values.currency}`}
          placeholder="0"
          inputMode="decimal"
          value={values.targetText}
          onChangeText={(targetText) => change({ targetText })}
          problem={attempted ? problems.target : undefined}
        />
        <Field
          label="Currency"
          hint={resetsPresets ? `Your presets will be reset to round ${values.currency} amounts.` : undefined}
        >
          <CurrencyField value={values.currency} onChange={(currency) => change({ currency })} />
        </Field>
        <Field label="Deadline" problem={problems.deadline}>
          <DeadlineField value={values.deadlineAt} onChange={(deadlineAt) => change({ deadlineAt })} />
        </Field>
        <Field label="Start date" problem={problems.start}>
          <DateField
            testID="mission-start"
            label="Start date"
            mode="date"
            value={values.startOn ?? options.edited?.startAt ?? now}
            onChange={(startOn) => change({ startOn })}
          />
        </Field>
      </Card>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
});
