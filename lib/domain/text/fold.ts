import { plainText, tidy } from './text';

// Accents, Hebrew and Arabic pointing, nuktas and emoji style selectors. Indic and Thai vowel signs are
// combining marks too, but they spell the word, so they stay.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u09bc\u1ab0-\u1ace\u1dc0-\u1dff\ufe0e\ufe0f]|\u0640/g;

// Writers treat these as one letter, though Unicode does not decompose them. Phone keyboards curl quotes unasked.
const PLAIN_FORMS: Record<string, string> = {
  ς: 'σ',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '\u0629': '\u0647', // Teh marbuta is heh.
  '\u06c1': '\u0647', // So is Urdu's heh.
  '\u0649': '\u064a', // Alef maksura is yeh.
  '\u06cc': '\u064a', // So is Persian's yeh.
  '\u06a9': '\u0643', // Keheh is kaf.
  '\u0671': '\u0627', // Alef wasla is alef.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const PRINTABLE_ASCII = /^[\n -~]*$/;

const toHiragana = (katakana: string) => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/** Text without case or accents. The database stores its results, so a change needs a migration. */
export function fold(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  // The trip through upper case joins ß with ss and ı with i.
  return plainText(text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().toUpperCase().toLowerCase())
    .replace(KATAKANA, toHiragana)
    .replace(WITH_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

export const wordsOf = (query: string) => fold(tidy(query)).split(/\s+/).filter(Boolean);

/** A test for text that contains every word of the query. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return (text) => words.every((word) => fold(text).includes(word));
}
