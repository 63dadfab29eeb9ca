import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useMission, useTrackerState } from '@/hooks/useTracker';
import { ChipStrip } from './ChipStrip';

interface PresetChipsProps {
  currency: string;
  chosenMinor: number | undefined;
  compact: boolean;
  onChoose: (text: string) => void;
}

export function PresetChips({ currency, chosenMinor, compact, onChoose }: PresetChipsProps) {
  const presets = useTrackerState((state) => state.presets);
  const mission = useMission();
  const format = useFormat();
  // Presets are in the current currency, which an earlier mission's entry may not share.
  if (presets.length === 0 || mission.currency !== currency) return null;

  const chips = presets.map(({ id, amountMinor }) => (
    <Chip
      key={id}
      testID={`preset-${amountMinor}`}
      variant="smallMoney"
      label={format.figure(amountMinor, currency)}
      selected={amountMinor === chosenMinor}
      onPress={() => onChoose(format.editable(amountMinor, currency))}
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
