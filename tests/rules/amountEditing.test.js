import * as fc from 'fast-check';
import { parseAmount } from '@/lib/domain/money/amount';
import { amountEditor, BACKSPACE, extraKeys, NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { CURRENCY_CODES, minorPerUnit } from '@/lib/domain/money/currencies';
import { createFormat } from '@/lib/domain/text/format';
import { english } from '../support/world';

/** A money field, worked by the keypad (`press`) or by a keyboard, which reports only the new text. */
function openField(locale, currency, initial = () => NO_AMOUNT) {
  const format = createFormat(locale);
  const editor = amountEditor(currency, format);
  let amount, selection;
  const show = (next) => {
    amount = next;
    return field.select(next.caret);
  };
  const replace = (start, input) =>
    show(
      editor.retype(
        amount,
        amount.shown.slice(0, start) + input + amount.shown.slice(selection.end),
        selection,
      ),
    );
  const read = (text) => parseAmount(text, currency, format);
  const field = {
    read,
    format,
    shown: () => amount.shown,
    minor: () => read(amount.typed).minor,
    select(start, end = start) {
      selection = { start, end };
      return field;
    },
    press: (...keys) => keys.reduce((_, key) => show(editor.edit(amount, selection, key)), field),
    paste: (text) => replace(selection.start, text),
    type: (text) => [...text].reduce((_, key) => field.paste(key), field),
    backspace: () => replace(Math.max(0, Math.min(selection.start, selection.end - 1)), ''),
  };
  return show(initial(editor));
}

const shillings = (initial) => openField('en-US', 'UGX', initial);
const dollars = (initial) => openField('en-US', 'USD', initial);
const preset = (minor) => (editor) => ({ ...editor.of(minor), suggested: true });

test.each([
  ['a digit after a preset', shillings(preset(5000)).press('3', '000'), '3,000', 3000],
  ['a typed digit after a preset', shillings(preset(5000)).type('30'), '30', 30],
  ['cents after a preset', dollars(preset(2000)).press('.', '5'), '20.5', 2050],
  ['backspace after a preset', shillings(preset(5000)).press(BACKSPACE, '5'), '5,005', 5005],
  ['grouping', shillings().press(...'20000'), '20,000', 20_000],
  ['Indian grouping', openField('en-IN', 'INR').press(...'1234567'), '12,34,567', 123_456_700],
  [
    'keys at the caret',
    shillings()
      .press(...'3650')
      .select(3)
      .press(BACKSPACE, '9'),
    '3,950',
    3950,
  ],
  ['a keyboard at the caret', shillings().type('3650').select(3).backspace().type('9'), '3,950', 3950],
  ['a keyboard among equal digits', shillings().type('5000').select(3).backspace().type('9'), '5,900', 5900],
  ['backspace after a group mark', shillings().type('13650').select(3).backspace(), '1,650', 1650],
  ['replacing the first digit', shillings().press('1', '000').select(1).press(BACKSPACE, '2'), '2,000', 2000],
  [
    'replacing a selection',
    shillings()
      .press(...'3650')
      .select(0, 5)
      .press('8'),
    '8',
    8,
  ],
  ['backspace after a paste', dollars().paste('1,500').press(BACKSPACE), '150', 15_000],
  ['backspace after typed groups', dollars().type('1,500').backspace(), '150', 15_000],
  ['backspace after a typed mark', shillings().type('12.').backspace(), '12', 12],
  ['pasting over everything', dollars().paste('1,500').select(0, 5).paste('1,50'), '1.50', 150],
  [
    'German cents after a paste',
    openField('de-DE', 'EUR')
      .paste('1.250')
      .press(...',50'),
    '1.250,50',
    125_050,
  ],
  ['the other decimal mark', dollars().type('1250,5'), '1250,5', 125_050],
  ['leading zeros', shillings().press('000', '7'), '7', 7],
  ['a leading mark', dollars().press('.', '5'), '0.5', 50],
  ['a third decimal', dollars((editor) => editor.of(1250)).press('4', '8'), '12.5048', undefined],
  ['a second mark', dollars().press(...'1.5.'), '1.5.', undefined],
  ['a pasted minus', dollars().paste('-50'), '-50', undefined],
])('%s', (_, field, shown, minor) => {
  expect([field.shown(), field.minor()]).toEqual([shown, minor]);
});

test('there is a 000 key wherever cents are out of use', () => {
  expect(
    ['UGX', 'USD', 'IDR', 'TZS', 'PKR', 'NGN'].map((code) => extraKeys(code, english).join(' ')),
  ).toEqual(['000', '.', '. 000', '. 000', '. 000', '. 000']);
});

const locales = fc.constantFrom(
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'ar-EG',
  'id-ID',
  'ja-JP',
  'es-ES',
);
const currencies = fc.constantFrom(...CURRENCY_CODES);
const scribble = fc.string({ unit: fc.constantFrom(...'00112345678990.,., -$x٥'), maxLength: 10 });
const texts = fc.oneof(
  scribble,
  fc
    .tuple(locales, fc.integer({ min: 1, max: 1e9 }), fc.constantFrom('USD', 'UGX'))
    .map(([locale, minor, code]) => createFormat(locale).figure(minor, code)),
);

test('text typed key by key reads as it does when pasted', () => {
  fc.assert(
    fc.property(locales, currencies, texts, (locale, currency, text) => {
      const [typed, pasted] = [
        openField(locale, currency).type(text),
        openField(locale, currency).paste(text),
      ];
      expect([typed.minor(), pasted.minor()]).toEqual(Array(2).fill(typed.read(text).minor));
    }),
    { numRuns: 1000 },
  );
});

test('after any keys, caret moves and pastes, the field and Save show the amount that is stored', () => {
  const step = fc.oneof(
    fc.tuple(fc.constant('press'), fc.constantFrom(...'0123456789.,', '000', BACKSPACE)),
    fc.tuple(fc.constant('type'), fc.constantFrom(...'0123456789., ')),
    fc.tuple(fc.constant('backspace')),
    fc.tuple(fc.constant('paste'), texts),
    fc.tuple(fc.constant('select'), fc.nat(12), fc.nat(12)),
  );
  fc.assert(
    fc.property(locales, currencies, fc.array(step, { maxLength: 14 }), (locale, currency, steps) => {
      const field = openField(locale, currency);
      for (const [action, ...given] of steps) {
        const within = (places) =>
          places.map((at) => Math.min(at, field.shown().length)).sort((a, b) => a - b);
        field[action](...(action === 'select' ? within(given) : given));
        const minor = field.minor();
        expect(field.read(field.shown()).minor).toBe(minor);
        if (minor) expect(field.read(field.format.money(minor, currency)).minor).toBe(minor);
      }
    }),
    { numRuns: 1000 },
  );
});

test('digits and backspace edit a whole amount as they would with no grouping', () => {
  const step = fc.record({
    digitsBefore: fc.nat(9),
    key: fc.constantFrom(...'123456789', BACKSPACE),
    keypad: fc.boolean(),
  });
  fc.assert(
    fc.property(locales, currencies, fc.array(step, { maxLength: 5 }), (locale, currency, steps) => {
      let digits = '54321';
      const field = openField(locale, currency).paste(digits);
      for (const { digitsBefore, key, keypad } of steps) {
        const before = digits.slice(0, digitsBefore);
        field.select(new RegExp(`^(\\d\\D?){${before.length}}`).exec(field.shown())[0].length);
        if (keypad) field.press(key);
        else if (key === BACKSPACE) field.backspace();
        else field.type(key);
        digits = (key === BACKSPACE ? before.slice(0, -1) : before + key) + digits.slice(digitsBefore);
        expect(field.minor() ?? 0).toBe(Number(digits) * minorPerUnit(currency));
      }
    }),
    { numRuns: 500 },
  );
});
