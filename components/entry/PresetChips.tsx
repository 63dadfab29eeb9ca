import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { space } from '@/constants/layout';
import { useTypingFormat } from '@/hooks/useLocale';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { amountEditor, type AmountText } from '@/lib/domain/money/amountEditing';

interface PresetChipsProps {
  currency: string;
  chosenMinor: number;
  compact: boolean;
  onChoose: (amount: AmountText) => void;
}

export function PresetChips({ currency, chosenMinor, compact, onChoose }: PresetChipsProps) {
  const presets = useTrackerState((state) => state.presets);
  const mission = useMission();
  const format = useTypingFormat();
  // Presets are in the current currency, which an earlier mission's entry may not share.
  if (presets.length === 0 || mission.currency !== currency) return null;

  const chips = presets.map(({ id, amountMinor }) => (
    <Chip
      steady
      key={id}
      testID={`preset-${amountMinor}`}
      variant="smallMoney"
      label={format.figure(amountMinor, currency)}
      selected={amountMinor === chosenMinor}
      onPress={() => onChoose({ ...amountEditor(currency, format).of(amountMinor), suggested: true })}
      style={[styles.chip, !compact && styles.third]}
    />
  ));
  return compact ? <ChipStrip>{chips}</ChipStrip> : <View style={styles.grid}>{chips}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1 },
  third: { minWidth: '31%' },
});
