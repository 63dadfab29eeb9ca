import { storable } from '@/lib/domain/text/text';
import { rebuildSearchText } from './searchText';
import { type Sql, table } from './sql';

/** Format 1 took half an emoji as it came, which reads back as three characters and can pass a length limit. */
async function mendText(sql: Sql, name: string, column: string): Promise<void> {
  const rows = await table<Record<string, string>>(sql, name, ['id', column]).select(
    `WHERE instr(CAST(${column} AS BLOB), x'ED')`,
  );
  for (const { id = '', [column]: text = '' } of rows) {
    if (text !== storable(text))
      await sql.runAsync(`UPDATE ${name} SET ${column} = ? WHERE id = ?`, [storable(text), id]);
  }
}

/** Step n takes a database from format n to n + 1. A released step never changes: add another, and a fixture. */
export const MIGRATIONS: (string | ((sql: Sql) => Promise<void>))[] = [
  `
  CREATE TABLE missions (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    targetMinor INTEGER NOT NULL CHECK (targetMinor BETWEEN 1 AND 1000000000000),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    startAt INTEGER NOT NULL,
    deadlineAt INTEGER NOT NULL CHECK (deadlineAt > startAt),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'missed', 'archived')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX oneCurrentMission ON missions (status <> 'archived') WHERE status <> 'archived';

  CREATE TABLE entries (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    missionId TEXT NOT NULL REFERENCES missions (id),
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 1000000000000),
    source TEXT NOT NULL CHECK (source IN ('Business', 'Sales', 'Investment', 'Freelance', 'Salary', 'Other')),
    note TEXT CHECK (length(note) BETWEEN 1 AND 200),
    searchText TEXT NOT NULL,
    occurredAt INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX entriesByTime ON entries (occurredAt);
  CREATE INDEX entriesByMission ON entries (missionId, occurredAt, amountMinor);

  CREATE TABLE milestones (
    id TEXT NOT NULL PRIMARY KEY,
    missionId TEXT NOT NULL REFERENCES missions (id),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    kind TEXT NOT NULL CHECK (kind IN ('auto', 'custom')),
    thresholdMinor INTEGER NOT NULL CHECK (thresholdMinor BETWEEN 1 AND 10000000000000),
    reachedAt INTEGER,
    celebrated INTEGER NOT NULL CHECK (celebrated IN (0, 1))
  ) STRICT;
  CREATE INDEX milestonesByMission ON milestones (missionId);

  CREATE TABLE presets (
    id TEXT NOT NULL PRIMARY KEY,
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 1000000000000),
    sortOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (id = 1),
    briefingEnabled INTEGER NOT NULL CHECK (briefingEnabled IN (0, 1)),
    briefingTime TEXT NOT NULL CHECK (briefingTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    weeklyEnabled INTEGER NOT NULL CHECK (weeklyEnabled IN (0, 1)),
    weeklyDay INTEGER NOT NULL CHECK (weeklyDay BETWEEN 0 AND 6),
    weeklyTime TEXT NOT NULL CHECK (weeklyTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    streakWarningEnabled INTEGER NOT NULL CHECK (streakWarningEnabled IN (0, 1)),
    lastNotificationSchedule INTEGER,
    reminderAmountsShown INTEGER NOT NULL CHECK (reminderAmountsShown IN (0, 1)),
    lastBackupAt INTEGER
  ) STRICT;
  `,

  async (sql) => {
    await sql.execAsync(`
      ALTER TABLE settings ADD restDays TEXT NOT NULL DEFAULT '[]' CHECK (json_array_length(restDays) < 7);
      ALTER TABLE settings ADD amountsHidden INTEGER NOT NULL DEFAULT 0 CHECK (amountsHidden IN (0, 1));
      ALTER TABLE settings ADD backupOfferDismissedAt INTEGER;
      ALTER TABLE settings ADD reminderOfferDismissed INTEGER NOT NULL DEFAULT 0 CHECK (reminderOfferDismissed IN (0, 1));
    `);
    await mendText(sql, 'missions', 'name');
    await mendText(sql, 'milestones', 'label');
    await mendText(sql, 'entries', 'note');
    await rebuildSearchText(sql);
    // A search reads this index alone until it finds a match.
    await sql.execAsync(`
      DROP INDEX entriesByTime;
      CREATE INDEX entriesByTime ON entries (occurredAt, position, amountMinor, searchText);
    `);
  },
];
