import { groupedBy } from '@/lib/domain/records/groupedBy';
import { type Entry, type Instant, type Mission, missionOf } from '@/lib/domain/records/records';
import { type Day, dayOf } from '@/lib/domain/time/calendar';

export type MissionAmount = Pick<Entry, 'missionId' | 'amountMinor'>;

/** An entry, or the sum of several that are all due or all upcoming. */
export type DatedAmount = MissionAmount & Pick<Entry, 'occurredAt'>;

export interface CurrencyTotal {
  currency: string;
  amountMinor: number;
}

export interface Totals {
  due: CurrencyTotal[];
  upcoming: CurrencyTotal[];
}

export type HistoryRow = { key: string } & (
  | { kind: 'day'; day: Day; totals: Totals }
  | {
      kind: 'entry';
      entry: Entry;
      mission: Mission;
      upcoming: boolean;
      opensDay: boolean;
      closesDay: boolean;
    }
);

export function totalsByCurrency(
  amounts: readonly MissionAmount[],
  missions: readonly Mission[],
): CurrencyTotal[] {
  const totals = new Map<string, number>();
  for (const amount of amounts) {
    const { currency } = missionOf(missions, amount);
    totals.set(currency, (totals.get(currency) ?? 0) + amount.amountMinor);
  }
  return [...totals].map(([currency, amountMinor]) => ({ currency, amountMinor }));
}

export function totalsOf(
  amounts: readonly DatedAmount[],
  missions: readonly Mission[],
  now: Instant,
): Totals {
  const part = (upcoming: boolean) =>
    totalsByCurrency(
      amounts.filter(({ occurredAt }) => occurredAt > now === upcoming),
      missions,
    );
  return { due: part(false), upcoming: part(true) };
}

/** Puts a heading over each day's entries. `restOfLastDay` is what that day holds beyond the loaded ones. */
export function historyRows(
  newestFirst: readonly Entry[],
  restOfLastDay: readonly DatedAmount[],
  missions: readonly Mission[],
  now: Instant,
): HistoryRow[] {
  const days = [...groupedBy(newestFirst, ({ occurredAt }) => dayOf(occurredAt))];
  return days.flatMap(([day, entries], position): HistoryRow[] => {
    const amounts = position === days.length - 1 ? [...entries, ...restOfLastDay] : entries;
    return [
      { kind: 'day', key: `day ${day}`, day, totals: totalsOf(amounts, missions, now) },
      ...entries.map((entry, index): HistoryRow => ({
        kind: 'entry',
        key: entry.id,
        entry,
        mission: missionOf(missions, entry),
        upcoming: entry.occurredAt > now,
        opensDay: index === 0,
        closesDay: index === entries.length - 1,
      })),
    ];
  });
}
