import { MAX_AMOUNT_MINOR } from '@/lib/domain/records/limits';
import { remembered } from '@/lib/domain/records/remembered';
import type { Format } from '@/lib/domain/text/format';
import { plainText, toAsciiDigits } from '@/lib/domain/text/text';
import { currencyOf, minorPerUnit } from './currencies';

type Cause = 'empty' | 'malformed' | 'ambiguous' | 'decimals' | 'not-positive' | 'too-large';

type ParsedAmount =
  | { minor: number; cause?: undefined; problem?: undefined }
  | { minor?: undefined; cause: Cause; problem: string };

type Digits = { whole: string; fraction: string };

const WESTERN_GROUPS = /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([ .,])(\d{2}\1)+\d{3}$/;
const LONGEST_TEXT = 100;

const isWholeNumber = (text: string) =>
  /^\d*$/.test(text) || WESTERN_GROUPS.test(text) || INDIAN_GROUPS.test(text);

/** Lower case, with ASCII digits and marks, and one space for anything that can only group. */
const standardise = (text: string) =>
  plainText(text)
    .replace(/[\uff01-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[−–]/g, '-')
    // Tabs and line breaks separate pasted cells, which must not join into one number.
    .replace(/([^\S\t\r\n]|['’‘ʼ٬])+/g, ' ')
    .toLowerCase()
    .trim();

const namesOf = remembered((currency: string) => {
  const { symbol, spellings } = currencyOf(currency);
  return remembered((localSymbol: string) =>
    [currency, symbol, localSymbol, ...spellings].map(standardise).sort((a, b) => b.length - a.length),
  );
});

function withoutCurrency(text: string, currency: string, format: Format): string {
  if (!/[^\d .,]/.test(text)) return text;
  const names = namesOf(currency)(format.symbol(currency));
  const before = names.find((name) => text.startsWith(name)) ?? '';
  // The dot of "Rs.50" ends the abbreviation; that of "$.50" starts the cents.
  const rest = text.slice(before.length).replace(/[\p{L}\p{M}]{2}$|₨$|\..$/u.test(before) ? /^\./ : '', '');
  const after = names.flatMap((name) => [name, `${name}.`]).find((name) => rest.endsWith(name)) ?? '';
  // "500/=", "500/-" and "500,-" are how whole sums are written in East Africa, India and Europe.
  return rest
    .slice(0, rest.length - after.length)
    .replace(/(\/=|[/.,]-) ?$/, '')
    .trim();
}

export const namesCurrency = (text: string, currency: string, format: Format) =>
  withoutCurrency(standardise(text), currency, format) === '';

function splitAtDecimalMark(text: string, decimals: number, localMark: string): [string, string] | Cause {
  const [, whole = '', mark = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || (tail.length > 2 && whole.includes(mark)))
    return isWholeNumber(text) ? [text, ''] : 'malformed';
  if (!isWholeNumber(whole)) return 'malformed';
  if (tail.length > 2) {
    if (!isWholeNumber(text)) return 'decimals';
    return decimals > 0 && mark === localMark ? 'ambiguous' : [text, ''];
  }
  if (decimals > 0) return [whole, tail];
  return mark === localMark && Number(tail) === 0 ? [whole, ''] : 'decimals';
}

/** The digits on either side of the decimal mark. */
export function readDigits(typed: string, currency: string, format: Format): Digits | Cause {
  const text = standardise(typed);
  if (!text) return 'empty';
  if (text.length > LONGEST_TEXT) return /[^\d .,]/.test(text) ? 'malformed' : 'too-large';

  // A sign may stand on either side of the symbol.
  const signed = withoutCurrency(text.replace(/^[+-] ?/, ''), currency, format);
  const number = signed.replace(/^[+-] ?/, '');
  if (!/\d/.test(number)) return 'malformed';

  const parts = splitAtDecimalMark(number, currencyOf(currency).decimals, format.marks().decimalMark);
  if (typeof parts === 'string') return parts;
  if (text.startsWith('-') || signed.startsWith('-')) return 'not-positive';
  return { whole: parts[0].replace(/\D/g, ''), fraction: parts[1] };
}

export const minorOf = ({ whole, fraction }: Digits, currency: string, missingDigit = '0') =>
  Number(whole + fraction.padEnd(currencyOf(currency).decimals, missingDigit));

function readMinor(typed: string, currency: string, format: Format, maxMinor: number): number | Cause {
  const digits = readDigits(typed, currency, format);
  if (typeof digits === 'string') return digits;
  const minor = minorOf(digits, currency);
  return minor > maxMinor ? 'too-large' : minor || 'not-positive';
}

function explain(cause: Cause, typed: string, currency: string, format: Format, maxMinor: number): string {
  const hasCents = currencyOf(currency).decimals > 0;
  switch (cause) {
    case 'empty':
      return 'Enter an amount.';
    case 'not-positive':
      return 'The amount must be more than zero.';
    case 'too-large':
      return `That is too large. The most is ${format.money(maxMinor, currency)}.`;
    case 'decimals':
      return hasCents ? `Too many decimals: ${currency} has two.` : `${currency} has no decimals.`;
    case 'ambiguous': {
      const digits = toAsciiDigits(typed).replace(/\D/g, '');
      return `That is ambiguous. Type ${digits} for thousands, or use two decimals at most.`;
    }
    case 'malformed': {
      const example = format.figure(1250 * minorPerUnit(currency) + (hasCents ? 50 : 0), currency);
      return `That is not an amount in ${currency}. Use digits, as in ${example}.`;
    }
  }
}

/** Reads money as people type or paste it, straight to minor units. */
export function parseAmount(
  typed: string,
  currency: string,
  format: Format,
  maxMinor = MAX_AMOUNT_MINOR,
): ParsedAmount {
  const result = readMinor(typed, currency, format, maxMinor);
  if (typeof result === 'number') return { minor: result };
  return { cause: result, problem: explain(result, typed, currency, format, maxMinor) };
}
