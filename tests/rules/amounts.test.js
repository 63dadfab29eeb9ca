import * as fc from 'fast-check';
import { parseAmount } from '@/lib/domain/money/amount';
import { amountEditor, extraKeys } from '@/lib/domain/money/amountEditing';
import {
  CURRENCY_CODES,
  currencyForRegion,
  currencyOf,
  searchCurrencies,
  startingPresets,
} from '@/lib/domain/money/currencies';
import { createFormat } from '@/lib/domain/text/format';
import cases from '../fixtures/amounts.json';
import { english, plainSpaces } from '../support/world';

function read(locale, currency, text) {
  const { minor, cause } = parseAmount(text, currency, createFormat(locale));
  return minor ?? cause;
}

test.each(cases)('$locale $currency "$text"', ({ locale, currency, text, minor, error }) => {
  expect(read(locale, currency, text)).toBe(minor ?? error);
});

test.each([
  ['en-UG', 'UGX', '5,000/=', 5000],
  ['en-UG', 'UGX', 'USh5000', 5000],
  ['en-KE', 'KES', 'Ksh1,500.00', 150000],
  ['en-IN', 'INR', '500/-', 50000],
  ['en-PK', 'PKR', 'Rs. 50', 5000],
  ['en-PK', 'PKR', 'Rs.50', 5000],
  ['en-PK', 'PKR', 'Rs.500', 50000],
  ['hi-IN', 'INR', 'रु.50', 5000],
  ['en-EG', 'EGP', 'L.E.50', 5000],
  ['th-TH', 'USD', '๑๒๕', 12500],
  ['da-DK', 'DKK', '1.250,50 kr.', 125050],
  ['de-DE', 'EUR', '500,- €', 50000],
  ['en-CA', 'USD', 'US$12', 1200],
  ['en-US', 'USD', '$12.00 USD', 1200],
  ['en-US', 'USD', '$.50', 50],
  ['en-US', 'USD', '+$20', 2000],
  ['en-US', 'USD', '\t20\r\n', 2000],
  ['ja-JP', 'JPY', '￥１，２００', 1200],
  ['bn-BD', 'USD', '১২.৫', 1250],
  ['en-US', 'USD', '-$5', 'not-positive'],
  ['en-US', 'USD', '$−5', 'not-positive'],
  ['en-US', 'USD', '1,234.567', 'decimals'],
  ['en-US', 'USD', '1234,567', 'decimals'],
  ['en-US', 'USD', '12 50', 'malformed'],
  ['en-US', 'USD', '20\n300', 'malformed'],
  ['en-US', 'USD', '20\t300', 'malformed'],
  ['en-US', 'USD', '5k', 'malformed'],
  ['en-US', 'USD', '5²', 'malformed'],
  ['en-US', 'USD', '5+5', 'malformed'],
  ['en-US', 'USD', '(5)', 'malformed'],
])('as people write it: %s %s %j', (locale, currency, text, expected) => {
  expect(read(locale, currency, text)).toBe(expected);
});

test('an enormous paste is refused', () => {
  expect(read('en-US', 'USD', '9'.repeat(1e6))).toBe('too-large');
  expect(read('en-US', 'USD', 'word '.repeat(1e5))).toBe('malformed');
});

test('an ambiguous amount says how to settle it', () => {
  expect(parseAmount('1.250', 'USD', english).problem).toMatch(/ambiguous.*1250 for thousands/);
});

test('whatever the app prints, it reads back', () => {
  const locales = [
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'ar-EG',
    'ar-AE',
    'fa-IR',
    'he-IL',
    'bn-BD',
    'pt-BR',
    'da-DK',
    'ja-JP',
    'tr-TR',
    'en-UG',
  ];
  const formats = fc.constantFrom(...locales.map((locale) => createFormat(locale)));
  fc.assert(
    fc.property(
      formats,
      fc.constantFrom(...CURRENCY_CODES),
      fc.integer({ min: 1, max: 1e12 }),
      (format, currency, minor) => {
        for (const print of [
          format.money,
          format.figure,
          (value) => amountEditor(currency, format).of(value).shown,
        ]) {
          const text = print(minor, currency);
          expect([text, parseAmount(text, currency, format).minor]).toEqual([text, minor]);
        }
      },
    ),
    { numRuns: 1500 },
  );
});

test('money shows the table’s decimals, exactly, up to the largest total', () => {
  expect(plainSpaces(english.money(150, 'IDR'))).toBe('IDR 1.50');
  expect(plainSpaces(english.money(100_000, 'UGX'))).toBe('UGX 100,000');
  expect(plainSpaces(createFormat('de-DE').money(125_050, 'EUR'))).toBe('1.250,50 €');
  expect(english.money(999_999_999_999_999, 'USD')).toBe('$9,999,999,999,999.99');
});

test('there are 33 currencies, found by code, name or region', () => {
  expect(CURRENCY_CODES).toHaveLength(33);
  expect(CURRENCY_CODES.filter((code) => currencyOf(code).decimals === 0)).toEqual([
    'JPY',
    'KRW',
    'RWF',
    'UGX',
    'VND',
  ]);
  expect(searchCurrencies(' shilling').map(({ code }) => code)).toEqual(['KES', 'TZS', 'UGX']);
  expect(searchCurrencies('zloty').map(({ code }) => code)).toEqual(['PLN']);
  expect(['UG', 'DE', 'TH', null].map(currencyForRegion)).toEqual(['UGX', 'EUR', 'USD', 'USD']);
  expect(startingPresets('UGX')).toEqual([2000, 5000, 10000, 20000, 50000, 100000]);
});

test.each([
  ['uganda', 'UGX'],
  ['Germany', 'EUR'],
  ['turkey', 'TRY'],
  ['united states', 'USD'],
  ['switzerland', 'CHF'],
])('the country %s finds %s', (country, code) => {
  expect(searchCurrencies(country).map((currency) => currency.code)).toEqual([code]);
});

test.each(CURRENCY_CODES)('each spelling of %s is read before or after the amount', (currency) => {
  const { symbol, spellings, decimals } = currencyOf(currency);
  expect(spellings).not.toEqual([]);
  for (const name of [currency, symbol, ...spellings])
    for (const text of [`${name}2,500`, `${name.toUpperCase()} 2,500`, `2,500 ${name}`])
      expect([text, parseAmount(text, currency, english).minor]).toEqual([text, 2500 * 10 ** decimals]);
});

test('the phone’s number format comes before its language’s', () => {
  const format = createFormat('en-US', { decimalSeparator: ',', groupSeparator: '.' });
  expect(format.money(123_456_750, 'USD')).toBe('$1.234.567,50');
  expect(format.figure(1250, 'UGX')).toBe('1.250');
  expect(parseAmount('1.250', 'USD', format).minor).toBe(125_000);
  expect(parseAmount('1,250', 'USD', format).cause).toBe('ambiguous');
  expect(extraKeys('USD', format)).toEqual([',']);
  expect(createFormat('en-IN', { decimalSeparator: '.', groupSeparator: ',' }).money(1e8, 'INR')).toBe(
    '₹10,00,000.00',
  );
});
