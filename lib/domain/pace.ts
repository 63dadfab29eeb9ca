import { divideUp, scaleDown, scaleUp } from './arithmetic';
import { DAY, MINUTE } from './calendar';
import { type Ledger, totalUpTo } from './ledger';
import type { Instant, Mission, MissionState } from './records';

export type Status = 'Ahead' | 'On track' | 'Behind' | 'Completed' | 'Missed';

export type Goal = Pick<Mission, 'targetMinor' | 'startAt' | 'deadlineAt'>;

export interface Pace {
  earnedMinor: number;
  remainingMinor: number;
  percent: number;
  remainingDays: number;
  requiredDailyMinor: number;
  status: Status;
  /** Earned minus what an even pace would have earned by now. */
  gapMinor: number;
}

const AHEAD_PERCENT = 105n;
const BEHIND_PERCENT = 95n;

export const hasEnded = (status: Status) => status === 'Completed' || status === 'Missed';

const durationOf = (goal: Goal) => goal.deadlineAt - goal.startAt;
const elapsedAt = (goal: Goal, now: Instant) => Math.min(Math.max(0, now - goal.startAt), durationOf(goal));
const scaledEarnings = (goal: Goal, earnedMinor: number) =>
  100n * BigInt(earnedMinor) * BigInt(durationOf(goal));

/** Money dated after the deadline cannot complete a mission. */
export function missionStateAt(goal: Goal, ledger: Ledger, now: Instant): Exclude<MissionState, 'archived'> {
  if (totalUpTo(ledger, Math.min(now, goal.deadlineAt)) >= goal.targetMinor) return 'completed';
  return now >= goal.deadlineAt ? 'missed' : 'active';
}

function statusAt(goal: Goal, ledger: Ledger, now: Instant): Status {
  const state = missionStateAt(goal, ledger, now);
  if (state !== 'active') return state === 'completed' ? 'Completed' : 'Missed';

  const actual = scaledEarnings(goal, totalUpTo(ledger, now));
  const expected = BigInt(goal.targetMinor) * BigInt(elapsedAt(goal, now));
  if (actual > 0n && actual >= AHEAD_PERCENT * expected) return 'Ahead';
  return actual < BEHIND_PERCENT * expected ? 'Behind' : 'On track';
}

export function paceAt(goal: Goal, ledger: Ledger, now: Instant): Pace {
  const earnedMinor = totalUpTo(ledger, now);
  const remainingMinor = Math.max(0, goal.targetMinor - earnedMinor);
  const remainingDays = Math.max(1, Math.ceil((goal.deadlineAt - now) / DAY));
  return {
    earnedMinor,
    remainingMinor,
    percent: scaleDown(earnedMinor, 100, goal.targetMinor),
    remainingDays,
    requiredDailyMinor: divideUp(remainingMinor, remainingDays),
    status: statusAt(goal, ledger, now),
    gapMinor: earnedMinor - scaleUp(goal.targetMinor, elapsedAt(goal, now), durationOf(goal)),
  };
}

/** With nothing more earned: the instant at which Ahead ends, and the one at which Behind begins. */
export function statusTurningPoints(goal: Goal, earnedMinor: number): Instant[] {
  return [AHEAD_PERCENT, BEHIND_PERCENT].map(
    (percent) =>
      goal.startAt + Number(scaledEarnings(goal, earnedMinor) / (percent * BigInt(goal.targetMinor))) + 1,
  );
}

/** Null once the deadline has passed. */
export function countdownAt(deadlineAt: Instant, now: Instant) {
  if (now >= deadlineAt) return null;
  const minutes = Math.ceil((deadlineAt - now) / MINUTE);
  return { days: Math.floor(minutes / 1440), hours: Math.floor(minutes / 60) % 24, minutes: minutes % 60 };
}

/** A mission with no entries is not judged until it has had a day. */
export const isSettlingIn = (goal: Goal, ledger: Ledger, now: Instant) =>
  ledger.instants.length === 0 && now < goal.startAt + DAY;
