import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { TextField } from '@/components/ui/Field';
import { goBack } from '@/components/ui/navigation';
import { SaveButton } from '@/components/ui/SaveButton';
import { RouteSheet, sheetStyles } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useTracker } from '@/hooks/useTracker';
import { parseAmount } from '@/lib/domain/amount';
import { MAX_THRESHOLD_MINOR } from '@/lib/domain/limits';
import { milestoneProblems } from '@/lib/domain/milestones';
import { hasProblems } from '@/lib/domain/refusal';

export function MilestoneSheet() {
  const tracker = useTracker();
  const { currency, targetMinor } = useMission();
  const format = useFormat();
  const { run } = useAction();
  const [label, setLabel] = useState('');
  const [amountText, setAmountText] = useState('');
  const [attempted, setAttempted] = useState(false);
  const release = useDiscardGuard(label !== '' || amountText !== '');

  const amount = parseAmount(amountText, currency, format, MAX_THRESHOLD_MINOR);
  const draft = { label, thresholdMinor: amount.minor ?? 0 };
  const problems = milestoneProblems(draft, targetMinor);

  function save() {
    if (amount.problem || hasProblems(problems)) return setAttempted(true);
    run(async () => {
      await tracker.addMilestone(draft);
      release();
      goBack();
    });
  }

  return (
    <RouteSheet title="New milestone">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.body}>
        <TextField
          autoFocus
          testID="milestone-label"
          label="Label"
          placeholder="What will it cover?"
          value={label}
          onChangeText={setLabel}
          problem={attempted ? problems.label : undefined}
        />
        <TextField
          testID="milestone-amount"
          label={`Amount in ${currency}`}
          placeholder="0"
          inputMode="decimal"
          value={amountText}
          onChangeText={setAmountText}
          onSubmitEditing={save}
          problem={attempted ? (amount.problem ?? problems.amount) : undefined}
        />
      </ScrollView>
      <View style={sheetStyles.footer}>
        <SaveButton testID="milestone-save" amountMinor={amount.minor} currency={currency} onPress={save} />
      </View>
    </RouteSheet>
  );
}
