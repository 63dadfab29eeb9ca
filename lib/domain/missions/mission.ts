import type { Ledger } from '@/lib/domain/entries/ledger';
import { missionStateAt } from '@/lib/domain/pace/pace';
import {
  amountProblem,
  currencyProblem,
  dateProblem,
  nameProblem,
  spanProblem,
} from '@/lib/domain/records/checks';
import type { Instant, Mission } from '@/lib/domain/records/records';
import type { Problems } from '@/lib/domain/records/refusal';
import type { Format } from '@/lib/domain/text/format';
import { tidy } from '@/lib/domain/text/text';
import {
  atWallTime,
  DAY,
  dayOf,
  floorToMinute,
  noonOf,
  type Period,
  periodAround,
  startOfDate,
} from '@/lib/domain/time/calendar';

export interface MissionDraft extends Pick<Mission, 'name' | 'targetMinor' | 'currency' | 'deadlineAt'> {
  /** Any instant of the chosen start date. Left out, a new mission starts now and an edited one is unchanged. */
  startOn?: Instant;
  /** A new mission takes over the old one's late and upcoming entries. */
  carriesEntries?: boolean;
  /** A new mission gets the old one's custom milestones. */
  repeats?: boolean;
}

export const deadlineInDays = (days: number, now: Instant): Instant => floorToMinute(now) + days * DAY;

export const atEndOfDay = (instant: Instant): Instant => atWallTime(dayOf(instant), '23:59');

export const atEndOf = (period: Period, instant: Instant, firstWeekday: number): Instant =>
  atEndOfDay(noonOf(periodAround(instant, period, firstWeekday).last));

/** Today means this moment, and another date its midnight. */
export function startOf({ startOn }: MissionDraft, now: Instant, edited?: Mission): Instant {
  if (startOn === undefined) return edited?.startAt ?? now;
  if (edited && dayOf(startOn) === dayOf(edited.startAt)) return edited.startAt;
  return dayOf(startOn) === dayOf(now) ? now : startOfDate(startOn);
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
  const startAt = startOf(draft, now, edited);
  return {
    name: nameProblem(tidy(draft.name), 'name'),
    target: amountProblem(draft.targetMinor),
    currency: currencyProblem(draft.currency),
    deadline,
    start: dateProblem(startAt) ?? (deadline ? undefined : spanProblem(startAt, draft.deadlineAt)),
  };
}

export const missionDates = ({ startAt, deadlineAt }: Mission, format: Format, now: Instant) =>
  format.span(dayOf(startAt), dayOf(deadlineAt), now);

/** An archived mission was last updated when it was replaced. */
export function resultOf(mission: Mission, ledger: Ledger, now: Instant) {
  if (missionStateAt(mission, ledger, now) === 'completed') return 'Completed';
  return mission.updatedAt < mission.deadlineAt ? 'Ended early' : 'Missed';
}
