// Arabic, Persian, Devanagari, Bengali and full-width digits.
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯０-９]/g;
const ZEROS = [0xff10, 0x9e6, 0x966, 0x6f0, 0x660];

export const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Accents, Hebrew and Arabic pointing, nuktas and emoji style selectors. Indic and Thai vowel signs are
// combining marks too, but they spell the word, so they stay.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u09bc\u1ab0-\u1ace\u1dc0-\u1dff\ufe0e\ufe0f]|\u0640/g;

// Unicode does not decompose these letters, and phone keyboards curl quotes unasked.
const PLAIN_FORMS: Record<string, string> = {
  ς: 'σ',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const PRINTABLE_ASCII = /^[\n -~]*$/;

export const toAsciiDigits = (text: string) =>
  text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => zero <= code) ?? code));
  });

/** Text without case or accents. The database stores its results, so changing it needs a migration. */
export function fold(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  // The trip through upper case joins ß with ss and ı with i.
  return toAsciiDigits(text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().toUpperCase().toLowerCase())
    .replace(DIRECTION_MARKS, '')
    .replace(WITH_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

export const codePointCount = (text: string) => text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '_').length;

/** Trims the ends and drops NUL, at which SQLite's drivers would cut the text short. */
export const tidy = (text: string) => text.replaceAll('\0', '').trim();

export const wordsOf = (query: string) => fold(tidy(query)).split(/\s+/).filter(Boolean);

/** A test for text that contains every word of the query. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return (text) => words.every((word) => fold(text).includes(word));
}

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const countedEntries = (count: number) => counted(count, 'entry', 'entries');
