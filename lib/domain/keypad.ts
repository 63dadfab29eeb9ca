export const BACKSPACE = 'backspace';

const LONGEST_AMOUNT = 16;

/** The amount field's text after a key: digits, "000", a decimal mark or BACKSPACE. */
export function pressKey(text: string, key: string): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  if (/[.,]/.test(key)) return /[.,]/.test(text) ? text : `${text || '0'}${key}`;
  // A third decimal is let in so that the parser can question it: dropping it would turn 1.250 into 1.25.
  return text.length >= LONGEST_AMOUNT ? text : `${text}${key}`.replace(/^0+(?=\d)/, '');
}
