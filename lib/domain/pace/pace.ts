import { type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { divideUp, scaleDown, scaleUp } from '@/lib/domain/money/arithmetic';
import type { Instant, Mission, MissionState } from '@/lib/domain/records/records';
import { DAY, MINUTE } from '@/lib/domain/time/calendar';

export type Status = 'Ahead' | 'On track' | 'Behind' | 'Completed' | 'Missed';

/** The status as the user reads it. */
export type Verdict = Status | 'Not started' | 'Just started';

export type MissionTerms = Pick<Mission, 'targetMinor' | 'startAt' | 'deadlineAt'>;

export interface Pace {
  earnedMinor: number;
  remainingMinor: number;
  percent: number;
  remainingDays: number;
  requiredDailyMinor: number;
  status: Status;
  verdict: Verdict;
  /** What an even pace would have earned by now. */
  expectedMinor: number;
  expectedPercent: number;
  gapMinor: number;
}

const AHEAD_PERCENT = 105n;
const BEHIND_PERCENT = 95n;

export const hasEnded = (status: Status) => status === 'Completed' || status === 'Missed';

const durationOf = (mission: MissionTerms) => mission.deadlineAt - mission.startAt;
const elapsedAt = (mission: MissionTerms, now: Instant) =>
  Math.min(Math.max(0, now - mission.startAt), durationOf(mission));
const scaledEarnings = (mission: MissionTerms, earnedMinor: number) =>
  100n * BigInt(earnedMinor) * BigInt(durationOf(mission));

/** Money dated after the deadline cannot complete a mission. */
export function missionStateAt(
  mission: MissionTerms,
  ledger: Ledger,
  now: Instant,
): Exclude<MissionState, 'archived'> {
  if (totalUpTo(ledger, Math.min(now, mission.deadlineAt)) >= mission.targetMinor) return 'completed';
  return now >= mission.deadlineAt ? 'missed' : 'active';
}

function statusAt(mission: MissionTerms, ledger: Ledger, now: Instant): Status {
  const state = missionStateAt(mission, ledger, now);
  if (state !== 'active') return state === 'completed' ? 'Completed' : 'Missed';

  const actual = scaledEarnings(mission, totalUpTo(ledger, now));
  const expected = BigInt(mission.targetMinor) * BigInt(elapsedAt(mission, now));
  if (actual > 0n && actual >= AHEAD_PERCENT * expected) return 'Ahead';
  return actual < BEHIND_PERCENT * expected ? 'Behind' : 'On track';
}

/** Before the start, they count from the start. */
export const remainingDaysAt = ({ startAt, deadlineAt }: MissionTerms, now: Instant) =>
  Math.max(1, Math.ceil((deadlineAt - Math.max(now, startAt)) / DAY));

/** A mission with nothing earned is not judged until it has had a day. */
function verdictAt(mission: MissionTerms, status: Status, earnedMinor: number, now: Instant): Verdict {
  if (earnedMinor > 0 || hasEnded(status) || now >= mission.startAt + DAY) return status;
  return now < mission.startAt ? 'Not started' : 'Just started';
}

export function paceAt(mission: MissionTerms, ledger: Ledger, now: Instant): Pace {
  const earnedMinor = totalUpTo(ledger, now);
  const remainingMinor = Math.max(0, mission.targetMinor - earnedMinor);
  const remainingDays = remainingDaysAt(mission, now);
  const status = statusAt(mission, ledger, now);
  const expectedMinor = scaleUp(mission.targetMinor, elapsedAt(mission, now), durationOf(mission));
  return {
    earnedMinor,
    remainingMinor,
    percent: scaleDown(earnedMinor, 100, mission.targetMinor),
    remainingDays,
    requiredDailyMinor: divideUp(remainingMinor, remainingDays),
    status,
    verdict: verdictAt(mission, status, earnedMinor, now),
    expectedMinor,
    expectedPercent: scaleDown(elapsedAt(mission, now), 100, durationOf(mission)),
    gapMinor: earnedMinor - expectedMinor,
  };
}

/** With nothing more earned: the instant at which Ahead ends, and the one at which Behind begins. */
export function statusTurningPoints(mission: MissionTerms, earnedMinor: number): Instant[] {
  return [AHEAD_PERCENT, BEHIND_PERCENT].map(
    (percent) =>
      mission.startAt +
      Number(scaledEarnings(mission, earnedMinor) / (percent * BigInt(mission.targetMinor))) +
      1,
  );
}

/** Null once the deadline has passed. */
export function countdownAt(deadlineAt: Instant, now: Instant) {
  if (now >= deadlineAt) return null;
  const minutes = Math.ceil((deadlineAt - now) / MINUTE);
  return { days: Math.floor(minutes / 1440), hours: Math.floor(minutes / 60) % 24, minutes: minutes % 60 };
}
