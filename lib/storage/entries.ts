import type { RecentNote } from '@/lib/domain/entry';
import type { MissionAmount } from '@/lib/domain/history';
import { createLedger, type Ledger } from '@/lib/domain/ledger';
import type { Entry, Instant, Source } from '@/lib/domain/records';
import type { EntryFilter } from '@/lib/domain/search';
import type { SourceTotal } from '@/lib/domain/statistics';
import { fold } from '@/lib/domain/text';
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
const ENTRIES_SEARCHED_FOR_NOTES = 500;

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
    demand(
      ['instr(searchText, ?)', ...amounts.map(() => `amountMinor BETWEEN ? AND ? AND ${IN_CURRENCY}`)].join(
        ' OR ',
      ),
      word,
      ...amounts.flatMap(({ fromMinor, toMinor, currency }) => [fromMinor, toMinor, currency]),
    );
  }
  return [`WHERE ${conditions.join(' AND ')}`, params];
}

export function entryRepository(sql: Sql) {
  const { select, remove, clear } = table<Entry>(sql, 'entries', COLUMNS);
  const searchable = table<Entry & { searchText: string }>(sql, 'entries', [...COLUMNS, 'searchText']);

  return {
    remove,
    clear,

    save: (entries: readonly Entry[]) =>
      searchable.save(
        entries.map((entry) => ({ ...entry, searchText: fold(`${entry.note ?? ''} ${entry.source}`) })),
      ),

    find: async (id: string) => (await select('WHERE id = ?', [id]))[0],

    list: () => select('ORDER BY position'),

    ids: async () => (await table<Pick<Entry, 'id'>>(sql, 'entries', ['id']).select('')).map(({ id }) => id),

    newestFirst(selection: Selection, limit: number): Promise<Entry[]> {
      const [where, params] = whereClause(selection);
      return select(`${where} ORDER BY occurredAt DESC, position DESC LIMIT ?`, [...params, limit]);
    },

    totals(selection: Selection) {
      const [where, params] = whereClause(selection);
      return sql.getAllAsync<MissionAmount & { count: number }>(
        `SELECT missionId, count(*) AS count, sum(amountMinor) AS amountMinor FROM entries ${where} GROUP BY +missionId`,
        params,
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
        [ENTRIES_SEARCHED_FOR_NOTES],
      ),

    lastSource: async (): Promise<Source | undefined> =>
      (await select('ORDER BY position DESC LIMIT 1'))[0]?.source,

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
