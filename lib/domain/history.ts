import { type Day, dayOf } from './calendar';
import { type Entry, type Mission, missionOf } from './records';

export type MissionAmount = Pick<Entry, 'missionId' | 'amountMinor'>;

export interface CurrencyTotal {
  currency: string;
  amountMinor: number;
}

export type HistoryRow =
  | { kind: 'day'; day: Day; totals: CurrencyTotal[] }
  | { kind: 'entry'; entry: Entry; mission: Mission; opensDay: boolean; closesDay: boolean };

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

/** Puts a heading over each day's entries. `restOfLastDay` is what that day holds beyond the loaded ones. */
export function historyRows(
  newestFirst: readonly Entry[],
  restOfLastDay: readonly MissionAmount[],
  missions: readonly Mission[],
): HistoryRow[] {
  const days: { day: Day; entries: Entry[] }[] = [];
  for (const entry of newestFirst) {
    const day = dayOf(entry.occurredAt);
    const open = days[days.length - 1];
    if (open?.day === day) open.entries.push(entry);
    else days.push({ day, entries: [entry] });
  }

  return days.flatMap(({ day, entries }, position): HistoryRow[] => {
    const amounts = position === days.length - 1 ? [...entries, ...restOfLastDay] : entries;
    return [
      { kind: 'day', day, totals: totalsByCurrency(amounts, missions) },
      ...entries.map((entry, index): HistoryRow => ({
        kind: 'entry',
        entry,
        mission: missionOf(missions, entry),
        opensDay: index === 0,
        closesDay: index === entries.length - 1,
      })),
    ];
  });
}
