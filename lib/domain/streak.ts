import { type Day, dayOf, endOfDay } from './calendar';
import { countUpTo, type Ledger } from './ledger';
import type { Instant } from './records';

export function hasEntryOn(ledgers: readonly Ledger[], day: Day): boolean {
  const end = endOfDay(day);
  let latest = -Infinity;
  for (const ledger of ledgers)
    latest = Math.max(latest, ledger.instants[countUpTo(ledger, end) - 1] ?? latest);
  return dayOf(latest) === day;
}

/** Gives the streak at any instant. It remembers runs, so a whole timeline walks the history once. */
export function streakCounter(ledgers: readonly Ledger[]): (now: Instant) => number {
  const runs = new Map<Day, number>();

  function runEndingOn(last: Day): number {
    let day = last;
    while (!runs.has(day) && hasEntryOn(ledgers, day)) day--;
    const length = last - day + (runs.get(day) ?? 0);
    runs.set(last, length);
    return length;
  }

  return (now) => runEndingOn(dayOf(now)) || runEndingOn(dayOf(now) - 1);
}
