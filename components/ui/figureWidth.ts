import { plainText } from '@/lib/domain/text/text';

/** A generous guess at a figure's width in Inter ExtraBold, for layouts that must be chosen before it is drawn. */
export const widthInEms = (text: string) =>
  [...plainText(text)].reduce(
    (width, glyph) => width + (/[\s.,'’]/.test(glyph) ? 0.3 : /[\da-ln-z]/.test(glyph) ? 0.68 : 0.9),
    0,
  );
