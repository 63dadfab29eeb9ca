import { Platform, StyleSheet, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { Input } from '@/components/ui/Field';
import { sizeToFit } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { COLUMN_WIDTH, GUTTER } from '@/constants/layout';
import { typeScale } from '@/constants/type';

const CODE_WIDTH = 40;

interface AmountInputProps extends TextInputProps {
  value: string;
  currency: string;
  compact: boolean;
}

/** A real text input, so paste and hardware keys work, with the keypad in place of the system keyboard. */
export function AmountInput({ currency, compact, ...input }: AmountInputProps) {
  const { width } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (GUTTER + CODE_WIDTH);
  const fontSize = Math.max(16, sizeToFit(input.value, compact ? 46 : 62, room));

  return (
    <View style={styles.row}>
      <Text variant="control" color="muted" allowFontScaling={false} style={styles.code}>
        {currency}
      </Text>
      <Input
        {...input}
        testID="entry-amount"
        aria-label={`Amount in ${currency}`}
        placeholder="0"
        autoFocus
        autoCorrect={false}
        allowFontScaling={false}
        showSoftInputOnFocus={false}
        inputMode={Platform.OS === 'web' ? 'none' : undefined}
        submitBehavior="submit"
        style={[styles.input, { fontSize, minHeight: compact ? 58 : 80 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: CODE_WIDTH },
  code: { minWidth: CODE_WIDTH, flexShrink: 0 },
  input: {
    ...typeScale.money,
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
