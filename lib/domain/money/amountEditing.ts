import type { Format } from '@/lib/domain/text/format';
import { commonLength, toAsciiDigits } from '@/lib/domain/text/text';
import { readDigits } from './amount';
import { currencyOf, toDecimalText } from './currencies';

export const BACKSPACE = '\b';
const LONGEST_GROUPED = 30;

/** What a money field holds. */
export interface AmountText {
  /** Without the group marks that the app adds, so that it reads just as it would if it were pasted. */
  typed: string;
  shown: string;
  /** Where the last edit left the caret, in `shown`. */
  caret: number;
  /** The app put this amount here, and the next digit starts a new one. */
  suggested?: boolean;
}

/** A range of the shown text. */
export interface TextRange {
  start: number;
  end: number;
}

export const NO_AMOUNT: AmountText = { typed: '', shown: '', caret: 0 };

const digitCount = (text: string) => toAsciiDigits(text).replace(/\D/g, '').length;

/** A text input reports only its new text. This finds the range that was replaced, and with what. */
function editBetween(old: string, text: string, selection: TextRange): [TextRange, string] {
  let [head, tail] = [selection.start, old.length - selection.end];
  const selectionExplainsIt =
    tail >= 0 &&
    head + tail <= text.length &&
    text.startsWith(old.slice(0, head)) &&
    text.endsWith(old.slice(selection.end));
  if (!selectionExplainsIt) {
    // Of several equal digits, the one before the caret is the one that was deleted.
    const backspaced = head > 0 && text === old.slice(0, head - 1) + old.slice(head);
    head = backspaced ? head - 1 : commonLength(old.split(''), text.split(''));
    tail = commonLength(old.slice(head).split('').reverse(), text.slice(head).split('').reverse());
  }
  return [{ start: head, end: old.length - tail }, text.slice(head, text.length - tail)];
}

/** The rules for editing any money field. */
export function amountEditor(currency: string, format: Format) {
  const { decimalMark, groupMark, groupsInPairs } = format.marks();
  const plainShape = currencyOf(currency).decimals ? new RegExp(`^\\d*([${decimalMark}]\\d*)?$`) : /^\d*$/;
  const groupEnds = groupsInPairs ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const isPlain = (text: string) => text.length <= LONGEST_GROUPED && plainShape.test(text);

  /** Just digits and the decimal mark. Text that is not a number stays as it is. */
  function plainForm(text: string): string {
    const digits = isPlain(text) ? 'plain' : readDigits(text, currency, format);
    if (typeof digits === 'string') return text;
    return digits.fraction ? digits.whole + decimalMark + digits.fraction : digits.whole;
  }

  /** `after` counts the typed characters that follow the caret. */
  function display(typed: string, after = 0): AmountText {
    if (!isPlain(typed)) return { typed, shown: typed, caret: typed.length - after };
    // Leading zeros stay during an edit at the front: 1,000 is on its way to 2,000.
    const number = after ? typed : typed.replace(/^0+(?=\d)/, '').replace(/^(?=[.,])/, '0');
    const shown = number.replace(/^[1-9]\d*/, (whole) => whole.replace(groupEnds, groupMark));
    let caret = shown.length;
    for (let passed = 0; passed < after && caret > 0;) if (shown[--caret] !== groupMark) passed++;
    return { typed, shown, caret };
  }

  /** The text on either side of a range, with no group mark left that could come to be read as a decimal mark. */
  function around({ typed, shown }: AmountText, { start, end }: TextRange): [string, string] {
    const [before, after] = [shown.slice(0, start), shown.slice(end)];
    if (isPlain(typed)) return [before.replaceAll(groupMark, ''), after.replaceAll(groupMark, '')];
    const plain = plainForm(typed);
    if (!isPlain(plain) || digitCount(shown.slice(Math.min(start, end - 1))) === 0) return [before, after];
    const from = (rest: string) =>
      Math.max(
        0,
        plain.length - digitCount(rest) - Number(plain.includes(decimalMark) && /[.,]\d/.test(rest)),
      );
    return [plain.slice(0, from(shown.slice(start))), plain.slice(from(after))];
  }

  /** Applies a key, BACKSPACE or pasted text at the selection. Nothing is dropped: the parser questions it. */
  function edit(amount: AmountText, selection: TextRange, input: string): AmountText {
    if (input === BACKSPACE || input === '') {
      const [before, after] = around(amount, selection);
      const kept = input && selection.start === selection.end ? before.replace(/.$/su, '') : before;
      return display(kept + after, after.length);
    }
    const atEnd = selection.start >= amount.shown.length;
    if (atEnd && amount.suggested && digitCount(input) > 0)
      return edit(NO_AMOUNT, { start: 0, end: 0 }, input);
    if (atEnd && input.length === 1) return display(amount.typed + toAsciiDigits(input));
    const [before, after] = around(amount, selection);
    const typed = before + toAsciiDigits(input) + after;
    return display(input.length > 1 ? plainForm(typed) : typed, after.length);
  }

  return {
    edit,

    of: (minor: number) =>
      display(toDecimalText(minor, currency).replace(/\.00$/, '').replace('.', decimalMark)),

    /** Applies what a keyboard or a paste did to the shown text. */
    retype(amount: AmountText, text: string, selection: TextRange, deletesForward = false): AmountText {
      const [range, input] = editBetween(amount.shown, text, selection);
      // A paste with marks of its own is read together with the marks around it.
      if (input.length > 1 && /\D/.test(input) && isPlain(plainForm(text))) return display(plainForm(text));
      const isBackspace =
        !input && !deletesForward && selection.start === selection.end && range.end - range.start === 1;
      return isBackspace
        ? edit(amount, { start: range.end, end: range.end }, BACKSPACE)
        : edit(amount, range, input);
    },
  };
}

/** The keys that stand before 0 on the keypad. */
export function extraKeys(currency: string, format: Format): string[] {
  const { decimals, centsOutOfUse } = currencyOf(currency);
  if (decimals === 0) return ['000'];
  return [format.marks().decimalMark, ...(centsOutOfUse ? ['000'] : [])];
}
