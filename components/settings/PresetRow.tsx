import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AmountInput, type AmountInputProps } from '@/components/ui/AmountField';
import { IconButton } from '@/components/ui/Button';
import { fieldStyles, Problem } from '@/components/ui/Field';
import { widthInEms } from '@/components/ui/figureWidth';
import { COLUMN_WIDTH, GUTTER, space, TOUCH_TARGET } from '@/constants/layout';
import { typeScale } from '@/constants/type';

interface PresetRowProps extends Pick<AmountInputProps, 'currency' | 'value' | 'onChange'> {
  position: number;
  problem: string | undefined;
  isLast: boolean;
  onMove: (step: -1 | 1) => void;
  onRemove: () => void;
}

export function PresetRow({ position, problem, isLast, onMove, onRemove, ...input }: PresetRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + 2 * space.md) - 3 * TOUCH_TARGET;
  // A long amount shrinks, so that its buttons stay beside it.
  const fontSize = Math.min(typeScale.body.fontSize * fontScale, room / widthInEms(input.value.shown));

  return (
    <View style={styles.preset}>
      <View style={styles.controls}>
        <AmountInput
          {...input}
          aria-label={`Preset ${position}`}
          autoFocus={input.value.typed === ''}
          allowFontScaling={false}
          style={[fieldStyles.box, styles.input, { fontSize: Math.max(11, fontSize) }]}
        />
        <IconButton
          look="bare"
          label={`Move preset ${position} up`}
          glyph={ArrowUp}
          disabled={position === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          look="bare"
          label={`Move preset ${position} down`}
          glyph={ArrowDown}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton look="bare" label={`Remove preset ${position}`} glyph={Trash} onPress={onRemove} />
      </View>
      <Problem>{problem}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({
  preset: { gap: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0 },
});
