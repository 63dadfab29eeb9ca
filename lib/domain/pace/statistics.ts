import { countUpTo, type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { incomeSince } from '@/lib/domain/entries/periodIncome';
import { type Books, firstEntryIn } from '@/lib/domain/missions/books';
import { divideHalfUp, scaleDown, scaleUp, sum } from '@/lib/domain/money/arithmetic';
import type { Instant, Source } from '@/lib/domain/records/records';
import { type Day, dayOf, endOfDay, startOfDay } from '@/lib/domain/time/calendar';
import type { MissionTerms } from './pace';

const FURTHEST_PROJECTION_DAYS = 3650;

export type Projection = Day | 'reached' | 'over-10-years' | null;

interface Standing {
  mission: MissionTerms;
  ledger: Ledger;
  now: Instant;
}

export interface SourceTotal {
  source: Source;
  amountMinor: number;
}

export interface SourceShare extends SourceTotal {
  percent: number;
}

function projectFinish(
  remainingMinor: number,
  earnedMinor: number,
  daysElapsed: number,
  today: Day,
): Projection {
  if (earnedMinor === 0) return null;
  if (remainingMinor <= 0) return 'reached';
  const daysNeeded = scaleUp(remainingMinor, daysElapsed, earnedMinor);
  return daysNeeded > FURTHEST_PROJECTION_DAYS ? 'over-10-years' : today + daysNeeded;
}

function activeDays(ledger: Ledger, now: Instant) {
  const due = countUpTo(ledger, now);
  const found = { daysActive: 0, bestDayMinor: 0, bestDay: null as Day | null };
  for (let first = 0; first < due; found.daysActive++) {
    const day = dayOf(ledger.instants[first]!);
    // Clocks have been put back across midnight, which leaves an entry after its own day's end.
    const next = Math.max(first + 1, Math.min(due, countUpTo(ledger, endOfDay(day))));
    const total = ledger.running[next]! - ledger.running[first]!;
    if (total >= found.bestDayMinor) Object.assign(found, { bestDayMinor: total, bestDay: day });
    first = next;
  }
  return found;
}

export function statisticsOf({ mission, ledger, now }: Standing) {
  const earnedMinor = totalUpTo(ledger, now);
  const daysElapsed = Math.max(1, dayOf(now) - dayOf(Math.min(mission.startAt, firstEntryIn([ledger]))) + 1);
  const projectedFinish = projectFinish(
    mission.targetMinor - earnedMinor,
    earnedMinor,
    daysElapsed,
    dayOf(now),
  );
  return {
    ...activeDays(ledger, now),
    daysElapsed,
    averageDayMinor: divideHalfUp(earnedMinor, daysElapsed),
    projectedFinish,
    daysLate:
      typeof projectedFinish === 'number' ? Math.max(0, projectedFinish - dayOf(mission.deadlineAt)) : 0,
  };
}

/** What is due by `now` on each day of the week that begins on `first`. */
export function weekTotals(books: Books, first: Day, now: Instant) {
  const income = incomeSince(books, startOfDay(first));
  const between = (from: Day, to: Day) => income(startOfDay(from), Math.min(endOfDay(to), now));
  const days = Array.from({ length: 7 }, (_, offset) => first + offset);
  return { ...between(first, first + 6), days: days.map((day) => ({ day, ...between(day, day) })) };
}

/** Largest first. Points lost to rounding go to the largest remainders, so the percentages sum to 100. */
export function sourceShares(totals: readonly SourceTotal[]): SourceShare[] {
  const whole = sum(totals.map(({ amountMinor }) => amountMinor));
  const shares = [...totals]
    .sort((a, b) => b.amountMinor - a.amountMinor)
    .map((total) => ({ ...total, percent: scaleDown(total.amountMinor, 100, whole) }));
  const remainder = ({ amountMinor }: SourceTotal) => Number((BigInt(amountMinor) * 100n) % BigInt(whole));
  const spare = 100 - sum(shares.map(({ percent }) => percent));
  for (const share of [...shares].sort((a, b) => remainder(b) - remainder(a)).slice(0, spare))
    share.percent++;
  return shares;
}
