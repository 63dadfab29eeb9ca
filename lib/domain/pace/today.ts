import { dueOnDay, type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { divideUp } from '@/lib/domain/money/arithmetic';
import type { Instant } from '@/lib/domain/records/records';
import { atWallTime, type Day, dayOf, endOfDay, weekdayOf } from '@/lib/domain/time/calendar';
import { missionStateAt, type MissionTerms, remainingDaysAt } from './pace';

/** An earlier deadline leaves too little of its date to count on. */
const WORKING_DAY_ENDS = '17:00';

export interface Today {
  /** 0 on a rest day, unless no working day is left. */
  goalMinor: number;
  soFarMinor: number;
  toGoMinor: number;
  /** What the target lacked when the day began. */
  openingShortfallMinor: number;
  /** Those left, today included. */
  workingDays: number;
  /** The deadline, on its own date. */
  dueBy: Instant | null;
}

export const isRestDay = (day: Day, restDays: readonly number[]) => restDays.includes(weekdayOf(day));

function workingDaysLeft(mission: MissionTerms, restDays: readonly number[], today: Day): number {
  const deadlineDay = dayOf(mission.deadlineAt);
  const lastDay =
    mission.deadlineAt >= atWallTime(deadlineDay, WORKING_DAY_ENDS) ? deadlineDay : deadlineDay - 1;
  const wholeWeeks = Math.floor((lastDay - today + 1) / 7);
  let count = wholeWeeks * (7 - restDays.length);
  for (let day = today + 7 * wholeWeeks; day <= lastDay; day++) if (!isRestDay(day, restDays)) count++;
  // A new mission shows one daily figure, not two.
  return today === dayOf(mission.startAt)
    ? Math.min(count, remainingDaysAt(mission, mission.startAt))
    : count;
}

/**
 * A goal that holds still from midnight to midnight: whoever meets it every day finishes on time.
 * Null before the start and once the mission has ended.
 */
export function todayAt(
  mission: MissionTerms,
  ledger: Ledger,
  restDays: readonly number[],
  now: Instant,
): Today | null {
  if (now < mission.startAt || missionStateAt(mission, ledger, now) !== 'active') return null;
  const today = dayOf(now);
  const workingDays = workingDaysLeft(mission, restDays, today);
  const openingShortfallMinor = mission.targetMinor - totalUpTo(ledger, endOfDay(today - 1));
  const resting = workingDays > 0 && isRestDay(today, restDays);
  const goalMinor = resting ? 0 : divideUp(openingShortfallMinor, Math.max(1, workingDays));
  const soFarMinor = dueOnDay(ledger, today, now);
  return {
    goalMinor,
    soFarMinor,
    toGoMinor: Math.max(0, goalMinor - soFarMinor),
    openingShortfallMinor,
    workingDays,
    dueBy: today === dayOf(mission.deadlineAt) ? mission.deadlineAt : null,
  };
}
