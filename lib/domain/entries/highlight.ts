import { fold } from '@/lib/domain/text/fold';
import type { SearchTerm } from './search';

const CONTEXT_LETTERS = 14;

export interface Run {
  text: string;
  matched: boolean;
}

/** Splits text, as written, into the runs that a search matched and those that it did not. */
export function splitByMatches(text: string, terms: readonly SearchTerm[]): Run[] {
  if (terms.length === 0) return [{ text, matched: false }];
  const letters = [...text].map((written) => ({ written, folded: fold(written) }));
  const folded = letters.map((letter) => letter.folded).join('');
  const hits = new Uint8Array(folded.length);
  for (const { word } of terms) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1))
      hits.fill(1, at, at + word.length);
  }

  const runs: Run[] = [];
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

/** Shortens what lies between the matches of a long note, so that each of them shows in its row. */
export function excerptOf(runs: readonly Run[]): Run[] {
  return runs.map(({ text, matched }, index) => {
    const letters = [...text.replace(/\s+/g, ' ')];
    if (matched || letters.length <= 2 * CONTEXT_LETTERS) return { text: letters.join(''), matched };
    const afterMatch = index > 0 ? letters.slice(0, CONTEXT_LETTERS) : [];
    const beforeMatch = index < runs.length - 1 ? letters.slice(-CONTEXT_LETTERS) : [];
    return { text: [...afterMatch, '…', ...beforeMatch].join(''), matched };
  });
}
