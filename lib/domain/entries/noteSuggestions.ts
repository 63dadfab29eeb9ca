import { MAX_NOTE_LENGTH } from '@/lib/domain/records/limits';
import type { Source } from '@/lib/domain/records/records';
import { fold, matcherFor } from '@/lib/domain/text/fold';
import { commonLength, tidy } from '@/lib/domain/text/text';
import { noteLength } from './entry';

export interface RecentNote {
  note: string;
  source: Source;
}

const MOST_SUGGESTIONS = 6;
/** A chip cuts its label at about twice this. */
const SURELY_SHOWN = 14;

/** Recent notes that fit what is typed so far: those that begin with it first, then those of the chosen source. */
export function suggestNotes(newestFirst: readonly RecentNote[], source: Source, typed: string): string[] {
  if (noteLength(typed) > MAX_NOTE_LENGTH) return [];
  const written = tidy(typed);
  const matches = matcherFor(written);
  const fitting = newestFirst.filter(({ note }) => note !== written && matches(note));
  const bySource = [...fitting.filter((recent) => recent.source === source), ...fitting];
  const opening = fold(written);
  const ordered = [...bySource.filter(({ note }) => opening && fold(note).startsWith(opening)), ...bySource];
  return [...new Set(ordered.map(({ note }) => note))].slice(0, MOST_SUGGESTIONS);
}

/** One line for each note. Long notes that begin alike skip to where they differ. */
export function chipLabels(notes: readonly string[]): string[] {
  const lines = notes.map((note) => [...note.replace(/\s+/g, ' ')]);
  return lines.map((line) => {
    const shared = Math.max(...lines.map((other) => (other === line ? 0 : commonLength(line, other))));
    if (shared <= SURELY_SHOWN || line.length < 2 * SURELY_SHOWN) return line.join('');
    const wordStart = line.lastIndexOf(' ', shared) + 1;
    const from = shared - wordStart < 8 ? wordStart : shared - 3;
    return `${line.slice(0, 8).join('').trim()}… ${line.slice(from).join('')}`;
  });
}
