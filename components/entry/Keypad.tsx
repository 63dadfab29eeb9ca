import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { feelTap } from '@/lib/device/haptics';
import { currencyOf } from '@/lib/domain/currencies';
import { BACKSPACE } from '@/lib/domain/keypad';

const SPOKEN: Record<string, string> = {
  [BACKSPACE]: 'Delete last digit',
  '.': 'Decimal point',
  ',': 'Decimal comma',
};

interface KeypadProps {
  currency: string;
  compact: boolean;
  onKey: (key: string) => void;
}

export function Keypad({ currency, compact, onKey }: KeypadProps) {
  const format = useFormat();
  const extraKey = currencyOf(currency).decimals ? format.decimalMark() : '000';

  function press(key: string) {
    feelTap();
    onKey(key);
  }

  return (
    <View style={[styles.keypad, compact && styles.compactKeypad]}>
      {[...'123456789', extraKey, '0', BACKSPACE].map((key) => (
        // Someone with a keyboard types the amount, so Tab goes straight past the keys.
        <Touchable
          key={key}
          testID={`key-${key}`}
          tabIndex={-1}
          aria-label={SPOKEN[key]}
          onPress={() => press(key)}
          style={[styles.key, compact && styles.compactKey]}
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
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.key,
    backgroundColor: colors.raised,
  },
  compactKey: { minHeight: TOUCH_TARGET },
  digit: { fontSize: 22, flexShrink: 0, userSelect: 'none' },
});
