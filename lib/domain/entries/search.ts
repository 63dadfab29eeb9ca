import { minorOf, readDigits } from '@/lib/domain/money/amount';
import { type Source, SOURCES } from '@/lib/domain/records/records';
import { fold, wordsOf } from '@/lib/domain/text/fold';
import type { Format } from '@/lib/domain/text/format';

export interface AmountRange {
  currency: string;
  fromMinor: number;
  toMinor: number;
}

/** One word of a query. An entry matches if its note or source contains the word, or its amount is in a range. */
export interface SearchTerm {
  word: string;
  amounts: AmountRange[];
}

export interface EntryFilter {
  terms: SearchTerm[];
  source: Source | null;
}

/** As in "UGX 1 000 000 000 000". */
const MOST_WORDS_IN_AN_AMOUNT = 6;
/** A longer query is pasted text, and reading amounts into it could pass SQLite's limit on parameters. */
const MOST_WORDS_WITH_AMOUNTS = 12;

export const isFiltering = ({ terms, source }: EntryFilter) => terms.length > 0 || source !== null;

function amountsMeant(text: string, currency: string, format: Format): AmountRange[] {
  const digits = readDigits(text, currency, format);
  // No entry has three decimals, so in a search "4.000" can safely mean thousands.
  if (digits === 'ambiguous') return amountsMeant(text.replace(/\D/g, ''), currency, format);
  if (typeof digits === 'string') return [];
  // Decimals that have not been typed yet may be anything.
  return [{ currency, fromMinor: minorOf(digits, currency), toMinor: minorOf(digits, currency, '9') }];
}

/** A query that is a source's name also matches notes, so that source's filter is worth offering. */
export const sourceNamedBy = (query: string) => SOURCES.find((source) => fold(source) === fold(query.trim()));

export function searchTerms(query: string, currencies: readonly string[], format: Format): SearchTerm[] {
  const words = wordsOf(query);
  const terms = words.map((word): SearchTerm => ({ word, amounts: [] }));
  if (words.length > MOST_WORDS_WITH_AMOUNTS) return terms;
  // Spaces group digits too, so neighbouring words may be one amount between them.
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + MOST_WORDS_IN_AN_AMOUNT); end++) {
      const text = words.slice(start, end).join(' ');
      if (!/\d/.test(text)) continue;
      const amounts = [...new Set(currencies)].flatMap((currency) => amountsMeant(text, currency, format));
      for (const term of terms.slice(start, end)) term.amounts.push(...amounts);
    }
  }
  return terms;
}

export const matchesAmount = (terms: readonly SearchTerm[], minor: number, currency: string) =>
  terms.some(({ amounts }) =>
    amounts.some(
      (range) => range.currency === currency && range.fromMinor <= minor && minor <= range.toMinor,
    ),
  );
