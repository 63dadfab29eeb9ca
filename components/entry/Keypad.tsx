import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { useTypingFormat } from '@/hooks/useLocale';
import { feelTap } from '@/lib/device/haptics';
import { BACKSPACE, extraKeys } from '@/lib/domain/money/amountEditing';

const SPOKEN: Record<string, string> = {
  [BACKSPACE]: 'Backspace. Hold to clear',
  '.': 'Decimal point',
  ',': 'Decimal comma',
};

interface KeypadProps {
  currency: string;
  compact: boolean;
  onKey: (key: string) => void;
  onClear: () => void;
}

export function Keypad({ currency, compact, onKey, onClear }: KeypadProps) {
  const lastRow = [...extraKeys(currency, useTypingFormat()), '0', BACKSPACE];

  function press(key: string) {
    feelTap();
    onKey(key);
  }

  return (
    <View style={[styles.keypad, compact && styles.compactKeypad]}>
      {[...'123456789', ...lastRow].map((key) => (
        // Someone with a keyboard types the amount, so Tab goes straight past the keys.
        <Touchable
          steady
          key={key}
          testID={`key-${key === BACKSPACE ? 'backspace' : key}`}
          tabIndex={-1}
          aria-label={SPOKEN[key]}
          onPress={() => press(key)}
          onLongPress={key === BACKSPACE ? onClear : undefined}
          style={[styles.key, compact && styles.compactKey, lastRow.includes(key) && styles.inLastRow]}
        >
          {key === BACKSPACE ? (
            <Icon glyph={Delete} size={24} color="text" />
          ) : (
            <Text variant="money" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {key}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  compactKeypad: { gap: space.xs },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.key,
    backgroundColor: colors.raised,
  },
  compactKey: { minHeight: TOUCH_TARGET },
  inLastRow: { flexBasis: '20%' },
  digit: { fontSize: 22, flexShrink: 0, userSelect: 'none' },
});
