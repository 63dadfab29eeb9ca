import { parseAmount } from '@/lib/domain/money/amount';
import type { AmountText } from '@/lib/domain/money/amountEditing';
import { useTypingFormat } from './useLocale';

/** Reads money fields for a form. */
export function useAmountReader(currency: string, maxMinor?: number) {
  const format = useTypingFormat();
  return (text: AmountText, refused: string | undefined) => {
    const { minor = NaN, problem } = parseAmount(text.typed, currency, format, maxMinor);
    // A command refuses the NaN of an unreadable text, and only the parser knows what was wrong with it.
    return { minor, unreadable: problem, problem: refused && (problem ?? refused) };
  };
}
