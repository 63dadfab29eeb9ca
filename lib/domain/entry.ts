import { dateProblem } from './calendar';
import { MAX_NOTE_LENGTH } from './limits';
import type { Goal } from './pace';
import type { Entry, Instant, Source } from './records';
import type { Problems } from './refusal';
import { codePointCount, matcherFor, tidy } from './text';

export interface EntryDraft extends Pick<Entry, 'id' | 'amountMinor' | 'source'> {
  note: string;
  /** Left out, a new entry is stamped when it is saved and an edited one keeps its time. */
  occurredAt?: Instant;
}

export interface RecentNote {
  note: string;
  source: Source;
}

const MOST_SUGGESTIONS = 6;

export const noteLength = (note: string) => codePointCount(tidy(note));

export function entryProblems({ note, occurredAt }: Pick<EntryDraft, 'note' | 'occurredAt'>): Problems {
  const length = noteLength(note);
  return {
    note:
      length > MAX_NOTE_LENGTH
        ? `The note is too long: ${length} of ${MAX_NOTE_LENGTH} characters.`
        : undefined,
    when: occurredAt === undefined ? undefined : dateProblem(occurredAt),
  };
}

/** How an entry with an unusual date will count. */
export function timingRemark(occurredAt: Instant, goal: Goal, now: Instant): string | undefined {
  if (occurredAt > goal.deadlineAt)
    return 'After the deadline: it adds to earned, but cannot complete the mission.';
  if (occurredAt > now) return 'Upcoming: it counts when its time comes.';
  if (occurredAt < goal.startAt) return 'Before the mission’s start: it still counts.';
}

/** Recent notes that fit what is typed so far, those of the chosen source first. */
export function suggestNotes(newestFirst: readonly RecentNote[], source: Source, typed: string): string[] {
  if (noteLength(typed) > MAX_NOTE_LENGTH) return [];
  const written = tidy(typed);
  const matches = matcherFor(written);
  const fitting = newestFirst.filter(({ note }) => note !== written && matches(note));
  const ordered = [...fitting.filter((recent) => recent.source === source), ...fitting];
  return [...new Set(ordered.map(({ note }) => note))].slice(0, MOST_SUGGESTIONS);
}
