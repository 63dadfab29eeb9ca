import { type HistoryRow, historyRows, totalsOf } from '@/lib/domain/entries/history';
import type { EntryFilter } from '@/lib/domain/entries/search';
import { requireMission } from '@/lib/domain/missions/books';
import { sum } from '@/lib/domain/money/arithmetic';
import { sourceShares } from '@/lib/domain/pace/statistics';
import type { Entry, Instant } from '@/lib/domain/records/records';
import { startOfDate } from '@/lib/domain/time/calendar';
import type { Engine } from './engine';

export interface History {
  filter: EntryFilter;
  /** Newest first. */
  entries: Entry[];
  rows: HistoryRow[];
  hasMore: boolean;
}

export const queries = ({ query }: Engine) => ({
  findEntry: (id: string) => query(({ entries }) => entries.find(id)),

  recentNotes: () => query(({ entries }) => entries.recentNotes()),

  /** Those logged more than once lately, most frequent first. */
  frequentAmounts: (currency: string) =>
    query(async ({ entries }) =>
      (await entries.frequentAmounts(currency)).map(({ amountMinor }) => amountMinor),
    ),

  history: (filter: EntryFilter, count: number) =>
    query(async (repository, { missions, now }): Promise<History> => {
      const entries = await repository.entries.newestFirst(filter, count);
      const last = entries[count - 1];
      const restOfDay = last
        ? await repository.entries.totals(
            { ...filter, olderThan: last, since: startOfDate(last.occurredAt) },
            now,
          )
        : [];
      return {
        filter,
        entries,
        rows: historyRows(entries, restOfDay, missions, now),
        hasMore: last !== undefined,
      };
    }),

  /** This reads every entry, where a page of History stops as soon as it is full. */
  matches: (filter: EntryFilter) =>
    query(async ({ entries }, { missions, now }) => {
      const amounts = await entries.totals(filter, now);
      return {
        filter,
        count: sum(amounts.map(({ count }) => count)),
        totals: totalsOf(amounts, missions, now),
      };
    }),

  incomeBySource: (from: Instant, to: Instant) =>
    query(async ({ entries }, state) =>
      sourceShares(
        await entries.totalsBySource(requireMission(state).currency, from, Math.min(to, state.now)),
      ),
    ),
});
