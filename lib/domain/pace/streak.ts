import { countBetween, type Ledger } from '@/lib/domain/entries/ledger';
import { allLedgers, type Books } from '@/lib/domain/missions/books';
import type { Instant } from '@/lib/domain/records/records';
import { remembered } from '@/lib/domain/records/remembered';
import { type Day, dayOf, endOfDay, startOfDay } from '@/lib/domain/time/calendar';
import { isRestDay } from './today';

const anyBetween = (ledgers: readonly Ledger[], from: Instant, to: Instant) =>
  ledgers.some((ledger) => countBetween(ledger, from, to) > 0);

export const hasEntryOn = (ledgers: readonly Ledger[], day: Day) =>
  anyBetween(ledgers, startOfDay(day), endOfDay(day));

/** It remembers runs, so a whole timeline walks the history once. */
function streakCounter(books: Books): (now: Instant) => number {
  const byLatestEntry = allLedgers(books)
    .filter(({ instants }) => instants.length > 0)
    .map((ledger) => ({ ledger, latest: ledger.instants[ledger.instants.length - 1]! }))
    .sort((a, b) => a.latest - b.latest);
  const runs = new Map<Day, number>();

  function runEndingOn(last: Day): number {
    // Each day looks only at the ledgers that reach into it, however many missions there have been.
    let reaching: Ledger[] = [];
    let next = byLatestEntry.length - 1;
    let length = 0;
    let day = last;
    for (let end = endOfDay(day); !runs.has(day); day--) {
      const start = startOfDay(day);
      while (next >= 0 && byLatestEntry[next]!.latest >= start) {
        reaching = [byLatestEntry[next--]!.ledger, ...reaching.filter(({ instants }) => instants[0]! <= end)];
      }
      if (anyBetween(reaching, start, end)) length++;
      else if (!isRestDay(day, books.settings.restDays)) break;
      end = start - 1;
    }
    length += runs.get(day) ?? 0;
    runs.set(last, length);
    return length;
  }

  return (now) => runEndingOn(dayOf(now)) || runEndingOn(dayOf(now) - 1);
}

const counterOf = remembered(streakCounter, new WeakMap());

/** Home, the reminders and the widget read the same books, and so share one walk. */
export const streakAt = (books: Books, now: Instant) => counterOf(books)(now);
