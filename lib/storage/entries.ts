import type { DatedAmount } from '@/lib/domain/entries/history';
import { createLedger, type Ledger } from '@/lib/domain/entries/ledger';
import type { RecentNote } from '@/lib/domain/entries/noteSuggestions';
import type { EntryFilter } from '@/lib/domain/entries/search';
import type { SourceTotal } from '@/lib/domain/pace/statistics';
import { groupedBy } from '@/lib/domain/records/groupedBy';
import type { Entry, Instant } from '@/lib/domain/records/records';
import { searchTextOf } from './searchText';
import { type Sql, type SqlValue, table } from './sql';

const COLUMNS: (keyof Entry)[] = [
  'id',
  'missionId',
  'amountMinor',
  'source',
  'note',
  'occurredAt',
  'createdAt',
  'updatedAt',
];
// The plus keeps the planner on the time index.
const IN_CURRENCY = '+missionId IN (SELECT id FROM missions WHERE currency = ?)';
const RECENT_ENTRIES = 500;

interface Selection extends Partial<EntryFilter> {
  /** Only entries that History lists after this one. */
  olderThan?: Entry;
  since?: Instant;
}

function whereClause({ terms = [], source, olderThan, since }: Selection): [string, SqlValue[]] {
  const conditions = ['true'];
  const params: SqlValue[] = [];
  const demand = (condition: string, ...values: SqlValue[]) => {
    conditions.push(`(${condition})`);
    params.push(...values);
  };

  if (source) demand('source = ?', source);
  if (since !== undefined) demand('occurredAt >= ?', since);
  if (olderThan) {
    demand(
      '(occurredAt, position) < (?, (SELECT position FROM entries WHERE id = ?))',
      olderThan.occurredAt,
      olderThan.id,
    );
  }
  for (const { word, amounts } of terms) {
    const ways = ['instr(searchText, ?)'];
    const values: SqlValue[] = [word];
    for (const [currency, ranges] of groupedBy(amounts, (range) => range.currency)) {
      ways.push(`(${ranges.map(() => 'amountMinor BETWEEN ? AND ?').join(' OR ')}) AND ${IN_CURRENCY}`);
      values.push(...ranges.flatMap(({ fromMinor, toMinor }) => [fromMinor, toMinor]), currency);
    }
    demand(ways.join(' OR '), ...values);
  }
  return [`WHERE ${conditions.join(' AND ')}`, params];
}

export type EntryRepository = ReturnType<typeof entryRepository>;

export function entryRepository(sql: Sql) {
  const { select, remove, clear } = table<Entry>(sql, 'entries', COLUMNS);
  const searchable = table<Entry & { searchText: string }>(sql, 'entries', [...COLUMNS, 'searchText']);

  return {
    remove,
    clear,

    save: (entries: readonly Entry[]) =>
      searchable.save(entries.map((entry) => ({ ...entry, searchText: searchTextOf(entry) }))),

    find: async (id: string) => (await select('WHERE id = ?', [id]))[0],

    list: () => select('ORDER BY position'),

    /** The earliest entry dated after `after` that was logged or changed since `since`. */
    firstChangedSince: async (since: Instant, after: Instant) =>
      (await select('WHERE updatedAt > ? AND occurredAt > ? ORDER BY occurredAt LIMIT 1', [since, after]))[0],

    newestFirst(selection: Selection, limit: number): Promise<Entry[]> {
      const [where, params] = whereClause(selection);
      return select(`${where} ORDER BY occurredAt DESC, position DESC LIMIT ?`, [...params, limit]);
    },

    totals(selection: Selection, now: Instant) {
      const [where, params] = whereClause(selection);
      return sql.getAllAsync<DatedAmount & { count: number }>(
        `SELECT missionId, occurredAt, count(*) AS count, sum(amountMinor) AS amountMinor
         FROM entries INDEXED BY entriesByTime ${where} GROUP BY +missionId, occurredAt > ?`,
        [...params, now],
      );
    },

    totalsBySource: (currency: string, from: Instant, to: Instant) =>
      sql.getAllAsync<SourceTotal>(
        `SELECT source, sum(amountMinor) AS amountMinor FROM entries
         WHERE occurredAt BETWEEN ? AND ? AND ${IN_CURRENCY} GROUP BY source`,
        [from, to, currency],
      ),

    recentNotes: () =>
      sql.getAllAsync<RecentNote>(
        `SELECT note, source FROM (SELECT position, note, source FROM entries ORDER BY position DESC LIMIT ?)
         WHERE note NOT NULL GROUP BY note, source ORDER BY max(position) DESC`,
        [RECENT_ENTRIES],
      ),

    frequentAmounts: (currency: string) =>
      sql.getAllAsync<Pick<Entry, 'amountMinor'>>(
        `SELECT amountMinor FROM (SELECT amountMinor FROM entries WHERE ${IN_CURRENCY} ORDER BY position DESC LIMIT ?)
         GROUP BY amountMinor HAVING count(*) > 1 ORDER BY count(*) DESC, amountMinor`,
        [currency, RECENT_ENTRIES],
      ),

    last: async () => (await select('ORDER BY position DESC LIMIT 1'))[0],

    /** Reads the mission index alone, in its order, and never the notes. */
    async ledgers(): Promise<Map<string, Ledger>> {
      const rows = await sql.getAllAsync<{ missionId: string; instants: string; amounts: string }>(
        `SELECT missionId, json_group_array(occurredAt) AS instants, json_group_array(amountMinor) AS amounts
         FROM entries INDEXED BY entriesByMission GROUP BY missionId`,
        [],
      );
      return new Map(
        rows.map((row) => [row.missionId, createLedger(JSON.parse(row.instants), JSON.parse(row.amounts))]),
      );
    },

    async move(fromMissionId: string, toMissionId: string, since: Instant, now: Instant) {
      // The new mission is stored later in the same transaction.
      await sql.execAsync('PRAGMA defer_foreign_keys = ON');
      await sql.runAsync(
        'UPDATE entries SET missionId = ?, updatedAt = ? WHERE missionId = ? AND occurredAt >= ?',
        [toMissionId, now, fromMissionId, since],
      );
    },

    firstNotMultipleOf: async (missionId: string, unit: number) =>
      (await select('WHERE missionId = ? AND amountMinor % ? LIMIT 1', [missionId, unit]))[0],

    firstAbove: async (missionId: string, minor: number) =>
      (await select('WHERE missionId = ? AND amountMinor > ? LIMIT 1', [missionId, minor]))[0],

    /** The caller has checked that every result is whole. The casts keep iOS, which binds doubles, in integers. */
    rescale: (missionId: string, times: number, over: number, now: Instant) =>
      sql.runAsync(
        `UPDATE entries SET amountMinor = amountMinor * CAST(? AS INTEGER) / CAST(? AS INTEGER), updatedAt = ?
         WHERE missionId = ?`,
        [times, over, now, missionId],
      ),
  };
}
