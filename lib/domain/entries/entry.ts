import type { MissionTerms } from '@/lib/domain/pace/pace';
import { amountProblem, dateProblem, noteProblem, sourceProblem } from '@/lib/domain/records/checks';
import type { Entry, Instant } from '@/lib/domain/records/records';
import { refuseProblems } from '@/lib/domain/records/refusal';
import { codePointCount, counted, tidy } from '@/lib/domain/text/text';
import { dayOf } from '@/lib/domain/time/calendar';

export interface EntryDraft extends Pick<Entry, 'id' | 'amountMinor' | 'source'> {
  note: string;
  /** Left out, a new entry is stamped when it is saved and an edited one keeps its time. */
  occurredAt?: Instant;
  /** Left out, a new entry goes to the mission that its date lies in and an edited one stays. */
  missionId?: string;
}

export const noteLength = (note: string) => codePointCount(tidy(note));

/** The entry as it will be stored. */
export function checkedEntry(entry: Entry): Entry {
  const note = tidy(entry.note ?? '') || null;
  refuseProblems({
    amount: amountProblem(entry.amountMinor),
    source: sourceProblem(entry.source),
    note: noteProblem(note),
    when: dateProblem(entry.occurredAt),
  });
  return { ...entry, note };
}

/** How an entry with an unusual date will count. */
export function timingRemark(occurredAt: Instant, mission: MissionTerms, now: Instant): string | undefined {
  const late = occurredAt > mission.deadlineAt;
  if (occurredAt > now) {
    const days = dayOf(occurredAt) - dayOf(now);
    return `Upcoming: it counts ${days ? `in ${counted(days, 'day')}` : 'later today'}${late ? ', after the deadline' : ''}.`;
  }
  if (late) return 'After the deadline: earned, but too late for the target.';
  if (occurredAt < mission.startAt) return 'Before the mission’s start: it still counts.';
}
