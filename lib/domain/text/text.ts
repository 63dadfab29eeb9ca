const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;
// Half an emoji, or the three replacement marks that SQLite's drivers read one back as.
// It has no u flag, because Babel's rewriting of that would take the character before as well.
const BROKEN_CHARACTERS =
  /(?:[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]|\ufffd)+/g;

/** Unicode lays out every script's digits from zero to nine, and sometimes several sets in a row. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0)!;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

export const toAsciiDigits = (text: string) => text.replace(OTHER_DIGITS, digitValue);

/** With ASCII digits, and without the invisible marks that set its direction. */
export const plainText = (text: string) => toAsciiDigits(text).replace(DIRECTION_MARKS, '');

export const codePointCount = (text: string) => text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '_').length;

/** Text that SQLite stores as given. Its drivers cut text short at NUL, and garble half an emoji. */
export const storable = (text: string) => text.replaceAll('\0', '').replace(BROKEN_CHARACTERS, '\ufffd');

export const tidy = (text: string) => storable(text).trim();

/** Keeps an amount, a date or a user's words from reordering the sentence that they are put in. */
export function isolated(text: string): string {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(plain) ? `\u2068${plain}\u2069` : plain;
}

/** How many characters two texts begin with alike. */
export function commonLength(a: string[], b: string[]): number {
  const length = a.findIndex((unit, index) => unit !== b[index]);
  return length < 0 ? a.length : length;
}

export const quoted = (text: string) => `“${isolated([...text.trim().slice(0, 80)].slice(0, 40).join(''))}”`;

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const countedEntries = (count: number) => counted(count, 'entry', 'entries');
