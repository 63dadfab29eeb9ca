import { parseAmount } from './amount';
import { minorPerUnit } from './currencies';
import type { Format } from './format';
import type { Source } from './records';
import { fold, wordsOf } from './text';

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
  const { minor, cause } = parseAmount(text, currency, format);
  // No entry has three decimals, so in a search "4.000" can safely mean thousands.
  if (cause === 'ambiguous') return amountsMeant(text.replace(/\D/g, ''), currency, format);
  if (minor === undefined) return [];
  const namesCents = /[.,٫]\d{1,2}(?![\d.,])/.test(text);
  return [{ currency, fromMinor: minor, toMinor: namesCents ? minor : minor + minorPerUnit(currency) - 1 }];
}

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

/** Splits text, as written, into the runs that a search matched and those that it did not. */
export function splitByMatches(
  text: string,
  terms: readonly SearchTerm[],
): { text: string; matched: boolean }[] {
  const letters = [...text].map((written) => ({ written, folded: fold(written) }));
  const folded = letters.map((letter) => letter.folded).join('');
  const hits = new Uint8Array(folded.length);
  for (const { word } of terms) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1))
      hits.fill(1, at, at + word.length);
  }

  const runs: { text: string; matched: boolean }[] = [];
  let offset = 0;
  for (const letter of letters) {
    const run = runs[runs.length - 1];
    const matched = hits.subarray(offset, offset + letter.folded.length).includes(1);
    offset += letter.folded.length;
    // An accent folds to nothing, and stays with its letter.
    if (run && (run.matched === matched || !letter.folded)) run.text += letter.written;
    else runs.push({ text: letter.written, matched });
  }
  return runs;
}
