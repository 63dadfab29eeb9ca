import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AmountInput, type AmountInputProps } from '@/components/ui/AmountField';
import { widthInEms } from '@/components/ui/figureWidth';
import { Text } from '@/components/ui/Text';
import { COLUMN_WIDTH, GUTTER } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { useTypingFormat } from '@/hooks/useLocale';
import { isolated } from '@/lib/domain/text/text';

const SYMBOL_WIDTH = 44;

/** The sheet's amount, for which its keypad stands in for the system keyboard. */
export function LargeAmount({ compact, ...input }: AmountInputProps & { compact: boolean }) {
  const format = useTypingFormat();
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (GUTTER + SYMBOL_WIDTH);
  const fontSize = Math.max(
    16,
    Math.min(compact ? 38 : 62, Math.floor(room / widthInEms(input.value.shown))),
  );

  return (
    <View style={styles.row}>
      <Text variant="strong" color="muted" allowFontScaling={false} style={styles.symbol}>
        {isolated(format.symbol(input.currency))}
      </Text>
      <AmountInput
        {...input}
        testID="entry-amount"
        aria-label={`Amount in ${input.currency}`}
        autoFocus
        allowFontScaling={false}
        showSoftInputOnFocus={false}
        inputMode={Platform.OS === 'web' ? 'none' : undefined}
        submitBehavior="submit"
        style={[styles.input, { fontSize, minHeight: compact ? 46 : 76 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SYMBOL_WIDTH },
  symbol: { minWidth: SYMBOL_WIDTH, flexShrink: 0 },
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
