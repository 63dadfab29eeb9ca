import { totalBetween } from '@/lib/domain/entries/ledger';
import { type Books, ledgerOf, requireMission } from '@/lib/domain/missions/books';
import type { Instant } from '@/lib/domain/records/records';
import { paceAt } from './pace';
import { todayAt } from './today';

export type Progress = ReturnType<typeof progressAt>;

/** Where the current mission stands. Home, toasts, reminders and the widget all read this, so they agree. */
export function progressAt(books: Books, now: Instant) {
  const mission = requireMission(books);
  const ledger = ledgerOf(books, mission.id);
  return {
    mission,
    ledger,
    now,
    pace: paceAt(mission, ledger, now),
    upcomingMinor: totalBetween(ledger, now + 1, Infinity),
    today: todayAt(mission, ledger, books.settings.restDays, now),
  };
}
