import { atWallTime, dateProblem, DAY, dayOf, floorToMinute, startOfDay } from './calendar';
import { MAX_NAME_LENGTH } from './limits';
import type { Instant, Mission } from './records';
import type { Problems } from './refusal';
import { codePointCount, tidy } from './text';

export interface MissionDraft extends Pick<Mission, 'name' | 'targetMinor' | 'currency' | 'deadlineAt'> {
  /** Any instant of the chosen start date. Left out, a new mission starts now and an edited one is unchanged. */
  startOn?: Instant;
}

export const deadlineInDays = (days: number, now: Instant): Instant => floorToMinute(now) + days * DAY;

export const atEndOfDay = (instant: Instant): Instant => atWallTime(dayOf(instant), '23:59');

/** Today means this moment, and another date its midnight. */
export function startOf({ startOn }: MissionDraft, now: Instant, edited?: Mission): Instant {
  if (startOn === undefined) return edited?.startAt ?? now;
  if (edited && dayOf(startOn) === dayOf(edited.startAt)) return edited.startAt;
  return dayOf(startOn) === dayOf(now) ? now : startOfDay(dayOf(startOn));
}

export function nameProblem(text: string, noun: string): string | undefined {
  const length = codePointCount(tidy(text));
  if (length === 0) return `Enter a ${noun}.`;
  if (length > MAX_NAME_LENGTH) return `The ${noun} is too long: ${length} of ${MAX_NAME_LENGTH} characters.`;
}

function deadlineProblem({ deadlineAt }: MissionDraft, now: Instant, edited?: Mission): string | undefined {
  const movedIntoPast = deadlineAt <= now && deadlineAt !== edited?.deadlineAt;
  return (
    dateProblem(deadlineAt) ??
    (movedIntoPast ? 'The deadline is in the past. Choose a later one.' : undefined)
  );
}

export function missionProblems(draft: MissionDraft, now: Instant, edited?: Mission): Problems {
  const deadline = deadlineProblem(draft, now, edited);
  const startsTooLate = !deadline && startOf(draft, now, edited) >= draft.deadlineAt;
  return {
    name: nameProblem(draft.name, 'name'),
    deadline,
    start:
      dateProblem(draft.startOn ?? now) ??
      (startsTooLate ? 'The start must be before the deadline.' : undefined),
  };
}
