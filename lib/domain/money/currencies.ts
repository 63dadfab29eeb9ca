import table from '@/constants/currencies.json';
import { matcherFor } from '@/lib/domain/text/fold';
import { scaleUp } from './arithmetic';

interface Currency {
  code: string;
  name: string;
  symbol: string;
  decimals: number;
  /** Starting presets, in whole units. */
  presets: number[];
  centsOutOfUse?: boolean;
  /** What people write beside an amount, other than the code and the symbol. */
  spellings: string[];
  /** Names by region code. */
  countries: Partial<Record<string, string>>;
}

const CURRENCIES: readonly Currency[] = table;
const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const CURRENCY_CODES = [...byCode.keys()];

export function currencyOf(code: string): Currency {
  const currency = byCode.get(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency;
}

export const minorPerUnit = (code: string) => 10 ** currencyOf(code).decimals;

export const currencyForRegion = (region: string | null) =>
  CURRENCIES.find(({ countries }) => countries[region ?? ''])?.code ?? 'USD';

export const startingPresets = (code: string) =>
  currencyOf(code).presets.map((units) => units * minorPerUnit(code));

/** The same face value in another currency's minor units, rounded up. */
export const atFaceValue = (minor: number, from: string, to: string) =>
  scaleUp(minor, minorPerUnit(to), minorPerUnit(from));

export function searchCurrencies(query: string): Currency[] {
  const matches = matcherFor(query);
  return CURRENCIES.filter(({ code, name, countries }) =>
    matches(`${code} ${name} ${Object.values(countries)}`),
  );
}

/** "1234.50": a dot, no grouping, and all of the currency's decimals. */
export function toDecimalText(minor: number, code: string): string {
  const { decimals } = currencyOf(code);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits;
}
