import { ScrollView, View } from 'react-native';
import { AmountField } from '@/components/ui/AmountField';
import { TextField } from '@/components/ui/Field';
import { goBack } from '@/components/ui/navigation';
import { SaveButton } from '@/components/ui/SaveButton';
import { ScreenSheet, sheetStyles } from '@/components/ui/Sheet';
import { useAmountReader } from '@/hooks/useAmountReader';
import { useForm } from '@/hooks/useForm';
import { useMission, useTracker } from '@/hooks/useTracker';
import { NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { MAX_THRESHOLD_MINOR } from '@/lib/domain/records/limits';

export function MilestoneSheet() {
  const tracker = useTracker();
  const { currency } = useMission();
  const readAmount = useAmountReader(currency, MAX_THRESHOLD_MINOR);
  const { values, problems, change, submit } = useForm({ label: '', amount: NO_AMOUNT });
  const amount = readAmount(values.amount, problems.amount);
  const save = () =>
    submit(() => tracker.addMilestone({ label: values.label, thresholdMinor: amount.minor }), goBack);

  return (
    <ScreenSheet title="New milestone">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.body}>
        <TextField
          autoFocus
          testID="milestone-label"
          label="Label"
          placeholder="What will it cover?"
          value={values.label}
          onChangeText={(label) => change({ label })}
          problem={problems.label}
        />
        <AmountField
          testID="milestone-amount"
          label={`Amount in ${currency}`}
          currency={currency}
          value={values.amount}
          onChange={(text) => change({ amount: text })}
          onSubmitEditing={save}
          problem={amount.problem}
        />
      </ScrollView>
      <View style={sheetStyles.footer}>
        <SaveButton testID="milestone-save" amountMinor={amount.minor} currency={currency} onPress={save} />
      </View>
    </ScreenSheet>
  );
}
