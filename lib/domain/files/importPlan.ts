import { totalsOf } from '@/lib/domain/entries/history';
import { requireMission } from '@/lib/domain/missions/books';
import { missionForDate } from '@/lib/domain/missions/placement';
import { groupedBy } from '@/lib/domain/records/groupedBy';
import { type Entry, type Instant, type Mission, missionOf } from '@/lib/domain/records/records';
import type { Format } from '@/lib/domain/text/format';
import { dayOf, isoDate, startOfDate, wallTime } from '@/lib/domain/time/calendar';
import { type ImportChoices, type IncomeRow, type LeftOutRow, readRows } from './csvRows';
import type { CsvTable } from './csvTable';

export type ImportPlan = ReturnType<typeof planImport>;

type Income = Pick<Entry, 'amountMinor' | 'source' | 'note' | 'occurredAt'>;

const sameIncome = ({ amountMinor, source, note }: Income) =>
  `${amountMinor} ${source} ${note?.replace(/\s+/g, ' ').trim() ?? ''}`;
// A file's times are on the wall clock, which shows the same minute twice when it is put back.
const sameMinute = (income: Income) =>
  `${isoDate(income.occurredAt)} ${wallTime(income.occurredAt)} ${sameIncome(income)}`;
const sameDay = (income: Income) => `${dayOf(income.occurredAt)} ${sameIncome(income)}`;

/** Each stored entry accounts for one row, so two equal fares in a file are two. */
function alreadyStored(rows: readonly IncomeRow[], stored: readonly Entry[]): Set<IncomeRow> {
  const found = new Set<IncomeRow>();
  let unmatched = stored;
  for (const [hasTime, keyOf] of [
    [true, sameMinute],
    [false, sameDay],
  ] as const) {
    const sought = rows.filter((row) => row.hasTime === hasTime);
    if (sought.length === 0 || unmatched.length === 0) continue;
    const alike = groupedBy(unmatched, keyOf);
    for (const row of sought) if (alike.get(keyOf(row))?.pop()) found.add(row);
    unmatched = [...alike.values()].flat();
  }
  return found;
}

/** What importing a file would do. The preview shows this, and the import stores it. */
export function planImport(
  table: CsvTable,
  choices: ImportChoices,
  { missions, entries }: { missions: readonly Mission[]; entries: readonly Entry[] },
  format: Format,
  now: Instant,
) {
  const current = requireMission({ missions });
  const { rows, ...reading } = readRows(table, choices, current.currency, format, now);
  const repeats = alreadyStored(
    rows.filter((row) => 'amountMinor' in row),
    entries.filter((entry) => missionOf(missions, entry).currency === current.currency),
  );

  const startDate = startOfDate(current.startAt);
  const added: (Income & Pick<Entry, 'missionId'>)[] = [];
  const leftOut: LeftOutRow[] = [];
  const early = { count: 0, firstAt: current.startAt };
  for (const row of rows) {
    if ('reason' in row || repeats.has(row)) {
      leftOut.push({ line: row.line, reason: 'reason' in row ? row.reason : 'It is already stored.' });
      continue;
    }
    const { line, amountMinor, source, note, occurredAt } = row;
    const mission = missionForDate(missions, occurredAt);
    const isEarly = mission === current && occurredAt < startDate;
    if (isEarly)
      Object.assign(early, { count: early.count + 1, firstAt: Math.min(early.firstAt, occurredAt) });
    if (isEarly && !choices.movesStartBack)
      leftOut.push({ line, reason: 'It is from before the mission’s start.' });
    else added.push({ missionId: mission.id, amountMinor, source, note, occurredAt });
  }

  const instants = added.map(({ occurredAt }) => occurredAt);
  return {
    ...reading,
    added,
    leftOut,
    /** The rows from before the start that fit no mission. */
    early,
    totals: totalsOf(added, missions, now),
    firstAt: instants.reduce((a, b) => Math.min(a, b), Infinity),
    lastAt: instants.reduce((a, b) => Math.max(a, b), -Infinity),
  };
}
