import { sum } from '@/lib/domain/arithmetic';
import { ledgerOf } from '@/lib/domain/books';
import { dayOf, type Period, periodAround, startOfDay } from '@/lib/domain/calendar';
import { type CurrencyTotal, type HistoryRow, historyRows, totalsByCurrency } from '@/lib/domain/history';
import { countBetween } from '@/lib/domain/ledger';
import type { Entry } from '@/lib/domain/records';
import { type EntryFilter, isFiltering } from '@/lib/domain/search';
import { sourceShares } from '@/lib/domain/statistics';
import type { Repository } from '@/lib/storage/repository';
import type { Engine } from './engine';
import type { TrackerState } from './state';

export interface History {
  filter: EntryFilter;
  /** Those loaded so far, newest first. */
  entries: Entry[];
  rows: HistoryRow[];
  hasMore: boolean;
  /** Of every match, loaded or not. Null when nothing is filtered. */
  matches: { count: number; totals: CurrencyTotal[] } | null;
}

async function loadEntries(
  repository: Repository,
  state: TrackerState,
  filter: EntryFilter,
  loaded: Entry[],
  count: number,
) {
  const page = await repository.entries.newestFirst({ ...filter, olderThan: loaded.at(-1) }, count);
  const entries = [...loaded, ...page];
  const last = page[count - 1];
  const restOfDay = last
    ? await repository.entries.totals({
        ...filter,
        olderThan: last,
        since: startOfDay(dayOf(last.occurredAt)),
      })
    : [];
  return {
    filter,
    entries,
    rows: historyRows(entries, restOfDay, state.missions),
    hasMore: last !== undefined,
  };
}

export const queries = ({ query }: Engine) => ({
  findEntry: (id: string) => query((repository) => repository.entries.find(id)),

  recentNotes: () => query((repository) => repository.entries.recentNotes()),

  history: (filter: EntryFilter, count: number) =>
    query(async (repository, state): Promise<History> => {
      const found = await loadEntries(repository, state, filter, [], count);
      if (!isFiltering(filter)) return { ...found, matches: null };
      // When the first page holds every match, a second scan would only count it again.
      const amounts = found.hasMore
        ? await repository.entries.totals(filter)
        : found.entries.map((entry) => ({ ...entry, count: 1 }));
      const totals = totalsByCurrency(amounts, state.missions);
      return { ...found, matches: { count: sum(amounts.map((amount) => amount.count)), totals } };
    }),

  moreHistory: (history: History, count: number) =>
    query(async (repository, state): Promise<History> => ({
      ...history,
      ...(await loadEntries(repository, state, history.filter, history.entries, count)),
    })),

  incomeBySource: (currency: string, period: Period, firstWeekday: number) =>
    query(async (repository, state) => {
      const { now, missions } = state;
      const { first, last } = periodAround(now, period, firstWeekday);
      const since = startOfDay(first);
      return {
        first,
        last: period === 'year' ? dayOf(now) : last,
        shares: sourceShares(await repository.entries.totalsBySource(currency, since, now)),
        leavesOutOtherCurrencies: missions.some(
          (mission) =>
            mission.currency !== currency && countBetween(ledgerOf(state, mission.id), since, now) > 0,
        ),
      };
    }),
});
